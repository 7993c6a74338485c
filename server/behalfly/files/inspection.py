"""Determines a file's type from its content, and removes an image's metadata."""

import asyncio
import json
import shutil
import subprocess
import sys
from collections.abc import AsyncIterator
from concurrent.futures import ThreadPoolExecutor
from contextlib import asynccontextmanager
from dataclasses import dataclass
from tempfile import NamedTemporaryFile
from typing import Any, BinaryIO, cast

import structlog

from behalfly.core.errors import ContentTooLargeError, UnsupportedMediaTypeError
from behalfly.files.content_types import PDF

PDF_SIGNATURE = b"%PDF-"
DECODER_TIMEOUT_SECONDS = 30

# Each thread waits for one decoder process, so the pool size bounds their CPU and memory use.
decoder_executor = ThreadPoolExecutor(max_workers=2, thread_name_prefix="decoder")
logger = structlog.get_logger()


@dataclass(frozen=True)
class InspectedFile:
    content: BinaryIO
    content_type: str
    width: int | None = None
    height: int | None = None


@asynccontextmanager
async def inspect_file(
    content: BinaryIO, accepted_types: frozenset[str]
) -> AsyncIterator[InspectedFile]:
    """Yield the content to store: a document as it is, or a re-encoded copy of an image."""
    if PDF in accepted_types and content.read(len(PDF_SIGNATURE)) == PDF_SIGNATURE:
        yield InspectedFile(content, PDF)
        return
    with NamedTemporaryFile(buffering=0) as copy:
        properties = await asyncio.get_running_loop().run_in_executor(
            decoder_executor, _decode_copy, content, copy.name
        )
        if properties.get("is_too_large"):
            raise ContentTooLargeError("image_too_large", "file: Image has too many pixels")
        if properties["content_type"] not in accepted_types:
            raise UnsupportedMediaTypeError(
                "unsupported_file_type",
                f"file: Corrupt or of another type: accepted_types={sorted(accepted_types)}",
            )
        yield InspectedFile(cast(BinaryIO, copy), **properties)


def _decode_copy(content: BinaryIO, copy_path: str) -> dict[str, Any]:
    content.seek(0)
    with open(copy_path, "wb") as copy:
        shutil.copyfileobj(content, copy)
    try:
        output = subprocess.check_output(
            [sys.executable, "-m", "behalfly.files.decoder", copy_path],
            # The codecs' warnings would be plain text in the JSON log.
            stderr=subprocess.DEVNULL,
            timeout=DECODER_TIMEOUT_SECONDS,
        )
    except subprocess.SubprocessError as error:
        logger.error("decoder_failed", reason=str(error))
        return {"content_type": None}
    return dict(json.loads(output))
