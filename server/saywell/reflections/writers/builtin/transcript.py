"""A transcript indexed by word and clause, with cue search and exact quotation."""

import re
from bisect import bisect_right
from dataclasses import dataclass
from itertools import pairwise

from saywell.reflections.writers.builtin import vocabulary
from saywell.reflections.writers.builtin.clauses import find_clause_starts, parse_words

MIN_QUOTE_WORD_COUNT = 5
MAX_QUOTE_WORD_COUNT = 20
# A shorter line is quoted only if it has a word outside `STOP_WORDS`.
MIN_STOP_WORD_QUOTE_WORD_COUNT = 6
# Shorter, since a missed boundary would run a quotation into the next sentence.
MAX_UNPUNCTUATED_QUOTE_WORD_COUNT = 13
MAX_STATEMENT_WORD_COUNT = 15
# A recogniser that punctuates ends a sentence at least this often.
MAX_WORDS_PER_SENTENCE = 60
# Marks the start of a clause in the text that cues are matched against.
CLAUSE_MARK = "|"
# Anchors a cue to the first word, which follows a space, the mark and a space.
TAKE_START = r"(?<=\A.{3})"


@dataclass(frozen=True)
class Span:
    """The words from index `start` up to, but excluding, index `end`."""

    start: int
    end: int

    def __len__(self) -> int:
        return self.end - self.start

    def overlaps(self, other: "Span") -> bool:
        return self.start < other.end and other.start < self.end


class Transcript:
    def __init__(self, text: str) -> None:
        self.text = " ".join(text.split())
        self.words = parse_words(self.text)
        sentence_count = sum(word.ends_sentence for word in self.words[:-1]) + 1
        self.is_punctuated = sentence_count > max(1, len(self.words) / MAX_WORDS_PER_SENTENCE)
        self.is_hindi = any(word.text in vocabulary.HINDI_MARKERS for word in self.words)
        starts = find_clause_starts(self.words, self.is_punctuated)
        self.clauses = [Span(start, end) for start, end in pairwise([*starts, len(self.words)])]
        self._clause_ends = {clause.end for clause in self.clauses}
        self._cue_text, self._cue_offsets = self._build_cue_text(set(starts))

    def find_cues(self, pattern: re.Pattern[str]) -> list[Span]:
        """Return the matches of `pattern` in the normalised words, ignoring filled pauses."""
        return [
            Span(
                bisect_right(self._cue_offsets, match.start()) - 1,
                bisect_right(self._cue_offsets, match.end() - 1),
            )
            for match in pattern.finditer(self._cue_text)
        ]

    def has_cue(self, pattern: re.Pattern[str], span: Span) -> bool:
        return any(map(span.overlaps, self.find_cues(pattern)))

    def get_words(self, span: Span) -> list[str]:
        return [word.text for word in self.words[span.start : span.end]]

    def get_position(self, span: Span) -> float:
        """Return the fraction of the words that precede `span`."""
        return span.start / len(self.words)

    def quote(self, span: Span) -> str:
        """Return the characters of `span` exactly as spoken, inside quotation marks."""
        start, end = self.words[span.start].start_offset, self.words[span.end - 1].end_offset
        return f"“{self.text[start:end]}”"

    def find_line(self, cue: Span) -> Span | None:
        """Return a quotable line around `cue`, or None when the speech there is too broken."""
        start = self._find_clause_start(cue)
        # In mid-clause, a cue starts a quotation only if it could start a sentence.
        is_cue_opener = (
            self.words[cue.start].text in vocabulary.SUBJECTS | vocabulary.CLAUSE_OPENERS
        )
        follows_comma = "," in self.words[cue.start - 1].separator
        can_start_at_cue = is_cue_opener or follows_comma or not self.is_punctuated
        for line_start in (start, cue.start) if can_start_at_cue else (start,):
            line = self._extend_line(line_start, cue)
            if line and self._is_fluent(line):
                return line
        return None

    def find_lines(self, pattern: re.Pattern[str]) -> list[Span]:
        """Return the self-contained line around each match of `pattern`."""
        lines = filter(None, map(self.find_line, self.find_cues(pattern)))
        return [*filter(self.is_self_contained, lines)]

    def is_self_contained(self, line: Span) -> bool:
        """Return whether `line` starts where a sentence could, going by punctuation or clause."""
        return self.is_punctuated or line.start == self._find_clause_start(line)

    def widen_to_statement(self, line: Span) -> Span:
        """Return `line` from its main clause to the end of its sentence, if that is quotable."""
        start = line.start
        if self.words[start].text in vocabulary.SUBORDINATORS:
            commas = (i for i in range(start, line.end - 1) if "," in self.words[i].separator)
            start = next(commas, start - 1) + 1
        for end in range(line.end, min(start + MAX_STATEMENT_WORD_COUNT, len(self.words)) + 1):
            if self.words[end - 1].ends_sentence:
                return Span(start, end) if self._is_fluent(Span(start, end)) else line
        return line

    def list_whole_lines(self) -> list[Span]:
        """Return the clauses that are quotable from their first word to their last."""
        lines = []
        for clause in self.clauses:
            line = self.find_line(Span(clause.end - 1, clause.end))
            if line and line.end == clause.end:
                lines.append(line)
        return lines

    def find_closing_line(self) -> Span | None:
        return next((line for line in self.list_whole_lines() if line.end == len(self.words)), None)

    def _find_clause_start(self, span: Span) -> int:
        """Return the index at which the clause of `span` starts, after its lead-in words."""
        clause_index = bisect_right(self.clauses, span.start, key=lambda clause: clause.start) - 1
        start = self.clauses[clause_index].start
        while start < span.start and self.words[start].text in vocabulary.LEAD_INS:
            start += 1
        return start

    def _extend_line(self, start: int, cue: Span) -> Span | None:
        """Return the span from `start` to the first natural stop that says more than `cue`."""
        max_length = (
            MAX_QUOTE_WORD_COUNT if self.is_punctuated else MAX_UNPUNCTUATED_QUOTE_WORD_COUNT
        )
        limit = min(start + max_length, len(self.words))
        phrase_end = None
        for end in range(start + 1, limit + 1):
            last_word = self.words[end - 1]
            is_complete = (
                end >= cue.end
                and end - start >= MIN_QUOTE_WORD_COUNT
                and (last_word.ends_sentence or last_word.text not in vocabulary.INCOMPLETE_ENDINGS)
            )
            if last_word.ends_sentence or end == len(self.words):
                return Span(start, end) if is_complete else None
            if is_complete and end in self._clause_ends:
                return Span(start, end)
            if is_complete and end >= cue.end + 3 and self._starts_phrase(end):
                phrase_end = end
        return Span(start, phrase_end) if phrase_end else None

    def _is_fluent(self, line: Span) -> bool:
        words = self.get_words(line)
        pairs = list(pairwise(words))
        return (
            vocabulary.FILLED_PAUSES.isdisjoint(words)
            and ("you", "know") not in pairs
            and all(first != second for first, second in pairs)
            and all(first != second for first, second in zip(pairs, pairs[2:], strict=False))
            and (
                len(words) >= MIN_STOP_WORD_QUOTE_WORD_COUNT
                or not vocabulary.STOP_WORDS.issuperset(words)
            )
        )

    def _starts_phrase(self, index: int) -> bool:
        word = self.words[index].text
        return (
            "," in self.words[index - 1].separator
            or word in vocabulary.COORDINATORS
            or word in vocabulary.SUBORDINATORS
            or (word in vocabulary.PREPOSITIONS - {"of", "than"} and not self.is_punctuated)
        )

    def _build_cue_text(self, clause_starts: set[int]) -> tuple[str, list[int]]:
        """Return the searchable text and the offset at which each word starts in it."""
        cue_text, offsets = " ", []
        is_clause_open = False
        for index, word in enumerate(self.words):
            is_clause_open = is_clause_open or index in clause_starts
            if is_clause_open and word.text not in vocabulary.LEAD_INS:
                cue_text += f"{CLAUSE_MARK} "
                is_clause_open = False
            offsets.append(len(cue_text))
            if word.text not in vocabulary.FILLED_PAUSES:
                cue_text += f"{word.text} "
        return cue_text, offsets


def compile_cues(*alternatives: str) -> re.Pattern[str]:
    """Compile regular expressions over normalised words for `Transcript.find_cues`.

    A leading `^` anchors an alternative to the start of a clause. A space matches across a clause
    boundary, since the boundaries of unpunctuated speech are estimates.
    """
    mark = re.escape(CLAUSE_MARK)
    expressions = [
        alternative.replace(" ", f"(?: {mark})? ").replace("^", f"(?<={mark} )")
        for alternative in alternatives
    ]
    return re.compile(f"(?<= )(?:{'|'.join(expressions)})(?= )")
