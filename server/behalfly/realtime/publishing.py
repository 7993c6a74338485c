"""Publication of events through PostgreSQL NOTIFY, which delivers them when the write commits."""

from collections.abc import Iterable
from typing import Any
from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from behalfly.realtime.events import RealtimeEvent
from behalfly.users.access import select_audience_ids

EVENT_CHANNEL = "realtime_events"

# An id takes 39 bytes of NOTIFY's 8,000.
MAX_RECIPIENTS_PER_ENVELOPE = 150


class Envelope(BaseModel):
    """The NOTIFY payload. `user_ids` is None for an event that every user receives."""

    user_ids: list[UUID] | None
    event: dict[str, Any]


async def send_envelope(
    session: AsyncSession, user_ids: list[UUID] | None, event: RealtimeEvent
) -> None:
    envelope = Envelope(user_ids=user_ids, event=event.model_dump(mode="json"))
    await session.execute(select(func.pg_notify(EVENT_CHANNEL, envelope.model_dump_json())))


async def publish_to_users(
    session: AsyncSession, user_ids: Iterable[UUID], event: RealtimeEvent
) -> None:
    unique_ids = list(set(user_ids))
    for start in range(0, len(unique_ids), MAX_RECIPIENTS_PER_ENVELOPE):
        await send_envelope(session, unique_ids[start : start + MAX_RECIPIENTS_PER_ENVELOPE], event)


async def publish_to_client(session: AsyncSession, client_id: UUID, event: RealtimeEvent) -> None:
    """Publish `event` to every user who may access the records of `client_id`."""
    await publish_to_users(session, await session.scalars(select_audience_ids(client_id)), event)


async def publish_to_all(session: AsyncSession, event: RealtimeEvent) -> None:
    await send_envelope(session, None, event)
