"""The replay of missed events, and the faults that a checkpoint outlives."""

import asyncio
import json
import signal

import pytest

from behalfly.core.database import open_transaction
from behalfly.realtime.checkpoints import create_checkpoint
from dev.processes import wait_until
from faults.app_client import AppClient

SIMULTANEOUS_SOCKET_COUNT = 5


async def receive_ready(deployment, app_client, checkpoint_id):
    base_url = f"http://127.0.0.1:{deployment.apis[0].port}"
    async with app_client.open_socket(base_url, checkpoint_id) as socket:
        frames = (json.loads(text) async for text in socket)
        return await anext(frame async for frame in frames if frame["type"] == "ready")


async def is_refetch_delayed(deployment, app_client, checkpoint_id):
    """Reconnect several times at once, because a single reconnection is never delayed."""
    frames = await asyncio.gather(
        *(
            receive_ready(deployment, app_client, checkpoint_id)
            for _ in range(SIMULTANEOUS_SOCKET_COUNT)
        )
    )
    return any(frame["refetchDelayMs"] > 0 for frame in frames)


async def restart_database(deployment, stop_signal):
    query = "SELECT FROM realtime_checkpoints WHERE created_at > pg_postmaster_start_time()"

    async def have_processes_reconnected():
        return len(await deployment.fetch_rows(query)) > len(deployment.apis)

    await deployment.postgres.stop(stop_signal)
    await deployment.postgres.start()
    await wait_until(deployment.is_database_ready, "PostgreSQL is ready")
    await wait_until(have_processes_reconnected, "the API processes create checkpoints")


async def has_newer_checkpoints(deployment, checkpoint_id):
    return await deployment.fetch_rows(
        "SELECT id FROM realtime_checkpoints WHERE created_at > "
        f"(SELECT created_at FROM realtime_checkpoints WHERE id = '{checkpoint_id}')"
    )


@pytest.fixture
async def pair(sign_in_pair):
    return await sign_in_pair(has_push_tokens=False)


@pytest.fixture
async def checkpoint_id(deployment, pair):
    """A checkpoint that follows the event of the pair's assignment."""
    async with open_transaction(deployment.database_url) as session:
        return str(await create_checkpoint(session))


@pytest.fixture
async def devices(deployment, pair, checkpoint_id):
    """Several connected apps of the client, which all reconnect at once after a fault."""
    client, _ = pair
    await wait_until(
        lambda: has_newer_checkpoints(deployment, checkpoint_id), "the API has passed it"
    )
    devices = [
        AppClient(deployment, client.user, client.client_id)
        for _ in range(SIMULTANEOUS_SOCKET_COUNT)
    ]
    for device in devices:
        await device.sign_in()
    tasks = [asyncio.create_task(device.follow_events()) for device in devices]
    await wait_until(lambda: all(device.refetch_count for device in devices), "all have loaded")
    yield devices
    for task in tasks:
        task.cancel()


async def test_message_sent_while_sockets_are_down_is_replayed(deployment, pair, devices):
    _, recruiter = pair
    recruiter.http.base_url = f"http://127.0.0.1:{deployment.apis[0].port}"

    await deployment.proxy.stop()
    message = await recruiter.send_message(text="Hello")
    await deployment.proxy.start()

    await wait_until(lambda: all(device.message_ids for device in devices), "all have a message")
    assert all(device.message_ids == {message["id"]} for device in devices)
    assert any(device.refetch_count == 1 for device in devices)


async def test_checkpoint_outlives_a_clean_database_restart(deployment, pair, checkpoint_id):
    client, _ = pair

    await restart_database(deployment, signal.SIGINT)

    assert await is_refetch_delayed(deployment, client, checkpoint_id)


async def test_database_crash_does_not_hide_a_missed_message(deployment, pair, checkpoint_id):
    client, recruiter = pair
    await recruiter.send_message(text="Hello")

    await restart_database(deployment, signal.SIGQUIT)

    assert not await is_refetch_delayed(deployment, client, checkpoint_id)
