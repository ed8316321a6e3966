from contextlib import ExitStack

import pytest

from tests.faults.cluster import Cluster
from tests.faults.phone import Phone


@pytest.fixture(scope="package")
def shared_cluster():
    with ExitStack() as stack:
        yield Cluster(stack)


@pytest.fixture
def cluster(shared_cluster):
    """The cluster, repaired afterwards so that one failure does not cause the next."""
    yield shared_cluster
    shared_cluster.start_services()
    shared_cluster.expire_abandoned_uploads()


@pytest.fixture
def phone(cluster):
    """A new account."""
    return Phone(cluster.api.url)
