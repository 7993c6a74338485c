from fastapi import APIRouter, Request

from behalfly.auth import login, sessions
from behalfly.auth.dependencies import get_claims
from behalfly.auth.models import AuthSession
from behalfly.auth.schemas import (
    LoginRequest,
    RefreshTokenRequest,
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
    request: Request, session: DatabaseSession, body: RefreshTokenRequest | None = None
) -> None:
    """Revoke the refresh token's session or, without a body, the access token's. Idempotent."""
    if body is None:
        claims = get_claims(request)
        await sessions.revoke_sessions(session, AuthSession.id == claims.session_id)
    else:
        await sessions.revoke_sessions(session, sessions.match_refresh_token(body.refresh_token))
