"""Findings about a take, and the choice of wording for them."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import TypeVar

from saywell.reflections.writers.builtin.transcript import Span

Alternative = TypeVar("Alternative")

COUNT_WORDS = {
    1: "once",
    2: "twice",
    3: "three times",
    4: "four times",
    5: "five times",
    6: "six times",
}


@dataclass(frozen=True)
class Finding:
    # What the speaker did. A concise reflection stops here.
    fact: str
    # What that does for a listener.
    effect: str
    # The words that `fact` quotes, so that another part does not use them again.
    spans: Sequence[Span] = ()

    def overlaps(self, spans: Sequence[Span]) -> bool:
        return any(span.overlaps(other) for span in self.spans for other in spans)


@dataclass(frozen=True)
class Gap:
    """A pattern to notice, with the tip that addresses it."""

    finding: Finding
    tip: str
    # Replaces `tip` when the style hint and the length limit allow it.
    long_tip: str | None = None


@dataclass(frozen=True)
class Wording:
    """Rotates through alternative phrasings, so that consecutive reflections differ."""

    sequence_number: int

    def choose(self, *alternatives: Alternative) -> Alternative:
        return alternatives[self.sequence_number % len(alternatives)]


def format_count(count: int) -> str:
    return COUNT_WORDS.get(count, f"{count} times")


def join_items(items: Sequence[str]) -> str:
    return f"{', '.join(items[:-1])} and {items[-1]}" if len(items) > 1 else items[0]
