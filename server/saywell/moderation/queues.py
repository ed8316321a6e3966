"""The queries behind the console's lists."""

import uuid

from sqlalchemy import Select, func, select
from sqlalchemy.orm import selectinload

from saywell.community.models import IS_HIDDEN, PublicTake, Report, ShareStatus
from saywell.database import db
from saywell.moderation.models import ModerationAction
from saywell.reflections.models import ReflectionReport
from saywell.takes.models import Take

IS_REVIEWABLE = PublicTake.is_shared & (PublicTake.status != ShareStatus.REMOVED)


def select_reported_takes() -> Select[tuple[PublicTake]]:
    return (
        select(PublicTake)
        .join(Report)
        .where(IS_REVIEWABLE, Report.resolved_at.is_(None))
        .group_by(PublicTake.id)
        .order_by(func.count().desc(), func.min(Report.created_at))
        .options(selectinload(PublicTake.reports))
    )


def select_hidden_takes() -> Select[tuple[PublicTake]]:
    return (
        select(PublicTake)
        .where(IS_HIDDEN)
        .order_by(PublicTake.published_at.desc())
        .options(selectinload(PublicTake.reports))
    )


def select_reported_reflections() -> Select[tuple[ReflectionReport]]:
    return (
        select(ReflectionReport)
        .where(ReflectionReport.resolved_at.is_(None))
        .order_by(ReflectionReport.created_at)
        .options(selectinload(ReflectionReport.reflection))
    )


def select_actions() -> Select[tuple[ModerationAction]]:
    return (
        select(ModerationAction)
        .order_by(ModerationAction.created_at.desc())
        .options(selectinload(ModerationAction.moderator))
    )


def count_open_items() -> dict[str, int | None]:
    queues = {
        "reported_takes": select_reported_takes().subquery(),
        "reported_reflections": select_reported_reflections().subquery(),
    }
    return {
        name: db.session.scalar(select(func.count()).select_from(queue))
        for name, queue in queues.items()
    }


def find_reviewable_take(public_take_id: uuid.UUID) -> Take | None:
    """Moderators hear hidden takes too, but never one that its owner has unshared."""
    return db.session.scalar(
        select(Take).join(PublicTake).where(PublicTake.id == public_take_id, IS_REVIEWABLE)
    )
