import uuid
from datetime import datetime
from typing import Literal

from sqlalchemy import BigInteger, ForeignKey, Index, Text, UniqueConstraint, func, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from lightstack.database import Base

UploadState = Literal["processing", "done", "failed", "cancelled"]


class Upload(Base):
    """The record of one upload's work. Every time in it comes from the database's clock.

    A ticket that was cancelled before its file arrived has no file columns. `submission` and
    `staged_name` are cleared when the state leaves `processing`.
    """

    __tablename__ = "uploads"
    __table_args__ = (
        UniqueConstraint("account_id", "ticket"),
        Index("ix_uploads_processing", "account_id", postgresql_where=text("state = 'processing'")),
    )

    id: Mapped[str] = mapped_column(primary_key=True, default=lambda: uuid.uuid4().hex)
    account_id: Mapped[str] = mapped_column(ForeignKey("linked_accounts.id", ondelete="CASCADE"))
    ticket: Mapped[str]
    state: Mapped[UploadState] = mapped_column(Text)
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())

    submission: Mapped[dict[str, object] | None] = mapped_column(JSONB(none_as_null=True))
    staged_name: Mapped[str | None]
    sha256: Mapped[str | None]
    size_bytes: Mapped[int] = mapped_column(BigInteger, default=0)

    attempt_count: Mapped[int] = mapped_column(default=0)
    next_attempt_at: Mapped[datetime] = mapped_column(server_default=func.now())
    enqueued_at: Mapped[datetime | None]
    lease_token: Mapped[str | None]
    lease_expires_at: Mapped[datetime | None]

    is_send_started: Mapped[bool] = mapped_column(default=False)
    is_cancel_requested: Mapped[bool] = mapped_column(default=False)
    checkpoint: Mapped[dict[str, str]] = mapped_column(JSONB, default=dict)
    completed_steps: Mapped[list[str]] = mapped_column(JSONB, default=list)

    remote_id: Mapped[str | None]
    is_verified: Mapped[bool] = mapped_column(default=False)
    notices: Mapped[list[str]] = mapped_column(JSONB, default=list)
    error: Mapped[str | None]


class BatchAlbum(Base):
    """A new album that the uploads of one batch share.

    Only the upload `creator_id` may create it. `first_photo_id` is saved before the service is
    asked to, so that the album can be found if the response is lost.
    """

    __tablename__ = "batch_albums"

    account_id: Mapped[str] = mapped_column(
        ForeignKey("linked_accounts.id", ondelete="CASCADE"), primary_key=True
    )
    batch_id: Mapped[str] = mapped_column(primary_key=True)
    title: Mapped[str] = mapped_column(primary_key=True)
    creator_id: Mapped[str]
    first_photo_id: Mapped[str | None]
    remote_id: Mapped[str | None]


# The column values of an upload that has left `processing`.
RELEASED_COLUMNS = dict.fromkeys(["submission", "staged_name", "lease_token", "lease_expires_at"])
