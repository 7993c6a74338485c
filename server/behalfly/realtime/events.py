"""Frames that the server sends on a socket."""

from typing import Literal
from uuid import UUID

from pydantic import Field

from behalfly.core.schemas import Schema


class RealtimeEvent(Schema):
    """A frame for the app. A subclass lives in its domain's events.py and has a literal `type`."""


class SocketStatus(Schema):
    checkpoint_id: UUID | None = Field(
        default=None,
        description="Send the last one that was not null in the next socket's auth frame.",
    )
    broadcast_delay_ms: int = Field(
        default=0,
        description="Wait this long before fetching a change that concerns every user at once.",
    )


class Ready(RealtimeEvent, SocketStatus):
    """The socket is subscribed: it receives every event that is committed from now on."""

    type: Literal["ready"] = "ready"
    refetch_delay_ms: int = Field(
        default=0,
        description="If above 0, every event since the auth frame's checkpoint is sent again.",
    )


class Pong(RealtimeEvent, SocketStatus):
    type: Literal["pong"] = "pong"
