"""Checkpoints, which tell which events an app missed while it had no socket.

A checkpoint's id is published with NOTIFY, which delivers in commit order. So the id reaches a
socket only after the events of every transaction that had finished at that checkpoint.
"""

import asyncio
from datetime import timedelta
from typing import Any
from uuid import UUID, uuid4

import structlog
from sqlalchemy import (
    JSON,
    BigInteger,
    ColumnElement,
    Select,
    Text,
    any_,
    cast,
    delete,
    func,
    insert,
    or_,
    select,
)
from sqlalchemy.ext.asyncio import AsyncSession

from behalfly.core.database import DATABASE_OUTAGE_ERRORS, SessionFactory
from behalfly.core.dates import get_now
from behalfly.realtime.frames import PublishedEvent
from behalfly.realtime.hub import SocketHub
from behalfly.realtime.models import BROADCAST_RECIPIENT_ID, Checkpoint, EventLogEntry

CHECKPOINT_CHANNEL = "realtime_checkpoints"
CHECKPOINT_INTERVAL_SECONDS = 2
CHECKPOINT_LIFETIME = timedelta(minutes=10)

logger = structlog.get_logger()


def cast_transaction_id(xid8: ColumnElement[Any]) -> ColumnElement[int]:
    """PostgreSQL has no direct cast from `xid8` to an integer."""
    return cast(cast(xid8, Text), BigInteger)


async def create_checkpoint(session: AsyncSession) -> UUID:
    snapshot = func.pg_current_snapshot()
    running_ids = select(cast_transaction_id(func.pg_snapshot_xip(snapshot)))
    checkpoint_id = uuid4()
    await session.execute(
        insert(Checkpoint).values(
            id=checkpoint_id,
            next_transaction_id=cast_transaction_id(func.pg_snapshot_xmax(snapshot)),
            running_transaction_ids=func.array(running_ids.scalar_subquery()),
        )
    )
    await session.execute(select(func.pg_notify(CHECKPOINT_CHANNEL, str(checkpoint_id))))
    return checkpoint_id


async def create_checkpoints_periodically(hub: SocketHub, session_factory: SessionFactory) -> None:
    while True:
        await hub.listening.wait()
        try:
            async with session_factory.begin() as session:
                await create_checkpoint(session)
        except DATABASE_OUTAGE_ERRORS:
            logger.warning("checkpoint_skipped")
        except Exception:
            logger.exception("checkpoint_failed")
        await asyncio.sleep(CHECKPOINT_INTERVAL_SECONDS)


def select_events_since(
    checkpoint_id: ColumnElement[UUID], user_id: ColumnElement[UUID], limit: int
) -> Select[list[PublishedEvent] | None]:
    """Select the user's events that committed after the checkpoint, or no row if it is unknown."""
    events = (
        select(EventLogEntry.event)
        .where(
            EventLogEntry.recipient_id.in_([user_id, BROADCAST_RECIPIENT_ID]),
            or_(
                EventLogEntry.transaction_id >= Checkpoint.next_transaction_id,
                EventLogEntry.transaction_id == any_(Checkpoint.running_transaction_ids),
            ),
        )
        .order_by(EventLogEntry.sequence)
        .limit(limit)
    )
    event_array = func.array(events.scalar_subquery())
    return select(func.to_json(event_array, type_=JSON)).where(Checkpoint.id == checkpoint_id)


async def delete_expired_checkpoints(session: AsyncSession) -> None:
    """Delete the old checkpoints, and the log entries that precede every remaining one."""
    await session.execute(
        delete(Checkpoint).where(Checkpoint.created_at <= get_now() - CHECKPOINT_LIFETIME)
    )
    min_next_id = select(func.min(Checkpoint.next_transaction_id)).scalar_subquery()
    running_ids = select(func.unnest(Checkpoint.running_transaction_ids))
    await session.execute(
        delete(EventLogEntry).where(
            EventLogEntry.transaction_id < min_next_id,
            EventLogEntry.transaction_id.not_in(running_ids),
        )
    )
