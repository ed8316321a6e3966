"""The daily prompt pool. The app bundles a generated copy and uses the same day index."""

import json
from dataclasses import dataclass
from datetime import date
from enum import StrEnum
from importlib.resources import files

EPOCH_DATE = date(1970, 1, 1)


class PromptKind(StrEnum):
    PERSUADE = "persuade"
    ARGUE = "argue"
    TEACH = "teach"
    PITCH = "pitch"
    TELL = "tell"


@dataclass(frozen=True)
class Prompt:
    id: str
    text: str
    kind: PromptKind


def _load_prompts() -> tuple[Prompt, ...]:
    entries = json.loads(files("saywell.prompts").joinpath("pool.json").read_bytes())
    return tuple(Prompt(entry["id"], entry["text"], PromptKind(entry["kind"])) for entry in entries)


PROMPTS = _load_prompts()
PROMPTS_BY_ID = {prompt.id: prompt for prompt in PROMPTS}


def get_prompt_for_date(local_date: date) -> Prompt:
    return PROMPTS[(local_date - EPOCH_DATE).days % len(PROMPTS)]
