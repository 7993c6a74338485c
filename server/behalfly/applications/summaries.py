"""Aggregates for the home screens."""

from collections import Counter
from collections.abc import Collection, Iterable, Mapping
from dataclasses import dataclass
from datetime import date
from typing import Any
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Date,
    DateTime,
    ScalarSelect,
    Select,
    SQLColumnExpression,
    cast,
    func,
    select,
    type_coerce,
)
from sqlalchemy.ext.asyncio import AsyncSession

from behalfly.applications.listing import SELECT_SUMMARIES
from behalfly.applications.models import IS_APPROVED_UNSENT, Application, ApprovalState
from behalfly.applications.schemas import ApplicationCounts, ApplicationSummary
from behalfly.applications.statuses import ApplicationStatus
from behalfly.core.dates import get_day_start, get_now, get_today, select_local_date
from behalfly.users.models import User


@dataclass(frozen=True)
class ClientActivity:
    sent_this_week: int
    interview_count: int
    offer_count: int
    last_sent_on: date | None


def select_status_groups(
    client_id: UUID | SQLColumnExpression[UUID],
) -> Select[ApplicationStatus, ApprovalState | None, int]:
    """Select the rows that `sum_status_groups` takes."""
    return (
        select(Application.status, Application.approval, func.count().label("row_count"))
        .where(Application.client_id == client_id)
        .group_by(Application.status, Application.approval)
    )


def sum_status_groups(groups: Iterable[Mapping[Any, Any]]) -> ApplicationCounts:
    counts = Counter[str]()
    for group in groups:
        status, approval, row_count = group["status"], group["approval"], group["row_count"]
        counts[status] += row_count
        counts["total"] += row_count
        if status == ApplicationStatus.PLANNED and approval == ApprovalState.PENDING:
            counts["awaiting_approval"] = row_count
    return ApplicationCounts(**counts)


async def count_by_status(session: AsyncSession, client_id: UUID) -> ApplicationCounts:
    result = await session.execute(select_status_groups(client_id))
    return sum_status_groups(result.mappings())


def select_count(
    client_id: SQLColumnExpression[UUID], condition: ColumnElement[bool]
) -> ScalarSelect[int]:
    return (
        select(func.count()).where(Application.client_id == client_id, condition).scalar_subquery()
    )


def select_sent_this_week(
    client_id: SQLColumnExpression[UUID], today: SQLColumnExpression[date]
) -> ScalarSelect[int]:
    """Count the applications sent in the week of `today`, which starts on Monday."""
    week_start = cast(func.date_trunc("week", today), Date)
    return select_count(client_id, Application.sent_on.between(week_start, week_start + 6))


async def get_activity_by_client(
    session: AsyncSession, client_ids: Collection[UUID]
) -> dict[UUID, ClientActivity]:
    """Summarize each client in one query, by the calendar of the client's time zone."""
    rows = await session.execute(
        select(
            User.id,
            select_sent_this_week(User.id, select_local_date(get_now(), User.timezone)),
            select_count(User.id, Application.status == ApplicationStatus.INTERVIEW),
            select_count(User.id, Application.status == ApplicationStatus.OFFER),
            select_last_sent_date(User.id),
        ).where(User.id.in_(client_ids))
    )
    return {row[0]: ClientActivity(*row[1:]) for row in rows}


def select_last_sent_date(client_id: SQLColumnExpression[UUID]) -> ScalarSelect[date | None]:
    """Select the latest local date on which the team sent an application for `client_id`."""
    return (
        select(func.max(Application.sent_on))
        .where(Application.client_id == client_id, Application.sent_on.is_not(None))
        .scalar_subquery()
    )


def select_client_ids_sent_since(first_date: date) -> Select[UUID]:
    return select(Application.client_id).where(Application.sent_on >= first_date)


async def count_sent_today(session: AsyncSession, member: User) -> int:
    """Count the applications that `member` marked as sent today, except backdated ones."""
    today = get_today(member.timezone)
    client_timezone = select(User.timezone).where(User.id == Application.client_id)
    sent_at = type_coerce(Application.sent_at, DateTime(timezone=True))
    logged_on = select_local_date(sent_at, client_timezone.scalar_subquery())
    result = await session.execute(
        select(func.count()).where(
            Application.sent_by_id == member.id,
            Application.sent_at >= get_day_start(today, member.timezone),
            Application.sent_on >= logged_on,
        )
    )
    return result.scalar_one()


async def list_approved_unsent(
    session: AsyncSession, client_ids: Select[UUID], limit: int
) -> list[ApplicationSummary]:
    """Return planned applications that their clients have approved, oldest approval first."""
    rows = await session.execute(
        SELECT_SUMMARIES.where(IS_APPROVED_UNSENT, Application.client_id.in_(client_ids))
        .order_by(Application.approval_updated_at)
        .limit(limit)
    )
    return [ApplicationSummary.model_validate(row) for row in rows.mappings()]
