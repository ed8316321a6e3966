"""One acceptable request for each operation, on objects that exist."""

import uuid
from dataclasses import dataclass, field

from tests.community.requests import create_listener, post_block, share_take
from tests.reflections.helpers import build_reflection_body, post_reflection
from tests.takes.audio import AUDIO
from tests.takes.requests import PROMPT_ID, build_take_body, post_take, upload_take


@dataclass(frozen=True)
class Example:
    path_id: str = ""
    query: dict = field(default_factory=dict)
    headers: dict = field(default_factory=dict)
    json: dict | None = None
    audio: bytes | None = None


def send_example(client, label, example, **overrides):
    method, path_template = label.split()
    segments = [example.path_id if "{" in part else part for part in path_template.split("/")]
    options = {"query_string": example.query, "headers": example.headers}
    if example.audio is not None:
        options |= {"data": example.audio, "content_type": "audio/mp4"}
    elif example.json is not None and "data" not in overrides:
        options["json"] = example.json
    return client.open("/".join(segments), method=method, **options | overrides)


def build_example(client, user, label) -> Example:
    builders = {
        "GET /health": Example,
        "GET /ready": Example,
        "POST /auth/session": lambda: Example(
            json={
                "provider": "apple",
                "identityToken": "test-login:contract",
                "nonce": "nonce",
                "authorizationCode": "code",
            }
        ),
        "GET /me": Example,
        "PATCH /me": lambda: Example(json={"language": "hinglish", "reflectionMode": "cloud"}),
        "DELETE /me": Example,
        "DELETE /me/history": lambda: Example(headers={"Idempotency-Key": str(uuid.uuid4())}),
        "GET /prompts/today": lambda: Example(query={"date": "2027-01-11"}),
        "GET /wallet": Example,
        "POST /wallet/debits": lambda: Example(
            json={"item": "rewrite", "refId": str(uuid.uuid4())}
        ),
        "GET /wallet/ledger": lambda: Example(query={"cursor": "100", "limit": 1}),
        "POST /entitlements/verify": lambda: Example(
            json={
                "store": "app_store",
                "productId": "annual",
                "receipt": f"test-receipt:annual:{user.id}:1:purchased",
            }
        ),
        "POST /reflections/cloud": lambda: Example(json=build_reflection_body(uuid.uuid4())),
        "POST /reflections/{reflectionId}/reports": lambda: Example(
            post_reflection(client).json["id"], json={"reason": "other"}
        ),
        "POST /takes": lambda: Example(json=build_take_body()),
        "PUT /takes/{takeId}/audio": lambda: Example(post_take(client).json["id"], audio=AUDIO),
        "DELETE /takes/{takeId}": lambda: Example(share_take(client)["takeId"]),
        "POST /public-takes": lambda: Example(
            json={"takeId": upload_take(client), "acceptedRules": True}
        ),
        "GET /public-takes": Example,
        "DELETE /public-takes": Example,
        "DELETE /public-takes/{publicTakeId}": lambda: Example(share_take(client)["id"]),
        "GET /public-takes/{publicTakeId}/audio": lambda: Example(
            share_take(create_listener())["id"], headers={"Range": "bytes=0-99"}
        ),
        "GET /feed": lambda: Example(query={"promptId": PROMPT_ID, "limit": 1}),
        "POST /reports": lambda: Example(
            json={"publicTakeId": share_take(create_listener())["id"], "reason": "spam"}
        ),
        "POST /blocks": lambda: Example(json={"publicTakeId": share_take(create_listener())["id"]}),
        "GET /blocks": Example,
        "DELETE /blocks/{blockId}": lambda: Example(
            post_block(client, share_take(create_listener())).json["id"]
        ),
    }
    return builders[label]()
