"""Requests per minute for each guest address and each account."""

from flask import Flask, request
from limits import RateLimitItemPerMinute
from limits.strategies import FixedWindowRateLimiter

from lightstack.accounts.auth import get_token_account_id
from lightstack.backends import Backends
from lightstack.config import Settings
from lightstack.connectors.errors import RateLimitedError

UNCOUNTED_PATH_PREFIXES = ("/health", "/media/")


def install_rate_limits(app: Flask, settings: Settings, backends: Backends) -> None:
    limiter = FixedWindowRateLimiter(backends.create_rate_limit_storage())
    namespace = f"{backends.key_prefix}:requests"
    guest_limit = RateLimitItemPerMinute(settings.guest_requests_per_minute, namespace=namespace)
    account_limit = RateLimitItemPerMinute(
        settings.account_requests_per_minute, namespace=namespace
    )

    @app.before_request
    def count_request() -> None:
        if request.path.startswith(UNCOUNTED_PATH_PREFIXES):
            return
        account_id = get_token_account_id()
        limit = guest_limit if account_id is None else account_limit
        if not limiter.hit(limit, account_id or str(request.remote_addr)):
            raise RateLimitedError(
                "Too many requests. Try again in a minute.",
                detail=f"The limit is {limit}",
                retry_after_seconds=limit.get_expiry(),
            )
