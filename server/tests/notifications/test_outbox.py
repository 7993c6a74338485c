import asyncio
from datetime import timedelta

import pytest
import time_machine

from behalfly.core.dates import get_now
from behalfly.notifications.outbox import (
    Push,
    cancel_notifications,
    enqueue_push,
    enqueue_push_once,
    update_queued_push_body,
)

pytestmark = pytest.mark.usefixtures("client_token")

PUSH = Push("Your week", "12 applications sent", {"type": "progress"})


async def test_push_of_a_rolled_back_transaction_is_not_sent(
    session_factory, client, deliver_pushes
):
    async with session_factory() as session:
        await enqueue_push(session, [client.id], PUSH)
        await session.rollback()

    assert await deliver_pushes() == []


async def test_push_waits_for_its_due_time(client, queue_push, deliver_pushes):
    due_at = get_now() + timedelta(days=3)
    await queue_push(client, due_at=due_at)

    assert await deliver_pushes() == []
    with time_machine.travel(due_at):
        assert len(await deliver_pushes()) == 1


async def test_ten_pushes_with_one_key_send_the_last(client, queue_push, deliver_pushes):
    for count in range(1, 11):
        await queue_push(client, f"{count} waiting", key="approvals")

    assert [alert.body for _, alert in await deliver_pushes()] == ["10 waiting"]


async def test_key_does_not_replace_the_push_of_another_recipient(
    client, other_client, queue_push, deliver_pushes
):
    await queue_push(client, "First", key="shared")
    await queue_push(other_client, "Second", key="shared")

    assert [alert.body for _, alert in await deliver_pushes()] == ["First"]


async def test_push_that_replaces_one_in_flight_is_sent_too(client, queue_push, deliver_pushes):
    await queue_push(client, "Moved to Monday", key="event")
    replacements = ["Moved to Tuesday"]

    async def replace_push(device):
        if replacements:
            await queue_push(client, replacements.pop(), key="event")

    pushes = await deliver_pushes(before_send=replace_push)

    assert [alert.body for _, alert in pushes] == ["Moved to Monday", "Moved to Tuesday"]


async def test_queued_push_is_sent_with_its_updated_body(
    session_factory, client, queue_push, deliver_pushes
):
    await queue_push(client, "Monday", key="message")
    async with session_factory.begin() as session:
        await update_queued_push_body(session, "message", "Tuesday")

    assert [alert.body for _, alert in await deliver_pushes()] == ["Tuesday"]


async def test_updating_the_body_does_not_repeat_a_sent_push(
    session_factory, client, queue_push, deliver_pushes
):
    await queue_push(client, "Monday", key="message")
    await deliver_pushes()
    async with session_factory.begin() as session:
        await update_queued_push_body(session, "message", "Tuesday")

    assert await deliver_pushes() == []


async def test_cancelled_push_is_not_sent(session_factory, client, queue_push, deliver_pushes):
    await queue_push(client, key="message")
    async with session_factory.begin() as session:
        await cancel_notifications(session, "message")

    assert await deliver_pushes() == []


async def test_idempotency_key_holds_after_the_push_is_sent(
    session_factory, client, deliver_pushes
):
    sent_counts = []
    for key in ["week-1", "week-1", "week-2"]:
        async with session_factory.begin() as session:
            await enqueue_push_once(session, [client.id], PUSH, key=key)
        sent_counts.append(len(await deliver_pushes()))

    assert sent_counts == [1, 0, 1]


async def test_concurrent_workers_send_each_push_once(client, queue_push, deliver_pushes):
    expected_bodies = [f"{index:02}" for index in range(60)]
    for body in expected_bodies:
        await queue_push(client, body)

    batches = await asyncio.gather(deliver_pushes(), deliver_pushes(), deliver_pushes())

    assert sorted(alert.body for batch in batches for _, alert in batch) == expected_bodies
