"""The lock that consecutive failed sign-ins put on an email."""

from datetime import datetime, timedelta

from sqlalchemy import Select, SQLColumnExpression, case, delete, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from behalfly.auth.models import LoginFailure
from behalfly.core.dates import get_now
from behalfly.core.errors import LockedError

MAX_FAILURE_COUNT = 5
LOCKOUT_DURATION = timedelta(minutes=15)


def select_lockout_start(email: str | SQLColumnExpression[str]) -> Select[datetime]:
    """Select one row during a lockout, and none otherwise."""
    return select(LoginFailure.last_failed_at).where(
        LoginFailure.email == email,
        LoginFailure.failure_count >= MAX_FAILURE_COUNT,
        LoginFailure.last_failed_at > get_now() - LOCKOUT_DURATION,
    )


async def require_no_lockout(session: AsyncSession, email: str) -> None:
    """Raise 423 during a lockout. Other calls for `email` wait until this transaction ends."""
    await session.execute(select(func.pg_advisory_xact_lock(func.hashtextextended(email, 0))))
    locked_at = await session.scalar(select_lockout_start(email))
    if locked_at is not None:
        raise LockedError(
            "account_locked",
            f"Account is locked after {MAX_FAILURE_COUNT} consecutive failed sign-ins",
            retry_at=locked_at + LOCKOUT_DURATION,
        )


async def record_login_failure(session: AsyncSession, email: str) -> None:
    now = get_now()
    # A count at the maximum belongs to a lockout that has ended.
    next_count = case(
        (LoginFailure.failure_count >= MAX_FAILURE_COUNT, 1), else_=LoginFailure.failure_count + 1
    )
    await session.execute(
        insert(LoginFailure)
        .values(email=email, failure_count=1, last_failed_at=now)
        .on_conflict_do_update(
            index_elements=[LoginFailure.email],
            set_={"failure_count": next_count, "last_failed_at": now},
        )
    )


async def clear_login_failures(session: AsyncSession, email: str) -> None:
    await session.execute(delete(LoginFailure).where(LoginFailure.email == email))
