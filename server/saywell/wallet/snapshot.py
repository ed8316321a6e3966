"""The wallet as the app sees it."""

from dataclasses import dataclass
from datetime import date, datetime, timedelta
from typing import Any

from sqlalchemy import Row

from saywell.accounts.models import Tier
from saywell.wallet.models import Wallet
from saywell.wallet.prices import MONTHLY_GRANTS


@dataclass(frozen=True, kw_only=True)
class WalletSnapshot:
    balance: int
    version: int
    applied_ref_ids: list[str]
    tier: Tier
    has_purchased: bool
    plan_expires_at: datetime | None
    next_grant_date: date
    next_grant_amount: int


def build_snapshot(wallet: Wallet | Row[Any], tier: Tier) -> WalletSnapshot:
    grant_month_start = date.fromisoformat(f"{wallet.last_grant_month}-01")
    return WalletSnapshot(
        balance=wallet.balance,
        version=wallet.version,
        applied_ref_ids=wallet.applied_ref_ids,
        tier=tier,
        has_purchased=wallet.has_purchased,
        plan_expires_at=wallet.plan_expires_at,
        next_grant_date=(grant_month_start + timedelta(days=31)).replace(day=1),
        next_grant_amount=MONTHLY_GRANTS[tier],
    )
