"""What worked in the content of a take."""

from saywell.reflections.writers.builtin.findings import Finding, Wording, join_items
from saywell.reflections.writers.builtin.move_copy import COPY_BY_MOVE, GENRE_BY_KIND
from saywell.reflections.writers.builtin.outline import Outline, is_content_word
from saywell.reflections.writers.builtin.transcript import Span

MIN_ARC_MOVE_COUNT = 3
MIN_PROMPT_ECHO_COUNT = 2
OPENING_END_POSITION = 0.2


def find_strength(outline: Outline, wording: Wording, is_concise: bool) -> Finding | None:
    """Return the most telling expected move or run of moves, if the take made any."""
    moves = outline.made_moves
    if not moves:
        return None
    if is_concise:
        moves = [moves[wording.sequence_number % len(moves)]]
    if len(moves) >= MIN_ARC_MOVE_COUNT:
        return _describe_arc(outline, wording)
    actions = [f"{COPY_BY_MOVE[move].action}: {outline.quote_move(move)}." for move in moves]
    return Finding(
        "You " + wording.choose(" Then you ", " After that you ").join(actions),
        wording.choose(*COPY_BY_MOVE[moves[-1]].benefits),
        [outline.lines[move] for move in moves],
    )


def describe_prompt_fit(outline: Outline, wording: Wording) -> str | None:
    """Return a sentence on how soon the take met the prompt, if its opening did."""
    transcript = outline.transcript
    echoes = [
        transcript.quote(echo)
        for echo in outline.prompt_echoes
        if transcript.get_position(echo) < OPENING_END_POSITION
    ]
    if len(echoes) < MIN_PROMPT_ECHO_COUNT:
        return None
    words = join_items(echoes[:MIN_PROMPT_ECHO_COUNT])
    return wording.choose(
        f"You met the prompt straight away, with {words} in your opening.",
        f"Your opening picked up {words} from the prompt, so the subject was clear early.",
        f"You got to the prompt early: {words} both come in your first lines.",
    )


def find_fullest_line(outline: Outline) -> Span | None:
    """Return the quotable line that has the most content words."""
    transcript = outline.transcript
    lines = [
        transcript.find_line(Span(clause.end - 1, clause.end)) for clause in transcript.clauses
    ]
    return max(
        filter(None, lines),
        key=lambda line: sum(map(is_content_word, transcript.get_words(line))),
        default=None,
    )


def _describe_arc(outline: Outline, wording: Wording) -> Finding:
    moves = outline.made_moves
    nouns = join_items([COPY_BY_MOVE[move].noun for move in moves])
    genre = GENRE_BY_KIND[outline.kind]
    first, last = moves[0], moves[-1]
    summary = wording.choose(
        f"Your {genre} has a shape that is easy to follow: {nouns}.",
        f"You built this {genre} from {nouns}, in that order.",
        f"A listener could retrace this {genre}: {nouns}.",
    )
    return Finding(
        f"{summary} It runs from {outline.quote_move(first)} to {outline.quote_move(last)}.",
        wording.choose(*COPY_BY_MOVE[last].benefits),
        [outline.lines[first], outline.lines[last]],
    )
