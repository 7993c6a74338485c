"""Writes to preferences also change applications, so the applications router has those."""

from uuid import UUID

from fastapi import APIRouter

from behalfly.auth.dependencies import CurrentUser
from behalfly.core.database import DatabaseSession
from behalfly.preferences import service
from behalfly.preferences.schemas import SearchPreferencesDetail
from behalfly.users.access import require_client_access

router = APIRouter(tags=["preferences"])


@router.get("/clients/{client_id}/preferences")
async def get_preferences(
    client_id: UUID, session: DatabaseSession, user: CurrentUser
) -> SearchPreferencesDetail:
    await require_client_access(session, user, client_id)
    return await service.get_preferences(session, client_id)
