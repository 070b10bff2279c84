"""A linked account read without keeping a database connection."""

from dataclasses import dataclass, field
from datetime import datetime

from sqlalchemy import bindparam, select
from sqlalchemy.exc import DBAPIError

from lightstack.accounts.models import AccountStatus, LinkedAccount
from lightstack.connectors.capabilities import Service
from lightstack.connectors.ids import format_id
from lightstack.extensions import SINGLE_QUERY_BIND, db

_SELECT_ACCOUNT = select(LinkedAccount.__table__).where(LinkedAccount.id == bindparam("id"))


@dataclass(frozen=True, kw_only=True)
class AccountSnapshot:
    id: str
    user_id: str
    service: Service
    remote_user_id: str
    display_name: str
    avatar_url: str | None
    status: AccountStatus
    encrypted_credentials: bytes = field(repr=False)
    first_added_at: datetime | None
    non_public_photo_limit: int | None
    added_at: datetime
    last_used_at: datetime

    @property
    def person_id(self) -> str:
        return format_id(self.service, self.remote_user_id)


def load_account(account_id: str) -> AccountSnapshot | None:
    try:
        return _query_account(account_id)
    except DBAPIError as error:
        if not error.connection_invalidated:
            raise
    # PostgreSQL had closed the pooled connection, and the pool has now discarded all of them.
    return _query_account(account_id)


def _query_account(account_id: str) -> AccountSnapshot | None:
    with db.engines[SINGLE_QUERY_BIND].connect() as connection:
        row = connection.execute(_SELECT_ACCOUNT, {"id": account_id}).one_or_none()
    return None if row is None else AccountSnapshot(**row._asdict())
