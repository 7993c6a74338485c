from typing import Literal
from uuid import UUID

from behalfly.realtime.events import RealtimeEvent


class ApplicationUpdated(RealtimeEvent):
    type: Literal["application.updated"] = "application.updated"
    client_id: UUID
    application_id: UUID
    version: int


class ApplicationsImported(RealtimeEvent):
    type: Literal["applications.imported"] = "applications.imported"
    client_id: UUID
