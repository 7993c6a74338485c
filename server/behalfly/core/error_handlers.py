"""Conversion of exceptions to `{code, detail}` responses."""

from collections.abc import Mapping
from typing import Any

import structlog
from fastapi import Request
from fastapi.encoders import jsonable_encoder
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from pydantic.alias_generators import to_camel
from starlette.exceptions import HTTPException
from starlette.requests import ClientDisconnect

from behalfly.core.database import DATABASE_OUTAGE_ERRORS
from behalfly.core.errors import ApiError, FieldError
from behalfly.core.logs import describe_exception

MAX_REPORTED_FIELD_COUNT = 20
HTTP_ERROR_CODES = {404: "not_found", 405: "method_not_allowed", 413: "content_too_large"}

logger = structlog.get_logger()


def create_error_response(
    status_code: int, code: str, detail: str, headers: Mapping[str, str] | None = None, **extra: Any
) -> JSONResponse:
    extra_fields = {to_camel(name): jsonable_encoder(value) for name, value in extra.items()}
    return JSONResponse({"code": code, "detail": detail, **extra_fields}, status_code, headers)


async def handle_api_error(request: Request, error: ApiError) -> JSONResponse:
    return create_error_response(
        error.status_code, error.code, error.detail, error.headers, **error.extra
    )


def to_field_error(error: Mapping[str, Any]) -> FieldError:
    source, *path = error["loc"]
    # The path of a JSON syntax error is a character offset, not a field.
    has_field = path and isinstance(path[0], str)
    return FieldError(field=".".join(map(str, path)) if has_field else source, detail=error["msg"])


async def handle_validation_error(request: Request, error: RequestValidationError) -> JSONResponse:
    fields = [to_field_error(item) for item in error.errors()[:MAX_REPORTED_FIELD_COUNT]]
    detail = "; ".join(f"{item.field}: {item.detail}" for item in fields)
    return create_error_response(422, "invalid_input", detail, fields=fields)


async def handle_http_exception(request: Request, error: HTTPException) -> JSONResponse:
    code = HTTP_ERROR_CODES.get(error.status_code, "bad_request")
    return create_error_response(error.status_code, code, error.detail, error.headers)


async def handle_disconnect(request: Request, error: ClientDisconnect) -> JSONResponse:
    return create_error_response(400, "bad_request", "Connection closed during the request body")


async def handle_outage(request: Request, error: Exception) -> JSONResponse:
    logger.warning("service_unavailable", error=describe_exception(error))
    return create_error_response(
        503, "service_unavailable", "A backing service is unavailable", {"Retry-After": "2"}
    )


EXCEPTION_HANDLERS: dict[Any, Any] = {
    **dict.fromkeys(DATABASE_OUTAGE_ERRORS, handle_outage),
    ApiError: handle_api_error,
    RequestValidationError: handle_validation_error,
    ClientDisconnect: handle_disconnect,
    HTTPException: handle_http_exception,
}
