"""The application factory."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress

import structlog
from fastapi import FastAPI

from behalfly.api import create_api
from behalfly.chat.events import MESSAGE_EVENT_TYPES, load_message_frames
from behalfly.core.database import create_engine, create_session_factory
from behalfly.core.database_monitor import DatabaseMonitor
from behalfly.core.settings import Settings
from behalfly.gateways import Gateways
from behalfly.presence.tracker import track_presence
from behalfly.realtime.admission import SocketAdmission
from behalfly.realtime.checkpoints import create_checkpoints_periodically
from behalfly.realtime.frames import FrameLoader
from behalfly.realtime.hub import SocketHub
from behalfly.realtime.listener import Listener

# The listener and the monitor each hold one.
BACKGROUND_CONNECTION_COUNT = 2
LISTENER_STARTUP_TIMEOUT_SECONDS = 1

logger = structlog.get_logger()


def create_app(settings: Settings, gateways: Gateways) -> FastAPI:
    # Changing a connection's isolation level costs time, so the default is that of most requests.
    engine = create_engine(
        settings.database_url,
        settings.database_pool_size + BACKGROUND_CONNECTION_COUNT,
        isolation_level="AUTOCOMMIT",
        skip_autocommit_rollback=True,
    )
    session_factory = create_session_factory(
        engine.execution_options(isolation_level="READ COMMITTED")
    )
    hub = SocketHub()
    message_loader = FrameLoader(MESSAGE_EVENT_TYPES, load_message_frames)

    @asynccontextmanager
    async def run_background_tasks(app: FastAPI) -> AsyncIterator[None]:
        async with asyncio.TaskGroup() as task_group:
            tasks = [
                task_group.create_task(Listener(engine, hub, message_loader).run()),
                task_group.create_task(DatabaseMonitor(engine).run()),
                task_group.create_task(track_presence(hub, session_factory)),
                task_group.create_task(create_checkpoints_periodically(hub, session_factory)),
            ]
            # The handshakes of thousands of waiting apps could time out the listener's connection.
            with suppress(TimeoutError):
                await asyncio.wait_for(hub.listening.wait(), LISTENER_STARTUP_TIMEOUT_SECONDS)
            logger.info("api_started")
            yield
            for task in tasks:
                task.cancel()
        await engine.dispose()

    app = create_api(run_background_tasks)
    app.state.settings = settings
    app.state.gateways = gateways
    app.state.session_factory = session_factory
    app.state.autocommit_session_factory = create_session_factory(engine)
    app.state.hub = hub
    app.state.socket_admission = SocketAdmission(engine, hub, message_loader)
    return app
