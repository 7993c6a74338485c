"""Creation, refresh and revocation of sessions."""

import secrets
from datetime import timedelta
from hashlib import sha256
from uuid import UUID

from sqlalchemy import ColumnElement, Text, bindparam, cast, delete, func, or_, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from behalfly.auth.models import AuthSession
from behalfly.auth.schemas import SessionTokens
from behalfly.auth.tokens import AccessClaims, compute_keyed_hash, encode_access_token
from behalfly.core.dates import get_now
from behalfly.core.errors import UnauthorizedError
from behalfly.core.settings import Settings
from behalfly.users.models import User
from behalfly.users.service import load_profile

REFRESH_TOKEN_LIFETIME = timedelta(days=30)

# The NOTIFY channel on which each revoked session's id is published.
REVOCATION_CHANNEL = "revoked_sessions"

# Built once, because every authenticated request executes it.
SELECT_SESSION_USER = (
    select(User)
    .join(AuthSession, AuthSession.user_id == User.id)
    .where(AuthSession.id == bindparam("session_id"), User.is_active)
)


class RevokedSessionError(UnauthorizedError):
    def __init__(self, session_id: UUID) -> None:
        super().__init__("invalid_token", f"Session is revoked: session_id={session_id}")


def hash_refresh_token(refresh_token: str) -> str:
    return sha256(refresh_token.encode()).hexdigest()


def match_refresh_token(refresh_token: str) -> ColumnElement[bool]:
    token_hash = hash_refresh_token(refresh_token)
    return or_(
        AuthSession.refresh_token_hash == token_hash, AuthSession.previous_token_hash == token_hash
    )


async def load_session_user(session: AsyncSession, session_id: UUID) -> User:
    user = await session.scalar(SELECT_SESSION_USER, {"session_id": session_id})
    if user is None:
        raise RevokedSessionError(session_id)
    return user


async def issue_tokens(
    session: AsyncSession, settings: Settings, session_id: UUID, refresh_token: str
) -> SessionTokens:
    user = await load_session_user(session, session_id)
    return SessionTokens(
        access_token=encode_access_token(settings, AccessClaims(user.id, session_id)),
        refresh_token=refresh_token,
        user=await load_profile(session, user),
    )


async def start_session(session: AsyncSession, settings: Settings, user_id: UUID) -> SessionTokens:
    refresh_token = secrets.token_hex(32)
    auth_session = AuthSession(
        user_id=user_id,
        refresh_token_hash=hash_refresh_token(refresh_token),
        expires_at=get_now() + REFRESH_TOKEN_LIFETIME,
    )
    session.add(auth_session)
    await session.flush()
    return await issue_tokens(session, settings, auth_session.id, refresh_token)


async def refresh_session(
    session: AsyncSession, settings: Settings, refresh_token: str
) -> SessionTokens:
    # A derived successor makes a repeated request return the same token, so a request that
    # arrives late cannot invalidate the token that its retry delivered.
    next_token = compute_keyed_hash(settings, "refresh_token", refresh_token)
    now = get_now()
    session_id = await session.scalar(
        update(AuthSession)
        .where(match_refresh_token(refresh_token), AuthSession.expires_at > now)
        .values(
            previous_token_hash=hash_refresh_token(refresh_token),
            refresh_token_hash=hash_refresh_token(next_token),
            expires_at=now + REFRESH_TOKEN_LIFETIME,
        )
        .returning(AuthSession.id)
    )
    if session_id is None:
        raise UnauthorizedError("invalid_token", "Refresh token is invalid, expired or revoked")
    return await issue_tokens(session, settings, session_id, next_token)


async def revoke_sessions(session: AsyncSession, condition: ColumnElement[bool]) -> None:
    """Delete the `AuthSession` rows that match `condition`, and close their sockets."""
    revoked = delete(AuthSession).where(condition).returning(AuthSession.id).cte("revoked")
    await session.execute(select(func.pg_notify(REVOCATION_CHANNEL, cast(revoked.c.id, Text))))


async def revoke_user_sessions(session: AsyncSession, user_id: UUID) -> None:
    await revoke_sessions(session, AuthSession.user_id == user_id)
