"""Frames that the app sends on a socket."""

from typing import Literal

from behalfly.core.schemas import Schema


class AuthFrame(Schema):
    type: Literal["auth"] = "auth"
    token: str


class PingFrame(Schema):
    type: Literal["ping"]
