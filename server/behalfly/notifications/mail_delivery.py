import asyncio
from collections.abc import Sequence

from behalfly.core.database import SessionFactory
from behalfly.gateways.mail import Mail, Mailer
from behalfly.notifications.dispatch import RetryDelay, attempt_send, drain_outbox
from behalfly.notifications.models import NotificationKind, QueuedNotification

# Each mail of a batch opens its own SMTP connection, and servers limit those per account.
BATCH_SIZE = 3


async def send_due_mail(session_factory: SessionFactory, mailer: Mailer) -> None:
    async def send_batch(mails: Sequence[QueuedNotification]) -> list[RetryDelay]:
        return await asyncio.gather(
            *(attempt_send(mail, mailer.send_mail(Mail(**mail.content))) for mail in mails)
        )

    await drain_outbox(session_factory, NotificationKind.MAIL, BATCH_SIZE, send_batch)
