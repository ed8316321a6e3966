import uuid

from saywell.accounts.models import Tier
from tests.clients import create_client
from tests.factories import create_user
from tests.takes.audio import AUDIO

PROMPT_ID = "p025"
WAVEFORM_PEAKS = list(range(64))


def create_paid_client():
    """A client whose tier keeps the audio of cloud takes."""
    return create_client(create_user(Tier.PRO_MONTHLY))


def build_take_body(**overrides):
    return {
        "id": str(uuid.uuid4()),
        "promptId": PROMPT_ID,
        "durationSec": 70,
        "waveformPeaks": WAVEFORM_PEAKS,
        "purpose": "share",
        **overrides,
    }


def post_take(client, **overrides):
    return client.post("/takes", json=build_take_body(**overrides))


def put_audio(client, take_id, audio=AUDIO, content_type="audio/mp4"):
    return client.put(f"/takes/{take_id}/audio", data=audio, content_type=content_type)


def upload_take(client, **overrides):
    """Register a take, upload its audio and return its id."""
    take_id = post_take(client, **overrides).json["id"]
    assert put_audio(client, take_id).status_code == 204
    return take_id
