"""Create the tables for progress."""

import sqlalchemy as sa
from alembic import op

revision = "0010"
down_revision = "0009"


def upgrade() -> None:
    op.create_table(
        "weekly_targets",
        sa.Column(
            "client_id", sa.Uuid, sa.ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
        ),
        sa.Column("application_count", sa.Integer, nullable=False),
        sa.CheckConstraint("application_count >= 1", name="application_count_positive"),
    )


def downgrade() -> None:
    op.drop_table("weekly_targets")
