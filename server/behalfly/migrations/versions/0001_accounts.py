"""Create the tables for accounts."""

import sqlalchemy as sa
from alembic import op

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("role", sa.String(32), nullable=False, index=True),
        sa.Column("team_type", sa.String(32)),
        sa.Column("name", sa.Text, nullable=False),
        sa.Column(
            "folded_name",
            sa.Text,
            sa.Computed(
                r"lower(regexp_replace(normalize(name, NFD), '[\u0300-\u036f]', '', 'g'))",
                persisted=True,
            ),
            nullable=False,
        ),
        sa.Column("email", sa.Text, nullable=False, unique=True),
        sa.Column("password_hash", sa.Text),
        sa.Column("timezone", sa.Text, nullable=False),
        sa.Column("region", sa.Text, nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deletion_requested_at", sa.DateTime(timezone=True)),
        sa.Column("deactivated_at", sa.DateTime(timezone=True)),
        sa.Column("deleted_at", sa.DateTime(timezone=True)),
        sa.CheckConstraint("role IN ('client', 'team', 'admin')", name="role"),
        sa.CheckConstraint("team_type IN ('recruiter', 'writer', 'coach')", name="team_type"),
        sa.CheckConstraint("role <> 'client' OR team_type IS NULL", name="client_has_no_team_type"),
        sa.CheckConstraint(
            "deleted_at IS NULL OR deactivated_at IS NOT NULL", name="deleted_inactive"
        ),
    )
    op.create_index("ix_users_folded_name_id", "users", ["folded_name", "id"])
    op.create_table(
        "assignments",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column(
            "client_id", sa.Uuid, sa.ForeignKey("users.id", ondelete="CASCADE"), nullable=False
        ),
        sa.Column(
            "team_member_id",
            sa.Uuid,
            sa.ForeignKey("users.id", ondelete="CASCADE"),
            nullable=False,
            index=True,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.UniqueConstraint("client_id", "team_member_id"),
    )
    op.create_table(
        "auth_sessions",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column(
            "user_id",
            sa.Uuid,
            sa.ForeignKey("users.id", ondelete="CASCADE"),
            nullable=False,
            index=True,
        ),
        sa.Column("refresh_token_hash", sa.Text, nullable=False, unique=True),
        sa.Column("previous_token_hash", sa.Text, unique=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.create_table(
        "login_failures",
        sa.Column("email", sa.Text, primary_key=True),
        sa.Column("failure_count", sa.Integer, nullable=False),
        sa.Column("last_failed_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.create_table(
        "reset_codes",
        sa.Column(
            "user_id", sa.Uuid, sa.ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
        ),
        sa.Column("code_hash", sa.Text, nullable=False),
        sa.Column("attempt_count", sa.Integer, nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.create_table(
        "rate_limit_windows",
        sa.Column("name", sa.Text, primary_key=True),
        sa.Column("key", sa.Text, primary_key=True),
        sa.Column("request_count", sa.Integer, nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        prefixes=["UNLOGGED"],
    )


def downgrade() -> None:
    op.drop_table("rate_limit_windows")
    op.drop_table("reset_codes")
    op.drop_table("login_failures")
    op.drop_table("auth_sessions")
    op.drop_table("assignments")
    op.drop_table("users")
