"""What the API answers while a service is down, and what catches up afterwards."""

import pytest

from tests.faults.phone import build_debit, build_history_deletion, build_purchase, build_upload
from tests.takes.requests import PROMPT_ID


def test_postgres_outage_is_a_temporary_refusal(cluster, phone):
    cluster.postgres.stop()
    assert phone.send_request(**build_debit()).status_code == 503


def test_ledger_writes_succeed_without_redis(cluster, phone):
    cluster.redis.stop()
    assert phone.send_request(**build_debit()).status_code == 200
    assert phone.send_request(**build_purchase(phone.user_id)).status_code == 200
    assert phone.get_balance() == 740


def test_stream_ends_with_redis_and_resumes_from_the_current_balance(cluster, phone):
    with phone.open_stream() as balances:
        assert next(balances) == 150
        cluster.redis.stop()
        assert list(balances) == []
    phone.deliver_request(**build_debit())
    cluster.redis.start()
    with phone.open_stream() as balances:
        assert next(balances) == 140
        phone.deliver_request(**build_debit())
        assert next(balances) == 130


def test_bucket_outage_refuses_uploads_but_not_the_feed(cluster, phone):
    upload = build_upload(phone.register_take())
    cluster.bucket.stop()
    assert phone.send_request(**upload).status_code == 503
    assert phone.send_request("GET", f"/feed?promptId={PROMPT_ID}").status_code == 200


@pytest.mark.parametrize("component", ["redis", "bucket"])
def test_deletion_acknowledged_during_an_outage_finishes_after_it(cluster, phone, component):
    phone.share_take()
    getattr(cluster, component).stop()
    assert phone.send_request(**build_history_deletion()).status_code == 204
    assert phone.list_shares() == []

    cluster.start_services()
    cluster.wait_for_deletions()
    assert cluster.bucket.list_keys() == cluster.list_referenced_keys()
