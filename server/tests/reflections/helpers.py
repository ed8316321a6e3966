import json
import re
import uuid
from dataclasses import replace
from pathlib import Path

from saywell.database import get_utc_now
from saywell.prompts.pool import PromptKind
from saywell.reflections.writers.builtin.writer import BuiltinWriter
from saywell.reflections.writers.interface import StyleHint, WriterInput

# Invented answers, by name: {"kind", "prompt", "transcript"}.
ANSWERS = json.loads((Path(__file__).parent / "answers.json").read_text(encoding="utf-8"))
REF_ID = uuid.uuid4()
TAKE_ID = uuid.uuid4()


def build_take(name="complete_case", **overrides) -> WriterInput:
    answer = ANSWERS[name]
    take = WriterInput(
        prompt_text=answer["prompt"],
        prompt_kind=PromptKind(answer["kind"]),
        language="en",
        transcript=answer["transcript"],
        duration_sec=70,
        metrics={},
        observations=[],
        style_hint=StyleHint.DEFAULT,
    )
    return replace(take, **overrides)


def write_reflection(name, **overrides):
    return BuiltinWriter().write_reflection(build_take(name, **overrides))


def remove_punctuation(name):
    return re.sub("[.,?।]", "", ANSWERS[name]["transcript"]).lower()


def extend_answer(name, before="", after=""):
    return f"{before} {ANSWERS[name]['transcript']} {after}"


def build_reflection_body(ref_id=REF_ID, **overrides):
    answer = ANSWERS["complete_case"]
    return {
        "refId": str(ref_id),
        "takeId": str(TAKE_ID),
        "sentAt": get_utc_now().isoformat(),
        "prompt": {"text": answer["prompt"], "kind": answer["kind"]},
        "language": "en",
        "transcript": answer["transcript"],
        "durationSec": 70,
        "metrics": {
            "wpm": 150,
            "pauseCount": 4,
            "longestPauseSec": 1.4,
            "energyDb": -24.5,
            "fillerCount": 2,
            "fillers": {"so": 2},
        },
        "observations": [{"kind": "steady_pace", "role": "worked", "text": "Your pace was even."}],
        "styleHint": "default",
    } | overrides


def post_reflection(client, ref_id=REF_ID, **overrides):
    return client.post("/reflections/cloud", json=build_reflection_body(ref_id, **overrides))


def post_device_debit(client, ref_id=REF_ID):
    return client.post("/wallet/debits", json={"item": "device_reflection", "refId": str(ref_id)})
