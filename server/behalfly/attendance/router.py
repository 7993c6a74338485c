from fastapi import APIRouter

from behalfly.attendance import offices, service
from behalfly.attendance.schemas import AttendanceRecord, CheckInRequest, OfficeSummary
from behalfly.auth.dependencies import StaffUser
from behalfly.core.database import DatabaseSession
from behalfly.core.pagination import Page, PageQuery

router = APIRouter(tags=["attendance"])


@router.get("/offices")
async def list_offices(
    params: PageQuery, session: DatabaseSession, _user: StaffUser
) -> Page[OfficeSummary]:
    return await offices.list_offices(session, params)


@router.get("/attendance")
async def list_attendance(
    params: PageQuery, session: DatabaseSession, user: StaffUser
) -> Page[AttendanceRecord]:
    return await service.list_attendance(session, user, params)


@router.get("/attendance/current")
async def get_current_attendance(
    session: DatabaseSession, user: StaffUser
) -> AttendanceRecord | None:
    attendance = await service.get_current_attendance(session, user)
    return AttendanceRecord.model_validate(attendance) if attendance else None


@router.post("/attendance/check-in", status_code=201)
async def check_in(
    body: CheckInRequest, session: DatabaseSession, user: StaffUser
) -> AttendanceRecord:
    return AttendanceRecord.model_validate(await service.check_in(session, user, body.office))


@router.post("/attendance/check-out")
async def check_out(session: DatabaseSession, user: StaffUser) -> AttendanceRecord:
    return AttendanceRecord.model_validate(await service.check_out(session, user))
