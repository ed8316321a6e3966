"""When a purchase is next checked with its store."""

from datetime import datetime, timedelta

from saywell.billing.models import Entitlement
from saywell.billing.products import ProductKind
from saywell.billing.stores.interface import PurchaseState

RETRY_INTERVAL = timedelta(minutes=15)
ACTIVE_INTERVAL = timedelta(days=1)
MAX_INTERVAL = timedelta(days=7)
# Longer than the stores' refund, billing-retry and pause periods.
CHECK_WINDOW = timedelta(days=120)


def get_next_check_time(entitlement: Entitlement, now: datetime) -> datetime | None:
    """Return the time of the next check, or None when the purchase can no longer change."""
    if entitlement.is_final:
        return None
    is_active = entitlement.state is PurchaseState.ACTIVE
    if is_active and entitlement.expires_at:
        return min(entitlement.expires_at, now + ACTIVE_INTERVAL)
    age = now - (entitlement.expires_at or entitlement.created_at)
    if age > CHECK_WINDOW and not (is_active and entitlement.kind is ProductKind.LIFETIME):
        return None
    # A change grows less likely with age, so the interval grows with it.
    min_interval = ACTIVE_INTERVAL if is_active else RETRY_INTERVAL
    return now + min(max(age / 4, min_interval), MAX_INTERVAL)
