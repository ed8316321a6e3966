"""Verification of the purchases that the app reports."""

import logging
import uuid
from enum import StrEnum

from sqlalchemy import update

from saywell.billing.entitlements import find_owner_id, record_purchase
from saywell.billing.errors import PurchaseRefusedError
from saywell.billing.models import Entitlement
from saywell.billing.products import ProductId, ProductKind, get_product_kind
from saywell.billing.stores.interface import (
    InvalidReceiptError,
    PurchaseState,
    Store,
    StorePurchase,
    StoreUnavailableError,
)
from saywell.billing.tasks import recheck_purchase
from saywell.billing.verifiers import get_store_verifier
from saywell.database import db, get_utc_now
from saywell.tasks import enqueue_after_commit

logger = logging.getLogger(__name__)

REFUSAL_CODE_BY_STATE = {
    PurchaseState.PENDING: "purchase_pending",
    PurchaseState.EXPIRED: "purchase_expired",
    PurchaseState.REFUNDED: "purchase_refunded",
}


class Outcome(StrEnum):
    CREDITED = "credited"
    ALREADY_CREDITED = "already_credited"


def verify_purchase(
    user_id: uuid.UUID, store: Store, product_id: ProductId, receipt: str
) -> Outcome:
    """Check `receipt` with its store, then write the entitlement and the ledger in one commit.

    A pending, expired or refunded purchase is recorded before it is refused, so that it takes
    effect now and is checked again later.
    """
    db.session.commit()  # Returns the connection to the pool while the store answers.
    checked_at = get_utc_now()
    purchase = _fetch_claimed_purchase(store, product_id, receipt)
    if find_owner_id(store, purchase, user_id) != user_id:
        raise PurchaseRefusedError("purchase_foreign")
    entitlement, is_credited = record_purchase(store, purchase, user_id, checked_at)
    state = entitlement.state
    if state is PurchaseState.ACTIVE and purchase.needs_acknowledgement:
        enqueue_after_commit(recheck_purchase, str(entitlement.id))
    db.session.commit()
    if state is not PurchaseState.ACTIVE:
        raise PurchaseRefusedError(REFUSAL_CODE_BY_STATE[state])
    return Outcome.CREDITED if is_credited else Outcome.ALREADY_CREDITED


def anonymize_entitlements(user_id: uuid.UUID) -> None:
    """Detach the user's purchases and stop checking them. The caller commits."""
    db.session.execute(
        update(Entitlement).filter_by(user_id=user_id).values(user_id=None, next_check_at=None)
    )


def _fetch_claimed_purchase(store: Store, product_id: ProductId, receipt: str) -> StorePurchase:
    try:
        purchase = get_store_verifier(store).fetch_purchase(product_id, receipt)
    except InvalidReceiptError as error:
        raise PurchaseRefusedError("purchase_invalid") from error
    except StoreUnavailableError as error:
        logger.error("Purchase verification failed for store=%s: %s", store, error)
        raise PurchaseRefusedError("store_unavailable") from error
    # A subscriber may have switched between the monthly and the annual plan since the receipt.
    kinds = {get_product_kind(product_id), get_product_kind(purchase.product_id)}
    if purchase.product_id is not product_id and kinds != {ProductKind.SUBSCRIPTION}:
        raise PurchaseRefusedError("purchase_invalid")
    return purchase
