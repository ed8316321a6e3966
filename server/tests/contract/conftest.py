import pytest

from saywell.accounts.models import Tier
from tests.contract.examples import build_example
from tests.factories import create_user


@pytest.fixture
def settings(settings):
    """A 429 would hide the route behind it."""
    return settings.model_copy(update={"rate_limit_enabled": False})


@pytest.fixture
def user(app):
    return create_user(Tier.LIFETIME, balance=100_000)


@pytest.fixture
def example(client, user, label):
    return build_example(client, user, label)
