"""Which faults let an app delay its refetch."""

import asyncio
import json
import signal

import pytest

from behalfly.core.database import open_transaction
from behalfly.realtime.checkpoints import create_checkpoint
from dev.processes import wait_until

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


@pytest.fixture
async def pair(sign_in_pair):
    return await sign_in_pair(has_push_tokens=False)


@pytest.fixture
async def checkpoint_id(deployment, pair):
    """A checkpoint that follows the event of the pair's assignment."""
    async with open_transaction(deployment.database_url) as session:
        return str(await create_checkpoint(session))


async def test_checkpoint_outlives_a_killed_api_process(deployment, pair, checkpoint_id):
    client, _ = pair

    await deployment.apis[0].stop(signal.SIGKILL)
    await deployment.apis[0].start()

    assert await is_refetch_delayed(deployment, client, checkpoint_id)


async def test_checkpoint_outlives_a_clean_database_restart(deployment, pair, checkpoint_id):
    client, _ = pair

    await restart_database(deployment, signal.SIGINT)

    assert await is_refetch_delayed(deployment, client, checkpoint_id)


async def test_database_crash_does_not_hide_a_missed_message(deployment, pair, checkpoint_id):
    client, recruiter = pair
    await recruiter.send_message(text="Hello")

    await restart_database(deployment, signal.SIGQUIT)

    assert not await is_refetch_delayed(deployment, client, checkpoint_id)
