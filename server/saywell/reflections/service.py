"""Writing, charging for and reporting cloud reflections."""

import logging
import uuid
from dataclasses import asdict, replace
from datetime import datetime

from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import insert
from werkzeug.exceptions import NotFound

from saywell.accounts.models import lock_user
from saywell.adapters import get_adapters
from saywell.database import db, get_utc_now
from saywell.errors import ApiError
from saywell.reflections.deletion import refuse_deleted_take
from saywell.reflections.models import CloudReflection, ReflectionReport, ReflectionReportReason
from saywell.reflections.words import split_words
from saywell.reflections.writers.interface import ReflectionText, WriterError, WriterInput
from saywell.wallet.service import ChargeFinalError, charge_cloud_reflection, is_cloud_charge_due

logger = logging.getLogger(__name__)

MIN_TRANSCRIPT_WORD_COUNT = 25


def create_cloud_reflection(
    user_id: uuid.UUID, ref_id: uuid.UUID, take_id: uuid.UUID, sent_at: datetime, take: WriterInput
) -> CloudReflection:
    """Return the reflection stored under `ref_id`, first writing and charging for it if needed.

    Commits before the writer, which runs with no lock and no connection. The caller commits the
    charge together with the stored result, so a failure costs nothing.
    """
    sent_at = min(sent_at, get_utc_now())  # The phone's clock may be ahead.
    if not is_cloud_charge_due(user_id, ref_id):
        return _get_paid_reflection(user_id, ref_id)
    refuse_deleted_take(user_id, take_id, sent_at)
    if len(split_words(take.transcript)) < MIN_TRANSCRIPT_WORD_COUNT:
        raise ApiError(422, "transcript_too_short", "We couldn’t hear enough words to reflect on.")
    take = replace(take, sequence_number=_count_reflections(user_id))
    db.session.commit()

    text = _write_reflection(take)

    lock_user(user_id)
    refuse_deleted_take(user_id, take_id, sent_at)
    if not charge_cloud_reflection(user_id, ref_id):
        return _get_paid_reflection(user_id, ref_id)  # A concurrent retry finished first.
    reflection = CloudReflection(user_id=user_id, ref_id=ref_id, take_id=take_id, **asdict(text))
    db.session.add(reflection)
    return reflection


def report_reflection(
    user_id: uuid.UUID, reflection_id: uuid.UUID, reason: ReflectionReportReason
) -> None:
    """Queue the user's own reflection for moderation, once. The caller commits."""
    owned_id = db.session.scalar(
        select(CloudReflection.id)
        .filter_by(id=reflection_id, user_id=user_id)
        .with_for_update(read=True, key_share=True)
    )
    if owned_id is None:
        raise NotFound
    db.session.execute(
        insert(ReflectionReport)
        .values(reflection_id=reflection_id, reason=reason)
        .on_conflict_do_nothing()
    )


def _get_paid_reflection(user_id: uuid.UUID, ref_id: uuid.UUID) -> CloudReflection:
    reflection = db.session.scalar(
        select(CloudReflection).filter_by(user_id=user_id, ref_id=ref_id)
    )
    if reflection is None:
        # The result was deleted, and its charge does not pay for another.
        raise ChargeFinalError
    return reflection


def _count_reflections(user_id: uuid.UUID) -> int:
    query = select(func.count()).where(CloudReflection.user_id == user_id)
    return db.session.scalars(query).one()


def _write_reflection(take: WriterInput) -> ReflectionText:
    try:
        return get_adapters().reflection_writer.write_reflection(take)
    except WriterError as error:
        logger.warning("Reflection writer failed: %s", error)
        raise ApiError(502, "writer_failed", "The cloud coach couldn’t finish this one.") from error
