import uuid
from unittest.mock import Mock

import pytest
import time_machine

from saywell.auth.identity import IdentityProviderUnavailableError, InvalidIdentityError
from saywell.auth.tasks import RETRY_DELAY, revoke_apple_tokens
from saywell.database import get_utc_now
from saywell.takes.tasks import purge_deleted_audio
from tests.accounts.history import create_history, delete_history, dump_database
from tests.community.requests import (
    create_listener,
    list_feed_ids,
    post_block,
    post_report,
    share_take,
)

SIGN_IN = {"provider": "apple", "identityToken": "test-login:asha", "authorizationCode": "code-1"}


@pytest.fixture
def client(app):
    """A user who signed in with Apple, bought the lifetime plan and has a history."""
    client = app.test_client()
    session = client.post("/auth/session", json=SIGN_IN).json
    client.environ_base["HTTP_AUTHORIZATION"] = f"Bearer {session['token']}"
    receipt = f"test-receipt:lifetime:{session['profile']['id']}:1:purchased"
    client.post(
        "/entitlements/verify",
        json={"store": "app_store", "productId": "lifetime", "receipt": receipt},
    )
    create_history(client)
    return client


def test_history_deletion_leaves_only_the_account_and_its_billing(client):
    delete_history(client)
    expected = {"users", "wallets", "token_ledger", "charges", "entitlements", "history_deletions"}
    assert set(dump_database()) == expected | {"deletion_markers"}


def test_history_deletion_empties_the_bucket(client, audio_store):
    delete_history(client)
    assert audio_store.objects == {}


def test_history_deletion_keeps_the_wallet(client):
    wallet = client.get("/wallet").json
    delete_history(client)
    assert client.get("/wallet").json == wallet


def test_history_deletion_spares_other_users(client):
    listener = create_listener()
    share = share_take(listener)
    delete_history(client)
    assert list_feed_ids(listener) == [share["id"]]


def test_repeated_idempotency_key_spares_later_takes(client):
    idempotency_key = uuid.uuid4()
    delete_history(client, idempotency_key)
    share = share_take(client)
    assert delete_history(client, idempotency_key).status_code == 204
    assert list_feed_ids(client) == [share["id"]]


def test_history_deletion_needs_an_idempotency_key(client):
    assert list(client.delete("/me/history").json["error"]["fields"]) == ["Idempotency-Key"]


def test_audio_is_deleted_after_a_bucket_outage(client, audio_store):
    audio_store.is_available = False
    assert delete_history(client).status_code == 204
    audio_store.is_available = True
    purge_deleted_audio()
    assert audio_store.objects == {}


def test_account_deletion_leaves_only_billing_rows(client):
    client.delete("/me")
    assert set(dump_database()) == {"token_ledger", "entitlements"}


def test_account_deletion_leaves_no_row_that_refers_to_the_user(client):
    user_id = client.get("/me").json["id"]
    share = share_take(create_listener())
    post_block(client, share)
    post_report(client, share)
    client.delete("/me")
    # A field of the row's text, as opposed to the middle of a test receipt.
    assert f",{user_id}" not in str(dump_database())


def test_account_deletion_empties_the_bucket(client, audio_store):
    client.delete("/me")
    assert audio_store.objects == {}


@pytest.mark.parametrize(
    "path", ["/me", "/wallet", "/wallet/stream", "/wallet/ledger", "/feed?promptId=p001"]
)
def test_account_deletion_ends_its_sessions(client, path):
    client.delete("/me")
    response = client.get(path)
    assert (response.status_code, response.json["error"]["code"]) == (401, "account_deleted")


def test_repeated_account_deletion_confirms_the_first(client):
    client.delete("/me")
    assert client.delete("/me").json["error"]["code"] == "account_deleted"


def test_old_session_does_not_open_a_new_account_of_the_same_person(client):
    client.delete("/me")
    assert client.post("/auth/session", json=SIGN_IN).json["wallet"]["tier"] == "free"
    assert client.get("/me").status_code == 401


def test_account_deletion_revokes_the_apple_token(client, apple_identity):
    client.delete("/me")
    assert apple_identity.revoked_tokens == ["refresh-token-for-code-1"]


def test_revocation_is_retried_after_an_outage(client, apple_identity):
    apple_identity.revoke_token = Mock(side_effect=[IdentityProviderUnavailableError, None])
    client.delete("/me")
    assert "pending_revocations" in dump_database()
    with time_machine.travel(get_utc_now() + RETRY_DELAY):
        revoke_apple_tokens()
    assert "pending_revocations" not in dump_database()


def test_token_that_apple_no_longer_knows_is_dropped(client, apple_identity):
    apple_identity.revoke_token = Mock(side_effect=InvalidIdentityError)
    client.delete("/me")
    assert "pending_revocations" not in dump_database()
