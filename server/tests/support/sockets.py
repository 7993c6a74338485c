"""A realtime client for tests."""

import asyncio
import json
from contextlib import AsyncExitStack

import pytest
from websockets.asyncio.client import ClientConnection, connect

from behalfly.realtime.events import Ready
from behalfly.realtime.publishing import publish_to_users

TIMEOUT_SECONDS = 15


class RealtimeSocket(ClientConnection):
    async def send_frame(self, **frame):
        await self.send(json.dumps(frame))

    async def receive_frame(self):
        async with asyncio.timeout(TIMEOUT_SECONDS):
            return json.loads(await self.recv())

    async def receive_until(self, event_type):
        """Return the frames up to and including the next one of `event_type`."""
        frames = [await self.receive_frame()]
        while frames[-1]["type"] != event_type:
            frames.append(await self.receive_frame())
        return frames

    async def receive_event(self, event_type):
        return (await self.receive_until(event_type))[-1]

    async def receive_close_code(self):
        async with asyncio.timeout(TIMEOUT_SECONDS):
            await self.wait_closed()
        return self.close_code


def connect_socket(base_url):
    url = f"{base_url.replace('http', 'ws', 1)}/ws"
    return connect(
        url, create_connection=RealtimeSocket, proxy=None, max_queue=None, compression=None
    )


@pytest.fixture
async def open_socket(base_url, sign_in):
    async with AsyncExitStack() as stack:

        async def open_ready_socket(user, base_url=base_url, access_token=None):
            socket = await stack.enter_async_context(connect_socket(base_url))
            socket.user_id = user.id
            token = access_token or (await sign_in(user)).access_token
            await socket.send_frame(type="auth", token=token)
            await socket.receive_event("ready")
            return socket

        yield open_ready_socket


@pytest.fixture(scope="session")
def drain_events(session_factory):
    """Return a socket's unread events of one type. An empty list proves that none was sent."""

    async def drain(socket, event_type):
        # Events arrive in commit order, so this marker follows every earlier event.
        async with session_factory.begin() as session:
            await publish_to_users(session, [socket.user_id], Ready())
        frames = await socket.receive_until("ready")
        return [frame for frame in frames if frame["type"] == event_type]

    return drain
