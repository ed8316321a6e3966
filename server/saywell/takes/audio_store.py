"""The interface to the object storage that holds uploaded audio."""

from collections.abc import Iterator
from typing import IO, Protocol

CHUNK_SIZE_BYTES = 64 * 1024
AUDIO_MIME_TYPE = "audio/mp4"


class AudioStoreError(Exception):
    """The store is unreachable or refused the operation. A retry may succeed."""


class AudioNotFoundError(AudioStoreError):
    """No object exists under the key."""


class AudioStore(Protocol):
    def put_audio(self, key: str, audio_file: IO[bytes]) -> None:
        """Store `audio_file` from its current position to its end."""

    def read_audio(self, key: str, start: int, stop: int) -> Iterator[bytes]:
        """Return bytes `start` (inclusive) to `stop` (exclusive) in chunks.

        A missing object or an outage raises here, before the first chunk is requested.
        """

    def delete_audio(self, key: str) -> None:
        """Delete the object. A missing object is not an error."""
