"""Seeded requests that schemathesis derives from the OpenAPI file, valid and invalid."""

import pytest
from hypothesis import HealthCheck, Phase, given, seed
from hypothesis import settings as hypothesis_settings
from schemathesis import GenerationMode

from saywell.accounts.models import Tier
from saywell.auth.session import create_session_token
from tests.contract.openapi import FINITE_LABELS, OPERATIONS, RESPONSE_CHECKS
from tests.factories import create_user

EXAMPLE_COUNT = 25


def has_input(label):
    operation = OPERATIONS[label]
    return bool(len(operation.body) or [*operation.iter_parameters()])


@pytest.mark.parametrize("mode", GenerationMode)
@pytest.mark.parametrize("label", [*filter(has_input, FINITE_LABELS)])
def test_generated_request_gets_a_documented_response(app, label, mode):
    token = create_session_token(create_user(Tier.LIFETIME).id)

    def serve_request(environ, start_response):
        with app.app_context():  # A fresh `g` and database session, as in a real server.
            return app({**environ, "HTTP_AUTHORIZATION": f"Bearer {token}"}, start_response)

    @seed(1)
    @hypothesis_settings(
        max_examples=EXAMPLE_COUNT,
        deadline=None,
        database=None,
        phases=[Phase.generate],
        suppress_health_check=list(HealthCheck),
    )
    @given(OPERATIONS[label].as_strategy(generation_mode=mode))
    def check_case(case):
        case.call_and_validate(app=serve_request, checks=RESPONSE_CHECKS)

    check_case()
