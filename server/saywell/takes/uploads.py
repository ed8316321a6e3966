"""Receives a take's audio: spooled to disk, validated, stripped of metadata, then stored."""

import shutil
import tempfile
import uuid
from datetime import timedelta
from typing import IO, BinaryIO

from werkzeug.exceptions import RequestEntityTooLarge

from saywell.adapters import get_adapters
from saywell.database import db, get_utc_now
from saywell.errors import ApiError
from saywell.takes import mp4
from saywell.takes.audio_store import CHUNK_SIZE_BYTES
from saywell.takes.models import (
    MAX_DURATION_SEC,
    MIN_DURATION_SEC,
    AudioDeletion,
    Take,
    TakePurpose,
)
from saywell.takes.service import TakeNotFoundError, lock_take
from saywell.takes.tasks import schedule_audio_deletions

MAX_AUDIO_SIZE_BYTES = 5 * 1024 * 1024
# Encoder padding and the recorder's start and stop latency.
DURATION_TOLERANCE_SEC = 1.5
# Far above the store's timeouts, so that no upload is still in flight when its key is purged.
ABANDONED_UPLOAD_LIFETIME = timedelta(hours=1)
UNPUBLISHED_AUDIO_LIFETIME = timedelta(days=1)


def upload_audio(user_id: uuid.UUID, take_id: uuid.UUID, body: IO[bytes]) -> None:
    """Store `body` as the take's audio. Commits, and holds no transaction during a transfer.

    Existing audio is never replaced: a retry changes nothing, and what was reported is what the
    moderator hears.
    """
    has_audio = lock_take(user_id, take_id).has_audio
    db.session.commit()
    with tempfile.TemporaryFile() as audio_file:
        shutil.copyfileobj(body, audio_file, CHUNK_SIZE_BYTES)
        size_bytes = audio_file.tell()
        if size_bytes > MAX_AUDIO_SIZE_BYTES:
            raise RequestEntityTooLarge
        duration_sec = _prepare_audio(audio_file)
        if has_audio:
            return
        audio_key = _store_provisionally(audio_file)
    try:
        take = lock_take(user_id, take_id)
    except TakeNotFoundError:
        schedule_audio_deletions([audio_key])
        db.session.commit()
        raise
    if take.has_audio:
        schedule_audio_deletions([audio_key])
    else:
        _attach_audio(take, audio_key, size_bytes, duration_sec)
    db.session.commit()


def _prepare_audio(audio_file: BinaryIO) -> int:
    """Validate and strip `audio_file`, and return its duration in whole seconds."""
    try:
        mp4.strip_metadata(audio_file)
        duration_sec = mp4.read_aac_duration_sec(audio_file)
    except mp4.InvalidAudioError as error:
        raise ApiError(422, "invalid_audio", "That recording couldn’t be read.") from error
    clamped_duration_sec = min(max(duration_sec, MIN_DURATION_SEC), MAX_DURATION_SEC)
    if abs(duration_sec - clamped_duration_sec) > DURATION_TOLERANCE_SEC:
        raise ApiError(422, "invalid_duration", "A take lasts between one and two minutes.")
    return round(clamped_duration_sec)


def _store_provisionally(audio_file: BinaryIO) -> str:
    """Store under a fresh key whose deletion is already recorded, so a crash leaves no orphan."""
    audio_key = f"takes/{uuid.uuid4().hex}.m4a"
    due_at = get_utc_now() + ABANDONED_UPLOAD_LIFETIME
    db.session.add(AudioDeletion(audio_key=audio_key, due_at=due_at))
    db.session.commit()
    audio_file.seek(0)
    get_adapters().audio_store.put_audio(audio_key, audio_file)
    return audio_key


def _attach_audio(take: Take, audio_key: str, size_bytes: int, duration_sec: int) -> None:
    db.session.delete(db.session.get_one(AudioDeletion, audio_key, with_for_update=True))
    take.audio_key = audio_key
    take.audio_size_bytes = size_bytes
    take.duration_sec = duration_sec
    if take.purpose is TakePurpose.SHARE:
        take.audio_expires_at = get_utc_now() + UNPUBLISHED_AUDIO_LIFETIME
