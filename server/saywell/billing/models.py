import uuid
from datetime import datetime

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from saywell.billing.products import ProductId, ProductKind, get_product_kind
from saywell.billing.stores.interface import PurchaseState, Store
from saywell.database import Base, get_utc_now


class Entitlement(Base):
    """One store purchase. The row outlives its account, so a pack is never credited twice."""

    __tablename__ = "entitlements"
    __table_args__ = (UniqueConstraint("store", "purchase_key"),)

    id: Mapped[uuid.UUID] = mapped_column(primary_key=True, default=uuid.uuid4)
    user_id: Mapped[uuid.UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    store: Mapped[Store]
    purchase_key: Mapped[str]
    product_id: Mapped[ProductId]
    quantity: Mapped[int]
    state: Mapped[PurchaseState] = mapped_column(default=PurchaseState.PENDING)
    # No later store answer changes the state of a refunded one-time purchase or a replaced plan.
    is_final: Mapped[bool] = mapped_column(default=False)
    expires_at: Mapped[datetime | None]
    created_at: Mapped[datetime] = mapped_column(default=get_utc_now)
    # When the store was asked for the answer that the row reflects.
    checked_at: Mapped[datetime]
    next_check_at: Mapped[datetime | None] = mapped_column(index=True)

    @property
    def kind(self) -> ProductKind:
        return get_product_kind(self.product_id)
