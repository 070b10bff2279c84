"""Create the file index and its sync state."""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"

OPAQUE_TEXT = sa.Text(collation="C")
TIMESTAMP = sa.DateTime(timezone=True)


def create_account_column() -> sa.Column[str]:
    foreign_key = sa.ForeignKey("linked_accounts.id", ondelete="CASCADE")
    return sa.Column("account_id", sa.Text, foreign_key, primary_key=True)


def upgrade() -> None:
    op.create_table(
        "indexed_files",
        create_account_column(),
        sa.Column("remote_id", OPAQUE_TEXT, primary_key=True),
        sa.Column("directory_id", OPAQUE_TEXT, nullable=False),
        sa.Column("name", sa.Text, nullable=False),
        sa.Column("version", sa.Text, nullable=False),
        sa.Column("modified_at", TIMESTAMP, nullable=False),
        sa.Column("path", OPAQUE_TEXT),
        sa.Column("width", sa.Integer),
        sa.Column("height", sa.Integer),
        sa.Column("taken_at", sa.DateTime),
        sa.Column("lat", sa.Double),
        sa.Column("lon", sa.Double),
        sa.Column("link", sa.Text),
        sa.Column("indexed_at", TIMESTAMP, nullable=False),
        sa.Index("ix_indexed_files_newest", "account_id", "modified_at", "remote_id"),
        sa.Index(
            "ix_indexed_files_directory", "account_id", "directory_id", "modified_at", "remote_id"
        ),
        sa.Index("ix_indexed_files_path", "account_id", "path"),
    )
    op.create_table(
        "indexed_directories",
        create_account_column(),
        sa.Column("remote_id", OPAQUE_TEXT, primary_key=True),
        sa.Column("parent_id", OPAQUE_TEXT),
        sa.Column("name", sa.Text),
        sa.Column("path", OPAQUE_TEXT),
        sa.Column("link", sa.Text),
        sa.Column("is_removed", sa.Boolean, nullable=False),
        sa.Column("indexed_at", TIMESTAMP, nullable=False),
        sa.Index("ix_indexed_directories_parent", "account_id", "parent_id"),
        sa.Index("ix_indexed_directories_path", "account_id", "path"),
    )
    op.create_table(
        "sync_states",
        create_account_column(),
        sa.Column("cursor", sa.Text),
        sa.Column("task_key", sa.Text),
        sa.Column("next_sync_at", TIMESTAMP, nullable=False),
        sa.Column("scan_started_at", TIMESTAMP),
        sa.Column("completed_at", TIMESTAMP),
        sa.Column("failure_message", sa.Text),
        sa.Column("is_rate_limited", sa.Boolean, nullable=False),
        sa.Column("photo_count", sa.Integer, nullable=False),
    )


def downgrade() -> None:
    for table_name in ("sync_states", "indexed_directories", "indexed_files"):
        op.drop_table(table_name)
