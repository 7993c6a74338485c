import asyncio
from datetime import timedelta

import pytest
import time_machine

from behalfly.core.dates import get_now
from behalfly.gateways.errors import PermanentDeliveryError, TransientDeliveryError
from behalfly.notifications.dispatch import LEASE_DURATION, get_backoff
from behalfly.notifications.outbox import RETRY_PERIOD, cancel_notifications

pytestmark = pytest.mark.usefixtures("client_token")

OUTAGE = TransientDeliveryError("status=503")


def fail_with(error):
    async def raise_error(device):
        raise error

    return raise_error


@pytest.fixture
def clock():
    with time_machine.travel(get_now(), tick=False) as traveller:
        yield traveller


def test_backoff_doubles_up_to_five_minutes():
    delays = [get_backoff(attempt_count).total_seconds() for attempt_count in (1, 2, 3, 9, 10, 300)]

    assert delays == [1, 2, 4, 256, 300, 300]


@pytest.mark.parametrize(
    ("error", "expected_delay_seconds"),
    [
        (OUTAGE, 1),
        (RuntimeError("Unexpected"), 1),
        (TransientDeliveryError("status=429", retry_after=timedelta(seconds=90)), 90),
    ],
)
async def test_failed_push_is_retried_after_a_delay(
    client, queue_push, deliver_pushes, clock, error, expected_delay_seconds
):
    await queue_push(client)
    await deliver_pushes(fail_with(error))

    clock.shift(expected_delay_seconds - 0.5)
    assert await deliver_pushes() == []
    clock.shift(1)
    assert len(await deliver_pushes()) == 1


async def test_rejected_push_is_not_retried(client, queue_push, deliver_pushes, get_queued_pushes):
    await queue_push(client)

    await deliver_pushes(fail_with(PermanentDeliveryError("status=400")))

    assert await get_queued_pushes(client) == []


async def test_push_is_dropped_after_the_retry_period(
    client, queue_push, deliver_pushes, get_queued_pushes, clock
):
    await queue_push(client)
    await deliver_pushes(fail_with(OUTAGE))

    clock.shift(RETRY_PERIOD + timedelta(seconds=1))

    assert await deliver_pushes() == []
    assert await get_queued_pushes(client) == []


async def test_retry_goes_only_to_the_device_that_failed(
    client, create_api, register_device, queue_push, deliver_pushes, clock
):
    await register_device(await create_api(client), platform="android")
    await queue_push(client)

    async def fail_android(device):
        if device.platform == "android":
            raise OUTAGE

    await deliver_pushes(fail_android)
    clock.shift(2)

    assert [device.platform for device, _ in await deliver_pushes()] == ["android"]


async def test_push_cancelled_during_a_failed_attempt_is_not_retried(
    session_factory, client, queue_push, deliver_pushes, get_queued_pushes
):
    await queue_push(client, key="message")

    async def cancel_and_fail(device):
        async with session_factory.begin() as session:
            await cancel_notifications(session, "message")
        raise OUTAGE

    await deliver_pushes(cancel_and_fail)

    assert await get_queued_pushes(client) == []


async def test_push_of_an_interrupted_worker_is_sent_when_its_lease_ends(
    client, queue_push, deliver_pushes, clock
):
    await queue_push(client)
    with pytest.raises(asyncio.CancelledError):
        await deliver_pushes(fail_with(asyncio.CancelledError()))

    assert await deliver_pushes() == []
    clock.shift(LEASE_DURATION + timedelta(seconds=1))
    assert len(await deliver_pushes()) == 1
