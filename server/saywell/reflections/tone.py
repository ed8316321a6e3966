"""The tone and quotation rules that the text of every writer obeys."""

import re

from saywell.reflections.words import split_words

# A single quotation mark next to a letter on its outer side is an apostrophe.
QUOTATION_PATTERN = re.compile(
    r"“([^”]*)”|\"([^\"]*)\"|«([^»]*)»|(?<!\w)['‘]((?:[^'’]|(?<=\w)['’](?=\w))+)['’](?!\w)"
)
_DIGIT_WORD = r"(?:\d+(?:\.\d+)?|zero|one|two|three|four|five|six|seven|eight|nine|ten)"
PATTERN_BY_VIOLATION = {
    "score": re.compile(
        r"\b(?:scor(?:e|es|ed|ing)|grade[sd]?|rank(?:s|ed|ing)?|rat(?:ed|ing)|percentile)\b"
        rf"|\b{_DIGIT_WORD}\s*(?:/|out of)\s*(?:5|10|100|five|ten|a hundred)\b"
        rf"|\b{_DIGIT_WORD}[\s-]*(?:stars?|marks)\b|\d\s*(?:%|per ?cent)|\b(?-i:[A-F])[+-](?!\w)",
        re.IGNORECASE,
    ),
    "obligation": re.compile(r"\b(?:should|must)(?:n['’]t)?\b", re.IGNORECASE),
    "exclamation": re.compile(r"[!！]"),
    "control_character": re.compile(r"[\x00-\x08\x0b-\x1f\ud800-\udfff]"),
    "unclosed_quotation": re.compile(r"[“”\"«»]"),
}


def find_violation(text: str, transcript: str) -> str | None:
    """Return the name of the first rule that `text` breaks, or None.

    A quotation must be a run of the transcript's words. Being the speaker's own, those words are
    exempt from the score and obligation rules.
    """
    spoken_words = f" {' '.join(split_words(transcript))} "
    for match in QUOTATION_PATTERN.finditer(text):
        if f" {' '.join(split_words(match.group()))} " not in spoken_words:
            return "invented_quotation"
    unquoted_text = QUOTATION_PATTERN.sub(" ", text)
    for violation, pattern in PATTERN_BY_VIOLATION.items():
        is_quotation_exempt = violation in ("score", "obligation", "unclosed_quotation")
        if pattern.search(unquoted_text if is_quotation_exempt else text):
            return violation
    return None
