"""Creating and listing conversations."""

from datetime import UTC, datetime
from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import CTE, ColumnElement, Select, Uuid, bindparam, func, select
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
from behalfly.core.pagination import Paginator
from behalfly.presence.models import Presence
from behalfly.users.models import User


def build_user_conversations() -> CTE:
    """Build the relation that both a page and the unread total read, so that it is derived once."""
    # The subquery hides the value from the planner. PostgreSQL would otherwise plan the statement
    # for each request, which takes longer than executing it.
    user_id = select(bindparam("user_id", type_=Uuid)).scalar_subquery()
    return (
        SELECT_PARTICIPATIONS.add_columns(PARTICIPATIONS, UNREAD_COUNT.label("unread_count"))
        .where(PARTICIPATIONS.c.user_id == user_id)
        .cte("user_conversations")
    )


USER_CONVERSATIONS = build_user_conversations()
# A conversation without messages sorts after all others.
LAST_ACTIVITY = func.coalesce(USER_CONVERSATIONS.c.last_message_at, datetime.fromtimestamp(0, UTC))
UNREAD_TOTAL = select(func.sum(USER_CONVERSATIONS.c.unread_count)).correlate(None)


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
    conversation = USER_CONVERSATIONS.c
    last_message = select(MESSAGE_JSON).where(
        Message.conversation_id == conversation.id, Message.sequence == conversation.last_sequence
    )
    return select(
        conversation.id,
        conversation.client_id,
        select(User.name).where(User.id == conversation.client_id).label("client_name"),
        conversation.section,
        build_json_array(select_participant_json(conversation.id)).label("participants"),
        last_message.label("last_message"),
        conversation.last_message_at,
        conversation.unread_count,
    )


SELECT_CONVERSATION_DETAIL = select_user_conversations().where(
    USER_CONVERSATIONS.c.id == bindparam("conversation_id")
)


# Every app refetches its list after each message and each reconnection.
@cache
def build_paginator(filter_names: tuple[str, ...]) -> Paginator:
    """Each of `filter_names` is a column, which must equal the parameter of the same name."""
    statement = (
        select_user_conversations()
        .add_columns(UNREAD_TOTAL.label("unread_total"))
        .where(*(USER_CONVERSATIONS.c[name] == bindparam(name) for name in filter_names))
    )
    return Paginator(statement, keys=[LAST_ACTIVITY, USER_CONVERSATIONS.c.id], descending=True)


async def create_conversations(session: AsyncSession, client_id: UUID) -> None:
    session.add_all(
        Conversation(client_id=client_id, section=section) for section in ConversationSection
    )
    await session.flush()


async def list_conversations(
    session: AsyncSession, user: User, filters: ConversationFilters
) -> ConversationPage:
    filter_values = filters.model_dump(
        include={"client_id", "section"}, exclude_none=True, by_alias=False
    )
    rows, next_cursor = await build_paginator(tuple(filter_values)).fetch_page(
        session, filters, user_id=user.id, **filter_values
    )
    if rows:
        unread_total = rows[0].unread_total
    else:
        unread_total = (await get_unread_totals(session, [user.id]))[user.id]
    return ConversationPage(
        items=[ConversationDetail.model_validate(row._asdict()) for row in rows],
        next_cursor=next_cursor,
        unread_total=unread_total,
    )


async def get_conversation(
    session: AsyncSession, user: User, conversation_id: UUID
) -> ConversationDetail:
    await require_participation(session, user, conversation_id)
    result = await session.execute(
        SELECT_CONVERSATION_DETAIL, {"user_id": user.id, "conversation_id": conversation_id}
    )
    return ConversationDetail.model_validate(result.one()._asdict())
