import pytest

from saywell.reflections.tone import find_violation

TRANSCRIPT = "We should leave now. I'd rate it 9 out of 10, and you won't miss a thing."


@pytest.mark.parametrize(
    "text",
    [
        "You paused after 'you won't miss a thing', and it gave the line room.",
        "You opened with “we should leave”.",
        'You said "rate it 9 out of 10".',
        "The listener's attention didn't drift, and your friends' wouldn't either.",
        "You paused three times.",
    ],
)
def test_acceptable_text_has_no_violation(text):
    assert find_violation(text, TRANSCRIPT) is None


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("That was 8/10.", "score"),
        ("Seven out of ten for clarity.", "score"),
        ("Your score went up.", "score"),
        ("Four stars.", "score"),
        ("You were 85% clear.", "score"),
        ("A solid B+ today.", "score"),
        ("You should slow down.", "obligation"),
        ("Great job!", "exclamation"),
        ("You said “we will stay”.", "invented_quotation"),
        ("You said 'we will stay' twice.", "invented_quotation"),
        ("You said ‘miss a thin’.", "invented_quotation"),
        ("You said “we will stay.", "unclosed_quotation"),
        ("Nice\x00 line.", "control_character"),
    ],
)
def test_violation_is_named(text, expected):
    assert find_violation(text, TRANSCRIPT) == expected
