from typing import Literal
from uuid import UUID

from behalfly.realtime.events import RealtimeEvent


class AssignmentUpdated(RealtimeEvent):
    type: Literal["assignment.updated"] = "assignment.updated"
    client_id: UUID
    team_member_id: UUID
    is_assigned: bool
