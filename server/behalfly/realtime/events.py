"""Frames that the server sends on a socket."""

from typing import Literal

from behalfly.core.schemas import Schema


class RealtimeEvent(Schema):
    """A frame for the app. A subclass lives in its domain's events.py and has a literal `type`."""


class Ready(RealtimeEvent):
    """The socket is subscribed: it receives every event that is committed from now on."""

    type: Literal["ready"] = "ready"


class Pong(RealtimeEvent):
    type: Literal["pong"] = "pong"
