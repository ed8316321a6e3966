from dataclasses import replace

import pytest

from saywell.accounts.models import Tier
from saywell.reflections.writers.builtin.writer import BuiltinWriter
from tests.factories import create_user


class InterruptibleWriter(BuiltinWriter):
    """Runs `interruption`, once, in the middle of the next request."""

    def __init__(self):
        self.interruption = None
        self.call_count = 0

    def write_reflection(self, take):
        self.call_count += 1
        interruption, self.interruption = self.interruption, None
        if interruption:
            interruption()
        return super().write_reflection(take)


@pytest.fixture
def writer():
    return InterruptibleWriter()


@pytest.fixture
def adapters(adapters, writer):
    return replace(adapters, reflection_writer=writer)


@pytest.fixture
def user(app):
    return create_user(Tier.PRO_MONTHLY)
