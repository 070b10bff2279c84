"""Create uploads and the new albums that a batch shares."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import JSONB

revision = "0002"
down_revision = "0001"

TIMESTAMP = sa.DateTime(timezone=True)


def upgrade() -> None:
    op.create_table(
        "uploads",
        sa.Column("id", sa.Text, primary_key=True),
        sa.Column("account_id", sa.Text, _reference_account(), nullable=False),
        sa.Column("ticket", sa.Text, nullable=False),
        sa.Column("state", sa.Text, nullable=False),
        sa.Column("created_at", TIMESTAMP, nullable=False, server_default=sa.func.now()),
        sa.Column("submission", JSONB),
        sa.Column("staged_name", sa.Text),
        sa.Column("sha256", sa.Text),
        sa.Column("size_bytes", sa.BigInteger, nullable=False),
        sa.Column("attempt_count", sa.Integer, nullable=False),
        sa.Column("next_attempt_at", TIMESTAMP, nullable=False, server_default=sa.func.now()),
        sa.Column("enqueued_at", TIMESTAMP),
        sa.Column("lease_token", sa.Text),
        sa.Column("lease_expires_at", TIMESTAMP),
        sa.Column("is_send_started", sa.Boolean, nullable=False),
        sa.Column("is_cancel_requested", sa.Boolean, nullable=False),
        sa.Column("checkpoint", JSONB, nullable=False),
        sa.Column("completed_steps", JSONB, nullable=False),
        sa.Column("remote_id", sa.Text),
        sa.Column("is_verified", sa.Boolean, nullable=False),
        sa.Column("notices", JSONB, nullable=False),
        sa.Column("error", sa.Text),
        sa.UniqueConstraint("account_id", "ticket"),
    )
    op.create_index(
        "ix_uploads_processing",
        "uploads",
        ["account_id"],
        postgresql_where=sa.text("state = 'processing'"),
    )
    op.create_table(
        "batch_albums",
        sa.Column("account_id", sa.Text, _reference_account(), primary_key=True),
        sa.Column("batch_id", sa.Text, primary_key=True),
        sa.Column("title", sa.Text, primary_key=True),
        sa.Column("creator_id", sa.Text, nullable=False),
        sa.Column("first_photo_id", sa.Text),
        sa.Column("remote_id", sa.Text),
    )


def downgrade() -> None:
    op.drop_table("batch_albums")
    op.drop_table("uploads")


def _reference_account() -> sa.ForeignKey:
    return sa.ForeignKey("linked_accounts.id", ondelete="CASCADE")
