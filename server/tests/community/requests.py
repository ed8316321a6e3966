from tests.clients import create_client
from tests.factories import create_user
from tests.takes.requests import PROMPT_ID, upload_take


def create_listener():
    return create_client(create_user())


def post_share(client, take_id):
    return client.post("/public-takes", json={"takeId": take_id, "acceptedRules": True})


def share_take(client, **overrides):
    """Upload and publish a take, and return the Share."""
    response = post_share(client, upload_take(client, **overrides))
    assert response.status_code == 200
    return response.json


def get_feed(client, **query):
    return client.get("/feed", query_string={"promptId": PROMPT_ID, **query})


def list_feed_ids(client):
    return [item["id"] for item in get_feed(client).json["items"]]


def get_audio(client, share, byte_range=None):
    headers = {"Range": byte_range} if byte_range else {}
    return client.get(f"/public-takes/{share['id']}/audio", headers=headers)


def get_share_status(client):
    (share,) = client.get("/public-takes").json["shares"]
    return share["status"]


def post_report(client, share, reason="abuse"):
    return client.post("/reports", json={"publicTakeId": share["id"], "reason": reason})


def report_from_new_accounts(share, account_count):
    for _ in range(account_count):
        assert post_report(create_listener(), share).status_code == 204


def post_block(client, share):
    return client.post("/blocks", json={"publicTakeId": share["id"]})
