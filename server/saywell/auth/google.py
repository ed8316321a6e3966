"""Google Sign-In token verification."""

from functools import partial

import requests
from cachecontrol import CacheControl
from google.auth import exceptions as google_errors
from google.auth.jwt import decode_header
from google.auth.transport.requests import Request
from google.oauth2.id_token import verify_oauth2_token

from saywell.auth.identity import (
    CLOCK_SKEW_SEC,
    PROVIDER_TIMEOUT_SEC,
    IdentityProviderUnavailableError,
    InvalidIdentityError,
)


class GoogleIdentityProvider:
    def __init__(self, client_id: str) -> None:
        self._client_id = client_id
        # google-auth fetches the keys on every call; this session honours their max-age.
        self._request = Request(CacheControl(requests.Session()))

    def verify_token(self, identity_token: str, nonce: str | None) -> str:
        """`nonce` is unused: the app's Google Sign-In library cannot set one."""
        try:
            decode_header(identity_token)  # Refuses a malformed token before any key fetch.
            claims = verify_oauth2_token(
                identity_token,
                partial(self._request, timeout=PROVIDER_TIMEOUT_SEC),
                audience=self._client_id,
                clock_skew_in_seconds=CLOCK_SKEW_SEC,
            )
            return str(claims["sub"])
        except google_errors.TransportError as error:
            raise IdentityProviderUnavailableError("Google's keys could not be read") from error
        # google-auth raises the built-in errors for malformed headers and claims.
        except (google_errors.GoogleAuthError, ValueError, TypeError, KeyError) as error:
            raise InvalidIdentityError(type(error).__name__) from error
