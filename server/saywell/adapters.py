"""The outside systems that the server talks to. Only entry points construct them."""

from dataclasses import dataclass
from typing import cast

from flask import current_app

from saywell.auth.identity import IdentityProvider, RevocableIdentityProvider


@dataclass(frozen=True, kw_only=True)
class Adapters:
    apple_identity: RevocableIdentityProvider
    google_identity: IdentityProvider


def get_adapters() -> Adapters:
    return cast(Adapters, current_app.extensions["adapters"])
