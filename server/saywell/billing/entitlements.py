"""Applies a store's answer to the entitlement, the ledger and the tier, without committing."""

import uuid
from datetime import datetime

from sqlalchemy import select, update
from sqlalchemy.dialects.postgresql import insert

from saywell.accounts.models import Tier, User, lock_user
from saywell.billing.errors import PurchaseRefusedError
from saywell.billing.models import Entitlement
from saywell.billing.products import TIER_BY_PLAN, ProductKind, get_product_kind
from saywell.billing.schedule import RETRY_INTERVAL, get_next_check_time
from saywell.billing.stores.interface import PurchaseState, Store, StorePurchase
from saywell.database import db, get_utc_now
from saywell.wallet.service import change_tier, credit_pack, refund_pack


def find_owner_id(store: Store, purchase: StorePurchase, claimant_id: uuid.UUID) -> uuid.UUID:
    """Return the id of the account that `purchase` belongs to.

    That is the account that the store names, else the one that holds it. A plan that has neither
    goes to `claimant_id`; a pack does only if it was bought outside the app and never claimed.
    """
    if purchase.account_id and db.session.get(User, purchase.account_id):
        return purchase.account_id
    entitlement = _find_entitlement(store, purchase.purchase_key)
    if entitlement and entitlement.user_id:
        return entitlement.user_id
    if get_product_kind(purchase.product_id) is ProductKind.PACK:
        if entitlement:
            raise PurchaseRefusedError("receipt_replayed")
        if purchase.account_id:
            raise PurchaseRefusedError("purchase_foreign")
    return claimant_id


def record_purchase(
    store: Store, purchase: StorePurchase, owner_id: uuid.UUID, checked_at: datetime
) -> tuple[Entitlement, bool]:
    """Apply the answer requested at `checked_at`. Return the row and whether it gained anything."""
    entitlement = _lock_or_create_entitlement(store, purchase, owner_id, checked_at)
    # Concurrent checks can finish out of order.
    if entitlement.is_final or checked_at < entitlement.checked_at:
        return entitlement, False
    previous_owner_id = entitlement.user_id
    previous_values = (entitlement.user_id, entitlement.product_id, entitlement.state)
    entitlement.user_id = owner_id
    entitlement.product_id = purchase.product_id
    entitlement.expires_at = purchase.expires_at
    entitlement.checked_at = checked_at
    if purchase.replaced_purchase_key and purchase.state is PurchaseState.ACTIVE:
        _end_replaced_plan(store, purchase.replaced_purchase_key, owner_id)
    change_state(entitlement, owner_id, _get_effective_state(purchase))
    if previous_owner_id and previous_owner_id != owner_id:
        _refresh_tier(previous_owner_id)
    is_active = entitlement.state is PurchaseState.ACTIVE
    if is_active and purchase.needs_acknowledgement:
        entitlement.next_check_at = get_utc_now() + RETRY_INTERVAL
    is_changed = previous_values != (owner_id, entitlement.product_id, entitlement.state)
    return entitlement, is_active and is_changed


def change_state(entitlement: Entitlement, owner_id: uuid.UUID, state: PurchaseState) -> None:
    """Move `entitlement` to `state` and settle the wallet. The caller holds the owner's lock."""
    was_active = entitlement.state is PurchaseState.ACTIVE
    # A delivered purchase never returns to pending, from which it would be credited again.
    if state is not PurchaseState.PENDING:
        entitlement.state = state
    if state is PurchaseState.REFUNDED and entitlement.kind is not ProductKind.SUBSCRIPTION:
        entitlement.is_final = True
    entitlement.next_check_at = get_next_check_time(entitlement, get_utc_now())
    if entitlement.kind is not ProductKind.PACK:
        _refresh_tier(owner_id)
    elif state is PurchaseState.ACTIVE and not was_active:
        credit_pack(owner_id, entitlement.product_id, str(entitlement.id), entitlement.quantity)
    elif state is PurchaseState.REFUNDED and was_active:
        refund_pack(owner_id, entitlement.product_id, str(entitlement.id), entitlement.quantity)


def _get_effective_state(purchase: StorePurchase) -> PurchaseState:
    has_lapsed = purchase.expires_at is not None and purchase.expires_at <= get_utc_now()
    if has_lapsed and purchase.state is PurchaseState.ACTIVE:
        return PurchaseState.EXPIRED
    return purchase.state


def _find_entitlement(store: Store, purchase_key: str) -> Entitlement | None:
    return db.session.scalar(
        select(Entitlement)
        .filter_by(store=store, purchase_key=purchase_key)
        .execution_options(populate_existing=True)
    )


def _lock_or_create_entitlement(
    store: Store, purchase: StorePurchase, owner_id: uuid.UUID, checked_at: datetime
) -> Entitlement:
    existing = _find_entitlement(store, purchase.purchase_key)
    user_ids = {owner_id, (existing and existing.user_id) or owner_id}
    for user_id in sorted(user_ids):  # A fixed order cannot deadlock.
        lock_user(user_id)
    key = {"store": store, "purchase_key": purchase.purchase_key}
    db.session.execute(
        insert(Entitlement)
        .values(
            user_id=owner_id,
            product_id=purchase.product_id,
            quantity=purchase.quantity,
            checked_at=checked_at,
            **key,
        )
        .on_conflict_do_nothing()
    )
    entitlement = db.session.scalars(
        select(Entitlement)
        .filter_by(**key)
        .with_for_update()
        .execution_options(populate_existing=True)
    ).one()
    # Only the store's own word takes a purchase from an account, which may have just claimed it.
    if entitlement.user_id not in (None, owner_id) and (
        purchase.account_id != owner_id or entitlement.user_id not in user_ids
    ):
        raise PurchaseRefusedError("purchase_foreign")
    return entitlement


def _end_replaced_plan(store: Store, purchase_key: str, owner_id: uuid.UUID) -> None:
    db.session.execute(
        update(Entitlement)
        .filter_by(store=store, purchase_key=purchase_key, user_id=owner_id)
        .values(state=PurchaseState.EXPIRED, is_final=True, next_check_at=None)
    )


def _refresh_tier(user_id: uuid.UUID) -> None:
    active_plans = db.session.execute(
        select(Entitlement.product_id, Entitlement.expires_at)
        .filter_by(user_id=user_id, state=PurchaseState.ACTIVE)
        .where(Entitlement.product_id.in_(TIER_BY_PLAN))
        .order_by(Entitlement.expires_at)
    )
    latest_expiry_by_plan = {plan.product_id: plan.expires_at for plan in active_plans}
    for product_id, tier in TIER_BY_PLAN.items():
        if product_id in latest_expiry_by_plan:
            change_tier(user_id, tier, latest_expiry_by_plan[product_id])
            return
    change_tier(user_id, Tier.FREE, None)
