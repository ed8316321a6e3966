"""What the writer says about each rhetorical move.

Suggested openers carry no quotation marks, which are reserved for the speaker's words.
"""

from dataclasses import dataclass

from saywell.prompts.pool import PromptKind
from saywell.reflections.writers.builtin.moves import Move


@dataclass(frozen=True)
class StrengthCopy:
    noun: str
    # Completes "You …", in front of a quotation.
    action: str
    benefits: tuple[str, ...]


@dataclass(frozen=True)
class GapCopy:
    # Completes "I didn't hear …". It names the wording, since the move itself may be implied.
    absence: str
    # Each stays true when the move is implied.
    costs: tuple[str, ...]
    tips: tuple[str, ...]


GENRE_BY_KIND = {
    PromptKind.PERSUADE: "case",
    PromptKind.ARGUE: "argument",
    PromptKind.TEACH: "lesson",
    PromptKind.PITCH: "pitch",
    PromptKind.TELL: "story",
}

STRENGTH_COPY_BY_MOVE = {
    Move.CLAIM: StrengthCopy(
        "a position",
        "said where you stand",
        ("It gives every other line a job.", "The rest has something to support."),
    ),
    Move.REASON: StrengthCopy(
        "a reason",
        "gave a reason",
        ("A doubter has something to weigh.", "That turns an opinion into a case."),
    ),
    Move.EXAMPLE: StrengthCopy(
        "an example",
        "made it concrete",
        ("People keep what they can picture.", "It gives us something to see."),
    ),
    Move.ASK: StrengthCopy(
        "an ask",
        "asked for something",
        ("The next step is clear.", "Agreement has somewhere to go."),
    ),
    Move.COUNTERPOINT: StrengthCopy(
        "the other side",
        "gave the other side a hearing",
        ("That makes you easier to trust.", "A doubter feels heard."),
    ),
    Move.CONCLUSION: StrengthCopy(
        "a takeaway",
        "drew it together",
        ("You chose what we remember.", "It is clear what to carry away."),
    ),
    Move.STEPS: StrengthCopy(
        "a first step",
        "showed where to begin",
        ("A beginner can start right there.", "Someone could follow along."),
    ),
    Move.PITFALL: StrengthCopy(
        "a warning",
        "pointed out what to watch for",
        ("That is advice from experience.", "It saves a beginner one failure."),
    ),
    Move.NEED: StrengthCopy(
        "the need",
        "named the need",
        ("A felt problem makes people listen.", "It gives us a reason to care."),
    ),
    Move.OFFER: StrengthCopy(
        "the offer",
        "put the offer plainly",
        ("A listener could pass that on.", "Nobody has to guess what it is."),
    ),
    Move.BENEFIT: StrengthCopy(
        "the payoff",
        "spelled out the payoff",
        ("It says what is in it for us.", "People say yes to what changes."),
    ),
    Move.SETTING: StrengthCopy(
        "a setting",
        "set the scene",
        ("A listener can step in with you.", "It tells us a story is coming."),
    ),
    Move.TURN: StrengthCopy(
        "a turn",
        "marked the turn",
        ("A change keeps people listening.", "The listener wants to hear the rest."),
    ),
    Move.FEELING: StrengthCopy(
        "a feeling",
        "let us in on how it felt",
        ("It shows what was at stake.", "Feelings are what people remember."),
    ),
    Move.ENDING: StrengthCopy(
        "an ending",
        "said where it left you",
        ("It shows why the story matters.", "The story arrives somewhere."),
    ),
}

# One entry for each move in `IMPLICIT_CUES_BY_MOVE`.
GAP_COPY_BY_MOVE = {
    Move.CLAIM: GapCopy(
        "words that take a side, such as I think or the best",
        (
            "Even when your side shows, saying it outright saves a listener the work.",
            "A listener may sense where you stand, and one plain line makes them sure.",
        ),
        (
            "Open with your position in ten words or fewer, then explain it.",
            "Before you record, finish this sentence aloud and make it your first: I believe…",
        ),
    ),
    Move.REASON: GapCopy(
        "a because after your position",
        (
            "Your points may well be reasons, and that word shows which one decides it.",
            "Facts can do a reason's job, and that word makes the link for the listener.",
        ),
        (
            "Follow your main point with the word because, and your strongest reason.",
            "Imagine a friend asking why after your first sentence. Answer in your second.",
        ),
    ),
    Move.EXAMPLE: GapCopy(
        "a particular person, day or number",
        (
            "General points are easy to agree with and easy to forget.",
            "The listener gets the idea, with no picture to keep it in.",
        ),
        (
            "Add one real case in two sentences: who it was, and what happened.",
            "Say for example, and name something you saw yourself.",
        ),
    ),
    Move.ASK: GapCopy(
        "you turn to the listener near the end",
        (
            "Someone could agree and still not know what to do next.",
            "They may be won over, with nothing to say yes to.",
        ),
        (
            "End on one small thing the listener can do this week, then stop.",
            "Decide your last line before you record, and make it a request with a day in it.",
        ),
    ),
    Move.COUNTERPOINT: GapCopy(
        "a but or an although to bring in the other side",
        (
            "Even a fair nod to it can slip past without that signal.",
            "Someone who disagrees listens for that word, to know they were heard.",
        ),
        (
            "Give the best objection one fair sentence, then answer it in one more.",
            "Halfway through, start a line with some people say, and then reply to them.",
        ),
    ),
    Move.STEPS: GapCopy(
        "words that set an order, such as first, next and last",
        (
            "Even when the order is there, those words help a beginner keep count.",
            "They tell someone new to this how far along they are.",
        ),
        (
            "Say how many steps there are, three at most, then count them off as you go.",
            "Hang the lesson on three words: first, then, finally.",
        ),
    ),
    Move.NEED: GapCopy(
        "a problem or a wish named outright",
        (
            "A listener may infer it, and hearing it named makes them want the answer.",
            "Even an obvious need lands harder when it is said.",
        ),
        (
            "Before the offer, say in one line what the listener is missing today.",
            "Open with one person and what they need, and only then bring in your offer.",
        ),
    ),
    Move.BENEFIT: GapCopy(
        "words for what gets better, such as saves, faster or you can",
        (
            "A listener may work it out, and hearing it said is what moves them.",
            "Even an obvious payoff lands harder when it is said.",
        ),
        (
            "After the offer, add one line that starts: Which means you…",
            "Put one number on the payoff: minutes saved, money kept or people helped.",
        ),
    ),
    Move.FEELING: GapCopy(
        "you name a feeling",
        (
            "The events may show it, and one plain line brings a listener closer.",
            "A listener can guess it from the events, and likes to hear it from you.",
        ),
        (
            "At the biggest moment, add one line on what you felt or thought right then.",
            "Stop the action once, and say what your hands or your stomach were doing.",
        ),
    ),
}
