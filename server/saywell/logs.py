"""JSON logs that carry a request id and never what a user said or sent."""

import logging
import re
import secrets
import time
import traceback
from typing import Any

from flask import Flask, Response, g, has_request_context, request
from pythonjsonlogger.json import JsonFormatter

logger = logging.getLogger("saywell.requests")

REQUEST_ID_HEADER = "X-Request-Id"
REQUEST_ID_PATTERN = re.compile(r"[A-Za-z0-9_-]{8,64}")


class ContentFreeFormatter(JsonFormatter):
    def __init__(self) -> None:
        super().__init__(
            ["levelname", "name", "message"],
            rename_fields={"levelname": "level", "name": "logger"},
            timestamp=True,
        )

    def add_fields(
        self, log_data: dict[str, Any], record: logging.LogRecord, message_dict: dict[str, Any]
    ) -> None:
        super().add_fields(log_data, record, message_dict)
        log_data.pop("data", None)  # Celery's copy of a task's arguments and exception text.
        if has_request_context():
            log_data["request_id"] = g.get("request_id")

    def formatException(self, exc_info: Any) -> str:  # noqa: N802
        """List the types and frames of the exception chain. A message can quote its input."""
        lines: list[str] = []
        error: traceback.TracebackException | None = traceback.TracebackException(*exc_info)
        while error is not None:
            lines += [f"{error.exc_type.__name__}\n", *error.stack.format()]
            error = error.__cause__ or error.__context__
        return "".join(lines)


def configure_logging(level: str = "INFO") -> None:
    """Send every logger of this process to standard error."""
    handler = logging.StreamHandler()
    handler.setFormatter(ContentFreeFormatter())
    logging.basicConfig(level=level, handlers=[handler], force=True)


def init_request_logging(app: Flask) -> None:
    app.before_request(start_request)
    app.after_request(log_request)


def start_request() -> None:
    """Keep the proxy's request id, so that its log and this one can be joined."""
    proxy_id = request.headers.get(REQUEST_ID_HEADER, "")
    g.request_id = proxy_id if REQUEST_ID_PATTERN.fullmatch(proxy_id) else secrets.token_hex(8)
    g.started_at = time.perf_counter()


def log_request(response: Response) -> Response:
    """Log the route's pattern, not its path: ids would link a listener to a speaker."""
    response.headers[REQUEST_ID_HEADER] = g.request_id
    logger.info(
        "request",
        extra={
            "method": request.method,
            "route": request.url_rule.rule if request.url_rule else None,
            "status": response.status_code,
            "duration_ms": round((time.perf_counter() - g.started_at) * 1000, 1),
        },
    )
    return response
