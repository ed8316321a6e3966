"""What a transcript contains: its rhetorical moves and its overlap with the prompt."""

from collections import defaultdict
from dataclasses import dataclass

from saywell.prompts.pool import PromptKind
from saywell.reflections.words import split_words
from saywell.reflections.writers.builtin import vocabulary
from saywell.reflections.writers.builtin.cues import NEXT_STEP_CUES
from saywell.reflections.writers.builtin.implicit_cues import IMPLICIT_CUES_BY_MOVE
from saywell.reflections.writers.builtin.move_cues import CUES_BY_MOVE
from saywell.reflections.writers.builtin.moves import EXPECTED_MOVES, Move
from saywell.reflections.writers.builtin.transcript import Span, Transcript

MIN_CONTENT_WORD_LENGTH = 3
MIN_STEM_LENGTH = 3
MAX_STEM_LENGTH = 6
SUFFIXES = ("ing", "ies", "ed", "es", "ly", "s", "e", "y")


@dataclass(frozen=True)
class Outline:
    transcript: Transcript
    prompt_text: str
    kind: PromptKind
    # The first quotable line of each move that has an explicit cue.
    lines: dict[Move, Span]
    # The first cue, explicit or implicit, of each move that has one.
    first_cues: dict[Move, Span]
    # Each occurrence of each content word, by stem.
    occurrences: dict[str, list[Span]]
    prompt_stems: list[str]

    @property
    def made_moves(self) -> list[Move]:
        """The expected moves that can be quoted, in spoken order."""
        moves = [move for move in EXPECTED_MOVES[self.kind] if move in self.lines]
        return sorted(moves, key=lambda move: self.lines[move].start)

    @property
    def missing_moves(self) -> list[Move]:
        """The expected moves whose absence can be told from the words, and that have no cue."""
        return [
            move
            for move in EXPECTED_MOVES[self.kind]
            if move in IMPLICIT_CUES_BY_MOVE and move not in self.first_cues
        ]

    @property
    def prompt_echoes(self) -> list[Span]:
        """The first occurrence of each of the prompt's subject words, in spoken order."""
        echoes = [
            self.occurrences[stem][0] for stem in self.prompt_stems if stem in self.occurrences
        ]
        return sorted(echoes, key=lambda span: span.start)

    def quote_move(self, move: Move) -> str:
        return self.transcript.quote(self.lines[move])

    def list_recurring_words(self, min_count: int) -> list[list[Span]]:
        """Return the occurrences of each frequent content word, most frequent first."""
        recurring = [spans for spans in self.occurrences.values() if len(spans) >= min_count]
        return sorted(recurring, key=len, reverse=True)


def build_outline(text: str, prompt_text: str, kind: PromptKind) -> Outline:
    transcript = Transcript(text)
    lines: dict[Move, Span] = {}
    first_cues: dict[Move, Span] = {}
    # A line serves one move, and the expected moves choose first.
    for move in dict.fromkeys((*EXPECTED_MOVES[kind], *Move)):
        explicit_cues, all_cues = _find_move_cues(transcript, move)
        if all_cues:
            first_cues[move] = min(all_cues, key=lambda cue: cue.start)
        for line in filter(None, map(transcript.find_line, explicit_cues)):
            # In "You should enjoy it. But…" the first line concedes; it is not the position.
            is_concession = transcript.get_words(Span(line.end, line.end + 1)) == ["but"]
            if move is Move.CLAIM and is_concession:
                continue
            if not any(line.overlaps(other) for other in lines.values()):
                lines[move] = line
                break
    prompt_stems = [
        get_stem(word)
        for word in split_words(prompt_text)
        if is_content_word(word) and word not in vocabulary.INSTRUCTION_WORDS
    ]
    occurrences = _index_content_words(transcript)
    return Outline(
        transcript,
        prompt_text,
        kind,
        lines,
        first_cues,
        occurrences,
        [*dict.fromkeys(prompt_stems)],
    )


def is_content_word(word: str) -> bool:
    return (
        len(word) >= MIN_CONTENT_WORD_LENGTH
        and word not in vocabulary.STOP_WORDS
        and not any(character.isdigit() for character in word)
    )


def get_stem(word: str) -> str:
    """Return a key that the inflections of an English word share."""
    word = word.removesuffix("'s")
    for suffix in SUFFIXES:
        if word.endswith(suffix) and len(word) - len(suffix) >= MIN_STEM_LENGTH:
            return word.removesuffix(suffix)[:MAX_STEM_LENGTH]
    return word[:MAX_STEM_LENGTH]


def _find_move_cues(transcript: Transcript, move: Move) -> tuple[list[Span], list[Span]]:
    """Return the explicit cues of `move`, and all the cues that may indicate it."""
    move_cues = CUES_BY_MOVE[move]

    def is_in_range(cue: Span) -> bool:
        position = transcript.get_position(cue)
        return move_cues.earliest_position <= position <= move_cues.latest_position

    # An explicit cue outside its usual range may still be the move.
    all_cues = transcript.find_cues(move_cues.pattern)
    explicit_cues = [*filter(is_in_range, all_cues)]
    if implicit_pattern := IMPLICIT_CUES_BY_MOVE.get(move):
        all_cues += filter(is_in_range, transcript.find_cues(implicit_pattern))
    if move is Move.STEPS:
        next_steps = transcript.find_cues(NEXT_STEP_CUES)
        explicit_cues = [
            cue for cue in explicit_cues if any(step.start > cue.start for step in next_steps)
        ]
    return explicit_cues, all_cues


def _index_content_words(transcript: Transcript) -> dict[str, list[Span]]:
    occurrences = defaultdict(list)
    for index, word in enumerate(transcript.words):
        if is_content_word(word.text):
            occurrences[get_stem(word.text)].append(Span(index, index + 1))
    return dict(occurrences)
