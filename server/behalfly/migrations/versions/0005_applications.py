"""Create the tables for applications and search preferences."""

import sqlalchemy as sa
from alembic import op

revision = "0005"
down_revision = "0004"

STATUSES = "('planned', 'applied', 'screening', 'interview', 'offer', 'rejected', 'withdrawn')"


def upgrade() -> None:
    create_preferences_table()
    create_applications_table()
    create_application_indexes()
    create_status_changes_table()
    create_corrections_table()


def downgrade() -> None:
    op.drop_table("application_corrections")
    op.drop_table("status_changes")
    op.drop_table("applications")
    op.drop_table("search_preferences")


def create_preferences_table() -> None:
    op.create_table(
        "search_preferences",
        sa.Column(
            "client_id", sa.Uuid, sa.ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
        ),
        sa.Column("target_roles", sa.ARRAY(sa.Text), nullable=False),
        sa.Column("locations", sa.ARRAY(sa.Text), nullable=False),
        sa.Column("work_arrangements", sa.ARRAY(sa.Text), nullable=False),
        sa.Column("minimum_salary", sa.Text, nullable=False),
        sa.Column("excluded_companies", sa.ARRAY(sa.Text), nullable=False),
        sa.Column("version", sa.Integer, nullable=False),
        sa.Column("requires_approval", sa.Boolean, nullable=False),
    )


def create_applications_table() -> None:
    filter_date = sa.Computed("COALESCE(applied_at, created_on)", persisted=True)
    sent_on = sa.Computed(
        "CASE WHEN sent_at IS NOT NULL THEN applied_at ELSE NULL::date END", persisted=True
    )
    op.create_table(
        "applications",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column(
            "client_id", sa.Uuid, sa.ForeignKey("users.id", ondelete="CASCADE"), nullable=False
        ),
        sa.Column("company", sa.Text, nullable=False),
        sa.Column("role_title", sa.Text, nullable=False),
        sa.Column("job_url", sa.Text),
        sa.Column("status", sa.String(32), nullable=False),
        sa.Column("applied_at", sa.Date),
        sa.Column("notes", sa.Text, server_default="", nullable=False),
        sa.Column("salary_note", sa.Text),
        sa.Column("is_imported", sa.Boolean, server_default="false", nullable=False),
        sa.Column("created_on", sa.Date, nullable=False),
        sa.Column("filter_date", sa.Date, filter_date, nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("version", sa.Integer, server_default="1", nullable=False),
        sa.Column("company_role_key", sa.Uuid, nullable=False),
        sa.Column("posting_key", sa.Uuid),
        sa.Column("search_text", sa.Text, nullable=False),
        sa.Column("approval", sa.String(32)),
        sa.Column("approval_updated_at", sa.DateTime(timezone=True)),
        sa.Column("approval_pushed_at", sa.DateTime(timezone=True)),
        sa.Column("is_approval_explicit", sa.Boolean, server_default="false", nullable=False),
        sa.Column("decline_reason", sa.Text),
        sa.Column("furthest_stage", sa.String(32), nullable=False),
        sa.Column("sent_at", sa.DateTime(timezone=True)),
        sa.Column("sent_by_id", sa.Uuid, sa.ForeignKey("users.id")),
        sa.Column("sent_on", sa.Date, sent_on),
        sa.Column("resume_id", sa.Uuid, sa.ForeignKey("documents.id")),
        sa.Column("cover_letter_id", sa.Uuid, sa.ForeignKey("documents.id")),
        sa.Column("confirmation_id", sa.Uuid, sa.ForeignKey("stored_files.id")),
        sa.CheckConstraint(f"status IN {STATUSES}", name="status"),
        sa.CheckConstraint(f"furthest_stage IN {STATUSES}", name="furthest_stage"),
        sa.CheckConstraint("approval IN ('pending', 'approved', 'declined')", name="approval"),
        sa.CheckConstraint(
            "status = furthest_stage OR status IN ('rejected', 'withdrawn')",
            name="stage_is_current",
        ),
        sa.CheckConstraint(
            "approval = 'approved' OR furthest_stage = 'planned'", name="unapproved_is_unsent"
        ),
        sa.CheckConstraint("sent_at IS NULL OR applied_at IS NOT NULL", name="sent_has_date"),
    )


def create_application_indexes() -> None:
    op.create_index(
        None,
        "applications",
        ["client_id", "updated_at", "id"],
        postgresql_include=[
            "status",
            "approval",
            "furthest_stage",
            "filter_date",
            "sent_on",
            "resume_id",
            "search_text",
        ],
    )
    op.create_index(None, "applications", ["client_id", "status", "approval"])
    op.create_index(None, "applications", ["client_id", "company_role_key"])
    for columns, predicate in (
        (["client_id", "posting_key"], "posting_key IS NOT NULL"),
        (["client_id", "sent_on"], "sent_on IS NOT NULL"),
        (["sent_on", "client_id"], "sent_on IS NOT NULL"),
        (["sent_by_id", "sent_at"], "sent_by_id IS NOT NULL"),
        (["resume_id"], "resume_id IS NOT NULL"),
        (["cover_letter_id"], "cover_letter_id IS NOT NULL"),
        (["confirmation_id"], "confirmation_id IS NOT NULL"),
        (["approval_updated_at", "client_id"], "status = 'planned' AND approval = 'approved'"),
    ):
        op.create_index(None, "applications", columns, postgresql_where=sa.text(predicate))


def create_status_changes_table() -> None:
    op.create_table(
        "status_changes",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column(
            "application_id",
            sa.Uuid,
            sa.ForeignKey("applications.id", ondelete="CASCADE"),
            nullable=False,
        ),
        sa.Column("application_version", sa.Integer, nullable=False),
        sa.Column("from_status", sa.String(32)),
        sa.Column("to_status", sa.String(32), nullable=False),
        sa.Column("by_user_id", sa.Uuid, sa.ForeignKey("users.id"), nullable=False),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("is_revert", sa.Boolean, server_default="false", nullable=False),
        sa.Column("is_reverted", sa.Boolean, server_default="false", nullable=False),
        sa.Column("defaulted_applied_at", sa.Boolean, server_default="false", nullable=False),
        sa.Column("defaulted_resume", sa.Boolean, server_default="false", nullable=False),
        sa.CheckConstraint(f"from_status IN {STATUSES}", name="from_status"),
        sa.CheckConstraint(f"to_status IN {STATUSES}", name="to_status"),
        sa.UniqueConstraint("application_id", "application_version"),
    )


def create_corrections_table() -> None:
    op.create_table(
        "application_corrections",
        sa.Column(
            "application_id",
            sa.Uuid,
            sa.ForeignKey("applications.id", ondelete="CASCADE"),
            primary_key=True,
        ),
        sa.Column("application_version", sa.Integer, primary_key=True),
        sa.Column("field", sa.String(32), primary_key=True),
        sa.Column("previous_value", sa.Text),
        sa.Column("by_user_id", sa.Uuid, sa.ForeignKey("users.id"), nullable=False),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "field IN ('company', 'role_title', 'job_url', 'applied_at', 'resume_id', "
            "'cover_letter_id', 'confirmation_id')",
            name="field",
        ),
    )
