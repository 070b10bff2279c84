"""Requests per minute for each guest address and each account."""

from flask import Flask, request
from flask_limiter import Limiter
from flask_limiter.util import get_remote_address

from lightstack.accounts.auth import get_token_account_id
from lightstack.backends import Backends
from lightstack.runtime import get_settings

UNCOUNTED_PATH_PREFIXES = ("/health", "/media/")


def install_rate_limits(app: Flask, backends: Backends) -> None:
    limiter = Limiter(
        _get_caller_key,
        app=app,
        application_limits=[_get_caller_limit],
        storage_uri=backends.rate_limit_storage_url,
        storage_options=dict(backends.rate_limit_storage_options),
        key_prefix=backends.key_prefix,
    )
    limiter.request_filter(lambda: request.path.startswith(UNCOUNTED_PATH_PREFIXES))


def _get_caller_key() -> str:
    return get_token_account_id() or get_remote_address()


def _get_caller_limit() -> str:
    settings = get_settings()
    if get_token_account_id() is None:
        return f"{settings.guest_requests_per_minute}/minute"
    return f"{settings.account_requests_per_minute}/minute"
