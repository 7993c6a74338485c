from datetime import timedelta
from ipaddress import IPv6Address
from itertools import count

import pytest

from behalfly.core.dates import get_now
from dev.settings import TEST_PASSWORD

NETWORK_INDEXES = count(1)


@pytest.fixture
async def proxied_api(create_api):
    """An anonymous caller with its own address, so that it shares no rate limit with others."""
    api = await create_api()
    api.headers["X-Forwarded-For"] = str(IPv6Address("2001:db8::1") + (next(NETWORK_INDEXES) << 64))
    return api


@pytest.fixture
def log_in(proxied_api):
    async def post_login(email, password=TEST_PASSWORD):
        return await proxied_api.post("/auth/login", json={"email": email, "password": password})

    return post_login


@pytest.fixture
def fail_logins(log_in):
    async def post_wrong_passwords(email, attempt_count):
        return [await log_in(email, "wrong password") for _ in range(attempt_count)]

    return post_wrong_passwords


@pytest.fixture
def get_profile(anonymous_api):
    async def request_profile(access_token):
        return await anonymous_api.get("/me", headers={"Authorization": f"Bearer {access_token}"})

    return request_profile


@pytest.fixture
def advance_clock(time_machine):
    def advance(**duration):
        time_machine.move_to(get_now() + timedelta(**duration))

    return advance
