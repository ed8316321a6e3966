"""Wallet changes, published to the user's Redis channel."""

import logging
import uuid

from flask_sse import Message
from redis import RedisError

from saywell.config import get_settings
from saywell.database import run_after_commit
from saywell.extensions import get_redis
from saywell.wallet.schemas import WalletSchema
from saywell.wallet.snapshot import WalletSnapshot

logger = logging.getLogger(__name__)
wallet_schema = WalletSchema()


def get_wallet_channel(user_id: uuid.UUID) -> str:
    return f"{get_settings().redis_key_prefix}wallet:{user_id}"


def format_wallet_event(snapshot: WalletSnapshot) -> str:
    return str(Message(wallet_schema.dump(snapshot), type="wallet"))


def publish_after_commit(user_id: uuid.UUID, snapshot: WalletSnapshot) -> None:
    """A Redis outage loses the event, not the change: the app refetches when it reconnects."""

    def publish_event() -> None:
        try:
            get_redis().publish(get_wallet_channel(user_id), format_wallet_event(snapshot))
        except RedisError:
            logger.warning("Redis unavailable; wallet version %d not published", snapshot.version)

    run_after_commit(publish_event)
