"""The feed cursor. It is encrypted, because the publication time could identify a speaker."""

import base64
import hmac
import uuid
from datetime import datetime
from typing import NamedTuple

from cryptography.exceptions import InvalidTag
from cryptography.hazmat.primitives.ciphers.aead import AESSIV

from saywell.config import get_settings
from saywell.errors import ApiError

UUID_SIZE_BYTES = 16


class FeedPosition(NamedTuple):
    published_at: datetime
    public_take_id: uuid.UUID


def encode_cursor(position: FeedPosition, prompt_id: str) -> str:
    timestamp = position.published_at.isoformat(timespec="microseconds")
    plaintext = position.public_take_id.bytes + timestamp.encode()
    return base64.urlsafe_b64encode(
        _create_cipher().encrypt(plaintext, [prompt_id.encode()])
    ).decode()


def decode_cursor(cursor: str, prompt_id: str) -> FeedPosition:
    try:
        plaintext = _create_cipher().decrypt(base64.urlsafe_b64decode(cursor), [prompt_id.encode()])
    except (InvalidTag, ValueError) as error:
        raise ApiError(422, "invalid_cursor", "Pull down to refresh the feed.") from error
    return FeedPosition(
        published_at=datetime.fromisoformat(plaintext[UUID_SIZE_BYTES:].decode()),
        public_take_id=uuid.UUID(bytes=plaintext[:UUID_SIZE_BYTES]),
    )


def _create_cipher() -> AESSIV:
    return AESSIV(hmac.digest(get_settings().secret_key.encode(), b"feed cursor", "sha256"))
