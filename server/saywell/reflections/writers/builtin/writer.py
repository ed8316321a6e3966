"""The default writer, which coaches content and structure by rule and calls no other service."""

from saywell.reflections.tone import find_violation
from saywell.reflections.writers.builtin.findings import Finding, Gap, Wording
from saywell.reflections.writers.builtin.gaps import find_gap
from saywell.reflections.writers.builtin.move_copy import GENRE_BY_KIND
from saywell.reflections.writers.builtin.outline import Outline, build_outline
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
    WriterError,
    WriterInput,
)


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
        worked = self._compose_worked()
        pattern, try_next = self._compose_pattern_and_tip()
        return ReflectionText(worked, pattern, try_next, self._compose_surprise())

    def _compose_worked(self) -> str:
        strength = find_strength(self.outline, self.wording, self.is_concise)
        strength = strength or self._describe_fullest_line()
        if not strength:
            return self._require_delivery_note(ObservationRole.WORKED)
        content = self._render_finding(strength)
        prompt_fit = describe_prompt_fit(self.outline, self.wording)
        if prompt_fit and not self.is_concise:
            content = f"{prompt_fit} {content}"
        return self._append_delivery_note(content, ObservationRole.WORKED)

    def _compose_pattern_and_tip(self) -> tuple[str, str]:
        if gap := find_gap(self.outline, self.wording):
            content = self._render_finding(gap.finding)
            return self._append_delivery_note(content, ObservationRole.PATTERN), gap.tip
        delivery_pattern = self.delivery_notes.get(ObservationRole.PATTERN)
        delivery_tip = self.delivery_notes.get(ObservationRole.TRY_NEXT)
        if delivery_pattern and delivery_tip:
            genre = GENRE_BY_KIND[self.outline.kind]
            preface = f"Your {genre} has all its parts, so what is left is in the delivery."
            return f"{preface} {delivery_pattern}", delivery_tip
        gap = _describe_complete_structure(self.outline, self.wording)
        return self._render_finding(gap.finding), gap.tip

    def _compose_surprise(self) -> str:
        if surprise := find_surprise(self.outline, self.wording, self.used_spans):
            return self._render_finding(surprise)
        if delivery_note := self.delivery_notes.get(ObservationRole.SURPRISE):
            return delivery_note
        words = [word.text for word in self.outline.transcript.words]
        return f"You said {len(words)} words, and {len(set(words))} of them were different."

    def _describe_fullest_line(self) -> Finding | None:
        line = find_fullest_line(self.outline)
        if not line:
            return None
        quotation = self.outline.transcript.quote(line)
        return Finding(
            self.wording.choose(
                f"One of your most specific lines was {quotation}.",
                f"You were specific when you said {quotation}.",
            ),
            "Lines like that give a listener something to hold on to.",
            [line],
        )

    def _render_finding(self, finding: Finding) -> str:
        self.used_spans += finding.spans
        return finding.fact if self.is_concise else f"{finding.fact} {finding.effect}"

    def _append_delivery_note(self, content: str, role: ObservationRole) -> str:
        delivery_note = self.delivery_notes.get(role)
        return content if self.is_concise or not delivery_note else f"{content}\n\n{delivery_note}"

    def _require_delivery_note(self, role: ObservationRole) -> str:
        if role not in self.delivery_notes:
            raise WriterError(f"no quotable line and no usable observation for role={role}")
        return self.delivery_notes[role]


def _describe_complete_structure(outline: Outline, wording: Wording) -> Gap:
    return Gap(
        Finding(
            f"Your {GENRE_BY_KIND[outline.kind]} has all its parts, and they share a short time.",
            "With so much to fit in, the best of them gets little room to stand out.",
        ),
        wording.choose(
            "Pick the part you like most and give it twice the time, trimming the rest.",
            "Try the same answer in two thirds of the words, and see which lines you keep.",
        ),
    )
