"""Check-in and check-out. Both are idempotent, so a retry or a double tap never toggles."""

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from behalfly.attendance.models import Attendance, AttendanceStatus
from behalfly.attendance.offices import find_office
from behalfly.attendance.schemas import AttendanceRecord
from behalfly.core.dates import get_now, get_today, to_local_date
from behalfly.core.errors import ConflictError, InvalidFieldError
from behalfly.core.pagination import Page, PageParams, fetch_page
from behalfly.users.models import User


async def list_attendance(
    session: AsyncSession, user: User, params: PageParams
) -> Page[AttendanceRecord]:
    rows, next_cursor = await fetch_page(
        session,
        select(Attendance).where(Attendance.user_id == user.id),
        params,
        keys=[Attendance.check_in_at, Attendance.id],
        descending=True,
    )
    return Page(
        items=[AttendanceRecord.model_validate(row[0]) for row in rows], next_cursor=next_cursor
    )


async def get_current_attendance(session: AsyncSession, user: User) -> Attendance | None:
    """Return the open record, or else the last one that was closed on the user's current day."""
    latest = await _get_latest_attendance(session, user)
    if latest is None or latest.status is AttendanceStatus.OPEN:
        return latest
    check_out_date = latest.check_out_at and to_local_date(latest.check_out_at, user.timezone)
    return latest if check_out_date == get_today(user.timezone) else None


async def check_in(session: AsyncSession, user: User, office_name: str) -> Attendance:
    office = await find_office(session, office_name)
    if office is None:
        raise InvalidFieldError("office", f"Office not found: name={office_name!r}")

    await _lock_attendance(session, user)
    latest = await _get_latest_attendance(session, user)
    if latest and latest.status is AttendanceStatus.OPEN:
        return latest
    if latest and latest.status is AttendanceStatus.EXPIRED:
        latest.is_superseded = True

    attendance = Attendance(
        user_id=user.id, office=office.name, timezone=user.timezone, check_out_at=None
    )
    session.add(attendance)
    await session.flush()
    return attendance


async def check_out(session: AsyncSession, user: User) -> Attendance:
    await _lock_attendance(session, user)
    attendance = await get_current_attendance(session, user)
    if attendance is None:
        raise ConflictError("not_checked_in", f"User has no open check-in: user_id={user.id}")
    if attendance.check_out_at is None:
        # The clock of the process that recorded the check-in can be ahead of this one.
        attendance.check_out_at = max(get_now(), attendance.check_in_at)
    return attendance


async def _lock_attendance(session: AsyncSession, user: User) -> None:
    """Serialize the user's check-ins and check-outs until this transaction ends."""
    await session.execute(select(User.id).where(User.id == user.id).with_for_update(key_share=True))


async def _get_latest_attendance(session: AsyncSession, user: User) -> Attendance | None:
    return await session.scalar(
        select(Attendance)
        .where(Attendance.user_id == user.id)
        .order_by(Attendance.check_in_at.desc())
        .limit(1)
    )
