"""Word tokenisation for English, romanised Hindi and Devanagari text."""

import re
import unicodedata

# `\w` excludes combining marks, which Devanagari uses for its vowels.
_LETTER = r"[\w\u0300-\u036f\u0900-\u0963\u0966-\u097f]"
WORD_PATTERN = re.compile(rf"[$₹£€]?{_LETTER}+(?:(?:['’-]|(?<=\d)[.,:](?=\d)){_LETTER}+)*%?")
# Includes quotation marks, so that a quoted line never contains one.
SENTENCE_END_PATTERN = re.compile(r"[.?!！।…“”\"«»]")


def normalize_word(word: str) -> str:
    return unicodedata.normalize("NFKC", word).casefold().replace("’", "'")


def split_words(text: str) -> list[str]:
    """Return the normalised words of `text`."""
    return [normalize_word(word) for word in WORD_PATTERN.findall(text)]
