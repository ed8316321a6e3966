"""The next step for a take that already makes every move of its kind."""

from itertools import pairwise

from saywell.prompts.pool import PromptKind
from saywell.reflections.writers.builtin.cues import NUMBER_CUES, POSSIBLE_SPEECH_CUES
from saywell.reflections.writers.builtin.findings import Finding, Gap, Wording
from saywell.reflections.writers.builtin.move_copy import GENRE_BY_KIND
from saywell.reflections.writers.builtin.moves import Move
from saywell.reflections.writers.builtin.outline import Outline
from saywell.reflections.writers.builtin.transcript import Span

MIN_BURIED_POSITION = 0.25
MIN_LONG_SENTENCE_WORD_COUNT = 35
SENTENCE_OPENING_WORD_COUNT = 5
# The move that would make the most arresting opening, and what to call it.
HOOK_BY_KIND = {
    PromptKind.PERSUADE: (Move.EXAMPLE, "example"),
    PromptKind.ARGUE: (Move.EXAMPLE, "example"),
    PromptKind.TEACH: (Move.PITFALL, "warning"),
    PromptKind.PITCH: (Move.BENEFIT, "payoff"),
    PromptKind.TELL: (Move.TURN, "turn"),
}


def find_refinement(outline: Outline, wording: Wording) -> Gap | None:
    finders = (_find_single_voice, _find_buried_hook, _find_missing_figure, _find_long_sentence)
    gaps = [*filter(None, (find(outline, wording) for find in finders))]
    return wording.choose(*gaps) if gaps else None


def _find_single_voice(outline: Outline, wording: Wording) -> Gap | None:
    if outline.kind is not PromptKind.TELL or outline.transcript.find_cues(POSSIBLE_SPEECH_CUES):
        return None
    return Gap(
        Finding(
            "The story has all its parts, and I didn't hear anyone in it speak.",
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
                f"The {genre} has every part, with the {noun} some way in: {quotation}.",
                f"The {genre} is complete, and it keeps the {noun} for later: {quotation}.",
            ),
            "People decide in the first few seconds how closely to listen, and that line could "
            "win them.",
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
            f"The {GENRE_BY_KIND[outline.kind]} has all its parts, and I didn't hear a number.",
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
    opening = Span(sentence.start, sentence.start + SENTENCE_OPENING_WORD_COUNT)
    return Gap(
        Finding(
            f"The parts are all there, and the sentence that starts {transcript.quote(opening)} "
            "runs a long way before it lands.",
            "By its end, a listener may have lost hold of how it began.",
            [opening],
        ),
        wording.choose(
            "Say that sentence again as three short ones, with a breath after each.",
            "Give each idea in that sentence a full stop of its own.",
        ),
    )
