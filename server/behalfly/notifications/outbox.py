"""Queues mail and pushes in the caller's transaction. The worker sends them after the commit."""

from collections.abc import Collection, Mapping
from dataclasses import dataclass
from datetime import datetime, timedelta
from itertools import chain
from typing import Any
from uuid import UUID

from sqlalchemy import (
    ARRAY,
    DateTime,
    SelectBase,
    SQLColumnExpression,
    Subquery,
    Text,
    Uuid,
    cast,
    delete,
    func,
    literal,
    select,
    update,
)
from sqlalchemy.dialects.postgresql import JSONB, Insert, insert
from sqlalchemy.ext.asyncio import AsyncSession

from behalfly.core.dates import get_now
from behalfly.notifications.models import NotificationKind, PushIdempotencyKey, QueuedNotification
from behalfly.users.models import User

RETRY_PERIOD = timedelta(hours=24)
IDEMPOTENCY_KEY_LIFETIME = timedelta(days=30)
BULK_PUSH_TYPES = frozenset({"announcement", "progress"})

ValueOrExpression = str | UUID | SQLColumnExpression[Any]
RecipientIds = Collection[UUID] | SelectBase


@dataclass(frozen=True)
class Push:
    title: str
    body: str
    # `type`, and the ids with which the app opens the subject of the push.
    data: Mapping[str, str]
    # A recipient who loses access to this client before the push is sent does not receive it.
    client_id: UUID | None = None


async def enqueue_mail(
    session: AsyncSession,
    recipient: User,
    *,
    subject: str,
    text: str,
    expires_at: datetime | None = None,
    key: str | None = None,
) -> None:
    """Queue a mail, which replaces the recipient's queued mail with the same `key`."""
    now = get_now()
    await session.execute(
        _build_insert(
            NotificationKind.MAIL,
            [recipient.id],
            content=literal({"to": recipient.email, "subject": subject, "text": text}, JSONB),
            key=cast(key, Text),
            due_at=literal(now),
            expires_at=literal(expires_at or now + RETRY_PERIOD),
        )
    )


async def enqueue_push(
    session: AsyncSession,
    recipient_ids: RecipientIds,
    push: Push,
    *,
    due_at: datetime | None = None,
    key: str | None = None,
) -> None:
    """Queue `push`, which replaces each recipient's queued push with the same `key`.

    A `key` together with a `due_at` in the near future coalesces a burst into its last push.
    """
    await session.execute(
        build_push_insert(
            recipient_ids,
            title=push.title,
            body=push.body,
            data=push.data,
            client_id=push.client_id,
            key=key,
            due_at=due_at or get_now(),
        )
    )


async def enqueue_push_once(
    session: AsyncSession, recipient_ids: RecipientIds, push: Push, *, key: str
) -> None:
    """Queue `push` for the recipients who got none with `key` within IDEMPOTENCY_KEY_LIFETIME."""
    keys = select(_to_subquery(recipient_ids).c[0], literal(key), literal(get_now()))
    new_recipient_ids = await session.scalars(
        insert(PushIdempotencyKey)
        .from_select(["recipient_id", "key", "created_at"], keys)
        .on_conflict_do_nothing()
        .returning(PushIdempotencyKey.recipient_id)
    )
    await enqueue_push(session, new_recipient_ids.all(), push)


async def update_queued_push_body(session: AsyncSession, key: str, body: str) -> None:
    """Change the pushes with `key` that are still queued. This queues none."""
    await session.execute(
        update(QueuedNotification)
        .where(QueuedNotification.key == key)
        .values(content=QueuedNotification.content.concat({"body": body}))
    )


async def cancel_notifications(session: AsyncSession, key: str) -> None:
    await session.execute(delete(QueuedNotification).where(QueuedNotification.key == key))


async def delete_expired_idempotency_keys(session: AsyncSession) -> None:
    cutoff = get_now() - IDEMPOTENCY_KEY_LIFETIME
    await session.execute(delete(PushIdempotencyKey).where(PushIdempotencyKey.created_at < cutoff))


def build_push_insert(
    recipient_ids: RecipientIds,
    *,
    title: ValueOrExpression,
    body: ValueOrExpression,
    data: Mapping[str, ValueOrExpression],
    client_id: ValueOrExpression | None,
    key: ValueOrExpression | None,
    due_at: datetime | None = None,
) -> Insert:
    """Build the statement of `enqueue_push`, for use as a CTE of a larger statement."""
    data_entries = chain.from_iterable((name, cast(value, Text)) for name, value in data.items())
    due_time = func.now() if due_at is None else literal(due_at, DateTime(timezone=True))
    return _build_insert(
        NotificationKind.BULK_PUSH if data["type"] in BULK_PUSH_TYPES else NotificationKind.PUSH,
        recipient_ids,
        content=func.jsonb_build_object(
            *("title", cast(title, Text)),
            *("body", cast(body, Text)),
            *("data", func.jsonb_build_object(*data_entries)),
        ),
        client_id=cast(client_id, Uuid),
        key=cast(key, Text),
        due_at=due_time,
        expires_at=due_time + RETRY_PERIOD,
    )


def _build_insert(
    kind: NotificationKind, recipient_ids: RecipientIds, **columns: SQLColumnExpression[Any]
) -> Insert:
    rows = select(literal(kind.value), _to_subquery(recipient_ids).c[0], *columns.values())
    statement = insert(QueuedNotification).from_select(["kind", "recipient_id", *columns], rows)
    # The id is replaced too, so that a worker that is sending the old content keeps the new row.
    return statement.on_conflict_do_update(
        index_elements=["key", "recipient_id"], set_=statement.excluded
    )


def _to_subquery(recipient_ids: RecipientIds) -> Subquery:
    if isinstance(recipient_ids, SelectBase):
        return recipient_ids.subquery()
    return select(func.unnest(literal(list(set(recipient_ids)), ARRAY(Uuid)))).subquery()
