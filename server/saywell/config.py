"""Settings, read from environment variables of the same name in upper case."""

from typing import Literal, cast

from flask import current_app
from pydantic import Field
from pydantic_settings import BaseSettings, SettingsConfigDict

MIN_SECRET_LENGTH = 32


class Settings(BaseSettings):
    """What `create_app` needs, whichever adapters it is given."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str = Field(pattern=r"^postgres(ql)?(\+psycopg)?://", repr=False)
    redis_url: str = Field(pattern=r"^rediss?://", repr=False)
    secret_key: str = Field(min_length=MIN_SECRET_LENGTH, repr=False)
    encryption_key: str = Field(min_length=MIN_SECRET_LENGTH, repr=False)

    database_pool_size: int = Field(default=10, ge=1)
    redis_key_prefix: str = "saywell:"
    trusted_proxy_count: int = Field(default=0, ge=0)
    rate_limit_enabled: bool = True
    log_level: Literal["INFO", "WARNING", "ERROR"] = "INFO"
    sentry_dsn: str | None = Field(default=None, repr=False)
    sentry_environment: str = "production"

    # Without a URL, the built-in writer writes cloud reflections.
    language_model_url: str | None = Field(default=None, pattern=r"^https?://")
    language_model_name: str = "default"
    language_model_api_key: str | None = Field(default=None, repr=False)

    mail_server: str = "localhost"
    mail_port: int = 587
    mail_use_tls: bool = True
    mail_username: str | None = None
    mail_password: str | None = Field(default=None, repr=False)
    mail_default_sender: str | None = None
    console_url: str | None = None  # Linked in the mail to moderators.


class ProductionSettings(Settings):
    """Adds the credentials of the real adapters. A field without a default is mandatory."""

    apple_bundle_id: str
    apple_team_id: str
    apple_sign_in_key_id: str
    apple_sign_in_private_key: str = Field(repr=False)
    google_client_id: str

    s3_bucket: str
    s3_endpoint_url: str | None = None
    s3_region: str | None = None

    # A store without credentials answers store_unavailable.
    app_store_issuer_id: str | None = None
    app_store_key_id: str | None = None
    app_store_private_key: str | None = Field(default=None, repr=False)
    google_play_package_name: str | None = None
    google_play_service_account: dict[str, str] | None = Field(default=None, repr=False)


def get_settings() -> Settings:
    return cast(Settings, current_app.extensions["settings"])
