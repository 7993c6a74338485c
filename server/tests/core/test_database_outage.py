"""An API instance that reaches the test database through a proxy which the tests interrupt."""

import asyncio
import time
from contextlib import suppress

import pytest
from sqlalchemy import event, make_url, select

from behalfly.app import create_app
from behalfly.core import database_monitor
from behalfly.core.database import create_engine
from dev.serving import bind_free_port, serve_app
from tests.support.sockets import TIMEOUT_SECONDS


class DatabaseProxy:
    def __init__(self, target_url):
        self.target_url = target_url
        self.is_stopped = False
        self.is_suspended = False
        self.writers = []

    async def handle_connection(self, reader, writer):
        if self.is_stopped:
            writer.close()
            return
        self.writers.append(writer)
        target_reader, target_writer = await asyncio.open_connection(
            self.target_url.host, self.target_url.port or 5432
        )
        await asyncio.gather(
            self.forward_data(reader, target_writer), self.forward_data(target_reader, writer)
        )

    async def forward_data(self, reader, writer):
        with suppress(ConnectionError):
            while data := await reader.read(65536):
                if not self.is_suspended:
                    writer.write(data)
        writer.close()

    def stop(self):
        self.is_stopped = True
        for writer in self.writers:
            writer.transport.abort()


@pytest.fixture
def proxy(database_url):
    return DatabaseProxy(make_url(database_url))


@pytest.fixture
async def instance_url(proxy, settings, gateways):
    async with await asyncio.start_server(proxy.handle_connection, "127.0.0.1") as proxy_server:
        proxy_url = proxy.target_url.set(
            host="127.0.0.1", port=proxy_server.sockets[0].getsockname()[1]
        )
        changes = {"database_url": proxy_url.render_as_string(hide_password=False)}
        server_socket, url = bind_free_port()
        async with serve_app(
            create_app(settings.model_copy(update=changes), gateways), server_socket
        ):
            yield url


@pytest.fixture
async def api(client, create_api, instance_url):
    api = await create_api(client, instance_url)
    (await api.get("/me")).raise_for_status()
    return api


@pytest.mark.parametrize("path", ["/me", "/health"])
async def test_request_during_an_outage_returns_503(api, proxy, path):
    proxy.stop()

    response = await api.get(path)

    assert (response.status_code, response.json()["code"]) == (503, "service_unavailable")


async def test_session_survives_an_outage(api, proxy, client, sign_in):
    body = {"refreshToken": (await sign_in(client)).refresh_token}
    proxy.stop()
    assert (await api.post("/auth/refresh", json=body)).status_code == 503

    proxy.is_stopped = False

    assert (await api.post("/auth/refresh", json=body)).status_code == 200


async def test_socket_is_closed_and_can_resubscribe_after_an_outage(
    proxy, instance_url, client, open_socket, drain_events
):
    socket = await open_socket(client, instance_url)
    proxy.stop()
    assert await socket.receive_close_code() == 1013

    proxy.is_stopped = False

    assert await drain_events(await open_socket(client, instance_url), "ready")


async def test_request_to_a_suspended_database_returns_503(api, proxy, monkeypatch):
    monkeypatch.setattr(database_monitor, "PROBE_TIMEOUT_SECONDS", 0.1)
    proxy.is_suspended = True

    response = await api.get("/me", timeout=TIMEOUT_SECONDS)

    assert response.status_code == 503


async def test_slow_event_loop_is_not_mistaken_for_a_suspended_database(database_url, monkeypatch):
    monkeypatch.setattr(database_monitor, "PROBE_TIMEOUT_SECONDS", 0.5)
    engine = create_engine(database_url)
    is_answered = asyncio.Event()

    @event.listens_for(engine.sync_engine, "before_execute", once=True)
    def block_event_loop(*arguments):
        asyncio.get_running_loop().call_soon(time.sleep, 0.6)

    event.listen(engine.sync_engine, "after_execute", lambda *arguments: is_answered.set())
    monitor_task = asyncio.create_task(database_monitor.DatabaseMonitor(engine).run())
    try:
        async with engine.connect() as connection, asyncio.timeout(TIMEOUT_SECONDS):
            await is_answered.wait()

            assert await connection.scalar(select(1)) == 1
    finally:
        monitor_task.cancel()
        await asyncio.wait([monitor_task])
        await engine.dispose()
