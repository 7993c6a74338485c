"""Aggregates for the home screens."""

from collections import Counter
from collections.abc import Collection
from dataclasses import dataclass
from datetime import date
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


async def count_by_status(session: AsyncSession, client_id: UUID) -> ApplicationCounts:
    rows = await session.execute(
        select(Application.status, Application.approval, func.count())
        .where(Application.client_id == client_id)
        .group_by(Application.status, Application.approval)
    )
    counts = Counter[str]()
    for status, approval, row_count in rows:
        counts[status.value] += row_count
        counts["total"] += row_count
        if status is ApplicationStatus.PLANNED and approval is ApprovalState.PENDING:
            counts["awaiting_approval"] = row_count
    return ApplicationCounts(**counts)


async def get_activity_by_client(
    session: AsyncSession, client_ids: Collection[UUID]
) -> dict[UUID, ClientActivity]:
    """Summarize each client in one query. A week starts on Monday in the client's time zone."""

    def select_count(condition: ColumnElement[bool]) -> ScalarSelect[int]:
        return (
            select(func.count())
            .where(Application.client_id == User.id, condition)
            .scalar_subquery()
        )

    week_start = cast(func.date_trunc("week", select_local_date(get_now(), User.timezone)), Date)
    rows = await session.execute(
        select(
            User.id,
            select_count(Application.sent_on.between(week_start, week_start + 6)),
            select_count(Application.status == ApplicationStatus.INTERVIEW),
            select_count(Application.status == ApplicationStatus.OFFER),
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
