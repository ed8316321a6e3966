import pytest

from tests.clients import create_client
from tests.factories import create_user


def get_error(response):
    return response.status_code, response.json["error"]["code"]


def test_unknown_path_has_the_error_shape(anonymous_client):
    assert get_error(anonymous_client.get("/absent")) == (404, "not_found")


def test_wrong_method_names_the_allowed_ones(anonymous_client):
    assert "POST" in anonymous_client.get("/auth/session").headers["Allow"]


def test_invalid_fields_are_named_as_on_the_wire(client):
    error = client.post("/wallet/debits", json={"item": "rewrite", "refId": "1"}).json["error"]
    assert error["fields"] == {"refId": ["Not a valid UUID."]}


@pytest.mark.parametrize("text", ["a\x00b", "a\ud800b"], ids=["NUL", "surrogate"])
def test_text_that_postgresql_cannot_store_is_refused(anonymous_client, text):
    body = {"provider": "google", "identityToken": f"test-login:{text}"}
    response = anonymous_client.post("/auth/session", json=body)
    assert list(response.json["error"]["fields"]) == ["identityToken"]


@pytest.mark.parametrize(
    "body",
    ["{", "[" * 20_000, f'{{"language": {"9" * 5000}}}'],
    ids=["truncated", "deeply nested", "huge number"],
)
def test_unreadable_json_is_refused(client, body):
    response = client.patch("/me", data=body, content_type="application/json")
    assert get_error(response) == (400, "bad_request")


def test_body_that_is_not_json_is_refused(client):
    response = client.patch("/me", data="language=hinglish", content_type="text/plain")
    assert get_error(response) == (415, "unsupported_media_type")


def test_oversized_body_is_refused(client):
    assert get_error(client.patch("/me", json={"language": "x" * 70_000})) == (413, "too_large")


def test_rate_limit_counts_each_user_separately(client):
    statuses = [client.patch("/me", json={}).status_code for _ in range(61)]
    assert statuses == [200] * 60 + [429]
    assert create_client(create_user()).patch("/me", json={}).status_code == 200
