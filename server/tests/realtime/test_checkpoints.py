from datetime import timedelta
from uuid import uuid4

import pytest
import time_machine
from sqlalchemy import exists, select

from behalfly.core.dates import get_now
from behalfly.planner.events import PlannerUpdated
from behalfly.realtime import checkpoints
from behalfly.realtime.models import Checkpoint, EventLogEntry
from behalfly.realtime.publishing import publish_batch


@pytest.fixture
def create_checkpoint(session_factory):
    async def create():
        async with session_factory.begin() as session:
            return await checkpoints.create_checkpoint(session)

    return create


@pytest.fixture
def is_current(session_factory, client):
    async def check(checkpoint_id):
        condition = checkpoints.is_checkpoint_current(checkpoint_id, client.id)
        async with session_factory() as session:
            return await session.scalar(select(condition))

    return check


@pytest.fixture
def event(client):
    return PlannerUpdated(client_id=client.id)


@pytest.fixture
def publish_event(session_factory, event):
    async def publish(user_ids):
        async with session_factory.begin() as session:
            await publish_batch(session, [(user_ids, event)])

    return publish


@pytest.fixture
def run_cleanup(session_factory):
    async def run():
        async with session_factory.begin() as session:
            await checkpoints.delete_expired_checkpoints(session)

    return run


async def test_later_event_outdates_a_checkpoint(
    client, create_checkpoint, publish_event, is_current
):
    checkpoint_id = await create_checkpoint()

    await publish_event([client.id])

    assert not await is_current(checkpoint_id)


async def test_later_broadcast_outdates_a_checkpoint(create_checkpoint, publish_event, is_current):
    checkpoint_id = await create_checkpoint()

    await publish_event(None)

    assert not await is_current(checkpoint_id)


async def test_later_message_outdates_a_checkpoint(recruiter_api, create_checkpoint, is_current):
    conversation_id = (await recruiter_api.get("/conversations")).json()["items"][0]["id"]
    checkpoint_id = await create_checkpoint()

    await recruiter_api.post(
        f"/conversations/{conversation_id}/messages", json={"id": str(uuid4()), "text": "Hello"}
    )

    assert not await is_current(checkpoint_id)


async def test_earlier_event_that_commits_later_outdates_a_checkpoint(
    client, other_client, session_factory, event, create_checkpoint, publish_event, is_current
):
    async with session_factory.begin() as session:
        await publish_batch(session, [([client.id], event)])
        # A transaction with a higher id finishes first.
        await publish_event([other_client.id])
        checkpoint_id = await create_checkpoint()

    assert not await is_current(checkpoint_id)


async def test_checkpoint_after_an_event_is_current(
    client, create_checkpoint, publish_event, is_current
):
    await publish_event([client.id])

    assert await is_current(await create_checkpoint())


async def test_event_for_another_user_leaves_a_checkpoint_current(
    other_client, create_checkpoint, publish_event, is_current
):
    checkpoint_id = await create_checkpoint()

    await publish_event([other_client.id])

    assert await is_current(checkpoint_id)


async def test_unknown_checkpoint_is_not_current(is_current):
    assert not await is_current(uuid4())


async def test_cleanup_deletes_an_expired_checkpoint(create_checkpoint, run_cleanup, is_current):
    with time_machine.travel(get_now() - checkpoints.CHECKPOINT_LIFETIME - timedelta(seconds=10)):
        checkpoint_id = await create_checkpoint()

    await run_cleanup()

    assert not await is_current(checkpoint_id)


@pytest.mark.parametrize(
    ("running_ids", "transaction_id", "is_kept"),
    [([], 8, False), ([], 9, True), ([5, 7], 4, False), ([5, 7], 5, True)],
)
async def test_cleanup_keeps_the_log_from_the_oldest_unfinished_transaction(
    client, session_factory, running_ids, transaction_id, is_kept
):
    async with session_factory() as session:
        session.add(Checkpoint(next_transaction_id=9, running_transaction_ids=running_ids))
        session.add(EventLogEntry(recipient_id=client.id, transaction_id=transaction_id))

        await checkpoints.delete_expired_checkpoints(session)

        has_entry = exists().where(EventLogEntry.recipient_id == client.id)
        assert await session.scalar(select(has_entry)) is is_kept
