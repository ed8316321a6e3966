import logging
import uuid

import pytest
import time_machine
from sqlalchemy import func, select, text

from saywell.database import Base, db, get_utc_now
from saywell.reflections.deletion import DELETION_MARKER_LIFETIME, expire_deletion_markers
from saywell.reflections.models import CloudReflection, DeletionMarker, ReflectionReport
from saywell.tasks import PERIODIC_TASKS
from tests.clients import create_client
from tests.factories import create_user
from tests.reflections.helpers import TAKE_ID, post_reflection

MARKER = "overnight train"
DELETIONS = {
    "take": lambda client: client.delete(f"/takes/{TAKE_ID}"),
    "history": lambda client: client.delete(
        "/me/history", headers={"Idempotency-Key": str(uuid.uuid4())}
    ),
    "account": lambda client: client.delete("/me"),
}


def count_rows(*models):
    return sum(db.session.scalar(select(func.count()).select_from(model)) for model in models)


def post_report(client, reflection_id, reason="inaccurate"):
    return client.post(f"/reflections/{reflection_id}/reports", json={"reason": reason})


@pytest.mark.parametrize("scope", DELETIONS)
def test_deletion_removes_the_reflection_and_its_report(client, scope):
    post_report(client, post_reflection(client).json["id"])

    DELETIONS[scope](client)

    assert count_rows(CloudReflection, ReflectionReport) == 0


@pytest.mark.parametrize("scope", DELETIONS)
def test_result_that_arrives_after_a_deletion_leaves_nothing(client, user, writer, scope):
    writer.interruption = lambda: DELETIONS[scope](create_client(user))

    response = post_reflection(client)

    assert response.status_code == (401 if scope == "account" else 409)
    assert count_rows(CloudReflection) == 0


def test_deleting_one_take_spares_the_reflection_of_another(client):
    post_reflection(client, takeId=str(uuid.uuid4()))

    DELETIONS["take"](client)

    assert count_rows(CloudReflection) == 1


@pytest.mark.parametrize("scope", DELETIONS)
def test_deletion_spares_other_users(client, scope):
    post_reflection(client)

    DELETIONS[scope](create_client(create_user()))

    assert count_rows(CloudReflection) == 1


@pytest.mark.parametrize("scope", ["take", "history"])
def test_request_overtaken_by_a_deletion_is_refused_before_the_writer(client, writer, scope):
    sent_at = get_utc_now().isoformat()
    DELETIONS[scope](client)

    response = post_reflection(client, sentAt=sent_at)

    assert (response.json["error"]["code"], writer.call_count) == ("take_deleted", 0)


def test_request_sent_after_a_history_deletion_is_served(client):
    DELETIONS["history"](client)

    assert post_reflection(client).status_code == 200


def test_deleting_another_take_refuses_nothing(client, user, writer):
    writer.interruption = lambda: DELETIONS["take"](create_client(user))

    assert post_reflection(client, takeId=str(uuid.uuid4())).status_code == 200


def test_deletion_during_the_writer_counts_when_the_phone_clock_is_ahead(client, user, writer):
    writer.interruption = lambda: DELETIONS["history"](create_client(user))

    assert post_reflection(client, sentAt="9999-12-31T23:59:59-23:00").status_code == 409


@pytest.mark.parametrize(("lifetime_fraction", "expected"), [(0.9, 1), (1.1, 0)])
def test_deletion_marker_expires(client, lifetime_fraction, expected):
    DELETIONS["take"](client)

    with time_machine.travel(get_utc_now() + DELETION_MARKER_LIFETIME * lifetime_fraction):
        expire_deletion_markers()

    assert count_rows(DeletionMarker) == expected


def test_expiry_of_deletion_markers_is_scheduled():
    assert expire_deletion_markers.name in PERIODIC_TASKS


def test_quoted_words_are_in_no_table_as_plain_text(client):
    assert MARKER in post_reflection(client).json["worked"]

    stored_text = " ".join(
        row
        for table in Base.metadata.sorted_tables
        for row in db.session.scalars(text(f"SELECT t::text FROM {table.name} t"))
    )

    assert MARKER not in stored_text
    assert MARKER.encode().hex() not in stored_text


def test_transcript_is_not_logged(client, caplog):
    caplog.set_level(logging.DEBUG)

    post_reflection(client)

    assert caplog.records
    assert all(MARKER not in str(vars(record)) for record in caplog.records)


def test_repeated_report_is_stored_once(client):
    reflection_id = post_reflection(client).json["id"]

    statuses = [post_report(client, reflection_id).status_code for _ in range(2)]

    assert (statuses, count_rows(ReflectionReport)) == ([204, 204], 1)


def test_reflection_of_another_user_cannot_be_reported(client):
    reflection_id = post_reflection(client).json["id"]

    assert post_report(create_client(create_user()), reflection_id).status_code == 404
