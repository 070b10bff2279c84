"""Calls a service on behalf of a linked account."""

from collections.abc import Callable
from contextlib import suppress
from typing import TypeVar

from sqlalchemy import update

from lightstack.accounts.encryption import decrypt_credentials
from lightstack.accounts.models import LinkedAccount
from lightstack.accounts.snapshot import AccountSnapshot
from lightstack.accounts.token_refresh import is_expiring, refresh_account
from lightstack.connectors.errors import (
    RateLimitedError,
    ServiceUnavailableError,
    TokenExpiredError,
    TokenInvalidError,
    TokenRevokedError,
)
from lightstack.connectors.identity import RemoteAccount
from lightstack.connectors.oauth2 import TokenRefresher
from lightstack.extensions import db
from lightstack.runtime import get_connector

ResultT = TypeVar("ResultT")


def call_as_account(
    account: AccountSnapshot, operation: Callable[[RemoteAccount], ResultT]
) -> ResultT:
    """Run `operation`, and mark the account when the service says that its token is invalid.

    Where tokens can be refreshed, `operation` runs a second time after an expired one.
    """
    connector = get_connector(account.service)
    try:
        remote_account = _create_remote_account(account)
        if not isinstance(connector, TokenRefresher):
            return operation(remote_account)
        if is_expiring(remote_account.credentials):
            # The token may have minutes left, and reading the file index needs none.
            with suppress(RateLimitedError, ServiceUnavailableError):
                account = refresh_account(account, connector)
                remote_account = _create_remote_account(account)
        with suppress(TokenExpiredError):
            return operation(remote_account)
        account = refresh_account(account, connector)
        return operation(_create_remote_account(account))
    except TokenInvalidError as error:
        _mark_inactive(account, error)
        raise


def _create_remote_account(account: AccountSnapshot) -> RemoteAccount:
    return RemoteAccount(
        account_id=account.id,
        remote_user_id=account.remote_user_id,
        display_name=account.display_name,
        credentials=decrypt_credentials(account.encrypted_credentials),
    )


def _mark_inactive(account: AccountSnapshot, error: TokenInvalidError) -> None:
    # Comparing the credentials keeps a late failure from undoing a newer sign-in.
    statement = (
        update(LinkedAccount)
        .where(LinkedAccount.id == account.id)
        .where(LinkedAccount.encrypted_credentials == account.encrypted_credentials)
        .values(status="revoked" if isinstance(error, TokenRevokedError) else "expired")
    )
    with db.engine.begin() as connection:
        connection.execute(statement)
