"""The outgoing side of one authenticated socket."""

import asyncio
from enum import IntEnum
from uuid import UUID, uuid4

from behalfly.auth.tokens import AccessClaims

MAX_QUEUED_FRAME_COUNT = 1000
MAX_SOCKETS_PER_USER = 20


class CloseCode(IntEnum):
    """After UNAUTHORIZED the app refreshes its token. After any code it reconnects."""

    INVALID_FRAME = 1008
    FRAME_TOO_LARGE = 1009
    TRY_AGAIN_LATER = 1013
    UNAUTHORIZED = 4401
    TIMEOUT = 4408
    TOO_MANY_SOCKETS = 4429


class SocketCloseError(Exception):
    def __init__(self, code: CloseCode) -> None:
        super().__init__(f"Socket must close: code={code.name}")
        self.code = code


class Connection:
    def __init__(self, claims: AccessClaims) -> None:
        self.id = uuid4()
        self.claims = claims
        self.is_ready = False
        self.has_dropped_event = False
        # 1 for the user's most recently opened socket. None until its own opening is published.
        self.recency_rank: int | None = None
        self.frames: asyncio.Queue[str] = asyncio.Queue(MAX_QUEUED_FRAME_COUNT)
        self.close_code: asyncio.Future[CloseCode] = asyncio.get_running_loop().create_future()

    def enqueue_event(self, frame: str) -> None:
        """Queue an event's frame, or drop it while the session has yet to be checked."""
        if self.is_ready:
            self.enqueue_frame(frame)
        else:
            self.has_dropped_event = True

    def enqueue_frame(self, frame: str) -> None:
        """Queue `frame` without waiting, so that a peer that does not read delays nobody else."""
        if self.close_code.done():
            return
        try:
            self.frames.put_nowait(frame)
        except asyncio.QueueFull:
            self.close(CloseCode.TRY_AGAIN_LATER)

    def record_opening(self, connection_id: UUID) -> None:
        """Count a socket that this user opened on any process, and close if too many are newer.

        Closings are not counted, so that a killed process leaves no count behind.
        """
        if connection_id == self.id:
            self.recency_rank = 1
        elif self.recency_rank is not None:
            self.recency_rank += 1
            if self.recency_rank > MAX_SOCKETS_PER_USER:
                self.close(CloseCode.TOO_MANY_SOCKETS)

    def close(self, code: CloseCode) -> None:
        if not self.close_code.done():
            self.close_code.set_result(code)
