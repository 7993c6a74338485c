from typing import Literal
from uuid import UUID

from behalfly.realtime.events import RealtimeEvent


class EventUpdated(RealtimeEvent):
    """An event was booked, edited or cancelled."""

    type: Literal["event.updated"] = "event.updated"
    client_id: UUID
    event_id: UUID
