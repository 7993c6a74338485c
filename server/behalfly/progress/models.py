from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from behalfly.core.models import Base


class WeeklyTarget(Base):
    """The number of applications that the team aims to send for a client each week."""

    __tablename__ = "weekly_targets"
    __table_args__ = (CheckConstraint("application_count >= 1", name="application_count_positive"),)

    client_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    application_count: Mapped[int]
