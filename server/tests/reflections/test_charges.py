import uuid

import pytest

from saywell.accounts.models import Tier
from saywell.database import db
from saywell.reflections.writers.interface import WriterError
from tests.clients import create_client
from tests.factories import create_user
from tests.reflections.helpers import TAKE_ID, post_device_debit, post_reflection


def get_balance(client):
    return client.get("/wallet").json["balance"]


def get_error(response):
    return response.status_code, response.json["error"]["code"]


def fail_writer():
    raise WriterError("scripted failure")


def test_reflection_costs_thirty_tokens(client):
    assert post_reflection(client).json["wallet"]["balance"] == 1170


def test_reflection_has_content_and_delivery(client):
    worked = post_reflection(client).json["worked"]

    assert "“please book the overnight train just this once”" in worked
    assert worked.endswith("Your pace was even.")


def test_retry_replays_the_stored_result(client, writer):
    first = post_reflection(client).json

    assert post_reflection(client).json == first
    assert writer.call_count == 1


def test_retry_during_the_first_request_shares_its_result_and_charge(client, user, writer):
    retries = []
    writer.interruption = lambda: retries.append(post_reflection(create_client(user)).json)

    assert post_reflection(client).json == retries[0]
    assert get_balance(client) == 1170


def test_retry_replays_after_the_balance_is_spent(app):
    client = create_client(create_user(Tier.PRO_MONTHLY, balance=30))
    first = post_reflection(client).json

    assert post_reflection(client).json == first


def test_ref_id_of_another_user_replays_nothing(client):
    first = post_reflection(client).json

    assert post_reflection(create_client(create_user(Tier.LIFETIME))).json["id"] != first["id"]


@pytest.mark.parametrize(
    ("tier", "balance", "expected"),
    [
        (Tier.FREE, 150, (403, "paid_tier_required")),
        (Tier.PRO_MONTHLY, 29, (402, "insufficient_tokens")),
    ],
)
def test_user_who_cannot_pay_never_reaches_the_writer(app, writer, tier, balance, expected):
    response = post_reflection(create_client(create_user(tier, balance)))

    assert (get_error(response), writer.call_count) == (expected, 0)


def test_short_transcript_is_refused_free_of_charge(client):
    response = post_reflection(client, transcript="Only a few words.")

    assert (get_error(response), get_balance(client)) == ((422, "transcript_too_short"), 1200)


def test_writer_failure_then_device_debit_nets_ten(client, writer):
    writer.interruption = fail_writer
    assert get_error(post_reflection(client)) == (502, "writer_failed")

    assert post_device_debit(client).json["balance"] == 1190


def test_device_debit_after_a_late_result_nets_ten(client):
    post_reflection(client)

    assert post_device_debit(client).json["balance"] == 1190


def test_device_debit_while_the_writer_runs_nets_ten(client, user, writer):
    writer.interruption = lambda: post_device_debit(create_client(user))

    response = post_reflection(client)

    assert (get_error(response), get_balance(client)) == ((409, "charge_final"), 1190)


def test_cloud_request_after_a_device_debit_nets_ten(client):
    post_device_debit(client)

    response = post_reflection(client)

    assert (get_error(response), get_balance(client)) == ((409, "charge_final"), 1190)


def test_charge_of_a_deleted_result_does_not_pay_for_another(client):
    post_reflection(client)
    client.delete(f"/takes/{TAKE_ID}")

    assert get_error(post_reflection(client)) == (409, "charge_final")


def test_writer_runs_without_a_database_connection(client, writer):
    connection_counts = []
    writer.interruption = lambda: connection_counts.append(db.engine.pool.checkedout())
    db.session.commit()

    post_reflection(client)

    assert connection_counts == [0]


def test_consecutive_reflections_are_worded_differently(client):
    first, second = (post_reflection(client, uuid.uuid4()).json for _ in range(2))

    assert all(first[part] != second[part] for part in ("worked", "pattern", "tryNext", "surprise"))


def test_sixty_first_request_in_an_hour_is_rate_limited(client):
    statuses = [post_reflection(client).status_code for _ in range(61)]

    assert statuses == [200] * 60 + [429]
