import asyncio
from datetime import timedelta
from uuid import uuid4

import pytest
from fastapi import Request

from behalfly.core.errors import TooManyRequestsError
from behalfly.rate_limits.dependencies import get_remote_address
from behalfly.rate_limits.service import RateLimit, enforce_rate_limit


@pytest.fixture
def count_allowed_requests(session_factory):
    limit = RateLimit(str(uuid4()), max_count=3, window=timedelta(minutes=1))

    async def is_allowed(key):
        try:
            async with session_factory.begin() as session:
                await enforce_rate_limit(session, limit, key)
        except TooManyRequestsError:
            return False
        return True

    async def count_allowed(key="first"):
        return sum(await asyncio.gather(*(is_allowed(key) for _ in range(5))))

    return count_allowed


async def test_simultaneous_requests_cannot_exceed_the_limit(count_allowed_requests):
    assert await count_allowed_requests() == 3


async def test_keys_have_separate_counts(count_allowed_requests):
    await count_allowed_requests("first")

    assert await count_allowed_requests("second") == 3


async def test_count_restarts_after_the_window(count_allowed_requests, advance_clock):
    await count_allowed_requests()

    advance_clock(minutes=1)

    assert await count_allowed_requests() == 3


@pytest.mark.parametrize(
    ("host", "expected"),
    [
        ("192.0.2.1", "192.0.2.1"),
        ("::ffff:192.0.2.1", "192.0.2.1"),
        ("2001:db8:0:1:2:3:4:5", "2001:db8:0:1::/64"),
    ],
)
async def test_remote_address_identifies_a_subscriber(host, expected):
    assert await get_remote_address(Request({"type": "http", "client": (host, 1)})) == expected
