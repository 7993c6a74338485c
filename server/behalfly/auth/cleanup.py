from datetime import timedelta

from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from behalfly.auth.models import AuthSession, LoginFailure
from behalfly.auth.sessions import revoke_sessions
from behalfly.core.dates import get_now

LOGIN_FAILURE_RETENTION = timedelta(days=1)


async def delete_expired_credentials(session: AsyncSession) -> None:
    now = get_now()
    await revoke_sessions(session, AuthSession.expires_at <= now)
    await session.execute(
        delete(LoginFailure).where(LoginFailure.last_failed_at <= now - LOGIN_FAILURE_RETENTION)
    )
