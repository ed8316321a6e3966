"""How a take orders its moves and shares its words between them. Most tips are plans."""

from saywell.prompts.pool import PromptKind
from saywell.reflections.writers.builtin.cues import OUTCOME_CUES, STEP_MARKER_CUES
from saywell.reflections.writers.builtin.findings import Finding, Gap, Wording, format_count
from saywell.reflections.writers.builtin.moves import Move
from saywell.reflections.writers.builtin.outline import Outline
from saywell.reflections.writers.builtin.plans import (
    CLOSING_STEPS,
    OPENING_STEPS,
    build_planned_gap,
    find_key_lines,
)

LATE_TURN_POSITION = 0.55
MIN_BURIED_POSITION = 0.2
MIN_OVERRUN_FRACTION = 0.2
MIN_OVERRUN_WORD_COUNT = 30
MIN_CROWDED_STEP_COUNT = 5
MIN_CROWDED_WORD_COUNT = 110


def find_late_turn(outline: Outline, wording: Wording) -> Gap | None:
    transcript, turn = outline.transcript, outline.lines.get(Move.TURN)
    if outline.kind is not PromptKind.TELL or turn is None:
        return None
    if transcript.get_position(outline.first_cues[Move.TURN]) < LATE_TURN_POSITION:
        return None
    finding = Finding(
        f"You spend {turn.start} words getting to {transcript.quote(turn)}, "
        f"and only {len(transcript.words) - turn.end} on what follows.",
        wording.choose(
            "The part people wait for gets least room.", "The set-up outweighs the event."
        ),
        [turn],
    )
    key_lines = find_key_lines(outline)
    return build_planned_gap(
        outline,
        finding,
        (wording.choose(*OPENING_STEPS), key_lines.opening),
        ("reach {} by your third sentence", turn),
        ("take your time from there to {}", key_lines.closing),
    )


def find_overrun(outline: Outline, wording: Wording) -> Gap | None:
    transcript, closing = outline.transcript, find_key_lines(outline).closing
    if closing is None:
        return None
    overrun_count = len(transcript.words) - closing.end
    if overrun_count < max(MIN_OVERRUN_WORD_COUNT, MIN_OVERRUN_FRACTION * len(transcript.words)):
        return None
    quotation = transcript.quote(closing)
    return Gap(
        Finding(
            f"You have a closing line in {quotation}, and {overrun_count} more words follow it.",
            wording.choose("People act on what they hear last.", "They blur a clear finish."),
            [closing],
        ),
        f"Make {quotation} your last line. Anything after it that you need can go before it.",
    )


def find_crowded_steps(outline: Outline, wording: Wording) -> Gap | None:
    markers = outline.transcript.find_cues(STEP_MARKER_CUES)
    if outline.kind is not PromptKind.TEACH or len(markers) < MIN_CROWDED_STEP_COUNT:
        return None
    tip = "Group the steps into three stages, and say at the start that there are three."
    closing = find_key_lines(outline).closing
    return Gap(
        Finding(
            f"You move on with words like {outline.transcript.quote(markers[1])} "
            f"{format_count(len(markers))} in one short lesson.",
            wording.choose(
                "Someone who can't take notes holds on to about three steps.",
                "By the last step, a beginner has lost the first.",
            ),
        ),
        tip,
        f"{tip} Still stop on {outline.transcript.quote(closing)}." if closing else None,
    )


def find_buried_outcome(outline: Outline, wording: Wording) -> Gap | None:
    transcript, key_lines = outline.transcript, find_key_lines(outline)
    evidence = key_lines.evidence
    if evidence is None or not transcript.has_cue(OUTCOME_CUES, evidence):
        return None
    if transcript.get_position(evidence) < MIN_BURIED_POSITION:
        return None
    finding = Finding(
        f"You have a real result, {transcript.quote(evidence)}, "
        f"and {evidence.start} words go by before we hear it.",
        wording.choose(
            "Said first, it earns attention for the rest.",
            "People decide early how closely to listen.",
        ),
        [evidence],
    )
    return build_planned_gap(
        outline,
        finding,
        (wording.choose(*OPENING_STEPS), evidence),
        ("build to {}", key_lines.opening),
        (wording.choose(*CLOSING_STEPS), key_lines.closing),
    )


def find_crowded_evidence(outline: Outline, wording: Wording) -> Gap | None:
    transcript, key_lines = outline.transcript, find_key_lines(outline)
    if key_lines.evidence is None or len(transcript.words) < MIN_CROWDED_WORD_COUNT:
        return None
    finding = Finding(
        f"You have evidence in {transcript.quote(key_lines.evidence)}, "
        f"and it is a single line in a take of {len(transcript.words)} words.",
        wording.choose(
            "Among your other points, a listener can miss it.",
            "Fewer points around it would let it do more.",
        ),
        [key_lines.evidence],
    )
    return build_planned_gap(
        outline,
        finding,
        (wording.choose(*OPENING_STEPS), key_lines.opening),
        ("give {} as your one proof", key_lines.evidence),
        (wording.choose(*CLOSING_STEPS), key_lines.closing),
    )
