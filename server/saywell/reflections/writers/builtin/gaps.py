"""Patterns in the structure of a take, each with a tip."""

from saywell.prompts.pool import PromptKind
from saywell.reflections.writers.builtin.findings import (
    Finding,
    Gap,
    Wording,
    join_items,
)
from saywell.reflections.writers.builtin.habits import find_habit
from saywell.reflections.writers.builtin.move_copy import COPY_BY_MOVE
from saywell.reflections.writers.builtin.moves import EXPECTED_MOVES, Move
from saywell.reflections.writers.builtin.outline import Outline
from saywell.reflections.writers.builtin.refinements import find_refinement

MIN_PROMPT_STEM_COUNT = 3
MIN_DRIFT_WORD_COUNT = 3
LATE_POSITION = 0.5
# The move that each move naturally follows.
ANCHOR_BY_MOVE = {
    Move.REASON: Move.CLAIM,
    Move.EXAMPLE: Move.REASON,
    Move.OFFER: Move.NEED,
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
    return _find_unmarked_move(outline, wording) or find_refinement(outline, wording)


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
    for move in (Move.CLAIM, Move.OFFER):
        if move not in outline.made_moves:
            continue
        if outline.transcript.get_position(outline.first_cues[move]) < LATE_POSITION:
            continue
        quotation = outline.quote_move(move)
        return Gap(
            Finding(
                wording.choose(
                    f"Your main point, {quotation}, arrives in the second half.",
                    f"It takes more than half of your words to reach {quotation}.",
                ),
                "Until then the listener is holding details without knowing what they are for.",
                [outline.lines[move]],
            ),
            wording.choose(
                "Say that line first next time, and let everything else back it up.",
                "Record it again with that line as your opening sentence.",
            ),
        )
    return None


def _find_missing_move(outline: Outline, wording: Wording) -> Gap | None:
    if not outline.missing_moves:
        return None
    move = outline.missing_moves[0]
    copy = COPY_BY_MOVE[move]
    fact = wording.choose(
        f"I didn't hear {copy.absence}.",
        f"One thing I didn't catch: {copy.absence}.",
        f"I kept listening for {copy.absence}.",
    )
    return _build_move_gap(outline, wording, move, fact)


def _find_unmarked_move(outline: Outline, wording: Wording) -> Gap | None:
    """Return a move that the take may imply but never signals."""
    unmarked = [
        move for move in EXPECTED_MOVES[outline.kind] if move not in outline.signalled_moves
    ]
    if not unmarked:
        return None
    move = wording.choose(*unmarked)
    noun = COPY_BY_MOVE[move].noun
    fact = wording.choose(
        f"The part that stood out least was {noun}.",
        f"I listened for {noun} and wasn't sure which line it was.",
    )
    effect = wording.choose(
        "It may well be in there, but a listener hears you only once, so a signpost helps.",
        "If you meant it to be there, a few words of signal would make sure it lands.",
    )
    return _build_move_gap(outline, wording, move, fact, effect)


def _build_move_gap(
    outline: Outline, wording: Wording, move: Move, fact: str, effect: str | None = None
) -> Gap:
    copy = COPY_BY_MOVE[move]
    tip = wording.choose(*copy.tips)
    anchor = ANCHOR_BY_MOVE.get(move)
    if anchor in outline.made_moves:
        tip += f" It would fit right after {outline.quote_move(anchor)}."
    spans = []
    closing_line = outline.transcript.find_closing_line()
    if move in (Move.ASK, Move.CONCLUSION, Move.ENDING) and closing_line:
        fact += f" The take stops on {outline.transcript.quote(closing_line)}."
        spans.append(closing_line)
    return Gap(Finding(fact, effect or wording.choose(*copy.costs), spans), tip)
