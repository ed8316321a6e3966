"""The rhetorical moves that each kind of prompt calls for."""

import enum

from saywell.prompts.pool import PromptKind


class Move(enum.Enum):
    CLAIM = enum.auto()
    REASON = enum.auto()
    EXAMPLE = enum.auto()
    ASK = enum.auto()
    COUNTERPOINT = enum.auto()
    CONCLUSION = enum.auto()
    STEPS = enum.auto()
    ANALOGY = enum.auto()
    PITFALL = enum.auto()
    NEED = enum.auto()
    OFFER = enum.auto()
    BENEFIT = enum.auto()
    SETTING = enum.auto()
    TURN = enum.auto()
    FEELING = enum.auto()
    ENDING = enum.auto()


# In the order in which a listener expects them.
EXPECTED_MOVES = {
    PromptKind.PERSUADE: (Move.CLAIM, Move.REASON, Move.EXAMPLE, Move.ASK),
    PromptKind.ARGUE: (Move.CLAIM, Move.REASON, Move.EXAMPLE, Move.COUNTERPOINT, Move.CONCLUSION),
    PromptKind.TEACH: (Move.STEPS, Move.EXAMPLE, Move.PITFALL, Move.CONCLUSION),
    PromptKind.PITCH: (Move.NEED, Move.OFFER, Move.BENEFIT, Move.ASK),
    PromptKind.TELL: (Move.SETTING, Move.TURN, Move.FEELING, Move.ENDING),
}
