import secrets
import uuid
from datetime import datetime
from enum import StrEnum

from sqlalchemy import ForeignKey, select
from sqlalchemy.orm import Mapped, mapped_column

from saywell.database import Base, db, get_utc_now
from saywell.errors import AccountDeletedError


class Tier(StrEnum):
    FREE = "free"
    PRO_MONTHLY = "pro_monthly"
    PRO_ANNUAL = "pro_annual"
    LIFETIME = "lifetime"


class ReflectionMode(StrEnum):
    DEVICE = "device"
    CLOUD = "cloud"


class Language(StrEnum):
    ENGLISH = "en"
    HINGLISH = "hinglish"


def generate_anon_handle() -> str:
    return f"Voice {1000 + secrets.randbelow(9000)}"


class User(Base):
    __tablename__ = "users"

    id: Mapped[uuid.UUID] = mapped_column(primary_key=True, default=uuid.uuid4)
    # "<provider>:<sub>", for example "apple:001234.abcd".
    auth_subject: Mapped[str] = mapped_column(unique=True)
    created_at: Mapped[datetime] = mapped_column(default=get_utc_now)
    tier: Mapped[Tier] = mapped_column(default=Tier.FREE)
    reflection_mode: Mapped[ReflectionMode] = mapped_column(default=ReflectionMode.DEVICE)
    language: Mapped[Language] = mapped_column(default=Language.ENGLISH)
    # The handle of the next share. It is redrawn after each one, so takes cannot be linked.
    anon_handle: Mapped[str] = mapped_column(default=generate_anon_handle)
    encrypted_apple_token: Mapped[bytes | None]


class HistoryDeletion(Base):
    """The idempotency key of a completed history deletion."""

    __tablename__ = "history_deletions"

    user_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    idempotency_key: Mapped[uuid.UUID] = mapped_column(primary_key=True)


def lock_user(user_id: uuid.UUID) -> User:
    """Lock the user's row until the transaction ends, and return its current values.

    This one lock serialises a user's ledger writes, tier changes and deletions. Take it before
    any other row lock. Raises AccountDeletedError when the account has been deleted.
    """
    user = db.session.scalar(
        select(User)
        .where(User.id == user_id)
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    )
    if user is None:
        raise AccountDeletedError
    return user
