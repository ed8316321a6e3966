"""The interface of a sign-in provider."""

from typing import Protocol

CLOCK_SKEW_SEC = 60
PROVIDER_TIMEOUT_SEC = 5


class InvalidIdentityError(Exception):
    """The provider did not issue this token to this app, or it has expired."""


class IdentityProviderUnavailableError(Exception):
    """The provider could not be reached; the same call may succeed later."""


class IdentityProvider(Protocol):
    def verify_token(self, identity_token: str, nonce: str | None) -> str:
        """Return the provider's stable id (`sub`) of the person who signed in."""


class RevocableIdentityProvider(IdentityProvider, Protocol):
    """A provider that requires its grant to be revoked when the account is deleted."""

    def exchange_code(self, authorization_code: str) -> str:
        """Return the refresh token for `authorization_code`."""

    def revoke_token(self, refresh_token: str) -> None: ...
