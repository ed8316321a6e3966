"""The default writer, which coaches content and structure by rule and calls no other service."""

from itertools import pairwise

from saywell.reflections.tone import QUOTATION_PATTERN, find_violation
from saywell.reflections.words import split_words
from saywell.reflections.writers.builtin.findings import Finding, Wording
from saywell.reflections.writers.builtin.gaps import find_gap
from saywell.reflections.writers.builtin.outline import build_outline
from saywell.reflections.writers.builtin.strengths import (
    describe_prompt_fit,
    find_fullest_line,
    find_strength,
)
from saywell.reflections.writers.builtin.surprises import find_surprise
from saywell.reflections.writers.builtin.transcript import Span
from saywell.reflections.writers.interface import (
    ObservationRole,
    ReflectionText,
    StyleHint,
    WriterInput,
)

# About seven lines on a phone. A part's optional sentences are dropped to stay within it.
MAX_PART_LENGTH = 260

# For a take that yields no finding and comes with no usable observation.
FALLBACK_WORKED = "You kept the answer going from start to finish, which takes practice."
FALLBACK_PATTERN = "Your points share a short time, so the best one has little room to stand out."
FALLBACK_TIP = "Pick the part you like most and give it twice the time, trimming the rest."


class BuiltinWriter:
    def write_reflection(self, take: WriterInput) -> ReflectionText:
        return _Draft(take).compose_text()


class _Draft:
    """Combines the findings on one take's content with the device's notes on its delivery."""

    def __init__(self, take: WriterInput) -> None:
        self.outline = build_outline(take.transcript, take.prompt_text, take.prompt_kind)
        self.wording = Wording(take.sequence_number)
        self.is_concise = take.style_hint is StyleHint.CONCISE
        self.used_spans: list[Span] = []
        # Reversed, so that the first observation of each role wins.
        self.delivery_notes = {
            observation.role: observation.text
            for observation in reversed(take.observations)
            if not find_violation(observation.text, take.transcript)
        }

    def compose_text(self) -> ReflectionText:
        pattern, try_next = self._compose_pattern_and_tip()
        worked = self._compose_worked()
        return ReflectionText(worked, pattern, try_next, self._compose_surprise())

    def _compose_worked(self) -> str:
        strength = find_strength(
            self.outline, self.wording, self.used_spans, self.is_concise
        ) or find_fullest_line(self.outline, self.wording, self.used_spans)
        prompt_fit = describe_prompt_fit(self.outline, self.wording)
        content = self._render_finding(strength) if strength else prompt_fit
        if content is None:
            return self.delivery_notes.get(ObservationRole.WORKED, FALLBACK_WORKED)
        text = self._append_delivery_note(content, ObservationRole.WORKED)
        return self._extend_text(text, f"{prompt_fit} {text}") if strength and prompt_fit else text

    def _compose_pattern_and_tip(self) -> tuple[str, str]:
        if gap := find_gap(self.outline, self.wording):
            content = self._render_finding(gap.finding)
            pattern = self._append_delivery_note(content, ObservationRole.PATTERN)
            return pattern, self._extend_text(gap.tip, gap.long_tip or gap.tip)
        note = self.delivery_notes.get(ObservationRole.PATTERN)
        tip = self.delivery_notes.get(ObservationRole.TRY_NEXT)
        return (note, tip) if note and tip else (FALLBACK_PATTERN, FALLBACK_TIP)

    def _compose_surprise(self) -> str:
        if surprise := find_surprise(self.outline, self.wording, self.used_spans):
            return self._render_finding(surprise)
        words = [word.text for word in self.outline.transcript.words]
        return self.delivery_notes.get(
            ObservationRole.SURPRISE,
            f"You used {len(set(words))} different words in this one answer.",
        )

    def _render_finding(self, finding: Finding) -> str:
        self.used_spans += finding.spans
        return self._extend_text(finding.fact, f"{finding.fact} {finding.effect}")

    def _append_delivery_note(self, content: str, role: ObservationRole) -> str:
        note = self.delivery_notes.get(role)
        if not note or _repeats_quotation(note, content):
            return content
        return self._extend_text(content, f"{content}\n\n{note}")

    def _extend_text(self, text: str, extended_text: str) -> str:
        """Return `extended_text` if the style hint and the length limit allow it, else `text`."""
        return text if self.is_concise or len(extended_text) > MAX_PART_LENGTH else extended_text


def _repeats_quotation(note: str, content: str) -> bool:
    """Return whether `note` and `content` quote some of the same words."""
    return not _list_quoted_pairs(note).isdisjoint(_list_quoted_pairs(content))


def _list_quoted_pairs(text: str) -> set[tuple[str, str]]:
    quotations = (match.group() for match in QUOTATION_PATTERN.finditer(text))
    return {pair for quotation in quotations for pair in pairwise(split_words(quotation))}
