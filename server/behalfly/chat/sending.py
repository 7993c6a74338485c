"""Sending a message.

This is the API's most frequent write, so it takes one round trip: a single prebuilt statement that
is atomic without a transaction around it. The checks run separately only to explain a refusal.
"""

from datetime import datetime, timedelta
from uuid import UUID

from psycopg.errors import UniqueViolation
from sqlalchemy import CTE, Select, Text, Uuid, bindparam, cast, literal, select, update
from sqlalchemy.dialects.postgresql import Insert, insert
from sqlalchemy.exc import IntegrityError
from sqlalchemy.ext.asyncio import AsyncSession

from behalfly.auth.sessions import SELECT_SESSION_USER, load_session_user
from behalfly.auth.tokens import AccessClaims
from behalfly.chat.events import build_message_publish_statement
from behalfly.chat.message_json import SELECT_MESSAGE_JSON, build_message_json
from behalfly.chat.models import Conversation, Message, ReadMark
from behalfly.chat.participants import require_participation, select_participant_ids
from behalfly.chat.schemas import MessageCreate
from behalfly.core.dates import get_now
from behalfly.core.errors import ConflictError, InvalidFieldError
from behalfly.documents.models import Document
from behalfly.files.service import get_own_upload
from behalfly.notifications.outbox import build_push_insert
from behalfly.rate_limits.service import RateLimit, build_count_statement, check_request_count
from behalfly.users.models import User

RATE_LIMIT_NAME = "send_message"
RATE_LIMIT_WINDOW = timedelta(minutes=1)

# SQLAlchemy reserves the names of columns for its own parameters, hence the prefix.
MESSAGE_ID = bindparam("new_id", type_=Uuid)
CONVERSATION_ID = bindparam("new_conversation_id", type_=Uuid)
SENDER_ID = bindparam("new_sender_id", type_=Uuid)


def build_send_statement() -> Select[str, int, datetime, None]:
    """Build the statement that authorizes, counts, stores, pushes and publishes a message.

    It selects the message's JSON, which is null after a refusal, and the rate limit's window.
    """
    participants = select_participant_ids(CONVERSATION_ID).cte("participants")
    participant_ids = select(participants.c.user_id)
    rate = build_count_statement(RATE_LIMIT_NAME, RATE_LIMIT_WINDOW, cast(SENDER_ID, Text)).cte()
    conversation = (
        update(Conversation)
        .where(
            Conversation.id == CONVERSATION_ID,
            SELECT_SESSION_USER.exists(),
            SENDER_ID.in_(participant_ids),
            select(rate.c.request_count).scalar_subquery() <= bindparam("max_request_count"),
        )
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
        participant_ids.join(message, message.c.sender_id != participants.c.user_id),
        title=select(User.name).where(User.id == SENDER_ID).scalar_subquery(),
        body=bindparam("push_body", type_=Text),
        data={"type": "message", "conversationId": CONVERSATION_ID, "messageId": MESSAGE_ID},
        client_id=select(conversation.c.client_id).scalar_subquery(),
        key=bindparam("push_key", type_=Text),
    )
    publication = build_message_publish_statement("message.new", message.c.id, participant_ids)
    return select(
        select(cast(build_message_json(message), Text)).scalar_subquery(),
        rate.c.request_count,
        rate.c.expires_at,
        publication.scalar_subquery(),
    ).add_cte(build_read_count_upsert(message).cte("read_count"), pushes.cte("pushes"))


def build_message_insert(conversation: CTE) -> Insert:
    values = {
        "id": MESSAGE_ID,
        "conversation_id": conversation.c.id,
        "sender_id": SENDER_ID,
        "sequence": conversation.c.last_sequence,
        "revision": conversation.c.last_revision,
        "text": bindparam("new_text", type_=Text),
        "attachment_id": bindparam("new_attachment_id", type_=Uuid),
        "document_id": bindparam("new_document_id", type_=Uuid),
        "sent_at": conversation.c.last_message_at,
    }
    return insert(Message).from_select(list(values), select(*values.values()))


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
    claims: AccessClaims,
    conversation_id: UUID,
    body: MessageCreate,
    max_per_minute: int,
) -> str:
    """Return the JSON of the message, which is stored once however often it is sent."""
    require_content(body.text, body.attachment_ref)
    if body.attachment_ref or body.document_id:
        await validate_references(session, claims, conversation_id, body)

    parameters = {
        "session_id": claims.session_id,
        "max_request_count": max_per_minute,
        "new_id": body.id,
        "new_conversation_id": conversation_id,
        "new_sender_id": claims.user_id,
        "new_text": body.text,
        "new_attachment_id": body.attachment_ref,
        "new_document_id": body.document_id,
        "new_sent_at": get_now(),
        "push_body": get_push_body(body.text),
        "push_key": get_push_key(body.id),
    }
    # The session would add the cost of the ORM's result processing.
    connection = await session.connection()
    try:
        result = await connection.execute(SEND_MESSAGE, parameters)
    except IntegrityError as error:
        # An id that exists violates the primary key, which undoes the whole statement.
        if not isinstance(error.orig, UniqueViolation):
            raise
    else:
        message_json, request_count, window_end, _ = result.one()
        if message_json is not None:
            return message_json
        limit = RateLimit(RATE_LIMIT_NAME, max_per_minute, RATE_LIMIT_WINDOW)
        check_request_count(limit, request_count, window_end)

    await authorize_sender(session, claims, conversation_id)
    return await get_repeated_message_json(session, claims.user_id, conversation_id, body.id)


async def authorize_sender(
    session: AsyncSession, claims: AccessClaims, conversation_id: UUID
) -> Conversation:
    user = await load_session_user(session, claims.session_id)
    return await require_participation(session, user, conversation_id)


async def validate_references(
    session: AsyncSession, claims: AccessClaims, conversation_id: UUID, body: MessageCreate
) -> None:
    client_id = (await authorize_sender(session, claims, conversation_id)).client_id
    if body.attachment_ref:
        await get_own_upload(
            session, body.attachment_ref, uploader_id=claims.user_id, client_id=client_id
        )
    if body.document_id:
        document = await session.get(Document, body.document_id)
        if document is None or document.client_id != client_id:
            raise InvalidFieldError(
                "documentId",
                f"Document not found: document_id={body.document_id}, client_id={client_id}",
            )


async def get_repeated_message_json(
    session: AsyncSession, sender_id: UUID, conversation_id: UUID, message_id: UUID
) -> str:
    message_json = await session.scalar(
        SELECT_MESSAGE_JSON.where(
            Message.id == message_id,
            Message.conversation_id == conversation_id,
            Message.sender_id == sender_id,
        )
    )
    if message_json is None:
        raise ConflictError("message_id_in_use", f"Another message has this id: id={message_id}")
    return message_json


def require_content(text: str, attachment_id: UUID | None) -> None:
    if not text and attachment_id is None:
        raise InvalidFieldError("text", "A message without an attachment needs text")


def get_push_body(text: str) -> str:
    return text or "Sent an attachment"


def get_push_key(message_id: UUID) -> str:
    return f"message:{message_id}"
