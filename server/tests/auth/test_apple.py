import hashlib
import json
import time

import jwt
import pytest
from jwt.algorithms import RSAAlgorithm
from werkzeug import Response

from saywell.auth.apple import APPLE_ISSUER, AppleIdentityProvider
from saywell.auth.identity import IdentityProviderUnavailableError, InvalidIdentityError
from tests.auth.tokens import KEY_ID, sign_token
from tests.keys import CLIENT_KEY, CLIENT_PRIVATE_PEM, OTHER_KEY, PROVIDER_KEY
from tests.receiver import run_receiver

BUNDLE_ID = "com.example.saywell"
NONCE = "raw-nonce"
CLAIMS = {"iss": APPLE_ISSUER, "aud": BUNDLE_ID, "nonce": hashlib.sha256(b"raw-nonce").hexdigest()}


class FakeApple:
    def __init__(self):
        jwk = RSAAlgorithm.to_jwk(PROVIDER_KEY.public_key(), as_dict=True)
        keys = [jwk | {"kid": KEY_ID, "use": "sig", "alg": "RS256"}]
        self.answers = {
            "/auth/keys": (200, {"keys": keys}),
            "/auth/token": (200, {"refresh_token": "refresh-1"}),
            "/auth/revoke": (200, {}),
        }
        self.forms = []

    def handle_request(self, request):
        self.forms.append(request.form.to_dict())
        status, body = self.answers[request.path]
        return Response(json.dumps(body), status)


@pytest.fixture
def apple():
    return FakeApple()


@pytest.fixture
def provider(apple):
    with run_receiver(apple.handle_request) as url:
        yield AppleIdentityProvider(
            bundle_id=BUNDLE_ID,
            team_id="TEAM",
            key_id="CLIENT-KEY",
            private_key=CLIENT_PRIVATE_PEM,
            base_url=url,
        )


def test_valid_token_gives_its_subject(provider):
    assert provider.verify_token(sign_token(CLAIMS), NONCE) == "subject-1"


def test_token_from_a_slightly_fast_clock_is_accepted(provider):
    token = sign_token(CLAIMS | {"iat": int(time.time()) + 30})
    assert provider.verify_token(token, NONCE) == "subject-1"


def test_keys_are_fetched_once(provider, apple):
    provider.verify_token(sign_token(CLAIMS), NONCE)
    provider.verify_token(sign_token(CLAIMS), NONCE)
    assert len(apple.forms) == 1


@pytest.mark.parametrize(
    "token",
    [
        pytest.param(sign_token(CLAIMS | {"iss": "https://example.com"}), id="issuer"),
        pytest.param(sign_token(CLAIMS | {"aud": "com.example.other"}), id="audience"),
        pytest.param(sign_token(CLAIMS | {"exp": 1}), id="expired"),
        pytest.param(sign_token(CLAIMS, key=OTHER_KEY), id="signature"),
        pytest.param(sign_token(CLAIMS, key_id="key-2"), id="key id"),
        pytest.param("test-login:asha", id="test login"),
    ],
)
def test_invalid_token_is_refused(provider, token):
    with pytest.raises(InvalidIdentityError):
        provider.verify_token(token, NONCE)


@pytest.mark.parametrize("nonce", [None, "other-nonce", CLAIMS["nonce"]])
def test_token_without_its_raw_nonce_is_refused(provider, nonce):
    with pytest.raises(InvalidIdentityError):
        provider.verify_token(sign_token(CLAIMS), nonce)


def test_key_outage_is_temporary(provider, apple):
    apple.answers["/auth/keys"] = (503, {})
    with pytest.raises(IdentityProviderUnavailableError):
        provider.verify_token(sign_token(CLAIMS), NONCE)


def test_code_is_exchanged_for_the_refresh_token(provider, apple):
    assert provider.exchange_code("code-1") == "refresh-1"
    assert (apple.forms[0]["grant_type"], apple.forms[0]["code"]) == (
        "authorization_code",
        "code-1",
    )


def test_client_secret_is_signed_for_the_team_and_bundle(provider, apple):
    provider.exchange_code("code-1")
    key = jwt.Key.load(CLIENT_KEY.public_key(), "ES256")
    claims = jwt.decode(apple.forms[0]["client_secret"], key, ["ES256"], audience=APPLE_ISSUER)
    assert (claims["iss"], claims["sub"]) == ("TEAM", BUNDLE_ID)


def test_expired_code_is_refused(provider, apple):
    apple.answers["/auth/token"] = (400, {"error": "invalid_grant"})
    with pytest.raises(InvalidIdentityError):
        provider.exchange_code("code-1")


def test_revocation_sends_the_refresh_token(provider, apple):
    provider.revoke_token("refresh-1")
    assert apple.forms[0]["token"] == "refresh-1"


@pytest.mark.parametrize("answer", [(500, {}), (400, {"error": "invalid_client"})])
def test_failed_revocation_is_temporary(provider, apple, answer):
    apple.answers["/auth/revoke"] = answer
    with pytest.raises(IdentityProviderUnavailableError):
        provider.revoke_token("refresh-1")
