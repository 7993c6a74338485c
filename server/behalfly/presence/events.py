from datetime import datetime
from typing import Literal
from uuid import UUID

from behalfly.realtime.events import RealtimeEvent


class PresenceChanged(RealtimeEvent):
    type: Literal["presence"] = "presence"
    user_id: UUID
    online: bool
    last_seen_at: datetime
