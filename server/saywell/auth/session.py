"""Session tokens and the signed-in user of the current request."""

import time
import uuid
from collections.abc import Callable
from datetime import timedelta
from typing import Any, TypeVar, cast

from flask import Flask, Response, current_app, g, request
from flask_jwt_extended import JWTManager, create_access_token, get_jwt, verify_jwt_in_request
from flask_jwt_extended.exceptions import JWTExtendedException
from jwt import PyJWTError
from sqlalchemy import bindparam, select

from saywell.accounts.models import User
from saywell.database import db, fetch_rows
from saywell.errors import AccountDeletedError, InvalidSessionError

SESSION_LIFETIME = timedelta(days=60)
SESSION_RENEWAL_AGE = timedelta(days=1)
RENEWAL_HEADER = "X-Session-Token"
USER_QUERY = select(User.id).where(User.id == bindparam("user_id"))

View = TypeVar("View", bound=Callable[..., Any])


def init_sessions(app: Flask) -> None:
    app.config.update(
        JWT_ACCESS_TOKEN_EXPIRES=SESSION_LIFETIME,
        JWT_DECODE_LEEWAY=5,
        # Two claims that a bearer token does not need. Each request parses the token four times.
        JWT_COOKIE_CSRF_PROTECT=False,
        JWT_ENCODE_NBF=False,
    )
    JWTManager(app)
    app.after_request(renew_session)


def create_session_token(user_id: uuid.UUID) -> str:
    return str(create_access_token(str(user_id)))


def authenticate_request() -> None:
    if request.method == "OPTIONS":
        return
    try:
        verify_jwt_in_request()
    except (JWTExtendedException, PyJWTError) as error:
        raise InvalidSessionError from error
    g.user_id = uuid.UUID(get_jwt()["sub"])
    view = current_app.view_functions[str(request.endpoint)]
    if not hasattr(view, "skips_user_lookup") and not fetch_rows(USER_QUERY, user_id=g.user_id):
        raise AccountDeletedError


def skip_user_lookup(view: View) -> View:
    """Mark a view whose own query raises AccountDeletedError when the account is deleted."""
    view.skips_user_lookup = True  # type: ignore[attr-defined]
    return view


def get_current_user_id() -> uuid.UUID:
    return cast(uuid.UUID, g.user_id)


def get_current_user() -> User:
    user = db.session.get(User, get_current_user_id())
    if user is None:
        raise AccountDeletedError
    return user


def renew_session(response: Response) -> Response:
    if "user_id" in g and response.status_code < 400:
        token_age_sec = time.time() - get_jwt()["iat"]
        if token_age_sec >= SESSION_RENEWAL_AGE.total_seconds():
            response.headers[RENEWAL_HEADER] = create_session_token(get_current_user_id())
    return response
