"""Reading a conversation's messages."""

from typing import Any
from uuid import UUID

from sqlalchemy import (
    BigInteger,
    ColumnElement,
    Integer,
    Select,
    SQLColumnExpression,
    Text,
    bindparam,
    case,
    cast,
    func,
    select,
)
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from behalfly.chat.message_json import MESSAGE_JSON, build_json, build_json_array
from behalfly.chat.models import Conversation, Message
from behalfly.chat.participants import (
    fetch_as_participant,
    select_with_participation,
)
from behalfly.chat.schemas import MessageChanges, MessagePage
from behalfly.core.pagination import MAX_PAGE_SIZE
from behalfly.users.models import User


def build_message_array(
    key: InstrumentedAttribute[int], first: ColumnElement[int], last: SQLColumnExpression[int]
) -> ColumnElement[Any]:
    """Build the JSON array of a conversation's messages with `key` from `last` down to `first`."""
    return build_json_array(
        select(MESSAGE_JSON)
        .where(Message.conversation_id == Conversation.id, key.between(first, last))
        .order_by(key.desc())
    )


def build_page_statement() -> Select[str, bool]:
    # Sequences have no gaps, so a page is an index range however long the conversation is.
    last_sequence = func.least(Conversation.last_sequence, bindparam("cursor", type_=Integer) - 1)
    first_sequence = last_sequence - bindparam("limit", type_=Integer) + 1
    page_json = build_json(
        MessagePage,
        Conversation.__table__,
        items=build_message_array(Message.sequence, first_sequence, last_sequence),
        next_cursor=case((first_sequence > 1, cast(first_sequence, Text))),
    )
    return select_with_participation(cast(page_json, Text))


def build_changes_statement() -> Select[str, bool]:
    after_revision = bindparam("after_revision", type_=BigInteger)
    items = build_message_array(Message.revision, after_revision + 1, Conversation.last_revision)
    # The count is negative for an app whose cache is newer than a restored backup.
    change_count = Conversation.last_revision - after_revision
    changes_json = build_json(
        MessageChanges,
        Conversation.__table__,
        items=case((change_count.between(0, MAX_PAGE_SIZE), items)),
    )
    return select_with_participation(cast(changes_json, Text))


SELECT_PAGE = build_page_statement()
SELECT_CHANGES = build_changes_statement()


async def get_message_page_json(
    session: AsyncSession, user: User, conversation_id: UUID, cursor: int, limit: int
) -> str:
    return await fetch_as_participant(
        await session.connection(), user, conversation_id, SELECT_PAGE, cursor=cursor, limit=limit
    )


async def get_message_changes_json(
    session: AsyncSession, user: User, conversation_id: UUID, after_revision: int
) -> str:
    """Return the messages that were sent, edited or deleted after `after_revision`."""
    return await fetch_as_participant(
        session, user, conversation_id, SELECT_CHANGES, after_revision=after_revision
    )
