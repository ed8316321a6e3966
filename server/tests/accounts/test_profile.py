from saywell.accounts.models import Tier
from tests.clients import create_client
from tests.factories import create_user


def test_new_user_is_free_on_device_and_in_english(client):
    profile = client.get("/me").json
    assert (profile["tier"], profile["reflectionMode"], profile["language"]) == (
        "free",
        "device",
        "en",
    )


def test_language_is_saved(client):
    client.patch("/me", json={"language": "hinglish"})
    assert client.get("/me").json["language"] == "hinglish"


def test_free_user_cannot_choose_cloud_mode(client):
    response = client.patch("/me", json={"reflectionMode": "cloud"})
    assert (response.status_code, response.json["error"]["code"]) == (403, "paid_tier_required")


def test_refused_update_changes_no_field(client):
    client.patch("/me", json={"reflectionMode": "cloud", "language": "hinglish"})
    assert client.get("/me").json["language"] == "en"


def test_paid_user_can_choose_cloud_mode(app):
    client = create_client(create_user(Tier.PRO_MONTHLY))
    assert client.patch("/me", json={"reflectionMode": "cloud"}).json["reflectionMode"] == "cloud"


def test_tier_cannot_be_set_by_the_client(client):
    assert client.patch("/me", json={"tier": "lifetime"}).json["tier"] == "free"
