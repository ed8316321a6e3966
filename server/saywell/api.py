"""The OpenAPI document and the blueprint class of every signed-in route."""

from typing import Any

from flask import Flask
from flask_smorest import Api, Blueprint

from saywell.auth.session import authenticate_request
from saywell.schemas import ErrorSchema


class AuthenticatedBlueprint(Blueprint):  # type: ignore[misc]
    """Answers 401 unless the request carries the session of an existing user."""

    def __init__(self, name: str, import_name: str, **options: Any) -> None:
        super().__init__(name, import_name, **options)
        self.before_request(authenticate_request)


class SaywellApi(Api):  # type: ignore[misc]
    ERROR_SCHEMA = ErrorSchema


def create_api(app: Flask) -> Api:
    app.config.update(API_TITLE="Saywell", API_VERSION="1", OPENAPI_VERSION="3.1.0")
    api = SaywellApi(app, spec_kwargs={"security": [{"session": []}]})
    api.spec.components.security_scheme(
        "session", {"type": "http", "scheme": "bearer", "bearerFormat": "JWT"}
    )
    return api
