"""The production audio store: an S3 bucket with server-side encryption."""

from collections.abc import Iterator
from contextlib import closing, contextmanager
from typing import IO

import boto3
from botocore.config import Config
from botocore.exceptions import BotoCoreError, ClientError
from botocore.response import StreamingBody

from saywell.takes.audio_store import (
    AUDIO_MIME_TYPE,
    CHUNK_SIZE_BYTES,
    AudioNotFoundError,
    AudioStoreError,
)

CLIENT_CONFIG = Config(
    connect_timeout=3,
    read_timeout=10,
    retries={"mode": "standard", "total_max_attempts": 2},
    max_pool_connections=50,
)


class S3AudioStore:
    """Credentials come from boto3's default provider chain."""

    def __init__(
        self, bucket: str, endpoint_url: str | None = None, region: str | None = None
    ) -> None:
        self._bucket = bucket
        self._client = boto3.Session().client(
            "s3", endpoint_url=endpoint_url, region_name=region, config=CLIENT_CONFIG
        )

    def put_audio(self, key: str, audio_file: IO[bytes]) -> None:
        with _translate_errors(key):
            self._client.put_object(
                Bucket=self._bucket,
                Key=key,
                Body=audio_file,
                ContentType=AUDIO_MIME_TYPE,
                ServerSideEncryption="AES256",
            )

    def read_audio(self, key: str, start: int, stop: int) -> Iterator[bytes]:
        with _translate_errors(key):
            response = self._client.get_object(
                Bucket=self._bucket, Key=key, Range=f"bytes={start}-{stop - 1}"
            )
        return _iterate_chunks(key, response["Body"])

    def delete_audio(self, key: str) -> None:
        with _translate_errors(key):
            self._client.delete_object(Bucket=self._bucket, Key=key)


def _iterate_chunks(key: str, body: StreamingBody) -> Iterator[bytes]:
    with closing(body), _translate_errors(key):
        yield from body.iter_chunks(CHUNK_SIZE_BYTES)


@contextmanager
def _translate_errors(key: str) -> Iterator[None]:
    try:
        yield
    except ClientError as error:
        code = error.response.get("Error", {}).get("Code")
        if code == "NoSuchKey":
            raise AudioNotFoundError(f"key={key} does not exist") from error
        raise AudioStoreError(f"S3 returned code={code} for key={key}") from error
    except BotoCoreError as error:
        raise AudioStoreError(f"S3 request failed for key={key}: {error}") from error
