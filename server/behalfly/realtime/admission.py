"""The steps between a socket's auth frame and `ready`.

Every open app takes them at once after a restart, so the checks are a single prebuilt statement.
"""

from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import Select, Text, Uuid, bindparam, case, cast, func, select
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncEngine

from behalfly.auth.sessions import SELECT_SESSION_USER, RevokedSessionError
from behalfly.rate_limits.service import RateLimit, build_count_statement, check_request_count
from behalfly.realtime.checkpoints import select_events_since
from behalfly.realtime.connection import Connection
from behalfly.realtime.events import Pong, Ready
from behalfly.realtime.frames import FrameLoader, PublishedEvent
from behalfly.realtime.hub import SocketHub
from behalfly.realtime.publishing import OPENING_CHANNEL, SocketOpening

CONNECTION_LIMIT = RateLimit("socket_connections_per_user", 120, timedelta(minutes=1))
MAX_REPLAYED_EVENT_COUNT = 200


def build_check_statement() -> Select[bool, int, datetime, list[PublishedEvent] | None, None]:
    """Build the statement that authorizes, counts and publishes the opening of a socket."""
    user_id = bindparam("user_id", type_=Uuid)
    has_session = SELECT_SESSION_USER.exists()
    # The holder of a revoked token must not use up the user's limit.
    rate_key = case((has_session, cast(user_id, Text)), else_="")
    rate = build_count_statement(CONNECTION_LIMIT.name, CONNECTION_LIMIT.window, rate_key).cte()
    missed_events = select_events_since(
        bindparam("checkpoint_id", type_=Uuid), user_id, limit=MAX_REPLAYED_EVENT_COUNT + 1
    )
    publication = select(func.pg_notify(OPENING_CHANNEL, bindparam("opening", type_=Text))).where(
        has_session, rate.c.request_count <= bindparam("max_request_count")
    )
    return select(
        has_session,
        rate.c.request_count,
        rate.c.expires_at,
        missed_events.scalar_subquery(),
        publication.scalar_subquery(),
    )


CHECK_SOCKET = build_check_statement()


async def run_checks(
    database: AsyncConnection, connection: Connection, checkpoint_id: UUID | None
) -> list[PublishedEvent] | None:
    """Return the events since the checkpoint, or None if it is unknown. Raise on a refusal."""
    claims = connection.claims
    opening = SocketOpening(user_id=claims.user_id, connection_id=connection.id)
    parameters = {
        "session_id": claims.session_id,
        "user_id": claims.user_id,
        "max_request_count": CONNECTION_LIMIT.max_count,
        "opening": opening.model_dump_json(),
        "checkpoint_id": checkpoint_id,
    }
    result = await database.execute(CHECK_SOCKET, parameters)
    has_session, request_count, window_end, missed_events, _ = result.one()
    if not has_session:
        raise RevokedSessionError(claims.session_id)
    check_request_count(CONNECTION_LIMIT, request_count, window_end)
    return missed_events


@dataclass(frozen=True)
class SocketAdmission:
    engine: AsyncEngine
    hub: SocketHub
    loader: FrameLoader

    async def admit_connection(self, connection: Connection, checkpoint_id: UUID | None) -> None:
        """Send `ready` and, if the app's refetch is delayed, the events that it missed.

        `connection` must be registered in the hub already. Then a concurrent revocation or event
        is either visible to the checks or reaches the connection.
        """
        missed_frames = None
        async with self.engine.connect() as database:
            events = await run_checks(database, connection, checkpoint_id)
            if events is not None and len(events) <= MAX_REPLAYED_EVENT_COUNT:
                reader_id = connection.claims.user_id
                missed_frames = await self.loader.build_frames(database, events, reader_id)

        can_replay = missed_frames is not None and not connection.has_dropped_event
        delay_ms = self.hub.refetch_schedule.reserve_delay_ms() if can_replay else 0
        status = self.hub.get_socket_status()
        ready = Ready(**dict(status), refetch_delay_ms=delay_ms)
        replay_frames = []
        if missed_frames and delay_ms > 0:
            # The new checkpoint comes last, so that an interrupted replay is repeated.
            ready.checkpoint_id = None
            replay_frames = [*filter(None, missed_frames), Pong(**dict(status)).model_dump_json()]
        for frame in (ready.model_dump_json(), *replay_frames):
            connection.enqueue_frame(frame)
        self.hub.mark_ready(connection)
