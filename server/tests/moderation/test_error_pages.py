import re
import uuid
from unittest.mock import Mock
from urllib.parse import urljoin

import pytest
from sqlalchemy.exc import OperationalError

from saywell.moderation import queues, staff

STYLESHEET_PATH = "/console/static/console.css"


@pytest.mark.parametrize(
    ("path", "expected_status"),
    [
        ("/console/unknown", 404),
        ("/console/static/unknown.css", 404),
        (f"/console/takes/{uuid.UUID(int=1)}/audio", 404),
        ("/console/sign-out", 405),
    ],
)
def test_unroutable_request_shows_a_page(console, path, expected_status):
    response = console.get(path)
    assert (response.status_code, response.mimetype) == (expected_status, "text/html")


@pytest.mark.parametrize("path", ["/unknown", "/consoles"])
def test_unknown_path_outside_the_console_stays_json(anonymous_client, path):
    assert anonymous_client.get(path).json["error"]["code"] == "not_found"


def test_database_outage_shows_a_page(console, monkeypatch):
    error = OperationalError(None, None, ConnectionError())
    monkeypatch.setattr(staff, "find_signed_in_moderator", Mock(side_effect=error))
    response = console.get("/console/")
    assert response.status_code == 503
    assert "The console is unavailable." in response.text


def test_unexpected_exception_shows_a_page(app, console, monkeypatch):
    app.config["PROPAGATE_EXCEPTIONS"] = False
    monkeypatch.setattr(queues, "count_open_items", Mock(side_effect=RuntimeError))
    response = console.get("/console/")
    assert (response.status_code, response.mimetype) == (500, "text/html")


@pytest.mark.parametrize("path", ["/console/", "/console/unknown"])
def test_page_is_neither_cached_nor_framed(console, path):
    headers = console.get(path).headers
    assert headers["Cache-Control"] == "no-store"
    assert "frame-ancestors 'none'" in headers["Content-Security-Policy"]


def test_fonts_of_the_stylesheet_are_served_without_a_session(anonymous_client):
    font_urls = re.findall(r'url\("(.+?)"\)', anonymous_client.get(STYLESHEET_PATH).text)
    responses = [anonymous_client.get(urljoin(STYLESHEET_PATH, url)) for url in font_urls]
    assert [response.mimetype for response in responses] == ["font/ttf", "font/ttf"]
