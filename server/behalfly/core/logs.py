"""Logs as JSON lines on standard error."""

import logging
import sys
import traceback

import psycopg
import structlog
from structlog.typing import ExcInfo, Processor


def describe_exception(error: BaseException) -> str:
    """Name `error` and its causes. Messages are left out, because they can quote user input."""
    description = f"{type(error).__module__}.{type(error).__qualname__}"
    if isinstance(error, psycopg.Error):
        description += f"(sqlstate={error.sqlstate}, constraint={error.diag.constraint_name})"
    elif isinstance(error, BaseExceptionGroup):
        description += f"({', '.join(map(describe_exception, error.exceptions))})"
    if error.__cause__ is not None:
        description += f" from {describe_exception(error.__cause__)}"
    return description


def format_exception(exc_info: ExcInfo) -> str:
    _, error, stack = exc_info
    return "".join(traceback.format_tb(stack)) + describe_exception(error)


def configure_logging() -> None:
    """Send structlog's and the standard library's records through the same processors."""
    processors: list[Processor] = [
        structlog.contextvars.merge_contextvars,
        structlog.processors.add_log_level,
        structlog.processors.TimeStamper(fmt="iso"),
        structlog.processors.ExceptionRenderer(format_exception),
    ]
    renderer = structlog.processors.JSONRenderer(default=str)
    structlog.configure(
        processors=[*processors, renderer],
        wrapper_class=structlog.make_filtering_bound_logger(logging.INFO),
        logger_factory=structlog.WriteLoggerFactory(sys.stderr),
        cache_logger_on_first_use=True,
    )
    handler = logging.StreamHandler()
    handler.setFormatter(
        structlog.stdlib.ProcessorFormatter(
            processor=renderer, foreign_pre_chain=[structlog.stdlib.add_logger_name, *processors]
        )
    )
    # Below WARNING, Uvicorn and httpx log URLs, which hold calendar feed and push tokens.
    logging.basicConfig(handlers=[handler], level=logging.WARNING, force=True)
    for name in ("uvicorn", "uvicorn.error", "uvicorn.access"):
        uvicorn_logger = logging.getLogger(name)
        uvicorn_logger.handlers.clear()
        uvicorn_logger.propagate = True
        uvicorn_logger.setLevel(logging.WARNING)
