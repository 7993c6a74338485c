import asyncio
from datetime import datetime, timedelta

import pytest
import time_machine

from behalfly.core.dates import get_now
from behalfly.presence import tracker
from behalfly.presence.service import mark_expired_users_offline, mark_users_seen
from tests.support.chat import get_conversation
from tests.support.sockets import TIMEOUT_SECONDS


@pytest.fixture(autouse=True)
def clock(monkeypatch):
    monkeypatch.setattr(tracker, "EXPIRY_CHECK_INTERVAL_SECONDS", 0.05)
    with time_machine.travel(get_now().replace(microsecond=0), tick=False) as traveller:
        yield traveller


@pytest.fixture
def get_recruiter_presence(client_api, recruiter, session_factory):
    async def get_presence():
        async with session_factory.begin() as session:
            await mark_expired_users_offline(session)
        participants = (await get_conversation(client_api))["participants"]
        return next(each for each in participants if each["id"] == str(recruiter.id))

    return get_presence


@pytest.fixture
def wait_until_recruiter_is_seen(get_recruiter_presence):
    async def wait_until_seen():
        async with asyncio.timeout(TIMEOUT_SECONDS):
            while True:
                last_seen_at = (await get_recruiter_presence())["lastSeenAt"]
                if last_seen_at and datetime.fromisoformat(last_seen_at) == get_now():
                    return
                await asyncio.sleep(0.02)

    return wait_until_seen


async def test_user_who_never_connected_is_offline(get_recruiter_presence):
    assert (await get_recruiter_presence())["online"] is False


async def test_connecting_is_announced_across_api_instances(
    client, recruiter, open_socket, second_base_url
):
    client_socket = await open_socket(client)

    await open_socket(recruiter, second_base_url)

    event = await client_socket.receive_event("presence")
    assert (event["userId"], event["online"]) == (str(recruiter.id), True)


async def test_presence_is_not_announced_to_an_unrelated_user(
    recruiter, other_client, open_socket, drain_events, wait_until_recruiter_is_seen
):
    unrelated_socket = await open_socket(other_client)

    await open_socket(recruiter)
    await wait_until_recruiter_is_seen()

    assert await drain_events(unrelated_socket, "presence") == []


@pytest.mark.parametrize(("elapsed_seconds", "is_online"), [(59, True), (60, False)])
async def test_user_goes_offline_60_seconds_after_disconnecting(
    recruiter,
    open_socket,
    clock,
    wait_until_recruiter_is_seen,
    get_recruiter_presence,
    monkeypatch,
    elapsed_seconds,
    is_online,
):
    # Without renewals, only connecting and disconnecting record a time.
    monkeypatch.setattr(tracker, "RENEWAL_INTERVAL", timedelta.max)
    socket = await open_socket(recruiter)
    await wait_until_recruiter_is_seen()
    clock.shift(timedelta(seconds=1))
    await socket.close()
    await wait_until_recruiter_is_seen()

    clock.shift(timedelta(seconds=elapsed_seconds))

    assert (await get_recruiter_presence())["online"] is is_online


async def test_user_stays_online_while_another_device_is_connected(
    recruiter,
    open_socket,
    second_base_url,
    clock,
    wait_until_recruiter_is_seen,
    get_recruiter_presence,
):
    await open_socket(recruiter, second_base_url)
    await (await open_socket(recruiter)).close()

    for _ in range(3):
        clock.shift(timedelta(seconds=40))
        await wait_until_recruiter_is_seen()

    assert (await get_recruiter_presence())["online"] is True


async def test_user_of_a_killed_process_is_announced_offline(
    client, recruiter, open_socket, clock, session_factory
):
    client_socket = await open_socket(client)
    # A killed process leaves a lease that nothing renews.
    async with session_factory.begin() as session:
        await mark_users_seen(session, [recruiter.id])
    await client_socket.receive_event("presence")

    clock.shift(timedelta(seconds=60))

    event = await client_socket.receive_event("presence")
    assert (event["userId"], event["online"]) == (str(recruiter.id), False)
