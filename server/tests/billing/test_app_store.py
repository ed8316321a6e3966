import uuid
from datetime import UTC, datetime

import jwt
import pytest
import requests
import responses

from saywell.billing.products import ProductId
from saywell.billing.stores.app_store import PRODUCTION_URL, SANDBOX_URL, AppStoreVerifier
from saywell.billing.stores.interface import (
    InvalidReceiptError,
    PurchaseState,
    StorePurchase,
    StoreUnavailableError,
)
from tests.keys import CLIENT_KEY

KEY = jwt.Key.load(CLIENT_KEY, "ES256")
VERIFIER = AppStoreVerifier("app.saywell", "issuer-id", "KEY123", KEY)
USER_ID = uuid.uuid4()
EXPIRY = datetime(2030, 1, 1, tzinfo=UTC)
GRACE_EXPIRY = datetime(2030, 1, 17, tzinfo=UTC)


@pytest.fixture(autouse=True)
def apple():
    with responses.RequestsMock() as mock:
        yield mock


def sign_transaction(**overrides):
    transaction = {
        "transactionId": "2002",
        "originalTransactionId": "2001",
        "bundleId": "app.saywell",
        "productId": "pack_600",
        "appAccountToken": str(USER_ID),
        "quantity": 1,
    }
    return jwt.encode(transaction | overrides, KEY, "ES256")


def add_transaction(apple, base_url=PRODUCTION_URL, **overrides):
    body = {"signedTransactionInfo": sign_transaction(**overrides)}
    apple.get(f"{base_url}/transactions/2002", json=body)


def add_subscription(apple, status):
    add_transaction(apple, productId="monthly")
    renewal = {"gracePeriodExpiresDate": GRACE_EXPIRY.timestamp() * 1000}
    latest = {
        "originalTransactionId": "2001",
        "status": status,
        "signedTransactionInfo": sign_transaction(
            productId="annual", expiresDate=EXPIRY.timestamp() * 1000
        ),
        "signedRenewalInfo": jwt.encode(renewal, KEY, "ES256"),
    }
    body = {"data": [{"lastTransactions": [latest]}]}
    apple.get(f"{PRODUCTION_URL}/subscriptions/2001", json=body)


def fetch_purchase(receipt="2002"):
    return VERIFIER.fetch_purchase(ProductId.PACK_600, receipt)


def test_pack_is_keyed_by_its_transaction_id(apple):
    add_transaction(apple, quantity=2)

    assert fetch_purchase() == StorePurchase(
        "2002", ProductId.PACK_600, PurchaseState.ACTIVE, USER_ID, quantity=2
    )


def test_lifetime_is_keyed_by_its_original_transaction_id(apple):
    add_transaction(apple, productId="lifetime")

    assert fetch_purchase().purchase_key == "2001"


def test_request_carries_a_signed_api_token(apple):
    add_transaction(apple)

    fetch_purchase()

    token = apple.calls[0].request.headers["Authorization"].removeprefix("Bearer ")
    public_key = jwt.Key.load(CLIENT_KEY.public_key(), "ES256")
    claims = jwt.decode(token, public_key, ["ES256"], audience="appstoreconnect-v1")
    assert (claims["iss"], claims["bid"]) == ("issuer-id", "app.saywell")
    assert jwt.get_unverified_header(token)["kid"] == "KEY123"


def test_revoked_transaction_is_refunded(apple):
    add_transaction(apple, revocationDate=1_700_000_000_000)

    assert fetch_purchase().state is PurchaseState.REFUNDED


@pytest.mark.parametrize(
    ("status", "state", "expires_at"),
    [
        (1, PurchaseState.ACTIVE, EXPIRY),
        (2, PurchaseState.EXPIRED, EXPIRY),
        (3, PurchaseState.EXPIRED, EXPIRY),
        (4, PurchaseState.ACTIVE, GRACE_EXPIRY),
        (5, PurchaseState.REFUNDED, EXPIRY),
    ],
)
def test_subscription_reflects_its_latest_transaction(apple, status, state, expires_at):
    add_subscription(apple, status)

    assert fetch_purchase() == StorePurchase("2001", ProductId.ANNUAL, state, USER_ID, expires_at)


@pytest.mark.parametrize(
    "answer", [{"status": 401}, {"status": 404, "json": {"errorCode": 4040010}}]
)
def test_sandbox_is_tried_after_production(apple, answer):
    apple.get(f"{PRODUCTION_URL}/transactions/2002", **answer)
    add_transaction(apple, SANDBOX_URL)

    assert fetch_purchase().state is PurchaseState.ACTIVE


def test_transaction_unknown_to_both_environments_is_invalid(apple):
    for base_url in (PRODUCTION_URL, SANDBOX_URL):
        apple.get(f"{base_url}/transactions/2002", status=404, json={"errorCode": 4040010})

    with pytest.raises(InvalidReceiptError):
        fetch_purchase()


def test_transaction_is_not_invalid_while_production_refuses_the_key(apple):
    apple.get(f"{PRODUCTION_URL}/transactions/2002", status=401)
    apple.get(f"{SANDBOX_URL}/transactions/2002", status=404, json={"errorCode": 4040010})

    with pytest.raises(StoreUnavailableError):
        fetch_purchase()


@pytest.mark.parametrize("overrides", [{"bundleId": "com.other"}, {"productId": "coins"}])
def test_transaction_for_another_app_or_product_is_invalid(apple, overrides):
    add_transaction(apple, **overrides)

    with pytest.raises(InvalidReceiptError):
        fetch_purchase()


@pytest.mark.parametrize("receipt", ["", "../history/1", "2002?x=1", "2002\n"])
def test_malformed_receipt_is_invalid_without_a_request(receipt):
    with pytest.raises(InvalidReceiptError):
        fetch_purchase(receipt)


@pytest.mark.parametrize(
    "answer",
    [
        {"status": 404, "json": {"errorCode": 4040002}},
        {"status": 429, "json": {"errorCode": 4290000}},
        {"status": 500, "json": {"errorCode": 5000001}},
        {"status": 200, "body": "<html>"},
        {"body": requests.Timeout()},
    ],
)
def test_temporary_failure_is_unavailable(apple, answer):
    apple.get(f"{PRODUCTION_URL}/transactions/2002", **answer)

    with pytest.raises(StoreUnavailableError):
        fetch_purchase()
