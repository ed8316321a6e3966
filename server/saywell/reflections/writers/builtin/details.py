"""The detail that makes each move convincing, such as the day in an ask.

A move is praised for a detail inside its quoted line. It is said to lack one only when a wider
range of words has none of a broader list of cues.
"""

import re
from dataclasses import dataclass

from saywell.reflections.writers.builtin import cues
from saywell.reflections.writers.builtin.findings import Finding, Gap
from saywell.reflections.writers.builtin.moves import Move
from saywell.reflections.writers.builtin.outline import Outline
from saywell.reflections.writers.builtin.transcript import Span

# More words than any transcript has.
WHOLE_TAKE = 10_000


@dataclass(frozen=True)
class Detail:
    # Any match within the margins stops the writer from calling the detail absent.
    possible_cues: re.Pattern[str]
    # The number of words searched before and after the move's line.
    margins: tuple[int, int]
    # `fact` and `tip` are templates for the quoted line.
    fact: str
    effect: str
    tip: str
    is_checked_in_hindi: bool = True


# In order of what the absence costs a listener.
DETAIL_BY_MOVE = {
    Move.COUNTERPOINT: Detail(
        cues.REPLY_CUES,
        (0, WHOLE_TAKE),
        "You raise the other side in {}, and I didn't hear a but after it.",
        "Without a marked reply, the objection can stand.",
        "Straight after {}, answer it in one sentence that starts: But…",
    ),
    Move.BENEFIT: Detail(
        cues.NUMBER_CUES,
        (10, 10),
        "Your payoff, {}, has no number on it.",
        "The listener has to guess how much it is worth.",
        "Say {} again with a figure in it: minutes, money or people. A rough one will do.",
        is_checked_in_hindi=False,
    ),
    Move.ASK: Detail(
        cues.POSSIBLE_TIME_CUES,
        (35, WHOLE_TAKE),
        "Your ask, {}, doesn't say when.",
        "It is easy to agree to and easy to put off.",
        "Keep {}, then add a day and the first small thing to do on it.",
    ),
    Move.NEED: Detail(
        cues.NUMBER_CUES,
        (20, 25),
        "You name the need in {}, with no number for its size.",
        "A listener can't tell a nuisance from a real cost.",
        "Follow {} with how often it happens or what it costs.",
        is_checked_in_hindi=False,
    ),
    Move.PITFALL: Detail(
        cues.CONSEQUENCE_CUES,
        (8, 20),
        "You give a warning, {}, and I didn't hear what goes wrong otherwise.",
        "People keep a rule when they know its price.",
        "Follow {} with what happened when someone got it wrong.",
    ),
    Move.STEPS: Detail(
        cues.WORKED_CASE_CUES,
        (WHOLE_TAKE, WHOLE_TAKE),
        "Your steps, from {} on, come with no number and no phrase like for example.",
        "A beginner copies a case more easily than a rule.",
        "After {}, say for example, and act out that step once.",
        is_checked_in_hindi=False,
    ),
}
# The cues that show a detail in a move's own line, and what completes "You …" in front of it.
CUES_AND_PRAISE_BY_MOVE = {
    Move.ASK: (cues.DEADLINE_CUES, "gave your ask a when"),
    Move.BENEFIT: (cues.QUANTITY_CUES, "put a number on the payoff"),
    Move.NEED: (cues.QUANTITY_CUES, "gave the need a size"),
}


def list_missing_details(outline: Outline) -> list[Gap]:
    transcript = outline.transcript
    gaps = []
    for move, detail in DETAIL_BY_MOVE.items():
        if move not in outline.made_moves:
            continue
        if transcript.is_hindi and not detail.is_checked_in_hindi:
            continue
        line, (before, after) = outline.lines[move], detail.margins
        if transcript.has_cue(detail.possible_cues, Span(line.start - before, line.end + after)):
            continue
        quotation = transcript.quote(line)
        finding = Finding(detail.fact.format(quotation), detail.effect, [line])
        gaps.append(Gap(finding, detail.tip.format(quotation)))
    return gaps


def describe_detail(outline: Outline, move: Move) -> str | None:
    """Return praise that completes "You …" if the line of `move` has its detail."""
    if move not in CUES_AND_PRAISE_BY_MOVE:
        return None
    pattern, praise = CUES_AND_PRAISE_BY_MOVE[move]
    return praise if outline.transcript.has_cue(pattern, outline.lines[move]) else None
