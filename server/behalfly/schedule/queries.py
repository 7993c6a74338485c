"""Reads of events."""

from collections.abc import Collection
from datetime import datetime
from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    DateTime,
    Select,
    SQLColumnExpression,
    Uuid,
    and_,
    any_,
    bindparam,
    func,
    or_,
    select,
)
from sqlalchemy.ext.asyncio import AsyncSession

from behalfly.core.dates import get_now
from behalfly.core.errors import InvalidFieldError, NotFoundError
from behalfly.core.pagination import Page, Paginator
from behalfly.schedule.models import DEFAULT_DURATION, MAX_DURATION, MEETING_TYPES, Event
from behalfly.schedule.schemas import EventFilters, EventRead
from behalfly.users.access import require_client_access, select_client_ids_for_role
from behalfly.users.models import Assignment, Role, User

EventSelect = Select[*tuple[Any, ...]]

EFFECTIVE_END = func.coalesce(Event.end, Event.start + DEFAULT_DURATION)

# The columns of `EventRead`. Unlike joins, the subqueries run only for the rows within the limit.
EVENT_ROWS: EventSelect = select(
    *Event.__table__.columns,
    select(User.name).where(User.id == Event.client_id).label("client_name"),
    select(User.name).where(User.id == Event.host_id).label("host_name"),
)


def ends_after(instant: datetime | ColumnElement[datetime]) -> ColumnElement[bool]:
    return and_(Event.start > instant - MAX_DURATION, instant < EFFECTIVE_END)


def select_own_schedule(user: User) -> EventSelect:
    return select_schedule_for_role(user.role, user.id)


def select_schedule_for_role(role: Role, user_id: UUID | SQLColumnExpression[UUID]) -> EventSelect:
    """Select a client's events, or the events of a team member's clients.

    An admin can access every client, which is too many for one calendar, so theirs holds their
    assigned clients' events and those that they host or booked.
    """
    if role != Role.ADMIN:
        return EVENT_ROWS.where(Event.client_id.in_(select_client_ids_for_role(role, user_id)))
    assigned_ids = select(Assignment.client_id).where(Assignment.team_member_id == user_id)
    # Inside OR, PostgreSQL uses an index for `= ANY(array)` and none for `IN (subquery)`.
    is_assigned = Event.client_id == any_(func.array(assigned_ids.scalar_subquery()))
    return EVENT_ROWS.where(or_(is_assigned, Event.host_id == user_id, Event.created_by == user_id))


NOW = bindparam("now", type_=DateTime(timezone=True))
PERIOD_CONDITIONS = {
    "upcoming": ends_after(NOW),
    "past": and_(Event.start < NOW, EFFECTIVE_END <= NOW),
}
# By the name of a field of `EventFilters`, which is also the name of the condition's parameter.
FILTER_CONDITIONS = {
    "from_": ends_after(bindparam("from_", type_=DateTime(timezone=True))),
    "to": Event.start < bindparam("to"),
    "type": Event.type.in_(bindparam("type")),
    "host_id": Event.host_id == bindparam("host_id"),
    "application_id": Event.application_id == bindparam("application_id"),
}


# Every app lists its events at launch and after each reconnection.
@cache
def build_paginator(role: Role, period: str | None, filter_names: tuple[str, ...]) -> Paginator:
    conditions = [FILTER_CONDITIONS[name] for name in filter_names]
    if period:
        conditions.append(PERIOD_CONDITIONS[period])
    statement = select_schedule_for_role(role, bindparam("user_id", type_=Uuid)).where(*conditions)
    return Paginator(statement, keys=[Event.start, Event.id], descending=period == "past")


async def fetch_events(session: AsyncSession, statement: EventSelect) -> list[EventRead]:
    return [EventRead.model_validate(row._asdict()) for row in await session.execute(statement)]


async def fetch_event(session: AsyncSession, event_id: UUID, *, lock: bool = False) -> EventRead:
    statement = EVENT_ROWS.where(Event.id == event_id)
    events = await fetch_events(session, statement.with_for_update() if lock else statement)
    if not events:
        raise NotFoundError(f"Event not found: event_id={event_id}")
    return events[0]


async def get_event(
    session: AsyncSession, user: User, event_id: UUID, *, lock: bool = False
) -> EventRead:
    event = await fetch_event(session, event_id, lock=lock)
    await require_client_access(session, user, event.client_id)
    return event


async def list_own_events(
    session: AsyncSession, user: User, filters: EventFilters
) -> Page[EventRead]:
    if filters.from_ and filters.to and filters.to < filters.from_:
        raise InvalidFieldError("to", f"Must not precede from={filters.from_.isoformat()}")
    filter_values = {name: value for name, value in filters if value and name in FILTER_CONDITIONS}
    paginator = build_paginator(user.role, filters.period, tuple(filter_values))
    rows, next_cursor = await paginator.fetch_page(
        session, filters, user_id=user.id, now=get_now(), **filter_values
    )
    events = [EventRead.model_validate(row._asdict()) for row in rows]
    return Page[EventRead](items=events, next_cursor=next_cursor)


async def list_client_events(
    session: AsyncSession, user: User, client_id: UUID, filters: EventFilters
) -> Page[EventRead]:
    client = await require_client_access(session, user, client_id)
    return await list_own_events(session, client, filters)


def select_next_meeting(
    client_id: SQLColumnExpression[UUID], now: ColumnElement[datetime]
) -> EventSelect:
    """Select the client's earliest meeting with the team that has not ended."""
    return (
        EVENT_ROWS.where(
            Event.client_id == client_id, Event.type.in_(MEETING_TYPES), ends_after(now)
        )
        .order_by(Event.start, Event.id)
        .limit(1)
    )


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
