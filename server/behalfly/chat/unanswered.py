from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from behalfly.chat.models import Message
from behalfly.chat.participants import PARTICIPATIONS
from behalfly.chat.schemas import UnansweredConversation
from behalfly.files.models import StoredFile
from behalfly.users.models import User


async def list_unanswered_conversations(
    session: AsyncSession, user_id: UUID, limit: int
) -> list[UnansweredConversation]:
    """List the member's conversations whose latest message is the client's, oldest first."""
    latest_message = (
        select(Message.sender_id, Message.text, Message.attachment_id, Message.sent_at)
        .where(Message.conversation_id == PARTICIPATIONS.c.id, ~Message.deleted)
        .order_by(Message.sequence.desc())
        .limit(1)
        .lateral()
    )
    rows = await session.execute(
        select(
            PARTICIPATIONS.c.id.label("conversation_id"),
            PARTICIPATIONS.c.client_id,
            User.name.label("client_name"),
            PARTICIPATIONS.c.section,
            func.coalesce(func.nullif(latest_message.c.text, ""), StoredFile.name).label("preview"),
            latest_message.c.sent_at,
        )
        .join_from(PARTICIPATIONS, User, User.id == PARTICIPATIONS.c.client_id)
        .join(latest_message, latest_message.c.sender_id == PARTICIPATIONS.c.client_id)
        .outerjoin(StoredFile, StoredFile.id == latest_message.c.attachment_id)
        .where(PARTICIPATIONS.c.user_id == user_id, User.is_active)
        .order_by(latest_message.c.sent_at)
        .limit(limit)
    )
    return [UnansweredConversation.model_validate(row) for row in rows]
