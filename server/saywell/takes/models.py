import uuid
from datetime import datetime
from enum import StrEnum

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from saywell.database import Base, get_utc_now

MIN_DURATION_SEC = 60
MAX_DURATION_SEC = 120
WAVEFORM_PEAK_COUNT = 64
MAX_WAVEFORM_PEAK = 100


class TakePurpose(StrEnum):
    CLOUD = "cloud"
    SHARE = "share"


class Take(Base):
    """A take that its owner chose to upload. The app generates the id."""

    __tablename__ = "takes"
    __table_args__ = (
        Index(None, "audio_expires_at", postgresql_where=text("audio_expires_at IS NOT NULL")),
    )

    id: Mapped[uuid.UUID] = mapped_column(primary_key=True)
    user_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), index=True
    )
    prompt_id: Mapped[str | None]  # None for a custom prompt.
    duration_sec: Mapped[int]
    waveform_peaks: Mapped[bytes]  # One byte per peak.
    purpose: Mapped[TakePurpose]
    created_at: Mapped[datetime] = mapped_column(default=get_utc_now)
    audio_key: Mapped[str | None]
    audio_size_bytes: Mapped[int] = mapped_column(default=0)
    # Set while audio that was uploaded only for sharing is not published yet.
    audio_expires_at: Mapped[datetime | None]

    @property
    def has_audio(self) -> bool:
        return self.audio_key is not None


class AudioDeletion(Base):
    """A stored object that no take refers to. The row outlives the object, never the reverse."""

    __tablename__ = "audio_deletions"

    audio_key: Mapped[str] = mapped_column(primary_key=True)
    due_at: Mapped[datetime] = mapped_column(default=get_utc_now, index=True)
