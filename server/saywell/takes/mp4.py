"""Validation of uploaded MP4 audio, and removal of the metadata that could identify its owner.

Box layouts are those of ISO/IEC 14496-12. Metadata is overwritten in place, so every box keeps
its size and the sample offsets in the file stay valid.
"""

import os
import struct
from collections import Counter
from collections.abc import Iterator
from dataclasses import dataclass
from typing import BinaryIO

from tinytag import TinyTag, TinyTagException

from saywell.takes.audio_store import CHUNK_SIZE_BYTES

HEADER_SIZE_BYTES = 8
EXTENDED_HEADER_SIZE_BYTES = 16
MAX_BOX_COUNT = 256
AAC_OBJECT_TYPES = (2, 5, 29)  # AAC-LC, HE-AAC, HE-AAC v2
AAC_MIME_TYPES = {f'audio/mp4; codecs="mp4a.40.{number}"' for number in AAC_OBJECT_TYPES}

ROOT_TYPE = b"root"
# The boxes that playback needs, by parent. Any other box is erased.
PLAYBACK_BOX_TYPES = {
    ROOT_TYPE: {b"ftyp", b"moov", b"mdat"},
    b"moov": {b"mvhd", b"trak"},
    b"trak": {b"tkhd", b"edts", b"mdia"},
    b"edts": {b"elst"},
    b"mdia": {b"mdhd", b"hdlr", b"minf"},
    b"minf": {b"smhd", b"dinf", b"stbl"},
    b"dinf": {b"dref"},
    b"stbl": {b"stsd", b"stts", b"stsc", b"stsz", b"stco", b"co64", b"sgpd", b"sbgp"},
}
SINGLETON_BOX_TYPES = (b"ftyp", b"moov", b"trak", b"smhd", b"stsd", b"dref", b"mdat")
TIMESTAMPED_BOX_TYPES = {b"mvhd", b"tkhd", b"mdhd"}
VERSION_AND_FLAGS_SIZE_BYTES = 4
HANDLER_NAME_OFFSET = 24
# One "url " entry with the flag that says the samples are in this file.
SELF_CONTAINED_DATA_REFERENCE = struct.pack(">III4sI", 0, 1, 12, b"url ", 1)


class InvalidAudioError(ValueError):
    """The file is not a complete MP4 file with exactly one AAC track."""


@dataclass(frozen=True)
class Box:
    type: bytes
    start: int
    payload_start: int
    end: int
    is_needed_for_playback: bool


def strip_metadata(audio_file: BinaryIO) -> None:
    """Erase tags, locations, creation times and handler names from `audio_file`."""
    boxes = _list_boxes(audio_file)
    _write_zeros(audio_file, max(box.end for box in boxes), audio_file.seek(0, os.SEEK_END))
    for box in boxes:
        if not box.is_needed_for_playback:
            audio_file.seek(box.start + 4)
            audio_file.write(b"free")
            _write_zeros(audio_file, box.payload_start, box.end)
        elif box.type in TIMESTAMPED_BOX_TYPES:
            _erase_timestamps(audio_file, box)
        elif box.type == b"hdlr":
            _write_zeros(audio_file, box.payload_start + HANDLER_NAME_OFFSET, box.end)
        elif box.type == b"dref":
            _require_self_contained(audio_file, box)


def read_aac_duration_sec(audio_file: BinaryIO) -> float:
    audio_file.seek(0)
    try:
        tag = TinyTag.get(filename="take.m4a", file_obj=audio_file, tags=False)
    except TinyTagException as error:
        raise InvalidAudioError(f"the MP4 headers are malformed: {error}") from error
    if tag.mime_type not in AAC_MIME_TYPES or tag.duration is None:
        raise InvalidAudioError(f"mime_type={tag.mime_type} is not AAC with a duration")
    return tag.duration


def _list_boxes(audio_file: BinaryIO) -> list[Box]:
    boxes: list[Box] = []
    for box in _walk_boxes(audio_file, ROOT_TYPE, 0, audio_file.seek(0, os.SEEK_END)):
        boxes.append(box)
        if len(boxes) > MAX_BOX_COUNT:
            raise InvalidAudioError(f"the file has more than {MAX_BOX_COUNT} boxes")
    box_counts = Counter(box.type for box in boxes if box.is_needed_for_playback)
    for box_type in SINGLETON_BOX_TYPES:
        if box_counts[box_type] != 1:
            raise InvalidAudioError(f"expected 1 {box_type!r} box, found {box_counts[box_type]}")
    return boxes


def _walk_boxes(audio_file: BinaryIO, parent_type: bytes, start: int, end: int) -> Iterator[Box]:
    # Some writers leave a remainder that is too short to be a box at the end of the file.
    min_size = HEADER_SIZE_BYTES if parent_type == ROOT_TYPE else 1
    while end - start >= min_size:
        box = _read_box(audio_file, parent_type, start, end)
        yield box
        if box.is_needed_for_playback and box.type in PLAYBACK_BOX_TYPES:
            yield from _walk_boxes(audio_file, box.type, box.payload_start, box.end)
        start = box.end


def _read_box(audio_file: BinaryIO, parent_type: bytes, start: int, parent_end: int) -> Box:
    audio_file.seek(start)
    header = audio_file.read(EXTENDED_HEADER_SIZE_BYTES)
    size, box_type, header_size = int.from_bytes(header[:4]), header[4:8], HEADER_SIZE_BYTES
    if size == 1:
        size, header_size = int.from_bytes(header[8:]), EXTENDED_HEADER_SIZE_BYTES
    if not header_size <= size <= parent_end - start:
        raise InvalidAudioError(f"the box at offset={start} with size={size} overruns its parent")
    is_needed_for_playback = box_type in PLAYBACK_BOX_TYPES[parent_type]
    return Box(box_type, start, start + header_size, start + size, is_needed_for_playback)


def _erase_timestamps(audio_file: BinaryIO, box: Box) -> None:
    """Zero the creation and modification times: 32 bits each in version 0, 64 in version 1."""
    audio_file.seek(box.payload_start)
    timestamps_size = 16 if audio_file.read(1) == b"\x01" else 8
    start = box.payload_start + VERSION_AND_FLAGS_SIZE_BYTES
    _write_zeros(audio_file, start, min(start + timestamps_size, box.end))


def _require_self_contained(audio_file: BinaryIO, box: Box) -> None:
    audio_file.seek(box.payload_start)
    if audio_file.read(len(SELF_CONTAINED_DATA_REFERENCE)) != SELF_CONTAINED_DATA_REFERENCE:
        raise InvalidAudioError("the dref box refers to samples outside the file")


def _write_zeros(audio_file: BinaryIO, start: int, end: int) -> None:
    audio_file.seek(start)
    for offset in range(start, end, CHUNK_SIZE_BYTES):
        audio_file.write(bytes(min(CHUNK_SIZE_BYTES, end - offset)))
