import uuid
from datetime import UTC, datetime

import pytest
import requests
import responses
from responses.matchers import query_param_matcher

from saywell.billing.products import ProductId
from saywell.billing.stores.google_play import APPLICATIONS_URL, GooglePlayVerifier
from saywell.billing.stores.interface import (
    InvalidReceiptError,
    PurchaseState,
    StorePurchase,
    StoreUnavailableError,
)

VERIFIER = GooglePlayVerifier("app.saywell", requests.Session())
BASE_URL = f"{APPLICATIONS_URL}/app.saywell/purchases"
TOKEN = "opaque.AO-J1_token"
PRODUCT_URL = f"{BASE_URL}/productsv2/tokens/{TOKEN}"
USER_ID = uuid.uuid4()


@pytest.fixture(autouse=True)
def google():
    with responses.RequestsMock() as mock:
        yield mock


def fetch_pack(google, state="PURCHASED", consumption="YET_TO_BE_CONSUMED"):
    offer = {"quantity": 2, "consumptionState": f"CONSUMPTION_STATE_{consumption}"}
    body = {
        "purchaseStateContext": {"purchaseState": state},
        "productLineItem": [{"productId": "pack_600", "productOfferDetails": offer}],
        "obfuscatedExternalAccountId": str(USER_ID),
    }
    google.get(PRODUCT_URL, json=body)
    return VERIFIER.fetch_purchase(ProductId.PACK_600, TOKEN)


def fetch_subscription(google, state="ACTIVE"):
    body = {
        "subscriptionState": f"SUBSCRIPTION_STATE_{state}",
        "acknowledgementState": "ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED",
        "lineItems": [
            {"productId": "annual"},
            {"productId": "monthly", "expiryTime": "2030-01-01T00:00:00.000000000Z"},
        ],
        "externalAccountIdentifiers": {"obfuscatedExternalAccountId": str(USER_ID)},
        "linkedPurchaseToken": "earlier",
    }
    google.get(f"{BASE_URL}/subscriptionsv2/tokens/{TOKEN}", json=body)
    return VERIFIER.fetch_purchase(ProductId.MONTHLY, TOKEN)


def test_pack_is_keyed_by_its_token(google):
    assert fetch_pack(google) == StorePurchase(
        TOKEN, ProductId.PACK_600, PurchaseState.ACTIVE, USER_ID, None, 2, True
    )


def test_consumed_pack_needs_no_acknowledgement(google):
    assert not fetch_pack(google, consumption="CONSUMED").needs_acknowledgement


@pytest.mark.parametrize(
    ("state", "expected"),
    [("PENDING", PurchaseState.PENDING), ("CANCELLED", PurchaseState.REFUNDED)],
)
def test_purchase_state_is_mapped(google, state, expected):
    assert fetch_pack(google, state).state is expected


def test_subscription_is_read_from_its_current_line_item(google):
    assert fetch_subscription(google) == StorePurchase(
        TOKEN,
        ProductId.MONTHLY,
        PurchaseState.ACTIVE,
        USER_ID,
        datetime(2030, 1, 1, tzinfo=UTC),
        replaced_purchase_key="earlier",
    )


@pytest.mark.parametrize(
    ("state", "expected"),
    [
        ("IN_GRACE_PERIOD", PurchaseState.ACTIVE),
        ("CANCELED", PurchaseState.ACTIVE),
        ("ON_HOLD", PurchaseState.EXPIRED),
        ("PAUSED", PurchaseState.EXPIRED),
        ("EXPIRED", PurchaseState.EXPIRED),
        ("PENDING", PurchaseState.PENDING),
    ],
)
def test_subscription_state_is_mapped(google, state, expected):
    assert fetch_subscription(google, state).state is expected


@pytest.mark.parametrize("status", [400, 404, 410])
def test_unknown_token_is_invalid(google, status):
    google.get(PRODUCT_URL, status=status)

    with pytest.raises(InvalidReceiptError):
        VERIFIER.fetch_purchase(ProductId.PACK_600, TOKEN)


def test_unknown_package_name_is_unavailable_and_not_invalid(google):
    google.get(
        PRODUCT_URL, status=404, json={"error": {"errors": [{"reason": "applicationNotFound"}]}}
    )

    with pytest.raises(StoreUnavailableError):
        VERIFIER.fetch_purchase(ProductId.PACK_600, TOKEN)


@pytest.mark.parametrize("receipt", ["..", "a/b", "a:consume", "a?b"])
def test_malformed_token_is_invalid_without_a_request(receipt):
    with pytest.raises(InvalidReceiptError):
        VERIFIER.fetch_purchase(ProductId.PACK_600, receipt)


@pytest.mark.parametrize(
    "answer", [{"status": 403}, {"status": 503}, {"json": {}}, {"body": requests.Timeout(TOKEN)}]
)
def test_temporary_failure_is_unavailable_and_omits_the_token(google, answer):
    google.get(PRODUCT_URL, **answer)

    with pytest.raises(StoreUnavailableError) as error:
        VERIFIER.fetch_purchase(ProductId.PACK_600, TOKEN)

    assert TOKEN not in str(error.value)


@pytest.mark.parametrize(
    ("product_id", "path"),
    [
        (ProductId.PACK_600, f"products/pack_600/tokens/{TOKEN}:consume"),
        (ProductId.LIFETIME, f"products/lifetime/tokens/{TOKEN}:acknowledge"),
        (ProductId.ANNUAL, f"subscriptions/annual/tokens/{TOKEN}:acknowledge"),
    ],
)
def test_acknowledgement_uses_the_route_of_the_product_kind(google, product_id, path):
    route = google.post(f"{BASE_URL}/{path}", status=204)

    VERIFIER.acknowledge_purchase(product_id, TOKEN)

    assert route.call_count == 1


def test_voided_purchases_are_read_from_every_page(google):
    google.get(
        f"{BASE_URL}/voidedpurchases",
        match=[query_param_matcher({"type": "1"})],
        json={
            "voidedPurchases": [{"purchaseToken": "a"}],
            "tokenPagination": {"nextPageToken": "2"},
        },
    )
    google.get(
        f"{BASE_URL}/voidedpurchases",
        match=[query_param_matcher({"type": "1", "token": "2"})],
        json={"voidedPurchases": [{"purchaseToken": "b"}]},
    )

    assert VERIFIER.list_refunded_purchase_keys() == ["a", "b"]
