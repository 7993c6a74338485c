"""Conversion of published events to the frames that a socket sends."""

from collections.abc import Awaitable, Callable, Collection
from dataclasses import dataclass
from typing import Any
from uuid import UUID

from pydantic_core import to_json
from sqlalchemy.ext.asyncio import AsyncConnection

PublishedEvent = dict[str, Any]


@dataclass(frozen=True)
class FrameLoader:
    """Adds stored content to events of `event_types`, through `load_frames`."""

    event_types: Collection[str]
    load_frames: Callable[
        [AsyncConnection, list[PublishedEvent], UUID | None], Awaitable[list[str | None]]
    ]

    async def build_frames(
        self, database: AsyncConnection, events: list[PublishedEvent], reader_id: UUID | None = None
    ) -> list[str | None]:
        """Return one JSON frame per event, or None where the record no longer exists.

        With `reader_id`, the frame is also None where that user may no longer read the record.
        """
        events_to_load = [event for event in events if event["type"] in self.event_types]
        loaded_frames = iter(
            await self.load_frames(database, events_to_load, reader_id) if events_to_load else []
        )
        return [
            next(loaded_frames) if event["type"] in self.event_types else to_json(event).decode()
            for event in events
        ]
