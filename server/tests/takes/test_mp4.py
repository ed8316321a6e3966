import io
import struct

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from saywell.takes.mp4 import InvalidAudioError, read_aac_duration_sec, strip_metadata
from tests.takes.audio import AUDIO, CREATION_TIME, OWNER_MARKER, patch_box

MOOV_START = AUDIO.index(b"moov") - 4
MDAT_START = AUDIO.index(b"mdat") - 4
MP3_OBJECT_TYPE = b"\x6b"


def strip_bytes(audio):
    audio_file = io.BytesIO(audio)
    strip_metadata(audio_file)
    return audio_file.getvalue()


def measure_duration_sec(audio):
    return read_aac_duration_sec(io.BytesIO(strip_bytes(audio)))


@pytest.mark.parametrize(
    "metadata", [OWNER_MARKER, CREATION_TIME.to_bytes(4), b"loci"], ids=["tags", "time", "location"]
)
def test_metadata_is_erased(metadata):
    assert metadata in AUDIO
    assert metadata not in strip_bytes(AUDIO)


def test_unknown_box_is_erased():
    vendor_box = struct.pack(">I4s", 8 + len(OWNER_MARKER), b"uuid") + OWNER_MARKER
    assert OWNER_MARKER not in strip_bytes(AUDIO + vendor_box)


def test_stray_trailing_bytes_are_erased():
    assert strip_bytes(AUDIO + b"extra") == strip_bytes(AUDIO) + bytes(5)


def test_64_bit_timestamps_are_erased():
    stripped = strip_bytes(patch_box(b"mdhd", 0, b"\x01\0\0\0" + b"\xff" * 16))
    assert b"mdhd\x01" + bytes(19) in stripped


def test_samples_keep_their_bytes_and_offsets():
    assert strip_bytes(AUDIO)[MDAT_START:MOOV_START] == AUDIO[MDAT_START:MOOV_START]


def test_stripped_file_keeps_its_duration():
    assert measure_duration_sec(AUDIO) == pytest.approx(70, abs=0.1)


def test_64_bit_mdat_size_of_android_recorders_is_accepted():
    # ffmpeg reserves an 8-byte free box before mdat for exactly this header.
    header = struct.pack(">I4sQ", 1, b"mdat", MOOV_START - MDAT_START + 8)
    audio = AUDIO[: MDAT_START - 8] + header + AUDIO[MDAT_START + 8 :]
    assert measure_duration_sec(audio) == pytest.approx(70, abs=0.1)


@pytest.mark.parametrize(
    "audio",
    [
        pytest.param(b"", id="empty"),
        pytest.param(b"RIFF\x24\0\0\0WAVEfmt ", id="wav"),
        pytest.param(AUDIO[:-1], id="truncated"),
        pytest.param(AUDIO[:MOOV_START], id="unfinished recording"),
        pytest.param(AUDIO + AUDIO[MOOV_START:], id="two tracks"),
        pytest.param(AUDIO.replace(b"smhd", b"vmhd"), id="video"),
        pytest.param(AUDIO.replace(b"mp4a", b"Opus"), id="opus"),
        pytest.param(patch_box(b"esds", 17, MP3_OBJECT_TYPE), id="mp3"),
        pytest.param(patch_box(b"url ", 0, bytes(4)), id="external samples"),
        pytest.param(AUDIO + b"\0\0\0\x08free" * 1000, id="too many boxes"),
    ],
)
def test_file_that_is_not_one_complete_aac_track_is_refused(audio):
    with pytest.raises(InvalidAudioError):
        measure_duration_sec(audio)


@settings(derandomize=True, deadline=None, max_examples=300)
@given(st.integers(MOOV_START, MOOV_START + 600), st.binary(min_size=1, max_size=8))
def test_corrupt_header_is_refused_or_stripped_in_place(offset, replacement):
    audio = AUDIO[:offset] + replacement + AUDIO[offset + len(replacement) :]
    try:
        measure_duration_sec(audio)
    except InvalidAudioError:
        return
    assert len(strip_bytes(audio)) == len(audio)
