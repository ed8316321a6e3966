import uuid

import pytest
import responses
from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat

from dev.store_verifier import FakeStoreVerifier
from saywell.billing.products import ProductId
from saywell.billing.stores.factory import create_store_verifiers
from saywell.billing.stores.google_play import APPLICATIONS_URL
from saywell.billing.stores.interface import InvalidReceiptError, PurchaseState, Store
from saywell.config import ProductionSettings
from tests.keys import CLIENT_PRIVATE_PEM, PROVIDER_KEY

TEST_RECEIPT = f"test-receipt:pack_600:{uuid.uuid4()}:1"


def create_verifiers(**values):
    settings = ProductionSettings.model_construct(apple_bundle_id="app.saywell", **values)
    return create_store_verifiers(settings)


@pytest.fixture(scope="module")
def verifiers():
    service_account_key = PROVIDER_KEY.private_bytes(
        Encoding.PEM, PrivateFormat.PKCS8, NoEncryption()
    )
    return create_verifiers(
        app_store_issuer_id="issuer",
        app_store_key_id="key",
        app_store_private_key=CLIENT_PRIVATE_PEM,
        google_play_package_name="app.saywell",
        google_play_service_account={
            "client_email": "billing@saywell.test",
            "token_uri": "https://oauth2.saywell.test/token",
            "private_key": service_account_key.decode(),
        },
    )


def test_store_without_credentials_has_no_verifier():
    assert create_verifiers() == {}


@pytest.mark.parametrize("name", ["app_store_key_id", "google_play_package_name"])
def test_incomplete_credentials_stop_the_start(name):
    with pytest.raises(SystemExit, match=name.upper()):
        create_verifiers(**{name: "value"})


@pytest.mark.parametrize("store_name", Store)
def test_production_verifier_refuses_a_test_receipt(verifiers, store_name):
    with pytest.raises(InvalidReceiptError):
        verifiers[store_name].fetch_purchase(ProductId.PACK_600, f"{TEST_RECEIPT}:purchased")


@responses.activate
def test_google_play_request_carries_the_service_account_token(verifiers):
    responses.post(
        "https://oauth2.saywell.test/token", json={"access_token": "granted", "expires_in": 3600}
    )
    route = responses.get(f"{APPLICATIONS_URL}/app.saywell/purchases/voidedpurchases", json={})

    verifiers[Store.GOOGLE_PLAY].list_refunded_purchase_keys()

    assert route.calls[0].request.headers["Authorization"] == "Bearer granted"


@pytest.mark.parametrize(
    ("name", "state"),
    [
        ("purchased", PurchaseState.ACTIVE),
        ("pending", PurchaseState.PENDING),
        ("refunded", PurchaseState.REFUNDED),
    ],
)
def test_dev_verifier_keeps_one_key_across_states(name, state):
    purchase = FakeStoreVerifier().fetch_purchase(ProductId.PACK_600, f"{TEST_RECEIPT}:{name}")

    assert (purchase.purchase_key, purchase.state) == (TEST_RECEIPT, state)
