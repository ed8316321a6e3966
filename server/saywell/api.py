"""The OpenAPI document and the blueprint classes of its routes."""

from typing import Any

from flask import Flask, Request, abort
from flask_smorest import Api, Blueprint
from marshmallow import Schema
from pydantic.alias_generators import to_snake
from webargs.flaskparser import FlaskParser

from saywell.auth.session import authenticate_request
from saywell.schemas import ErrorSchema


def rename_path_parameters(_endpoint: str | None, values: dict[str, Any]) -> None:
    """Pass a rule's `<uuid:takeId>`, which names it in the OpenAPI file, as `take_id`."""
    for name in list(values):
        values[to_snake(name)] = values.pop(name)


class StrictJsonParser(FlaskParser):
    def load_json(self, req: Request, schema: Schema) -> Any:
        """Refuse a body that is not readable JSON; webargs would ignore it or fail with 500."""
        try:
            return req.get_json()
        except RecursionError:
            abort(400)


class PublicBlueprint(Blueprint):  # type: ignore[misc]
    ARGUMENTS_PARSER = StrictJsonParser()


class AuthenticatedBlueprint(PublicBlueprint):
    """Answers 401 unless the request carries the session of an existing user."""

    def __init__(self, name: str, import_name: str, **options: Any) -> None:
        super().__init__(name, import_name, **options)
        self.url_value_preprocessor(rename_path_parameters)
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
