from fastapi.responses import StreamingResponse
from sqlalchemy.ext.asyncio import AsyncSession

from behalfly.files.models import StoredFile
from behalfly.files.names import format_content_disposition
from behalfly.gateways.storage import FileStorage


class FileDownload(StreamingResponse):
    """The `response_class` of a download route."""

    media_type = "*/*"


async def stream_file(
    session: AsyncSession, storage: FileStorage, stored_file: StoredFile
) -> FileDownload:
    """`session` is committed first, so that a slow file store holds no database connection."""
    await session.commit()
    return FileDownload(
        await storage.open_object(stored_file.storage_key),
        media_type=stored_file.content_type,
        headers={
            "Content-Length": str(stored_file.size_bytes),
            "Content-Disposition": format_content_disposition(stored_file.name),
            "X-Content-Type-Options": "nosniff",
        },
    )
