"""A user's history on the server, with a marker phrase in everything they said."""

import uuid

from sqlalchemy import Text, cast, func, select

from saywell.database import Base, db, get_utc_now
from tests.community.requests import share_take

MARKER = "violet marmalade lighthouse"
TRANSCRIPT = " ".join(
    [
        f"I think the {MARKER} is the best idea we have had.",
        f"The {MARKER} matters because it saves every team an hour a day.",
        f"For example, last week the {MARKER} helped my sister finish early.",
        f"So please try the {MARKER} tomorrow.",
    ]
)


def post_cloud_reflection(client):
    body = {
        "refId": str(uuid.uuid4()),
        "takeId": str(uuid.uuid4()),
        "sentAt": get_utc_now().isoformat(),
        "prompt": {"text": f"Pitch the {MARKER}.", "kind": "pitch"},
        "language": "en",
        "transcript": TRANSCRIPT,
        "durationSec": 70,
        "metrics": {
            "wpm": 140,
            "pauseCount": 3,
            "longestPauseSec": 1.2,
            "energyDb": -24,
            "fillerCount": 0,
            "fillers": {},
        },
        "observations": [],
        "styleHint": "default",
    }
    return client.post("/reflections/cloud", json=body)


def create_history(client):
    """Share a take and get a cloud reflection that quotes the marker."""
    share_take(client)
    assert MARKER in post_cloud_reflection(client).text


def delete_history(client, idempotency_key=None):
    headers = {"Idempotency-Key": str(idempotency_key or uuid.uuid4())}
    return client.delete("/me/history", headers=headers)


def dump_database():
    """Map the name of each table that has rows to their text. Bytes appear in hexadecimal."""
    dumps = {
        table.name: db.session.scalar(
            select(func.string_agg(cast(table.table_valued(), Text), "\n"))
        )
        for table in Base.metadata.sorted_tables
    }
    return {name: dump for name, dump in dumps.items() if dump}
