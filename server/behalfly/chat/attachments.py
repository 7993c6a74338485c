from uuid import UUID

from fastapi import Request
from sqlalchemy.ext.asyncio import AsyncSession

from behalfly.chat.participants import require_message_access, require_participation
from behalfly.chat.schemas import UploadedAttachment
from behalfly.core.errors import NotFoundError
from behalfly.files.attachments import receive_attachment
from behalfly.files.models import StoredFile
from behalfly.gateways.storage import FileStorage
from behalfly.users.models import User


async def upload_attachment(
    session: AsyncSession, storage: FileStorage, user: User, conversation_id: UUID, request: Request
) -> UploadedAttachment:
    conversation = await require_participation(session, user, conversation_id)
    stored_file = await receive_attachment(request, session, storage, user, conversation.client_id)
    return UploadedAttachment.model_validate(stored_file)


async def get_attachment(session: AsyncSession, user: User, message_id: UUID) -> StoredFile:
    _, message = await require_message_access(session, user, message_id)
    if message.attachment_id is None:
        raise NotFoundError(f"Message has no attachment: message_id={message_id}")
    return await session.get_one(StoredFile, message.attachment_id)
