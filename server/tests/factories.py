"""Committed rows for tests. Each function needs the `app` fixture."""

import uuid

from saywell.accounts.models import Tier, User
from saywell.database import db
from saywell.wallet.models import LedgerReason, TokenLedger
from saywell.wallet.service import create_wallet


def create_user(tier: Tier = Tier.FREE, balance: int | None = None) -> User:
    """Create a user whose wallet holds `balance`, by default the tier's monthly grant."""
    user = User(auth_subject=f"google:{uuid.uuid4()}", tier=tier)
    wallet = create_wallet(user)
    wallet.has_purchased = tier is not Tier.FREE
    if balance is not None:
        wallet.version += 1
        db.session.add(
            TokenLedger(
                user_id=user.id,
                wallet_version=wallet.version,
                delta=balance - wallet.balance,
                reason=LedgerReason.REFUND,
            )
        )
        wallet.balance = balance
    db.session.commit()
    return user
