"""Refreshes an account's token once, however many requests and processes find it expired."""

import threading
from dataclasses import replace
from datetime import timedelta

from dogpile.util import NameRegistry
from sqlalchemy import func, select
from sqlalchemy.orm import Session

from lightstack.accounts.encryption import decrypt_credentials, encrypt_credentials
from lightstack.accounts.models import LinkedAccount
from lightstack.accounts.snapshot import AccountSnapshot
from lightstack.connectors.errors import ServiceUnavailableError, TokenRevokedError
from lightstack.connectors.identity import Credentials
from lightstack.connectors.oauth2 import TokenRefresher
from lightstack.database import get_current_time
from lightstack.extensions import db

# Long enough for a chunked upload to finish on the token with which it started.
EXPIRY_MARGIN = timedelta(minutes=5)
LOCK_TIMEOUT_SECONDS = 15

_account_locks = NameRegistry(lambda _account_id: threading.Lock())


def is_expiring(credentials: Credentials) -> bool:
    expires_at = credentials.expires_at
    return expires_at is not None and expires_at - EXPIRY_MARGIN <= get_current_time()


def refresh_account(account: AccountSnapshot, refresher: TokenRefresher) -> AccountSnapshot:
    """Return `account` with credentials that are newer than its own and already committed."""
    # Threads queue here first, so that each process holds one database connection, not one each.
    account_lock = _account_locks.get(account.id)
    if not account_lock.acquire(timeout=LOCK_TIMEOUT_SECONDS):
        raise ServiceUnavailableError(detail="Timed out waiting for another token refresh")
    try:
        with Session(db.engine, expire_on_commit=False) as session:
            row = _lock_active_row(session, account.id)
            if _get_access_token(row) == _get_access_token(account):
                _refresh_row(session, row, refresher)
            return replace(account, encrypted_credentials=row.encrypted_credentials)
    finally:
        account_lock.release()


def _lock_active_row(session: Session, account_id: str) -> LinkedAccount:
    session.execute(select(func.set_config("lock_timeout", f"{LOCK_TIMEOUT_SECONDS}s", True)))
    # FOR NO KEY UPDATE, which does not block inserts of rows that refer to the account.
    row = session.get(LinkedAccount, account_id, with_for_update={"key_share": True})
    if row is None or row.status != "active":
        raise TokenRevokedError(detail="The account was removed or deactivated meanwhile")
    return row


def _refresh_row(session: Session, row: LinkedAccount, refresher: TokenRefresher) -> None:
    try:
        credentials = refresher.refresh_credentials(decrypt_credentials(row.encrypted_credentials))
    except TokenRevokedError:
        # Recorded under the lock: Nextcloud treats repeated failed refreshes as an attack.
        row.status = "revoked"
        session.commit()
        raise
    row.encrypted_credentials = encrypt_credentials(credentials)
    session.commit()


def _get_access_token(account: LinkedAccount | AccountSnapshot) -> str:
    """Ciphertexts cannot be compared, because a key rotation changes them too."""
    return decrypt_credentials(account.encrypted_credentials).access_token
