from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from behalfly.chat.models import Conversation, Message
from behalfly.chat.participants import select_conversation_ids
from behalfly.chat.schemas import UnansweredConversation
from behalfly.files.models import StoredFile
from behalfly.users.models import User


async def list_unanswered_conversations(
    session: AsyncSession, user_id: UUID, limit: int
) -> list[UnansweredConversation]:
    """List the member's conversations whose latest message is the client's, oldest first."""
    latest_message = (
        select(Message.sender_id, Message.text, Message.attachment_id, Message.sent_at)
        .where(Message.conversation_id == Conversation.id, ~Message.deleted)
        .order_by(Message.sequence.desc())
        .limit(1)
        .lateral()
    )
    rows = await session.execute(
        select(
            Conversation.id.label("conversation_id"),
            Conversation.client_id,
            User.name.label("client_name"),
            Conversation.section,
            func.coalesce(func.nullif(latest_message.c.text, ""), StoredFile.name).label("preview"),
            latest_message.c.sent_at,
        )
        .join(User, User.id == Conversation.client_id)
        .join(latest_message, latest_message.c.sender_id == Conversation.client_id)
        .outerjoin(StoredFile, StoredFile.id == latest_message.c.attachment_id)
        .where(Conversation.id.in_(select_conversation_ids(user_id)), User.is_active)
        .order_by(latest_message.c.sent_at)
        .limit(limit)
    )
    return [UnansweredConversation.model_validate(row) for row in rows]
