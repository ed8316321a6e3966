"""Concurrent, repeated and reordered requests against one wallet."""

import random
import uuid
from concurrent.futures import ThreadPoolExecutor
from functools import partial
from itertools import accumulate

import pytest
from sqlalchemy import select

from saywell.accounts.models import Tier
from saywell.billing.stores.interface import PurchaseState
from saywell.database import db
from saywell.wallet.models import LedgerReason, TokenLedger, Wallet
from tests.billing.scripted_store import post_receipt
from tests.clients import create_client
from tests.factories import create_user
from tests.reflections.helpers import post_device_debit, post_reflection

THREAD_COUNT = 6


def send_concurrently(app, requests):
    """Send each (user, request) pair from its own client and return the status codes."""

    def send_request(client, request):
        with app.app_context():
            return request(client).status_code

    clients = [create_client(user) for user, _ in requests]
    with ThreadPoolExecutor(THREAD_COUNT) as executor:
        statuses = [*executor.map(send_request, clients, [request for _, request in requests])]
    db.session.expire_all()
    return statuses


def list_ledger(user):
    query = select(TokenLedger).filter_by(user_id=user.id).order_by(TokenLedger.wallet_version)
    return db.session.scalars(query).all()


def test_simultaneous_replays_credit_a_pack_once(app, user, store):
    request = partial(post_receipt, purchase=store.sell("pack_600", user))

    send_concurrently(app, [(user, request)] * THREAD_COUNT)

    assert db.session.get_one(Wallet, user.id).balance == 750


def test_simultaneous_claimants_of_an_unbound_pack_have_one_winner(app, store):
    request = partial(post_receipt, purchase=store.sell("pack_600", None))

    statuses = send_concurrently(app, [(create_user(), request) for _ in range(THREAD_COUNT)])

    assert sorted(statuses) == [200] + [403] * (THREAD_COUNT - 1)


@pytest.mark.parametrize("seed", range(3))
def test_racing_cloud_request_and_device_debit_net_ten_tokens(app, seed):
    user = create_user(Tier.PRO_MONTHLY)
    ref_ids = [uuid.uuid4() for _ in range(5)]
    requests = []
    for ref_id in ref_ids:
        sends = [post_reflection, post_reflection, post_device_debit]
        random.Random(seed).shuffle(sends)
        requests += [(user, partial(send, ref_id=ref_id)) for send in sends]

    send_concurrently(app, requests)

    assert db.session.get_one(Wallet, user.id).balance == 1200 - 10 * len(ref_ids)


@pytest.mark.parametrize("seed", range(5))
def test_balance_equals_the_ledger_and_never_drops_below_zero(app, store, seed):
    user = create_user(balance=20)
    db.session.get_one(Wallet, user.id).last_grant_month = "2020-01"
    db.session.commit()

    def refund_purchase(client, purchase):
        return post_receipt(client, store.update(purchase, state=PurchaseState.REFUNDED))

    purchases = [store.sell(product_id, user) for product_id in ("pack_600", "pack_1800", "annual")]
    requests = [
        lambda client: client.get("/wallet"),
        *(partial(post_receipt, purchase=purchase) for purchase in purchases),
        *(partial(refund_purchase, purchase=purchase) for purchase in purchases[1:]),
    ]
    for ref_id in (uuid.uuid4() for _ in range(8)):
        requests += [partial(send, ref_id=ref_id) for send in (post_reflection, post_device_debit)]
    requests *= 2
    random.Random(seed).shuffle(requests)

    statuses = send_concurrently(app, [(user, request) for request in requests])

    ledger = list_ledger(user)
    running_balances = [*accumulate(entry.delta for entry in ledger)]
    credited_packs = [
        entry.ref_id for entry in ledger if entry.reason is LedgerReason.PACK_PURCHASE
    ]
    assert max(statuses) < 500
    assert min(running_balances) >= 0
    assert running_balances[-1] == db.session.get_one(Wallet, user.id).balance
    assert len(credited_packs) == len(set(credited_packs))
