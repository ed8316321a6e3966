"""The next step for a take with no gap. Each states a fact that the transcript bears out."""

from itertools import pairwise

from saywell.prompts.pool import PromptKind
from saywell.reflections.writers.builtin import vocabulary
from saywell.reflections.writers.builtin.cues import (
    LISTENER_CUES,
    NUMBER_CUES,
    POSSIBLE_SPEECH_CUES,
)
from saywell.reflections.writers.builtin.findings import Finding, Gap, Wording, format_count
from saywell.reflections.writers.builtin.move_copy import GENRE_BY_KIND
from saywell.reflections.writers.builtin.moves import Move
from saywell.reflections.writers.builtin.outline import Outline, is_content_word
from saywell.reflections.writers.builtin.transcript import Span

MIN_BURIED_POSITION = 0.25
MIN_LONG_SENTENCE_WORD_COUNT = 35
MIN_SELF_COUNT = 6
MIN_SELF_TO_LISTENER_RATIO = 3
MIN_OPENING_CONTENT_WORD_COUNT = 3
EDGE_FRACTION = 0.2
# The move that would make the most arresting opening, and what to call it.
HOOK_BY_KIND = {
    PromptKind.PERSUADE: (Move.EXAMPLE, "example"),
    PromptKind.ARGUE: (Move.EXAMPLE, "example"),
    PromptKind.TEACH: (Move.PITFALL, "warning"),
    PromptKind.PITCH: (Move.BENEFIT, "payoff"),
    PromptKind.TELL: (Move.TURN, "turn"),
}


def find_refinement(outline: Outline, wording: Wording) -> Gap | None:
    finders = (
        _find_self_focus,
        _find_single_voice,
        _find_buried_hook,
        _find_missing_figure,
        _find_long_sentence,
        _find_missing_callback,
    )
    gaps = [*filter(None, (find(outline, wording) for find in finders))]
    return wording.choose(*gaps) if gaps else None


def _find_self_focus(outline: Outline, wording: Wording) -> Gap | None:
    transcript = outline.transcript
    self_count = sum(word.text in vocabulary.FIRST_PERSON_WORDS for word in transcript.words)
    listener_count = len(transcript.find_cues(LISTENER_CUES))
    if (
        outline.kind not in (PromptKind.PERSUADE, PromptKind.PITCH)
        or transcript.is_hindi  # Hindi can address the listener with a verb ending alone.
        or self_count < max(MIN_SELF_COUNT, MIN_SELF_TO_LISTENER_RATIO * listener_count)
    ):
        return None
    return Gap(
        Finding(
            f"You mention yourself {format_count(self_count)}, and your listener "
            f"{format_count(listener_count) if listener_count else 'not at all'}.",
            "People are moved most by what changes for them.",
        ),
        wording.choose(
            "Take your strongest line about yourself, and follow it with one that starts: For you…",
            "Make your first sentence about the listener, and bring yourself in after it.",
        ),
    )


def _find_single_voice(outline: Outline, wording: Wording) -> Gap | None:
    if outline.kind is not PromptKind.TELL or outline.transcript.find_cues(POSSIBLE_SPEECH_CUES):
        return None
    return Gap(
        Finding(
            "I didn't hear anyone in the story speak.",
            "One line of dialogue turns a report of a moment into the moment itself.",
        ),
        wording.choose(
            "At the turn, say the exact words that someone said, or that you said to yourself.",
            "Give one person in the story one line, and say it the way they did.",
        ),
    )


def _find_buried_hook(outline: Outline, wording: Wording) -> Gap | None:
    move, noun = HOOK_BY_KIND[outline.kind]
    line = outline.lines.get(move)
    if line is None or outline.transcript.get_position(line) < MIN_BURIED_POSITION:
        return None
    genre, quotation = GENRE_BY_KIND[outline.kind], outline.quote_move(move)
    return Gap(
        Finding(
            wording.choose(
                f"Your {genre} saves its {noun} for later: {quotation}.",
                f"The {genre} is well under way before its {noun} arrives: {quotation}.",
            ),
            "People decide in the first few seconds how closely to listen.",
            [line],
        ),
        wording.choose(
            f"Try it once with the {noun} as your very first line, then fill in the rest.",
            f"Open on the {noun}, with no lead-up, and hear how the rest changes around it.",
        ),
    )


def _find_missing_figure(outline: Outline, wording: Wording) -> Gap | None:
    transcript = outline.transcript
    # Hindi number words are not listed, so their absence cannot be asserted.
    if outline.kind is PromptKind.TELL or transcript.is_hindi or transcript.find_cues(NUMBER_CUES):
        return None
    return Gap(
        Finding(
            f"I didn't hear a number in your {GENRE_BY_KIND[outline.kind]}.",
            "The listener has to guess how big, how long or how often.",
        ),
        wording.choose(
            "Put one figure on your strongest point, even a rough one.",
            "Pick one claim, and add how many, how long or how much.",
        ),
    )


def _find_long_sentence(outline: Outline, wording: Wording) -> Gap | None:
    transcript = outline.transcript
    ends = [index + 1 for index, word in enumerate(transcript.words) if word.ends_sentence]
    sentence = max((Span(*bounds) for bounds in pairwise([0, *ends])), key=len, default=Span(0, 0))
    if not transcript.is_punctuated or len(sentence) < MIN_LONG_SENTENCE_WORD_COUNT:
        return None
    opening = transcript.find_line(Span(sentence.start, sentence.start + 1))
    if opening is None:
        return None
    return Gap(
        Finding(
            f"The sentence that starts {transcript.quote(opening)} runs a long way.",
            "By its end, a listener may have lost hold of how it began.",
            [opening],
        ),
        wording.choose(
            "Say that sentence again as three short ones, with a breath after each.",
            "Give each idea in that sentence a full stop of its own.",
        ),
    )


def _find_missing_callback(outline: Outline, wording: Wording) -> Gap | None:
    """Return a gap when the take's first and last parts share no content word."""
    transcript = outline.transcript
    opening = transcript.find_line(Span(0, 1))
    has_callback = any(
        transcript.get_position(spans[0]) < EDGE_FRACTION
        and transcript.get_position(spans[-1]) > 1 - EDGE_FRACTION
        for spans in outline.occurrences.values()
    )
    if opening is None or has_callback or not transcript.is_punctuated:
        return None
    if sum(map(is_content_word, transcript.get_words(opening))) < MIN_OPENING_CONTENT_WORD_COUNT:
        return None
    return Gap(
        Finding(
            f"You open with {transcript.quote(opening)}, and end without its key words.",
            "An echo tells a listener that you have arrived.",
            [opening],
        ),
        wording.choose(
            "Bring one word from that first line back in your last sentence.",
            "Close by answering your first line, in some of the same words.",
        ),
    )
