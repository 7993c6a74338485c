import asyncio
import json
from dataclasses import replace
from datetime import timedelta
from uuid import uuid4

import pytest

from behalfly.rate_limits.service import RateLimit
from behalfly.realtime import admission, connection, hub, protocol
from tests.support.sockets import TIMEOUT_SECONDS, connect_socket


async def test_ping_is_answered(client, open_socket):
    socket = await open_socket(client)

    await socket.send_frame(type="ping")

    assert (await socket.receive_frame())["type"] == "pong"


async def test_socket_that_waits_for_admission_gets_heartbeats(app, base_url, client, sign_in):
    async with connect_socket(base_url) as socket:
        async with app.state.hub.admission_lock:
            await socket.send_frame(type="auth", token=(await sign_in(client)).access_token)
            await socket.send_frame(type="ping")
            frames = [await socket.receive_frame() for _ in range(2)]
        frames.append(await socket.receive_frame())

    assert [frame["type"] for frame in frames] == ["pong", "pong", "ready"]


@pytest.mark.parametrize(
    ("frame", "expected_code"),
    [
        (json.dumps({"type": "auth", "token": "invalid"}), 4401),
        (json.dumps({"type": "ping"}), 1008),
        ("not json", 1008),
        (b"\x00", 1008),
        ("x" * 4097, 1009),
    ],
    ids=["invalid token", "no token", "not json", "binary", "oversized"],
)
async def test_invalid_first_frame_closes_the_socket(base_url, frame, expected_code):
    async with connect_socket(base_url) as socket:
        await socket.send(frame)

        assert await socket.receive_close_code() == expected_code


async def test_token_of_a_revoked_session_is_refused(base_url, client, sign_in, anonymous_api):
    tokens = await sign_in(client)
    await anonymous_api.post("/auth/logout", json={"refreshToken": tokens.refresh_token})

    async with connect_socket(base_url) as socket:
        await socket.send_frame(type="auth", token=tokens.access_token)

        assert await socket.receive_close_code() == 4401


async def test_socket_without_a_first_frame_times_out(base_url, monkeypatch):
    monkeypatch.setattr(protocol, "AUTH_TIMEOUT_SECONDS", 0.01)

    async with connect_socket(base_url) as socket:
        assert await socket.receive_close_code() == 4408


async def test_unauthenticated_sockets_are_limited_per_address(base_url, monkeypatch):
    monkeypatch.setattr(hub, "MAX_UNAUTHENTICATED_SOCKETS_PER_ADDRESS", 1)

    async with connect_socket(base_url), connect_socket(base_url) as excess_socket:
        assert await excess_socket.receive_close_code() == 4429


async def test_authenticated_sockets_do_not_count_for_their_address(
    client, open_socket, drain_events, monkeypatch
):
    monkeypatch.setattr(hub, "MAX_UNAUTHENTICATED_SOCKETS_PER_ADDRESS", 1)
    await open_socket(client)

    assert await drain_events(await open_socket(client), "ready")


async def test_unauthenticated_sockets_are_limited_across_instances(
    base_url, second_base_url, monkeypatch
):
    monkeypatch.setattr(protocol, "AUTH_GRACE_SECONDS", 0)
    monkeypatch.setattr(protocol, "UNCOUNTED_SOCKETS_PER_ADDRESS", 0)
    monkeypatch.setattr(
        protocol, "UNAUTHENTICATED_LIMIT", RateLimit(str(uuid4()), 1, timedelta(minutes=1))
    )

    async with connect_socket(base_url) as first, connect_socket(second_base_url) as second:
        closings = [asyncio.create_task(socket.receive_close_code()) for socket in (first, second)]
        await asyncio.wait(closings, return_when=asyncio.FIRST_COMPLETED)

    assert sorted(await asyncio.gather(*closings)) == [1000, 4429]


async def test_single_late_socket_does_not_count_toward_the_shared_limit(base_url, monkeypatch):
    monkeypatch.setattr(protocol, "AUTH_GRACE_SECONDS", 0)
    monkeypatch.setattr(protocol, "AUTH_TIMEOUT_SECONDS", 0.3)
    monkeypatch.setattr(
        protocol, "UNAUTHENTICATED_LIMIT", RateLimit(str(uuid4()), 0, timedelta(minutes=1))
    )

    async with connect_socket(base_url) as socket:
        assert await socket.receive_close_code() == 4408


async def test_excess_socket_on_another_instance_closes_only_the_oldest(
    client, open_socket, second_base_url, drain_events, monkeypatch
):
    monkeypatch.setattr(connection, "MAX_SOCKETS_PER_USER", 2)
    oldest_socket, newer_socket = [await open_socket(client) for _ in range(2)]

    await open_socket(client, second_base_url)

    assert await oldest_socket.receive_close_code() == 4429
    assert await drain_events(newer_socket, "ready")


async def test_connection_rate_is_limited_across_instances(
    client, open_socket, second_base_url, sign_in, monkeypatch
):
    monkeypatch.setattr(
        admission, "CONNECTION_LIMIT", replace(admission.CONNECTION_LIMIT, max_count=1)
    )
    await open_socket(client)

    async with connect_socket(second_base_url) as socket:
        await socket.send_frame(type="auth", token=(await sign_in(client)).access_token)

        assert await socket.receive_close_code() == 4429


async def test_revoked_token_does_not_count_toward_the_connection_rate(
    base_url, client, sign_in, anonymous_api, open_socket, drain_events, monkeypatch
):
    monkeypatch.setattr(
        admission, "CONNECTION_LIMIT", replace(admission.CONNECTION_LIMIT, max_count=1)
    )
    tokens = await sign_in(client)
    await anonymous_api.post("/auth/logout", json={"refreshToken": tokens.refresh_token})
    async with connect_socket(base_url) as socket:
        await socket.send_frame(type="auth", token=tokens.access_token)
        await socket.receive_close_code()

    assert await drain_events(await open_socket(client), "ready")


async def test_socket_that_never_reads_is_dropped(app, client, open_socket):
    socket = await open_socket(client)
    socket.transport.pause_reading()
    frame = json.dumps([uuid4().hex for _ in range(1000)])

    async with asyncio.timeout(TIMEOUT_SECONDS):
        while connections := app.state.hub.get_connections([client.id]):
            connections[0].enqueue_frame(frame)
            await asyncio.sleep(0)

    socket.transport.resume_reading()
    assert await socket.receive_close_code() in {1006, 1013}
