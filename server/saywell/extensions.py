"""Flask extensions and the Redis client, bound to an application by `init_extensions`."""

from pathlib import Path
from typing import cast

from flask import Flask, current_app, g
from flask_limiter import Limiter
from flask_limiter.util import get_remote_address
from flask_mail import Mail
from flask_migrate import Migrate
from redis import Redis
from redis.backoff import NoBackoff
from redis.retry import Retry

from saywell.config import Settings
from saywell.database import db, parse_database_url

MIGRATIONS_DIRECTORY = Path(__file__).parent / "migrations"
DATABASE_CONNECT_TIMEOUT_SEC = 5
DATABASE_POOL_TIMEOUT_SEC = 10
DATABASE_KEEPALIVE_IDLE_SEC = 10
DATABASE_SOCKET_TIMEOUT_MS = 20_000
STATEMENT_TIMEOUT_MS = 15_000
REDIS_TIMEOUT_SEC = 1
REDIS_TIMEOUTS = {"socket_timeout": REDIS_TIMEOUT_SEC, "socket_connect_timeout": REDIS_TIMEOUT_SEC}


def get_rate_limit_key() -> str:
    """Count requests per user, or per client address before sign-in."""
    return str(g.user_id) if "user_id" in g else get_remote_address()


limiter = Limiter(get_rate_limit_key)
mail = Mail()


def init_extensions(app: Flask, settings: Settings) -> None:
    app.config.update(
        SQLALCHEMY_DATABASE_URI=parse_database_url(settings.database_url),
        SQLALCHEMY_ENGINE_OPTIONS={
            "hide_parameters": True,  # Keeps transcripts out of exception messages.
            "pool_size": settings.database_pool_size,
            "max_overflow": 0,
            "pool_timeout": DATABASE_POOL_TIMEOUT_SEC,
            "connect_args": {
                "connect_timeout": DATABASE_CONNECT_TIMEOUT_SEC,
                "tcp_user_timeout": DATABASE_SOCKET_TIMEOUT_MS,
                "keepalives_idle": DATABASE_KEEPALIVE_IDLE_SEC,
                "options": f"-c timezone=UTC -c statement_timeout={STATEMENT_TIMEOUT_MS}",
            },
        },
        RATELIMIT_ENABLED=settings.rate_limit_enabled,
        RATELIMIT_STORAGE_URI=settings.redis_url,
        RATELIMIT_STORAGE_OPTIONS={
            **REDIS_TIMEOUTS,
            "key_prefix": f"{settings.redis_key_prefix}limits",
        },
        RATELIMIT_IN_MEMORY_FALLBACK_ENABLED=True,
        MAIL_SERVER=settings.mail_server,
        MAIL_PORT=settings.mail_port,
        MAIL_USE_TLS=settings.mail_use_tls,
        MAIL_USERNAME=settings.mail_username,
        MAIL_PASSWORD=settings.mail_password,
        MAIL_DEFAULT_SENDER=settings.mail_default_sender,
    )
    db.init_app(app)
    Migrate(app, db, directory=str(MIGRATIONS_DIRECTORY), render_as_batch=False)
    limiter.init_app(app)
    mail.init_app(app)
    # One immediate retry replaces a pooled connection that a Redis restart has closed.
    app.extensions["redis"] = Redis.from_url(
        settings.redis_url, retry=Retry(NoBackoff(), 1), **REDIS_TIMEOUTS
    )


def get_redis() -> Redis:
    return cast(Redis, current_app.extensions["redis"])
