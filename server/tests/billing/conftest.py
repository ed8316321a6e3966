from dataclasses import replace

import pytest

from saywell.billing.stores.interface import Store
from tests.billing.scripted_store import ScriptedStore


@pytest.fixture
def store() -> ScriptedStore:
    return ScriptedStore()


@pytest.fixture
def adapters(adapters, store):
    return replace(adapters, store_verifiers={Store.GOOGLE_PLAY: store})
