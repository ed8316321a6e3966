import json
from unittest.mock import Mock

import pytest
from werkzeug import Response

from saywell.auth.google import GoogleIdentityProvider
from saywell.auth.identity import IdentityProviderUnavailableError, InvalidIdentityError
from tests.auth.tokens import KEY_ID, sign_token
from tests.keys import OTHER_KEY, PROVIDER_PUBLIC_PEM
from tests.receiver import run_receiver

CLAIMS = {"iss": "https://accounts.google.com", "aud": "client-1"}


@pytest.fixture
def google():
    return Mock(
        return_value=Response(
            json.dumps({KEY_ID: PROVIDER_PUBLIC_PEM}),
            headers={"Cache-Control": "public, max-age=3600"},
        )
    )


@pytest.fixture
def provider(google, monkeypatch):
    with run_receiver(google) as url:
        monkeypatch.setattr("google.oauth2.id_token._GOOGLE_OAUTH2_CERTS_URL", url)
        yield GoogleIdentityProvider("client-1")


def test_valid_token_gives_its_subject(provider):
    assert provider.verify_token(sign_token(CLAIMS), None) == "subject-1"


def test_keys_are_fetched_once(provider, google):
    provider.verify_token(sign_token(CLAIMS), None)
    provider.verify_token(sign_token(CLAIMS), None)
    assert google.call_count == 1


@pytest.mark.parametrize(
    "token",
    [
        pytest.param(sign_token(CLAIMS | {"iss": "https://example.com"}), id="issuer"),
        pytest.param(sign_token(CLAIMS | {"aud": "client-2"}), id="audience"),
        pytest.param(sign_token(CLAIMS | {"exp": 1}), id="expired"),
        pytest.param(sign_token(CLAIMS, key=OTHER_KEY), id="signature"),
        pytest.param(sign_token(CLAIMS, key_id="key-2"), id="key id"),
        pytest.param("test-login:asha", id="test login"),
        pytest.param("é.é.é", id="not base64"),
    ],
)
def test_invalid_token_is_refused(provider, token):
    with pytest.raises(InvalidIdentityError):
        provider.verify_token(token, None)


def test_key_outage_is_temporary(provider, google):
    google.return_value = Response(status=503)
    with pytest.raises(IdentityProviderUnavailableError):
        provider.verify_token(sign_token(CLAIMS), None)
