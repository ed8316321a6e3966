"""The outside systems that the server talks to. Only entry points construct them."""

from collections.abc import Mapping
from dataclasses import dataclass
from typing import cast

from flask import current_app

from saywell.auth.identity import IdentityProvider, RevocableIdentityProvider
from saywell.billing.stores.interface import Store, StoreVerifier
from saywell.reflections.writers.interface import ReflectionWriter
from saywell.takes.audio_store import AudioStore


@dataclass(frozen=True, kw_only=True)
class Adapters:
    apple_identity: RevocableIdentityProvider
    google_identity: IdentityProvider
    store_verifiers: Mapping[Store, StoreVerifier]
    reflection_writer: ReflectionWriter
    audio_store: AudioStore


def get_adapters() -> Adapters:
    return cast(Adapters, current_app.extensions["adapters"])
