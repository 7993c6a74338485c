from datetime import timedelta

import pytest
import time_machine
from sqlalchemy import func, select

from behalfly.core.dates import get_now
from behalfly.gateways.mail import Mail
from behalfly.notifications.models import QueuedNotification
from behalfly.notifications.outbox import enqueue_mail


@pytest.fixture
def queue_mail(session_factory, client):
    async def queue(text, **options):
        async with session_factory.begin() as session:
            await enqueue_mail(session, client, subject="Your code", text=text, **options)

    return queue


async def test_mail_goes_to_the_address_of_its_recipient(client, queue_mail, deliver_mail):
    await queue_mail("123456")

    assert await deliver_mail() == [Mail(client.email, "Your code", "123456")]


async def test_sent_mail_leaves_no_row(session_factory, queue_mail, deliver_mail):
    await queue_mail("123456")

    await deliver_mail()

    async with session_factory() as session:
        assert await session.scalar(select(func.count(QueuedNotification.id))) == 0


async def test_mail_replaces_a_queued_one_with_the_same_key(queue_mail, deliver_mail):
    await queue_mail("111111", key="reset")
    await queue_mail("222222", key="reset")

    assert [mail.text for mail in await deliver_mail()] == ["222222"]


async def test_expired_mail_is_not_sent(queue_mail, deliver_mail):
    await queue_mail("123456", expires_at=get_now() + timedelta(minutes=15))

    with time_machine.travel(get_now() + timedelta(minutes=16)):
        assert await deliver_mail() == []
