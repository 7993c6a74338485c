from datetime import date, datetime
from enum import StrEnum
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from behalfly.applications.models import ApprovalState, CorrectedField
from behalfly.applications.statuses import ApplicationStatus
from behalfly.core.fields import CalendarDate, Link, constrain_text
from behalfly.core.pagination import Page
from behalfly.core.schemas import PatchSchema, Schema, declare_omissible
from behalfly.files.schemas import FileInfo
from behalfly.users.schemas import UserSummary

Company = Annotated[str, constrain_text(200, min_length=1)]
RoleTitle = Annotated[str, constrain_text(200, min_length=1)]
Notes = Annotated[str, constrain_text(5000)]
SalaryNote = Annotated[str, constrain_text(500)]
BaseVersion = Annotated[
    int | None,
    Field(description="The version that the caller saw. Any other current version is a 409."),
]


class SendBlocker(StrEnum):
    """Why a planned application cannot move forward. Each value is also an error code."""

    COMPANY_EXCLUDED = "company_excluded"
    APPROVAL_REQUIRED = "approval_required"
    APPROVAL_PENDING = "approval_pending"
    APPROVAL_DECLINED = "approval_declined"


class ApplicationCreate(Schema):
    company: Company
    role_title: RoleTitle
    job_url: Link | None = None
    status: ApplicationStatus = ApplicationStatus.PLANNED
    applied_at: CalendarDate | None = None
    notes: Notes = ""
    salary_note: SalaryNote | None = None
    resume_id: UUID | None = Field(
        default=None, description="Defaults to the latest resume when the application is sent."
    )
    cover_letter_id: UUID | None = None
    confirmation_id: UUID | None = None
    request_approval: bool = Field(default=False, exclude=True)
    allow_duplicate: bool = Field(default=False, exclude=True)


class ApplicationUpdate(PatchSchema):
    company: Company = declare_omissible()
    role_title: RoleTitle = declare_omissible()
    job_url: Link | None = None
    applied_at: CalendarDate | None = None
    notes: Notes = declare_omissible()
    salary_note: SalaryNote | None = None
    resume_id: UUID | None = None
    cover_letter_id: UUID | None = None
    confirmation_id: UUID | None = None
    version: BaseVersion = Field(default=None, exclude=True)
    allow_duplicate: bool = Field(default=False, exclude=True)


class StatusChangeCreate(Schema):
    to: ApplicationStatus


class ApprovalDecision(Schema):
    decision: Literal["approved", "declined"]
    reason: Annotated[str, constrain_text(500)] = ""
    version: BaseVersion = None


class ApprovalRequirement(Schema):
    requires_approval: bool


class ApplicationCheckParams(Schema):
    company: Company | None = None
    role_title: RoleTitle | None = None
    job_url: Link | None = None
    application_id: UUID | None = Field(default=None, description="The application being edited.")


class ApplicationSummary(Schema):
    id: UUID
    client_id: UUID
    company: str
    role_title: str
    job_url: str | None
    status: ApplicationStatus
    applied_at: date | None
    notes: str
    salary_note: str | None
    is_imported: bool
    created_on: date
    updated_at: datetime
    version: int
    approval: ApprovalState | None
    approval_updated_at: datetime | None
    decline_reason: str | None


class ApplicationPage(Page[ApplicationSummary]):
    total_count: int | None = Field(description="The number of matches; only on the first page.")


class StatusChangeEntry(Schema):
    id: UUID
    application_id: UUID
    from_status: ApplicationStatus | None = Field(serialization_alias="from")
    to_status: ApplicationStatus = Field(serialization_alias="to")
    by_user_id: UUID
    by_user: UserSummary
    at: datetime
    is_revert: bool
    is_reverted: bool


class CorrectionEntry(Schema):
    field: CorrectedField
    previous_value: str | None
    by_user: UserSummary
    at: datetime


class SentDocument(Schema):
    id: UUID
    title: str
    version: int
    file: FileInfo


class Submission(Schema):
    """What was sent, by whom and when."""

    sent_at: datetime | None
    sent_by: UserSummary | None
    resume: SentDocument | None
    cover_letter: SentDocument | None
    confirmation: FileInfo | None


class ApplicationDetail(ApplicationSummary):
    submission: Submission
    status_changes: list[StatusChangeEntry] = Field(description="Oldest first.")
    corrections: list[CorrectionEntry] = Field(description="Edits after sending, oldest first.")
    next_statuses: list[ApplicationStatus]
    send_blocker: SendBlocker | None
    revertible_change_id: UUID | None


class ApplicationCheck(Schema):
    is_company_excluded: bool
    duplicate: ApplicationSummary | None


class ApplicationCounts(Schema):
    planned: int = 0
    applied: int = 0
    screening: int = 0
    interview: int = 0
    offer: int = 0
    rejected: int = 0
    withdrawn: int = 0
    total: int = 0
    awaiting_approval: int = 0
