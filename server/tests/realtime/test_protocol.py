import asyncio
import json
from dataclasses import replace
from uuid import uuid4

import pytest

from behalfly.realtime import hub, protocol
from tests.support.sockets import TIMEOUT_SECONDS, connect_socket


async def test_ping_is_answered(client, open_socket):
    socket = await open_socket(client)

    await socket.send_frame(type="ping")

    assert await socket.receive_event("pong") == {"type": "pong"}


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


async def test_excess_socket_of_a_user_closes_the_oldest(client, open_socket, monkeypatch):
    monkeypatch.setattr(hub, "MAX_SOCKETS_PER_USER", 2)

    oldest_socket, *_ = [await open_socket(client) for _ in range(3)]

    assert await oldest_socket.receive_close_code() == 4429


async def test_connection_rate_is_limited_across_instances(
    client, open_socket, second_base_url, sign_in, monkeypatch
):
    monkeypatch.setattr(
        protocol, "CONNECTION_LIMIT", replace(protocol.CONNECTION_LIMIT, max_count=1)
    )
    await open_socket(client)

    async with connect_socket(second_base_url) as socket:
        await socket.send_frame(type="auth", token=(await sign_in(client)).access_token)

        assert await socket.receive_close_code() == 4429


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
