from datetime import timedelta
from uuid import uuid4

import pytest
import time_machine
from sqlalchemy import exists, select

from behalfly.core.dates import get_now
from behalfly.jobs.periodic import DATABASE_JOBS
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
def list_event_types(session_factory, client):
    """Return the types of the client's events since a checkpoint, or None if it is unknown."""

    async def list_types(checkpoint_id):
        async with session_factory() as session:
            events = await session.scalar(
                checkpoints.select_events_since(checkpoint_id, client.id, limit=10)
            )
        return events and [event["type"] for event in events]

    return list_types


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


async def test_only_events_after_the_checkpoint_are_listed(
    client, create_checkpoint, publish_event, list_event_types
):
    await publish_event([client.id])
    checkpoint_id = await create_checkpoint()

    await publish_event([client.id])

    assert await list_event_types(checkpoint_id) == ["planner.updated"]


async def test_broadcast_and_message_are_listed_in_order(
    recruiter_api, create_checkpoint, publish_event, list_event_types
):
    conversation_id = (await recruiter_api.get("/conversations")).json()["items"][0]["id"]
    checkpoint_id = await create_checkpoint()

    await recruiter_api.post(
        f"/conversations/{conversation_id}/messages", json={"id": str(uuid4()), "text": "Hello"}
    )
    await publish_event(None)

    assert await list_event_types(checkpoint_id) == ["message.new", "planner.updated"]


async def test_earlier_event_that_commits_later_is_listed(
    client, other_client, session_factory, event, create_checkpoint, publish_event, list_event_types
):
    async with session_factory.begin() as session:
        await publish_batch(session, [([client.id], event)])
        # A transaction with a higher id finishes first.
        await publish_event([other_client.id])
        checkpoint_id = await create_checkpoint()

    assert await list_event_types(checkpoint_id) == ["planner.updated"]


async def test_event_for_another_user_is_not_listed(
    other_client, create_checkpoint, publish_event, list_event_types
):
    checkpoint_id = await create_checkpoint()

    await publish_event([other_client.id])

    assert await list_event_types(checkpoint_id) == []


async def test_expired_checkpoint_is_unknown_after_the_cleanup(
    create_checkpoint, run_cleanup, list_event_types
):
    with time_machine.travel(get_now() - checkpoints.CHECKPOINT_LIFETIME - timedelta(minutes=1)):
        checkpoint_id = await create_checkpoint()

    await run_cleanup()

    assert await list_event_types(checkpoint_id) is None


def test_worker_runs_the_cleanup():
    assert checkpoints.delete_expired_checkpoints in dict(DATABASE_JOBS)


@pytest.mark.parametrize(
    ("running_ids", "transaction_id", "is_kept"),
    [([], 8, False), ([], 9, True), ([5, 7], 6, False), ([5, 7], 5, True)],
)
async def test_cleanup_keeps_only_transactions_that_a_checkpoint_has_not_seen(
    client, session_factory, running_ids, transaction_id, is_kept
):
    async with session_factory() as session:
        session.add(Checkpoint(next_transaction_id=9, running_transaction_ids=running_ids))
        session.add(EventLogEntry(recipient_id=client.id, transaction_id=transaction_id, event={}))

        await checkpoints.delete_expired_checkpoints(session)

        has_entry = exists().where(EventLogEntry.recipient_id == client.id)
        assert await session.scalar(select(has_entry)) is is_kept
