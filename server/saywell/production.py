"""The production entry: settings from the environment and the real adapters."""

from flask import Flask
from pydantic import ValidationError

from saywell.adapters import Adapters
from saywell.app import create_app
from saywell.auth.apple import AppleIdentityProvider
from saywell.auth.google import GoogleIdentityProvider
from saywell.billing.stores.factory import create_store_verifiers
from saywell.config import ProductionSettings
from saywell.logs import configure_logging
from saywell.reflections.writers.factory import create_reflection_writer
from saywell.takes.s3_audio_store import S3AudioStore


def load_production_settings() -> ProductionSettings:
    """Exit, naming each environment variable that is missing or invalid."""
    try:
        return ProductionSettings()  # type: ignore[call-arg]
    except ValidationError as error:
        problems = [
            f"  {'.'.join(map(str, problem['loc'])).upper()}: {problem['msg']}"
            for problem in error.errors()
        ]
        raise SystemExit("\n".join(["Invalid configuration:", *problems])) from None


def create_production_adapters(settings: ProductionSettings) -> Adapters:
    return Adapters(
        apple_identity=AppleIdentityProvider(
            bundle_id=settings.apple_bundle_id,
            team_id=settings.apple_team_id,
            key_id=settings.apple_sign_in_key_id,
            private_key=settings.apple_sign_in_private_key,
        ),
        google_identity=GoogleIdentityProvider(settings.google_client_id),
        store_verifiers=create_store_verifiers(settings),
        reflection_writer=create_reflection_writer(settings),
        audio_store=S3AudioStore(settings.s3_bucket, settings.s3_endpoint_url, settings.s3_region),
    )


def create_production_app() -> Flask:
    settings = load_production_settings()
    configure_logging(settings.log_level)
    return create_app(settings, create_production_adapters(settings))
