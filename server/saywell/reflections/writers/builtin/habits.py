"""Habits of phrasing that weaken a take, each with a tip."""

from collections import Counter

from saywell.reflections.writers.builtin import vocabulary
from saywell.reflections.writers.builtin.cues import (
    CHAIN_CUES,
    HEDGE_CUES,
    PREAMBLE_CUES,
    TRAILING_CUES,
)
from saywell.reflections.writers.builtin.findings import (
    Finding,
    Gap,
    Wording,
    format_count,
    join_items,
)
from saywell.reflections.writers.builtin.outline import Outline
from saywell.reflections.writers.builtin.transcript import Span

PREAMBLE_WORD_COUNT = 15
CLOSING_WORD_COUNT = 6
MIN_HEDGE_COUNT = 3
MIN_REPETITION_COUNT = 4


def find_habit(outline: Outline, wording: Wording) -> Gap | None:
    return (
        _find_trailing_ending(outline, wording)
        or _find_chaining(outline, wording)
        or _find_hedging(outline, wording)
        or _find_preamble(outline, wording)
        or _find_vagueness(outline, wording)
    )


def _find_trailing_ending(outline: Outline, wording: Wording) -> Gap | None:
    transcript = outline.transcript
    closing_start = len(transcript.words) - CLOSING_WORD_COUNT
    cues = [cue for cue in transcript.find_cues(TRAILING_CUES) if cue.start >= closing_start]
    if not cues:
        return None
    quotation = transcript.quote(cues[-1])
    return Gap(
        Finding(
            wording.choose(
                f"The ending trails off into {quotation}.",
                f"You make your points, then wind down with {quotation}.",
            ),
            "The last words are the ones that linger, and these carry none of your idea.",
            cues,
        ),
        wording.choose(
            "Choose your last sentence before you record. Say it, and let the silence finish.",
            "When you reach your final point, stop there and count two beats in your head.",
        ),
    )


def _find_hedging(outline: Outline, wording: Wording) -> Gap | None:
    transcript = outline.transcript
    cues = transcript.find_cues(HEDGE_CUES)
    if len(cues) < MIN_HEDGE_COUNT:
        return None
    distinct_cues = {tuple(transcript.get_words(cue)): cue for cue in cues}
    hedges = join_items([transcript.quote(cue) for cue in distinct_cues.values()][:2])
    return Gap(
        Finding(
            f"You soften a point {format_count(len(cues))}, with words like {hedges}.",
            "One sounds thoughtful. Several make an idea sound less settled than it is.",
            cues,
        ),
        wording.choose(
            "Pick the one sentence you are surest of, and say it with nothing softening it.",
            "Allow yourself one maybe, and spend it on the thing you really are unsure of.",
        ),
    )


def _find_preamble(outline: Outline, wording: Wording) -> Gap | None:
    cues = outline.transcript.find_cues(PREAMBLE_CUES)
    if not cues or cues[0].start > PREAMBLE_WORD_COUNT:
        return None
    return Gap(
        Finding(
            f"You warm up with {outline.transcript.quote(cues[0])} before the answer begins.",
            "Attention is highest in the first few seconds, and those go to the announcement.",
            cues[:1],
        ),
        wording.choose(
            "Take a silent breath, then begin with what would have been your second sentence.",
            "Skip the introduction and open on your most surprising detail.",
        ),
    )


def _find_chaining(outline: Outline, wording: Wording) -> Gap | None:
    cues = outline.transcript.find_cues(CHAIN_CUES)
    if len(cues) < MIN_REPETITION_COUNT:
        return None
    return Gap(
        Finding(
            f"You link one part to the next with {outline.transcript.quote(cues[0])} "
            f"{format_count(len(cues))}.",
            "That gives the order of things without showing how one led to another.",
            cues,
        ),
        wording.choose(
            "Swap two of those links for but or so, and hear how the parts start to connect.",
            "End each part with a full stop and a breath in place of a linking word.",
        ),
    )


def _find_vagueness(outline: Outline, wording: Wording) -> Gap | None:
    words = [word.text for word in outline.transcript.words]
    counts = Counter(word for word in words if word in vocabulary.VAGUE_WORDS)
    if counts.total() < MIN_REPETITION_COUNT:
        return None
    spans = [Span(words.index(word), words.index(word) + 1) for word, _ in counts.most_common(2)]
    return Gap(
        Finding(
            f"Stand-in words like {join_items([outline.transcript.quote(span) for span in spans])} "
            f"come up {format_count(counts.total())}.",
            "You know what each one means, and the listener has to guess.",
            spans,
        ),
        wording.choose(
            "Swap just one of them for the real name of what you mean.",
            "Before you record, list three exact nouns for this subject, and use all three.",
        ),
    )
