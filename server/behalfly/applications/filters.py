"""List filters. A count that is built from these conditions equals the length of its list."""

from collections.abc import Iterator
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field
from sqlalchemy import ColumnElement, and_

from behalfly.applications.models import Application, ApprovalState
from behalfly.applications.statuses import STAGES, ApplicationStatus
from behalfly.core.errors import InvalidFieldError
from behalfly.core.fields import CalendarDate, constrain_text
from behalfly.core.pagination import PageParams
from behalfly.preferences.normalization import fold_text

ReachedStage = Literal["applied", "screening", "interview", "offer"]


class ApplicationFilters(PageParams):
    status: ApplicationStatus | None = None
    approval: ApprovalState | None = Field(default=None, description="Implies status=planned.")
    from_date: CalendarDate | None = Field(default=None, alias="from")
    to_date: CalendarDate | None = Field(default=None, alias="to")
    search: Annotated[str, constrain_text(200)] = ""
    sent_by_team: bool | None = None
    sent_from: CalendarDate | None = None
    sent_to: CalendarDate | None = None
    reached: ReachedStage | None = None
    resume_id: UUID | None = None


def has_reached(stage: ApplicationStatus) -> ColumnElement[bool]:
    """Match applications that reached or skipped `stage`, also if they were closed afterwards."""
    return Application.furthest_stage.in_(STAGES[STAGES.index(stage) :])


def has_approval(state: ApprovalState) -> ColumnElement[bool]:
    return and_(Application.status == ApplicationStatus.PLANNED, Application.approval == state)


def validate_date_ranges(filters: ApplicationFilters) -> None:
    for field, start, end in (
        ("to", filters.from_date, filters.to_date),
        ("sentTo", filters.sent_from, filters.sent_to),
    ):
        if start and end and start > end:
            raise InvalidFieldError(field, f"Range ends before it starts: start={start}, end={end}")


def build_conditions(filters: ApplicationFilters) -> Iterator[ColumnElement[bool]]:
    if filters.status:
        yield Application.status == filters.status
    if filters.approval:
        yield has_approval(filters.approval)
    if filters.from_date:
        yield Application.filter_date >= filters.from_date
    if filters.to_date:
        yield Application.filter_date <= filters.to_date
    for word in fold_text(filters.search).split():
        yield Application.search_text.contains(word, autoescape=True)
    if filters.sent_by_team is not None:
        is_sent = Application.sent_on.is_not(None)
        yield is_sent if filters.sent_by_team else ~is_sent
    if filters.sent_from:
        yield Application.sent_on >= filters.sent_from
    if filters.sent_to:
        yield Application.sent_on <= filters.sent_to
    if filters.reached:
        yield has_reached(ApplicationStatus(filters.reached))
    if filters.resume_id:
        yield Application.resume_id == filters.resume_id
