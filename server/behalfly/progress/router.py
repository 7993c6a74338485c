from uuid import UUID

from fastapi import APIRouter

from behalfly.auth.dependencies import CurrentUser, StaffUser
from behalfly.core.database import DatabaseSession
from behalfly.progress import service
from behalfly.progress.schemas import ProgressReport, WeeklyTargetUpdate

router = APIRouter(tags=["progress"])


@router.get("/clients/{client_id}/progress")
async def get_progress(
    client_id: UUID, session: DatabaseSession, user: CurrentUser
) -> ProgressReport:
    return await service.get_progress(session, user, client_id)


@router.put("/clients/{client_id}/weekly-target", status_code=204)
async def set_weekly_target(
    client_id: UUID, body: WeeklyTargetUpdate, session: DatabaseSession, user: StaffUser
) -> None:
    await service.set_weekly_target(session, user, client_id, body.weekly_target)
