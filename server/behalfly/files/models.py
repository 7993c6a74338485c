from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from behalfly.core.models import Base, UuidPrimaryKey


class StoredFile(Base):
    """An object in file storage. It is in use while any foreign key references its row."""

    __tablename__ = "stored_files"

    id: Mapped[UuidPrimaryKey]
    # The row outlives a deleted client, so that the worker can still find and delete the object.
    client_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    uploader_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    name: Mapped[str]
    content_type: Mapped[str]
    size_bytes: Mapped[int]
    width: Mapped[int | None]
    height: Mapped[int | None]
    # Until this time the file is kept even if it is not in use.
    retained_until: Mapped[datetime]

    @property
    def storage_key(self) -> str:
        return str(self.id)
