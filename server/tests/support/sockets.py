"""A realtime client for tests."""

import asyncio
import json

from websockets.asyncio.client import ClientConnection, connect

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


def connect_socket(base_url, **options):
    url = f"{base_url.replace('http', 'ws', 1)}/ws"
    return connect(url, create_connection=RealtimeSocket, proxy=None, max_queue=None, **options)
