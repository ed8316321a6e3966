"""Limits on failed console sign-ins that do not let a stranger lock a moderator out.

A successful sign-in gives the browser a signed cookie for that account. Such a known browser has
a counter of its own, so failures elsewhere never block it.
"""

import secrets
from datetime import timedelta

from flask import current_app, request
from flask_limiter.util import get_remote_address
from itsdangerous import BadSignature, URLSafeTimedSerializer
from werkzeug import Response

from saywell.config import get_settings
from saywell.extensions import limiter
from saywell.moderation.staff import normalize_email

FAILURE_WINDOW_MINUTES = 15
# A client is a known browser, or else an address.
FAILED_SIGN_INS_PER_CLIENT = 10
# Bounds guessing from many addresses. Known browsers are exempt.
FAILED_SIGN_INS_PER_ACCOUNT = 100
BROWSER_COOKIE_NAME = "saywell_console_browser"
BROWSER_COOKIE_LIFETIME = timedelta(days=180)


def set_browser_cookie(response: Response, email: str) -> None:
    response.set_cookie(
        BROWSER_COOKIE_NAME,
        _create_serializer().dumps({"email": email, "id": secrets.token_urlsafe()}),
        max_age=BROWSER_COOKIE_LIFETIME,
        path=request.path,
        secure=current_app.config["SESSION_COOKIE_SECURE"],
        httponly=True,
        samesite="Strict",
    )


def _create_serializer() -> URLSafeTimedSerializer:
    return URLSafeTimedSerializer(get_settings().secret_key, salt=BROWSER_COOKIE_NAME)


def _get_submitted_email() -> str:
    return normalize_email(request.form.get("email", ""))


def _find_browser_id() -> str | None:
    """Return the browser's id if it has signed in to the submitted account before."""
    try:
        browser: dict[str, str] = _create_serializer().loads(
            request.cookies.get(BROWSER_COOKIE_NAME, ""),
            max_age=int(BROWSER_COOKIE_LIFETIME.total_seconds()),
        )
    except BadSignature:
        return None
    return browser["id"] if browser["email"] == _get_submitted_email() else None


def _is_failed_sign_in(response: Response) -> bool:
    return response.status_code == 401


limit_failures_per_client = limiter.limit(
    f"{FAILED_SIGN_INS_PER_CLIENT}/{FAILURE_WINDOW_MINUTES} minutes",
    methods=["POST"],
    deduct_when=_is_failed_sign_in,
    key_func=lambda: _find_browser_id() or get_remote_address(),
)
limit_failures_per_account = limiter.limit(
    f"{FAILED_SIGN_INS_PER_ACCOUNT}/{FAILURE_WINDOW_MINUTES} minutes",
    methods=["POST"],
    deduct_when=_is_failed_sign_in,
    key_func=_get_submitted_email,
    exempt_when=lambda: _find_browser_id() is not None,
)
