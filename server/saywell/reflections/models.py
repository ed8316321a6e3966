import uuid
from datetime import datetime
from enum import StrEnum

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from saywell.database import Base, get_utc_now
from saywell.reflections.encrypted_text import EncryptedText


class ReflectionReportReason(StrEnum):
    INACCURATE = "inaccurate"
    OFFENSIVE = "offensive"
    OTHER = "other"


class CloudReflection(Base):
    """A paid result, kept for replays and reports. The transcript itself is never stored."""

    __tablename__ = "cloud_reflections"
    __table_args__ = (UniqueConstraint("user_id", "ref_id"),)

    id: Mapped[uuid.UUID] = mapped_column(primary_key=True, default=uuid.uuid4)
    user_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    ref_id: Mapped[uuid.UUID]
    # Not a foreign key: the take's row arrives with its upload, which may come later or never.
    take_id: Mapped[uuid.UUID]
    # The four parts quote the speaker.
    worked: Mapped[str] = mapped_column(EncryptedText)
    pattern: Mapped[str] = mapped_column(EncryptedText)
    try_next: Mapped[str] = mapped_column(EncryptedText)
    surprise: Mapped[str] = mapped_column(EncryptedText)
    created_at: Mapped[datetime] = mapped_column(default=get_utc_now)


class DeletionMarker(Base):
    """A recent deletion, kept briefly so that a request that it overtook stores nothing."""

    __tablename__ = "deletion_markers"

    id: Mapped[uuid.UUID] = mapped_column(primary_key=True, default=uuid.uuid4)
    user_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), index=True
    )
    take_id: Mapped[uuid.UUID | None]  # None for the whole history.
    deleted_at: Mapped[datetime] = mapped_column(default=get_utc_now)


class ReflectionReport(Base):
    __tablename__ = "reflection_reports"

    id: Mapped[uuid.UUID] = mapped_column(primary_key=True, default=uuid.uuid4)
    reflection_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("cloud_reflections.id", ondelete="CASCADE"), unique=True
    )
    reason: Mapped[ReflectionReportReason]
    created_at: Mapped[datetime] = mapped_column(default=get_utc_now)
    resolved_at: Mapped[datetime | None]

    reflection: Mapped[CloudReflection] = relationship()
