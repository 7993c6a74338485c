"""The replay of missed events, and the faults that a checkpoint outlives."""

import asyncio
import json
import signal

import pytest

from behalfly.core.database import open_transaction
from behalfly.realtime.checkpoints import create_checkpoint
from dev.processes import wait_until

# Under a user's connection limit.
RECONNECTION_COUNT = 100


async def simulate_mass_reconnection(api, app_client, checkpoint_id):
    """Reconnect many times in a row, and return the last `refetchDelayMs`."""
    for _ in range(RECONNECTION_COUNT):
        async with app_client.open_socket(f"http://127.0.0.1:{api.port}", checkpoint_id) as socket:
            frames = (json.loads(text) async for text in socket)
            ready = await anext(frame async for frame in frames if frame["type"] == "ready")
    return ready["refetchDelayMs"]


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


@pytest.fixture
async def connected_client(pair):
    client, _ = pair
    task = asyncio.create_task(client.follow_events())
    await wait_until(lambda: client.connection_count, "the app has loaded")
    yield client
    task.cancel()


async def test_missed_message_arrives_without_a_refetch(
    deployment, pair, checkpoint_id, connected_client
):
    _, recruiter = pair
    recruiter.http.base_url = f"http://127.0.0.1:{deployment.apis[0].port}"

    await deployment.proxy.stop()
    message = await recruiter.send_message(text="Hello")
    await asyncio.gather(
        *(
            simulate_mass_reconnection(api, app_client, checkpoint_id)
            for api, app_client in zip(deployment.apis, pair, strict=True)
        )
    )
    await deployment.proxy.start()

    await wait_until(lambda: connected_client.message_ids, "the app has a message")
    assert (connected_client.message_ids, connected_client.refetch_count) == ({message["id"]}, 1)


async def test_checkpoint_outlives_a_clean_database_restart(deployment, pair, checkpoint_id):
    client, _ = pair

    await restart_database(deployment, signal.SIGINT)

    assert await simulate_mass_reconnection(deployment.apis[0], client, checkpoint_id) > 0


async def test_database_crash_does_not_hide_a_missed_message(deployment, pair, checkpoint_id):
    client, recruiter = pair
    await recruiter.send_message(text="Hello")

    await restart_database(deployment, signal.SIGQUIT)

    assert await simulate_mass_reconnection(deployment.apis[0], client, checkpoint_id) == 0
