"""Create events, tasks, goals and calendar feeds."""

from typing import Any

import sqlalchemy as sa
from alembic import op

revision = "0007"
down_revision = "0006"


def build_client_record_columns() -> list[sa.Column[Any]]:
    return [
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column(
            "client_id", sa.Uuid, sa.ForeignKey("users.id", ondelete="CASCADE"), nullable=False
        ),
        sa.Column("title", sa.Text, nullable=False),
    ]


def build_planner_item_columns() -> list[sa.Column[Any]]:
    return [
        *build_client_record_columns(),
        sa.Column("reminder_at", sa.DateTime(timezone=True)),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
    ]


def upgrade() -> None:
    op.create_table(
        "events",
        *build_client_record_columns(),
        sa.Column("type", sa.String(32), nullable=False),
        sa.Column("start", sa.DateTime(timezone=True), nullable=False),
        sa.Column("end", sa.DateTime(timezone=True)),
        sa.Column("join_url", sa.Text),
        sa.Column("host_id", sa.Uuid, sa.ForeignKey("users.id")),
        sa.Column("application_id", sa.Uuid, sa.ForeignKey("applications.id", ondelete="SET NULL")),
        sa.Column("created_by", sa.Uuid, sa.ForeignKey("users.id"), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("revision", sa.Integer, nullable=False),
        sa.CheckConstraint(
            "type IN ('meeting', 'interview', 'mock_interview', 'mentorship', 'task')", name="type"
        ),
        sa.CheckConstraint(
            """start < "end" AND "end" - start <= interval '168 hours'""", name="duration"
        ),
        sa.Index("ix_events_client_id_start_id", "client_id", "start", "id"),
        sa.Index("ix_events_host_id_start", "host_id", "start"),
        sa.Index("ix_events_created_by_start", "created_by", "start"),
        sa.Index("ix_events_application_id", "application_id"),
    )
    op.create_table(
        "tasks",
        *build_planner_item_columns(),
        sa.Column("due", sa.Date, nullable=False),
        sa.Column("kind", sa.String(32), nullable=False),
        sa.Column("done", sa.Boolean, nullable=False),
        sa.CheckConstraint(
            "kind IN ('application', 'deadline', 'follow_up', 'other')", name="kind"
        ),
        sa.Index("ix_tasks_client_id_due_created_at_id", "client_id", "due", "created_at", "id"),
        sa.Index("ix_tasks_client_id_reminder_at", "client_id", "reminder_at"),
    )
    op.create_table(
        "goals",
        *build_planner_item_columns(),
        sa.Column("target", sa.Integer, nullable=False),
        sa.Column("current", sa.Integer, nullable=False),
        sa.Column("period_end", sa.Date, nullable=False),
        sa.CheckConstraint("target >= 1", name="target"),
        sa.CheckConstraint("current >= 0", name="current"),
        sa.Index(
            "ix_goals_client_id_period_end_created_at_id",
            "client_id",
            "period_end",
            "created_at",
            "id",
        ),
    )
    op.create_table(
        "calendar_feeds",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column(
            "user_id",
            sa.Uuid,
            sa.ForeignKey("users.id", ondelete="CASCADE"),
            nullable=False,
            unique=True,
        ),
    )


def downgrade() -> None:
    for table_name in ("calendar_feeds", "goals", "tasks", "events"):
        op.drop_table(table_name)
