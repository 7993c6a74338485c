"""Errors that the API reports to its callers."""

from datetime import datetime
from math import ceil
from typing import Any, ClassVar

from pydantic import BaseModel

from behalfly.core.dates import get_now


class FieldError(BaseModel):
    field: str
    detail: str


class ErrorResponse(BaseModel):
    """`code` is stable and selects the app's message; `detail` is for programmers."""

    code: str
    detail: str
    fields: list[FieldError] = []


class ApiError(Exception):
    """Ends the request, rolls its transaction back and adds `extra` to the response body."""

    status_code: ClassVar[int]

    def __init__(self, code: str, detail: str, **extra: Any) -> None:
        super().__init__(detail)
        self.code = code
        self.detail = detail
        self.extra = extra
        self.headers: dict[str, str] = {}


class UnauthorizedError(ApiError):
    status_code = 401

    def __init__(self, code: str, detail: str) -> None:
        super().__init__(code, detail)
        self.headers["WWW-Authenticate"] = "Bearer"


class ForbiddenError(ApiError):
    status_code = 403


class NotFoundError(ApiError):
    status_code = 404

    def __init__(self, detail: str) -> None:
        super().__init__("not_found", detail)


class ConflictError(ApiError):
    status_code = 409


class ContentTooLargeError(ApiError):
    status_code = 413


class UnsupportedMediaTypeError(ApiError):
    status_code = 415


class InvalidFieldError(ApiError):
    """A value that its schema accepts and a rule rejects. `field` is the name in the request."""

    status_code = 422

    def __init__(self, field: str, detail: str, code: str = "invalid_input", **extra: Any) -> None:
        fields = [FieldError(field=field, detail=detail)]
        super().__init__(code, f"{field}: {detail}", fields=fields, **extra)


class RetryLaterError(ApiError):
    def __init__(self, code: str, detail: str, retry_at: datetime) -> None:
        super().__init__(code, detail)
        self.headers["Retry-After"] = str(max(1, ceil((retry_at - get_now()).total_seconds())))


class LockedError(RetryLaterError):
    status_code = 423


class TooManyRequestsError(RetryLaterError):
    status_code = 429
