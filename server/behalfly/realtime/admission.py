"""The checks between a socket's auth frame and `ready`.

Every open app runs them at once after a restart, so they are a single prebuilt statement.
"""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import Select, Text, Uuid, bindparam, case, cast, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from behalfly.auth.sessions import SELECT_SESSION_USER, RevokedSessionError
from behalfly.rate_limits.service import RateLimit, build_count_statement, check_request_count
from behalfly.realtime.checkpoints import is_checkpoint_current
from behalfly.realtime.connection import Connection
from behalfly.realtime.events import Ready
from behalfly.realtime.hub import SocketHub
from behalfly.realtime.publishing import OPENING_CHANNEL, SocketOpening

CONNECTION_LIMIT = RateLimit("socket_connections_per_user", 120, timedelta(minutes=1))


def build_admission_statement() -> Select[bool, int, datetime, bool, None]:
    """Build the statement that authorizes, counts and publishes the opening of a socket."""
    user_id = bindparam("user_id", type_=Uuid)
    has_session = SELECT_SESSION_USER.exists()
    # The holder of a revoked token must not use up the user's limit.
    rate_key = case((has_session, cast(user_id, Text)), else_="")
    rate = build_count_statement(CONNECTION_LIMIT.name, CONNECTION_LIMIT.window, rate_key).cte()
    publication = select(func.pg_notify(OPENING_CHANNEL, bindparam("opening", type_=Text))).where(
        has_session, rate.c.request_count <= bindparam("max_request_count")
    )
    return select(
        has_session,
        rate.c.request_count,
        rate.c.expires_at,
        is_checkpoint_current(bindparam("checkpoint_id", type_=Uuid), user_id),
        publication.scalar_subquery(),
    )


ADMIT_SOCKET = build_admission_statement()


async def run_checks(
    session: AsyncSession, connection: Connection, checkpoint_id: UUID | None
) -> bool:
    """Return whether `checkpoint_id` is current. Raise if `connection` must be refused."""
    claims = connection.claims
    opening = SocketOpening(user_id=claims.user_id, connection_id=connection.id)
    parameters = {
        "session_id": claims.session_id,
        "user_id": claims.user_id,
        "max_request_count": CONNECTION_LIMIT.max_count,
        "opening": opening.model_dump_json(),
        "checkpoint_id": checkpoint_id,
    }
    result = await session.execute(ADMIT_SOCKET, parameters)
    has_session, request_count, window_end, is_current, _ = result.one()
    if not has_session:
        raise RevokedSessionError(claims.session_id)
    check_request_count(CONNECTION_LIMIT, request_count, window_end)
    return is_current


async def admit_connection(
    session: AsyncSession, hub: SocketHub, connection: Connection, checkpoint_id: UUID | None
) -> None:
    """Send `ready` to `connection`, or raise.

    `connection` must be registered in `hub` already. Then a concurrent revocation or event is
    either visible to the checks or reaches the connection.
    """
    is_current = await run_checks(session, connection, checkpoint_id)
    has_missed_event = not is_current or connection.has_dropped_event
    delay_ms = 0 if has_missed_event else hub.refetch_schedule.reserve_delay_ms()
    ready = Ready(**dict(hub.get_socket_status()), refetch_delay_ms=delay_ms)
    connection.enqueue_frame(ready.model_dump_json())
    hub.mark_ready(connection)
