"""A Uvicorn server on a free loopback port, inside the caller's event loop."""

import asyncio
import socket
from collections.abc import AsyncIterator, Generator
from contextlib import asynccontextmanager, contextmanager

import uvicorn
from fastapi import FastAPI


class EmbeddedServer(uvicorn.Server):
    @contextmanager
    def capture_signals(self) -> Generator[None]:
        """Leave signal handling to the enclosing program."""
        yield


def bind_free_port() -> tuple[socket.socket, str]:
    """Return a listening socket and its base URL."""
    server_socket = socket.create_server(("127.0.0.1", 0))
    # Accepted sockets inherit this option. Without it, each response waits 40 ms for an ACK.
    server_socket.setsockopt(socket.IPPROTO_TCP, socket.TCP_NODELAY, 1)
    return server_socket, f"http://127.0.0.1:{server_socket.getsockname()[1]}"


@asynccontextmanager
async def serve_app(app: FastAPI, server_socket: socket.socket) -> AsyncIterator[None]:
    # The long keep-alive prevents the server from closing a connection as a test reuses it.
    config = uvicorn.Config(
        app, log_config=None, timeout_keep_alive=3600, timeout_graceful_shutdown=2
    )
    server = EmbeddedServer(config)
    task = asyncio.create_task(server.serve([server_socket]))
    while not server.started:
        done, _ = await asyncio.wait([task], timeout=0.01)
        if done:
            raise RuntimeError("Uvicorn exited during startup") from task.exception()
    try:
        yield
    finally:
        server.should_exit = True
        await task
