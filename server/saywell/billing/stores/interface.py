"""The interface to a store's server API."""

import enum
import uuid
from dataclasses import dataclass
from datetime import datetime
from typing import Protocol

from saywell.billing.products import ProductId

# Seconds to connect and to read, for every call to a store.
STORE_TIMEOUT_SEC = (3.0, 8.0)


class Store(enum.StrEnum):
    APP_STORE = "app_store"
    GOOGLE_PLAY = "google_play"


class PurchaseState(enum.StrEnum):
    # Includes a billing grace period and a cancelled subscription that has paid time left.
    ACTIVE = "active"
    PENDING = "pending"
    # Includes billing retry, account hold and pause, from which a subscription can recover.
    EXPIRED = "expired"
    REFUNDED = "refunded"


@dataclass(frozen=True)
class StorePurchase:
    """A purchase as its store reports it now."""

    # Identifies the purchase within its store, is stable across renewals and is a valid receipt.
    purchase_key: str
    product_id: ProductId
    state: PurchaseState
    # The user id that the app attached at purchase time; None for a code redeemed in the store.
    account_id: uuid.UUID | None
    expires_at: datetime | None = None
    quantity: int = 1
    needs_acknowledgement: bool = False
    # The `purchase_key` of the subscription that this one supersedes.
    replaced_purchase_key: str | None = None


class InvalidReceiptError(Exception):
    """The store has no purchase of this app for the receipt. Retrying cannot succeed."""


class StoreUnavailableError(Exception):
    """The store gave no usable answer. Retrying may succeed."""


class StoreVerifier(Protocol):
    """Every method raises `StoreUnavailableError` on a temporary failure."""

    def fetch_purchase(self, product_id: ProductId, receipt: str) -> StorePurchase:
        """Return the current state of a purchase, or raise `InvalidReceiptError`."""

    def acknowledge_purchase(self, product_id: ProductId, purchase_key: str) -> None:
        """Tell the store that the purchase was delivered."""

    def list_refunded_purchase_keys(self) -> list[str]:
        """Return the keys of recently refunded purchases, if the store publishes such a list."""


def parse_product_id(value: str) -> ProductId:
    try:
        return ProductId(value)
    except ValueError as error:
        raise InvalidReceiptError(f"productId={value!r} is not in the catalogue") from error


def parse_account_id(value: str | None) -> uuid.UUID | None:
    if not value:
        return None
    try:
        return uuid.UUID(value)
    except ValueError as error:
        raise InvalidReceiptError("the purchase's account id is not a UUID") from error
