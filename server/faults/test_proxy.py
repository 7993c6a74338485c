import asyncio

from websockets.protocol import State

APP_HEARTBEAT_INTERVAL_SECONDS = 20


async def test_socket_stays_open_between_heartbeats(deployment, sign_in_pair):
    client, _ = await sign_in_pair()

    async with client.open_socket(deployment.base_url, ssl=deployment.tls_context) as socket:
        await asyncio.sleep(APP_HEARTBEAT_INTERVAL_SECONDS)

        assert socket.state is State.OPEN
