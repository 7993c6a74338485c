"""Forwarding of PostgreSQL notifications to the sockets of this process."""

import asyncio
from dataclasses import dataclass
from typing import cast
from uuid import UUID

import psycopg
import structlog
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncEngine

from behalfly.auth.sessions import REVOCATION_CHANNEL
from behalfly.core.database import DATABASE_OUTAGE_ERRORS
from behalfly.core.logs import describe_exception
from behalfly.realtime.checkpoints import CHECKPOINT_CHANNEL
from behalfly.realtime.connection import CloseCode
from behalfly.realtime.frames import FrameLoader
from behalfly.realtime.hub import SocketHub
from behalfly.realtime.publishing import EVENT_CHANNEL, OPENING_CHANNEL, Envelope, SocketOpening

RECONNECT_DELAY_SECONDS = 0.5

logger = structlog.get_logger()


@dataclass(frozen=True)
class Listener:
    engine: AsyncEngine
    hub: SocketHub
    loader: FrameLoader

    async def run(self) -> None:
        while True:
            try:
                async with self.engine.connect() as database:
                    try:
                        await self._listen(database)
                    finally:
                        # A connection that listens must not return to the pool.
                        await database.invalidate()
            except (*DATABASE_OUTAGE_ERRORS, psycopg.OperationalError) as error:
                logger.warning("listener_disconnected", error=describe_exception(error))
            except Exception:
                logger.exception("listener_failed")
            finally:
                # Events are lost from here on. Closing the sockets makes their apps catch up.
                self.hub.listening.clear()
                for connection in self.hub.get_connections():
                    connection.close(CloseCode.TRY_AGAIN_LATER)
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _listen(self, database: AsyncConnection) -> None:
        await database.execution_options(isolation_level="AUTOCOMMIT")
        for channel in (CHECKPOINT_CHANNEL, EVENT_CHANNEL, OPENING_CHANNEL, REVOCATION_CHANNEL):
            await database.exec_driver_sql(f"LISTEN {channel}")
        pooled_connection = await database.get_raw_connection()
        driver = cast(psycopg.AsyncConnection, pooled_connection.driver_connection)
        self.hub.listening.set()
        while True:
            envelopes = []
            revoked_ids = set()
            checkpoint_id = self.hub.checkpoint_id
            async for notification in driver.notifies(stop_after=1):
                if notification.channel == REVOCATION_CHANNEL:
                    revoked_ids.add(UUID(notification.payload))
                elif notification.channel == OPENING_CHANNEL:
                    self._record_opening(SocketOpening.model_validate_json(notification.payload))
                elif notification.channel == CHECKPOINT_CHANNEL:
                    checkpoint_id = UUID(notification.payload)
                else:
                    envelopes.append(Envelope.model_validate_json(notification.payload))
            if revoked_ids:
                self._close_sessions(revoked_ids)
            await self._forward_events(database, envelopes)
            self.hub.checkpoint_id = checkpoint_id

    def _record_opening(self, opening: SocketOpening) -> None:
        for connection in self.hub.get_connections([opening.user_id]):
            connection.record_opening(opening.connection_id)

    def _close_sessions(self, session_ids: set[UUID]) -> None:
        for connection in self.hub.get_connections():
            if connection.claims.session_id in session_ids:
                connection.close(CloseCode.UNAUTHORIZED)

    async def _forward_events(self, database: AsyncConnection, envelopes: list[Envelope]) -> None:
        deliveries = [
            (envelope.event, connections)
            for envelope in envelopes
            if (connections := self.hub.get_connections(envelope.user_ids))
        ]
        frames = await self.loader.build_frames(database, [event for event, _ in deliveries])
        for frame, (_, connections) in zip(frames, deliveries, strict=True):
            if frame is not None:
                for connection in connections:
                    connection.enqueue_event(frame)
