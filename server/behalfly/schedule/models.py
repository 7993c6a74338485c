from datetime import datetime, timedelta
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from behalfly.core.models import Base, CreationTime, UuidPrimaryKey, check_enum

# How long an event without an end counts as in progress.
DEFAULT_DURATION = timedelta(hours=1)
# The bound lets a query for a time range use an index on `start`.
MAX_DURATION = timedelta(hours=168)


class EventType(StrEnum):
    MEETING = "meeting"
    INTERVIEW = "interview"
    MOCK_INTERVIEW = "mock_interview"
    MENTORSHIP = "mentorship"
    TASK = "task"


# The types that a client attends with the team.
MEETING_TYPES = (EventType.MEETING, EventType.MOCK_INTERVIEW, EventType.MENTORSHIP)


class Event(Base):
    __tablename__ = "events"
    __table_args__ = (
        check_enum("type", EventType),
        CheckConstraint(
            """start < "end" AND "end" - start <= interval '168 hours'""", name="duration"
        ),
        Index(None, "client_id", "start", "id"),
        Index(None, "host_id", "start"),
        Index(None, "created_by", "start"),
    )

    id: Mapped[UuidPrimaryKey]
    client_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    type: Mapped[EventType]
    title: Mapped[str]
    start: Mapped[datetime]
    end: Mapped[datetime | None]
    join_url: Mapped[str | None]
    host_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    application_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("applications.id", ondelete="SET NULL"), index=True
    )
    created_by: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    updated_at: Mapped[CreationTime]
    # The number of edits. Calendar apps replace their copy of an event when it increases.
    revision: Mapped[int] = mapped_column(default=0)
