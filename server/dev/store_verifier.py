"""A stand-in for both stores, which believes what a test receipt says."""

import re
from datetime import timedelta

from saywell.billing.products import ProductId
from saywell.billing.stores.interface import (
    InvalidReceiptError,
    PurchaseState,
    Store,
    StorePurchase,
    StoreVerifier,
    parse_account_id,
    parse_product_id,
)
from saywell.database import get_utc_now

# test-receipt:<productId>:<userId>:<transaction id>:<state>. A periodic check sends the purchase
# key, which has no state, so a pending purchase clears at its first check.
RECEIPT_PATTERN = re.compile(
    r"(?P<key>test-receipt:(?P<product_id>\w+):(?P<user_id>[\w-]+):[\w.-]{1,100})"
    r"(?::(?P<state>purchased|pending|refunded))?"
)
STATE_BY_NAME = {
    "purchased": PurchaseState.ACTIVE,
    "pending": PurchaseState.PENDING,
    "refunded": PurchaseState.REFUNDED,
}
PERIOD_BY_PLAN = {ProductId.MONTHLY: timedelta(days=30), ProductId.ANNUAL: timedelta(days=365)}


class FakeStoreVerifier:
    def fetch_purchase(self, product_id: ProductId, receipt: str) -> StorePurchase:
        match = RECEIPT_PATTERN.fullmatch(receipt)
        if match is None:
            raise InvalidReceiptError("receipt is not a test receipt")
        purchased_id = parse_product_id(match["product_id"])
        period = PERIOD_BY_PLAN.get(purchased_id)
        today = get_utc_now().replace(hour=12, minute=0, second=0, microsecond=0)
        return StorePurchase(
            purchase_key=match["key"],
            product_id=purchased_id,
            state=STATE_BY_NAME[match["state"] or "purchased"],
            account_id=parse_account_id(match["user_id"]),
            expires_at=today + period if period else None,
        )

    def acknowledge_purchase(self, product_id: ProductId, purchase_key: str) -> None:
        """Do nothing: a test purchase never awaits acknowledgement."""

    def list_refunded_purchase_keys(self) -> list[str]:
        return []


def create_fake_store_verifiers() -> dict[Store, StoreVerifier]:
    return dict.fromkeys(Store, FakeStoreVerifier())
