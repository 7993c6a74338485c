"""Pushes that tell the client and the host of a booked, moved or cancelled event."""

from typing import Literal
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from behalfly.core.dates import get_now
from behalfly.notifications.outbox import Push, cancel_notifications, enqueue_push
from behalfly.schedule.models import EventType
from behalfly.schedule.schemas import EventRead
from behalfly.users.models import User

Change = Literal["booked", "moved", "reassigned", "cancelled"]

TYPE_LABELS = {
    EventType.MEETING: "Meeting",
    EventType.INTERVIEW: "Interview",
    EventType.MOCK_INTERVIEW: "Mock interview",
    EventType.MENTORSHIP: "Mentorship session",
    EventType.TASK: "Task",
}


def get_attendee_ids(event: EventRead) -> set[UUID]:
    return {event.client_id, event.host_id} if event.host_id else {event.client_id}


def get_push_key(event: EventRead) -> str:
    """Return the key under which an event's latest push replaces one that is still queued."""
    return f"event:{event.id}"


def has_ended(event: EventRead) -> bool:
    return event.effective_end <= get_now()


def format_body(event: EventRead, recipient: User) -> str:
    start = event.start.astimezone(ZoneInfo(recipient.timezone))
    body = f"{event.title}, {start:%a} {start.day} {start:%b} at {start:%H:%M}"
    return body if recipient.id == event.client_id else f"{event.client_name}: {body}"


async def push_to_attendees(
    session: AsyncSession, recipient_ids: set[UUID], event: EventRead, change: Change
) -> None:
    # A cancelled event has no screen, so its push opens the schedule.
    data = (
        {"type": "schedule"}
        if change == "cancelled"
        else {"type": "event", "eventId": str(event.id)}
    )
    for recipient in await session.scalars(select(User).where(User.id.in_(recipient_ids))):
        push = Push(
            title=f"{TYPE_LABELS[event.type]} {change}",
            body=format_body(event, recipient),
            data=data,
            client_id=event.client_id,
        )
        await enqueue_push(session, [recipient.id], push, key=get_push_key(event))


async def push_booking(session: AsyncSession, actor: User, event: EventRead) -> None:
    if not has_ended(event):
        await push_to_attendees(session, get_attendee_ids(event) - {actor.id}, event, "booked")


async def push_cancellation(session: AsyncSession, actor: User, event: EventRead) -> None:
    await cancel_notifications(session, get_push_key(event))
    if not has_ended(event):
        await push_to_attendees(session, get_attendee_ids(event) - {actor.id}, event, "cancelled")


async def push_update(
    session: AsyncSession, actor: User, previous: EventRead, event: EventRead
) -> None:
    """Tell the attendees of a new time, and both hosts of a change of host."""
    if has_ended(previous) and has_ended(event):
        return
    previous_ids = get_attendee_ids(previous) - {actor.id}
    current_ids = get_attendee_ids(event) - {actor.id}
    if (previous.start, previous.end) != (event.start, event.end):
        await push_to_attendees(session, previous_ids & current_ids, event, "moved")
    if previous_ids != current_ids:
        await push_to_attendees(session, current_ids - previous_ids, event, "booked")
        await push_to_attendees(session, previous_ids - current_ids, previous, "reassigned")
