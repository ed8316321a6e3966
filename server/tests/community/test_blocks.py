import pytest

from tests.community.requests import (
    create_listener,
    list_feed_ids,
    post_block,
    report_from_new_accounts,
    share_take,
)


@pytest.fixture
def author(app):
    return create_listener()


@pytest.fixture
def share(author):
    return share_take(author)


def test_block_hides_every_take_of_the_author_and_no_other(client, author, share):
    share_take(author)
    other_share = share_take(create_listener())
    post_block(client, share)
    assert list_feed_ids(client) == [other_share["id"]]


def test_block_affects_no_other_listener(client, share):
    post_block(client, share)
    assert list_feed_ids(create_listener()) == [share["id"]]


def test_block_is_listed_under_the_handle_of_its_card(client, share):
    post_block(client, share)
    (block,) = client.get("/blocks").json["blocks"]
    assert block["anonHandle"] == share["anonHandle"]


def test_repeated_block_returns_the_same_block(client, share):
    assert post_block(client, share).json == post_block(client, share).json


def test_blocking_a_second_card_does_not_link_it_to_the_first(client, author, share):
    second_share = share_take(author)
    first_block = post_block(client, share).json
    second_block = post_block(client, second_share).json
    assert set(first_block.values()).isdisjoint(second_block.values())


def test_block_outlives_the_blocked_take(client, author, share):
    post_block(client, share)
    author.delete(f"/takes/{share['takeId']}")
    share_take(author)
    assert list_feed_ids(client) == []


def test_unblocking_shows_the_takes_again(client, share):
    client.delete(f"/blocks/{post_block(client, share).json['id']}")
    assert list_feed_ids(client) == [share["id"]]


def test_author_of_a_hidden_take_can_be_blocked(client, share):
    report_from_new_accounts(share, 3)
    assert post_block(client, share).status_code == 200


def test_own_take_cannot_be_blocked(author, share):
    assert post_block(author, share).json["error"]["code"] == "own_take"
