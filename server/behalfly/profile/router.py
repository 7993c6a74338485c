from fastapi import APIRouter

from behalfly.auth.dependencies import CurrentUser
from behalfly.core.database import DatabaseSession
from behalfly.profile import service
from behalfly.profile.schemas import ProfileUpdate
from behalfly.users.schemas import UserProfile
from behalfly.users.service import load_profile

router = APIRouter(tags=["profile"])


@router.get("/me")
async def get_profile(session: DatabaseSession, user: CurrentUser) -> UserProfile:
    return await load_profile(session, user)


@router.patch("/me")
async def update_profile(
    body: ProfileUpdate, session: DatabaseSession, user: CurrentUser
) -> UserProfile:
    await service.update_profile(session, user, body)
    return await load_profile(session, user)


@router.post("/me/deletion-request")
async def request_account_deletion(session: DatabaseSession, user: CurrentUser) -> UserProfile:
    """Record the request and mail the admins. A repeated request changes nothing."""
    await service.request_deletion(session, user)
    return await load_profile(session, user)
