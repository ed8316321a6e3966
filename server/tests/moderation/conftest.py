import pytest

from saywell.database import db
from saywell.moderation import staff
from tests.community.requests import share_take
from tests.moderation.requests import EMAIL, PASSWORD, sign_in


@pytest.fixture
def moderator(app):
    moderator = staff.create_moderator(EMAIL, PASSWORD)
    db.session.commit()
    return moderator


@pytest.fixture
def console(app, moderator):
    """A browser signed in as `moderator`."""
    browser = app.test_client()
    assert sign_in(browser).status_code == 302
    return browser


@pytest.fixture
def share(client):
    return share_take(client)
