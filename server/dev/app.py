"""The development entry: the real application with stand-ins for the outside services."""

import os
from pathlib import Path

from flask import Flask
from flask_cors import CORS

from dev.audio_store import DirectoryAudioStore
from dev.identity import FakeIdentityProvider
from dev.store_verifier import create_fake_store_verifiers
from saywell.adapters import Adapters
from saywell.app import create_app
from saywell.auth.session import RENEWAL_HEADER
from saywell.config import Settings
from saywell.database import parse_database_url
from saywell.reflections.writers.factory import create_reflection_writer

DEFAULT_DATABASE_URL = "postgresql:///saywell_dev"
DEFAULT_REDIS_URL = "redis://127.0.0.1:6379/0"
DEV_SECRET = "saywell-development-only-not-a-secret"


def get_data_directory() -> Path:
    return Path(os.environ.get("DEV_DATA_DIRECTORY") or Path(__file__).parents[1] / ".dev-data")


def load_dev_settings() -> Settings:
    database_url = os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL
    return Settings(
        database_url=database_url,
        redis_url=os.environ.get("REDIS_URL") or DEFAULT_REDIS_URL,
        # Servers on different databases can share one Redis without taking each other's tasks.
        redis_key_prefix=f"{parse_database_url(database_url).database}:",
        secret_key=DEV_SECRET,
        encryption_key=DEV_SECRET,
        sentry_environment="development",
        mail_default_sender="alerts@saywell.test",
    )


def create_dev_adapters() -> Adapters:
    return Adapters(
        apple_identity=FakeIdentityProvider(),
        google_identity=FakeIdentityProvider(),
        store_verifiers=create_fake_store_verifiers(),
        reflection_writer=create_reflection_writer(load_dev_settings()),
        audio_store=DirectoryAudioStore(get_data_directory() / "audio"),
    )


def create_dev_app() -> Flask:
    app = create_app(load_dev_settings(), create_dev_adapters())
    app.extensions["mail"].suppress = True
    app.config["SESSION_COOKIE_SECURE"] = False  # The dev console is served over HTTP.
    CORS(app, expose_headers=[RENEWAL_HEADER], max_age=600)
    return app
