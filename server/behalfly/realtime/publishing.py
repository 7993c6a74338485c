"""Publication of events through PostgreSQL NOTIFY, which delivers them when the write commits."""

from collections.abc import Iterable, Sequence
from typing import Any
from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import (
    ARRAY,
    JSON,
    Select,
    SQLColumnExpression,
    Text,
    Uuid,
    bindparam,
    cast,
    column,
    func,
    select,
)
from sqlalchemy.dialects.postgresql import array, insert
from sqlalchemy.ext.asyncio import AsyncSession

from behalfly.realtime.checkpoints import cast_transaction_id
from behalfly.realtime.events import RealtimeEvent
from behalfly.realtime.frames import PublishedEvent
from behalfly.realtime.models import BROADCAST_RECIPIENT_ID, EventLogEntry
from behalfly.users.access import select_audience_ids

EVENT_CHANNEL = "realtime_events"
OPENING_CHANNEL = "socket_openings"

# An id takes 39 bytes of NOTIFY's 8,000.
MAX_RECIPIENTS_PER_ENVELOPE = 150


class Envelope(BaseModel):
    """The NOTIFY payload. `user_ids` is None for an event that every user receives."""

    user_ids: list[UUID] | None
    event: PublishedEvent


class SocketOpening(BaseModel):
    user_id: UUID
    connection_id: UUID


def build_publish_statement(
    user_ids: SQLColumnExpression[Sequence[UUID]], event_json: SQLColumnExpression[Any]
) -> Select[None]:
    """Build the SQL that publishes and logs one `Envelope` for each row of its arguments."""
    envelope = select(user_ids.label("user_ids"), event_json.label("event")).cte("envelope")
    log_entries = select(
        func.unnest(func.coalesce(envelope.c.user_ids, array([BROADCAST_RECIPIENT_ID]))),
        cast_transaction_id(func.pg_current_xact_id()),
        envelope.c.event,
    )
    log_insert = insert(EventLogEntry).from_select(
        ["recipient_id", "transaction_id", "event"], log_entries
    )
    payload = cast(func.row_to_json(envelope.table_valued()), Text)
    return select(func.pg_notify(EVENT_CHANNEL, payload)).add_cte(log_insert.cte("log_entries"))


ENVELOPES = (
    func.json_to_recordset(bindparam("envelopes", type_=JSON))
    .table_valued(column("user_ids", ARRAY(Uuid)), column("event", JSON))
    .render_derived(with_types=True)
)
PUBLISH_ENVELOPES = build_publish_statement(ENVELOPES.c.user_ids, ENVELOPES.c.event)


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
    envelopes = [
        envelope.model_dump(mode="json")
        for user_ids, event in batch
        for envelope in build_envelopes(user_ids, event)
    ]
    if envelopes:
        await session.execute(PUBLISH_ENVELOPES, {"envelopes": envelopes})


async def publish_to_users(
    session: AsyncSession, user_ids: Iterable[UUID], event: RealtimeEvent
) -> None:
    await publish_batch(session, [(user_ids, event)])


async def publish_to_client(session: AsyncSession, client_id: UUID, event: RealtimeEvent) -> None:
    """Publish `event` to every user who may access the records of `client_id`."""
    await publish_to_users(session, await session.scalars(select_audience_ids(client_id)), event)


async def publish_to_all(session: AsyncSession, event: RealtimeEvent) -> None:
    await publish_batch(session, [(None, event)])
