"""The sockets of one API process."""

import asyncio
from collections import Counter
from collections.abc import Iterable, Iterator
from contextlib import contextmanager
from uuid import UUID

from behalfly.realtime.connection import CloseCode, Connection, SocketCloseError
from behalfly.realtime.events import SocketStatus
from behalfly.realtime.pacing import RefetchSchedule, choose_broadcast_delay_ms

MAX_UNAUTHENTICATED_SOCKETS_PER_ADDRESS = 200


class SocketHub:
    def __init__(self) -> None:
        self.listening = asyncio.Event()
        self.admission_lock = asyncio.Lock()
        self.connections_changed = asyncio.Event()
        # The latest checkpoint whose earlier events are all in the connections' queues.
        self.checkpoint_id: UUID | None = None
        self.refetch_schedule = RefetchSchedule()
        self._socket_count = 0
        self._connections_by_user: dict[UUID, list[Connection]] = {}
        self._unauthenticated_counts: Counter[str] = Counter()

    def get_connected_user_ids(self) -> set[UUID]:
        # Sockets are admitted in order, so a user's first one is ready if any is.
        return {
            user_id
            for user_id, connections in self._connections_by_user.items()
            if connections[0].is_ready
        }

    def get_connections(self, user_ids: Iterable[UUID] | None = None) -> list[Connection]:
        """Return the connections of `user_ids`, or of every user if it is None."""
        return [
            connection
            for user_id in (self._connections_by_user if user_ids is None else user_ids)
            for connection in self._connections_by_user.get(user_id, ())
        ]

    def mark_ready(self, connection: Connection) -> None:
        connection.is_ready = True
        self.connections_changed.set()

    def get_socket_status(self) -> SocketStatus:
        return SocketStatus(
            checkpoint_id=self.checkpoint_id,
            broadcast_delay_ms=choose_broadcast_delay_ms(self._socket_count),
        )

    @contextmanager
    def count_unauthenticated_socket(self, remote_address: str) -> Iterator[int]:
        counts = self._unauthenticated_counts
        if counts[remote_address] >= MAX_UNAUTHENTICATED_SOCKETS_PER_ADDRESS:
            raise SocketCloseError(CloseCode.TOO_MANY_SOCKETS)
        counts[remote_address] += 1
        try:
            yield counts[remote_address]
        finally:
            counts[remote_address] -= 1
            if counts[remote_address] == 0:
                del counts[remote_address]

    @contextmanager
    def register_connection(self, connection: Connection) -> Iterator[None]:
        if not self.listening.is_set():
            raise SocketCloseError(CloseCode.TRY_AGAIN_LATER)
        user_id = connection.claims.user_id
        connections = self._connections_by_user.setdefault(user_id, [])
        connections.append(connection)
        self._socket_count += 1
        try:
            yield
        finally:
            connections.remove(connection)
            self._socket_count -= 1
            if not connections:
                del self._connections_by_user[user_id]
            self.connections_changed.set()
