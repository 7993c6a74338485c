"""The push that tells each client on Monday morning what happened last week."""

from datetime import date, timedelta
from zoneinfo import ZoneInfo

from sqlalchemy import ScalarSelect, exists, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from behalfly.applications.models import Application, StatusChange
from behalfly.applications.statuses import ApplicationStatus
from behalfly.core.dates import get_day_start, get_now, get_week_start
from behalfly.notifications.models import PushIdempotencyKey
from behalfly.notifications.outbox import Push, enqueue_push_once
from behalfly.progress.models import WeeklyTarget
from behalfly.users.models import Role, User

# The hours after the first let a worker that was down catch up, without a push at night.
SUMMARY_HOURS = range(8, 21)


async def enqueue_weekly_summaries(session: AsyncSession) -> None:
    """Queue the summaries that are due. Repeated calls queue each summary once."""
    timezones = await session.scalars(select(User.timezone).distinct())
    for timezone in timezones.all():
        local_time = get_now().astimezone(ZoneInfo(timezone))
        monday = get_week_start(local_time.date())
        if local_time.date() == monday and local_time.hour in SUMMARY_HOURS:
            await enqueue_timezone_summaries(session, timezone, monday)


async def enqueue_timezone_summaries(session: AsyncSession, timezone: str, monday: date) -> None:
    first_day, last_day = monday - timedelta(days=7), monday - timedelta(days=1)
    week_start, week_end = get_day_start(first_day, timezone), get_day_start(monday, timezone)
    key = f"weekly_summary:{monday}"

    def select_change_count(status: ApplicationStatus) -> ScalarSelect[int]:
        return (
            select(func.count())
            .select_from(Application)
            .join(StatusChange, StatusChange.application_id == Application.id)
            .where(
                Application.client_id == User.id,
                Application.sent_on.is_not(None),
                Application.updated_at >= week_start,
                StatusChange.to_status == status,
                StatusChange.at >= week_start,
                StatusChange.at < week_end,
                ~StatusChange.is_revert,
                ~StatusChange.is_reverted,
            )
            .scalar_subquery()
        )

    sent_count = select(func.count()).where(
        Application.client_id == User.id, Application.sent_on.between(first_day, last_day)
    )
    is_queued = exists().where(
        PushIdempotencyKey.recipient_id == User.id, PushIdempotencyKey.key == key
    )
    rows = await session.execute(
        select(
            User.id,
            sent_count.scalar_subquery(),
            WeeklyTarget.application_count,
            select_change_count(ApplicationStatus.INTERVIEW),
            select_change_count(ApplicationStatus.OFFER),
        )
        .outerjoin_from(User, WeeklyTarget)
        .where(User.role == Role.CLIENT, User.is_active, User.timezone == timezone)
        .where(User.created_at < week_end, ~is_queued)
    )
    for client_id, sent, target, interview_count, offer_count in rows.all():
        push = Push(
            title="Your week in review",
            body=format_summary(sent, target, interview_count, offer_count),
            data={"type": "progress", "clientId": str(client_id)},
            client_id=client_id,
        )
        await enqueue_push_once(session, [client_id], push, key=key)


def format_summary(
    sent_count: int, target: int | None, interview_count: int, offer_count: int
) -> str:
    target_text = f" (target {target})" if target else ""
    parts = [f"{format_count(sent_count, 'application')} sent{target_text}"]
    if interview_count:
        parts.append(format_count(interview_count, "new interview"))
    if offer_count:
        parts.append(format_count(offer_count, "offer"))
    return f"Last week: {', '.join(parts)}."


def format_count(count: int, noun: str) -> str:
    return f"{count} {noun}" if count == 1 else f"{count} {noun}s"
