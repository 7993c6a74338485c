from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, computed_field

from behalfly.chat.models import ConversationSection
from behalfly.core.fields import constrain_text
from behalfly.core.pagination import Page, PageParams
from behalfly.core.schemas import Schema
from behalfly.documents.models import DocumentKind
from behalfly.files.schemas import FileInfo
from behalfly.users.schemas import UserSummary

MAX_MESSAGE_LENGTH = 4000
MAX_SEQUENCE = 2**31 - 1

MessageText = Annotated[str, constrain_text(MAX_MESSAGE_LENGTH)]


class MessageCreate(Schema):
    """`text` may be empty only beside an attachment."""

    id: UUID
    text: MessageText = ""
    attachment_ref: UUID | None = None
    document_id: UUID | None = None


class MessageUpdate(Schema):
    text: MessageText


class MessageDocument(Schema):
    id: UUID
    kind: DocumentKind
    title: str
    version: int


class MessageDetail(Schema):
    id: UUID
    conversation_id: UUID
    sender_id: UUID
    sender_name: str
    sequence: int
    revision: int
    text: str
    attachment_ref: UUID | None
    attachment: FileInfo | None
    document_id: UUID | None
    document: MessageDocument | None
    sent_at: datetime
    edited_at: datetime | None
    deleted: bool
    # The app's outbox holds the messages in the other states, `pending` and `failed`.
    state: Literal["sent"]


class MessagePage(Page[MessageDetail]):
    """Messages, newest first. A cursor is the sequence of the oldest message already loaded."""

    client_id: UUID


class MessageChanges(Schema):
    """`items` is null when there are too many changes, and the caller must load the latest page."""

    items: list[MessageDetail] | None


class UploadedAttachment(FileInfo):
    attachment_ref: UUID = Field(validation_alias="id")


class Participant(UserSummary):
    online: bool
    last_seen_at: datetime | None
    last_read_sequence: int


class ConversationDetail(Schema):
    id: UUID
    client_id: UUID
    client_name: str
    section: ConversationSection
    participants: list[Participant]
    last_message: MessageDetail | None
    last_message_at: datetime | None
    unread_count: int

    @computed_field
    def participant_ids(self) -> list[UUID]:
        return [participant.id for participant in self.participants]


class ConversationFilters(PageParams):
    client_id: UUID | None = None
    section: ConversationSection | None = None


class ConversationPage(Page[ConversationDetail]):
    """`unreadTotal` covers all of the user's conversations, whatever the filters and cursor."""

    unread_total: int


class ReadMarkUpdate(Schema):
    """A sequence beyond the latest message marks the whole conversation as read."""

    last_read_sequence: int = Field(default=MAX_SEQUENCE, ge=0, le=MAX_SEQUENCE)


class UnansweredConversation(Schema):
    conversation_id: UUID
    client_id: UUID
    client_name: str
    section: ConversationSection
    preview: str
    sent_at: datetime
