import asyncio
import time
from contextlib import suppress

from fastapi import APIRouter, WebSocket, WebSocketDisconnect

from behalfly.core.database import DATABASE_OUTAGE_ERRORS
from behalfly.core.errors import TooManyRequestsError, UnauthorizedError
from behalfly.core.middleware import log_completion
from behalfly.rate_limits.dependencies import RemoteAddress
from behalfly.realtime.connection import CloseCode, SocketCloseError
from behalfly.realtime.protocol import serve_socket

CLOSE_TIMEOUT_SECONDS = 1

router = APIRouter(tags=["realtime"])


async def serve_and_close(websocket: WebSocket, address: str) -> int:
    """Return the code with which either side closed the socket."""
    try:
        close_code = await serve_socket(websocket, address)
    except WebSocketDisconnect as error:
        return error.code
    except SocketCloseError as error:
        close_code = error.code
    except UnauthorizedError:
        close_code = CloseCode.UNAUTHORIZED
    except TooManyRequestsError:
        close_code = CloseCode.TOO_MANY_SOCKETS
    except TimeoutError:
        close_code = CloseCode.TIMEOUT
    except DATABASE_OUTAGE_ERRORS:
        close_code = CloseCode.TRY_AGAIN_LATER
    # The close frame cannot be written to a peer that does not read.
    with suppress(TimeoutError, WebSocketDisconnect):
        async with asyncio.timeout(CLOSE_TIMEOUT_SECONDS):
            await websocket.close(close_code, close_code.name.lower())
    return close_code


@router.websocket("/ws")
async def open_socket(websocket: WebSocket, address: RemoteAddress) -> None:
    start_time = time.perf_counter()
    await websocket.accept()
    close_code = await serve_and_close(websocket, address)
    log_completion("socket", websocket.scope, start_time, close_code=int(close_code))
