from uuid import UUID

from fastapi import APIRouter

from behalfly.announcements import service
from behalfly.announcements.schemas import AnnouncementCreate, AnnouncementRead
from behalfly.auth.dependencies import AdminUser, CurrentUser
from behalfly.core.database import DatabaseSession
from behalfly.core.pagination import Page, PageQuery

router = APIRouter(tags=["announcements"])


@router.get("/announcements")
async def list_announcements(
    params: PageQuery, session: DatabaseSession, user: CurrentUser
) -> Page[AnnouncementRead]:
    """List the active announcements, newest first. An admin also gets scheduled and past ones."""
    return await service.list_announcements(session, user, params)


@router.post("/announcements", status_code=201)
async def create_announcement(
    body: AnnouncementCreate, session: DatabaseSession, admin: AdminUser
) -> AnnouncementRead:
    return await service.create_announcement(session, admin, body)


@router.post("/announcements/{announcement_id}/end")
async def end_announcement(
    announcement_id: UUID, session: DatabaseSession, _admin: AdminUser
) -> AnnouncementRead:
    return await service.end_announcement(session, announcement_id)
