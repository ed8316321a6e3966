"""Reports and the decisions on them. The caller commits."""

import uuid
from enum import StrEnum

from sqlalchemy import select, update
from sqlalchemy.dialects.postgresql import insert

from saywell.community.models import PublicTake, Report, ReportReason, ShareStatus
from saywell.community.shares import lock_foreign_share
from saywell.database import db, get_utc_now
from saywell.moderation.models import ActionKind, ModerationAction, Moderator, ModeratorAlert
from saywell.moderation.tasks import send_moderator_alerts
from saywell.reflections.models import ReflectionReport
from saywell.takes.models import Take
from saywell.takes.tasks import release_shared_audio
from saywell.tasks import enqueue_after_commit

AUTO_HIDE_REPORT_COUNT = 3


class Decision(StrEnum):
    HIDE = "hide"
    RESTORE = "restore"
    REMOVE = "remove"


STATUS_BY_DECISION = {
    Decision.HIDE: ShareStatus.HIDDEN,
    Decision.RESTORE: ShareStatus.LIVE,
    Decision.REMOVE: ShareStatus.REMOVED,
}


def report_take(reporter_id: uuid.UUID, public_take_id: uuid.UUID, reason: ReportReason) -> None:
    # The lock serialises concurrent reports, so exactly one of them reaches the threshold.
    share = lock_foreign_share(reporter_id, public_take_id)
    db.session.execute(
        insert(Report)
        .values(public_take_id=share.id, reporter_id=reporter_id, reason=reason)
        .on_conflict_do_nothing()
    )
    if share.status is ShareStatus.LIVE and share.open_report_count >= AUTO_HIDE_REPORT_COUNT:
        share.status = ShareStatus.HIDDEN
        _record_take_action(ActionKind.AUTO_HIDE, share, moderator=None)
        if share.is_shared:  # The console does not list an unshared take.
            db.session.add(ModeratorAlert(anon_handle=share.anon_handle))
            enqueue_after_commit(send_moderator_alerts)


def decide_take(
    moderator: Moderator, public_take_id: uuid.UUID, decision: Decision
) -> ModerationAction | None:
    """Apply `decision` and resolve the open reports. None: the take is deleted or removed."""
    take = db.session.scalar(
        select(Take)
        .join(PublicTake)
        .where(PublicTake.id == public_take_id)
        .with_for_update(of=Take)
    )
    share = db.session.get(PublicTake, public_take_id, with_for_update=True)
    if take is None or share is None or share.status is ShareStatus.REMOVED:
        return None

    is_kept = decision is Decision.RESTORE and share.status is ShareStatus.LIVE
    share.status = STATUS_BY_DECISION[decision]
    if decision is Decision.REMOVE:
        release_shared_audio([take])
    db.session.execute(
        update(Report)
        .where(Report.public_take_id == share.id, Report.resolved_at.is_(None))
        .values(resolved_at=get_utc_now())
    )
    kind = ActionKind.KEEP if is_kept else ActionKind(decision)
    return _record_take_action(kind, share, moderator)


def resolve_reflection_report(moderator: Moderator, report_id: uuid.UUID) -> None:
    report = db.session.get(ReflectionReport, report_id, with_for_update=True)
    if report is not None and report.resolved_at is None:
        report.resolved_at = get_utc_now()
        db.session.add(
            ModerationAction(
                kind=ActionKind.REVIEW_REFLECTION, moderator=moderator, subject_id=report.id
            )
        )


def _record_take_action(
    kind: ActionKind, share: PublicTake, moderator: Moderator | None
) -> ModerationAction:
    action = ModerationAction(
        kind=kind, moderator=moderator, subject_id=share.id, anon_handle=share.anon_handle
    )
    db.session.add(action)
    return action
