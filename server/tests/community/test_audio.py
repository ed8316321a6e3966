import pytest

from tests.community.requests import create_listener, get_audio, share_take
from tests.takes.audio import AUDIO

SIZE = len(AUDIO)


@pytest.fixture
def share(app):
    return share_take(create_listener())


@pytest.fixture
def stored_audio(share, audio_store):
    (audio,) = audio_store.objects.values()
    return audio


def test_listener_gets_the_whole_file(client, share, stored_audio):
    response = get_audio(client, share)
    assert (response.status_code, response.mimetype) == (200, "audio/mp4")
    assert response.data == stored_audio


@pytest.mark.parametrize(
    ("byte_range", "start", "stop"),
    [
        ("bytes=0-1", 0, 2),
        ("bytes=100-", 100, SIZE),
        ("bytes=-10", SIZE - 10, SIZE),
        ("bytes=-99999999", 0, SIZE),
        ("bytes=5-99999999", 5, SIZE),
    ],
)
def test_range_returns_its_part(client, share, stored_audio, byte_range, start, stop):
    response = get_audio(client, share, byte_range)
    assert response.status_code == 206
    assert response.headers["Content-Range"] == f"bytes {start}-{stop - 1}/{SIZE}"
    assert response.data == stored_audio[start:stop]


def test_range_beyond_the_end_is_not_satisfiable(client, share):
    response = get_audio(client, share, f"bytes={SIZE}-")
    assert (response.status_code, response.headers["Content-Range"]) == (416, f"bytes */{SIZE}")


@pytest.mark.parametrize("byte_range", ["bytes=9-1", "seconds=0-5", "bytes=0-1,5-6", "nonsense"])
def test_unsupported_range_is_ignored(client, share, byte_range):
    assert get_audio(client, share, byte_range).status_code == 200


def test_audio_is_not_cacheable(client, share):
    assert get_audio(client, share).cache_control.no_store


def test_store_outage_is_temporary(client, share, audio_store):
    audio_store.is_available = False
    assert get_audio(client, share).status_code == 503


def test_object_deleted_during_the_request_is_not_found(client, share, audio_store):
    audio_store.objects.clear()
    assert get_audio(client, share).status_code == 404
