from datetime import datetime, timedelta
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from behalfly.core.dates import get_now
from behalfly.core.models import Base, CreationTime, UuidPrimaryKey

CHECK_IN_LIFETIME = timedelta(hours=16)


class AttendanceStatus(StrEnum):
    OPEN = "open"
    CLOSED = "closed"
    # No check-out was recorded within CHECK_IN_LIFETIME.
    EXPIRED = "expired"


class Office(Base):
    __tablename__ = "offices"

    id: Mapped[UuidPrimaryKey]
    name: Mapped[str] = mapped_column(unique=True)


class Attendance(Base):
    __tablename__ = "attendance"
    __table_args__ = (
        CheckConstraint("check_out_at >= check_in_at", name="check_out_after_check_in"),
        Index(None, "user_id", "check_in_at", "id"),
        Index(
            "uq_attendance_open_user_id",
            "user_id",
            unique=True,
            postgresql_where=text("check_out_at IS NULL AND NOT is_superseded"),
        ),
    )

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    office: Mapped[str] = mapped_column(ForeignKey("offices.name", onupdate="CASCADE"))
    # The member's time zone at check-in, so that later travel moves no record to another date.
    timezone: Mapped[str]
    check_in_at: Mapped[CreationTime]
    check_out_at: Mapped[datetime | None]
    # The next check-in sets this on an expired row, which takes that row out of the unique index.
    is_superseded: Mapped[bool] = mapped_column(default=False)

    @property
    def status(self) -> AttendanceStatus:
        if self.check_out_at:
            return AttendanceStatus.CLOSED
        if get_now() - self.check_in_at > CHECK_IN_LIFETIME:
            return AttendanceStatus.EXPIRED
        return AttendanceStatus.OPEN
