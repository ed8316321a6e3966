"""One contract for the three stores, and what is specific to S3."""

import io

import pytest

from dev.audio_store import DirectoryAudioStore, InMemoryAudioStore
from saywell.takes.audio_store import CHUNK_SIZE_BYTES, AudioNotFoundError, AudioStoreError
from saywell.takes.s3_audio_store import S3AudioStore
from tests.takes.bucket import Bucket

KEY = "takes/example.m4a"
CONTENT = bytes(range(256)) * 1024


@pytest.fixture
def bucket(monkeypatch):
    bucket = Bucket()
    for name, value in bucket.environment.items():
        monkeypatch.setenv(name, value)
    yield bucket
    bucket.stop()


@pytest.fixture
def s3_store(bucket):
    return S3AudioStore(bucket.name, bucket.url)


@pytest.fixture
def directory_store(tmp_path):
    return DirectoryAudioStore(tmp_path)


@pytest.fixture
def in_memory_store():
    return InMemoryAudioStore()


@pytest.fixture(params=["s3_store", "directory_store", "in_memory_store"])
def store(request):
    store = request.getfixturevalue(request.param)
    store.put_audio(KEY, io.BytesIO(CONTENT))
    return store


@pytest.mark.parametrize(("start", "stop"), [(0, len(CONTENT)), (0, 1), (70_000, 200_001)])
def test_read_returns_the_byte_range(store, start, stop):
    assert b"".join(store.read_audio(KEY, start, stop)) == CONTENT[start:stop]


def test_deleted_object_raises_before_the_first_chunk(store):
    store.delete_audio(KEY)
    with pytest.raises(AudioNotFoundError):
        store.read_audio(KEY, 0, 1)


def test_deleting_a_missing_key_leaves_other_objects(store):
    store.delete_audio("takes/missing.m4a")
    assert b"".join(store.read_audio(KEY, 0, 2)) == CONTENT[:2]


@pytest.mark.parametrize("store", ["s3_store", "directory_store"], indirect=True)
def test_chunks_are_bounded(store):
    assert max(map(len, store.read_audio(KEY, 0, len(CONTENT)))) == CHUNK_SIZE_BYTES


def test_s3_object_is_encrypted_at_rest(s3_store, bucket):
    s3_store.put_audio(KEY, io.BytesIO(CONTENT))
    head = bucket.client.head_object(Bucket=bucket.name, Key=KEY)
    assert head["ServerSideEncryption"] == "AES256"


def test_missing_bucket_is_an_outage_not_a_missing_object(bucket):
    with pytest.raises(AudioStoreError, match="NoSuchBucket"):
        S3AudioStore("missing-bucket", bucket.url).read_audio(KEY, 0, 1)


def test_refused_connection_is_an_outage(s3_store, bucket):
    bucket.stop()
    with pytest.raises(AudioStoreError):
        s3_store.delete_audio(KEY)
