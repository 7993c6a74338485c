"""Claims due outbox rows, and deletes or reschedules them according to the outcome.

A claim is a committed lease, not a row lock held during the send, so a request that cancels or
replaces a row never waits for an external service. A row whose worker dies becomes due again when
its lease ends. Delivery is therefore at least once.
"""

import asyncio
from collections.abc import Awaitable, Callable, Sequence
from datetime import timedelta

import structlog
from sqlalchemy import delete, select

from behalfly.core.database import SessionFactory
from behalfly.core.dates import get_now
from behalfly.gateways.errors import PermanentDeliveryError, TransientDeliveryError
from behalfly.notifications.models import NotificationKind, QueuedNotification

SEND_TIMEOUT_SECONDS = 15
LEASE_DURATION = timedelta(seconds=SEND_TIMEOUT_SECONDS + 10)
MAX_BACKOFF_SECONDS = 300

# The least time to wait before another attempt, or None if no other attempt is to be made.
RetryDelay = timedelta | None
BatchSender = Callable[[Sequence[QueuedNotification]], Awaitable[Sequence[RetryDelay]]]

logger = structlog.get_logger()


async def drain_outbox(
    session_factory: SessionFactory,
    kind: NotificationKind,
    batch_size: int,
    send_batch: BatchSender,
) -> None:
    while notifications := await _claim_due_rows(session_factory, kind, batch_size):
        retry_delays = await send_batch(notifications)
        await _record_outcomes(session_factory, notifications, retry_delays)


async def attempt_send(notification: QueuedNotification, send: Awaitable[None]) -> RetryDelay:
    """Await `send`. It never raises, so that one bad row does not fail the rest of its batch."""
    log = logger.bind(
        kind=notification.kind,
        notification_id=str(notification.id),
        attempt_count=notification.attempt_count,
    )
    try:
        async with asyncio.timeout(SEND_TIMEOUT_SECONDS):
            await send
    except PermanentDeliveryError as error:
        log.error("notification_rejected", reason=str(error))
    except TransientDeliveryError as error:
        log.warning("notification_deferred", reason=str(error))
        return error.retry_after
    except TimeoutError:
        log.warning("notification_deferred", reason="Send timed out")
        return timedelta(0)
    except Exception:
        log.exception("notification_deferred")
        return timedelta(0)
    return None


def get_backoff(attempt_count: int) -> timedelta:
    return timedelta(seconds=min(2 ** (attempt_count - 1), MAX_BACKOFF_SECONDS))


async def _claim_due_rows(
    session_factory: SessionFactory, kind: NotificationKind, batch_size: int
) -> Sequence[QueuedNotification]:
    now = get_now()
    is_due = (QueuedNotification.kind == kind) & (QueuedNotification.due_at <= now)
    async with session_factory.begin() as session:
        expired_ids = await session.scalars(
            delete(QueuedNotification)
            .where(is_due, QueuedNotification.expires_at <= now)
            .returning(QueuedNotification.id)
        )
        for expired_id in expired_ids:
            logger.error("notification_expired", kind=kind, notification_id=str(expired_id))

        due_rows = await session.scalars(
            select(QueuedNotification)
            .where(is_due)
            .order_by(QueuedNotification.due_at)
            .limit(batch_size)
            .with_for_update(skip_locked=True)
        )
        notifications = due_rows.all()
        for notification in notifications:
            notification.due_at = now + LEASE_DURATION
            notification.attempt_count += 1
    return notifications


async def _record_outcomes(
    session_factory: SessionFactory,
    notifications: Sequence[QueuedNotification],
    retry_delays: Sequence[RetryDelay],
) -> None:
    outcomes = {
        notification.id: (retry_delay, notification.completed_session_ids)
        for notification, retry_delay in zip(notifications, retry_delays, strict=True)
    }
    async with session_factory.begin() as session:
        # A request is cancelling or changing a locked row. A changed one is sent again later.
        rows = await session.scalars(
            select(QueuedNotification)
            .where(QueuedNotification.id.in_(outcomes))
            .with_for_update(skip_locked=True)
        )
        for row in rows:
            retry_delay, completed_session_ids = outcomes[row.id]
            if retry_delay is None:
                await session.delete(row)
            else:
                retry_at = get_now() + max(retry_delay, get_backoff(row.attempt_count))
                row.due_at = min(retry_at, row.expires_at)
                row.completed_session_ids = completed_session_ids
