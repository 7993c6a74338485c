"""Editing and deleting a message within its edit window."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from behalfly.chat.events import MessageEventType, build_message_publish_statement
from behalfly.chat.message_json import get_message_json
from behalfly.chat.models import Conversation, Message
from behalfly.chat.participants import require_message_access, select_participant_ids
from behalfly.chat.sending import get_push_body, get_push_key, require_content
from behalfly.chat.unread import remove_from_counts
from behalfly.core.dates import get_now
from behalfly.core.errors import ForbiddenError
from behalfly.files.service import release_file
from behalfly.notifications.outbox import cancel_notifications, update_queued_push_body
from behalfly.users.models import User

EDIT_WINDOW = timedelta(minutes=15)


async def edit_message(session: AsyncSession, user: User, message_id: UUID, text: str) -> str:
    conversation, message = await lock_own_message(session, user, message_id)
    if message.deleted:
        raise ForbiddenError("message_deleted", f"Message is deleted: message_id={message_id}")
    require_open_edit_window(message)
    require_content(text, message.attachment_id)
    if text != message.text:
        await update_queued_push_body(session, get_push_key(message_id), get_push_body(text))
        message.text = text
        message.edited_at = get_now()
        await publish_revision(session, conversation, message, "message.edited")
    return await get_message_json(session, message_id)


async def delete_message(session: AsyncSession, user: User, message_id: UUID) -> str:
    """Erase the message's content. Its row remains, so that sequences keep no gaps."""
    conversation, message = await lock_own_message(session, user, message_id)
    if not message.deleted:
        require_open_edit_window(message)
        await cancel_notifications(session, get_push_key(message_id))
        await remove_from_counts(session, conversation, message)
        if message.attachment_id is not None:
            await release_file(session, message.attachment_id)
        message.deleted = True
        message.text = ""
        message.attachment_id = None
        message.document_id = None
        await publish_revision(session, conversation, message, "message.deleted")
    return await get_message_json(session, message_id)


async def lock_own_message(
    session: AsyncSession, user: User, message_id: UUID
) -> tuple[Conversation, Message]:
    conversation, message = await require_message_access(session, user, message_id, for_update=True)
    if message.sender_id != user.id:
        raise ForbiddenError(
            "forbidden", f"User is not the sender: user_id={user.id}, message_id={message_id}"
        )
    return conversation, message


def require_open_edit_window(message: Message) -> None:
    age = get_now() - message.sent_at
    if age > EDIT_WINDOW:
        raise ForbiddenError(
            "edit_window_expired", f"Message is too old: age={age}, edit_window={EDIT_WINDOW}"
        )


async def publish_revision(
    session: AsyncSession,
    conversation: Conversation,
    message: Message,
    event_type: MessageEventType,
) -> None:
    conversation.last_revision += 1
    message.revision = conversation.last_revision
    participant_ids = select_participant_ids(conversation.id)
    await session.execute(build_message_publish_statement(event_type, message.id, participant_ids))
