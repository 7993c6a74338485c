from typing import Literal
from uuid import UUID

from behalfly.realtime.events import RealtimeEvent


class PreferencesUpdated(RealtimeEvent):
    type: Literal["preferences.updated"] = "preferences.updated"
    client_id: UUID
