"""Figures about the applications that the team sent. Imported history is not among them."""

from datetime import timedelta
from itertools import pairwise
from uuid import UUID

from sqlalchemy import delete, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from behalfly.applications.filters import has_reached
from behalfly.applications.models import Application
from behalfly.applications.statuses import SENT_STAGES, ApplicationStatus
from behalfly.core.dates import get_today, get_week_start
from behalfly.documents.models import Document
from behalfly.progress.events import ProgressUpdated
from behalfly.progress.models import WeeklyTarget
from behalfly.progress.schemas import FunnelStage, ProgressReport, ResumeResult, WeekCount
from behalfly.realtime.publishing import publish_to_client
from behalfly.users.access import require_client_access
from behalfly.users.models import User

WEEK_COUNT = 12


async def get_progress(session: AsyncSession, user: User, client_id: UUID) -> ProgressReport:
    client = await require_client_access(session, user, client_id)
    target = await session.get(WeeklyTarget, client_id)
    return ProgressReport(
        client_id=client_id,
        weekly_target=target.application_count if target else None,
        weeks=await count_sent_by_week(session, client),
        funnel=await count_funnel_stages(session, client_id),
        resumes=await count_results_by_resume(session, client_id),
    )


async def set_weekly_target(
    session: AsyncSession, user: User, client_id: UUID, application_count: int | None
) -> None:
    await require_client_access(session, user, client_id)
    if application_count is None:
        await session.execute(delete(WeeklyTarget).where(WeeklyTarget.client_id == client_id))
    else:
        values = {"application_count": application_count}
        await session.execute(
            insert(WeeklyTarget)
            .values(client_id=client_id, **values)
            .on_conflict_do_update(index_elements=["client_id"], set_=values)
        )
    await publish_to_client(session, client_id, ProgressUpdated(client_id=client_id))


async def count_sent_by_week(session: AsyncSession, client: User) -> list[WeekCount]:
    """Return the last `WEEK_COUNT` weeks in the client's time zone, the current week last."""
    first_day = get_week_start(get_today(client.timezone)) - timedelta(weeks=WEEK_COUNT - 1)
    starts = [first_day + timedelta(weeks=index) for index in range(WEEK_COUNT)]
    weeks = {
        start: WeekCount(start=start, end=start + timedelta(days=6), sent_count=0)
        for start in starts
    }
    day_counts = await session.execute(
        select(Application.sent_on, func.count())
        .where(
            Application.client_id == client.id,
            Application.sent_on.between(first_day, weeks[starts[-1]].end),
        )
        .group_by(Application.sent_on)
    )
    for day, sent_count in day_counts:
        assert day is not None
        weeks[get_week_start(day)].sent_count += sent_count
    return list(weeks.values())


async def count_funnel_stages(session: AsyncSession, client_id: UUID) -> list[FunnelStage]:
    result = await session.execute(
        select(*(func.count().filter(has_reached(stage)) for stage in SENT_STAGES)).where(
            Application.client_id == client_id, Application.sent_on.is_not(None)
        )
    )
    count_pairs = pairwise([0, *result.one()])
    return [
        FunnelStage(stage=stage, count=count, rate=count / previous if previous else None)
        for stage, (previous, count) in zip(SENT_STAGES, count_pairs, strict=True)
    ]


async def count_results_by_resume(session: AsyncSession, client_id: UUID) -> list[ResumeResult]:
    counts = (
        select(
            Application.resume_id,
            func.count().label("sent_count"),
            func.count().filter(has_reached(ApplicationStatus.INTERVIEW)).label("interview_count"),
        )
        .where(Application.client_id == client_id, Application.sent_on.is_not(None))
        .group_by(Application.resume_id)
        .subquery()
    )
    rows = await session.execute(
        select(counts, Document.title, Document.version)
        .join(Document, Document.id == counts.c.resume_id)
        .order_by(Document.created_at.desc(), Document.version.desc())
    )
    return [ResumeResult.model_validate(row) for row in rows.mappings()]
