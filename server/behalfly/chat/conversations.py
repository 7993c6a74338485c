"""Creating and listing conversations."""

from collections import defaultdict
from collections.abc import Sequence
from datetime import UTC, datetime
from typing import Any
from uuid import UUID

from sqlalchemy import Row, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from behalfly.chat.message_json import MESSAGE_JSON
from behalfly.chat.models import Conversation, ConversationSection, Message, ReadMark
from behalfly.chat.participants import PARTICIPATIONS, require_participation
from behalfly.chat.schemas import (
    ConversationDetail,
    ConversationFilters,
    ConversationPage,
    Participant,
)
from behalfly.chat.unread import (
    IS_PARTICIPANT_READ_MARK,
    SELECT_PARTICIPATIONS,
    UNREAD_COUNT,
    get_unread_totals,
)
from behalfly.core.pagination import fetch_page
from behalfly.presence.models import Presence
from behalfly.users.models import User

# A conversation without messages sorts after all others.
LAST_ACTIVITY = func.coalesce(Conversation.last_message_at, datetime.fromtimestamp(0, UTC))

SELECT_CONVERSATIONS = SELECT_PARTICIPATIONS.add_columns(
    Conversation.id,
    Conversation.client_id,
    select(User.name).where(User.id == Conversation.client_id).label("client_name"),
    Conversation.section,
    select(MESSAGE_JSON)
    .where(
        Message.conversation_id == Conversation.id, Message.sequence == Conversation.last_sequence
    )
    .label("last_message"),
    Conversation.last_message_at,
    UNREAD_COUNT.label("unread_count"),
)

SELECT_PARTICIPANTS = (
    select(
        PARTICIPATIONS.c.conversation_id,
        User.id,
        User.name,
        User.role,
        User.team_type,
        func.coalesce(Presence.online, False).label("online"),
        Presence.last_seen_at,
        func.coalesce(ReadMark.last_read_sequence, 0).label("last_read_sequence"),
    )
    .join(User, User.id == PARTICIPATIONS.c.user_id)
    .outerjoin(Presence, Presence.user_id == User.id)
    .outerjoin(ReadMark, IS_PARTICIPANT_READ_MARK)
    .order_by(User.created_at, User.id)
)


async def create_conversations(session: AsyncSession, client_id: UUID) -> None:
    session.add_all(
        Conversation(client_id=client_id, section=section) for section in ConversationSection
    )
    await session.flush()


async def list_conversations(
    session: AsyncSession, user: User, filters: ConversationFilters
) -> ConversationPage:
    statement = SELECT_CONVERSATIONS.where(PARTICIPATIONS.c.user_id == user.id)
    if filters.client_id is not None:
        statement = statement.where(Conversation.client_id == filters.client_id)
    if filters.section is not None:
        statement = statement.where(Conversation.section == filters.section)
    rows, next_cursor = await fetch_page(
        session, statement, filters, keys=[LAST_ACTIVITY, Conversation.id], descending=True
    )
    unread_totals = await get_unread_totals(session, [user.id])
    return ConversationPage(
        items=await add_participants(session, rows),
        next_cursor=next_cursor,
        unread_total=unread_totals[user.id],
    )


async def get_conversation(
    session: AsyncSession, user: User, conversation_id: UUID
) -> ConversationDetail:
    await require_participation(session, user, conversation_id)
    result = await session.execute(
        SELECT_CONVERSATIONS.where(
            PARTICIPATIONS.c.user_id == user.id, Conversation.id == conversation_id
        )
    )
    [conversation] = await add_participants(session, result.all())
    return conversation


async def add_participants(
    session: AsyncSession, conversation_rows: Sequence[Row[*tuple[Any, ...]]]
) -> list[ConversationDetail]:
    conversation_ids = [row.id for row in conversation_rows]
    participants: defaultdict[UUID, list[Participant]] = defaultdict(list)
    for participant_row in await session.execute(
        SELECT_PARTICIPANTS.where(PARTICIPATIONS.c.conversation_id.in_(conversation_ids))
    ):
        participant = Participant.model_validate(participant_row._asdict())
        participants[participant_row.conversation_id].append(participant)
    return [
        ConversationDetail(
            **row._asdict(),
            participants=participants[row.id],
            participant_ids=[participant.id for participant in participants[row.id]],
        )
        for row in conversation_rows
    ]
