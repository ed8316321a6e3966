"""Publishing and unsharing. The caller commits.

Rows are locked in the order user, take, public take.
"""

import uuid
from collections.abc import Sequence

from sqlalchemy import ColumnElement, select, update

from saywell.accounts.models import User, generate_anon_handle, lock_user
from saywell.community.models import PublicTake, ShareStatus
from saywell.database import db, get_utc_now
from saywell.errors import ApiError
from saywell.takes.models import Take
from saywell.takes.service import TakeNotFoundError, lock_take
from saywell.takes.tasks import release_shared_audio


def publish_take(user_id: uuid.UUID, take_id: uuid.UUID) -> PublicTake:
    user = lock_user(user_id)
    take = lock_take(user_id, take_id)
    share = db.session.scalar(
        select(PublicTake).where(PublicTake.take_id == take_id).with_for_update()
    )
    if share is not None and share.status is not ShareStatus.LIVE:
        raise ApiError(
            409, "take_moderated", "This take was reported, so it can’t be shared again."
        )
    if share is not None and share.is_shared:
        return share
    if take.prompt_id is None:
        raise ApiError(
            422, "custom_prompt", "Custom prompts have no feed, so they can’t be shared."
        )
    if not take.has_audio:
        raise ApiError(409, "audio_missing", "This take hasn’t finished uploading.")

    share = share or PublicTake(take_id=take_id, user_id=user_id, prompt_id=take.prompt_id)
    share.is_shared = True
    share.anon_handle = _draw_handle(user)
    share.duration_sec = take.duration_sec
    share.waveform_peaks = take.waveform_peaks
    share.published_at = get_utc_now()
    take.audio_expires_at = None
    db.session.add(share)
    return share


def list_shares(user_id: uuid.UUID) -> Sequence[PublicTake]:
    return db.session.scalars(
        select(PublicTake)
        .where(PublicTake.user_id == user_id, PublicTake.is_shared)
        .order_by(PublicTake.published_at.desc())
    ).all()


def unshare_take(user_id: uuid.UUID, public_take_id: uuid.UUID) -> None:
    """Unshare one take. An id that the user does not own is treated as already unshared."""
    take_id = select(PublicTake.take_id).where(PublicTake.id == public_take_id).scalar_subquery()
    _unshare_takes(user_id, Take.id == take_id)


def unshare_all_takes(user_id: uuid.UUID) -> None:
    """Unshare every take, including those uploaded for sharing but not published yet."""
    _unshare_takes(user_id)


def lock_foreign_share(listener_id: uuid.UUID, public_take_id: uuid.UUID) -> PublicTake:
    """Lock the take that a listener reports or blocks, even if it has since left the feed."""
    lock_user(listener_id)  # The report or block refers to this row, which a deletion may remove.
    share = db.session.get(PublicTake, public_take_id, with_for_update=True, populate_existing=True)
    if share is None:
        raise TakeNotFoundError
    if share.user_id == listener_id:
        raise ApiError(422, "own_take", "This is your own take. You can unshare it instead.")
    return share


def _draw_handle(user: User) -> str:
    """Return the user's next handle and replace it with a different one."""
    handle = user.anon_handle
    while user.anon_handle == handle:
        user.anon_handle = generate_anon_handle()
    return handle


def _unshare_takes(user_id: uuid.UUID, *conditions: ColumnElement[bool]) -> None:
    lock_user(user_id)
    owned_takes = select(Take).where(Take.user_id == user_id, *conditions)
    release_shared_audio(db.session.scalars(owned_takes.with_for_update()))
    db.session.execute(
        update(PublicTake)
        .where(PublicTake.take_id.in_(owned_takes.with_only_columns(Take.id)))
        .values(is_shared=False)
    )
