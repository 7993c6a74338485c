from uuid import UUID

from behalfly.core.schemas import Schema


class FileInfo(Schema):
    id: UUID
    name: str
    content_type: str
    size_bytes: int
    width: int | None
    height: int | None
