"""What worked in the content of a take."""

from saywell.reflections.writers.builtin import vocabulary
from saywell.reflections.writers.builtin.findings import Finding, Wording, join_items
from saywell.reflections.writers.builtin.move_copy import COPY_BY_MOVE, GENRE_BY_KIND
from saywell.reflections.writers.builtin.moves import Move
from saywell.reflections.writers.builtin.outline import Outline, is_content_word
from saywell.reflections.writers.builtin.transcript import Span

MIN_ARC_MOVE_COUNT = 3
MIN_PROMPT_ECHO_COUNT = 2
MIN_CONTENT_WORD_COUNT = 5
OPENING_END_POSITION = 0.2


def find_strength(
    outline: Outline, wording: Wording, used_spans: list[Span], is_concise: bool
) -> Finding | None:
    """Return the most telling expected move or run of moves, outside `used_spans`."""
    moves = [move for move in outline.made_moves if outline.lines[move] not in used_spans]
    if not moves:
        return None
    if is_concise:
        moves = [wording.choose(*moves)]
    if len(moves) >= MIN_ARC_MOVE_COUNT:
        return _describe_arc(outline, wording, moves)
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
        echo
        for echo in outline.prompt_echoes
        if transcript.get_position(echo) < OPENING_END_POSITION
    ]
    if len(echoes) < MIN_PROMPT_ECHO_COUNT:
        return None
    first, second = echoes[:MIN_PROMPT_ECHO_COUNT]
    phrase = Span(first.start, second.end)
    is_prompt_phrase = transcript.quote(phrase)[1:-1].casefold() in outline.prompt_text.casefold()
    spans = [phrase] if is_prompt_phrase else [first, second]
    words = join_items([transcript.quote(span) for span in spans])
    return wording.choose(
        f"You met the prompt straight away, with {words} in your opening.",
        f"Your opening picks up {words} from the prompt, so the subject is clear early.",
        f"You got to the prompt early, naming {words} in your first lines.",
    )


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
            f"One of your most specific lines was {transcript.quote(line)}.",
            f"You got down to particulars with {transcript.quote(line)}.",
        ),
        wording.choose(
            "Lines like that give a listener something to hold on to.",
            "Detail like that is what a listener can repeat afterwards.",
        ),
        [line],
    )


def _describe_arc(outline: Outline, wording: Wording, moves: list[Move]) -> Finding:
    nouns = join_items([COPY_BY_MOVE[move].noun for move in outline.made_moves])
    genre = GENRE_BY_KIND[outline.kind]
    first, last = moves[0], moves[-1]
    summary = wording.choose(
        f"Your {genre} has a shape that is easy to follow: {nouns}.",
        f"You built this {genre} from {nouns}, in that order.",
        f"A listener could retrace this {genre}: {nouns}.",
    )
    return Finding(
        f"{summary} You move from {outline.quote_move(first)} to {outline.quote_move(last)}.",
        wording.choose(*COPY_BY_MOVE[last].benefits),
        [outline.lines[first], outline.lines[last]],
    )
