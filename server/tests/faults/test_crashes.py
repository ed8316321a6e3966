"""A process dies at a chosen step of a request or a task."""

from concurrent.futures import ThreadPoolExecutor

import psycopg
import pytest
import requests

from dev.processes import wait_until
from tests.faults.phone import (
    REQUEST_TIMEOUT_SEC,
    build_debit,
    build_history_deletion,
    build_purchase,
    build_upload,
)

LOCK_WAITERS_QUERY = "SELECT pid FROM pg_locks WHERE NOT granted AND relation = %s::regclass"


def kill_api_before_write(cluster, phone, request, table_name):
    """Send `request`, and kill the API while its open transaction waits to write `table_name`."""
    with ThreadPoolExecutor() as executor, psycopg.connect(cluster.postgres.url) as connection:
        connection.execute(f"LOCK TABLE {table_name} IN SHARE MODE")
        response = executor.submit(phone.send_request, **request)
        wait_until(
            lambda: cluster.postgres.query_values(LOCK_WAITERS_QUERY, table_name),
            f"the request to reach table {table_name}",
        )
        cluster.kill_api()
        with pytest.raises(requests.ConnectionError):
            response.result()


def test_debit_interrupted_by_an_api_crash_is_charged_once(cluster, phone):
    debit = build_debit()
    kill_api_before_write(cluster, phone, debit, "token_ledger")
    phone.deliver_request(**debit)
    assert (phone.list_ledger_deltas(), phone.get_balance()) == ([150, -10], 140)


def test_purchase_interrupted_by_an_api_crash_is_credited_once(cluster, phone):
    purchase = build_purchase(phone.user_id)
    kill_api_before_write(cluster, phone, purchase, "token_ledger")
    phone.deliver_request(**purchase)
    assert (phone.list_ledger_deltas(), phone.get_balance()) == ([150, 600], 750)


def test_deletion_interrupted_by_an_api_crash_is_completed_by_its_retry(cluster, phone):
    phone.share_take()
    deletion = build_history_deletion()
    kill_api_before_write(cluster, phone, deletion, "audio_deletions")
    phone.deliver_request(**deletion)
    cluster.wait_for_deletions()
    assert phone.list_shares() == []
    assert cluster.bucket.list_keys() == cluster.list_referenced_keys()


def test_api_crash_after_the_bucket_stored_an_upload_leaves_no_orphan(cluster, phone):
    upload = build_upload(phone.register_take())
    with ThreadPoolExecutor() as executor, cluster.bucket.hold_responses("PUT") as is_stored:
        executor.submit(phone.send_request, **upload)
        assert is_stored.wait(REQUEST_TIMEOUT_SEC)
        cluster.kill_api()
    phone.deliver_request(**upload)
    assert cluster.bucket.list_keys() > cluster.list_referenced_keys()

    cluster.expire_abandoned_uploads()
    cluster.wait_for_deletions()
    assert cluster.bucket.list_keys() == cluster.list_referenced_keys()


def test_worker_crash_halfway_through_a_deletion_leaves_no_audio(cluster, phone):
    for _ in range(3):
        phone.share_take()
    with cluster.bucket.hold_responses("DELETE") as is_first_object_deleted:
        phone.deliver_request(**build_history_deletion())
        assert is_first_object_deleted.wait(REQUEST_TIMEOUT_SEC)
        cluster.worker.stop()
    assert cluster.bucket.list_keys() > cluster.list_referenced_keys()

    cluster.worker.start()
    cluster.wait_for_deletions()
    assert cluster.bucket.list_keys() == cluster.list_referenced_keys()
