from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID, uuid4

from pydantic import Field, computed_field

from behalfly.announcements.models import MAX_TEXT_LENGTH
from behalfly.core.dates import get_now
from behalfly.core.fields import Instant, constrain_text
from behalfly.core.schemas import Schema


class AnnouncementCreate(Schema):
    id: UUID = Field(default_factory=uuid4, description="A repeated id updates that announcement.")
    text: Annotated[str, constrain_text(MAX_TEXT_LENGTH, min_length=1)]
    starts_at: Instant | None = Field(default=None, description="Defaults to now.")
    ends_at: Instant = Field(description="Exclusive.")


class AnnouncementRead(Schema):
    id: UUID
    text: str
    starts_at: datetime
    ends_at: datetime
    created_by: UUID

    @computed_field
    def state(self) -> Literal["scheduled", "active", "ended", "cancelled"]:
        now = get_now()
        if self.starts_at == self.ends_at:
            return "cancelled"
        if now < self.starts_at:
            return "scheduled"
        return "active" if now < self.ends_at else "ended"
