import asyncio
import time
from dataclasses import replace

import pytest
import time_machine
from starlette.responses import Response

from behalfly.gateways.errors import (
    PermanentDeliveryError,
    TransientDeliveryError,
    UnregisteredTokenError,
)
from behalfly.gateways.push import Device, DevicePlatform
from dev.push_server import create_fcm_error

DEVICE = Device(DevicePlatform.ANDROID, "instance:token")


async def test_push_has_the_payload_that_the_app_reads(fcm, push_server, alert):
    await fcm.send_push(DEVICE, alert)

    assert push_server.accepted[0].payload["message"] == {
        "token": "instance:token",
        "notification": {"title": "Priya", "body": "Your resume is ready"},
        "data": {"type": "message", "conversationId": "c1"},
        "android": {"priority": "high", "notification": {"channel_id": "messages", "tag": "c1.m1"}},
    }


async def test_concurrent_pushes_share_one_access_token(fcm, push_server, alert):
    await asyncio.gather(*(fcm.send_push(DEVICE, alert) for _ in range(5)))

    assert len(push_server.accepted) == 5
    assert len(push_server.access_tokens) == 1


async def test_access_token_is_refreshed_before_it_expires(fcm, push_server, alert):
    await fcm.send_push(DEVICE, alert)
    with time_machine.travel(time.time() + 59 * 60):
        await fcm.send_push(DEVICE, alert)

    assert len(push_server.access_tokens) == 2


async def test_long_title_and_body_are_truncated(fcm, push_server, alert):
    await fcm.send_push(DEVICE, replace(alert, title="😀" * 2000, body="😀" * 4000))

    notification = push_server.accepted[0].payload["message"]["notification"]
    assert notification["title"].endswith("😀…")
    assert notification["body"].endswith("😀…")


@pytest.mark.parametrize(
    ("status_code", "error_code", "expected_error"),
    [
        (404, "UNREGISTERED", UnregisteredTokenError),
        (404, None, PermanentDeliveryError),
        (400, "INVALID_ARGUMENT", PermanentDeliveryError),
        (429, "QUOTA_EXCEEDED", TransientDeliveryError),
        (500, "INTERNAL", TransientDeliveryError),
    ],
)
async def test_refusal_is_classified(
    fcm, respond_with, alert, status_code, error_code, expected_error
):
    respond_with(create_fcm_error(status_code, error_code))

    with pytest.raises(expected_error) as raised:
        await fcm.send_push(DEVICE, alert)

    assert raised.type is expected_error


@pytest.mark.parametrize(
    ("status_code", "headers", "expected_seconds"),
    [(429, {"Retry-After": "7"}, 7), (429, {}, 60), (503, {"Retry-After": "9"}, 9), (503, {}, 0)],
)
async def test_retry_delay_follows_the_response(
    fcm, respond_with, alert, status_code, headers, expected_seconds
):
    respond_with(Response(status_code=status_code, headers=headers))

    with pytest.raises(TransientDeliveryError) as raised:
        await fcm.send_push(DEVICE, alert)

    assert raised.value.retry_after.total_seconds() == expected_seconds
