"""The exchange on one socket: an auth frame, `ready`, then events and heartbeats."""

import asyncio
from contextlib import ExitStack, suppress
from datetime import timedelta
from typing import Any, TypeVar
from uuid import UUID

from fastapi import WebSocket, WebSocketDisconnect
from pydantic import ValidationError

from behalfly.auth.tokens import decode_access_token
from behalfly.core.schemas import Schema
from behalfly.rate_limits.service import RateLimit, enforce_rate_limit
from behalfly.realtime.admission import SocketAdmission
from behalfly.realtime.connection import CloseCode, Connection, SocketCloseError
from behalfly.realtime.events import Pong
from behalfly.realtime.hub import MAX_UNAUTHENTICATED_SOCKETS_PER_ADDRESS, SocketHub
from behalfly.realtime.schemas import AuthFrame, PingFrame

MAX_FRAME_LENGTH = 4096
AUTH_GRACE_SECONDS = 1
AUTH_TIMEOUT_SECONDS = 10
UNCOUNTED_SOCKETS_PER_ADDRESS = 10
UNAUTHENTICATED_LIMIT = RateLimit(
    "unauthenticated_sockets_per_address",
    MAX_UNAUTHENTICATED_SOCKETS_PER_ADDRESS,
    timedelta(seconds=AUTH_TIMEOUT_SECONDS),
)

FrameT = TypeVar("FrameT", bound=Schema)


async def receive_frame(websocket: WebSocket, frame_class: type[FrameT]) -> FrameT:
    message = await websocket.receive()
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect(message["code"])
    text = message.get("text") or ""
    if len(text) > MAX_FRAME_LENGTH:
        raise SocketCloseError(CloseCode.FRAME_TOO_LARGE)
    try:
        return frame_class.model_validate_json(text)
    except ValidationError as error:
        raise SocketCloseError(CloseCode.INVALID_FRAME) from error


async def receive_auth_frame(
    websocket: WebSocket, remote_address: str, socket_count: int
) -> AuthFrame:
    """Receive the first frame. `socket_count` is the address's unauthenticated sockets.

    The shared limit costs a query, and under load every frame is late. So a socket counts toward
    it only if its frame is late and its address has many others.
    """
    if socket_count <= UNCOUNTED_SOCKETS_PER_ADDRESS:
        return await receive_frame(websocket, AuthFrame)
    with suppress(TimeoutError):
        async with asyncio.timeout(AUTH_GRACE_SECONDS):
            return await receive_frame(websocket, AuthFrame)
    async with websocket.app.state.session_factory.begin() as session:
        await enforce_rate_limit(session, UNAUTHENTICATED_LIMIT, remote_address)
    return await receive_frame(websocket, AuthFrame)


async def answer_pings(websocket: WebSocket, connection: Connection) -> None:
    hub: SocketHub = websocket.app.state.hub
    while True:
        await receive_frame(websocket, PingFrame)
        # Before `ready`, a newer checkpoint would hide the events that the app has missed.
        pong = Pong(**dict(hub.get_socket_status())) if connection.is_ready else Pong()
        connection.enqueue_frame(pong.model_dump_json())


async def send_queued_frames(websocket: WebSocket, connection: Connection) -> None:
    while True:
        await websocket.send_text(await connection.frames.get())


async def exchange_frames(
    websocket: WebSocket, connection: Connection, checkpoint_id: UUID | None
) -> CloseCode:
    hub: SocketHub = websocket.app.state.hub
    admission: SocketAdmission = websocket.app.state.socket_admission
    tasks = [
        asyncio.create_task(send_queued_frames(websocket, connection)),
        asyncio.create_task(answer_pings(websocket, connection)),
    ]
    futures: list[asyncio.Future[Any]] = [*tasks, connection.close_code]
    if hub.admission_lock.locked():
        # A pong makes the app wait with heartbeats instead of timing out.
        connection.enqueue_frame(Pong().model_dump_json())
    try:
        with ExitStack() as registration:
            # An app refetches after `ready`. One admission at a time, through the same pool as
            # those requests, keeps a mass reconnection from queueing them past their timeout.
            async with hub.admission_lock:
                if not any(future.done() for future in futures):
                    registration.enter_context(hub.register_connection(connection))
                    await admission.admit_connection(connection, checkpoint_id)
            await asyncio.wait(futures, return_when=asyncio.FIRST_COMPLETED)
    finally:
        for task in tasks:
            task.cancel()
    for result in await asyncio.gather(*tasks, return_exceptions=True):
        if isinstance(result, Exception):
            raise result
    return connection.close_code.result()


async def serve_socket(websocket: WebSocket, remote_address: str) -> CloseCode:
    """Serve an accepted socket, and return the code with which to close it."""
    state = websocket.app.state
    hub: SocketHub = state.hub
    with hub.count_unauthenticated_socket(remote_address) as socket_count:
        async with asyncio.timeout(AUTH_TIMEOUT_SECONDS):
            auth_frame = await receive_auth_frame(websocket, remote_address, socket_count)
            connection = Connection(decode_access_token(state.settings, auth_frame.token))
            await hub.listening.wait()

    websocket.state.user_id = connection.claims.user_id
    return await exchange_frames(websocket, connection, auth_frame.checkpoint_id)
