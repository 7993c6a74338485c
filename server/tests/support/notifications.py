"""Fixtures that show what a request put in the outbox."""

import pytest
from sqlalchemy import delete, select

from behalfly.notifications.mail_delivery import send_due_mail
from behalfly.notifications.models import NotificationKind, QueuedNotification
from behalfly.notifications.outbox import Push
from dev.gateways import RecordingMailer


@pytest.fixture(scope="session")
def get_queued_pushes(session_factory):
    async def get_pushes(user):
        """Return the pushes that are queued for `user`, including those that are not due yet."""
        async with session_factory() as session:
            rows = await session.scalars(
                select(QueuedNotification)
                .filter_by(recipient_id=user.id)
                .where(QueuedNotification.kind != NotificationKind.MAIL)
                .order_by(QueuedNotification.due_at)
            )
            return [Push(**row.content, client_id=row.client_id) for row in rows]

    return get_pushes


@pytest.fixture
async def empty_outbox(session_factory):
    async with session_factory.begin() as session:
        await session.execute(delete(QueuedNotification))


@pytest.fixture
def deliver_mail(session_factory, empty_outbox):
    async def deliver():
        mailer = RecordingMailer()
        await send_due_mail(session_factory, mailer)
        return mailer.mails

    return deliver
