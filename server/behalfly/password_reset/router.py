from fastapi import APIRouter

from behalfly.core.database import DatabaseSession
from behalfly.core.settings import AppSettings
from behalfly.password_reset import service
from behalfly.password_reset.schemas import PasswordResetRequest, ResetCodeRequest
from behalfly.rate_limits.dependencies import RemoteAddress

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/forgot", status_code=204)
async def request_reset_code(
    body: ResetCodeRequest, session: DatabaseSession, settings: AppSettings, address: RemoteAddress
) -> None:
    """Mail a reset code. The response does not reveal whether the account exists."""
    await service.send_reset_code(session, settings, body.email, address)


@router.post("/reset", status_code=204)
async def reset_password(
    body: PasswordResetRequest,
    session: DatabaseSession,
    settings: AppSettings,
    address: RemoteAddress,
) -> None:
    await service.reset_password(session, settings, body, address)
