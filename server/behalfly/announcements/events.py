from typing import Literal
from uuid import UUID

from behalfly.realtime.events import RealtimeEvent


class AnnouncementUpdated(RealtimeEvent):
    """An announcement was posted or ended early."""

    type: Literal["announcement.updated"] = "announcement.updated"
    announcement_id: UUID
