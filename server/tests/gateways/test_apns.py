import asyncio
import time
from dataclasses import replace

import pytest
import time_machine

from behalfly.gateways.errors import (
    PermanentDeliveryError,
    TransientDeliveryError,
    UnregisteredTokenError,
)
from behalfly.gateways.push import ApnsEnvironment, Device, DevicePlatform
from dev.push_server import MAX_STREAM_COUNT, create_apns_error

DEVICE = Device(DevicePlatform.IOS, "a1b2c3")


async def test_push_has_the_payload_that_the_app_reads(apns, push_server, alert):
    await apns.send_push(DEVICE, alert)

    assert push_server.accepted[0].payload == {
        "aps": {
            "alert": {"title": "Priya", "body": "Your resume is ready"},
            "sound": "default",
            "thread-id": "c1",
            "badge": 3,
        },
        "body": {"type": "message", "conversationId": "c1"},
    }


async def test_push_is_an_immediate_alert_with_a_collapse_id(apns, push_server, alert):
    await apns.send_push(DEVICE, alert)

    headers = push_server.accepted[0].headers
    assert headers["apns-push-type"] == "alert"
    assert headers["apns-priority"] == "10"
    assert headers["apns-collapse-id"] == "m1"


@pytest.mark.parametrize("environment", ApnsEnvironment)
async def test_push_goes_to_the_environment_of_its_token(apns, push_server, alert, environment):
    await apns.send_push(replace(DEVICE, environment=environment), alert)

    assert push_server.accepted[0].path == f"/{environment}/3/device/a1b2c3"


@pytest.mark.parametrize(("elapsed_minutes", "expected_token_count"), [(19, 1), (59, 2)])
async def test_provider_token_is_renewed_between_20_and_60_minutes(
    apns, push_server, alert, elapsed_minutes, expected_token_count
):
    await apns.send_push(DEVICE, alert)
    with time_machine.travel(time.time() + elapsed_minutes * 60):
        await apns.send_push(DEVICE, alert)

    provider_tokens = {push.headers["authorization"] for push in push_server.accepted}
    assert len(provider_tokens) == expected_token_count


@pytest.mark.parametrize("character", ["a", "語", "😀", '"', "\x01"])
async def test_long_body_is_truncated_to_fill_4096_bytes(apns, push_server, alert, character):
    await apns.send_push(DEVICE, replace(alert, body=character * 4000))

    push = push_server.accepted[0]
    assert push.payload["aps"]["alert"]["body"].endswith(f"{character}…")
    assert 4090 < int(push.headers["content-length"]) <= 4096


@pytest.mark.parametrize(
    ("status_code", "reason", "expected_error"),
    [
        (410, "Unregistered", UnregisteredTokenError),
        (410, "ExpiredToken", UnregisteredTokenError),
        (400, "BadDeviceToken", PermanentDeliveryError),
        (429, "TooManyRequests", TransientDeliveryError),
        (503, "ServiceUnavailable", TransientDeliveryError),
    ],
)
async def test_refusal_is_classified(
    apns, respond_with, alert, status_code, reason, expected_error
):
    respond_with(create_apns_error(status_code, reason))

    with pytest.raises(expected_error) as raised:
        await apns.send_push(DEVICE, alert)

    assert raised.type is expected_error


async def test_push_succeeds_after_more_abandoned_requests_than_a_connection_has_streams(
    apns, push_server, alert
):
    released = asyncio.Event()

    async def cancel_sender_and_hang(push):
        send.cancel()
        await released.wait()
        return create_apns_error(503, "ServiceUnavailable")

    push_server.intercept = cancel_sender_and_hang
    for _ in range(MAX_STREAM_COUNT + 1):
        send = asyncio.create_task(apns.send_push(DEVICE, alert))
        await asyncio.wait([send])
    push_server.intercept = None

    await apns.send_push(DEVICE, alert)

    released.set()
    assert len(push_server.accepted) == 1
