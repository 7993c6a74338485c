from typing import Literal
from uuid import UUID

from behalfly.realtime.events import RealtimeEvent


class ProgressUpdated(RealtimeEvent):
    type: Literal["progress.updated"] = "progress.updated"
    client_id: UUID
