import uuid
from datetime import datetime
from enum import StrEnum

from sqlalchemy import ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from saywell.database import Base, get_utc_now

# Literal SQL, because PostgreSQL cannot match a partial index against a bound parameter.
IS_IN_FEED = text("is_shared AND status = 'live'")
IS_HIDDEN = text("is_shared AND status = 'hidden'")


class ShareStatus(StrEnum):
    LIVE = "live"
    HIDDEN = "hidden"
    REMOVED = "removed"


class ReportReason(StrEnum):
    ABUSE = "abuse"
    PERSONAL_INFO = "personal_info"
    SPAM = "spam"
    OTHER = "other"


class PublicTake(Base):
    """A take's public identity. The owner sets `is_shared`; moderation sets `status`.

    Unsharing keeps the row, so sharing again clears neither the reports nor the status. The
    columns that a feed card needs are copied from the take, so the feed needs no join.
    """

    __tablename__ = "public_takes"
    __table_args__ = (
        Index(
            "ix_public_takes_feed", "prompt_id", "published_at", "id", postgresql_where=IS_IN_FEED
        ),
        Index("ix_public_takes_hidden", "published_at", postgresql_where=IS_HIDDEN),
    )

    id: Mapped[uuid.UUID] = mapped_column(primary_key=True, default=uuid.uuid4)
    take_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("takes.id", ondelete="CASCADE"), unique=True
    )
    user_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), index=True
    )
    prompt_id: Mapped[str]
    anon_handle: Mapped[str]
    duration_sec: Mapped[int]
    waveform_peaks: Mapped[bytes]
    is_shared: Mapped[bool] = mapped_column(default=True)
    status: Mapped[ShareStatus] = mapped_column(default=ShareStatus.LIVE)
    published_at: Mapped[datetime] = mapped_column(default=get_utc_now)

    reports: Mapped[list["Report"]] = relationship(viewonly=True)

    @property
    def open_report_count(self) -> int:
        return sum(report.resolved_at is None for report in self.reports)


class Report(Base):
    __tablename__ = "reports"
    __table_args__ = (
        UniqueConstraint("public_take_id", "reporter_id"),
        Index("ix_reports_open", "public_take_id", postgresql_where=text("resolved_at IS NULL")),
    )

    id: Mapped[uuid.UUID] = mapped_column(primary_key=True, default=uuid.uuid4)
    public_take_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("public_takes.id", ondelete="CASCADE")
    )
    reporter_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), index=True
    )
    reason: Mapped[ReportReason]
    created_at: Mapped[datetime] = mapped_column(default=get_utc_now)
    resolved_at: Mapped[datetime | None]


class Block(Base):
    """Hides an author's takes from one listener.

    There is one row per blocked card, not per author: answering a second card with the first
    card's block would reveal that both have the same author.
    """

    __tablename__ = "blocks"
    __table_args__ = (
        UniqueConstraint("blocker_id", "public_take_id"),
        Index(None, "author_id", "blocker_id"),
    )

    id: Mapped[uuid.UUID] = mapped_column(primary_key=True, default=uuid.uuid4)
    blocker_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    author_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    public_take_id: Mapped[uuid.UUID]  # No foreign key: the block outlives the take.
    anon_handle: Mapped[str]
    created_at: Mapped[datetime] = mapped_column(default=get_utc_now)
