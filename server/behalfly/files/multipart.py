"""Parses multipart bodies without letting large ones slow the process's other requests."""

import asyncio
from collections.abc import AsyncGenerator
from contextlib import aclosing

from fastapi import Request
from starlette.datastructures import FormData
from starlette.formparsers import MultiPartException, MultiPartParser
from starlette.requests import ClientDisconnect

from behalfly.core.errors import InvalidFieldError

MAX_FIELD_COUNT = 20
MAX_FIELD_BYTES = 128 * 1024

# Uploads parse one chunk at a time between them, so ten delay the event loop no more than one.
_parse_lock = asyncio.Lock()


class DiskSpoolingParser(MultiPartParser):
    spool_max_size = 16 * 1024


async def parse_multipart_form(request: Request) -> FormData:
    """Return the form's fields and its one file. The caller closes the result."""
    if not request.headers.get("content-type", "").lower().startswith("multipart/form-data"):
        raise InvalidFieldError("file", "Expected a multipart/form-data body")
    async with aclosing(_read_chunks_under_lock(request)) as chunks:
        parser = DiskSpoolingParser(
            request.headers,
            chunks,
            max_files=1,
            max_fields=MAX_FIELD_COUNT,
            max_part_size=MAX_FIELD_BYTES,
        )
        try:
            return await parser.parse()
        except MultiPartException as error:
            raise InvalidFieldError("body", error.message) from error
        except ClientDisconnect as error:
            raise InvalidFieldError("body", "Connection closed during the upload") from error


async def _read_chunks_under_lock(request: Request) -> AsyncGenerator[bytes]:
    async for chunk in request.stream():
        async with _parse_lock:
            yield chunk
