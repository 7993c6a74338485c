from datetime import date, datetime, time, timedelta
from zoneinfo import ZoneInfo

from sqlalchemy import select

from behalfly.applications.models import Application
from behalfly.applications.statuses import ApplicationStatus
from behalfly.core.dates import to_local_date
from behalfly.planner.models import Goal, Task, TaskKind
from behalfly.schedule.models import Event, EventType
from behalfly.users.models import User
from dev.seed.context import SeedContext

EVENT_DURATION = timedelta(minutes=45)
INTERVIEW_DAY_OFFSETS = (4, 14)


def get_date(context: SeedContext, client: User, day_offset: int) -> date:
    return to_local_date(context.now, client.timezone) + timedelta(days=day_offset)


def get_instant(context: SeedContext, client: User, day_offset: int, hour: int) -> datetime:
    day = get_date(context, client, day_offset)
    return datetime.combine(day, time(hour), ZoneInfo(client.timezone))


def build_event(
    context: SeedContext, client: User, event_type: EventType, title: str, start: datetime
) -> Event:
    return Event(
        client_id=client.id,
        type=event_type,
        title=title,
        start=start,
        end=start + EVENT_DURATION,
        join_url=f"https://meet.example.com/{start:%j-%H%M}",
        created_by=context.recruiter.id,
    )


def add_meetings(context: SeedContext) -> None:
    maya, jonas, rosa = context.maya, context.jonas, context.rosa
    recruiter, writer, coach = context.recruiter, context.writer, context.coach
    for client, day_offset, hour, event_type, title, host in [
        (maya, -24, 11, EventType.MEETING, "Kick-off call", recruiter),
        (maya, -17, 16, EventType.MEETING, "Resume walkthrough", writer),
        (maya, -3, 9, EventType.MEETING, "Search review", recruiter),
        (maya, 6, 17, EventType.MENTORSHIP, "Moving into design leadership", coach),
        (maya, 11, 9, EventType.MEETING, "Search review", recruiter),
        (maya, 34, 13, EventType.MOCK_INTERVIEW, "Portfolio presentation", coach),
        (jonas, -6, 10, EventType.MOCK_INTERVIEW, "Final round practice", coach),
        (jonas, 3, 15, EventType.MEETING, "Salary review", recruiter),
        (rosa, -9, 12, EventType.MEETING, "Kick-off call", recruiter),
        (maya, 13, 12, EventType.MEETING, "How is it going so far?", context.admin),
    ]:
        start = get_instant(context, client, day_offset, hour)
        meeting = build_event(context, client, event_type, title, start)
        meeting.host_id = host.id
        context.session.add(meeting)

    # On a quarter hour, 15 to 30 minutes from now.
    start = context.now.replace(second=0, microsecond=0) + timedelta(
        minutes=30 - context.now.minute % 15
    )
    next_meeting = build_event(context, maya, EventType.MOCK_INTERVIEW, "System design", start)
    next_meeting.host_id = coach.id
    context.session.add(next_meeting)


async def add_interviews(context: SeedContext) -> None:
    maya = context.maya
    applications = await context.session.scalars(
        select(Application)
        .where(Application.client_id == maya.id, Application.status == ApplicationStatus.INTERVIEW)
        .order_by(Application.updated_at.desc())
    )
    for application, day_offset in zip(applications, INTERVIEW_DAY_OFFSETS, strict=False):
        title = f"{application.role_title} at {application.company}"
        start = get_instant(context, maya, day_offset, 14)
        interview = build_event(context, maya, EventType.INTERVIEW, title, start)
        interview.application_id = application.id
        context.session.add(interview)


def add_tasks(context: SeedContext) -> None:
    maya, jonas = context.maya, context.jonas
    for client, day_offset, kind, title, done in [
        (maya, -10, TaskKind.OTHER, "Ask two colleagues for references", True),
        (maya, -1, TaskKind.APPLICATION, "Update portfolio link", False),
        (maya, 0, TaskKind.FOLLOW_UP, "Thank-you note to Fernway", False),
        (maya, 14, TaskKind.DEADLINE, "Answer the Lumen Bank offer", False),
        (jonas, 2, TaskKind.OTHER, "List questions about the benefits", False),
    ]:
        context.session.add(
            Task(
                client_id=client.id,
                title=title,
                due=get_date(context, client, day_offset),
                kind=kind,
                done=done,
                reminder_at=get_instant(context, client, day_offset, 9) if day_offset > 0 else None,
            )
        )


def add_goals(context: SeedContext) -> None:
    for client, day_offset, title, current, target in [
        (context.maya, 16, "Coffee chats", 2, 5),
        (context.maya, 23, "Practice questions", 15, 20),
        (context.jonas, 9, "Salary benchmarks", 1, 3),
    ]:
        context.session.add(
            Goal(
                client_id=client.id,
                title=title,
                current=current,
                target=target,
                period_end=get_date(context, client, day_offset),
            )
        )


async def seed_schedule(context: SeedContext) -> None:
    add_meetings(context)
    await add_interviews(context)
    add_tasks(context)
    add_goals(context)
