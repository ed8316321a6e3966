import uuid
from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from saywell.database import Base, get_utc_now


class PendingRevocation(Base):
    """The Apple token of a deleted account, kept until Apple confirms its revocation."""

    __tablename__ = "pending_revocations"

    id: Mapped[uuid.UUID] = mapped_column(primary_key=True, default=uuid.uuid4)
    encrypted_token: Mapped[bytes]
    next_attempt_at: Mapped[datetime] = mapped_column(default=get_utc_now, index=True)
