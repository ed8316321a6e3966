"""Writing, charging for, reporting and deleting cloud reflections."""

import logging
import uuid
from dataclasses import asdict, replace

from sqlalchemy import delete, func, select
from sqlalchemy.dialects.postgresql import insert
from werkzeug.exceptions import NotFound

from saywell.accounts.models import lock_user
from saywell.adapters import get_adapters
from saywell.database import db
from saywell.errors import ApiError
from saywell.reflections.models import (
    CloudReflection,
    PendingReflection,
    ReflectionReport,
    ReflectionReportReason,
)
from saywell.reflections.words import split_words
from saywell.reflections.writers.interface import ReflectionText, WriterError, WriterInput
from saywell.wallet.service import ChargeFinalError, charge_cloud_reflection, is_cloud_charge_due

logger = logging.getLogger(__name__)

MIN_TRANSCRIPT_WORD_COUNT = 25


def create_cloud_reflection(
    user_id: uuid.UUID, ref_id: uuid.UUID, take_id: uuid.UUID, take: WriterInput
) -> CloudReflection:
    """Return the reflection stored under `ref_id`, first writing and charging for it if needed.

    Commits before and after the writer, which runs with no lock and no connection. The charge
    shares a transaction with the stored result, so a failure costs nothing.
    """
    if not is_cloud_charge_due(user_id, ref_id):
        reflection = _get_paid_reflection(user_id, ref_id)
        db.session.commit()
        return reflection
    if len(split_words(take.transcript)) < MIN_TRANSCRIPT_WORD_COUNT:
        raise ApiError(422, "transcript_too_short", "We couldn’t hear enough words to reflect on.")
    pending_id = uuid.uuid4()
    db.session.add(PendingReflection(id=pending_id, user_id=user_id, take_id=take_id))
    take = replace(take, sequence_number=_count_reflections(user_id))
    db.session.commit()
    try:
        text = _write_reflection(take)
        lock_user(user_id)
        if not _delete_pending_reflection(pending_id):
            raise ApiError(409, "take_deleted", "That take has been deleted.")
        if charge_cloud_reflection(user_id, ref_id):
            reflection = CloudReflection(
                user_id=user_id, ref_id=ref_id, take_id=take_id, **asdict(text)
            )
            db.session.add(reflection)
        else:  # A concurrent request with the same ref_id finished first.
            reflection = _get_paid_reflection(user_id, ref_id)
    except ApiError:
        db.session.rollback()
        _delete_pending_reflection(pending_id)
        db.session.commit()
        raise
    db.session.commit()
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


def delete_take_reflections(user_id: uuid.UUID, take_id: uuid.UUID) -> None:
    """Delete a take's reflections, finished or not, and their reports. The caller commits."""
    _delete_reflections(user_id, take_id=take_id)


def delete_user_reflections(user_id: uuid.UUID) -> None:
    """Delete a user's reflections, finished or not, and their reports. The caller commits."""
    _delete_reflections(user_id)


def _delete_reflections(user_id: uuid.UUID, **filters: uuid.UUID) -> None:
    lock_user(user_id)  # Waits for a result that is being stored.
    for model in (PendingReflection, CloudReflection):
        db.session.execute(delete(model).filter_by(user_id=user_id, **filters))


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


def _delete_pending_reflection(pending_id: uuid.UUID) -> bool:
    """Return whether the row still existed."""
    statement = delete(PendingReflection).filter_by(id=pending_id).returning(PendingReflection.id)
    return db.session.scalar(statement) is not None
