import contextlib
import uuid
from functools import partial

import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st
from sqlalchemy import select, update

from saywell.accounts.models import Tier, lock_user
from saywell.database import db
from saywell.errors import ApiError
from saywell.wallet import service
from saywell.wallet.models import LedgerReason, TokenLedger, Wallet
from saywell.wallet.prices import Item
from tests.clients import create_client
from tests.concurrency import run_concurrently
from tests.factories import create_user

REF_IDS = [uuid.uuid4() for _ in range(3)]
PROPERTY_SETTINGS = settings(
    max_examples=30,
    deadline=None,
    derandomize=True,
    suppress_health_check=[HealthCheck.function_scoped_fixture, HealthCheck.too_slow],
)


def read_wallet_in_new_month(user_id):
    lock_user(user_id)
    db.session.execute(
        update(Wallet).where(Wallet.user_id == user_id).values(last_grant_month="2000-01")
    )
    db.session.commit()
    service.read_wallet(user_id)


def build_charges(ref_id):
    return [
        partial(service.apply_debit, item=Item.DEVICE_REFLECTION, ref_id=ref_id),
        partial(service.charge_cloud_reflection, ref_id=ref_id),
    ]


OPERATIONS = [
    *(charge for ref_id in REF_IDS for charge in build_charges(ref_id)),
    *(partial(service.change_tier, tier=tier, plan_expires_at=None) for tier in Tier),
    partial(service.apply_debit, item=Item.REWRITE, ref_id=uuid.uuid4()),
    partial(service.credit_pack, product_id="pack_600", ref_id="transaction-1"),
    partial(service.refund_pack, product_id="pack_4500", ref_id="transaction-2"),
    read_wallet_in_new_month,
]


def run_operations(user_id, operations):
    for operation in operations:
        with contextlib.suppress(ApiError):
            operation(user_id)
            db.session.commit()
        db.session.rollback()


def list_entries(user_id):
    query = select(TokenLedger).filter_by(user_id=user_id).order_by(TokenLedger.wallet_version)
    return db.session.scalars(query).all()


@PROPERTY_SETTINGS
@given(
    balance=st.integers(0, 60),
    schedules=st.lists(st.lists(st.sampled_from(OPERATIONS), max_size=8), min_size=2, max_size=4),
)
def test_balance_is_the_sum_of_the_ledger_and_never_negative(app, balance, schedules):
    user_id = create_user(Tier.PRO_MONTHLY, balance).id
    run_concurrently([partial(run_operations, user_id, schedule) for schedule in schedules])

    running_balance = 0
    for entry in list_entries(user_id):
        running_balance += entry.delta
        assert running_balance >= 0
    assert db.session.scalar(select(Wallet.balance).filter_by(user_id=user_id)) == running_balance


@PROPERTY_SETTINGS
@given(operations=st.permutations(build_charges(REF_IDS[0]) * 3))
def test_take_with_a_device_debit_nets_10_in_any_order(app, operations):
    user_id = create_user(Tier.LIFETIME, balance=100).id
    run_concurrently([partial(run_operations, user_id, operations[start::3]) for start in range(3)])
    assert service.read_wallet(user_id).balance == 90


def test_concurrent_debits_stop_at_zero(app):
    user_id = create_user(balance=30).id
    debits = [build_charges(uuid.uuid4())[:1] for _ in range(8)]
    run_concurrently([partial(run_operations, user_id, debit) for debit in debits])
    reasons = [entry.reason for entry in list_entries(user_id)]
    assert (service.read_wallet(user_id).balance, reasons.count(LedgerReason.REFLECTION)) == (0, 3)


def test_ledger_pages_run_from_newest_to_oldest(user, client):
    for product_id in ("pack_600", "pack_1800", "pack_4500"):
        service.credit_pack(user.id, product_id, product_id)
    db.session.commit()

    first = client.get("/wallet/ledger?limit=2").json
    second = client.get(f"/wallet/ledger?limit=2&cursor={first['nextCursor']}").json

    deltas = [entry["delta"] for entry in first["entries"] + second["entries"]]
    assert (deltas, second["nextCursor"]) == ([4500, 1800, 600, 150], None)


def test_ledger_lists_only_its_own_user(user):
    assert len(create_client(create_user()).get("/wallet/ledger").json["entries"]) == 1


@pytest.mark.parametrize("query", ["cursor=abc", f"cursor={'9' * 19}", "limit=0", "limit=101"])
def test_invalid_page_is_refused(client, query):
    assert client.get(f"/wallet/ledger?{query}").status_code == 422
