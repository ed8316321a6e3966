"""Development data: a moderator, and a few voices in the feeds of the days around today."""

import json
import uuid
from datetime import timedelta
from pathlib import Path
from statistics import fmean

from saywell.adapters import get_adapters
from saywell.auth.service import find_or_create_user
from saywell.community.shares import publish_take
from saywell.database import db, get_utc_now
from saywell.moderation import staff
from saywell.prompts.pool import get_prompt_for_date
from saywell.takes.audio_store import AudioNotFoundError
from saywell.takes.models import (
    MAX_DURATION_SEC,
    MAX_WAVEFORM_PEAK,
    WAVEFORM_PEAK_COUNT,
    Take,
    TakePurpose,
)
from saywell.takes.service import delete_take, register_take
from saywell.takes.uploads import upload_audio

MODERATOR_EMAIL = "moderator@saywell.test"
MODERATOR_PASSWORD = "saywell-dev-moderator"

SAMPLE_DIRECTORY = Path(__file__).parents[2] / "dev" / "samples"
SAMPLE_NAMES = ("hinglish", "pauses", "rushed", "steady")
# Days after today in UTC -> number of voices. A local date can be a day to either side.
VOICE_COUNTS = {1: 4, 0: 4, -1: 4, -2: 3, -3: 2, -4: 3, -5: 1}


def seed_database() -> None:
    """Add what is missing. Safe to run at every start."""
    if staff.find_moderator(MODERATOR_EMAIL) is None:
        staff.create_moderator(MODERATOR_EMAIL, MODERATOR_PASSWORD)
    today = get_utc_now().date()
    for day_offset, voice_count in VOICE_COUNTS.items():
        prompt = get_prompt_for_date(today + timedelta(days=day_offset))
        for sample_name in SAMPLE_NAMES[:voice_count]:
            seed_share(prompt.id, sample_name)
    db.session.commit()


def seed_share(prompt_id: str, sample_name: str) -> None:
    take_id = uuid.uuid5(uuid.NAMESPACE_URL, f"saywell:seed/{prompt_id}/{sample_name}")
    if is_seeded(take_id):
        return
    user_id = find_or_create_user(f"seed:{sample_name}").id
    delete_take(user_id, take_id)
    peaks = compute_waveform_peaks(sample_name)
    register_take(user_id, take_id, prompt_id, MAX_DURATION_SEC, peaks, TakePurpose.SHARE)
    with (SAMPLE_DIRECTORY / f"{sample_name}.m4a").open("rb") as audio_file:
        upload_audio(user_id, take_id, audio_file)
    publish_take(user_id, take_id)


def is_seeded(take_id: uuid.UUID) -> bool:
    """The database outlives a checkout's data directory, so the audio is checked too."""
    take = db.session.get(Take, take_id)
    if take is None or take.audio_key is None:
        return False
    try:
        get_adapters().audio_store.read_audio(take.audio_key, 0, 1)
    except AudioNotFoundError:
        return False
    return True


def compute_waveform_peaks(sample_name: str) -> list[int]:
    """Reduce the levels that were measured when the sample was generated."""
    levels = json.loads((SAMPLE_DIRECTORY / f"{sample_name}.json").read_bytes())["levels"]
    bucket_size = len(levels) / WAVEFORM_PEAK_COUNT
    means = [
        fmean(levels[round(index * bucket_size) : round((index + 1) * bucket_size)])
        for index in range(WAVEFORM_PEAK_COUNT)
    ]
    return [round(MAX_WAVEFORM_PEAK * mean / max(means)) for mean in means]
