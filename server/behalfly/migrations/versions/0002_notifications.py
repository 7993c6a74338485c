"""Create the tables for notifications."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import JSONB

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "notification_outbox",
        sa.Column("id", sa.Uuid, primary_key=True, server_default=sa.func.gen_random_uuid()),
        sa.Column("kind", sa.String(32), nullable=False),
        sa.Column(
            "recipient_id", sa.Uuid, sa.ForeignKey("users.id", ondelete="CASCADE"), nullable=False
        ),
        sa.Column("client_id", sa.Uuid),
        sa.Column("key", sa.Text),
        sa.Column("content", JSONB, nullable=False),
        sa.Column("due_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("attempt_count", sa.Integer, nullable=False, server_default="0"),
        sa.Column("completed_session_ids", sa.ARRAY(sa.Uuid), nullable=False, server_default="{}"),
        sa.CheckConstraint("kind IN ('mail', 'push', 'bulk_push')", name="kind"),
        sa.UniqueConstraint("key", "recipient_id"),
        sa.Index(None, "kind", "due_at"),
    )
    op.create_table(
        "push_idempotency_keys",
        sa.Column(
            "recipient_id", sa.Uuid, sa.ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
        ),
        sa.Column("key", sa.Text, primary_key=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.create_table(
        "push_tokens",
        sa.Column("token", sa.Text, primary_key=True),
        sa.Column(
            "session_id",
            sa.Uuid,
            sa.ForeignKey("auth_sessions.id", ondelete="CASCADE"),
            nullable=False,
            unique=True,
        ),
        sa.Column("platform", sa.String(32), nullable=False),
        sa.Column("environment", sa.String(32), nullable=False),
        sa.CheckConstraint("platform IN ('ios', 'android')", name="platform"),
        sa.CheckConstraint("environment IN ('sandbox', 'production')", name="environment"),
    )


def downgrade() -> None:
    op.drop_table("push_tokens")
    op.drop_table("push_idempotency_keys")
    op.drop_table("notification_outbox")
