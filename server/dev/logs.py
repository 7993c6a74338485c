import logging
import sys

import structlog


def configure_dev_logging(level: int = logging.INFO) -> None:
    """Log plain text that, unlike the production logs, includes exception messages."""
    structlog.configure(
        processors=[
            structlog.processors.add_log_level,
            structlog.dev.ConsoleRenderer(
                colors=False, exception_formatter=structlog.dev.plain_traceback
            ),
        ],
        wrapper_class=structlog.make_filtering_bound_logger(level),
        logger_factory=structlog.WriteLoggerFactory(sys.stderr),
    )
    # The request log replaces it.
    logging.getLogger("uvicorn.access").disabled = True
