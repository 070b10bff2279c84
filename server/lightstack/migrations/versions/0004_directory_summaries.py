"""Store each directory's file count and newest file."""

import sqlalchemy as sa
from alembic import op

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    file_count = sa.Column("file_count", sa.Integer, nullable=False, server_default="0")
    op.add_column("indexed_directories", file_count)
    op.add_column("indexed_directories", sa.Column("newest_file_id", sa.Text(collation="C")))
    # Without its sync state, an account is scanned again when opened, which fills the columns.
    op.execute("DELETE FROM sync_states")


def downgrade() -> None:
    op.drop_column("indexed_directories", "newest_file_id")
    op.drop_column("indexed_directories", "file_count")
