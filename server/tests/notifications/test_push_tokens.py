import asyncio
from datetime import timedelta

import pytest
import time_machine

from behalfly.auth.sessions import revoke_user_sessions
from behalfly.core.dates import get_now
from behalfly.gateways.errors import UnregisteredTokenError
from behalfly.gateways.push import Device


@pytest.fixture
def list_reached_devices(queue_push, deliver_pushes):
    async def list_devices(user):
        await queue_push(user)
        return [device for device, _ in await deliver_pushes()]

    return list_devices


async def test_push_reaches_every_signed_in_device(
    client, create_api, register_device, list_reached_devices
):
    ios_token = await register_device(await create_api(client), environment="sandbox")
    android_token = await register_device(await create_api(client), platform="android")

    assert set(await list_reached_devices(client)) == {
        Device("ios", ios_token, "sandbox"),
        Device("android", android_token),
    }


async def test_new_token_replaces_the_previous_one_of_the_session(
    client, client_api, client_token, register_device, list_reached_devices
):
    new_token = await register_device(client_api)

    assert await list_reached_devices(client) == [Device("ios", new_token)]


async def test_concurrent_registrations_leave_one_token(
    client, client_api, register_device, list_reached_devices
):
    await asyncio.gather(*(register_device(client_api) for _ in range(4)))

    assert len(await list_reached_devices(client)) == 1


async def test_token_moves_to_the_account_that_signs_in_on_the_phone(
    client, other_client, other_client_api, client_token, register_device, list_reached_devices
):
    await register_device(other_client_api, client_token)

    assert await list_reached_devices(client) == []
    assert await list_reached_devices(other_client) == [Device("ios", client_token)]


async def test_queued_push_does_not_reach_the_next_account_on_the_phone(
    client, other_client_api, client_token, register_device, queue_push, deliver_pushes
):
    await queue_push(client)

    await register_device(other_client_api, client_token)

    assert await deliver_pushes() == []


async def test_revoked_session_gets_no_push(
    session_factory, client, client_token, list_reached_devices
):
    async with session_factory.begin() as session:
        await revoke_user_sessions(session, client.id)

    assert await list_reached_devices(client) == []


async def test_expired_session_gets_no_push(client, client_token, list_reached_devices):
    with time_machine.travel(get_now() + timedelta(days=31)):
        assert await list_reached_devices(client) == []


async def test_unregistered_token_is_removed(
    client, client_token, queue_push, deliver_pushes, list_reached_devices
):
    async def report_unregistered(device):
        raise UnregisteredTokenError

    await queue_push(client)
    await deliver_pushes(report_unregistered)

    assert await list_reached_devices(client) == []


@pytest.mark.parametrize("token", ["", "a/b", "..", "a\x00", "a\n", "a" * 1025])
async def test_malformed_token_returns_422(client_api, token):
    response = await client_api.put("/me/push-token", json={"token": token, "platform": "ios"})

    assert response.status_code == 422
    assert response.json()["fields"][0]["field"] == "token"
