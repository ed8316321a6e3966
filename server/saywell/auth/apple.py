"""Sign in with Apple: token verification, code exchange and revocation."""

import hashlib
import time

import jwt
import requests

from saywell.auth.identity import (
    CLOCK_SKEW_SEC,
    PROVIDER_TIMEOUT_SEC,
    IdentityProviderUnavailableError,
    InvalidIdentityError,
)

APPLE_ISSUER = "https://appleid.apple.com"
KEY_CACHE_SEC = 3600
CLIENT_SECRET_LIFETIME_SEC = 300


class AppleIdentityProvider:
    def __init__(
        self,
        *,
        bundle_id: str,
        team_id: str,
        key_id: str,
        private_key: str,
        base_url: str = APPLE_ISSUER,
    ) -> None:
        self._bundle_id = bundle_id
        self._team_id = team_id
        self._key_id = key_id
        self._private_key = jwt.Key.load(private_key, "ES256")
        self._base_url = base_url
        self._key_client = jwt.PyJWKClient(
            f"{base_url}/auth/keys", lifespan=KEY_CACHE_SEC, timeout=PROVIDER_TIMEOUT_SEC
        )

    def verify_token(self, identity_token: str, nonce: str | None) -> str:
        try:
            claims = jwt.decode(
                identity_token,
                self._key_client.get_signing_key_from_jwt(identity_token),
                algorithms=["RS256"],
                audience=self._bundle_id,
                issuer=APPLE_ISSUER,
                leeway=CLOCK_SKEW_SEC,
                options={"require": ["exp", "sub", "nonce"]},
            )
        except (jwt.PyJWKClientConnectionError, jwt.PyJWKSetError, OSError, ValueError) as error:
            raise IdentityProviderUnavailableError("Apple's keys could not be read") from error
        except jwt.PyJWTError as error:
            raise InvalidIdentityError(type(error).__name__) from error
        if not nonce or claims["nonce"] != hashlib.sha256(nonce.encode()).hexdigest():
            raise InvalidIdentityError("the nonce claim is not the SHA-256 of nonce")
        return str(claims["sub"])

    def exchange_code(self, authorization_code: str) -> str:
        response = self._post("token", grant_type="authorization_code", code=authorization_code)
        try:
            return str(response.json()["refresh_token"])
        except (ValueError, KeyError) as error:
            raise IdentityProviderUnavailableError("Apple sent no refresh_token") from error

    def revoke_token(self, refresh_token: str) -> None:
        self._post("revoke", token=refresh_token, token_type_hint="refresh_token")

    def _post(self, endpoint: str, **form: str) -> requests.Response:
        credentials = {"client_id": self._bundle_id, "client_secret": self._create_client_secret()}
        try:
            response = requests.post(
                f"{self._base_url}/auth/{endpoint}",
                data=form | credentials,
                timeout=PROVIDER_TIMEOUT_SEC,
            )
            if response.status_code == 400 and response.json().get("error") == "invalid_grant":
                raise InvalidIdentityError(f"/auth/{endpoint} answered invalid_grant")
            response.raise_for_status()
        except requests.RequestException as error:
            raise IdentityProviderUnavailableError(f"/auth/{endpoint} failed") from error
        return response

    def _create_client_secret(self) -> str:
        issued_at = int(time.time())
        claims = {
            "iss": self._team_id,
            "sub": self._bundle_id,
            "aud": APPLE_ISSUER,
            "iat": issued_at,
            "exp": issued_at + CLIENT_SECRET_LIFETIME_SEC,
        }
        return jwt.encode(claims, self._private_key, "ES256", headers={"kid": self._key_id})
