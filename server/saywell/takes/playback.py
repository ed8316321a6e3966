"""Streams stored audio. The response carries no ETag, Last-Modified or file name."""

from flask import Response, request
from werkzeug.datastructures import ContentRange
from werkzeug.exceptions import RequestedRangeNotSatisfiable

from saywell.adapters import get_adapters
from saywell.database import db
from saywell.takes.audio_store import AUDIO_MIME_TYPE, AudioNotFoundError
from saywell.takes.models import Take
from saywell.takes.service import TakeNotFoundError


def build_audio_response(take: Take | None) -> Response:
    if take is None or take.audio_key is None:
        raise TakeNotFoundError
    audio_key, size_bytes = take.audio_key, take.audio_size_bytes
    byte_range = _get_requested_range(size_bytes)
    start, stop = byte_range or (0, size_bytes)
    db.session.close()  # Returns the connection to the pool before waiting for the store.
    try:
        chunks = get_adapters().audio_store.read_audio(audio_key, start, stop)
    except AudioNotFoundError as error:
        raise TakeNotFoundError from error

    response = Response(chunks, mimetype=AUDIO_MIME_TYPE)
    response.content_length = stop - start
    response.accept_ranges = "bytes"
    response.cache_control.no_store = True  # Hiding a take must take effect at once.
    if byte_range:
        response.status_code = 206
        response.content_range = ContentRange("bytes", start, stop, size_bytes)
    return response


def _get_requested_range(size_bytes: int) -> tuple[int, int] | None:
    """Return (start, stop), or None for the whole file. RFC 9110 lets a server ignore Range."""
    requested = request.range
    if requested is None or requested.units != "bytes" or len(requested.ranges) != 1:
        return None
    start, stop = requested.ranges[0]
    if start >= size_bytes:
        raise RequestedRangeNotSatisfiable(size_bytes)
    if start < 0:  # A suffix range: the last -start bytes.
        start = max(size_bytes + start, 0)
    return start, min(stop or size_bytes, size_bytes)
