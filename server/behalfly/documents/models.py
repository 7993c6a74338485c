from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from behalfly.core.models import Base, CreationTime, UuidPrimaryKey, check_enum
from behalfly.files.models import StoredFile
from behalfly.users.models import User


class DocumentKind(StrEnum):
    RESUME = "resume"
    COVER_LETTER = "cover_letter"
    PROFILE = "profile"


class Document(Base):
    """One immutable version. Versions with the same client, kind and title form a history."""

    __tablename__ = "documents"
    __table_args__ = (
        check_enum("kind", DocumentKind),
        CheckConstraint("version >= 1", name="version_positive"),
        UniqueConstraint("client_id", "kind", "title", "version"),
        Index(None, "client_id", "created_at", "id"),
    )

    id: Mapped[UuidPrimaryKey]
    client_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    kind: Mapped[DocumentKind]
    title: Mapped[str]
    version: Mapped[int]
    # Markdown. For a profile rewrite, this is the text that the client copies.
    notes: Mapped[str] = mapped_column(default="")
    file_id: Mapped[UUID] = mapped_column(ForeignKey("stored_files.id"), index=True)
    created_by: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    created_at: Mapped[CreationTime]

    file: Mapped[StoredFile] = relationship(lazy="raise", innerjoin=True)
    author: Mapped[User] = relationship(lazy="raise", innerjoin=True, foreign_keys=created_by)

    @property
    def file_ref(self) -> UUID:
        return self.file_id
