"""Frames that the app sends on a socket."""

from typing import Literal
from uuid import UUID

from behalfly.core.schemas import Schema


class AuthFrame(Schema):
    type: Literal["auth"] = "auth"
    token: str
    checkpoint_id: UUID | None = None


class PingFrame(Schema):
    type: Literal["ping"]
