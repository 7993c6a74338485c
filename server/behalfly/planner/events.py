from typing import Literal
from uuid import UUID

from behalfly.realtime.events import RealtimeEvent


class PlannerUpdated(RealtimeEvent):
    """A task or a goal changed. Only the client's own devices receive it."""

    type: Literal["planner.updated"] = "planner.updated"
    client_id: UUID
