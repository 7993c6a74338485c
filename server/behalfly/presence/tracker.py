"""Presence as a lease.

Every API process renews `last_seen_at` for the users whose sockets it holds, and any process marks
a user offline once that time is OFFLINE_DELAY old. So no process needs to know about a user's other
devices, and the users of a killed process go offline too.
"""

import asyncio
from contextlib import suppress
from datetime import timedelta
from uuid import UUID

import structlog

from behalfly.core.database import SessionFactory
from behalfly.core.dates import get_now
from behalfly.presence.service import mark_expired_users_offline, mark_users_seen
from behalfly.realtime.hub import SocketHub

RENEWAL_INTERVAL = timedelta(seconds=10)
EXPIRY_CHECK_INTERVAL_SECONDS = 1
# When many sockets connect at once, those within this interval share one transaction.
BATCH_INTERVAL_SECONDS = 0.2

logger = structlog.get_logger()


async def track_presence(hub: SocketHub, session_factory: SessionFactory) -> None:
    recorded_ids: set[UUID] = set()
    renewed_at = get_now()
    while True:
        with suppress(TimeoutError):
            async with asyncio.timeout(EXPIRY_CHECK_INTERVAL_SECONDS):
                await hub.connections_changed.wait()
        hub.connections_changed.clear()

        connected_ids = hub.get_connected_user_ids()
        # A user who has just disconnected is renewed once more, which starts the delay now.
        seen_ids = connected_ids ^ recorded_ids
        # The absolute value covers a clock that is set back.
        if abs(get_now() - renewed_at) >= RENEWAL_INTERVAL:
            seen_ids |= connected_ids
            renewed_at = get_now()
        try:
            async with session_factory.begin() as session:
                if seen_ids:
                    await mark_users_seen(session, seen_ids)
                await mark_expired_users_offline(session)
            recorded_ids = connected_ids
        except Exception:
            logger.exception("presence_update_failed")
        await asyncio.sleep(BATCH_INTERVAL_SECONDS)
