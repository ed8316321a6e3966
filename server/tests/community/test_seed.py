from dev.seed import MODERATOR_EMAIL, MODERATOR_PASSWORD, seed_database
from saywell.database import get_utc_now
from saywell.prompts.pool import get_prompt_for_date
from tests.community.requests import get_audio, get_feed
from tests.moderation.requests import is_signed_in, sign_in


def list_todays_cards(client):
    return get_feed(client, promptId=get_prompt_for_date(get_utc_now().date()).id).json["items"]


def test_todays_feed_has_playable_voices(client):
    seed_database()
    assert [get_audio(client, card).status_code for card in list_todays_cards(client)] == [200] * 4


def test_seeded_moderator_can_sign_in(anonymous_client):
    seed_database()
    sign_in(anonymous_client, MODERATOR_EMAIL, MODERATOR_PASSWORD)
    assert is_signed_in(anonymous_client)


def test_seeding_again_changes_nothing(client):
    seed_database()
    expected = list_todays_cards(client)
    seed_database()
    assert list_todays_cards(client) == expected


def test_seeding_replaces_lost_audio(client, audio_store):
    seed_database()
    audio_store.objects.clear()
    seed_database()
    assert get_audio(client, list_todays_cards(client)[0]).status_code == 200
