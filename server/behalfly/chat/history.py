"""Reading a conversation's messages."""

from uuid import UUID

from sqlalchemy import Integer, Select, Text, bindparam, case, cast, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from behalfly.chat.message_json import MESSAGE_JSON, build_json
from behalfly.chat.models import Conversation, Message
from behalfly.chat.participants import (
    fetch_as_participant,
    require_participation,
    select_with_participation,
)
from behalfly.chat.schemas import MessageChanges, MessagePage
from behalfly.core.pagination import MAX_PAGE_SIZE
from behalfly.users.models import User


def build_page_statement() -> Select[str, bool]:
    # Sequences have no gaps, so a page is an index range however long the conversation is.
    last_sequence = func.least(Conversation.last_sequence, bindparam("cursor", type_=Integer) - 1)
    first_sequence = last_sequence - bindparam("limit", type_=Integer) + 1
    messages = (
        select(MESSAGE_JSON)
        .where(
            Message.conversation_id == Conversation.id,
            Message.sequence.between(first_sequence, last_sequence),
        )
        .order_by(Message.sequence.desc())
    )
    page_json = build_json(
        MessagePage,
        Conversation.__table__,
        items=func.array_to_json(func.array(messages.scalar_subquery())),
        next_cursor=case((first_sequence > 1, cast(first_sequence, Text))),
    )
    return select_with_participation(cast(page_json, Text))


SELECT_PAGE = build_page_statement()


async def get_message_page_json(
    session: AsyncSession, user: User, conversation_id: UUID, cursor: int, limit: int
) -> str:
    return await fetch_as_participant(
        session, user, conversation_id, SELECT_PAGE, cursor=cursor, limit=limit
    )


async def list_message_changes(
    session: AsyncSession, user: User, conversation_id: UUID, after_revision: int
) -> MessageChanges:
    """List the messages that were sent, edited or deleted after `after_revision`."""
    conversation = await require_participation(session, user, conversation_id)
    # The count is negative for an app whose cache is newer than a restored backup.
    if not 0 <= conversation.last_revision - after_revision <= MAX_PAGE_SIZE:
        return MessageChanges(items=None)
    messages = await session.scalars(
        select(MESSAGE_JSON)
        .where(Message.conversation_id == conversation_id, Message.revision > after_revision)
        .order_by(Message.revision)
    )
    return MessageChanges(items=list(messages))
