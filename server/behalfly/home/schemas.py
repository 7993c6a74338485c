from datetime import date, datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from behalfly.announcements.schemas import AnnouncementRead
from behalfly.applications.schemas import ApplicationCounts
from behalfly.chat.schemas import UnansweredConversation
from behalfly.core.fields import constrain_text
from behalfly.core.pagination import PageParams
from behalfly.core.schemas import Schema
from behalfly.planner.schemas import GoalRead
from behalfly.schedule.schemas import EventRead

StaleTime = Annotated[
    datetime,
    Field(description="When the passage of time next changes this response. No event marks it."),
]


class ClientFilters(PageParams):
    search: Annotated[str, constrain_text(100)] = Field(
        default="", description="Words of the name or email, in any case and without accents."
    )


class ClientSummary(Schema):
    id: UUID
    client_id: UUID = Field(description="Equals `id`. Every record about a client has this field.")
    name: str
    email: str
    timezone: str
    is_new: bool = Field(description="Joined in the last 7 days, and nothing has been sent yet.")
    sent_this_week: int
    interview_count: int
    offer_count: int
    unread_count: int
    next_event: EventRead | None


class ApprovedApplication(Schema):
    application_id: UUID
    client_id: UUID
    client_name: str
    company: str
    role_title: str


class InactiveClient(Schema):
    client_id: UUID
    client_name: str
    last_sent_on: date | None


class AttentionItems(Schema):
    approved_applications: list[ApprovedApplication]
    unanswered_conversations: list[UnansweredConversation]
    inactive_clients: list[InactiveClient]


class ClientHome(Schema):
    announcements: list[AnnouncementRead]
    application_counts: ApplicationCounts
    sent_this_week: int
    next_meeting: EventRead | None
    goals: list[GoalRead]
    has_preferences: bool
    stale_at: StaleTime


class TeamHome(Schema):
    announcements: list[AnnouncementRead]
    client_count: int
    sent_today: int = Field(description="Applications that the caller sent today.")
    attention_items: AttentionItems = Field(description="The first few of each kind.")
    stale_at: StaleTime
