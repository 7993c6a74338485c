"""Chat's realtime events.

A message can exceed NOTIFY's payload limit, so its event is published with the id only. Each API
process that holds a recipient's socket then loads the content.
"""

from datetime import datetime
from typing import Literal, get_args
from uuid import UUID

from sqlalchemy import (
    JSON,
    ColumnElement,
    Select,
    SQLColumnExpression,
    Text,
    Uuid,
    bindparam,
    cast,
    column,
    func,
    select,
)
from sqlalchemy.ext.asyncio import AsyncConnection

from behalfly.chat.message_json import MESSAGE_JSON, build_json
from behalfly.chat.models import Conversation, Message
from behalfly.chat.participants import select_participant_ids
from behalfly.chat.schemas import MessageDetail
from behalfly.core.schemas import Schema
from behalfly.realtime.events import RealtimeEvent
from behalfly.realtime.frames import PublishedEvent
from behalfly.realtime.publishing import build_publish_statement

MessageEventType = Literal["message.new", "message.edited", "message.deleted"]
MESSAGE_EVENT_TYPES = get_args(MessageEventType)


class ConversationRead(RealtimeEvent):
    type: Literal["read"] = "read"
    client_id: UUID
    conversation_id: UUID
    user_id: UUID
    last_read_sequence: int
    last_read_at: datetime


class MessageFrame(Schema):
    type: MessageEventType
    client_id: UUID
    conversation_id: UUID
    # The current state, which may already include a later change.
    message: MessageDetail


class MessageCreated(RealtimeEvent, MessageFrame):
    type: Literal["message.new"] = "message.new"


class MessageEdited(RealtimeEvent, MessageFrame):
    type: Literal["message.edited"] = "message.edited"


class MessageDeleted(RealtimeEvent, MessageFrame):
    type: Literal["message.deleted"] = "message.deleted"


def build_message_publish_statement(
    event_type: MessageEventType,
    message_id: UUID | SQLColumnExpression[UUID],
    participant_ids: Select[UUID],
) -> Select[None]:
    return build_publish_statement(
        func.array(participant_ids.scalar_subquery()),
        func.json_build_object("type", event_type, "message_id", message_id),
    )


def build_frame_statement(*conditions: ColumnElement[bool]) -> Select[str]:
    events = (
        func.json_to_recordset(bindparam("events", type_=JSON))
        .table_valued(column("type", Text), column("message_id", Uuid))
        .render_derived(with_types=True)
    )
    frame_json = build_json(
        MessageFrame,
        events,
        client_id=Conversation.client_id,
        conversation_id=Conversation.id,
        message=MESSAGE_JSON,
    )
    frame = (
        select(cast(frame_json, Text))
        .join_from(Message, Conversation)
        .where(Message.id == events.c.message_id, *conditions)
    )
    return select(frame.scalar_subquery()).select_from(events)


SELECT_FRAMES = build_frame_statement()
SELECT_READABLE_FRAMES = build_frame_statement(
    bindparam("reader_id", type_=Uuid).in_(select_participant_ids(Conversation.id))
)


async def load_message_frames(
    connection: AsyncConnection, events: list[PublishedEvent], reader_id: UUID | None
) -> list[str | None]:
    """Return one frame per event, or None for a deleted client or a `reader_id` without access."""
    statement = SELECT_FRAMES if reader_id is None else SELECT_READABLE_FRAMES
    return list(await connection.scalars(statement, {"events": events, "reader_id": reader_id}))
