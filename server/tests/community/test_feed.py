import base64
import uuid

import pytest
import time_machine
from sqlalchemy import event

from saywell.database import db, get_utc_now
from tests.community.requests import create_listener, get_feed, list_feed_ids, share_take
from tests.takes.requests import WAVEFORM_PEAKS


def list_paged_ids(client, limit):
    page = get_feed(client, limit=limit).json
    items = page["items"]
    while page["nextCursor"]:
        page = get_feed(client, limit=limit, cursor=page["nextCursor"]).json
        items += page["items"]
    return [item["id"] for item in items]


@pytest.fixture
def share_ids(client):
    """Five shares, newest first."""
    return [share_take(client)["id"] for _ in range(5)][::-1]


@pytest.fixture
def cursor(client, share_ids):
    return get_feed(client, limit=2).json["nextCursor"]


def test_card_holds_exactly_the_anonymous_fields(client):
    share = share_take(client)
    expected_item = {
        "id": share["id"],
        "anonHandle": share["anonHandle"],
        "durationSec": 70,
        "waveformPeaks": WAVEFORM_PEAKS,
        "isOwn": False,
    }
    assert get_feed(create_listener()).json == {"items": [expected_item], "nextCursor": None}


def test_owner_sees_which_card_is_theirs(client):
    share_take(client)
    assert get_feed(client).json["items"][0]["isOwn"] is True


def test_feed_holds_only_its_prompt(client):
    share_take(client, promptId="p001")
    assert list_feed_ids(client) == []


@pytest.mark.parametrize("limit", [1, 2, 5])
def test_pages_list_every_take_once_newest_first(client, share_ids, limit):
    assert list_paged_ids(client, limit) == share_ids


def test_takes_published_at_the_same_instant_are_all_listed(client):
    with time_machine.travel(get_utc_now(), tick=False):
        expected = {share_take(client)["id"] for _ in range(3)}
    assert sorted(list_paged_ids(client, 1)) == sorted(expected)


def test_cursor_survives_new_shares_and_the_removal_of_its_take(client, share_ids, cursor):
    share_take(client)
    client.delete(f"/public-takes/{share_ids[1]}")
    assert [item["id"] for item in get_feed(client, cursor=cursor).json["items"]] == share_ids[2:]


def test_cursor_reveals_neither_time_nor_id(share_ids, cursor):
    decoded = base64.urlsafe_b64decode(cursor)
    assert get_utc_now().strftime("%Y-%m").encode() not in decoded
    assert uuid.UUID(share_ids[1]).bytes not in decoded


def test_cursor_of_another_prompt_is_refused(client, cursor):
    response = get_feed(client, promptId="p001", cursor=cursor)
    assert response.json["error"]["code"] == "invalid_cursor"


@pytest.mark.parametrize(
    "query",
    [
        {"cursor": "A"},
        {"cursor": "A" * 88},
        {"cursor": "é"},
        {"cursor": "="},
        {"limit": 51},
        {"promptId": "p0"},
    ],
)
def test_invalid_query_is_refused(client, query):
    assert get_feed(client, **query).status_code == 422


@pytest.fixture
def page_statements(client, cursor):
    """The SQL and parameters that a request for the second page executes."""
    statements = []

    @event.listens_for(db.engine, "before_cursor_execute", named=True)
    def record_statement(statement, parameters, **_):
        statements.append((statement, parameters))

    get_feed(client, cursor=cursor)
    return list(statements)


def test_page_runs_one_statement_beyond_the_session_check(page_statements):
    assert len(page_statements) == 2


def test_feed_index_serves_both_the_cursor_and_the_order(page_statements):
    statement, parameters = page_statements[-1]
    connection = db.session.connection()
    connection.exec_driver_sql("SET LOCAL enable_sort = off")  # Five rows are cheap to sort.
    plan = "\n".join(connection.exec_driver_sql(f"EXPLAIN {statement}", parameters).scalars())
    assert "Index Scan Backward using ix_public_takes_feed" in plan
    assert any("Index Cond" in line and "published_at" in line for line in plan.splitlines())
