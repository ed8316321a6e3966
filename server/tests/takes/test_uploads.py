import io
import tracemalloc
import uuid

import pytest

from saywell.database import db
from saywell.takes.models import Take
from saywell.takes.uploads import MAX_AUDIO_SIZE_BYTES, upload_audio
from tests.takes.audio import (
    AUDIO,
    OWNER_MARKER,
    build_audio_with_duration,
    build_audio_with_size,
)
from tests.takes.requests import post_take, put_audio, upload_take


@pytest.fixture
def take_id(client):
    return post_take(client).json["id"]


def test_new_take_has_no_audio(client):
    assert post_take(client).json["hasAudio"] is False


def test_repeated_registration_returns_the_uploaded_take(client):
    take_id = upload_take(client)
    assert post_take(client, id=take_id).json == {"id": take_id, "hasAudio": True}


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("durationSec", 59),
        ("durationSec", 121),
        ("promptId", "p366"),
        ("purpose", "backup"),
        ("waveformPeaks", [0] * 63),
        ("waveformPeaks", [101] * 64),
    ],
)
def test_invalid_registration_names_its_field(client, field, value):
    invalid_fields = post_take(client, **{field: value}).json["error"]["fields"]
    assert {name.split(".")[0] for name in invalid_fields} == {field}


def test_upload_without_a_row_is_not_found(client):
    assert put_audio(client, uuid.uuid4()).status_code == 404


def test_stored_audio_has_no_owner_metadata(client, audio_store):
    upload_take(client)
    (stored_audio,) = audio_store.objects.values()
    assert OWNER_MARKER not in stored_audio


def test_storage_key_names_neither_user_nor_take(client, user, audio_store):
    take_id = uuid.UUID(upload_take(client))
    (key,) = audio_store.objects
    assert take_id.hex not in key.replace("-", "")
    assert user.id.hex not in key.replace("-", "")


def test_repeated_upload_never_replaces_the_audio(client, audio_store):
    take_id = upload_take(client)
    expected = dict(audio_store.objects)
    assert put_audio(client, take_id, build_audio_with_duration(90)).status_code == 204
    assert audio_store.objects == expected


@pytest.mark.parametrize(("duration_sec", "expected"), [(59.2, 60), (84.6, 85), (121.2, 120)])
def test_measured_duration_replaces_the_declared_one(client, take_id, duration_sec, expected):
    put_audio(client, take_id, build_audio_with_duration(duration_sec))
    assert db.session.get(Take, uuid.UUID(take_id)).duration_sec == expected


@pytest.mark.parametrize(
    ("audio", "expected_code"),
    [
        pytest.param(build_audio_with_duration(58), "invalid_duration", id="short"),
        pytest.param(build_audio_with_duration(122), "invalid_duration", id="long"),
        pytest.param(AUDIO[:5000], "invalid_audio", id="truncated"),
        pytest.param(b"", "invalid_audio", id="empty"),
        pytest.param(build_audio_with_size(MAX_AUDIO_SIZE_BYTES + 1), "too_large", id="large"),
    ],
)
def test_invalid_audio_is_refused_and_not_stored(
    client, take_id, audio_store, audio, expected_code
):
    assert put_audio(client, take_id, audio).json["error"]["code"] == expected_code
    assert audio_store.objects == {}


def test_other_content_type_is_refused(client, take_id):
    assert put_audio(client, take_id, content_type="audio/webm").status_code == 415


def test_store_outage_is_temporary(client, take_id, audio_store):
    audio_store.is_available = False
    assert put_audio(client, take_id).status_code == 503
    audio_store.is_available = True
    assert put_audio(client, take_id).status_code == 204


def test_upload_never_holds_the_file_in_memory(user, take_id, audio_store, monkeypatch):
    monkeypatch.setattr(audio_store, "put_audio", lambda key, audio_file: None)
    body = io.BytesIO(build_audio_with_size(MAX_AUDIO_SIZE_BYTES))
    tracemalloc.start()
    upload_audio(user.id, uuid.UUID(take_id), body)
    _, peak_bytes = tracemalloc.get_traced_memory()
    tracemalloc.stop()
    assert peak_bytes < MAX_AUDIO_SIZE_BYTES / 5
