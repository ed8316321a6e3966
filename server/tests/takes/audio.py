"""Audio for tests, derived from one file of 70 silent seconds that carries owner metadata.

tagged.m4a was made with:
ffmpeg -f lavfi -i anullsrc=r=44100:cl=mono -t 70 -c:a aac -metadata title=OWNER-MARKER \
  -metadata creation_time=2026-05-04T03:02:01Z -metadata location=+12.9716+077.5946/ \
  -metadata:s:a handler_name=OWNER-MARKER -f mp4 tagged.m4a
"""

import struct
from datetime import UTC, datetime
from pathlib import Path

AUDIO = Path(__file__).with_name("tagged.m4a").read_bytes()
OWNER_MARKER = b"OWNER-MARKER"
MP4_EPOCH = datetime(1904, 1, 1, tzinfo=UTC)
CREATION_TIME = int((datetime(2026, 5, 4, 3, 2, 1, tzinfo=UTC) - MP4_EPOCH).total_seconds())


def patch_box(box_type: bytes, payload_offset: int, replacement: bytes) -> bytes:
    start = AUDIO.index(box_type) + len(box_type) + payload_offset
    return AUDIO[:start] + replacement + AUDIO[start + len(replacement) :]


def build_audio_with_duration(duration_sec: float) -> bytes:
    return patch_box(b"mvhd", 12, struct.pack(">II", 1000, round(duration_sec * 1000)))


def build_audio_with_size(size_bytes: int) -> bytes:
    padding_size = size_bytes - len(AUDIO)
    return AUDIO + struct.pack(">I4s", padding_size, b"free") + bytes(padding_size - 8)
