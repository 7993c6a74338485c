import os
from datetime import timedelta
from typing import BinaryIO
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from behalfly.core.dates import get_now
from behalfly.core.errors import InvalidFieldError
from behalfly.files.inspection import inspect_file
from behalfly.files.models import StoredFile
from behalfly.files.names import normalize_file_name
from behalfly.gateways.storage import FileStorage

UNUSED_UPLOAD_LIFETIME = timedelta(hours=24)


async def store_file(
    session: AsyncSession,
    storage: FileStorage,
    content: BinaryIO,
    *,
    name: str,
    accepted_types: frozenset[str],
    client_id: UUID,
    uploader_id: UUID,
) -> StoredFile:
    """Check and store `content`. This commits `session`."""
    async with inspect_file(content, accepted_types) as inspected:
        stored_file = StoredFile(
            client_id=client_id,
            uploader_id=uploader_id,
            name=normalize_file_name(name, inspected.content_type),
            content_type=inspected.content_type,
            size_bytes=inspected.content.seek(0, os.SEEK_END),
            width=inspected.width,
            height=inspected.height,
            retained_until=get_now() + UNUSED_UPLOAD_LIFETIME,
        )
        # The row is committed first, so that a crash leaves no object that the worker cannot find.
        session.add(stored_file)
        await session.commit()
        inspected.content.seek(0)
        await storage.save_object(stored_file.storage_key, inspected.content)
    return stored_file


async def get_own_upload(
    session: AsyncSession,
    file_id: UUID,
    *,
    uploader_id: UUID,
    client_id: UUID,
    field: str = "attachmentRef",
) -> StoredFile:
    """Return the unexpired upload that the request's `field` names, or raise 422."""
    stored_file = await session.scalar(
        select(StoredFile)
        .where(
            StoredFile.id == file_id,
            StoredFile.uploader_id == uploader_id,
            StoredFile.client_id == client_id,
            StoredFile.retained_until > get_now(),
        )
        # The worker skips locked rows, so the file stays until the caller's reference commits.
        .with_for_update(read=True, key_share=True)
    )
    if stored_file is None:
        raise InvalidFieldError(
            field, f"Upload not found or expired: file_id={file_id}", code="upload_not_found"
        )
    return stored_file


async def release_file(session: AsyncSession, file_id: UUID) -> None:
    """Let the worker delete the file as soon as no record references it."""
    await session.execute(
        update(StoredFile).where(StoredFile.id == file_id).values(retained_until=get_now())
    )
