"""Calls a service on behalf of a linked account."""

from collections.abc import Callable
from typing import TypeVar

from sqlalchemy import update

from lightstack.accounts.encryption import decrypt_credentials
from lightstack.accounts.models import LinkedAccount
from lightstack.accounts.snapshot import AccountSnapshot, load_account
from lightstack.connectors.errors import TokenInvalidError, TokenRevokedError
from lightstack.connectors.identity import RemoteAccount
from lightstack.extensions import db

__all__ = ["call_as_account", "load_account"]

ResultT = TypeVar("ResultT")


def call_as_account(
    account: AccountSnapshot, operation: Callable[[RemoteAccount], ResultT]
) -> ResultT:
    """Run `operation`, and mark the account when the service says that its token is invalid."""
    try:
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
