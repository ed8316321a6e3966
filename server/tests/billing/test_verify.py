from datetime import timedelta

import pytest
from sqlalchemy import select

from saywell.accounts.models import Tier
from saywell.billing import entitlements
from saywell.billing.models import Entitlement
from saywell.billing.products import ProductId
from saywell.billing.stores.interface import PurchaseState, Store
from saywell.database import db, get_utc_now
from tests.billing.scripted_store import post_receipt
from tests.clients import create_client
from tests.factories import create_user


def get_balance(client):
    return client.get("/wallet").json["balance"]


def buy_and_delete_account(store, product_id):
    buyer = create_user()
    purchase = store.sell(product_id, buyer)
    buyer_client = create_client(buyer)
    post_receipt(buyer_client, purchase)
    assert buyer_client.delete("/me").status_code == 204
    return purchase


@pytest.mark.parametrize(
    ("product_id", "tier", "balance"),
    [
        ("pack_600", "free", 750),
        ("pack_1800", "free", 1950),
        ("pack_4500", "free", 4650),
        ("monthly", "pro_monthly", 1200),
        ("annual", "pro_annual", 1200),
        ("lifetime", "lifetime", 1500),
    ],
)
def test_purchase_is_credited(client, user, store, product_id, tier, balance):
    body = post_receipt(client, store.sell(product_id, user)).json

    assert body["outcome"] == "credited"
    assert (body["wallet"]["tier"], body["wallet"]["balance"]) == (tier, balance)


@pytest.mark.parametrize("product_id", ["pack_600", "monthly", "lifetime"])
def test_replayed_receipt_leaves_the_wallet_unchanged(client, user, store, product_id):
    purchase = store.sell(product_id, user)
    wallet = post_receipt(client, purchase).json["wallet"]

    assert post_receipt(client, purchase).json == {"outcome": "already_credited", "wallet": wallet}


def test_pack_is_multiplied_by_its_quantity(client, user, store):
    post_receipt(client, store.sell("pack_600", user, quantity=2))

    assert get_balance(client) == 1350


@pytest.mark.parametrize(
    ("product_id", "overrides", "code"),
    [
        ("pack_600", {"state": PurchaseState.PENDING}, "purchase_pending"),
        ("pack_600", {"state": PurchaseState.REFUNDED}, "purchase_refunded"),
        ("monthly", {"state": PurchaseState.EXPIRED}, "purchase_expired"),
        ("monthly", {"expires_at": get_utc_now() - timedelta(days=1)}, "purchase_expired"),
    ],
)
def test_inactive_purchase_credits_nothing(client, user, store, product_id, overrides, code):
    response = post_receipt(client, store.sell(product_id, user, **overrides))

    assert (response.status_code, response.json["error"]["code"]) == (409, code)
    assert get_balance(client) == 150


@pytest.mark.parametrize(
    ("overrides", "status", "code"),
    [
        ({"receipt": "unknown"}, 422, "purchase_invalid"),
        ({"productId": "pack_4500"}, 422, "purchase_invalid"),
        ({"productId": "pack_9000"}, 422, "invalid_request"),
        ({"store": "app_store"}, 503, "store_unavailable"),
    ],
)
def test_unverifiable_receipt_credits_nothing(client, user, store, overrides, status, code):
    response = post_receipt(client, store.sell("pack_600", user), **overrides)

    assert (response.status_code, response.json["error"]["code"]) == (status, code)
    assert get_balance(client) == 150


@pytest.mark.parametrize("product_id", ["pack_600", "monthly"])
def test_purchase_of_another_account_is_foreign(client, store, product_id):
    response = post_receipt(client, store.sell(product_id, create_user()))

    assert response.json["error"]["code"] == "purchase_foreign"


def test_purchase_without_an_account_stays_with_its_first_claimant(client, store):
    purchase = store.sell("annual", None)
    post_receipt(create_client(create_user()), purchase)

    assert post_receipt(client, purchase).json["error"]["code"] == "purchase_foreign"


def test_purchase_interrupted_by_an_outage_is_credited_on_retry(client, user, store):
    purchase = store.sell("pack_600", user)
    store.is_available = False
    assert post_receipt(client, purchase).status_code == 503

    store.is_available = True

    assert post_receipt(client, purchase).json["wallet"]["balance"] == 750


def test_pending_purchase_is_credited_once_it_clears(client, user, store):
    purchase = store.sell("pack_600", user, state=PurchaseState.PENDING)
    post_receipt(client, purchase)

    store.update(purchase, state=PurchaseState.ACTIVE)

    assert post_receipt(client, purchase).json["wallet"]["balance"] == 750


def test_plan_moves_from_a_deleted_account(client, store):
    purchase = buy_and_delete_account(store, "lifetime")

    assert post_receipt(client, purchase).json["wallet"]["tier"] == "lifetime"


def test_pack_of_a_deleted_account_is_not_credited_again(client, store):
    purchase = buy_and_delete_account(store, "pack_600")

    assert post_receipt(client, purchase).json["error"]["code"] == "receipt_replayed"


def test_account_deletion_leaves_an_anonymous_unscheduled_row(app, store):
    buy_and_delete_account(store, "monthly")

    entitlement = db.session.scalars(select(Entitlement)).one()
    assert (entitlement.user_id, entitlement.next_check_at) == (None, None)


def test_resubscribing_under_another_account_moves_the_plan(client, user, store):
    earlier_user = create_user()
    purchase = store.sell("monthly", earlier_user)
    post_receipt(create_client(earlier_user), purchase)

    post_receipt(client, store.update(purchase, account_id=user.id))

    assert (earlier_user.tier, user.tier) == (Tier.FREE, Tier.PRO_MONTHLY)


def test_subscription_follows_a_switch_of_plan(client, user, store):
    purchase = store.sell("monthly", user)
    store.update(purchase, product_id=ProductId.ANNUAL)

    assert post_receipt(client, purchase).json["wallet"]["tier"] == "pro_annual"


def test_replaced_subscription_cannot_be_restored(client, user, store):
    annual = store.sell("annual", user)
    post_receipt(client, annual)
    post_receipt(client, store.sell("monthly", user, replaced_purchase_key=annual.purchase_key))

    post_receipt(client, annual)

    assert user.tier is Tier.PRO_MONTHLY


def test_lifetime_takes_precedence_over_a_subscription(client, user, store):
    post_receipt(client, store.sell("lifetime", user))

    wallet = post_receipt(client, store.sell("monthly", user)).json["wallet"]

    assert (wallet["tier"], wallet["planExpiresAt"]) == ("lifetime", None)


def test_older_store_answer_does_not_overwrite_a_newer_one(client, user, store):
    purchase = store.sell("monthly", user)
    requested_at = get_utc_now()
    post_receipt(client, store.update(purchase, state=PurchaseState.REFUNDED))

    entitlements.record_purchase(Store.GOOGLE_PLAY, purchase, user.id, requested_at)

    assert user.tier is Tier.FREE


def test_failed_ledger_write_leaves_no_entitlement(client, user, store, monkeypatch):
    def fail_credit(*_):
        raise RuntimeError

    monkeypatch.setattr(entitlements, "credit_pack", fail_credit)

    with pytest.raises(RuntimeError):
        post_receipt(client, store.sell("pack_600", user))

    assert db.session.scalar(select(Entitlement)) is None
