from typing import Literal
from uuid import UUID

from behalfly.realtime.events import RealtimeEvent


class DocumentCreated(RealtimeEvent):
    type: Literal["document.created"] = "document.created"
    client_id: UUID
    document_id: UUID
