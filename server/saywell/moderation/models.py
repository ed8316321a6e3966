import secrets
import uuid
from datetime import datetime
from enum import StrEnum

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from saywell.database import Base, get_utc_now


class ActionKind(StrEnum):
    AUTO_HIDE = "auto_hide"
    HIDE = "hide"
    KEEP = "keep"
    RESTORE = "restore"
    REMOVE = "remove"
    REVIEW_REFLECTION = "review_reflection"


class Moderator(Base):
    """A staff account. It has no relation to app users or their sessions."""

    __tablename__ = "moderators"

    id: Mapped[uuid.UUID] = mapped_column(primary_key=True, default=uuid.uuid4)
    email: Mapped[str] = mapped_column(unique=True)
    password_hash: Mapped[str]
    is_active: Mapped[bool] = mapped_column(default=True)
    # The console's cookie holds this value. Replacing it ends all of the moderator's sessions.
    session_token: Mapped[str] = mapped_column(unique=True, default=secrets.token_urlsafe)
    created_at: Mapped[datetime] = mapped_column(default=get_utc_now)


class ModerationAction(Base):
    """The audit log. It names no app user, and outlives the take or report that it is about."""

    __tablename__ = "moderation_actions"

    id: Mapped[uuid.UUID] = mapped_column(primary_key=True, default=uuid.uuid4)
    kind: Mapped[ActionKind]
    # None for an automatic action.
    moderator_id: Mapped[uuid.UUID | None] = mapped_column(ForeignKey("moderators.id"))
    subject_id: Mapped[uuid.UUID]  # A public take or a reflection report.
    anon_handle: Mapped[str | None]
    created_at: Mapped[datetime] = mapped_column(default=get_utc_now, index=True)

    moderator: Mapped[Moderator | None] = relationship()


class ModeratorAlert(Base):
    """An automatic hide that has not been mailed to the moderators yet."""

    __tablename__ = "moderator_alerts"

    id: Mapped[uuid.UUID] = mapped_column(primary_key=True, default=uuid.uuid4)
    anon_handle: Mapped[str]
