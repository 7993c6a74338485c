"""The rule that derives a conversation's participants from the client's assignments."""

from typing import Any, TypeVar
from uuid import UUID

from sqlalchemy import (
    Select,
    SQLColumnExpression,
    Subquery,
    Uuid,
    bindparam,
    func,
    or_,
    select,
    union_all,
)
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncSession
from sqlalchemy.orm import aliased

from behalfly.chat.models import Conversation, ConversationSection, Message
from behalfly.core.errors import ForbiddenError, NotFoundError
from behalfly.users.models import Assignment, TeamType, User

ValueT = TypeVar("ValueT")


def build_participations() -> Subquery:
    """Build a relation that repeats each conversation's row for each participant's `user_id`.

    General has the client and all assigned members. Resume Updates has the client and the assigned
    writers, or all members while there is no writer.
    """
    writer_assignment = aliased(Assignment)
    writer = aliased(User)
    # A count, because PostgreSQL may answer EXISTS by scanning every client's assignments.
    writer_count = (
        select(func.count())
        .join_from(writer, writer_assignment, writer_assignment.team_member_id == writer.id)
        .where(
            writer_assignment.client_id == Conversation.client_id,
            writer.team_type == TeamType.WRITER,
            writer.is_active,
        )
        .scalar_subquery()
    )
    clients = select(Conversation, Conversation.client_id.label("user_id"))
    members = (
        select(Conversation, Assignment.team_member_id)
        .join(Assignment, Assignment.client_id == Conversation.client_id)
        .join(User, User.id == Assignment.team_member_id)
        .where(
            User.is_active,
            or_(
                Conversation.section == ConversationSection.GENERAL,
                User.team_type == TeamType.WRITER,
                writer_count == 0,
            ),
        )
    )
    return union_all(clients, members).subquery()


PARTICIPATIONS = build_participations()


def select_participant_ids(conversation_id: UUID | SQLColumnExpression[UUID]) -> Select[UUID]:
    return select(PARTICIPATIONS.c.user_id).where(PARTICIPATIONS.c.id == conversation_id)


def select_with_participation(value: Any) -> Select[Any, bool]:
    """Select `value` from one conversation, for `fetch_as_participant`."""
    conversation_id = bindparam("conversation_id", type_=Uuid)
    is_participant = (
        select_participant_ids(conversation_id)
        .where(PARTICIPATIONS.c.user_id == bindparam("user_id"))
        .exists()
    )
    return select(value, is_participant).where(Conversation.id == conversation_id)


async def fetch_as_participant(
    database: AsyncSession | AsyncConnection,
    user: User,
    conversation_id: UUID,
    statement: Select[ValueT, bool],
    **parameters: Any,
) -> ValueT:
    """Return the value of `statement`, or raise 404 or 403 unless `user` is a participant."""
    result = await database.execute(
        statement, {"conversation_id": conversation_id, "user_id": user.id, **parameters}
    )
    row = result.one_or_none()
    if row is None:
        raise NotFoundError(f"Conversation not found: conversation_id={conversation_id}")
    value, is_participant = row
    if not is_participant:
        raise ForbiddenError(
            "forbidden",
            f"User is not a participant: user_id={user.id}, conversation_id={conversation_id}",
        )
    return value


SELECT_CONVERSATION: Select[Conversation, bool] = select_with_participation(Conversation)
LOCK_CONVERSATION = SELECT_CONVERSATION.with_for_update(of=Conversation)


async def require_participation(
    session: AsyncSession, user: User, conversation_id: UUID, *, for_update: bool = False
) -> Conversation:
    statement = LOCK_CONVERSATION if for_update else SELECT_CONVERSATION
    return await fetch_as_participant(session, user, conversation_id, statement)


async def require_message_access(
    session: AsyncSession, user: User, message_id: UUID, *, for_update: bool = False
) -> tuple[Conversation, Message]:
    message = await session.get(Message, message_id, with_for_update=for_update)
    if message is None:
        raise NotFoundError(f"Message not found: message_id={message_id}")
    conversation = await require_participation(
        session, user, message.conversation_id, for_update=for_update
    )
    return conversation, message
