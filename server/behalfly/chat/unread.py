"""Read marks, and the unread counts that derive from them."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import (
    ARRAY,
    ColumnElement,
    Select,
    Subquery,
    Uuid,
    and_,
    bindparam,
    func,
    or_,
    select,
    update,
)
from sqlalchemy.ext.asyncio import AsyncSession

from behalfly.chat.events import ConversationRead
from behalfly.chat.models import Conversation, Message, ReadMark
from behalfly.chat.participants import (
    PARTICIPATIONS,
    require_participation,
    select_participant_ids,
)
from behalfly.core.dates import get_now
from behalfly.realtime.publishing import publish_to_users
from behalfly.users.models import User


def match_read_mark(participations: Subquery) -> ColumnElement[bool]:
    return and_(
        ReadMark.conversation_id == participations.c.id,
        ReadMark.user_id == participations.c.user_id,
    )


UNREAD_COUNT = PARTICIPATIONS.c.message_count - func.coalesce(ReadMark.read_count, 0)
# The rows from which UNREAD_COUNT can be selected.
SELECT_PARTICIPATIONS = select().outerjoin_from(
    PARTICIPATIONS, ReadMark, match_read_mark(PARTICIPATIONS)
)


def build_totals_statement() -> Select[UUID, int]:
    # The subquery hides the array's length from the planner, so that PostgreSQL reuses one plan.
    user_ids = select(bindparam("user_ids", type_=ARRAY(Uuid))).scalar_subquery()
    user_id = func.unnest(user_ids, type_=Uuid).column_valued()
    total = SELECT_PARTICIPATIONS.add_columns(func.coalesce(func.sum(UNREAD_COUNT), 0)).where(
        PARTICIPATIONS.c.user_id == user_id
    )
    return select(user_id, total.scalar_subquery())


SELECT_UNREAD_TOTALS = build_totals_statement()


async def get_unread_totals(session: AsyncSession, user_ids: Collection[UUID]) -> dict[UUID, int]:
    """Return the count that each user's tab badge and app icon show."""
    rows = await session.execute(SELECT_UNREAD_TOTALS, {"user_ids": list(user_ids)})
    return dict(rows.all())


async def count_unread_by_client(
    session: AsyncSession, user_id: UUID, client_ids: Collection[UUID]
) -> dict[UUID, int]:
    rows = await session.execute(
        SELECT_PARTICIPATIONS.add_columns(PARTICIPATIONS.c.client_id, func.sum(UNREAD_COUNT))
        .where(PARTICIPATIONS.c.user_id == user_id, PARTICIPATIONS.c.client_id.in_(client_ids))
        .group_by(PARTICIPATIONS.c.client_id)
    )
    return dict.fromkeys(client_ids, 0) | dict(rows.all())


async def advance_read_mark(
    session: AsyncSession, user: User, conversation_id: UUID, sequence: int
) -> None:
    """Mark the messages up to `sequence` as read. The mark never moves backward."""
    conversation = await require_participation(session, user, conversation_id, for_update=True)
    sequence = min(sequence, conversation.last_sequence)
    read_mark = await session.get(ReadMark, (conversation_id, user.id)) or ReadMark(
        conversation_id=conversation_id, user_id=user.id, last_read_sequence=0
    )
    if sequence <= read_mark.last_read_sequence:
        return

    unread_counts = await session.scalars(
        select(func.count()).where(
            Message.conversation_id == conversation_id,
            Message.sequence.between(sequence + 1, conversation.last_sequence),
            Message.sender_id != user.id,
            ~Message.deleted,
        )
    )
    read_mark.read_count = conversation.message_count - unread_counts.one()
    read_mark.last_read_sequence = sequence
    read_mark.last_read_at = get_now()
    session.add(read_mark)
    event = ConversationRead(
        client_id=conversation.client_id,
        conversation_id=conversation_id,
        user_id=user.id,
        last_read_sequence=sequence,
        last_read_at=read_mark.last_read_at,
    )
    participant_ids = await session.scalars(select_participant_ids(conversation_id))
    await publish_to_users(session, participant_ids, event)


async def remove_from_counts(
    session: AsyncSession, conversation: Conversation, message: Message
) -> None:
    """Stop counting a deleted `message`. The caller holds the lock on `conversation`."""
    conversation.message_count -= 1
    await session.execute(
        update(ReadMark)
        .where(
            ReadMark.conversation_id == conversation.id,
            or_(
                ReadMark.user_id == message.sender_id,
                ReadMark.last_read_sequence >= message.sequence,
            ),
        )
        .values(read_count=ReadMark.read_count - 1)
    )
