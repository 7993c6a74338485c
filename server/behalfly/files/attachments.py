from uuid import UUID

from fastapi import Request
from sqlalchemy.ext.asyncio import AsyncSession

from behalfly.files.content_types import PDF_OR_IMAGE
from behalfly.files.models import StoredFile
from behalfly.files.service import store_file
from behalfly.files.uploads import receive_upload
from behalfly.gateways.storage import FileStorage
from behalfly.users.models import User


async def receive_attachment(
    request: Request, session: AsyncSession, storage: FileStorage, uploader: User, client_id: UUID
) -> StoredFile:
    """Store the PDF or image that `request` uploads."""
    async with receive_upload(request, session) as upload:
        return await store_file(
            session,
            storage,
            upload.content,
            name=upload.name,
            accepted_types=PDF_OR_IMAGE,
            client_id=client_id,
            uploader_id=uploader.id,
        )
