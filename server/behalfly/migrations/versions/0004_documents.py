"""Create the table for documents."""

import sqlalchemy as sa
from alembic import op

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.create_table(
        "documents",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column(
            "client_id", sa.Uuid, sa.ForeignKey("users.id", ondelete="CASCADE"), nullable=False
        ),
        sa.Column("kind", sa.String(32), nullable=False),
        sa.Column("title", sa.Text, nullable=False),
        sa.Column("version", sa.Integer, nullable=False),
        sa.Column("notes", sa.Text, nullable=False),
        sa.Column("file_id", sa.Uuid, sa.ForeignKey("stored_files.id"), nullable=False, index=True),
        sa.Column("created_by", sa.Uuid, sa.ForeignKey("users.id"), nullable=False, index=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("kind IN ('resume', 'cover_letter', 'profile')", name="kind"),
        sa.CheckConstraint("version >= 1", name="version_positive"),
        sa.UniqueConstraint("client_id", "kind", "title", "version"),
    )
    op.create_index(None, "documents", ["client_id", "created_at", "id"])


def downgrade() -> None:
    op.drop_table("documents")
