"""What worked in the content of a take."""

from saywell.reflections.writers.builtin import vocabulary
from saywell.reflections.writers.builtin.details import describe_detail
from saywell.reflections.writers.builtin.findings import Finding, Wording, join_items
from saywell.reflections.writers.builtin.move_copy import GENRE_BY_KIND, STRENGTH_COPY_BY_MOVE
from saywell.reflections.writers.builtin.moves import EXPECTED_MOVES
from saywell.reflections.writers.builtin.outline import Outline, is_content_word
from saywell.reflections.writers.builtin.transcript import Span

MIN_STRUCTURE_MOVE_COUNT = 3
MIN_PROMPT_ECHO_COUNT = 2
MIN_CONTENT_WORD_COUNT = 5
OPENING_END_POSITION = 0.2


def find_strength(
    outline: Outline, wording: Wording, used_spans: list[Span], is_concise: bool
) -> Finding | None:
    """Return one expected move outside `used_spans`, and the structure if the take has most."""
    moves = [move for move in outline.made_moves if outline.lines[move] not in used_spans]
    if not moves:
        return None
    detailed_moves = [move for move in moves if describe_detail(outline, move)]
    move = wording.choose(*reversed(detailed_moves), *reversed(moves))
    copy, quotation = STRENGTH_COPY_BY_MOVE[move], outline.quote_move(move)
    fact = f"You {describe_detail(outline, move) or copy.action}: {quotation}."
    if is_concise or len(outline.made_moves) < MIN_STRUCTURE_MOVE_COUNT:
        return Finding(fact, wording.choose(*copy.benefits), [outline.lines[move]])
    nouns = [
        STRENGTH_COPY_BY_MOVE[expected_move].noun
        for expected_move in EXPECTED_MOVES[outline.kind]
        if expected_move in outline.lines
    ]
    structure = f"Your {GENRE_BY_KIND[outline.kind]} has {join_items(nouns)}."
    return Finding(fact, structure, [outline.lines[move]])


def describe_prompt_fit(outline: Outline, wording: Wording) -> str | None:
    """Return a sentence on how soon the take met the prompt, if its opening did."""
    positions = map(outline.transcript.get_position, outline.prompt_echoes)
    if sum(position < OPENING_END_POSITION for position in positions) < MIN_PROMPT_ECHO_COUNT:
        return None
    return wording.choose("You met the prompt straight away.", "You got to the prompt early.")


def find_fullest_line(outline: Outline, wording: Wording, used_spans: list[Span]) -> Finding | None:
    """Return the line with the most content words, for a take that signals no expected move."""
    transcript = outline.transcript

    def count_content_words(line: Span) -> int:
        return sum(map(is_content_word, transcript.get_words(line)))

    lines = [
        line
        for line in transcript.list_whole_lines()
        if count_content_words(line) >= MIN_CONTENT_WORD_COUNT
        and not any(map(line.overlaps, used_spans))
        and vocabulary.VAGUE_WORDS.isdisjoint(transcript.get_words(line))
    ]
    # Without punctuation, the fullest line tends to be two sentences run together.
    if not lines or not transcript.is_punctuated:
        return None
    line = max(lines, key=count_content_words)
    return Finding(
        wording.choose(
            f"One of your fullest lines was {transcript.quote(line)}.",
            f"You packed a lot into {transcript.quote(line)}.",
        ),
        wording.choose("It gives a listener plenty to hold.", "It says a lot in one breath."),
        [line],
    )
