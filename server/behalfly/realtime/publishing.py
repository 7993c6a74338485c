"""Publication of events through PostgreSQL NOTIFY, which delivers them when the write commits."""

from collections.abc import Iterable, Sequence
from typing import Any
from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import (
    ARRAY,
    JSON,
    ColumnElement,
    SQLColumnExpression,
    Text,
    bindparam,
    cast,
    func,
    select,
)
from sqlalchemy.ext.asyncio import AsyncSession

from behalfly.realtime.events import RealtimeEvent
from behalfly.users.access import select_audience_ids

EVENT_CHANNEL = "realtime_events"
OPENING_CHANNEL = "socket_openings"

# An id takes 39 bytes of NOTIFY's 8,000.
MAX_RECIPIENTS_PER_ENVELOPE = 150

NOTIFY_PAYLOADS = select(
    func.pg_notify(
        EVENT_CHANNEL, func.unnest(bindparam("payloads", type_=ARRAY(Text))).column_valued()
    )
)


class Envelope(BaseModel):
    """The NOTIFY payload. `user_ids` is None for an event that every user receives."""

    user_ids: list[UUID] | None
    event: dict[str, Any]


class SocketOpening(BaseModel):
    user_id: UUID
    connection_id: UUID


async def publish_opening(session: AsyncSession, opening: SocketOpening) -> None:
    await session.execute(select(func.pg_notify(OPENING_CHANNEL, opening.model_dump_json())))


def build_notify_call(
    user_ids: SQLColumnExpression[Sequence[UUID]], event_json: SQLColumnExpression[str]
) -> ColumnElement[None]:
    """Build the SQL that publishes an `Envelope` from within the statement that writes."""
    envelope = func.json_build_object("user_ids", user_ids, "event", cast(event_json, JSON))
    return func.pg_notify(EVENT_CHANNEL, cast(envelope, Text))


def build_envelopes(user_ids: Iterable[UUID] | None, event: RealtimeEvent) -> list[Envelope]:
    event_fields = event.model_dump(mode="json")
    if user_ids is None:
        return [Envelope(user_ids=None, event=event_fields)]
    unique_ids = list(set(user_ids))
    size = MAX_RECIPIENTS_PER_ENVELOPE
    return [
        Envelope(user_ids=unique_ids[start : start + size], event=event_fields)
        for start in range(0, len(unique_ids), size)
    ]


async def publish_batch(
    session: AsyncSession, batch: Iterable[tuple[Iterable[UUID] | None, RealtimeEvent]]
) -> None:
    """Publish each `(user_ids, event)` pair of `batch` with one statement."""
    payloads = [
        envelope.model_dump_json()
        for user_ids, event in batch
        for envelope in build_envelopes(user_ids, event)
    ]
    if payloads:
        await session.execute(NOTIFY_PAYLOADS, {"payloads": payloads})


async def publish_to_users(
    session: AsyncSession, user_ids: Iterable[UUID], event: RealtimeEvent
) -> None:
    await publish_batch(session, [(user_ids, event)])


async def publish_to_client(session: AsyncSession, client_id: UUID, event: RealtimeEvent) -> None:
    """Publish `event` to every user who may access the records of `client_id`."""
    await publish_to_users(session, await session.scalars(select_audience_ids(client_id)), event)


async def publish_to_all(session: AsyncSession, event: RealtimeEvent) -> None:
    await publish_batch(session, [(None, event)])
