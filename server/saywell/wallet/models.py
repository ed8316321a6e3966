import uuid
from datetime import datetime
from enum import StrEnum

from sqlalchemy import ARRAY, BigInteger, CheckConstraint, ForeignKey, Index, String, Text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from saywell.accounts.models import User
from saywell.database import Base, get_utc_now
from saywell.wallet.prices import Item


class LedgerReason(StrEnum):
    MONTHLY_GRANT = "monthly_grant"
    UPGRADE_GRANT = "upgrade_grant"
    PACK_PURCHASE = "pack_purchase"
    REFLECTION = "reflection"
    CLOUD_REFLECTION = "cloud_reflection"
    REWRITE = "rewrite"
    REFUND = "refund"
    STORE_REFUND = "store_refund"


class Wallet(Base):
    """The sum of a user's ledger, with all else that a wallet read needs in the same row."""

    __tablename__ = "wallets"
    __table_args__ = (CheckConstraint("balance >= 0", name="balance_not_negative"),)

    user_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    balance: Mapped[int] = mapped_column(default=0)
    version: Mapped[int] = mapped_column(BigInteger, default=0)
    # "YYYY-MM" in UTC, and the tokens granted for that month, upgrades included.
    last_grant_month: Mapped[str] = mapped_column(String(7))
    last_grant_amount: Mapped[int]
    applied_ref_ids: Mapped[list[str]] = mapped_column(ARRAY(Text), default=list)
    has_purchased: Mapped[bool] = mapped_column(default=False)
    plan_expires_at: Mapped[datetime | None]

    user: Mapped[User] = relationship()


class TokenLedger(Base):
    """One change of a balance. Append-only; account deletion clears `user_id` and `ref_id`."""

    __tablename__ = "token_ledger"
    __table_args__ = (Index(None, "user_id", "wallet_version", unique=True),)

    id: Mapped[uuid.UUID] = mapped_column(primary_key=True, default=uuid.uuid4)
    user_id: Mapped[uuid.UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"))
    # Wallet.version after this change. It orders a user's entries without relying on clocks.
    wallet_version: Mapped[int] = mapped_column(BigInteger)
    delta: Mapped[int]
    reason: Mapped[LedgerReason]
    ref_id: Mapped[str | None]
    created_at: Mapped[datetime] = mapped_column(default=get_utc_now)


class Charge(Base):
    """What a user's `ref_id` was charged for. A waived debit has a row but no ledger entry."""

    __tablename__ = "charges"

    user_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    ref_id: Mapped[uuid.UUID] = mapped_column(primary_key=True)
    item: Mapped[Item]
