"""Fixed-window rate limits. A request counts only if its transaction commits."""

from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlalchemy import ColumnElement, DateTime, bindparam, case, delete, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.sql.dml import ReturningInsert

from behalfly.core.dates import get_now
from behalfly.core.errors import TooManyRequestsError
from behalfly.rate_limits.models import RateLimitWindow


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_count: int
    window: timedelta


def build_count_statement(
    name: str, window: timedelta, key: str | ColumnElement[str]
) -> ReturningInsert[int, datetime]:
    """Build the upsert that counts a request and returns `request_count` and `expires_at`."""
    now = bindparam("rate_limit_now", callable_=get_now, type_=DateTime(timezone=True))
    is_open = RateLimitWindow.expires_at > now
    return (
        insert(RateLimitWindow)
        .values(name=name, key=key, request_count=1, expires_at=now + window)
        .on_conflict_do_update(
            index_elements=[RateLimitWindow.name, RateLimitWindow.key],
            set_={
                "request_count": case((is_open, RateLimitWindow.request_count + 1), else_=1),
                "expires_at": case((is_open, RateLimitWindow.expires_at), else_=now + window),
            },
        )
        .returning(RateLimitWindow.request_count, RateLimitWindow.expires_at)
    )


def check_request_count(limit: RateLimit, request_count: int, expires_at: datetime) -> None:
    if request_count > limit.max_count:
        raise TooManyRequestsError(
            "rate_limited",
            f"Rate limit exceeded: name={limit.name}, max_count={limit.max_count}, "
            f"window_seconds={limit.window.total_seconds():.0f}",
            retry_at=expires_at,
        )


async def enforce_rate_limit(session: AsyncSession, limit: RateLimit, key: str) -> None:
    """Count a request for `key`, and raise 429 if it exceeds `limit`."""
    result = await session.execute(build_count_statement(limit.name, limit.window, key))
    check_request_count(limit, *result.one())


async def decrement_request_count(session: AsyncSession, limit: RateLimit, key: str) -> None:
    await session.execute(
        update(RateLimitWindow)
        .where(RateLimitWindow.name == limit.name, RateLimitWindow.key == key)
        .values(request_count=RateLimitWindow.request_count - 1)
    )


async def delete_expired_windows(session: AsyncSession) -> None:
    await session.execute(delete(RateLimitWindow).where(RateLimitWindow.expires_at <= get_now()))
