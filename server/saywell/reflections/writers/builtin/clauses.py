"""Clause boundaries, from punctuation where a transcript has it and from word order where not."""

from collections.abc import Sequence
from dataclasses import dataclass

from saywell.reflections.words import SENTENCE_END_PATTERN, WORD_PATTERN, normalize_word
from saywell.reflections.writers.builtin import vocabulary

ABBREVIATIONS = frozenset({"mr", "mrs", "ms", "dr", "rs", "st", "vs"})
LOOKAHEAD_WORD_COUNT = 5


@dataclass(frozen=True)
class Word:
    text: str
    start_offset: int
    end_offset: int
    # The spacing and punctuation between this word and the next.
    separator: str

    @property
    def ends_sentence(self) -> bool:
        return self.text not in ABBREVIATIONS and bool(SENTENCE_END_PATTERN.search(self.separator))


def parse_words(text: str) -> list[Word]:
    matches = list(WORD_PATTERN.finditer(text))
    next_offsets = [match.start() for match in matches[1:]] + [len(text)]
    return [
        Word(normalize_word(match[0]), match.start(), match.end(), text[match.end() : next_offset])
        for match, next_offset in zip(matches, next_offsets, strict=False)
    ]


def find_clause_starts(words: Sequence[Word], is_punctuated: bool) -> list[int]:
    is_boundary = _is_punctuated_boundary if is_punctuated else _is_estimated_boundary
    texts = [word.text for word in words] + [""] * LOOKAHEAD_WORD_COUNT
    return [
        index
        for index in range(len(words))
        if index == 0
        or words[index - 1].ends_sentence
        or is_boundary(words[index - 1], texts[index : index + LOOKAHEAD_WORD_COUNT])
    ]


def _is_punctuated_boundary(previous: Word, following: list[str]) -> bool:
    if previous.text in vocabulary.INCOMPLETE_ENDINGS:
        return False
    if following[0] in vocabulary.COORDINATORS:
        return "," in previous.separator or _opens_clause(following[1:])
    is_opener = following[0] in vocabulary.CLAUSE_OPENERS
    return following[0] == "because" or (is_opener and "," in previous.separator)


def _is_estimated_boundary(previous: Word, following: list[str]) -> bool:
    word = following[0]
    if previous.text in vocabulary.INCOMPLETE_ENDINGS:
        return False
    if previous.text in vocabulary.HINDI_FINAL_VERBS:
        return word not in vocabulary.HINDI_FINAL_VERBS | vocabulary.SUBORDINATORS
    if word in vocabulary.COORDINATORS:
        return _opens_clause(following[1:])
    if word in vocabulary.CLAUSE_OPENERS:
        return True
    return previous.text not in vocabulary.CLAUSE_INTRODUCERS and _opens_clause(following)


def _opens_clause(words: list[str]) -> bool:
    if words[0] in vocabulary.AMBIGUOUS_SUBJECTS:
        return words[1] in vocabulary.FINITE_VERBS
    if words[0] in vocabulary.DETERMINERS and words[1] not in vocabulary.STOP_WORDS:
        # A short noun phrase and its verb, as in "the flight is".
        is_longer_subject = words[2] not in vocabulary.STOP_WORDS
        if words[3 if is_longer_subject else 2] in vocabulary.FINITE_VERBS:
            return True
    return (
        words[0] in vocabulary.SUBJECTS
        or words[0] in vocabulary.CLAUSE_OPENERS
        or f"{' '.join(words)} ".startswith(vocabulary.OPENING_PHRASES)
    )
