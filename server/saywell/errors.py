"""One error shape for every failure: {"error": {"code", "message", "fields"?}}."""

import logging
from collections.abc import Iterator
from http import HTTPStatus
from typing import Any

from flask import Flask, Response, jsonify
from redis import RedisError
from sqlalchemy import exc as database_errors
from werkzeug.exceptions import HTTPException

logger = logging.getLogger(__name__)

DEFAULT_HTTP_ERROR = ("bad_request", "That request couldn’t be read.")
HTTP_ERRORS: dict[int, tuple[str, str]] = {
    403: ("forbidden", "That isn’t available to this account."),
    404: ("not_found", "We couldn’t find that."),
    405: ("method_not_allowed", "That action isn’t available."),
    413: ("too_large", "That’s too large to send."),
    415: ("unsupported_media_type", "That format isn’t supported."),
    416: ("range_not_satisfiable", "That part of the audio doesn’t exist."),
    422: ("invalid_request", "Some of that information isn’t valid."),
    429: ("rate_limited", "That’s a lot at once. Please try again in a moment."),
    500: ("internal_error", "Something went wrong on our side. Please try again."),
    503: ("unavailable", "Saywell is busy right now. Please try again in a moment."),
}


class ApiError(Exception):
    """A refusal. The app shows `message` to its user and branches on `code`."""

    def __init__(self, status: int, code: str, message: str) -> None:
        super().__init__(f"{status} {code}")
        self.status = status
        self.code = code
        self.message = message


class InvalidSessionError(ApiError):
    def __init__(self) -> None:
        super().__init__(401, "invalid_session", "Please sign in again.")


class AccountDeletedError(ApiError):
    """The session is authentic but its user is gone. The app erases its data on this code."""

    def __init__(self) -> None:
        super().__init__(401, "account_deleted", "This account has been deleted.")


class PaidTierRequiredError(ApiError):
    def __init__(self) -> None:
        super().__init__(403, "paid_tier_required", "Cloud reflections come with a paid plan.")


def build_error_response(status: int, code: str, message: str, **details: object) -> Response:
    response = jsonify(error={"code": code, "message": message, **details})
    response.status_code = status
    return response


def flatten_messages(messages: Any, path: str = "") -> Iterator[tuple[str, list[str]]]:
    """Turn marshmallow's nested messages into pairs such as ("prompt.text", [...])."""
    if isinstance(messages, dict):
        for key, value in messages.items():
            yield from flatten_messages(value, f"{path}.{key}" if path else str(key))
    else:
        yield path, [str(message) for message in messages]


def handle_api_error(error: ApiError) -> Response:
    return build_error_response(error.status, error.code, error.message)


def handle_http_error(error: HTTPException) -> Response:
    status = error.code or HTTPStatus.INTERNAL_SERVER_ERROR
    details: dict[str, Any] = {}
    if status == HTTPStatus.UNPROCESSABLE_ENTITY:
        # webargs groups its messages by location: json, query or headers.
        locations = getattr(error, "data", {}).get("messages", {}).values()
        details["fields"] = dict(pair for group in locations for pair in flatten_messages(group))
    response = build_error_response(status, *HTTP_ERRORS.get(status, DEFAULT_HTTP_ERROR), **details)
    response.headers.extend(header for header in error.get_headers() if header[0] != "Content-Type")
    return response


def handle_outage(error: Exception) -> Response:
    logger.error("PostgreSQL or Redis unavailable: %s", type(error).__name__)
    return build_error_response(503, *HTTP_ERRORS[503])


def register_error_handlers(app: Flask) -> None:
    app.register_error_handler(ApiError, handle_api_error)
    app.register_error_handler(HTTPException, handle_http_error)
    for error_type in (database_errors.OperationalError, database_errors.TimeoutError, RedisError):
        app.register_error_handler(error_type, handle_outage)
