from fastapi import APIRouter, Request

from behalfly.auth import login, password_reset, sessions
from behalfly.auth.dependencies import BearerCredentials, get_claims
from behalfly.auth.models import AuthSession
from behalfly.auth.schemas import (
    LoginRequest,
    PasswordResetRequest,
    RefreshTokenRequest,
    ResetCodeRequest,
    SessionTokens,
)
from behalfly.core.database import DatabaseSession
from behalfly.core.settings import AppSettings
from behalfly.rate_limits.dependencies import RemoteAddress

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/login")
async def log_in(
    body: LoginRequest, session: DatabaseSession, settings: AppSettings, address: RemoteAddress
) -> SessionTokens:
    return await login.log_in(session, settings, body, address)


@router.post("/refresh")
async def refresh_session(
    body: RefreshTokenRequest, session: DatabaseSession, settings: AppSettings
) -> SessionTokens:
    return await sessions.refresh_session(session, settings, body.refresh_token)


@router.post("/logout", status_code=204)
async def log_out(
    request: Request,
    session: DatabaseSession,
    credentials: BearerCredentials,
    body: RefreshTokenRequest | None = None,
) -> None:
    """Revoke the refresh token's session or, without a body, the access token's. Idempotent."""
    if body is None:
        claims = await get_claims(request, credentials)
        await sessions.revoke_sessions(session, AuthSession.id == claims.session_id)
    else:
        await sessions.revoke_sessions(session, sessions.match_refresh_token(body.refresh_token))


@router.post("/forgot", status_code=204)
async def request_reset_code(
    body: ResetCodeRequest, session: DatabaseSession, settings: AppSettings, address: RemoteAddress
) -> None:
    """Mail a reset code. The response does not reveal whether the account exists."""
    await password_reset.send_reset_code(session, settings, body.email, address)


@router.post("/reset", status_code=204)
async def reset_password(
    body: PasswordResetRequest,
    session: DatabaseSession,
    settings: AppSettings,
    address: RemoteAddress,
) -> None:
    await password_reset.reset_password(session, settings, body, address)
