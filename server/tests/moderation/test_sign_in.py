import uuid
from datetime import timedelta

import pytest
import time_machine

from saywell.database import get_utc_now
from saywell.moderation.console import PUBLIC_ENDPOINTS, SESSION_LIFETIME
from tests.moderation.requests import EMAIL, PASSWORD, is_signed_in, post_form, sign_in

COOKIE = {"key": "saywell_console", "path": "/console"}

pytestmark = pytest.mark.usefixtures("moderator")


def test_email_ignores_case_and_spaces(anonymous_client):
    sign_in(anonymous_client, email=f" {EMAIL.upper()} ")
    assert is_signed_in(anonymous_client)


@pytest.mark.parametrize("credentials", [{"password": "wrong"}, {"email": "nobody@saywell.test"}])
def test_wrong_credentials_get_one_message(anonymous_client, credentials):
    assert "don’t match" in sign_in(anonymous_client, **credentials).text
    assert not is_signed_in(anonymous_client)


@pytest.mark.parametrize("email", ["", "asha", "asha\0@saywell.test"])
def test_malformed_email_is_explained_beside_its_field(anonymous_client, email):
    assert "field-error" in sign_in(anonymous_client, email=email).text


def test_sign_in_needs_a_csrf_token(anonymous_client):
    response = anonymous_client.post(
        "/console/sign-in", data={"email": EMAIL, "password": PASSWORD}
    )
    assert (response.status_code, response.mimetype) == (400, "text/html")


def test_app_session_opens_no_console_route(app, client):
    urls = app.url_map.bind("localhost")
    locations = {
        client.open(
            urls.build(rule.endpoint, dict.fromkeys(rule.arguments, uuid.uuid4())),
            method="POST" if "POST" in rule.methods else "GET",
        ).location
        for rule in app.url_map.iter_rules()
        if rule.rule.startswith("/console") and rule.endpoint not in PUBLIC_ENDPOINTS
    }
    assert locations == {"/console/sign-in"}


def test_cookie_is_hidden_from_scripts_and_plain_http(console):
    cookie = console.get_cookie(**COOKIE)
    assert (cookie.http_only, cookie.secure, cookie.same_site) == (True, True, "Lax")


def test_sign_out_invalidates_a_copied_cookie(console, anonymous_client):
    anonymous_client.set_cookie(value=console.get_cookie(**COOKIE).value, **COOKIE)
    assert is_signed_in(anonymous_client)
    post_form(console, "/console/sign-out")
    assert not is_signed_in(anonymous_client)


def test_idle_session_expires(console):
    with time_machine.travel(get_utc_now() + SESSION_LIFETIME + timedelta(minutes=1)):
        assert not is_signed_in(console)
