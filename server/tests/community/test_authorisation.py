"""Every API route, against a missing session and against another user's objects."""

import re
import uuid

import pytest
from flask import Flask

from saywell.accounts.models import Tier
from saywell.app import register_routes
from saywell.database import Base, db
from tests.clients import create_client
from tests.community.requests import create_listener, get_audio, get_feed, post_block, share_take
from tests.factories import create_user
from tests.moderation.factories import create_cloud_reflection
from tests.reflections.helpers import build_reflection_body
from tests.takes.audio import AUDIO
from tests.takes.requests import build_take_body

ROUTES = {
    f"{method.upper()} {path}"
    for path, operations in register_routes(Flask("saywell")).spec.to_dict()["paths"].items()
    for method in operations.keys() - {"parameters"}
}
PUBLIC_ROUTES = {"POST /auth/session", "GET /health", "GET /ready"}
# Every signed-in user may reach any public take through these. Their own tests cover the rules.
LISTENER_ROUTES = {
    "GET /feed",
    "GET /public-takes/{publicTakeId}/audio",
    "POST /reports",
    "POST /blocks",
}


def build_purchase(ids):
    receipt = f"test-receipt:pack_600:{ids['userId']}:1:purchased"
    return {"store": "app_store", "productId": "pack_600", "receipt": receipt}


def build_cases(ids):
    """Route -> (expected status, request options) for a stranger who knows the owner's `ids`."""
    return {
        "GET /me": (200, {}),
        "PATCH /me": (200, {"json": {"id": ids["userId"], "language": "hinglish"}}),
        "DELETE /me": (204, {}),
        "DELETE /me/history": (204, {"headers": {"Idempotency-Key": ids["refId"]}}),
        "GET /prompts/today": (200, {"query_string": {"date": "2027-01-11"}}),
        "GET /wallet": (200, {}),
        "GET /wallet/ledger": (200, {}),
        "GET /wallet/stream": (200, {"query_string": {"channel": ids["userId"]}}),
        "POST /wallet/debits": (
            200,
            {"json": {"item": "device_reflection", "refId": str(uuid.uuid4())}},
        ),
        "POST /entitlements/verify": (403, {"json": build_purchase(ids)}),
        "POST /reflections/cloud": (
            200,
            {"json": build_reflection_body(ids["refId"], takeId=ids["takeId"])},
        ),
        "POST /reflections/{reflectionId}/reports": (404, {"json": {"reason": "other"}}),
        "POST /takes": (404, {"json": build_take_body(id=ids["takeId"], purpose="cloud")}),
        "PUT /takes/{takeId}/audio": (404, {"data": AUDIO, "content_type": "audio/mp4"}),
        "DELETE /takes/{takeId}": (204, {}),
        "POST /public-takes": (404, {"json": {"takeId": ids["takeId"], "acceptedRules": True}}),
        "GET /public-takes": (200, {}),
        "DELETE /public-takes": (204, {}),
        "DELETE /public-takes/{publicTakeId}": (204, {}),
        "GET /blocks": (200, {}),
        "DELETE /blocks/{blockId}": (204, {}),
    }


@pytest.fixture
def owner_ids(client, user):
    """The ids of one object of each kind that `user` owns."""
    share = share_take(client)
    reflection = create_cloud_reflection(user, uuid.UUID(share["takeId"]))
    return {
        "userId": str(user.id),
        "takeId": share["takeId"],
        "publicTakeId": share["id"],
        "reflectionId": str(reflection.id),
        "refId": str(reflection.ref_id),
        "blockId": post_block(client, share_take(create_listener())).json["id"],
    }


def read_all_rows():
    return {
        (table.name, repr(row))
        for table in Base.metadata.sorted_tables
        for row in db.session.execute(table.select())
    }


def test_every_route_is_classified(owner_ids):
    assert PUBLIC_ROUTES | LISTENER_ROUTES | build_cases(owner_ids).keys() == ROUTES


@pytest.mark.parametrize("route", sorted(ROUTES - PUBLIC_ROUTES))
@pytest.mark.parametrize("headers", [{}, {"Authorization": "Bearer invalid"}], ids=["none", "bad"])
def test_route_refuses_a_request_without_a_session(anonymous_client, route, headers):
    method, path = re.sub(r"\{\w+\}", str(uuid.uuid4()), route).split()
    assert anonymous_client.open(path, method=method, headers=headers).status_code == 401


@pytest.mark.parametrize("route", sorted(ROUTES - PUBLIC_ROUTES - LISTENER_ROUTES))
def test_route_neither_reveals_nor_changes_objects_of_another_user(owner_ids, audio_store, route):
    expected_rows, expected_objects = read_all_rows(), dict(audio_store.objects)
    expected_status, options = build_cases(owner_ids)[route]
    method, path = route.format(**owner_ids).split()
    stranger = create_client(create_user(Tier.LIFETIME))

    with stranger.open(path, method=method, **options) as response:
        first_chunk = next(response.iter_encoded(), b"")

    assert response.status_code == expected_status
    assert not [value for value in owner_ids.values() if value.encode() in first_chunk]
    assert read_all_rows() >= expected_rows
    assert audio_store.objects == expected_objects


def test_listener_responses_hold_no_identifier_of_the_owner(user, owner_ids, audio_store):
    listener, share = create_listener(), {"id": owner_ids["publicTakeId"]}
    responses = [
        get_feed(listener, limit=2),
        get_audio(listener, share),
        post_block(listener, share),
    ]
    content = b"".join(str(response.headers).encode() + response.data for response in responses)
    identifiers = [
        owner_ids["userId"],
        owner_ids["takeId"],
        user.auth_subject,
        *audio_store.objects,
    ]
    assert [identifier for identifier in identifiers if identifier.encode() in content] == []


def test_audio_response_has_no_header_that_dates_or_names_the_object(owner_ids):
    headers = get_audio(create_listener(), {"id": owner_ids["publicTakeId"]}).headers
    assert {"ETag", "Last-Modified", "Content-Disposition"}.isdisjoint(headers.keys())
