from unittest.mock import Mock

from sqlalchemy import func, select

from saywell.accounts.models import User
from saywell.auth.encryption import decrypt_token
from saywell.auth.identity import IdentityProviderUnavailableError
from saywell.database import db
from saywell.wallet.models import TokenLedger
from tests.concurrency import run_concurrently


def sign_in(client, **overrides):
    body = {"provider": "apple", "identityToken": "test-login:asha"} | overrides
    return client.post("/auth/session", json=body)


def get_stored_apple_token():
    return db.session.scalars(select(User.encrypted_apple_token)).one()


def test_first_sign_in_opens_a_wallet_of_150(anonymous_client):
    assert sign_in(anonymous_client).json["wallet"]["balance"] == 150


def test_session_token_opens_the_profile(anonymous_client):
    session = sign_in(anonymous_client).json
    response = anonymous_client.get("/me", headers={"Authorization": f"Bearer {session['token']}"})
    assert response.json == session["profile"]


def test_second_sign_in_finds_the_same_user(anonymous_client):
    assert sign_in(anonymous_client).json["profile"] == sign_in(anonymous_client).json["profile"]


def test_same_subject_at_another_provider_is_another_user(anonymous_client):
    apple_id = sign_in(anonymous_client).json["profile"]["id"]
    assert sign_in(anonymous_client, provider="google").json["profile"]["id"] != apple_id


def test_concurrent_first_sign_ins_create_one_user_and_one_grant(app):
    sessions = run_concurrently([lambda: sign_in(app.test_client()).json] * 8)
    assert len({session["profile"]["id"] for session in sessions}) == 1
    assert db.session.scalar(select(func.sum(TokenLedger.delta))) == 150


def test_invalid_identity_token_is_refused(anonymous_client):
    response = sign_in(anonymous_client, identityToken="not-a-token")
    assert (response.status_code, response.json["error"]["code"]) == (401, "invalid_identity")


def test_provider_outage_is_temporary(anonymous_client, apple_identity):
    apple_identity.verify_token = Mock(side_effect=IdentityProviderUnavailableError)
    assert sign_in(anonymous_client).status_code == 503


def test_apple_refresh_token_is_stored_encrypted(anonymous_client):
    sign_in(anonymous_client, authorizationCode="code-1")
    assert b"code-1" not in get_stored_apple_token()
    assert decrypt_token(get_stored_apple_token()) == "refresh-token-for-code-1"


def test_failed_code_exchange_signs_in_and_keeps_the_earlier_token(
    anonymous_client, apple_identity
):
    sign_in(anonymous_client, authorizationCode="code-1")
    apple_identity.exchange_code = Mock(side_effect=IdentityProviderUnavailableError)
    assert sign_in(anonymous_client, authorizationCode="code-2").status_code == 200
    assert decrypt_token(get_stored_apple_token()) == "refresh-token-for-code-1"
