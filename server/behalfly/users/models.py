from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import (
    CheckConstraint,
    ColumnElement,
    Computed,
    ForeignKey,
    Index,
    UniqueConstraint,
)
from sqlalchemy.ext.hybrid import hybrid_property
from sqlalchemy.orm import Mapped, mapped_column

from behalfly.core.models import Base, CreationTime, UuidPrimaryKey, check_enum

DEFAULT_TIMEZONE = "UTC"
DEFAULT_REGION = "US"
FOLDED_NAME_SQL = r"lower(regexp_replace(normalize(name, NFD), '[\u0300-\u036f]', '', 'g'))"


class Role(StrEnum):
    CLIENT = "client"
    TEAM = "team"
    ADMIN = "admin"


class TeamType(StrEnum):
    RECRUITER = "recruiter"
    WRITER = "writer"
    COACH = "coach"


class User(Base):
    __tablename__ = "users"
    __table_args__ = (
        Index(None, "folded_name", "id"),
        check_enum("role", Role),
        check_enum("team_type", TeamType),
        CheckConstraint("role <> 'client' OR team_type IS NULL", name="client_has_no_team_type"),
        CheckConstraint(
            "deleted_at IS NULL OR deactivated_at IS NOT NULL", name="deleted_inactive"
        ),
    )

    id: Mapped[UuidPrimaryKey]
    role: Mapped[Role] = mapped_column(index=True)
    team_type: Mapped[TeamType | None]
    name: Mapped[str]
    # The name in lower case and without accents, for sorting and searching.
    folded_name: Mapped[str] = mapped_column(
        Computed(FOLDED_NAME_SQL, persisted=True), deferred=True
    )
    email: Mapped[str] = mapped_column(unique=True)
    # Null until an invited user sets a password.
    password_hash: Mapped[str | None]
    timezone: Mapped[str] = mapped_column(default=DEFAULT_TIMEZONE)
    region: Mapped[str] = mapped_column(default=DEFAULT_REGION)
    created_at: Mapped[CreationTime]
    deletion_requested_at: Mapped[datetime | None]
    deactivated_at: Mapped[datetime | None]
    # A deleted team member's row remains, because clients' records name their authors.
    deleted_at: Mapped[datetime | None]

    @hybrid_property
    def is_active(self) -> bool:
        return self.deactivated_at is None

    @is_active.inplace.expression
    @classmethod
    def _is_active_expression(cls) -> ColumnElement[bool]:
        return cls.deactivated_at.is_(None)


class Assignment(Base):
    __tablename__ = "assignments"
    __table_args__ = (UniqueConstraint("client_id", "team_member_id"),)

    id: Mapped[UuidPrimaryKey]
    client_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    team_member_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), index=True
    )
    created_at: Mapped[CreationTime]
