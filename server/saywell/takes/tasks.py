"""Deletion of stored audio. Requests only record it, so that a bucket outage fails none of them."""

import logging
from collections.abc import Iterable

from celery import shared_task
from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from saywell.adapters import get_adapters
from saywell.database import db, get_utc_now
from saywell.takes.audio_store import AudioStoreError
from saywell.takes.models import AudioDeletion, Take, TakePurpose
from saywell.tasks import enqueue_after_commit

logger = logging.getLogger(__name__)

MAX_ROWS_PER_RUN = 1000


def schedule_audio_deletions(audio_keys: Iterable[str | None]) -> None:
    """Record the deletions in the current transaction and wake a worker after its commit."""
    rows = [{"audio_key": key, "due_at": get_utc_now()} for key in audio_keys if key is not None]
    if rows:
        statement = insert(AudioDeletion).on_conflict_do_update(
            index_elements=[AudioDeletion.audio_key], set_={"due_at": get_utc_now()}
        )
        db.session.execute(statement, rows)
        enqueue_after_commit(purge_deleted_audio)


def release_shared_audio(takes: Iterable[Take]) -> None:
    """Detach and delete the audio of locked `takes`, except what cloud mode uploaded."""
    released_takes = [take for take in takes if take.purpose is TakePurpose.SHARE]
    schedule_audio_deletions(take.audio_key for take in released_takes)
    for take in released_takes:
        take.audio_key = None
        take.audio_size_bytes = 0
        take.audio_expires_at = None


@shared_task
def purge_deleted_audio() -> None:
    """Delete the objects that are due. What an outage leaves, the next periodic run finishes."""
    next_deletion = (
        select(AudioDeletion)
        .where(AudioDeletion.due_at <= get_utc_now())
        .order_by(AudioDeletion.due_at)
        .limit(1)
        .with_for_update(skip_locked=True)
    )
    for _ in range(MAX_ROWS_PER_RUN):
        deletion = db.session.scalar(next_deletion)
        if deletion is None:
            return
        try:
            get_adapters().audio_store.delete_audio(deletion.audio_key)
        except AudioStoreError as error:
            logger.warning("Audio deletion postponed: %s", error)
            deletion.due_at = get_utc_now()  # A key that always fails must not block the others.
            db.session.commit()
            return
        db.session.delete(deletion)
        db.session.commit()


@shared_task
def expire_unpublished_audio() -> None:
    """Release audio that was uploaded for sharing but never published."""
    expired_takes = db.session.scalars(
        select(Take)
        .where(Take.audio_expires_at <= get_utc_now())
        .limit(MAX_ROWS_PER_RUN)
        .with_for_update(skip_locked=True)
    )
    release_shared_audio(expired_takes)
    db.session.commit()
