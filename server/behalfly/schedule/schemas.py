from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID, uuid4

from pydantic import Field

from behalfly.core.fields import Instant, Link, constrain_text
from behalfly.core.pagination import PageParams
from behalfly.core.schemas import PatchSchema, Schema, declare_omissible
from behalfly.schedule.models import DEFAULT_DURATION, EventType
from behalfly.users.schemas import UserSummary

EventTitle = Annotated[str, constrain_text(200, min_length=1)]


class EventCreate(Schema):
    id: UUID = Field(default_factory=uuid4, description="A repeated id updates that event.")
    type: EventType
    title: EventTitle
    start: Instant
    end: Instant | None = None
    join_url: Link | None = None
    host_id: UUID | None = None
    application_id: UUID | None = None


class EventUpdate(PatchSchema):
    type: EventType = declare_omissible()
    title: EventTitle = declare_omissible()
    start: Instant = declare_omissible()
    end: Instant | None = None
    join_url: Link | None = None
    host_id: UUID | None = None
    application_id: UUID | None = None


class EventRead(Schema):
    id: UUID
    client_id: UUID
    client_name: str
    type: EventType
    title: str
    start: datetime
    end: datetime | None
    join_url: str | None
    host_id: UUID | None
    host_name: str | None
    application_id: UUID | None
    created_by: UUID
    updated_at: datetime
    revision: int

    @property
    def effective_end(self) -> datetime:
        return self.end or self.start + DEFAULT_DURATION


class EventFilters(PageParams):
    from_: Instant | None = Field(
        default=None, alias="from", description="Events that end after this instant."
    )
    to: Instant | None = Field(default=None, description="Events that start before this instant.")
    period: Literal["upcoming", "past"] | None = Field(
        default=None,
        description="An event in progress is upcoming. Past events are listed newest first.",
    )
    type: list[EventType] = Field(default=[], max_length=len(EventType))
    host_id: UUID | None = None
    application_id: UUID | None = None


class BookingOptions(Schema):
    client_id: UUID
    client_name: str
    client_timezone: str
    hosts: list[UserSummary]


class OverlapFilters(Schema):
    start: Instant
    end: Instant | None = None
    host_id: UUID | None = None
    excluded_event_id: UUID | None = Field(default=None, description="The event being moved.")


class EventOverlap(Schema):
    """A period in which the client or the host is busy.

    It omits the event's other fields, since a host's event may be about a client whom the caller
    cannot access.
    """

    attendee_name: str
    start: datetime
    end: datetime | None
