"""Creating, repairing and removing linked accounts."""

from dataclasses import dataclass

import structlog
from sqlalchemy import delete, exists, select

from lightstack.accounts.encryption import encrypt_credentials
from lightstack.accounts.models import LinkedAccount, User
from lightstack.accounts.service_calls import call_as_account
from lightstack.accounts.snapshot import AccountSnapshot
from lightstack.connectors.capabilities import Service
from lightstack.connectors.errors import ConnectorError
from lightstack.connectors.identity import RemoteIdentity
from lightstack.connectors.protocols import GrantRevoker
from lightstack.database import get_current_time
from lightstack.extensions import db
from lightstack.media.files import get_media_cache
from lightstack.runtime import get_runtime
from lightstack.staging import remove_account_files

logger = structlog.get_logger()


@dataclass(frozen=True)
class SavedAccount:
    account_id: str
    was_already_linked: bool


def save_account(user_id: str | None, service: Service, identity: RemoteIdentity) -> SavedAccount:
    """Update the user's account for `identity` in place, or create it."""
    user = _lock_or_create_user(user_id)
    account_key = {
        "user_id": user.id,
        "service": service,
        "remote_user_id": identity.remote_user_id,
    }
    existing_account = db.session.scalar(select(LinkedAccount).filter_by(**account_key))
    was_already_linked = existing_account is not None and existing_account.status == "active"
    account = existing_account or LinkedAccount(**account_key)
    account.status = "active"
    account.display_name = identity.display_name
    account.avatar_url = identity.avatar_url
    account.encrypted_credentials = encrypt_credentials(identity.credentials)
    account.first_added_at = identity.first_added_at
    account.non_public_photo_limit = identity.non_public_photo_limit
    account.last_used_at = get_current_time()
    db.session.add(account)
    db.session.commit()
    return SavedAccount(account.id, was_already_linked)


def remove_account(account: AccountSnapshot) -> None:
    """Delete the account, its rows and files, and its user once that has no account."""
    if account.status == "active" and not _is_grant_shared(account):
        _revoke_grant(account)
    db.session.get(User, account.user_id, with_for_update=True)
    db.session.execute(delete(LinkedAccount).where(LinkedAccount.id == account.id))
    has_account = exists().where(LinkedAccount.user_id == User.id)
    db.session.execute(delete(User).where(User.id == account.user_id, ~has_account))
    db.session.commit()
    remove_account_files(account.id)
    get_media_cache().delete_account(account.id)


def _lock_or_create_user(user_id: str | None) -> User:
    """The row lock serialises concurrent changes to one user's accounts."""
    user = db.session.get(User, user_id, with_for_update=True) if user_id else None
    if user is None:
        user = User()
        db.session.add(user)
        db.session.flush()
    return user


def _is_grant_shared(account: AccountSnapshot) -> bool:
    """Revoking would also sign out the same identity on another device."""
    has_other_account = exists().where(
        LinkedAccount.service == account.service,
        LinkedAccount.remote_user_id == account.remote_user_id,
        LinkedAccount.id != account.id,
        LinkedAccount.status == "active",
    )
    with db.engine.connect() as connection:
        return bool(connection.scalar(select(has_other_account)))


def _revoke_grant(account: AccountSnapshot) -> None:
    connector = get_runtime().connectors.get(account.service)
    if not isinstance(connector, GrantRevoker):
        return
    try:
        call_as_account(account, connector.revoke_grant)
    except ConnectorError as error:
        # The user can always remove an account, whatever the service's response.
        logger.warning("grant_not_revoked", service=account.service, detail=error.detail)
