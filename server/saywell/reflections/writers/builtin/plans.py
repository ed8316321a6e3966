"""The lines that carry a take, and tips that arrange them into a plan for the next attempt."""

from dataclasses import dataclass

from saywell.prompts.pool import PromptKind
from saywell.reflections.writers.builtin.cues import OUTCOME_CUES, QUANTITY_CUES
from saywell.reflections.writers.builtin.findings import Finding, Gap
from saywell.reflections.writers.builtin.moves import Move
from saywell.reflections.writers.builtin.outline import Outline
from saywell.reflections.writers.builtin.transcript import Span

# Two quotations of this many characters fit one part, with the words around them.
MAX_PLAN_QUOTATION_LENGTH = 95
# A line that starts within this many words of a move's start is taken to develop that move.
PASSAGE_WORD_COUNT = 45
# Alternative templates for the first and last steps of a plan.
OPENING_STEPS = ("open on {}", "start with {}")
CLOSING_STEPS = ("stop on {}", "finish with {}")
# The moves that can open, support and close each kind of take, each in order of preference.
KEY_MOVES_BY_KIND = {
    PromptKind.PERSUADE: ((Move.CLAIM,), (Move.EXAMPLE, Move.REASON), (Move.ASK,)),
    PromptKind.ARGUE: ((Move.CLAIM,), (Move.EXAMPLE, Move.REASON), (Move.CONCLUSION,)),
    PromptKind.TEACH: ((Move.STEPS,), (Move.PITFALL, Move.EXAMPLE), (Move.CONCLUSION,)),
    PromptKind.PITCH: ((Move.OFFER, Move.NEED), (Move.BENEFIT,), (Move.ASK,)),
    PromptKind.TELL: ((Move.SETTING,), (Move.TURN,), (Move.ENDING,)),
}


@dataclass(frozen=True)
class KeyLines:
    opening: Span | None
    support: Span | None
    closing: Span | None
    # The line whose quantity best backs the point. Stories and lessons have none.
    evidence: Span | None


def find_key_lines(outline: Outline) -> KeyLines:
    lines = {
        move: line
        for move, line in outline.lines.items()
        if outline.transcript.is_self_contained(line)
    }
    opening, support, closing = (
        next((lines[move] for move in moves if move in lines), None)
        for moves in KEY_MOVES_BY_KIND[outline.kind]
    )
    # A quantity after the closing line's start belongs to the ask or the takeaway.
    ending = Span(closing.start, len(outline.transcript.words)) if closing else None
    excluded_spans = [opening, ending, outline.lines.get(Move.COUNTERPOINT)]
    evidence = _find_evidence(outline, [*filter(None, excluded_spans)])
    return KeyLines(opening, evidence or support, closing, evidence)


def build_planned_gap(
    outline: Outline, finding: Finding, *steps: tuple[str, Span | None]
) -> Gap | None:
    """Return a gap whose tip joins `steps`, or None when it cannot quote the line of `finding`.

    Each step is a template and the line that fills its `{}`. The short tip keeps two steps.
    """
    clause_by_line = {
        line: template.format(outline.transcript.quote(line))
        for template, line in steps
        if line and len(outline.transcript.quote(line)) <= MAX_PLAN_QUOTATION_LENGTH
    }
    if finding.spans[0] not in clause_by_line:
        return None
    clauses = [*clause_by_line.values()]
    return Gap(finding, _join_clauses(clauses[:2]), _join_clauses(clauses))


def _join_clauses(clauses: list[str]) -> str:
    *leading_clauses, last_clause = clauses
    sentence = ", ".join([*leading_clauses, f"and {last_clause}"] if leading_clauses else clauses)
    return f"{sentence[0].upper()}{sentence[1:]}."


def _find_evidence(outline: Outline, excluded_spans: list[Span]) -> Span | None:
    """Return a line with a quantity: an outcome, a reply to an objection or part of an example."""
    if outline.kind in (PromptKind.TELL, PromptKind.TEACH):
        return None
    transcript = outline.transcript
    lines = [
        line
        for line in map(transcript.widen_to_statement, transcript.find_lines(QUANTITY_CUES))
        if transcript.has_cue(QUANTITY_CUES, line)
        and not any(map(line.overlaps, excluded_spans))
        and len(transcript.quote(line)) <= MAX_PLAN_QUOTATION_LENGTH
    ]

    def is_in_passage(line: Span, move: Move) -> bool:
        move_line = outline.lines.get(move)
        return move_line is not None and 0 <= line.start - move_line.start < PASSAGE_WORD_COUNT

    def rank_line(line: Span) -> tuple[bool, bool, bool]:
        return (
            transcript.has_cue(OUTCOME_CUES, line),
            is_in_passage(line, Move.COUNTERPOINT),
            is_in_passage(line, Move.EXAMPLE),
        )

    best_line = max(lines, key=rank_line, default=None)
    # Among several unranked quantities, the choice would be arbitrary.
    return best_line if best_line and (any(rank_line(best_line)) or len(lines) == 1) else None
