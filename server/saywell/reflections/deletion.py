"""Deletion of cloud reflections, including those whose request is still under way."""

import uuid
from datetime import datetime, timedelta

from celery import shared_task
from sqlalchemy import delete, or_, select

from saywell.accounts.models import lock_user
from saywell.database import db, get_utc_now
from saywell.errors import ApiError
from saywell.reflections.models import CloudReflection, DeletionMarker

# Far above the time for which a request can be in transit or with the writer.
DELETION_MARKER_LIFETIME = timedelta(minutes=10)


def delete_take_reflections(user_id: uuid.UUID, take_id: uuid.UUID) -> None:
    """Delete a take's reflections and their reports. The caller commits."""
    _delete_reflections(user_id, take_id=take_id)


def delete_user_reflections(user_id: uuid.UUID) -> None:
    """Delete a user's reflections and their reports. The caller commits."""
    _delete_reflections(user_id)


def refuse_deleted_take(user_id: uuid.UUID, take_id: uuid.UUID, sent_at: datetime) -> None:
    """Raise if the take was deleted, or the history after `sent_at`. Needs the user's lock."""
    markers = db.session.scalars(
        select(DeletionMarker).where(
            DeletionMarker.user_id == user_id,
            or_(DeletionMarker.take_id == take_id, DeletionMarker.take_id.is_(None)),
        )
    )
    if any(marker.take_id == take_id or marker.deleted_at > sent_at for marker in markers):
        raise ApiError(409, "take_deleted", "That take has been deleted.")


@shared_task
def expire_deletion_markers() -> None:
    cutoff = get_utc_now() - DELETION_MARKER_LIFETIME
    db.session.execute(delete(DeletionMarker).where(DeletionMarker.deleted_at < cutoff))
    db.session.commit()


def _delete_reflections(user_id: uuid.UUID, **filters: uuid.UUID) -> None:
    lock_user(user_id)  # Waits for a result that is being stored.
    db.session.add(DeletionMarker(user_id=user_id, **filters))
    db.session.execute(delete(CloudReflection).filter_by(user_id=user_id, **filters))
