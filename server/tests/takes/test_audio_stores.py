"""One contract for the three stores, and what is specific to S3."""

import io
import socket

import boto3
import pytest
from moto import mock_aws

from dev.audio_store import DirectoryAudioStore, InMemoryAudioStore
from saywell.takes.audio_store import CHUNK_SIZE_BYTES, AudioNotFoundError, AudioStoreError
from saywell.takes.s3_audio_store import S3AudioStore

BUCKET = "saywell-test"
REGION = "us-east-1"
KEY = "takes/example.m4a"
CONTENT = bytes(range(256)) * 1024


@pytest.fixture(autouse=True)
def aws_environment(monkeypatch):
    monkeypatch.setenv("AWS_ACCESS_KEY_ID", "test")
    monkeypatch.setenv("AWS_SECRET_ACCESS_KEY", "test")
    monkeypatch.setenv("AWS_EC2_METADATA_DISABLED", "true")


@pytest.fixture
def s3_store():
    with mock_aws():
        boto3.client("s3", region_name=REGION).create_bucket(Bucket=BUCKET)
        yield S3AudioStore(BUCKET, region=REGION)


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


def test_s3_object_is_encrypted_at_rest(s3_store):
    s3_store.put_audio(KEY, io.BytesIO(CONTENT))
    head = boto3.client("s3", region_name=REGION).head_object(Bucket=BUCKET, Key=KEY)
    assert head["ServerSideEncryption"] == "AES256"


@pytest.mark.usefixtures("s3_store")
def test_missing_bucket_is_an_outage_not_a_missing_object():
    with pytest.raises(AudioStoreError, match="NoSuchBucket"):
        S3AudioStore("missing-bucket", region=REGION).read_audio(KEY, 0, 1)


def test_refused_connection_is_an_outage():
    with socket.socket() as closed_socket:
        closed_socket.bind(("127.0.0.1", 0))
        store = S3AudioStore(BUCKET, f"http://127.0.0.1:{closed_socket.getsockname()[1]}", REGION)
        with pytest.raises(AudioStoreError):
            store.delete_audio(KEY)
