from datetime import datetime

from sqlalchemy import DateTime, ForeignKey, Index, Text
from sqlalchemy.orm import Mapped, mapped_column

from lightstack.database import Base

# Byte order, so that an index serves range scans over a path prefix.
OpaqueText = Text(collation="C")


class AccountRow:
    account_id: Mapped[str] = mapped_column(
        ForeignKey("linked_accounts.id", ondelete="CASCADE"), primary_key=True, sort_order=-1
    )


class IndexedFile(AccountRow, Base):
    """An image file. `indexed_at` is when the service last reported it."""

    __tablename__ = "indexed_files"
    __table_args__ = (
        Index("ix_indexed_files_newest", "account_id", "modified_at", "remote_id"),
        Index(
            "ix_indexed_files_directory", "account_id", "directory_id", "modified_at", "remote_id"
        ),
        Index("ix_indexed_files_path", "account_id", "path"),
    )

    remote_id: Mapped[str] = mapped_column(OpaqueText, primary_key=True)
    directory_id: Mapped[str] = mapped_column(OpaqueText)
    name: Mapped[str]
    version: Mapped[str]
    modified_at: Mapped[datetime]
    path: Mapped[str | None] = mapped_column(OpaqueText)
    width: Mapped[int | None]
    height: Mapped[int | None]
    taken_at: Mapped[datetime | None] = mapped_column(DateTime(timezone=False))
    lat: Mapped[float | None]
    lon: Mapped[float | None]
    link: Mapped[str | None]
    indexed_at: Mapped[datetime]


NEWEST_FIRST = (IndexedFile.modified_at.desc(), IndexedFile.remote_id.desc())


class IndexedDirectory(AccountRow, Base):
    """`name` is None for the root, and for a directory whose content was reported before it."""

    __tablename__ = "indexed_directories"
    __table_args__ = (
        Index("ix_indexed_directories_parent", "account_id", "parent_id"),
        Index("ix_indexed_directories_path", "account_id", "path"),
    )

    remote_id: Mapped[str] = mapped_column(OpaqueText, primary_key=True)
    parent_id: Mapped[str | None] = mapped_column(OpaqueText)
    name: Mapped[str | None]
    path: Mapped[str | None] = mapped_column(OpaqueText)
    link: Mapped[str | None]
    is_removed: Mapped[bool] = mapped_column(default=False)
    file_count: Mapped[int] = mapped_column(server_default="0")
    newest_file_id: Mapped[str | None] = mapped_column(OpaqueText)
    indexed_at: Mapped[datetime]


class SyncState(AccountRow, Base):
    """`task_key` names the one task that may store the next page; it is None between syncs.

    No sync starts before `next_sync_at`, which is in turn the running task's lease, the interval
    between syncs and the delay after a failure. `scan_started_at` is set during a full scan.
    """

    __tablename__ = "sync_states"

    cursor: Mapped[str | None]
    task_key: Mapped[str | None]
    next_sync_at: Mapped[datetime]
    scan_started_at: Mapped[datetime | None]
    completed_at: Mapped[datetime | None]
    failure_message: Mapped[str | None]
    is_rate_limited: Mapped[bool] = mapped_column(default=False)
    photo_count: Mapped[int] = mapped_column(default=0)
