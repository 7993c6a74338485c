from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, Computed, ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from behalfly.applications.statuses import ApplicationStatus
from behalfly.core.models import Base, UuidPrimaryKey, check_enum
from behalfly.documents.models import Document
from behalfly.files.models import StoredFile
from behalfly.users.models import User

# Literal SQL, because a prepared statement with parameters cannot use the partial index.
IS_APPROVED_UNSENT = text("status = 'planned' AND approval = 'approved'")


class ApprovalState(StrEnum):
    PENDING = "pending"
    APPROVED = "approved"
    DECLINED = "declined"


class CorrectedField(StrEnum):
    """The `Application` columns that describe what was sent."""

    COMPANY = "company"
    ROLE_TITLE = "role_title"
    JOB_URL = "job_url"
    APPLIED_AT = "applied_at"
    RESUME = "resume_id"
    COVER_LETTER = "cover_letter_id"
    CONFIRMATION = "confirmation_id"


class Application(Base):
    __tablename__ = "applications"
    __table_args__ = (
        check_enum("status", ApplicationStatus),
        check_enum("furthest_stage", ApplicationStatus),
        check_enum("approval", ApprovalState),
        CheckConstraint(
            "status = furthest_stage OR status IN ('rejected', 'withdrawn')",
            name="stage_is_current",
        ),
        CheckConstraint(
            "approval = 'approved' OR furthest_stage = 'planned'", name="unapproved_is_unsent"
        ),
        CheckConstraint("sent_at IS NULL OR applied_at IS NOT NULL", name="sent_has_date"),
        # Every list filter is an included column, so filtering and counting read no table rows.
        Index(
            None,
            "client_id",
            "updated_at",
            "id",
            postgresql_include=[
                "status",
                "approval",
                "furthest_stage",
                "filter_date",
                "sent_on",
                "resume_id",
                "search_text",
            ],
        ),
        Index(None, "client_id", "status", "approval"),
        Index(None, "client_id", "company_role_key"),
        Index(None, "client_id", "posting_key", postgresql_where=text("posting_key IS NOT NULL")),
        Index(None, "client_id", "sent_on", postgresql_where=text("sent_on IS NOT NULL")),
        Index(None, "sent_on", "client_id", postgresql_where=text("sent_on IS NOT NULL")),
        Index(None, "sent_by_id", "sent_at", postgresql_where=text("sent_by_id IS NOT NULL")),
        Index(None, "resume_id", postgresql_where=text("resume_id IS NOT NULL")),
        Index(None, "cover_letter_id", postgresql_where=text("cover_letter_id IS NOT NULL")),
        Index(None, "confirmation_id", postgresql_where=text("confirmation_id IS NOT NULL")),
        Index(None, "approval_updated_at", "client_id", postgresql_where=IS_APPROVED_UNSENT),
    )

    id: Mapped[UuidPrimaryKey]
    client_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    company: Mapped[str]
    role_title: Mapped[str]
    job_url: Mapped[str | None]
    status: Mapped[ApplicationStatus]
    applied_at: Mapped[date | None]
    notes: Mapped[str] = mapped_column(server_default="")
    salary_note: Mapped[str | None]
    is_imported: Mapped[bool] = mapped_column(server_default="false")

    # The creation date in the client's time zone.
    created_on: Mapped[date]
    filter_date: Mapped[date] = mapped_column(
        Computed("COALESCE(applied_at, created_on)", persisted=True)
    )
    updated_at: Mapped[datetime]
    version: Mapped[int] = mapped_column(server_default="1")

    # Derived from company, role_title and job_url by `compute_lookup_keys`.
    company_role_key: Mapped[UUID]
    posting_key: Mapped[UUID | None]
    search_text: Mapped[str]

    approval: Mapped[ApprovalState | None]
    approval_updated_at: Mapped[datetime | None]
    # When the request for this approval sent a push.
    approval_pushed_at: Mapped[datetime | None]
    # False if the approval is pending only because the client requires it for all applications.
    is_approval_explicit: Mapped[bool] = mapped_column(server_default="false")
    decline_reason: Mapped[str | None]

    # Derived from the status changes that are not reverted. The sent_* columns describe the
    # team's move out of planned, so they are null for an application that was imported as sent.
    furthest_stage: Mapped[ApplicationStatus]
    sent_at: Mapped[datetime | None]
    sent_by_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    sent_on: Mapped[date | None] = mapped_column(
        Computed(
            "CASE WHEN sent_at IS NOT NULL THEN applied_at ELSE NULL::date END", persisted=True
        )
    )

    resume_id: Mapped[UUID | None] = mapped_column(ForeignKey("documents.id"))
    cover_letter_id: Mapped[UUID | None] = mapped_column(ForeignKey("documents.id"))
    confirmation_id: Mapped[UUID | None] = mapped_column(ForeignKey("stored_files.id"))

    sent_by: Mapped[User | None] = relationship(foreign_keys=sent_by_id, lazy="raise")
    resume: Mapped[Document | None] = relationship(foreign_keys=resume_id, lazy="raise")
    cover_letter: Mapped[Document | None] = relationship(foreign_keys=cover_letter_id, lazy="raise")
    confirmation: Mapped[StoredFile | None] = relationship(lazy="raise")


class StatusChange(Base):
    __tablename__ = "status_changes"
    __table_args__ = (
        check_enum("from_status", ApplicationStatus),
        check_enum("to_status", ApplicationStatus),
        UniqueConstraint("application_id", "application_version"),
    )

    id: Mapped[UuidPrimaryKey]
    application_id: Mapped[UUID] = mapped_column(ForeignKey("applications.id", ondelete="CASCADE"))
    # The application's version after this change. Unlike `at`, it does not depend on a clock.
    application_version: Mapped[int]
    # Null in the change that creation writes.
    from_status: Mapped[ApplicationStatus | None]
    to_status: Mapped[ApplicationStatus]
    by_user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    at: Mapped[datetime]
    is_revert: Mapped[bool] = mapped_column(server_default="false")
    is_reverted: Mapped[bool] = mapped_column(server_default="false")
    # The defaults that this change set, which reverting it clears.
    defaulted_applied_at: Mapped[bool] = mapped_column(server_default="false")
    defaulted_resume: Mapped[bool] = mapped_column(server_default="false")

    by_user: Mapped[User] = relationship(lazy="raise")


class Correction(Base):
    __tablename__ = "application_corrections"
    __table_args__ = (check_enum("field", CorrectedField),)

    application_id: Mapped[UUID] = mapped_column(
        ForeignKey("applications.id", ondelete="CASCADE"), primary_key=True
    )
    application_version: Mapped[int] = mapped_column(primary_key=True)
    field: Mapped[CorrectedField] = mapped_column(primary_key=True)
    previous_value: Mapped[str | None]
    by_user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    at: Mapped[datetime]

    by_user: Mapped[User] = relationship(lazy="raise")
