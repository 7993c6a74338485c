"""File storage in a local directory (`file://`) or an S3-compatible bucket (`s3://`)."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress
from datetime import timedelta
from typing import BinaryIO

import httpx
from obstore.exceptions import BaseError
from obstore.store import LocalStore, S3Store

from behalfly.gateways.errors import StorageUnavailableError
from behalfly.gateways.s3_upload import S3Uploader

LOCAL_SAVE_TIMEOUT_SECONDS = 10
RESPONSE_TIMEOUT_SECONDS = 5
CHUNK_BYTES = 256 * 1024


class ObjectStorage:
    def __init__(self, storage_url: str) -> None:
        """An `s3://` URL takes its endpoint, region and credentials from the `AWS_*` variables."""
        self._store = _create_store(storage_url)
        self._s3_uploader = S3Uploader(self._store) if isinstance(self._store, S3Store) else None
        # Parallel writes to one disk are no faster, and their threads slow the event loop.
        self._local_save_lock = asyncio.Lock()

    async def save_object(self, key: str, content: BinaryIO) -> None:
        if self._s3_uploader:
            async with _translate_errors(key, timeout_seconds=None):
                await self._s3_uploader.upload_object(key, content)
        else:
            async with _translate_errors(key, LOCAL_SAVE_TIMEOUT_SECONDS), self._local_save_lock:
                await self._store.put_async(key, content, chunk_size=CHUNK_BYTES, max_concurrency=1)

    async def open_object(self, key: str) -> AsyncIterator[bytes]:
        async with _translate_errors(key, RESPONSE_TIMEOUT_SECONDS):
            response = await self._store.get_async(key)
        return _read_chunks(key, response.stream(min_chunk_size=CHUNK_BYTES))

    async def delete_object(self, key: str) -> None:
        async with _translate_errors(key, RESPONSE_TIMEOUT_SECONDS):
            with suppress(FileNotFoundError):
                await self._store.delete_async(key)


def _create_store(storage_url: str) -> LocalStore | S3Store:
    if storage_url.startswith("file://"):
        return LocalStore.from_url(storage_url, mkdir=True)
    if storage_url.startswith("s3://"):
        return S3Store.from_url(
            storage_url,
            # This timeout spans a whole download, which runs at the speed of the phone's network.
            client_options={"timeout": timedelta(hours=1), "allow_http": True},
            retry_config={"max_retries": 2},
        )
    raise ValueError("STORAGE_URL must start with file:// or s3://")


async def _read_chunks(key: str, stream: AsyncIterator[bytes]) -> AsyncIterator[bytes]:
    while True:
        async with _translate_errors(key, RESPONSE_TIMEOUT_SECONDS):
            chunk = await anext(stream, None)
        if chunk is None:
            return
        yield bytes(chunk)


@asynccontextmanager
async def _translate_errors(key: str, timeout_seconds: float | None) -> AsyncIterator[None]:
    try:
        async with asyncio.timeout(timeout_seconds):
            yield
    except (BaseError, OSError, httpx.TransportError) as error:
        raise StorageUnavailableError(
            f"File store request failed: key={key}, error={type(error).__name__}"
        ) from error
