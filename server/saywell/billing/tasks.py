"""Periodic checks that follow a purchase through renewal, grace, expiry and refund."""

import logging
import uuid
from datetime import timedelta

from celery import shared_task
from sqlalchemy import Text, any_, literal, select, update
from sqlalchemy.dialects.postgresql import ARRAY

from saywell.accounts.models import lock_user
from saywell.adapters import get_adapters
from saywell.billing.entitlements import change_state, find_owner_id, record_purchase
from saywell.billing.models import Entitlement
from saywell.billing.products import ProductKind
from saywell.billing.schedule import RETRY_INTERVAL, get_next_check_time
from saywell.billing.stores.interface import (
    InvalidReceiptError,
    PurchaseState,
    Store,
    StoreUnavailableError,
)
from saywell.billing.verifiers import get_store_verifier
from saywell.database import db, get_utc_now
from saywell.errors import ApiError
from saywell.tasks import enqueue_after_commit

logger = logging.getLogger(__name__)

RECHECK_BATCH_SIZE = 1000
# How long a plan outlives its expiry while its store cannot say whether it renewed.
OUTAGE_TOLERANCE = timedelta(days=3)


@shared_task
def recheck_purchases() -> None:
    """Enqueue the checks that are due. A lost or failed check falls due again."""
    now = get_utc_now()
    due_ids = db.session.scalars(
        select(Entitlement.id)
        .where(Entitlement.next_check_at <= now, Entitlement.user_id.is_not(None))
        .order_by(Entitlement.next_check_at)
        .limit(RECHECK_BATCH_SIZE)
        .with_for_update(skip_locked=True)
    ).all()
    db.session.execute(
        update(Entitlement)
        .where(Entitlement.id.in_(due_ids))
        .values(next_check_at=now + RETRY_INTERVAL)
    )
    for entitlement_id in due_ids:
        enqueue_after_commit(recheck_purchase, str(entitlement_id))
    db.session.commit()


@shared_task
def recheck_purchase(entitlement_id: str) -> None:
    """Apply the store's current answer, then acknowledge the purchase if it awaits that."""
    entitlement = db.session.get(Entitlement, uuid.UUID(entitlement_id))
    db.session.commit()  # Returns the connection to the pool while the store answers.
    if entitlement is None or entitlement.user_id is None:
        return
    try:
        _synchronize_purchase(entitlement, entitlement.user_id)
    except ApiError as error:
        logger.info("Entitlement id=%s changed owner during its check: %s", entitlement_id, error)


@shared_task
def recheck_refunded_purchases() -> None:
    """Apply each store's list of recent refunds."""
    for store, verifier in get_adapters().store_verifiers.items():
        try:
            purchase_keys = verifier.list_refunded_purchase_keys()
        except StoreUnavailableError as error:
            logger.error("Listing refunds failed for store=%s: %s", store, error)
        else:
            _enqueue_refunds(store, purchase_keys)


@shared_task
def apply_refund(entitlement_id: str) -> None:
    """Take back a one-time purchase that its store lists as refunded."""
    entitlement = db.session.get_one(Entitlement, uuid.UUID(entitlement_id))
    if owner_id := _lock_owner(entitlement):
        change_state(entitlement, owner_id, PurchaseState.REFUNDED)
    db.session.commit()


def _enqueue_refunds(store: Store, purchase_keys: list[str]) -> None:
    entitlements = db.session.scalars(
        select(Entitlement).where(
            Entitlement.store == store,
            # One array parameter, since the list can exceed the limit on bind parameters.
            Entitlement.purchase_key == any_(literal(purchase_keys, ARRAY(Text))),
            Entitlement.state == PurchaseState.ACTIVE,
        )
    )
    for entitlement in entitlements.all():
        # A refunded subscription payment need not end the subscription, so the store decides.
        is_subscription = entitlement.kind is ProductKind.SUBSCRIPTION
        task = recheck_purchase if is_subscription else apply_refund
        enqueue_after_commit(task, str(entitlement.id))
    db.session.commit()


def _synchronize_purchase(entitlement: Entitlement, holder_id: uuid.UUID) -> None:
    store, checked_at = entitlement.store, get_utc_now()
    try:
        verifier = get_store_verifier(store)
        purchase = verifier.fetch_purchase(entitlement.product_id, entitlement.purchase_key)
        owner_id = find_owner_id(store, purchase, holder_id)
        entitlement, _ = record_purchase(store, purchase, owner_id, checked_at)
        db.session.commit()
        if entitlement.state is PurchaseState.ACTIVE and purchase.needs_acknowledgement:
            verifier.acknowledge_purchase(purchase.product_id, purchase.purchase_key)
    except (InvalidReceiptError, StoreUnavailableError) as error:
        logger.warning("Check failed for entitlement id=%s: %s", entitlement.id, error)
        _postpone_check(entitlement, is_temporary=isinstance(error, StoreUnavailableError))


def _postpone_check(entitlement: Entitlement, is_temporary: bool) -> None:
    now = get_utc_now()
    if owner_id := _lock_owner(entitlement):
        is_overdue = entitlement.expires_at and entitlement.expires_at + OUTAGE_TOLERANCE < now
        if is_overdue and entitlement.state is PurchaseState.ACTIVE:
            change_state(entitlement, owner_id, PurchaseState.EXPIRED)
        next_check_at = get_next_check_time(entitlement, now)
        retry_at = now + RETRY_INTERVAL
        entitlement.next_check_at = next_check_at and (
            retry_at if is_temporary else max(next_check_at, retry_at)
        )
    db.session.commit()


def _lock_owner(entitlement: Entitlement) -> uuid.UUID | None:
    """Lock the owner and reload `entitlement`. Return None if it has no owner or changed owner."""
    owner_id = entitlement.user_id
    if owner_id is None:
        return None
    lock_user(owner_id)
    db.session.refresh(entitlement, with_for_update=True)
    return owner_id if entitlement.user_id == owner_id else None
