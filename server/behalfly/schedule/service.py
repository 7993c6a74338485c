"""Booking, moving and cancelling events."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from behalfly.applications.models import Application
from behalfly.core.dates import get_now
from behalfly.core.errors import ConflictError, InvalidFieldError
from behalfly.realtime.publishing import publish_to_client
from behalfly.schedule.availability import list_hosts
from behalfly.schedule.events import EventUpdated
from behalfly.schedule.models import MAX_DURATION, Event
from behalfly.schedule.pushes import push_booking, push_cancellation, push_update
from behalfly.schedule.queries import fetch_event, get_event
from behalfly.schedule.schemas import EventCreate, EventRead, EventUpdate
from behalfly.users.access import require_client_access
from behalfly.users.models import User


def validate_duration(start: datetime, end: datetime | None) -> None:
    if end is not None and not start < end <= start + MAX_DURATION:
        raise InvalidFieldError(
            "end",
            f"Must be after start, by at most {MAX_DURATION.days} days: "
            f"start={start.isoformat()}, end={end.isoformat()}",
            code="invalid_event_end",
        )


async def validate_host(session: AsyncSession, client_id: UUID, host_id: UUID) -> None:
    if all(host.id != host_id for host in await list_hosts(session, client_id)):
        raise InvalidFieldError(
            "hostId", f"Not on the client's team: host_id={host_id}", code="invalid_host"
        )


async def validate_application(
    session: AsyncSession, client_id: UUID, application_id: UUID
) -> None:
    statement = select(Application.client_id).where(Application.id == application_id)
    if await session.scalar(statement) != client_id:
        raise InvalidFieldError(
            "applicationId", f"Not an application of the client: application_id={application_id}"
        )


async def publish_change(session: AsyncSession, event: EventRead) -> None:
    change = EventUpdated(client_id=event.client_id, event_id=event.id)
    await publish_to_client(session, event.client_id, change)


async def create_event(
    session: AsyncSession, user: User, client_id: UUID, body: EventCreate
) -> EventRead:
    await require_client_access(session, user, client_id)
    validate_duration(body.start, body.end)
    if body.host_id:
        await validate_host(session, client_id, body.host_id)
    if body.application_id:
        await validate_application(session, client_id, body.application_id)

    new_id = await session.scalar(
        insert(Event)
        .values(client_id=client_id, created_by=user.id, **dict(body))
        .on_conflict_do_nothing()
        .returning(Event.id)
    )
    event = await get_event(session, user, body.id)
    if event.client_id != client_id:
        raise ConflictError("event_id_in_use", f"Another client has the event: id={body.id}")
    if new_id is None:
        # A retry after a lost response, whose form may have been edited in between.
        return await update_event(session, user, body.id, EventUpdate(**dict(body)))

    await publish_change(session, event)
    await push_booking(session, user, event)
    return event


async def update_event(
    session: AsyncSession, user: User, event_id: UUID, body: EventUpdate
) -> EventRead:
    previous = await get_event(session, user, event_id, lock=True)
    changes = body.get_changes()
    validate_duration(changes.get("start", previous.start), changes.get("end", previous.end))
    # A host who has left the client's team stays on the event until someone replaces them.
    if body.host_id and body.host_id != previous.host_id:
        await validate_host(session, previous.client_id, body.host_id)
    if body.application_id:
        await validate_application(session, previous.client_id, body.application_id)

    await session.execute(
        update(Event)
        .where(Event.id == event_id)
        .values(**changes, revision=Event.revision + 1, updated_at=get_now())
    )

    event = await fetch_event(session, event_id)
    await publish_change(session, event)
    await push_update(session, user, previous, event)
    return event


async def cancel_event(session: AsyncSession, user: User, event_id: UUID) -> None:
    event = await get_event(session, user, event_id, lock=True)
    await session.execute(delete(Event).where(Event.id == event_id))
    await publish_change(session, event)
    await push_cancellation(session, user, event)
