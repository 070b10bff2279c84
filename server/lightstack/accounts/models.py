import uuid
from datetime import datetime
from typing import Literal

from sqlalchemy import ForeignKey, Text, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from lightstack.connectors.capabilities import Service
from lightstack.database import Base, get_current_time

AccountStatus = Literal["active", "expired", "revoked"]


def generate_id() -> str:
    return str(uuid.uuid4())


class User(Base):
    """One installation of the app."""

    __tablename__ = "users"

    id: Mapped[str] = mapped_column(primary_key=True, default=generate_id)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)


class LinkedAccount(Base):
    __tablename__ = "linked_accounts"
    __table_args__ = (UniqueConstraint("service", "remote_user_id", "user_id"),)

    id: Mapped[str] = mapped_column(primary_key=True, default=generate_id)
    user_id: Mapped[str] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    service: Mapped[Service] = mapped_column(Text)
    remote_user_id: Mapped[str]
    display_name: Mapped[str]
    avatar_url: Mapped[str | None]
    status: Mapped[AccountStatus] = mapped_column(Text, default="active")
    encrypted_credentials: Mapped[bytes]
    first_added_at: Mapped[datetime | None]
    non_public_photo_limit: Mapped[int | None]
    added_at: Mapped[datetime] = mapped_column(default=get_current_time)
    last_used_at: Mapped[datetime] = mapped_column(default=get_current_time, index=True)


class PendingLink(Base):
    """A sign-in between its start and its completion.

    Before the callback, it has a lookup key and its payload holds the connector's secrets.
    After the callback, it has an authorization code and its payload holds the identities.
    """

    __tablename__ = "pending_links"

    id: Mapped[str] = mapped_column(primary_key=True, default=generate_id)
    user_id: Mapped[str | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"))
    service: Mapped[Service] = mapped_column(Text)
    return_url: Mapped[str]
    link_secret_hash: Mapped[str]
    lookup_key_hash: Mapped[str | None] = mapped_column(unique=True)
    authorization_code_hash: Mapped[str | None] = mapped_column(unique=True)
    encrypted_payload: Mapped[bytes]
    expires_at: Mapped[datetime]
