from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from behalfly.core.models import Base, UuidPrimaryKey


class CalendarFeed(Base):
    """Exists while a user's subscription is on. Its id is part of the feed's token."""

    __tablename__ = "calendar_feeds"

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), unique=True)
