import pytest

from saywell.database import db
from saywell.moderation import staff
from saywell.moderation.sign_in_limits import (
    BROWSER_COOKIE_NAME,
    FAILED_SIGN_INS_PER_ACCOUNT,
    FAILED_SIGN_INS_PER_CLIENT,
)
from tests.moderation.requests import EMAIL, PASSWORD, post_form, sign_in

OTHER_EMAIL = "ravi@saywell.test"

pytestmark = pytest.mark.usefixtures("moderator")


@pytest.fixture
def create_browser(app):
    def create_browser_at(host_number):
        browser = app.test_client()
        browser.environ_base["REMOTE_ADDR"] = f"127.0.0.{host_number}"
        return browser

    return create_browser_at


@pytest.fixture
def known_browser(console):
    """A signed-out browser at 127.0.0.1 that has signed in to EMAIL's account before."""
    post_form(console, "/console/sign-out")
    return console


def fail_sign_ins(browser, count=FAILED_SIGN_INS_PER_CLIENT, email=EMAIL):
    for _ in range(count):
        assert sign_in(browser, email, password="").status_code == 401


def exhaust_account_limit(create_browser):
    for index in range(FAILED_SIGN_INS_PER_ACCOUNT // FAILED_SIGN_INS_PER_CLIENT):
        fail_sign_ins(create_browser(index + 10))


def test_failures_from_one_address_are_limited_across_accounts(create_browser):
    fail_sign_ins(create_browser(2), email=OTHER_EMAIL)
    response = sign_in(create_browser(2))
    assert response.status_code == 429
    assert "Too many attempts" in response.text


def test_failures_from_one_address_do_not_block_another(create_browser):
    fail_sign_ins(create_browser(2))
    assert sign_in(create_browser(3)).status_code == 302


def test_failures_on_one_account_are_limited_across_addresses(create_browser):
    exhaust_account_limit(create_browser)
    assert sign_in(create_browser(2)).status_code == 429


def test_known_browser_is_exempt_from_the_account_limit(create_browser, known_browser):
    exhaust_account_limit(create_browser)
    assert sign_in(known_browser).status_code == 302


def test_known_browser_is_not_blocked_by_failures_from_its_address(create_browser, known_browser):
    fail_sign_ins(create_browser(1))
    assert sign_in(known_browser).status_code == 302


def test_failures_from_a_known_browser_are_limited(known_browser):
    fail_sign_ins(known_browser)
    assert sign_in(known_browser).status_code == 429


def test_browser_is_known_for_its_own_account_only(create_browser, known_browser):
    staff.create_moderator(OTHER_EMAIL, PASSWORD)
    db.session.commit()
    fail_sign_ins(create_browser(1))
    assert sign_in(known_browser, OTHER_EMAIL).status_code == 429


def test_unsigned_cookie_does_not_make_a_browser_known(create_browser):
    browser = create_browser(2)
    fail_sign_ins(browser)
    browser.set_cookie(BROWSER_COOKIE_NAME, "unsigned")
    assert sign_in(browser).status_code == 429
