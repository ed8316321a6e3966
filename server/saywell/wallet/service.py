"""The rules of the token wallet.

Every write locks the user's row, so a user's changes apply one at a time. The functions that
write leave the commit to their caller, and the change is published after that commit.
"""

import uuid
from datetime import datetime

from sqlalchemy import bindparam, select

from saywell.accounts.models import ReflectionMode, Tier, User, lock_user
from saywell.database import db, fetch_rows, get_utc_now
from saywell.errors import AccountDeletedError, ApiError, PaidTierRequiredError
from saywell.wallet.events import publish_after_commit
from saywell.wallet.models import Charge, LedgerReason, TokenLedger, Wallet
from saywell.wallet.prices import COSTS, MONTHLY_GRANTS, PACKS, Item
from saywell.wallet.snapshot import WalletSnapshot, build_snapshot

MAX_APPLIED_REF_IDS = 20

DEBIT_REASONS = {
    Item.DEVICE_REFLECTION: LedgerReason.REFLECTION,
    Item.CLOUD_REFLECTION: LedgerReason.CLOUD_REFLECTION,
    Item.REWRITE: LedgerReason.REWRITE,
}

WALLET_QUERY = (
    select(*Wallet.__table__.columns, User.tier)
    .join_from(Wallet, User)
    .where(Wallet.user_id == bindparam("user_id"))
)


class ChargeFinalError(ApiError):
    def __init__(self) -> None:
        super().__init__(409, "charge_final", "This has already been paid for.")


class InsufficientTokensError(ApiError):
    def __init__(self) -> None:
        super().__init__(402, "insufficient_tokens", "You don’t have enough tokens for that.")


def create_wallet(user: User) -> Wallet:
    """Open the wallet of a new user. Sign-up counts as that month's grant."""
    wallet = Wallet(user=user, last_grant_month="", last_grant_amount=0)
    db.session.add(wallet)
    db.session.flush()
    _apply_monthly_grant(wallet)
    return wallet


def read_wallet(user_id: uuid.UUID) -> WalletSnapshot:
    """Return the wallet. When the monthly grant is due, apply it and commit first."""
    rows = fetch_rows(WALLET_QUERY, user_id=user_id)
    if not rows:
        raise AccountDeletedError
    if rows[0].last_grant_month >= _get_current_month():
        return build_snapshot(rows[0], rows[0].tier)
    wallet = _lock_wallet(user_id)
    _apply_monthly_grant(wallet)
    db.session.commit()
    return build_snapshot(wallet, wallet.user.tier)


def list_ledger_entries(
    user_id: uuid.UUID, cursor: str | None, limit: int
) -> tuple[list[TokenLedger], str | None]:
    """Return a page of entries, newest first, and the cursor of the next page."""
    query = select(TokenLedger).where(TokenLedger.user_id == user_id)
    if cursor is not None:
        query = query.where(TokenLedger.wallet_version < int(cursor))
    entries = list(
        db.session.scalars(query.order_by(TokenLedger.wallet_version.desc()).limit(limit + 1))
    )
    next_cursor = str(entries[limit - 1].wallet_version) if len(entries) > limit else None
    return entries[:limit], next_cursor


def apply_debit(user_id: uuid.UUID, item: Item, ref_id: uuid.UUID) -> WalletSnapshot:
    """Charge, once and finally, for something that the phone has already shown.

    A debit above the balance is waived. A device reflection replaces an earlier cloud charge
    of the same `ref_id` and refunds the difference.
    """
    wallet = _lock_wallet(user_id)
    _apply_monthly_grant(wallet)
    charge = db.session.get(Charge, (user_id, ref_id), populate_existing=True)
    if charge is None:
        db.session.add(Charge(user_id=user_id, ref_id=ref_id, item=item))
        delta = -COSTS[item] if wallet.balance >= COSTS[item] else 0
        reason = DEBIT_REASONS[item]
    elif charge.item is item:
        return build_snapshot(wallet, wallet.user.tier)
    elif charge.item is Item.CLOUD_REFLECTION and item is Item.DEVICE_REFLECTION:
        charge.item = item
        delta = COSTS[Item.CLOUD_REFLECTION] - COSTS[item]
        reason = LedgerReason.REFUND
    else:
        raise ChargeFinalError
    wallet.applied_ref_ids = [*wallet.applied_ref_ids, str(ref_id)][-MAX_APPLIED_REF_IDS:]
    _record_change(wallet, delta, reason, str(ref_id))
    return build_snapshot(wallet, wallet.user.tier)


def is_cloud_charge_due(user_id: uuid.UUID, ref_id: uuid.UUID) -> bool:
    """Return or raise what `charge_cloud_reflection` would, without charging. Takes the lock."""
    return _is_cloud_charge_due(_lock_wallet(user_id), ref_id)


def charge_cloud_reflection(user_id: uuid.UUID, ref_id: uuid.UUID) -> bool:
    """Charge for a cloud reflection. Return False when `ref_id` has already paid for one.

    Raises ChargeFinalError after a device debit, PaidTierRequiredError on the free tier, and
    InsufficientTokensError when the balance is below the price.
    """
    wallet = _lock_wallet(user_id)
    if not _is_cloud_charge_due(wallet, ref_id):
        return False
    item = Item.CLOUD_REFLECTION
    db.session.add(Charge(user_id=user_id, ref_id=ref_id, item=item))
    _record_change(wallet, -COSTS[item], DEBIT_REASONS[item], str(ref_id))
    return True


def change_tier(user_id: uuid.UUID, tier: Tier, plan_expires_at: datetime | None) -> None:
    """Set the tier. An upgrade tops this month's grant up to the new tier's, once."""
    wallet = _lock_wallet(user_id)
    user = wallet.user
    if (user.tier, wallet.plan_expires_at) == (tier, plan_expires_at):
        return
    user.tier = tier
    wallet.plan_expires_at = plan_expires_at
    if tier is Tier.FREE:
        user.reflection_mode = ReflectionMode.DEVICE
    else:
        wallet.has_purchased = True
    # While this month's grant is still due, the next read pays the new tier's in full.
    is_month_granted = wallet.last_grant_month >= _get_current_month()
    top_up = max(MONTHLY_GRANTS[tier] - wallet.last_grant_amount, 0) if is_month_granted else 0
    wallet.last_grant_amount += top_up
    _record_change(wallet, top_up, LedgerReason.UPGRADE_GRANT, wallet.last_grant_month)


def credit_pack(user_id: uuid.UUID, product_id: str, ref_id: str, quantity: int = 1) -> None:
    """Credit a pack. The caller guarantees one call per store transaction."""
    wallet = _lock_wallet(user_id)
    wallet.has_purchased = True
    _record_change(wallet, PACKS[product_id] * quantity, LedgerReason.PACK_PURCHASE, ref_id)


def refund_pack(user_id: uuid.UUID, product_id: str, ref_id: str, quantity: int = 1) -> None:
    """Take back a refunded pack, down to 0. The caller guarantees one call per transaction."""
    wallet = _lock_wallet(user_id)
    unspent_amount = min(PACKS[product_id] * quantity, wallet.balance)
    _record_change(wallet, -unspent_amount, LedgerReason.STORE_REFUND, ref_id)


def _get_current_month() -> str:
    return get_utc_now().strftime("%Y-%m")


def _lock_wallet(user_id: uuid.UUID) -> Wallet:
    user = lock_user(user_id)
    wallet = db.session.get_one(Wallet, user_id, populate_existing=True)
    wallet.user = user
    return wallet


def _apply_monthly_grant(wallet: Wallet) -> None:
    month = _get_current_month()
    if wallet.last_grant_month < month:
        wallet.last_grant_month = month
        wallet.last_grant_amount = MONTHLY_GRANTS[wallet.user.tier]
        _record_change(wallet, wallet.last_grant_amount, LedgerReason.MONTHLY_GRANT, month)


def _is_cloud_charge_due(wallet: Wallet, ref_id: uuid.UUID) -> bool:
    _apply_monthly_grant(wallet)
    charge = db.session.get(Charge, (wallet.user_id, ref_id), populate_existing=True)
    if charge is not None:
        if charge.item is not Item.CLOUD_REFLECTION:
            raise ChargeFinalError
        return False
    if wallet.user.tier is Tier.FREE:
        raise PaidTierRequiredError
    if wallet.balance < COSTS[Item.CLOUD_REFLECTION]:
        raise InsufficientTokensError
    return True


def _record_change(wallet: Wallet, delta: int, reason: LedgerReason, ref_id: str) -> None:
    """Raise the version, write the ledger entry of a non-zero `delta`, and publish."""
    wallet.balance += delta
    wallet.version += 1
    if delta != 0:
        db.session.add(
            TokenLedger(
                user_id=wallet.user_id,
                wallet_version=wallet.version,
                delta=delta,
                reason=reason,
                ref_id=ref_id,
            )
        )
    publish_after_commit(wallet.user_id, build_snapshot(wallet, wallet.user.tier))
