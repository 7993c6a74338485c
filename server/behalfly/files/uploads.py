"""Reads a multipart upload inside a route.

FastAPI's `UploadFile` parameter reads the whole body before the route authenticates its caller.
An upload route therefore declares no body parameter. It passes `max_body_size` and `openapi_extra`
to its decorator, authorizes the caller and then calls `receive_upload`.
"""

from collections.abc import AsyncIterator, Mapping
from contextlib import asynccontextmanager
from dataclasses import dataclass
from datetime import timedelta
from typing import Any, BinaryIO, TypeVar
from urllib.parse import unquote

from fastapi import Request
from fastapi.exceptions import RequestValidationError
from pydantic import BaseModel, ValidationError
from sqlalchemy.ext.asyncio import AsyncSession
from starlette.datastructures import UploadFile

from behalfly.core.errors import ContentTooLargeError, InvalidFieldError
from behalfly.files.multipart import parse_multipart_form
from behalfly.rate_limits.service import RateLimit, enforce_rate_limit

MAX_FILE_BYTES = 10 * 1024 * 1024
MAX_FORM_OVERHEAD_BYTES = 256 * 1024
MAX_UPLOAD_BODY_BYTES = MAX_FILE_BYTES + MAX_FORM_OVERHEAD_BYTES
UPLOAD_RATE_LIMIT = RateLimit("uploads", max_count=60, window=timedelta(minutes=1))

FieldsT = TypeVar("FieldsT", bound=BaseModel)


@dataclass(frozen=True)
class Upload:
    name: str
    content: BinaryIO
    fields: Mapping[str, str]

    def parse_fields(self, model: type[FieldsT]) -> FieldsT:
        try:
            return model.model_validate(self.fields)
        except ValidationError as error:
            raise RequestValidationError(
                [{**detail, "loc": ("body", *detail["loc"])} for detail in error.errors()]
            ) from error


@asynccontextmanager
async def receive_upload(
    request: Request, session: AsyncSession, max_bytes: int = MAX_FILE_BYTES
) -> AsyncIterator[Upload]:
    """Stream the part named `file` to a temporary file.

    `session` is committed first, which returns its connection to the pool for the transfer.
    """
    await enforce_rate_limit(session, UPLOAD_RATE_LIMIT, str(request.state.user_id))
    await session.commit()
    form = await parse_multipart_form(request)
    try:
        file = form.get("file")
        if not isinstance(file, UploadFile):
            raise InvalidFieldError("file", "Expected a part with a filename")
        if (file.size or 0) > max_bytes:
            raise ContentTooLargeError(
                "content_too_large", f"file: Too large: size={file.size}, max_size={max_bytes}"
            )
        yield Upload(
            # React Native percent-encodes the name, and browsers do so for quotation marks.
            name=unquote(file.filename or ""),
            content=file.file,
            # An empty field counts as absent, as it does for FastAPI's form parameters.
            fields={key: value for key, value in form.items() if isinstance(value, str) and value},
        )
    finally:
        await form.close()


def build_upload_openapi(fields_model: type[BaseModel] | None = None) -> dict[str, Any]:
    """Describe the request body. An enum in `fields_model` must also occur in a JSON body."""
    fields_schema = (
        fields_model.model_json_schema(ref_template="#/components/schemas/{model}")
        if fields_model
        else {}
    )
    body_schema = {
        "type": "object",
        "properties": {
            "file": {"type": "string", "format": "binary"},
            **fields_schema.get("properties", {}),
        },
        "required": ["file", *fields_schema.get("required", [])],
    }
    content = {"multipart/form-data": {"schema": body_schema}}
    return {"requestBody": {"required": True, "content": content}}
