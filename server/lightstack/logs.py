"""One JSON object per log line. Query strings, headers and bodies are never logged."""

import logging
import sys
import time

import structlog
from flask import Flask, Response, g, request

logger = structlog.get_logger()

# These log full request URLs or signature base strings, which hold keys and tokens.
SECRET_LOGGING_LIBRARIES = ("httpx2", "httpcore2", "authlib", "oauthlib", "werkzeug")


def configure_logging(level: int = logging.INFO) -> None:
    shared_processors: list[structlog.typing.Processor] = [
        structlog.processors.add_log_level,
        structlog.processors.TimeStamper(fmt="iso"),
        structlog.processors.format_exc_info,
    ]
    renderer = structlog.processors.JSONRenderer()
    # Our own lines bypass `logging`, which costs more than rendering them. Libraries' use it.
    structlog.configure(
        processors=[*shared_processors, renderer],
        wrapper_class=structlog.make_filtering_bound_logger(level),
        logger_factory=structlog.WriteLoggerFactory(sys.stderr),
    )
    handler = logging.StreamHandler()
    handler.setFormatter(
        structlog.stdlib.ProcessorFormatter(
            processor=renderer,
            foreign_pre_chain=[structlog.stdlib.add_logger_name, *shared_processors],
        )
    )
    logging.basicConfig(handlers=[handler], level=level)
    for library in SECRET_LOGGING_LIBRARIES:
        logging.getLogger(library).setLevel(logging.WARNING)


def install_request_logging(app: Flask) -> None:
    @app.before_request
    def record_start_time() -> None:
        g.start_time = time.perf_counter()

    @app.after_request
    def log_request(response: Response) -> Response:
        logger.info(
            "request",
            method=request.method,
            route=request.url_rule.rule if request.url_rule else None,
            status=response.status_code,
            duration_ms=round((time.perf_counter() - g.start_time) * 1000, 1),
        )
        return response
