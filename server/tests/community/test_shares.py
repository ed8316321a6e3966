import pytest

from tests.community.requests import (
    create_listener,
    get_audio,
    get_share_status,
    list_feed_ids,
    post_share,
    report_from_new_accounts,
    share_take,
)
from tests.takes.requests import create_paid_client, post_take, put_audio, upload_take


def unshare_take(client, share):
    return client.delete(f"/public-takes/{share['id']}")


def share_again(client, share):
    put_audio(client, share["takeId"])
    return post_share(client, share["takeId"])


def test_share_uses_the_handle_that_the_profile_announced(client):
    expected = client.get("/me").json["anonHandle"]
    assert share_take(client)["anonHandle"] == expected


def test_each_share_has_a_different_handle_from_the_last(client):
    assert share_take(client)["anonHandle"] != share_take(client)["anonHandle"]


def test_repeated_publication_returns_the_same_share(client):
    share = share_take(client)
    assert post_share(client, share["takeId"]).json == share


def test_take_without_audio_is_not_published(client):
    response = post_share(client, post_take(client).json["id"])
    assert (response.status_code, response.json["error"]["code"]) == (409, "audio_missing")


def test_take_on_a_custom_prompt_is_not_published(client):
    response = post_share(client, upload_take(client, promptId=None, purpose="cloud"))
    assert (response.status_code, response.json["error"]["code"]) == (422, "custom_prompt")


@pytest.mark.parametrize("acceptance", [{}, {"acceptedRules": False}])
def test_publication_needs_acceptance_of_the_rules(client, acceptance):
    response = client.post("/public-takes", json={"takeId": upload_take(client), **acceptance})
    assert "acceptedRules" in response.json["error"]["fields"]


def test_owner_lists_current_shares_newest_first(client):
    first, second, third = share_take(client), share_take(client), share_take(client)
    unshare_take(client, second)
    assert client.get("/public-takes").json == {"shares": [third, first]}


def test_unshared_take_leaves_the_feed(client):
    unshare_take(client, share_take(client))
    assert list_feed_ids(create_listener()) == []


def test_repeated_unsharing_succeeds(client):
    share = share_take(client)
    unshare_take(client, share)
    assert unshare_take(client, share).status_code == 204


def test_unsharing_deletes_the_audio(client, audio_store):
    unshare_take(client, share_take(client))
    assert audio_store.objects == {}


@pytest.mark.parametrize(("first", "second"), [("cloud", "share"), ("share", "cloud")])
def test_unsharing_keeps_audio_that_cloud_mode_registered(app, audio_store, first, second):
    client = create_paid_client()
    share = share_take(client, purpose=first)
    post_take(client, id=share["takeId"], purpose=second)
    unshare_take(client, share)
    assert len(audio_store.objects) == 1


def test_cloud_audio_is_not_served_after_unsharing(app):
    client = create_paid_client()
    share = share_take(client, purpose="cloud")
    unshare_take(client, share)
    assert get_audio(create_listener(), share).status_code == 404


def test_unshare_all_spares_other_users(client):
    share_take(client)
    share_take(client)
    foreign_share = share_take(create_listener())
    client.delete("/public-takes")
    assert list_feed_ids(client) == [foreign_share["id"]]


def test_unshare_all_deletes_audio_that_awaits_publication(client, audio_store):
    upload_take(client)
    client.delete("/public-takes")
    assert audio_store.objects == {}


def test_take_can_be_shared_again(client):
    share = share_take(client)
    unshare_take(client, share)
    assert get_audio(create_listener(), share_again(client, share).json).status_code == 200


def test_sharing_again_keeps_the_reports(client):
    share = share_take(client)
    report_from_new_accounts(share, 2)
    unshare_take(client, share)
    report_from_new_accounts(share_again(client, share).json, 1)
    assert get_share_status(client) == "hidden"


def test_hidden_take_cannot_be_shared_again(client):
    share = share_take(client)
    report_from_new_accounts(share, 3)
    unshare_take(client, share)
    response = share_again(client, share)
    assert (response.status_code, response.json["error"]["code"]) == (409, "take_moderated")
