"""Create the tables for attendance."""

import sqlalchemy as sa
from alembic import op

revision = "0009"
down_revision = "0008"


def upgrade() -> None:
    op.create_table(
        "offices",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("name", sa.Text, nullable=False, unique=True),
    )
    op.create_table(
        "attendance",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column(
            "user_id", sa.Uuid, sa.ForeignKey("users.id", ondelete="CASCADE"), nullable=False
        ),
        sa.Column(
            "office", sa.Text, sa.ForeignKey("offices.name", onupdate="CASCADE"), nullable=False
        ),
        sa.Column("timezone", sa.Text, nullable=False),
        sa.Column("check_in_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("check_out_at", sa.DateTime(timezone=True)),
        sa.Column("is_superseded", sa.Boolean, nullable=False),
        sa.CheckConstraint("check_out_at >= check_in_at", name="check_out_after_check_in"),
    )
    op.create_index(None, "attendance", ["user_id", "check_in_at", "id"])
    op.create_index(
        "uq_attendance_open_user_id",
        "attendance",
        ["user_id"],
        unique=True,
        postgresql_where=sa.text("check_out_at IS NULL AND NOT is_superseded"),
    )


def downgrade() -> None:
    op.drop_table("attendance")
    op.drop_table("offices")
