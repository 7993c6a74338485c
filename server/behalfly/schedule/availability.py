"""Who can host a client's event, and who is busy at a proposed time."""

from uuid import UUID

from sqlalchemy import or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from behalfly.schedule.models import DEFAULT_DURATION, Event
from behalfly.schedule.queries import EVENT_ROWS, ends_after, fetch_events
from behalfly.schedule.schemas import BookingOptions, EventOverlap, OverlapFilters
from behalfly.users.access import require_client_access, select_audience_ids
from behalfly.users.models import User
from behalfly.users.schemas import UserSummary

MAX_REPORTED_OVERLAPS = 5


async def list_hosts(session: AsyncSession, client_id: UUID) -> list[UserSummary]:
    """Return the active team members and admins who can access the client."""
    hosts = await session.scalars(
        select(User)
        .where(User.id.in_(select_audience_ids(client_id)), User.id != client_id)
        .order_by(User.name, User.id)
    )
    return [UserSummary.model_validate(host) for host in hosts]


async def get_booking_options(session: AsyncSession, user: User, client_id: UUID) -> BookingOptions:
    client = await require_client_access(session, user, client_id)
    return BookingOptions(
        client_id=client.id,
        client_name=client.name,
        client_timezone=client.timezone,
        hosts=await list_hosts(session, client_id),
    )


async def list_overlaps(
    session: AsyncSession, user: User, client_id: UUID, filters: OverlapFilters
) -> list[EventOverlap]:
    await require_client_access(session, user, client_id)
    attendee_conditions = [Event.client_id == client_id]
    if filters.host_id:
        attendee_conditions.append(Event.host_id == filters.host_id)
    statement = EVENT_ROWS.where(
        or_(*attendee_conditions),
        ends_after(filters.start),
        Event.start < (filters.end or filters.start + DEFAULT_DURATION),
        Event.id.is_distinct_from(filters.excluded_event_id),
    )
    events = await fetch_events(
        session, statement.order_by(Event.start, Event.id).limit(MAX_REPORTED_OVERLAPS)
    )
    return [
        EventOverlap(
            attendee_name=event.client_name if event.client_id == client_id else event.host_name,
            start=event.start,
            end=event.end,
        )
        for event in events
    ]
