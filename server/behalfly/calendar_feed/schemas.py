from pydantic import Field

from behalfly.core.schemas import Schema


class CalendarSubscription(Schema):
    url: str | None = Field(description="The feed's private address, or null while it is off.")
