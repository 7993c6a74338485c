"""Password reset with a mailed code."""

import secrets
from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from behalfly.auth.lockout import clear_login_failures
from behalfly.auth.passwords import hash_password
from behalfly.auth.sessions import revoke_user_sessions
from behalfly.auth.tokens import compute_keyed_hash
from behalfly.core.dates import get_now
from behalfly.core.errors import InvalidFieldError
from behalfly.core.settings import Settings
from behalfly.notifications.outbox import enqueue_mail
from behalfly.password_reset.models import ResetCode
from behalfly.password_reset.schemas import PasswordResetRequest
from behalfly.rate_limits.service import RateLimit, enforce_rate_limit
from behalfly.users.models import User
from behalfly.users.service import find_active_user

CODE_LIFETIME_MINUTES = 15
MAX_ATTEMPT_COUNT = 5
CODE_LIMIT = RateLimit("reset_codes_per_email", 5, timedelta(days=1))
REQUEST_LIMIT = RateLimit("reset_requests_per_address", 300, timedelta(minutes=10))

MAIL_TEMPLATE = """\
Hi {name},

Your Behalfly code is {code}.

Enter it in the app within {minutes} minutes to choose a new password. \
If you didn't ask for it, you can ignore this email.
"""


class InvalidResetCodeError(InvalidFieldError):
    def __init__(self) -> None:
        super().__init__("code", "Reset code is incorrect, expired or used", "invalid_reset_code")


def hash_reset_code(settings: Settings, user_id: UUID, code: str) -> str:
    # An unkeyed hash of six digits can be reversed by enumeration.
    return compute_keyed_hash(settings, "reset_code", f"{user_id}:{code}")


async def send_reset_code(
    session: AsyncSession, settings: Settings, email: str, remote_address: str
) -> None:
    await enforce_rate_limit(session, REQUEST_LIMIT, remote_address)
    await enforce_rate_limit(session, CODE_LIMIT, email)
    user = await find_active_user(session, email)
    if user is None:
        return

    code = f"{secrets.randbelow(1_000_000):06}"
    expires_at = get_now() + timedelta(minutes=CODE_LIFETIME_MINUTES)
    values = {
        "code_hash": hash_reset_code(settings, user.id, code),
        "attempt_count": 0,
        "expires_at": expires_at,
    }
    await session.execute(
        insert(ResetCode)
        .values(user_id=user.id, **values)
        .on_conflict_do_update(index_elements=[ResetCode.user_id], set_=values)
    )
    await enqueue_mail(
        session,
        user,
        subject="Your Behalfly password reset code",
        text=MAIL_TEMPLATE.format(name=user.name, code=code, minutes=CODE_LIFETIME_MINUTES),
        expires_at=expires_at,
        key=f"reset_code:{user.id}",
    )


async def verify_reset_code(
    session: AsyncSession, settings: Settings, email: str, code: str
) -> ResetCode:
    """Count an attempt and commit it, then return the matching code or raise 422."""
    reset_code = await session.scalar(
        update(ResetCode)
        .where(
            ResetCode.user_id == User.id,
            User.email == email,
            User.is_active,
            ResetCode.expires_at > get_now(),
            ResetCode.attempt_count < MAX_ATTEMPT_COUNT,
        )
        .values(attempt_count=ResetCode.attempt_count + 1)
        .returning(ResetCode)
    )
    await session.commit()
    if reset_code is None or not secrets.compare_digest(
        reset_code.code_hash, hash_reset_code(settings, reset_code.user_id, code)
    ):
        raise InvalidResetCodeError
    return reset_code


async def reset_password(
    session: AsyncSession, settings: Settings, request: PasswordResetRequest, remote_address: str
) -> None:
    await enforce_rate_limit(session, REQUEST_LIMIT, remote_address)
    reset_code = await verify_reset_code(session, settings, request.email, request.code)
    password_hash = await hash_password(request.password, settings.password_hash_rounds)

    # Of simultaneous requests with one code, only the one that deletes it proceeds.
    user_id = await session.scalar(
        delete(ResetCode)
        .where(ResetCode.user_id == reset_code.user_id, ResetCode.code_hash == reset_code.code_hash)
        .returning(ResetCode.user_id)
    )
    if user_id is None:
        raise InvalidResetCodeError
    await session.execute(
        update(User).where(User.id == user_id).values(password_hash=password_hash)
    )
    await revoke_user_sessions(session, user_id)
    await clear_login_failures(session, request.email)
