from uuid import uuid4

import pytest

from behalfly.gateways.push import DevicePlatform
from behalfly.notifications.outbox import Push, enqueue_push
from behalfly.notifications.push_delivery import PushDelivery
from dev.gateways import RecordingPushGateway


class ScriptedPushGateway(RecordingPushGateway):
    def __init__(self, before_send):
        super().__init__()
        self.before_send = before_send

    async def send_push(self, device, alert):
        if self.before_send:
            await self.before_send(device)
        await super().send_push(device, alert)


@pytest.fixture
def deliver_pushes(session_factory, empty_outbox):
    async def deliver(before_send=None, badge_counts=None, platforms=DevicePlatform):
        """Return the accepted (device, alert) pairs. `before_send` may wait or raise."""

        async def get_badge_counts(session, user_ids):
            return badge_counts or {}

        gateway = ScriptedPushGateway(before_send)
        gateways = dict.fromkeys(platforms, gateway)
        delivery = PushDelivery(session_factory, gateways, get_badge_counts)
        await delivery.send_due_pushes()
        await delivery.send_due_bulk_pushes()
        return gateway.pushes

    return deliver


@pytest.fixture
def queue_push(session_factory):
    async def queue(recipient, body="Hello", data=None, client_id=None, **options):
        push = Push("Behalfly", body, data or {"type": "schedule"}, client_id)
        async with session_factory.begin() as session:
            await enqueue_push(session, [recipient.id], push, **options)

    return queue


@pytest.fixture
def register_device():
    async def register(api, token=None, platform="ios", **fields):
        token = token or uuid4().hex
        body = {"token": token, "platform": platform, **fields}
        (await api.put("/me/push-token", json=body)).raise_for_status()
        return token

    return register


@pytest.fixture
async def client_token(register_device, client_api):
    return await register_device(client_api)
