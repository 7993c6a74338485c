"""Creating and listing conversations."""

from datetime import UTC, datetime
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, Uuid, bindparam, func, select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from behalfly.chat.message_json import MESSAGE_JSON, build_json, build_json_array
from behalfly.chat.models import Conversation, ConversationSection, Message, ReadMark
from behalfly.chat.participants import PARTICIPATIONS, build_participations, require_participation
from behalfly.chat.schemas import (
    ConversationDetail,
    ConversationFilters,
    ConversationPage,
    Participant,
)
from behalfly.chat.unread import (
    SELECT_PARTICIPATIONS,
    UNREAD_COUNT,
    get_unread_totals,
    match_read_mark,
)
from behalfly.core.pagination import decode_cursor, encode_cursor
from behalfly.presence.models import Presence
from behalfly.users.models import User

# A conversation without messages sorts after all others.
LAST_ACTIVITY = func.coalesce(PARTICIPATIONS.c.last_message_at, datetime.fromtimestamp(0, UTC))
SORT_KEYS = (LAST_ACTIVITY, PARTICIPATIONS.c.id)


def select_participant_json(conversation_id: ColumnElement[UUID]) -> Select[Any]:
    participations = build_participations()
    participant_json = build_json(
        Participant,
        User.__table__,
        online=func.coalesce(Presence.online, False),
        last_seen_at=Presence.last_seen_at,
        last_read_sequence=func.coalesce(ReadMark.last_read_sequence, 0),
    )
    return (
        select(participant_json)
        .join_from(participations, User, User.id == participations.c.user_id)
        .outerjoin(Presence, Presence.user_id == User.id)
        .outerjoin(ReadMark, match_read_mark(participations))
        .where(participations.c.id == conversation_id)
        .order_by(User.created_at, User.id)
    )


def select_user_conversations() -> Select[*tuple[Any, ...]]:
    conversation = PARTICIPATIONS.c
    last_message = select(MESSAGE_JSON).where(
        Message.conversation_id == conversation.id, Message.sequence == conversation.last_sequence
    )
    # The subquery hides the value from the planner. PostgreSQL would otherwise plan the statement
    # for each request, which takes longer than executing it.
    user_id = select(bindparam("user_id", type_=Uuid)).scalar_subquery()
    return SELECT_PARTICIPATIONS.add_columns(
        conversation.id,
        conversation.client_id,
        select(User.name).where(User.id == conversation.client_id).label("client_name"),
        conversation.section,
        build_json_array(select_participant_json(conversation.id)).label("participants"),
        last_message.label("last_message"),
        conversation.last_message_at,
        UNREAD_COUNT.label("unread_count"),
    ).where(conversation.user_id == user_id)


# Built once, because every app refetches its list after each message and each reconnection.
SELECT_CONVERSATION_LIST = (
    select_user_conversations()
    .add_columns(LAST_ACTIVITY.label("last_activity"))
    .order_by(*(key.desc() for key in SORT_KEYS))
    .limit(bindparam("limit"))
)
SELECT_CONVERSATION_DETAIL = select_user_conversations().where(
    PARTICIPATIONS.c.id == bindparam("conversation_id")
)


async def create_conversations(session: AsyncSession, client_id: UUID) -> None:
    session.add_all(
        Conversation(client_id=client_id, section=section) for section in ConversationSection
    )
    await session.flush()


async def list_conversations(
    session: AsyncSession, user: User, filters: ConversationFilters
) -> ConversationPage:
    statement = SELECT_CONVERSATION_LIST
    if filters.client_id is not None:
        statement = statement.where(PARTICIPATIONS.c.client_id == filters.client_id)
    if filters.section is not None:
        statement = statement.where(PARTICIPATIONS.c.section == filters.section)
    if filters.cursor is not None:
        statement = statement.where(tuple_(*SORT_KEYS) < decode_cursor(filters.cursor, SORT_KEYS))
    result = await session.execute(statement, {"user_id": user.id, "limit": filters.limit + 1})
    rows = result.fetchmany(filters.limit)
    has_next_page = result.first() is not None
    return ConversationPage(
        items=[ConversationDetail.model_validate(row._asdict()) for row in rows],
        next_cursor=encode_cursor([rows[-1].last_activity, rows[-1].id]) if has_next_page else None,
        unread_total=(await get_unread_totals(session, [user.id]))[user.id],
    )


async def get_conversation(
    session: AsyncSession, user: User, conversation_id: UUID
) -> ConversationDetail:
    await require_participation(session, user, conversation_id)
    result = await session.execute(
        SELECT_CONVERSATION_DETAIL, {"user_id": user.id, "conversation_id": conversation_id}
    )
    return ConversationDetail.model_validate(result.one()._asdict())
