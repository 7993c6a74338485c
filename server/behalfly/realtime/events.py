"""Frames that the server sends on a socket."""

from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from behalfly.core.schemas import Schema

CheckpointId = Annotated[
    UUID | None,
    Field(description="Send the last one that was not null in the next socket's auth frame."),
]


class RealtimeEvent(Schema):
    """A frame for the app. A subclass lives in its domain's events.py and has a literal `type`."""


class Ready(RealtimeEvent):
    """The socket is subscribed: it receives every event that is committed from now on."""

    type: Literal["ready"] = "ready"
    checkpoint_id: CheckpointId = None
    refetch_delay_ms: int = Field(
        default=0,
        description="Above 0 only if no event has been missed since the auth frame's checkpoint.",
    )


class Pong(RealtimeEvent):
    type: Literal["pong"] = "pong"
    checkpoint_id: CheckpointId = None
