"""Registration and deletion of takes. The caller commits."""

import uuid

from sqlalchemy import ColumnElement, delete
from sqlalchemy.dialects.postgresql import insert

from saywell.accounts.models import Tier, lock_user
from saywell.database import db
from saywell.errors import ApiError
from saywell.reflections.deletion import delete_take_reflections
from saywell.takes.models import Take, TakePurpose
from saywell.takes.tasks import schedule_audio_deletions


class TakeNotFoundError(ApiError):
    def __init__(self) -> None:
        super().__init__(404, "take_not_found", "That take is no longer available.")


def lock_take(user_id: uuid.UUID, take_id: uuid.UUID) -> Take:
    """Lock the user's take until the transaction ends. Another user's take does not exist."""
    take = db.session.get(Take, take_id, with_for_update=True, populate_existing=True)
    if take is None or take.user_id != user_id:
        raise TakeNotFoundError
    return take


def register_take(
    user_id: uuid.UUID,
    take_id: uuid.UUID,
    prompt_id: str | None,
    duration_sec: int,
    waveform_peaks: list[int],
    purpose: TakePurpose,
) -> Take:
    """Create the take once. A repeated call can only raise its purpose from share to cloud.

    Only a paid tier keeps audio in the cloud. A free user's upload counts as one for sharing
    instead of being refused, since the plan may have ended while the upload was queued.
    """
    if lock_user(user_id).tier is Tier.FREE:
        purpose = TakePurpose.SHARE
    db.session.execute(
        insert(Take)
        .values(
            id=take_id,
            user_id=user_id,
            prompt_id=prompt_id,
            duration_sec=duration_sec,
            waveform_peaks=bytes(waveform_peaks),
            purpose=purpose,
        )
        .on_conflict_do_nothing()
    )
    take = lock_take(user_id, take_id)
    if purpose is TakePurpose.CLOUD:
        take.purpose = purpose
        take.audio_expires_at = None
    return take


def delete_take(user_id: uuid.UUID, take_id: uuid.UUID) -> None:
    """Delete the take, if it exists, with its share, audio and cloud reflections."""
    _delete_takes(user_id, Take.id == take_id)
    delete_take_reflections(user_id, take_id)


def delete_user_takes(user_id: uuid.UUID) -> None:
    """Delete every take of the user, with its share and audio."""
    _delete_takes(user_id)


def _delete_takes(user_id: uuid.UUID, *conditions: ColumnElement[bool]) -> None:
    lock_user(user_id)
    statement = delete(Take).where(Take.user_id == user_id, *conditions).returning(Take.audio_key)
    schedule_audio_deletions(db.session.scalars(statement))
