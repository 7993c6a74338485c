import asyncio
import json
from contextlib import suppress

from websockets.exceptions import ConnectionClosed

from behalfly.realtime.connection import MAX_QUEUED_FRAME_COUNT
from dev.processes import WAIT_TIMEOUT_SECONDS
from faults.invariants import assert_recovered

LARGEST_TEXT = "😀" * 4000
SENDER_COUNT = 4
# This many frames of 16 KB overflow the kernel's socket buffers. The rest overflow the API's queue.
LARGE_MESSAGE_COUNT = 700
MESSAGE_COUNT = LARGE_MESSAGE_COUNT + MAX_QUEUED_FRAME_COUNT


async def count_frames_until_closed(socket):
    frame_count = 0
    with suppress(ConnectionClosed):
        while await asyncio.wait_for(socket.recv(), WAIT_TIMEOUT_SECONDS):
            frame_count += 1
    return frame_count


async def test_socket_that_never_reads_is_dropped_and_blocks_nobody(
    deployment, workload, sign_in_pair
):
    client, recruiter = await sign_in_pair(has_push_tokens=False)

    async def send_messages():
        for index in range(0, MESSAGE_COUNT, SENDER_COUNT):
            await recruiter.send_message(text=LARGEST_TEXT if index < LARGE_MESSAGE_COUNT else "Hi")

    # It bypasses the proxy, whose buffers would hide it from the API for longer.
    api_url = f"http://127.0.0.1:{deployment.apis[0].port}"
    async with client.open_socket(api_url, ping_interval=None) as socket:
        assert json.loads(await socket.recv())["type"] == "ready"
        socket.transport.pause_reading()

        await asyncio.gather(*(send_messages() for _ in range(SENDER_COUNT)))
        await assert_recovered(deployment, workload)

        socket.transport.resume_reading()
        assert await count_frames_until_closed(socket) < MESSAGE_COUNT
