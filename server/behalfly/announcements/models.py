from datetime import datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from behalfly.core.models import Base, CreationTime, UuidPrimaryKey

MAX_TEXT_LENGTH = 280


class Announcement(Base):
    """Active while `starts_at <= now < ends_at`. The two are equal if it was cancelled."""

    __tablename__ = "announcements"
    __table_args__ = (
        CheckConstraint("starts_at <= ends_at", name="period"),
        CheckConstraint(f"char_length(text) BETWEEN 1 AND {MAX_TEXT_LENGTH}", name="text_length"),
        Index(None, "starts_at", "created_at", "id"),
    )

    id: Mapped[UuidPrimaryKey]
    text: Mapped[str]
    starts_at: Mapped[datetime]
    ends_at: Mapped[datetime] = mapped_column(index=True)
    is_push_queued: Mapped[bool] = mapped_column(default=False)
    created_by: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    created_at: Mapped[CreationTime]
