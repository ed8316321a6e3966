import logging
import uuid

import pytest
from sqlalchemy import func, select, text

from saywell.database import Base, db
from saywell.reflections.models import CloudReflection, PendingReflection, ReflectionReport
from saywell.reflections.writers.interface import WriterError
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
    assert count_rows(CloudReflection, PendingReflection) == 0


def test_deleting_one_take_spares_the_reflection_of_another(client):
    post_reflection(client, takeId=str(uuid.uuid4()))

    DELETIONS["take"](client)

    assert count_rows(CloudReflection) == 1


@pytest.mark.parametrize("scope", DELETIONS)
def test_deletion_spares_other_users(client, scope):
    post_reflection(client)

    DELETIONS[scope](create_client(create_user()))

    assert count_rows(CloudReflection) == 1


def test_failed_request_leaves_no_pending_row(client, writer):
    def fail_writer():
        raise WriterError("scripted failure")

    writer.interruption = fail_writer

    post_reflection(client)

    assert count_rows(PendingReflection) == 0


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
