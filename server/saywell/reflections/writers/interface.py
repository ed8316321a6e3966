"""The interface to whatever writes a cloud reflection."""

import enum
from collections.abc import Mapping, Sequence
from dataclasses import dataclass, field
from typing import Protocol

from saywell.prompts.pool import PromptKind


class StyleHint(enum.StrEnum):
    DEFAULT = "default"
    # Follows a "not helpful" check-in: shorter and more concrete.
    CONCISE = "concise"


class ObservationRole(enum.StrEnum):
    WORKED = "worked"
    PATTERN = "pattern"
    TRY_NEXT = "tryNext"
    SURPRISE = "surprise"


@dataclass(frozen=True)
class Observation:
    """A sentence that the device wrote from its own measurements."""

    kind: str
    role: ObservationRole
    text: str = field(repr=False)


@dataclass(frozen=True)
class WriterInput:
    prompt_text: str = field(repr=False)
    prompt_kind: PromptKind
    language: str
    transcript: str = field(repr=False)
    duration_sec: float
    metrics: Mapping[str, object]
    observations: Sequence[Observation]
    style_hint: StyleHint
    # The number of cloud reflections that the user already has; rotates the wording.
    sequence_number: int = 0


@dataclass(frozen=True, repr=False)
class ReflectionText:
    worked: str
    pattern: str
    try_next: str
    surprise: str


class WriterError(Exception):
    """The writer produced no usable reflection. The message contains no user content."""


class ReflectionWriter(Protocol):
    def write_reflection(self, take: WriterInput) -> ReflectionText:
        """Return text that obeys `saywell.reflections.tone`, or raise `WriterError`."""
