"""Create users, linked accounts and pending links."""

import sqlalchemy as sa
from alembic import op

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "users",
        sa.Column("id", sa.Text, primary_key=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.create_table(
        "linked_accounts",
        sa.Column("id", sa.Text, primary_key=True),
        sa.Column(
            "user_id", sa.Text, sa.ForeignKey("users.id", ondelete="CASCADE"), nullable=False
        ),
        sa.Column("service", sa.Text, nullable=False),
        sa.Column("remote_user_id", sa.Text, nullable=False),
        sa.Column("display_name", sa.Text, nullable=False),
        sa.Column("avatar_url", sa.Text),
        sa.Column("status", sa.Text, nullable=False),
        sa.Column("encrypted_credentials", sa.LargeBinary, nullable=False),
        sa.Column("first_added_at", sa.DateTime(timezone=True)),
        sa.Column("non_public_photo_limit", sa.Integer),
        sa.Column("added_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("last_used_at", sa.DateTime(timezone=True), nullable=False, index=True),
        sa.UniqueConstraint("service", "remote_user_id", "user_id"),
    )
    op.create_index("ix_linked_accounts_user_id", "linked_accounts", ["user_id"])
    op.create_table(
        "pending_links",
        sa.Column("id", sa.Text, primary_key=True),
        sa.Column("user_id", sa.Text, sa.ForeignKey("users.id", ondelete="SET NULL")),
        sa.Column("service", sa.Text, nullable=False),
        sa.Column("return_url", sa.Text, nullable=False),
        sa.Column("link_secret_hash", sa.Text, nullable=False),
        sa.Column("lookup_key_hash", sa.Text, unique=True),
        sa.Column("authorization_code_hash", sa.Text, unique=True),
        sa.Column("encrypted_payload", sa.LargeBinary, nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
    )


def downgrade() -> None:
    op.drop_table("pending_links")
    op.drop_table("linked_accounts")
    op.drop_table("users")
