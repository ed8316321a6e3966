from datetime import timedelta

import pytest
import time_machine
from sqlalchemy import select

from saywell.accounts.models import ReflectionMode, Tier
from saywell.billing import tasks
from saywell.billing.models import Entitlement
from saywell.billing.stores.interface import PurchaseState
from saywell.database import db, get_utc_now
from saywell.tasks import PERIODIC_TASKS
from saywell.wallet.models import Wallet
from tests.billing.scripted_store import post_receipt
from tests.clients import create_client
from tests.factories import create_user


def run_task(task, **delay):
    db.session.commit()
    with time_machine.travel(get_utc_now() + timedelta(**delay)):
        task.delay().get(propagate=True)
    db.session.expire_all()


def get_wallet(user):
    return db.session.get_one(Wallet, user.id)


@pytest.fixture
def buy(client, user, store):
    def buy_product(product_id, **overrides):
        purchase = store.sell(product_id, user, **overrides)
        post_receipt(client, purchase)
        return purchase

    return buy_product


def test_both_checks_are_scheduled():
    assert {tasks.recheck_purchases.name, tasks.recheck_refunded_purchases.name} <= {
        *PERIODIC_TASKS
    }


def test_renewal_extends_the_plan(buy, user, store):
    renewed_expiry = get_utc_now() + timedelta(days=60)
    store.update(buy("monthly"), expires_at=renewed_expiry)

    run_task(tasks.recheck_purchases, days=31)

    assert (user.tier, get_wallet(user).plan_expires_at) == (Tier.PRO_MONTHLY, renewed_expiry)


def test_expiry_returns_to_the_free_tier_and_device_mode(buy, client, user):
    buy("monthly")
    assert client.patch("/me", json={"reflectionMode": "cloud"}).status_code == 200

    run_task(tasks.recheck_purchases, days=31)

    assert (user.tier, user.reflection_mode) == (Tier.FREE, ReflectionMode.DEVICE)


def test_plan_recovers_after_a_late_payment(buy, user, store):
    purchase = buy("monthly")
    run_task(tasks.recheck_purchases, days=31)
    store.update(purchase, expires_at=get_utc_now() + timedelta(days=70))

    run_task(tasks.recheck_purchases, days=40)

    assert user.tier is Tier.PRO_MONTHLY


@pytest.mark.parametrize(("days", "expected"), [(32, Tier.PRO_MONTHLY), (34, Tier.FREE)])
def test_store_outage_extends_a_plan_by_three_days(buy, user, store, days, expected):
    buy("monthly")
    store.is_available = False

    run_task(tasks.recheck_purchases, days=days)

    assert user.tier is expected


@pytest.mark.parametrize("product_id", ["monthly", "lifetime"])
def test_refund_removes_the_plan(buy, user, store, product_id):
    store.update(buy(product_id), state=PurchaseState.REFUNDED)

    run_task(tasks.recheck_purchases, days=2)

    assert user.tier is Tier.FREE


def test_refunded_lifetime_falls_back_to_an_active_subscription(buy, user, store):
    buy("annual")
    store.update(buy("lifetime"), state=PurchaseState.REFUNDED)

    run_task(tasks.recheck_purchases, days=2)

    assert user.tier is Tier.PRO_ANNUAL


def test_refund_takes_back_unspent_tokens_down_to_zero(app, store):
    user = create_user(balance=0)
    client = create_client(user)
    purchase = store.sell("pack_600", user)
    post_receipt(client, purchase)
    client.post("/wallet/debits", json={"item": "rewrite", "refId": str(user.id)})
    store.update(purchase, state=PurchaseState.REFUNDED)

    run_task(tasks.recheck_purchases, days=2)

    assert get_wallet(user).balance == 0


def test_voided_pack_is_taken_back_once(buy, user, store):
    buy("pack_1800")
    store.refunded_keys = [buy("pack_600").purchase_key]

    run_task(tasks.recheck_refunded_purchases)
    run_task(tasks.recheck_refunded_purchases)

    assert get_wallet(user).balance == 1950


def test_voided_pack_stays_refunded_while_the_store_reports_it_purchased(buy, client, store):
    purchase = buy("pack_600")
    store.refunded_keys = [purchase.purchase_key]
    run_task(tasks.recheck_refunded_purchases)

    assert post_receipt(client, purchase).json["error"]["code"] == "purchase_refunded"


def test_voided_payment_keeps_a_subscription_that_the_store_reports_active(buy, user, store):
    store.refunded_keys = [buy("monthly").purchase_key]

    run_task(tasks.recheck_refunded_purchases)

    assert user.tier is Tier.PRO_MONTHLY


def test_pending_pack_is_credited_without_the_app(buy, user, store):
    store.update(buy("pack_600", state=PurchaseState.PENDING), state=PurchaseState.ACTIVE)

    run_task(tasks.recheck_purchases, minutes=16)

    assert get_wallet(user).balance == 750


def test_credited_purchase_is_acknowledged(buy, store):
    purchase = buy("pack_600", needs_acknowledgement=True)

    assert not store.purchases[purchase.purchase_key].needs_acknowledgement


def test_pending_purchase_is_not_acknowledged(buy, store):
    purchase = buy("pack_600", state=PurchaseState.PENDING, needs_acknowledgement=True)

    run_task(tasks.recheck_purchases, minutes=16)

    assert store.purchases[purchase.purchase_key].needs_acknowledgement


def test_failed_acknowledgement_is_retried(buy, store):
    store.accepts_acknowledgements = False
    purchase = buy("annual", needs_acknowledgement=True)
    store.accepts_acknowledgements = True

    run_task(tasks.recheck_purchases, minutes=16)

    assert not store.purchases[purchase.purchase_key].needs_acknowledgement


def test_purchase_that_is_not_due_is_not_checked(buy, user, store):
    store.update(buy("monthly"), state=PurchaseState.REFUNDED)

    run_task(tasks.recheck_purchases, hours=1)

    assert user.tier is Tier.PRO_MONTHLY


@pytest.mark.parametrize(
    ("product_id", "is_scheduled"), [("pack_600", False), ("monthly", False), ("lifetime", True)]
)
def test_only_lifetime_is_checked_indefinitely(buy, product_id, is_scheduled):
    buy(product_id)

    run_task(tasks.recheck_purchases, days=200)

    assert (db.session.scalar(select(Entitlement.next_check_at)) is not None) is is_scheduled
