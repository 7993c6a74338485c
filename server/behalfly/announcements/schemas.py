from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from behalfly.announcements.models import MAX_TEXT_LENGTH
from behalfly.core.fields import Instant, bounded_text
from behalfly.core.schemas import Schema


class AnnouncementCreate(Schema):
    text: Annotated[str, bounded_text(MAX_TEXT_LENGTH, min_length=1)]
    starts_at: Instant | None = Field(default=None, description="Defaults to now.")
    ends_at: Instant = Field(description="Exclusive.")


class AnnouncementRead(Schema):
    id: UUID
    text: str
    starts_at: datetime
    ends_at: datetime
    created_by: UUID
