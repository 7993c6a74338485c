"""Sending a message. It is the API's most frequent write, so it takes one prebuilt statement."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import CTE, Select, Text, Uuid, bindparam, cast, literal, select, update
from sqlalchemy.dialects.postgresql import Insert, insert
from sqlalchemy.ext.asyncio import AsyncSession

from behalfly.chat.events import build_message_notify_call
from behalfly.chat.message_json import SELECT_MESSAGE_JSON, build_message_json
from behalfly.chat.models import Conversation, Message, ReadMark
from behalfly.chat.participants import require_participation, select_participant_ids
from behalfly.chat.schemas import MessageCreate
from behalfly.core.errors import ConflictError, InvalidFieldError
from behalfly.documents.models import Document
from behalfly.files.service import get_own_upload
from behalfly.notifications.outbox import build_push_insert
from behalfly.rate_limits.service import RateLimit, build_count_statement, check_request_count
from behalfly.users.models import User

RATE_LIMIT_NAME = "send_message"
RATE_LIMIT_WINDOW = timedelta(minutes=1)

# SQLAlchemy reserves the names of columns for its own parameters, hence the prefix.
CONVERSATION_ID = bindparam("new_conversation_id", type_=Uuid)
SENDER_ID = bindparam("new_sender_id", type_=Uuid)


def build_send_statement() -> Select[str, int, datetime, None]:
    """Build the statement that stores, counts, pushes and publishes a message.

    It returns no row if the sender is not a participant, or if the message id exists.
    """
    participants = select_participant_ids(CONVERSATION_ID).cte("participants")
    participant_ids = select(participants.c.user_id)
    conversation = (
        update(Conversation)
        .where(Conversation.id == CONVERSATION_ID, SENDER_ID.in_(participant_ids))
        .values(
            last_sequence=Conversation.last_sequence + 1,
            last_revision=Conversation.last_revision + 1,
            message_count=Conversation.message_count + 1,
            last_message_at=bindparam("new_sent_at"),
        )
        .returning(Conversation)
        .cte("conversation")
    )
    message = build_message_insert(conversation).returning(Message).cte("message")
    pushes = build_push_insert(
        participant_ids.where(participants.c.user_id != SENDER_ID),
        title=bindparam("push_title", type_=Text),
        body=bindparam("push_body", type_=Text),
        data={
            "type": "message",
            "conversationId": CONVERSATION_ID,
            "messageId": select(message.c.id).scalar_subquery(),
        },
        client_id=select(conversation.c.client_id).scalar_subquery(),
        key=bindparam("push_key", type_=Text),
    )
    rate_limit_key = bindparam("rate_limit_key", type_=Text)
    rate = build_count_statement(RATE_LIMIT_NAME, RATE_LIMIT_WINDOW, rate_limit_key).cte("rate")
    return select(
        cast(build_message_json(message), Text),
        select(rate.c.request_count).scalar_subquery(),
        select(rate.c.expires_at).scalar_subquery(),
        build_message_notify_call("message.new", message.c.id, participant_ids),
    ).add_cte(build_read_count_upsert(message).cte("read_count"), pushes.cte("pushes"))


def build_message_insert(conversation: CTE) -> Insert:
    values = {
        "id": bindparam("new_id", type_=Uuid),
        "conversation_id": conversation.c.id,
        "sender_id": SENDER_ID,
        "sequence": conversation.c.last_sequence,
        "revision": conversation.c.last_revision,
        "text": bindparam("new_text", type_=Text),
        "attachment_id": bindparam("new_attachment_id", type_=Uuid),
        "document_id": bindparam("new_document_id", type_=Uuid),
        "sent_at": conversation.c.last_message_at,
    }
    return (
        insert(Message)
        .from_select(list(values), select(*values.values()))
        .on_conflict_do_nothing(index_elements=["id"])
    )


def build_read_count_upsert(message: CTE) -> Insert:
    """Count the message as read by its sender, and leave earlier messages unread."""
    return (
        insert(ReadMark)
        .from_select(
            ["conversation_id", "user_id", "read_count"],
            select(message.c.conversation_id, message.c.sender_id, literal(1)),
        )
        .on_conflict_do_update(
            index_elements=["conversation_id", "user_id"],
            set_={"read_count": ReadMark.read_count + 1},
        )
    )


SEND_MESSAGE = build_send_statement()


async def send_message(
    session: AsyncSession,
    user: User,
    conversation_id: UUID,
    body: MessageCreate,
    *,
    sent_at: datetime,
    max_per_minute: int,
) -> str:
    """Return the JSON of the message, which is stored once however often it is sent."""
    require_content(body.text, body.attachment_ref)
    push_body = body.text
    if body.attachment_ref or body.document_id:
        client_id = (await require_participation(session, user, conversation_id)).client_id
        if body.document_id:
            await require_client_document(session, body.document_id, client_id)
        if body.attachment_ref:
            attachment = await get_own_upload(
                session, body.attachment_ref, uploader_id=user.id, client_id=client_id
            )
            push_body = body.text or f"Sent {attachment.name}"

    # The session would add the cost of the ORM's result processing.
    connection = await session.connection()
    result = await connection.execute(
        SEND_MESSAGE,
        {
            "new_id": body.id,
            "new_conversation_id": conversation_id,
            "new_sender_id": user.id,
            "new_text": body.text,
            "new_attachment_id": body.attachment_ref,
            "new_document_id": body.document_id,
            "new_sent_at": sent_at,
            "push_title": user.name,
            "push_body": push_body,
            "push_key": get_push_key(body.id),
            # One counter for all of a member's conversations would serialize their sends.
            "rate_limit_key": f"{user.id}:{conversation_id}",
        },
    )
    if row := result.one_or_none():
        message_json, request_count, window_end, _ = row
        limit = RateLimit(RATE_LIMIT_NAME, max_per_minute, RATE_LIMIT_WINDOW)
        check_request_count(limit, request_count, window_end)
        return message_json

    # The statement may have used a sequence number and queued pushes without storing a message.
    # Detaching the user keeps the rollback from expiring its attributes.
    session.expunge(user)
    await session.rollback()
    return await get_repeated_message_json(session, user, conversation_id, body.id)


async def get_repeated_message_json(
    session: AsyncSession, user: User, conversation_id: UUID, message_id: UUID
) -> str:
    await require_participation(session, user, conversation_id)
    message_json = await session.scalar(
        SELECT_MESSAGE_JSON.where(
            Message.id == message_id,
            Message.conversation_id == conversation_id,
            Message.sender_id == user.id,
        )
    )
    if message_json is None:
        raise ConflictError("message_id_in_use", f"Another message has this id: id={message_id}")
    return message_json


def require_content(text: str, attachment_id: UUID | None) -> None:
    if not text and attachment_id is None:
        raise InvalidFieldError("text", "A message without an attachment needs text")


async def require_client_document(
    session: AsyncSession, document_id: UUID, client_id: UUID
) -> None:
    document = await session.get(Document, document_id)
    if document is None or document.client_id != client_id:
        raise InvalidFieldError(
            "documentId", f"Document not found: document_id={document_id}, client_id={client_id}"
        )


def get_push_key(message_id: UUID) -> str:
    return f"message:{message_id}"
