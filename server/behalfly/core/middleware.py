"""ASGI middleware."""

import secrets
import time

import structlog
from starlette.datastructures import MutableHeaders
from starlette.middleware.body_limit import MAX_BODY_SIZE_SCOPE_KEY, RequestBodyLimitMiddleware
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from behalfly.core.error_handlers import create_error_response

# An upload route raises this limit with `max_body_size`.
MAX_BODY_SIZE = 256 * 1024
JSON_HEADER = (b"content-type", b"application/json")

logger = structlog.get_logger()


def log_completion(event: str, scope: Scope, start_time: float, **fields: object) -> None:
    logger.info(
        event,
        # The template, because a path or a query can hold a token or a user's text.
        route=getattr(scope.get("route"), "path", None),
        **fields,
        user_id=scope.get("state", {}).get("user_id"),
        duration_ms=round((time.perf_counter() - start_time) * 1000, 1),
    )


class RequestLogMiddleware:
    """Gives each request an id, logs its outcome, and answers 500 to an unhandled exception."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        request_id = secrets.token_hex(8)
        if scope["type"] != "lifespan":
            structlog.contextvars.bind_contextvars(request_id=request_id)
        if scope["type"] != "http":
            return await self.app(scope, receive, send)

        start_time = time.perf_counter()
        status_code = None

        async def send_with_request_id(message: Message) -> None:
            nonlocal status_code
            if message["type"] == "http.response.start":
                status_code = message["status"]
                message["headers"] = [*message["headers"], (b"x-request-id", request_id.encode())]
            await send(message)

        try:
            await self.app(scope, receive, send_with_request_id)
        except Exception:
            logger.exception("unhandled_exception")
            if status_code is None:
                detail = f"Unhandled exception: request_id={request_id}"
                response = create_error_response(500, "internal_error", detail)
                await response(scope, receive, send_with_request_id)
        finally:
            log_completion("request", scope, start_time, method=scope["method"], status=status_code)


class BodyLimitMiddleware:
    """Starlette's body limit, with its plain-text 413 replaced by the API's error body."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = RequestBodyLimitMiddleware(app, MAX_BODY_SIZE)

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            return await self.app(scope, receive, send)

        is_replaced = False

        async def send_with_json_error(message: Message) -> None:
            nonlocal is_replaced
            if message.get("status") == 413 and JSON_HEADER not in message["headers"]:
                is_replaced = True
                detail = f"Request body is too large: max_size={scope[MAX_BODY_SIZE_SCOPE_KEY]}"
                await create_error_response(413, "content_too_large", detail)(scope, receive, send)
            elif not is_replaced:
                await send(message)

        await self.app(scope, receive, send_with_json_error)


class NoStoreMiddleware:
    """Keeps responses out of a phone's HTTP cache, which sign-out does not clear."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        async def send_with_cache_control(message: Message) -> None:
            if message["type"] == "http.response.start":
                MutableHeaders(scope=message).setdefault("Cache-Control", "no-store")
            await send(message)

        await self.app(scope, receive, send_with_cache_control)
