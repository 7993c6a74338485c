"""Sign-in with an email and a password."""

from datetime import timedelta

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from behalfly.auth.lockout import clear_login_failures, record_login_failure, require_no_lockout
from behalfly.auth.passwords import verify_password
from behalfly.auth.schemas import LoginRequest, SessionTokens
from behalfly.auth.sessions import start_session
from behalfly.core.errors import UnauthorizedError
from behalfly.core.settings import Settings
from behalfly.rate_limits.service import RateLimit, decrement_request_count, enforce_rate_limit
from behalfly.users.models import User

# Neither a success nor an attempt on a locked account counts, so an office can share an address.
FAILED_LOGIN_LIMIT = RateLimit("failed_logins_per_address", 300, timedelta(minutes=10))


async def log_in(
    session: AsyncSession, settings: Settings, credentials: LoginRequest, remote_address: str
) -> SessionTokens:
    email = credentials.email
    is_account = (User.email == email) & User.is_active
    await require_no_lockout(session, email)
    await enforce_rate_limit(session, FAILED_LOGIN_LIMIT, remote_address)
    password_hash = await session.scalar(select(User.password_hash).where(is_account))
    # Returns the connection to the pool while the request waits for a hashing thread.
    await session.commit()

    is_match = await verify_password(
        credentials.password, password_hash, settings.password_hash_rounds
    )

    # A lockout, a password reset or a deactivation can have been committed during the hashing.
    await require_no_lockout(session, email)
    user_id = await session.scalar(
        select(User.id)
        .where(is_account, User.password_hash == password_hash)
        .with_for_update(read=True)
    )
    if user_id is None or not is_match:
        await record_login_failure(session, email)
        await session.commit()
        raise UnauthorizedError("invalid_credentials", "Email or password is incorrect")

    await clear_login_failures(session, email)
    await decrement_request_count(session, FAILED_LOGIN_LIMIT, remote_address)
    return await start_session(session, settings, user_id)
