from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from behalfly.core.models import Base


class Presence(Base):
    """A user who has never connected has no row."""

    __tablename__ = "presence"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    online: Mapped[bool]
    last_seen_at: Mapped[datetime]
