"""Patterns in the structure of a take, each with a tip."""

from itertools import pairwise

from saywell.prompts.pool import PromptKind
from saywell.reflections.words import split_words
from saywell.reflections.writers.builtin.findings import Finding, Gap, Wording, join_items
from saywell.reflections.writers.builtin.habits import find_habit
from saywell.reflections.writers.builtin.move_copy import GAP_COPY_BY_MOVE
from saywell.reflections.writers.builtin.moves import Move
from saywell.reflections.writers.builtin.outline import Outline
from saywell.reflections.writers.builtin.plans import (
    CLOSING_STEPS,
    OPENING_STEPS,
    build_planned_gap,
    find_key_lines,
)
from saywell.reflections.writers.builtin.refinements import find_refinement

MIN_PROMPT_STEM_COUNT = 3
MIN_DRIFT_WORD_COUNT = 3
LATE_POSITION = 0.5
EXPLANATION_WORDS = frozenset({"explain", "why", "what"})
# The move that each move naturally follows.
ANCHOR_BY_MOVE = {
    Move.REASON: Move.CLAIM,
    Move.EXAMPLE: Move.REASON,
    Move.BENEFIT: Move.OFFER,
    Move.FEELING: Move.TURN,
}


def find_gap(outline: Outline, wording: Wording) -> Gap | None:
    """Return the pattern that costs a listener most, if the content has one."""
    if gap := _find_prompt_drift(outline, wording) or _find_late_point(outline, wording):
        return gap
    # These weigh about the same, so they take turns for a speaker who has both.
    gaps = [*filter(None, (find_habit(outline, wording), _find_missing_move(outline, wording)))]
    if gaps:
        return wording.choose(*gaps)
    return find_refinement(outline, wording)


def _find_prompt_drift(outline: Outline, wording: Wording) -> Gap | None:
    # Shared words are weak evidence: a story, a Hindi answer or a well-built one may use none.
    recurring = outline.list_recurring_words(MIN_DRIFT_WORD_COUNT)[:2]
    if (
        outline.prompt_echoes
        or not recurring
        or len(outline.prompt_stems) < MIN_PROMPT_STEM_COUNT
        or len(outline.made_moves) > 1
        or outline.kind is PromptKind.TELL
        or outline.transcript.is_hindi
    ):
        return None
    subjects = join_items([outline.transcript.quote(spans[0]) for spans in recurring])
    return Gap(
        Finding(
            wording.choose(
                f"You keep coming back to {subjects}, and the prompt's own subject goes unnamed.",
                f"The take dwells on {subjects} without using any of the prompt's key words.",
            ),
            "If that is your answer to it, the listener has to make the link alone.",
            [spans[0] for spans in recurring],
        ),
        wording.choose(
            "Borrow two words from the prompt for your first sentence, and answer it right there.",
            "Answer the prompt in one line before anything else, using its own words.",
        ),
    )


def _find_late_point(outline: Outline, wording: Wording) -> Gap | None:
    if (
        Move.CLAIM not in outline.made_moves
        or outline.transcript.get_position(outline.first_cues[Move.CLAIM]) < LATE_POSITION
    ):
        return None
    quotation = outline.quote_move(Move.CLAIM)
    finding = Finding(
        wording.choose(
            f"Your main point, {quotation}, arrives in the second half.",
            f"It takes more than half of your words to reach {quotation}.",
        ),
        "Until then, a listener holds details without knowing what they are for.",
        [outline.lines[Move.CLAIM]],
    )
    key_lines = find_key_lines(outline)
    return build_planned_gap(
        outline,
        finding,
        (wording.choose(*OPENING_STEPS), key_lines.opening),
        ("back it with {}", key_lines.support),
        (wording.choose(*CLOSING_STEPS), key_lines.closing),
    ) or Gap(finding, "Say that line first next time, and let everything else back it up.")


def _find_missing_move(outline: Outline, wording: Wording) -> Gap | None:
    move = next((move for move in outline.missing_moves if _is_called_for(outline, move)), None)
    if move is None:
        return None
    copy = GAP_COPY_BY_MOVE[move]
    fact = wording.choose(f"I didn't hear {copy.absence}.", f"I didn't catch {copy.absence}.")
    tip = wording.choose(*copy.tips)
    anchor = ANCHOR_BY_MOVE.get(move)
    if anchor in outline.made_moves:
        tip += f" It would fit after {outline.quote_move(anchor)}."
    return Gap(Finding(fact, wording.choose(*copy.costs)), tip)


def _is_called_for(outline: Outline, move: Move) -> bool:
    if move is Move.REASON:  # Its advice is to attach a reason to a stated position.
        return Move.CLAIM in outline.made_moves
    if move is Move.STEPS:  # An explanation, unlike a procedure, has no steps.
        prompt_words = split_words(outline.prompt_text)
        is_procedure = ("how", "to") in pairwise(prompt_words)
        return is_procedure or EXPLANATION_WORDS.isdisjoint(prompt_words)
    return True
