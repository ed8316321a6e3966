import uuid

import pytest

from saywell.community.routes import BLOCKS_PER_HOUR, PUBLICATIONS_PER_HOUR
from saywell.moderation.routes import REPORTS_PER_HOUR
from saywell.takes.routes import REGISTRATIONS_PER_HOUR, UPLOADS_PER_HOUR
from tests.community.requests import create_listener


@pytest.mark.parametrize(
    ("method", "path", "limit"),
    [
        ("POST", "/takes", REGISTRATIONS_PER_HOUR),
        ("PUT", f"/takes/{uuid.UUID(int=1)}/audio", UPLOADS_PER_HOUR),
        ("POST", "/public-takes", PUBLICATIONS_PER_HOUR),
        ("POST", "/reports", REPORTS_PER_HOUR),
        ("POST", "/blocks", BLOCKS_PER_HOUR),
    ],
)
def test_first_request_above_the_limit_is_refused(client, method, path, limit):
    statuses = [client.open(path, method=method).status_code for _ in range(limit + 1)]
    assert statuses.index(429) == limit


def test_limit_is_per_account(client):
    for _ in range(REPORTS_PER_HOUR):
        client.post("/reports")
    assert client.post("/reports").json["error"]["code"] == "rate_limited"
    assert create_listener().post("/reports").status_code != 429
