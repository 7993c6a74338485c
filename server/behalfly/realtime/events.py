"""Frames that the server sends on a socket."""

from datetime import datetime
from typing import Literal

from pydantic import Field

from behalfly.core.dates import get_now
from behalfly.core.schemas import Schema


class RealtimeEvent(Schema):
    """A frame for the app. A subclass lives in its domain's events.py and has a literal `type`."""


class Ready(RealtimeEvent):
    """The socket is subscribed: it receives every event that is committed from now on."""

    type: Literal["ready"] = "ready"
    server_time: datetime = Field(default_factory=get_now)


class Pong(RealtimeEvent):
    type: Literal["pong"] = "pong"
    server_time: datetime = Field(default_factory=get_now)
