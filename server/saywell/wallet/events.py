"""Wallet changes, published to the user's Redis channel as ready-made server-sent events."""

import logging
import uuid

from flask_sse import Message
from redis import RedisError

from saywell.config import Settings, get_settings
from saywell.database import run_after_commit
from saywell.extensions import get_redis
from saywell.wallet.schemas import WalletSchema
from saywell.wallet.snapshot import WalletSnapshot

logger = logging.getLogger(__name__)
wallet_schema = WalletSchema()

END_OF_STREAM = b""


def get_channel_prefix(settings: Settings) -> str:
    return f"{settings.redis_key_prefix}wallet:"


def get_wallet_channel(user_id: uuid.UUID) -> str:
    return f"{get_channel_prefix(get_settings())}{user_id}"


def format_wallet_event(snapshot: WalletSnapshot) -> bytes:
    return str(Message(wallet_schema.dump(snapshot), type="wallet")).encode()


def publish_after_commit(user_id: uuid.UUID, snapshot: WalletSnapshot) -> None:
    run_after_commit(lambda: _publish_event(user_id, format_wallet_event(snapshot)))


def close_streams_after_commit(user_id: uuid.UUID) -> None:
    run_after_commit(lambda: _publish_event(user_id, END_OF_STREAM))


def _publish_event(user_id: uuid.UUID, event: bytes) -> None:
    """A Redis outage loses the event, not the change: the app refetches when it reconnects."""
    try:
        get_redis().publish(get_wallet_channel(user_id), event)
    except RedisError:
        logger.warning("Redis unavailable; a wallet event was not published")
