"""Each fault strikes while debits, purchases, uploads and deletions are all in flight."""

import threading
import time
from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass, field

import pytest

from dev.processes import wait_until
from tests.faults.phone import Phone, build_debit, build_history_deletion, build_purchase

OUTAGE_DURATION_SEC = 1.5
OPERATIONS_PER_ACCOUNT = 10  # Within the free balance and every rate limit.


@dataclass
class Account:
    """A phone, and what the server's acknowledgements entitle it to expect."""

    phone: Phone
    expected_deltas: list[int] = field(default_factory=lambda: [150])
    expected_shares: list[dict] = field(default_factory=list)


def debit_tokens(account):
    account.phone.deliver_request(**build_debit())
    account.expected_deltas.append(-10)


def buy_pack(account):
    account.phone.deliver_request(**build_purchase(account.phone.user_id))
    account.expected_deltas.append(600)


def share_take(account):
    account.expected_shares.insert(0, account.phone.share_take())


def share_and_delete_take(account):
    account.phone.deliver_request("DELETE", f"/takes/{account.phone.share_take()['takeId']}")


def share_and_delete_history(account):
    account.phone.share_take()
    account.phone.deliver_request(**build_history_deletion())


OPERATIONS = [debit_tokens, buy_pack, share_take, share_and_delete_take, share_and_delete_history]


def run_traffic_across(inject_fault, api_url):
    """Repeat each operation in its own thread until `inject_fault` returns."""
    accounts = []
    completed_operations = set()
    is_finished = threading.Event()

    def repeat_operation(operation):
        operation_count = 0
        while not is_finished.is_set():
            if operation_count % OPERATIONS_PER_ACCOUNT == 0:
                account = Account(Phone(api_url))
                accounts.append(account)
            operation(account)
            operation_count += 1
            completed_operations.add(operation)

    with ThreadPoolExecutor(len(OPERATIONS)) as executor:
        futures = [executor.submit(repeat_operation, operation) for operation in OPERATIONS]
        try:
            wait_until(lambda: completed_operations == set(OPERATIONS), "one of each operation")
            inject_fault()
        finally:
            is_finished.set()
            for future in futures:
                future.result()
    return accounts


@pytest.mark.parametrize("component", ["postgres", "redis", "bucket", "worker", "api"])
def test_acknowledged_work_is_applied_exactly_once_across_a_crash(cluster, component):
    def inject_fault():
        if component == "api":
            cluster.kill_api()
        else:
            getattr(cluster, component).stop()
        time.sleep(OUTAGE_DURATION_SEC)
        cluster.start_services()

    accounts = run_traffic_across(inject_fault, cluster.api.url)
    cluster.expire_abandoned_uploads()
    cluster.wait_for_deletions()

    for account in accounts:
        assert account.phone.list_ledger_deltas() == account.expected_deltas
        assert account.phone.get_balance() == sum(account.expected_deltas)
        assert account.phone.list_shares() == account.expected_shares
    assert cluster.bucket.list_keys() == cluster.list_referenced_keys()
