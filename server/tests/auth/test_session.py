import json
import re
import uuid
from datetime import timedelta
from pathlib import Path

import pytest
import time_machine

from saywell.auth.session import (
    RENEWAL_HEADER,
    SESSION_LIFETIME,
    SESSION_RENEWAL_AGE,
    create_session_token,
)
from saywell.database import get_utc_now

OPENAPI = json.loads((Path(__file__).parents[2] / "openapi.json").read_text(encoding="utf-8"))
PUBLIC_PATHS = {"/auth/session", "/health", "/ready"}
PRIVATE_OPERATIONS = [
    (method.upper(), path)
    for path, operations in OPENAPI["paths"].items()
    for method in operations
    if path not in PUBLIC_PATHS and method != "parameters"
]


def get_profile(client, token):
    return client.get("/me", headers={"Authorization": f"Bearer {token}"})


@pytest.mark.parametrize(("method", "path"), PRIVATE_OPERATIONS)
def test_route_needs_a_session(anonymous_client, method, path):
    response = anonymous_client.open(re.sub(r"\{\w+\}", str(uuid.uuid4()), path), method=method)
    assert (response.status_code, response.json["error"]["code"]) == (401, "invalid_session")


@pytest.mark.parametrize("token", ["", "abc", "a.b.c", "test-login:asha"])
def test_malformed_token_is_refused(anonymous_client, token):
    assert get_profile(anonymous_client, token).status_code == 401


def test_token_signed_with_another_secret_is_refused(app, user):
    token = create_session_token(user.id)
    app.config["JWT_SECRET_KEY"] = "another-secret-of-sufficient-length"
    assert get_profile(app.test_client(), token).status_code == 401


def test_unused_session_expires(client):
    with time_machine.travel(get_utc_now() + SESSION_LIFETIME + timedelta(minutes=1)):
        assert client.get("/me").json["error"]["code"] == "invalid_session"


def test_new_session_is_not_renewed(client):
    assert RENEWAL_HEADER not in client.get("/me").headers


def test_renewed_session_outlives_the_original(client, anonymous_client):
    signed_in_at = get_utc_now()
    with time_machine.travel(signed_in_at + SESSION_RENEWAL_AGE):
        token = client.get("/me").headers[RENEWAL_HEADER]
    with time_machine.travel(signed_in_at + SESSION_LIFETIME + timedelta(minutes=1)):
        assert get_profile(anonymous_client, token).status_code == 200
