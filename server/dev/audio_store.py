"""Stand-ins for the S3 bucket."""

import shutil
from collections.abc import Iterator
from pathlib import Path
from typing import IO

from saywell.takes.audio_store import CHUNK_SIZE_BYTES, AudioNotFoundError, AudioStoreError


class InMemoryAudioStore:
    """For unit tests. Set `is_available` to False to simulate an outage."""

    def __init__(self) -> None:
        self.objects: dict[str, bytes] = {}
        self.is_available = True

    def put_audio(self, key: str, audio_file: IO[bytes]) -> None:
        self._require_available()
        self.objects[key] = audio_file.read()

    def read_audio(self, key: str, start: int, stop: int) -> Iterator[bytes]:
        self._require_available()
        if key not in self.objects:
            raise AudioNotFoundError(f"key={key} does not exist")
        return iter([self.objects[key][start:stop]])

    def delete_audio(self, key: str) -> None:
        self._require_available()
        self.objects.pop(key, None)

    def _require_available(self) -> None:
        if not self.is_available:
            raise AudioStoreError("is_available=False")


class DirectoryAudioStore:
    """For the dev server, whose API and worker processes share `directory`."""

    def __init__(self, directory: Path) -> None:
        self._directory = directory

    def put_audio(self, key: str, audio_file: IO[bytes]) -> None:
        path = self._directory / key
        path.parent.mkdir(parents=True, exist_ok=True)
        with path.open("wb") as output_file:
            shutil.copyfileobj(audio_file, output_file, CHUNK_SIZE_BYTES)

    def read_audio(self, key: str, start: int, stop: int) -> Iterator[bytes]:
        path = self._directory / key
        if not path.is_file():
            raise AudioNotFoundError(f"key={key} does not exist in {self._directory}")
        return _iterate_chunks(path, start, stop)

    def delete_audio(self, key: str) -> None:
        (self._directory / key).unlink(missing_ok=True)


def _iterate_chunks(path: Path, start: int, stop: int) -> Iterator[bytes]:
    with path.open("rb") as audio_file:
        audio_file.seek(start)
        for offset in range(start, stop, CHUNK_SIZE_BYTES):
            yield audio_file.read(min(CHUNK_SIZE_BYTES, stop - offset))
