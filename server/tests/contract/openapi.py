"""The committed OpenAPI file, from which the app's types are generated."""

from pathlib import Path

import schemathesis
from hypothesis import strategies
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

schemathesis.openapi.media_type("audio/mp4", strategies.binary())

SCHEMA = schemathesis.openapi.from_path(Path(__file__).parents[2] / "openapi.json")
# By label, such as "POST /takes".
OPERATIONS = {result.ok().label: result.ok() for result in SCHEMA.get_all_operations()}
# Takes no input and never ends, so only its first event is checked.
STREAM_LABEL = "GET /wallet/stream"
FINITE_LABELS = [label for label in OPERATIONS if label != STREAM_LABEL]
RESPONSE_CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]


def assert_conforms(label, response):
    """Assert that `response` is no server error and matches the operation's schema."""
    operation = OPERATIONS[label]
    case = operation.Case(path_parameters={item.name: "id" for item in operation.path_parameters})
    case.validate_response(response, checks=RESPONSE_CHECKS)
