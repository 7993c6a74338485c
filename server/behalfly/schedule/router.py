from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from behalfly.auth.dependencies import CurrentUser, StaffUser
from behalfly.core.database import DatabaseSession
from behalfly.core.pagination import Page
from behalfly.schedule import availability, queries, service
from behalfly.schedule.schemas import (
    BookingOptions,
    EventCreate,
    EventFilters,
    EventOverlap,
    EventRead,
    EventUpdate,
    OverlapFilters,
)

router = APIRouter(tags=["schedule"])

EventQuery = Annotated[EventFilters, Query()]


@router.get("/events")
async def list_own_events(
    filters: EventQuery, session: DatabaseSession, user: CurrentUser
) -> Page[EventRead]:
    """List the caller's schedule. A team member's spans their clients."""
    return await queries.list_own_events(session, user, filters)


@router.get("/clients/{client_id}/events")
async def list_client_events(
    client_id: UUID, filters: EventQuery, session: DatabaseSession, user: CurrentUser
) -> Page[EventRead]:
    return await queries.list_client_events(session, user, client_id, filters)


@router.post("/clients/{client_id}/events", status_code=201)
async def create_event(
    client_id: UUID, body: EventCreate, session: DatabaseSession, user: StaffUser
) -> EventRead:
    return await service.create_event(session, user, client_id, body)


@router.get("/events/{event_id}")
async def get_event(event_id: UUID, session: DatabaseSession, user: CurrentUser) -> EventRead:
    return await queries.get_event(session, user, event_id)


@router.patch("/events/{event_id}")
async def update_event(
    event_id: UUID, body: EventUpdate, session: DatabaseSession, user: StaffUser
) -> EventRead:
    return await service.update_event(session, user, event_id, body)


@router.delete("/events/{event_id}", status_code=204)
async def cancel_event(event_id: UUID, session: DatabaseSession, user: StaffUser) -> None:
    await service.cancel_event(session, user, event_id)


@router.get("/clients/{client_id}/booking-options")
async def get_booking_options(
    client_id: UUID, session: DatabaseSession, user: StaffUser
) -> BookingOptions:
    return await availability.get_booking_options(session, user, client_id)


@router.get("/clients/{client_id}/event-overlaps")
async def list_event_overlaps(
    client_id: UUID,
    filters: Annotated[OverlapFilters, Query()],
    session: DatabaseSession,
    user: StaffUser,
) -> list[EventOverlap]:
    """List the first periods in which the client or the host is busy during a proposed event."""
    return await availability.list_overlaps(session, user, client_id, filters)
