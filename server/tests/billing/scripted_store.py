import uuid
from dataclasses import replace
from datetime import timedelta

from saywell.billing.products import ProductId, ProductKind, get_product_kind
from saywell.billing.stores.interface import (
    InvalidReceiptError,
    PurchaseState,
    StorePurchase,
    StoreUnavailableError,
)
from saywell.database import get_utc_now


class ScriptedStore:
    """A store whose purchases a test creates and changes."""

    def __init__(self):
        self.purchases: dict[str, StorePurchase] = {}
        self.refunded_keys: list[str] = []
        self.is_available = True
        self.accepts_acknowledgements = True

    def sell(self, product_id: str, user, **overrides) -> StorePurchase:
        is_subscription = get_product_kind(ProductId(product_id)) is ProductKind.SUBSCRIPTION
        purchase = StorePurchase(
            purchase_key=uuid.uuid4().hex,
            product_id=ProductId(product_id),
            state=PurchaseState.ACTIVE,
            account_id=user.id if user else None,
            expires_at=get_utc_now() + timedelta(days=30) if is_subscription else None,
        )
        self.purchases[purchase.purchase_key] = purchase
        return self.update(purchase, **overrides)

    def update(self, purchase: StorePurchase, **changes) -> StorePurchase:
        key = purchase.purchase_key
        self.purchases[key] = replace(self.purchases[key], **changes)
        return self.purchases[key]

    def fetch_purchase(self, product_id, receipt):
        self._check_availability()
        if receipt not in self.purchases:
            raise InvalidReceiptError("unknown receipt")
        return self.purchases[receipt]

    def acknowledge_purchase(self, product_id, purchase_key):
        if not self.accepts_acknowledgements:
            raise StoreUnavailableError("scripted outage")
        self.update(self.purchases[purchase_key], needs_acknowledgement=False)

    def list_refunded_purchase_keys(self):
        self._check_availability()
        return self.refunded_keys

    def _check_availability(self):
        if not self.is_available:
            raise StoreUnavailableError("scripted outage")


def post_receipt(client, purchase: StorePurchase, **overrides):
    body = {
        "store": "google_play",
        "productId": purchase.product_id,
        "receipt": purchase.purchase_key,
    }
    return client.post("/entitlements/verify", json=body | overrides)
