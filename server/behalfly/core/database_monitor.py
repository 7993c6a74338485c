"""Detection of a database that has stopped answering."""

import asyncio
import socket
from contextlib import suppress
from weakref import WeakSet

import psycopg
import structlog
from sqlalchemy import AdaptedConnection, event, select
from sqlalchemy.ext.asyncio import AsyncEngine
from sqlalchemy.pool import ConnectionPoolEntry

from behalfly.core.database import DATABASE_OUTAGE_ERRORS

PROBE_INTERVAL_SECONDS = 1
PROBE_TIMEOUT_SECONDS = 4
TIMEOUT_STEP_COUNT = 10

logger = structlog.get_logger()


class DatabaseMonitor:
    """Probes the database on one connection of `engine`.

    libpq has no read timeout, so a suspended server would block requests indefinitely. A failed
    probe also makes SQLAlchemy replace the pooled connections, which saves a ping per request.
    """

    def __init__(self, engine: AsyncEngine) -> None:
        self._engine = engine
        self._connections: WeakSet[psycopg.AsyncConnection] = WeakSet()
        event.listen(engine.sync_engine, "connect", self._add_connection)

    async def run(self) -> None:
        while True:
            with suppress(*DATABASE_OUTAGE_ERRORS):
                await self._probe_until_failure()
            await asyncio.sleep(PROBE_INTERVAL_SECONDS)

    async def _probe_until_failure(self) -> None:
        async with self._engine.connect() as connection:
            await connection.execution_options(isolation_level="AUTOCOMMIT")
            while True:
                timer = asyncio.create_task(self._abort_after_timeout())
                try:
                    await connection.execute(select(1))
                finally:
                    timer.cancel()
                await asyncio.sleep(PROBE_INTERVAL_SECONDS)

    async def _abort_after_timeout(self) -> None:
        # One slow iteration of an overloaded event loop uses up only one step.
        for _ in range(TIMEOUT_STEP_COUNT):
            await asyncio.sleep(PROBE_TIMEOUT_SECONDS / TIMEOUT_STEP_COUNT)
        self._abort_connections()

    def _add_connection(self, connection: AdaptedConnection, entry: ConnectionPoolEntry) -> None:
        self._connections.add(connection.driver_connection)

    def _abort_connections(self) -> None:
        """Shut every connection's socket down, which fails its statement in progress at once."""
        logger.warning("database_unresponsive", timeout_seconds=PROBE_TIMEOUT_SECONDS)
        for connection in self._connections:
            with (
                suppress(OSError, psycopg.OperationalError),
                socket.socket(fileno=socket.dup(connection.fileno())) as connection_socket,
            ):
                connection_socket.shutdown(socket.SHUT_RDWR)
