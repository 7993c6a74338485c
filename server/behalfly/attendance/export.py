from datetime import date, datetime, timedelta
from zoneinfo import ZoneInfo

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from behalfly.attendance.models import Attendance
from behalfly.core.csv_format import format_csv
from behalfly.core.dates import select_local_date
from behalfly.users.models import User

HEADER = ("Name", "Email", "Office", "Check-in", "Check-out", "Time zone", "Hours", "Status")


async def export_attendance(
    session: AsyncSession, from_date: date | None, to_date: date | None
) -> bytes:
    """Return CSV of the check-ins in an inclusive date range, each in its own time zone."""
    statement = select(Attendance, User).join(User).order_by(Attendance.check_in_at)
    check_in_date = select_local_date(Attendance.check_in_at, Attendance.timezone)
    if from_date:
        statement = statement.where(check_in_date >= from_date)
    if to_date:
        statement = statement.where(check_in_date <= to_date)
    result = await session.execute(statement)
    return format_csv([HEADER, *(_build_row(attendance, user) for attendance, user in result)])


def _build_row(attendance: Attendance, user: User) -> tuple[object, ...]:
    def format_instant(instant: datetime) -> str:
        return instant.astimezone(ZoneInfo(attendance.timezone)).strftime("%Y-%m-%d %H:%M")

    check_in_at, check_out_at = attendance.check_in_at, attendance.check_out_at
    return (
        user.name,
        user.email,
        attendance.office,
        format_instant(check_in_at),
        format_instant(check_out_at) if check_out_at else None,
        attendance.timezone,
        round((check_out_at - check_in_at) / timedelta(hours=1), 2) if check_out_at else None,
        attendance.status,
    )
