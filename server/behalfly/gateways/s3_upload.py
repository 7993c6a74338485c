"""Streams a file to S3 in one signed PUT.

obstore's own upload buffers parts of 5 MiB, the least that S3 accepts, and reports no progress, so
it cannot tell a slow bucket from one that hangs.
"""

import os
import ssl
from collections.abc import AsyncIterator
from datetime import timedelta
from typing import BinaryIO

import httpx
from obstore import sign_async
from obstore.store import S3Store

from behalfly.gateways.errors import StorageUnavailableError

# It applies to each network operation, so a transfer that progresses never times out.
STALL_TIMEOUT_SECONDS = 10
SIGNATURE_LIFETIME = timedelta(minutes=15)
CHUNK_BYTES = 64 * 1024
MAX_ATTEMPT_COUNT = 3


class S3Uploader:
    def __init__(self, store: S3Store) -> None:
        self._store = store
        self._client = httpx.AsyncClient(
            # obstore trusts the system's certificate authorities, so this client must too.
            verify=ssl.create_default_context(),
            timeout=STALL_TIMEOUT_SECONDS,
            limits=httpx.Limits(max_connections=None),
        )

    async def upload_object(self, key: str, content: BinaryIO) -> None:
        url = await sign_async(self._store, "PUT", key, SIGNATURE_LIFETIME)
        headers = {"Content-Length": str(content.seek(0, os.SEEK_END))}
        # S3 answers a small share of valid requests with a 5xx.
        for _ in range(MAX_ATTEMPT_COUNT):
            response = await self._client.put(url, content=_read_chunks(content), headers=headers)
            if not response.is_server_error:
                break
        if not response.is_success:
            raise StorageUnavailableError(
                f"File store refused the upload: key={key}, status={response.status_code}"
            )


async def _read_chunks(content: BinaryIO) -> AsyncIterator[bytes]:
    content.seek(0)
    while chunk := content.read(CHUNK_BYTES):
        yield chunk
