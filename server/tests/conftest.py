"""Fixtures on the real PostgreSQL and Redis that DATABASE_URL and REDIS_URL name.

Each run has its own database and each test its own Redis key prefix, so runs can be concurrent.
"""

import socket
import uuid
from collections.abc import Iterator

import pytest
from flask import Flask
from flask.testing import FlaskClient
from redis import Redis
from sqlalchemy import create_engine

from dev.app import load_dev_settings
from dev.audio_store import InMemoryAudioStore
from dev.databases import create_temporary_database
from dev.identity import FakeIdentityProvider
from dev.store_verifier import create_fake_store_verifiers
from saywell.accounts.models import User
from saywell.adapters import Adapters
from saywell.app import create_app
from saywell.config import Settings
from saywell.database import Base, db, parse_database_url
from saywell.reflections.writers.builtin.writer import BuiltinWriter
from tests.clients import IsolatedClient, create_client
from tests.factories import create_user


@pytest.fixture(scope="session")
def database_url() -> Iterator[str]:
    with create_temporary_database(load_dev_settings().database_url) as url:
        engine = create_engine(parse_database_url(url))
        Base.metadata.create_all(engine)
        engine.dispose()
        yield url


@pytest.fixture
def settings(database_url: str) -> Iterator[Settings]:
    key_prefix = f"saywell-test-{uuid.uuid4().hex}:"
    dev_settings = load_dev_settings()
    yield dev_settings.model_copy(
        update={"database_url": database_url, "redis_key_prefix": key_prefix}
    )
    with Redis.from_url(dev_settings.redis_url) as redis:
        for key in redis.scan_iter(f"*{key_prefix}*", count=1000):
            redis.delete(key)


@pytest.fixture
def apple_identity() -> FakeIdentityProvider:
    return FakeIdentityProvider()


@pytest.fixture
def audio_store() -> InMemoryAudioStore:
    return InMemoryAudioStore()


@pytest.fixture
def adapters(request: pytest.FixtureRequest) -> Adapters:
    return Adapters(
        apple_identity=request.getfixturevalue("apple_identity"),
        google_identity=FakeIdentityProvider(),
        store_verifiers=create_fake_store_verifiers(),
        reflection_writer=BuiltinWriter(),
        audio_store=request.getfixturevalue("audio_store"),
    )


@pytest.fixture
def app(settings: Settings, adapters: Adapters) -> Iterator[Flask]:
    """An application with its context pushed. Celery tasks run inline; mail is not sent."""
    app = create_app(settings, adapters)
    app.testing = True
    app.test_client_class = IsolatedClient
    app.extensions["celery"].conf.task_always_eager = True
    app.extensions["mail"].suppress = True
    with app.app_context():
        yield app
        db.session.rollback()
        for table in reversed(Base.metadata.sorted_tables):
            db.session.execute(table.delete())
        db.session.commit()
        db.engine.dispose()


@pytest.fixture
def user(app: Flask) -> User:
    return create_user()


@pytest.fixture
def client(user: User) -> FlaskClient:
    """A client signed in as `user`."""
    return create_client(user)


@pytest.fixture
def anonymous_client(app: Flask) -> FlaskClient:
    return app.test_client()


@pytest.fixture
def closed_port() -> Iterator[int]:
    """A loopback port that is reserved but not listening, so it refuses connections."""
    with socket.socket() as closed_socket:
        closed_socket.bind(("127.0.0.1", 0))
        yield closed_socket.getsockname()[1]
