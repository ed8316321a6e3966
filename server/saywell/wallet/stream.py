"""Delivers wallet events to the open streams of this process over one Redis connection."""

import logging
import threading
import time
from collections.abc import Iterator
from queue import Empty, SimpleQueue
from typing import cast

from flask import Flask, current_app
from redis import Redis, RedisError
from redis.backoff import NoBackoff
from redis.client import PubSub
from redis.retry import Retry

from saywell.config import Settings
from saywell.extensions import REDIS_TIMEOUT_SEC, REDIS_TIMEOUTS
from saywell.wallet.events import END_OF_STREAM, get_channel_prefix

logger = logging.getLogger(__name__)

HEARTBEAT = b": heartbeat\n\n"
HEARTBEAT_INTERVAL_SEC = 15

EventQueue = SimpleQueue[bytes]


class StreamHub:
    """Listens to every wallet channel for as long as any stream is open.

    When the Redis connection fails it ends all streams instead of reconnecting, because events
    may have been missed. The app then reconnects and starts from the current wallet.
    """

    def __init__(self, settings: Settings) -> None:
        self._redis = Redis.from_url(
            settings.redis_url,
            retry=Retry(NoBackoff(), 0),
            health_check_interval=HEARTBEAT_INTERVAL_SEC,
            socket_keepalive=True,
            **REDIS_TIMEOUTS,
        )
        self._channel_pattern = f"{get_channel_prefix(settings)}*"
        self._lock = threading.Lock()
        # None while no listener thread runs.
        self._queues: dict[str, list[EventQueue]] | None = None

    def subscribe(self, channel: str) -> EventQueue:
        """Return a queue that receives every later event. Raises RedisError in an outage."""
        queue = EventQueue()
        with self._lock:
            if self._queues is None:
                pubsub = self._open_subscription()
                self._queues = {}
                threading.Thread(target=self._listen, args=(pubsub,), daemon=True).start()
            self._queues.setdefault(channel, []).append(queue)
        return queue

    def unsubscribe(self, channel: str, queue: EventQueue) -> None:
        with self._lock:
            if self._queues and queue in self._queues.get(channel, ()):
                self._queues[channel].remove(queue)
                if not self._queues[channel]:
                    del self._queues[channel]

    def _open_subscription(self) -> PubSub:
        pubsub = self._redis.pubsub()
        try:
            pubsub.psubscribe(self._channel_pattern)
            if pubsub.get_message(timeout=REDIS_TIMEOUT_SEC) is None:
                raise RedisError(f"PSUBSCRIBE was not confirmed within {REDIS_TIMEOUT_SEC} s")
        except RedisError:
            pubsub.close()
            raise
        return pubsub

    def _listen(self, pubsub: PubSub) -> None:
        try:
            while self._deliver_next_event(pubsub):
                pass
        except RedisError:
            logger.warning("Redis unavailable; ending the wallet streams of this process")
            self._end_streams()
        finally:
            pubsub.close()

    def _deliver_next_event(self, pubsub: PubSub) -> bool:
        """Return False once the last stream has closed."""
        message = pubsub.get_message(timeout=REDIS_TIMEOUT_SEC)
        with self._lock:
            if not self._queues:
                self._queues = None
                return False
            if message is not None and message["type"] == "pmessage":
                for queue in self._queues.get(message["channel"].decode(), ()):
                    queue.put(message["data"])
        return True

    def _end_streams(self) -> None:
        with self._lock:
            queue_groups, self._queues = self._queues or {}, None
        for queues in queue_groups.values():
            for queue in queues:
                queue.put(END_OF_STREAM)


def init_stream_hub(app: Flask, settings: Settings) -> None:
    app.extensions["stream_hub"] = StreamHub(settings)


def get_stream_hub() -> StreamHub:
    return cast(StreamHub, current_app.extensions["stream_hub"])


def generate_events(queue: EventQueue, first_event: bytes, expires_at: float) -> Iterator[bytes]:
    """Yield events until the session expires. A failed heartbeat reveals a closed connection."""
    yield first_event
    while (remaining_sec := expires_at - time.time()) > 0:
        try:
            event = queue.get(timeout=min(HEARTBEAT_INTERVAL_SEC, remaining_sec))
        except Empty:
            event = HEARTBEAT
        if event == END_OF_STREAM:
            return
        yield event
