import pytest
from flask import request

from saywell.app import create_app

FORWARDED = {"X-Forwarded-For": "203.0.113.1, 203.0.113.2", "X-Forwarded-Proto": "https"}


@pytest.mark.parametrize(
    ("proxy_count", "expected"), [(0, "http 127.0.0.1"), (1, "https 203.0.113.2")]
)
def test_only_trusted_proxies_set_the_scheme_and_address(settings, adapters, proxy_count, expected):
    app = create_app(settings.model_copy(update={"trusted_proxy_count": proxy_count}), adapters)
    app.add_url_rule("/origin", "origin", lambda: f"{request.scheme} {request.remote_addr}")
    assert app.test_client().get("/origin", headers=FORWARDED).text == expected


def test_request_id_of_the_proxy_is_kept(anonymous_client):
    response = anonymous_client.get("/health", headers={"X-Request-Id": "proxy-id-1"})
    assert response.headers["X-Request-Id"] == "proxy-id-1"


def test_request_id_with_free_text_is_replaced(anonymous_client):
    response = anonymous_client.get("/health", headers={"X-Request-Id": "some free text"})
    assert response.headers["X-Request-Id"].isalnum()


def test_process_without_postgresql_is_alive_but_not_ready(settings, adapters, closed_port):
    database_url = f"postgresql://127.0.0.1:{closed_port}/saywell"
    app = create_app(settings.model_copy(update={"database_url": database_url}), adapters)
    assert app.test_client().get("/health").status_code == 200
    assert app.test_client().get("/ready").status_code == 503
