"""Patterns in the content of a take, each with a tip."""

from collections import Counter

from saywell.prompts.pool import PromptKind
from saywell.reflections.writers.builtin import vocabulary
from saywell.reflections.writers.builtin.cues import (
    CHAIN_CUES,
    EXPECTED_MOVES,
    HEDGE_CUES,
    PREAMBLE_CUES,
    TRAILING_CUES,
    Move,
)
from saywell.reflections.writers.builtin.findings import (
    Finding,
    Gap,
    Wording,
    format_count,
    join_items,
)
from saywell.reflections.writers.builtin.move_copy import COPY_BY_MOVE, GENRE_BY_KIND
from saywell.reflections.writers.builtin.outline import Outline
from saywell.reflections.writers.builtin.transcript import Span

MIN_PROMPT_STEM_COUNT = 3
LATE_POSITION = 0.5
PREAMBLE_WORD_COUNT = 15
CLOSING_WORD_COUNT = 6
MIN_HEDGE_COUNT = 3
MIN_REPETITION_COUNT = 4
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
    finders = (
        _find_prompt_drift,
        _find_late_point,
        _find_missing_move,
        _find_trailing_ending,
        _find_hedging,
        _find_preamble,
        _find_chaining,
        _find_vagueness,
        _find_unmarked_move,
    )
    return next(filter(None, (find(outline, wording) for find in finders)), None)


def _find_prompt_drift(outline: Outline, wording: Wording) -> Gap | None:
    # Shared words are weak evidence: a story, a Hindi answer or a well-built one may use none.
    recurring = outline.list_recurring_words(min_count=2)[:2]
    if (
        outline.prompt_echoes
        or not recurring
        or len(outline.prompt_stems) < MIN_PROMPT_STEM_COUNT
        or len(outline.made_moves) > 1
        or outline.kind is PromptKind.TELL
        or any(word.text in vocabulary.HINDI_FINAL_VERBS for word in outline.transcript.words)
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
        f"In this {GENRE_BY_KIND[outline.kind]} I didn't catch {copy.absence}.",
    )
    return _build_move_gap(outline, wording, move, fact)


def _find_unmarked_move(outline: Outline, wording: Wording) -> Gap | None:
    """Return a move that the take may imply but never signals."""
    unmarked = [
        move for move in EXPECTED_MOVES[outline.kind] if move not in outline.signalled_moves
    ]
    if not unmarked:
        return None
    move = unmarked[wording.sequence_number % len(unmarked)]
    noun = COPY_BY_MOVE[move].noun
    fact = wording.choose(
        f"The part I found hardest to pick out was {noun}.",
        f"I listened for {noun}, and no line announced itself as that.",
    )
    effect = "It may be there between the lines, but a listener hears the take only once."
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
