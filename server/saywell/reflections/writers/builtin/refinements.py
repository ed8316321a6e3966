"""The next step for a take with no gap. Each states a fact that the transcript bears out."""

from itertools import pairwise

from saywell.prompts.pool import PromptKind
from saywell.reflections.writers.builtin import proportions, vocabulary
from saywell.reflections.writers.builtin.cues import (
    EXERCISE_CUES,
    INDIRECT_SPEECH_CUES,
    LISTENER_CUES,
    NUMBER_CUES,
    POSSIBLE_SPEECH_CUES,
)
from saywell.reflections.writers.builtin.details import list_missing_details
from saywell.reflections.writers.builtin.findings import Finding, Gap, Wording, format_count
from saywell.reflections.writers.builtin.move_copy import GENRE_BY_KIND
from saywell.reflections.writers.builtin.moves import Move
from saywell.reflections.writers.builtin.outline import Outline, is_content_word
from saywell.reflections.writers.builtin.plans import find_key_lines
from saywell.reflections.writers.builtin.transcript import Span

MIN_LONG_SENTENCE_WORD_COUNT = 35
MIN_SELF_COUNT = 6
MIN_SELF_TO_LISTENER_RATIO = 3
MIN_OPENING_CONTENT_WORD_COUNT = 3
EDGE_FRACTION = 0.2
# The wording rotates through this many of the most useful refinements that apply.
ROTATION_COUNT = 2


def find_refinement(outline: Outline, wording: Wording) -> Gap | None:
    """Return one of the most useful refinements, or a minor one when none of those applies."""
    major_gaps = [
        proportions.find_late_turn(outline, wording),
        _find_self_focus(outline, wording),
        proportions.find_overrun(outline, wording),
        proportions.find_crowded_steps(outline, wording),
        proportions.find_buried_outcome(outline, wording),
        *list_missing_details(outline),
        _find_indirect_speech(outline, wording) or _find_single_voice(outline, wording),
    ]
    minor_gaps = [
        proportions.find_crowded_evidence(outline, wording),
        _find_long_sentence(outline, wording),
        _find_missing_exercise(outline, wording),
        _find_missing_figure(outline, wording),
        _find_missing_callback(outline, wording),
    ]
    gaps = [*filter(None, major_gaps)] or [*filter(None, minor_gaps)]
    return wording.choose(*gaps[:ROTATION_COUNT]) if gaps else None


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
    tip = wording.choose(
        "Take your strongest line about yourself, and follow it with one that starts: For you…",
        "Make your first sentence about the listener, and bring yourself in after it.",
    )
    reason = outline.lines.get(Move.REASON)
    if reason and not vocabulary.FIRST_PERSON_WORDS.isdisjoint(transcript.get_words(reason)):
        tip = f"Follow {transcript.quote(reason)} with their side of it, starting: For you…"
    return Gap(
        Finding(
            f"You mention yourself {format_count(self_count)}, and your listener "
            f"{format_count(listener_count) if listener_count else 'not at all'}.",
            "People are moved most by what changes for them.",
        ),
        tip,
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


def _find_indirect_speech(outline: Outline, wording: Wording) -> Gap | None:
    lines = outline.transcript.find_lines(INDIRECT_SPEECH_CUES)
    if outline.kind is not PromptKind.TELL or not lines:
        return None
    quotation = outline.transcript.quote(lines[0])
    return Gap(
        Finding(
            f"In {quotation}, you report what was said, and we don't get to hear it.",
            wording.choose(
                "The exact words would put a listener in the scene.",
                "A voice turns a summary into a scene.",
            ),
            lines[:1],
        ),
        f"When you reach {quotation}, act it out: the exact words, then the reply.",
    )


def _find_missing_exercise(outline: Outline, wording: Wording) -> Gap | None:
    transcript = outline.transcript
    second_half = Span(len(transcript.words) // 2, len(transcript.words))
    if outline.kind is not PromptKind.TEACH or transcript.has_cue(EXERCISE_CUES, second_half):
        return None
    closing = find_key_lines(outline).closing or transcript.find_closing_line()
    anchor = transcript.quote(closing) if closing else "your last point"
    return Gap(
        Finding(
            "I didn't hear you set the learner a task, with words like try or today.",
            wording.choose(
                "People keep what they use soon after hearing it.",
                "A learner can follow every word and still never start.",
            ),
        ),
        f"After {anchor}, set one two-minute task that starts: Today, try…",
    )


def _find_missing_figure(outline: Outline, wording: Wording) -> Gap | None:
    transcript = outline.transcript
    # Hindi number words are not listed, so their absence cannot be asserted.
    if outline.kind is PromptKind.TELL or transcript.is_hindi or transcript.find_cues(NUMBER_CUES):
        return None
    support = find_key_lines(outline).support
    subject = transcript.quote(support) if support else "your strongest point"
    return Gap(
        Finding(
            f"I didn't hear a number in your {GENRE_BY_KIND[outline.kind]}.",
            "The listener has to guess how big, how long or how often.",
        ),
        wording.choose(
            f"Follow {subject} with one figure that backs it, even a rough one.",
            f"After {subject}, say how many, how long or how much.",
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
    if opening is None or has_callback:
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
