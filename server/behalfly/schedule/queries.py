"""Reads of events."""

from collections.abc import Collection
from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, and_, any_, func, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from behalfly.core.dates import get_now
from behalfly.core.errors import InvalidFieldError, NotFoundError
from behalfly.core.pagination import Page, fetch_page
from behalfly.schedule.models import DEFAULT_DURATION, MAX_DURATION, MEETING_TYPES, Event
from behalfly.schedule.schemas import EventFilters, EventRead
from behalfly.users.access import require_client_access, select_accessible_client_ids
from behalfly.users.models import Assignment, Role, User

EventSelect = Select[*tuple[Any, ...]]

EFFECTIVE_END = func.coalesce(Event.end, Event.start + DEFAULT_DURATION)

# The columns of `EventRead`. Unlike joins, the subqueries run only for the rows within the limit.
EVENT_ROWS: EventSelect = select(
    *Event.__table__.columns,
    select(User.name).where(User.id == Event.client_id).label("client_name"),
    select(User.name).where(User.id == Event.host_id).label("host_name"),
)


def ends_after(instant: datetime) -> ColumnElement[bool]:
    return and_(Event.start > instant - MAX_DURATION, instant < EFFECTIVE_END)


def select_own_schedule(user: User) -> EventSelect:
    """Select a client's events, or the events of a team member's clients.

    An admin can access every client, which is too many for one calendar, so theirs holds their
    assigned clients' events and those that they host or booked.
    """
    if user.role != Role.ADMIN:
        return EVENT_ROWS.where(Event.client_id.in_(select_accessible_client_ids(user)))
    assigned_ids = select(Assignment.client_id).where(Assignment.team_member_id == user.id)
    # Inside OR, PostgreSQL uses an index for `= ANY(array)` and none for `IN (subquery)`.
    is_assigned = Event.client_id == any_(func.array(assigned_ids.scalar_subquery()))
    return EVENT_ROWS.where(or_(is_assigned, Event.host_id == user.id, Event.created_by == user.id))


def apply_filters(statement: EventSelect, filters: EventFilters) -> EventSelect:
    if filters.from_ and filters.to and filters.to < filters.from_:
        raise InvalidFieldError("to", f"Must not precede from={filters.from_.isoformat()}")
    now = get_now()
    if filters.from_:
        statement = statement.where(ends_after(filters.from_))
    if filters.to:
        statement = statement.where(Event.start < filters.to)
    if filters.period == "upcoming":
        statement = statement.where(ends_after(now))
    if filters.period == "past":
        statement = statement.where(Event.start < now, now >= EFFECTIVE_END)
    if filters.type:
        statement = statement.where(Event.type.in_(filters.type))
    if filters.host_id:
        statement = statement.where(Event.host_id == filters.host_id)
    if filters.application_id:
        statement = statement.where(Event.application_id == filters.application_id)
    return statement


async def fetch_events(session: AsyncSession, statement: EventSelect) -> list[EventRead]:
    return [EventRead.model_validate(row._asdict()) for row in await session.execute(statement)]


async def fetch_event(session: AsyncSession, event_id: UUID, *, lock: bool = False) -> EventRead:
    statement = EVENT_ROWS.where(Event.id == event_id)
    events = await fetch_events(session, statement.with_for_update() if lock else statement)
    if not events:
        raise NotFoundError(f"Event not found: event_id={event_id}")
    return events[0]


async def fetch_event_page(
    session: AsyncSession, statement: EventSelect, filters: EventFilters
) -> Page[EventRead]:
    rows, next_cursor = await fetch_page(
        session,
        apply_filters(statement, filters),
        filters,
        keys=[Event.start, Event.id],
        descending=filters.period == "past",
    )
    events = [EventRead.model_validate(row._asdict()) for row in rows]
    return Page[EventRead](items=events, next_cursor=next_cursor)


async def get_event(
    session: AsyncSession, user: User, event_id: UUID, *, lock: bool = False
) -> EventRead:
    event = await fetch_event(session, event_id, lock=lock)
    await require_client_access(session, user, event.client_id)
    return event


async def list_own_events(
    session: AsyncSession, user: User, filters: EventFilters
) -> Page[EventRead]:
    return await fetch_event_page(session, select_own_schedule(user), filters)


async def list_client_events(
    session: AsyncSession, user: User, client_id: UUID, filters: EventFilters
) -> Page[EventRead]:
    await require_client_access(session, user, client_id)
    return await fetch_event_page(session, EVENT_ROWS.where(Event.client_id == client_id), filters)


async def get_next_meeting(session: AsyncSession, client_id: UUID) -> EventRead | None:
    """Return the client's earliest meeting with the team that has not ended."""
    meetings = await fetch_events(
        session,
        EVENT_ROWS.where(
            Event.client_id == client_id, Event.type.in_(MEETING_TYPES), ends_after(get_now())
        )
        .order_by(Event.start, Event.id)
        .limit(1),
    )
    return meetings[0] if meetings else None


async def get_next_events(
    session: AsyncSession, client_ids: Collection[UUID]
) -> dict[UUID, EventRead]:
    """Return each client's earliest event that has not ended, by client id, in one query."""
    next_event_id = (
        select(Event.id)
        .where(Event.client_id == User.id, ends_after(get_now()))
        .order_by(Event.start, Event.id)
        .limit(1)
        .correlate(User)
        .scalar_subquery()
    )
    next_event_ids = select(next_event_id).where(User.id.in_(client_ids))
    events = await fetch_events(session, EVENT_ROWS.where(Event.id.in_(next_event_ids)))
    return {event.client_id: event for event in events}
