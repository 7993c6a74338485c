"""Parses in another process, because a thread would hold the GIL and delay other requests."""

import gc
import resource
import sys
from datetime import date

from anyio import BrokenWorkerProcess, CapacityLimiter, fail_after, to_process

from behalfly.core.errors import InvalidFieldError
from behalfly.spreadsheets.limits import MAX_PARSER_MEMORY_BYTES, PARSER_TIMEOUT_SECONDS
from behalfly.spreadsheets.parsing.errors import UnreadableFileError
from behalfly.spreadsheets.parsing.files import ParsedFile, parse_file
from behalfly.spreadsheets.schemas import ImportOptions

PROCESS_LIMITER = CapacityLimiter(2)


async def parse_in_process(content: bytes, options: ImportOptions, max_date: date) -> ParsedFile:
    try:
        with fail_after(PARSER_TIMEOUT_SECONDS):
            return await to_process.run_sync(
                parse_with_memory_limit,
                content,
                options,
                max_date,
                cancellable=True,
                limiter=PROCESS_LIMITER,
            )
    except UnreadableFileError as error:
        field = "dateOrder" if error.code == "ambiguous_date_order" else "file"
        raise InvalidFieldError(
            field, error.detail, code=error.code, line=error.line, value=error.value
        ) from error
    except (BrokenWorkerProcess, MemoryError, TimeoutError) as error:
        raise InvalidFieldError(
            "file",
            f"Parser exceeded a limit: max_memory_bytes={MAX_PARSER_MEMORY_BYTES}, "
            f"timeout_seconds={PARSER_TIMEOUT_SECONDS}",
            code="import_workbook_too_large",
        ) from error


def parse_with_memory_limit(content: bytes, options: ImportOptions, max_date: date) -> ParsedFile:
    if sys.platform == "linux":
        resource.setrlimit(resource.RLIMIT_DATA, (MAX_PARSER_MEMORY_BYTES, MAX_PARSER_MEMORY_BYTES))
    # With the default threshold, garbage collection rescans the parsed rows many times.
    gc.set_threshold(100_000)
    return parse_file(content, options, max_date)
