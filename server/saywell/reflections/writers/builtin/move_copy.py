"""What the writer says about each rhetorical move.

Suggested openers carry no quotation marks, which are reserved for the speaker's words.
"""

from dataclasses import dataclass

from saywell.prompts.pool import PromptKind
from saywell.reflections.writers.builtin.moves import Move


@dataclass(frozen=True)
class MoveCopy:
    noun: str
    # Completes "You …", in front of a quotation.
    action: str
    benefits: tuple[str, ...]
    # Completes "I didn't hear …".
    absence: str
    costs: tuple[str, ...]
    tips: tuple[str, ...]


GENRE_BY_KIND = {
    PromptKind.PERSUADE: "case",
    PromptKind.ARGUE: "argument",
    PromptKind.TEACH: "lesson",
    PromptKind.PITCH: "pitch",
    PromptKind.TELL: "story",
}

COPY_BY_MOVE = {
    Move.CLAIM: MoveCopy(
        "a position",
        "said where you stand",
        (
            "A listener who knows your position can tell what every other line is for.",
            "That gives the rest of the take something to support.",
        ),
        "a line that says outright what you believe",
        (
            "The listener is left to work out your position from the details.",
            "Without it, good points arrive with nothing to attach to.",
        ),
        (
            "Open with your position in ten words or fewer, then explain it.",
            "Before you record, finish this sentence aloud and make it your first: I believe…",
        ),
    ),
    Move.REASON: MoveCopy(
        "a reason",
        "gave a reason",
        (
            "A reason gives someone who disagrees something to weigh.",
            "Saying why is what turns an opinion into a case.",
        ),
        "a because, or another word that ties a reason to your point",
        (
            "Facts can do a reason's job, but then the listener has to make the link.",
            "The listener is left to work out which of your points is the one that decides it.",
        ),
        (
            "Follow your main point with the word because, and give only your strongest reason.",
            "Imagine a friend asking why after your first sentence. Answer them in your second.",
        ),
    ),
    Move.EXAMPLE: MoveCopy(
        "an example",
        "made it concrete",
        (
            "One case that people can picture stays with them longer than a general point.",
            "That gives the listener something to see as well as something to follow.",
        ),
        "a particular case: one person, one day or one number",
        (
            "General points are easy to agree with and easy to forget.",
            "The listener gets the idea, with no picture to keep it in.",
        ),
        (
            "Add one real case in two sentences: who it was, and what happened.",
            "After your main point, say for example, and name something you saw yourself.",
        ),
    ),
    Move.ASK: MoveCopy(
        "an ask",
        "asked for something",
        (
            "The listener leaves knowing what to do next.",
            "An ask near the end gives agreement somewhere to go.",
        ),
        "a request near the end",
        (
            "Someone could agree with every word and still not know what to do next.",
            "The listener may be won over, with nothing to say yes to.",
        ),
        (
            "End on one small thing the listener can do this week, then stop.",
            "Decide your last line before you record, and make it a request with a day in it.",
        ),
    ),
    Move.COUNTERPOINT: MoveCopy(
        "the other side",
        "gave the other side a hearing",
        (
            "Naming the objection yourself makes your own view easier to trust.",
            "A doubtful listener relaxes once they hear their own thought said aloud.",
        ),
        "a nod to the other side",
        (
            "A listener who disagrees spends the take waiting for their objection.",
            "The strongest objection stays in the listener's head, unanswered.",
        ),
        (
            "Give the best objection one fair sentence, then answer it in one more.",
            "Halfway through, start a line with some people say, and then reply to them.",
        ),
    ),
    Move.CONCLUSION: MoveCopy(
        "a takeaway",
        "drew it together",
        (
            "People tend to keep the last thing they hear, and you chose what that would be.",
            "That tells the listener which part to carry away.",
        ),
        "a closing line that gathers it up",
        (
            "Your last detail becomes the thing people remember, in place of your main point.",
            "The listener has to decide for themselves what mattered most.",
        ),
        (
            "Keep the last ten seconds for your main point, said again in fewer words.",
            "Finish with one sentence that starts: If you remember one thing…",
        ),
    ),
    Move.STEPS: MoveCopy(
        "a first step",
        "showed where to begin",
        (
            "With the steps in order, a beginner always knows where they are.",
            "A clear starting point lets someone follow along as you speak.",
        ),
        "words that set an order, such as first, next and last",
        (
            "A beginner gets all the pieces and has to work out where to start.",
            "Someone new to this has to decide alone which part comes first.",
        ),
        (
            "Say how many steps there are, three at most, then count them off as you go.",
            "Hang the lesson on three words: first, then, finally.",
        ),
    ),
    Move.PITFALL: MoveCopy(
        "a warning",
        "pointed out what to watch for",
        (
            "That is the kind of advice people only get from someone who has done it.",
            "Knowing where it goes wrong saves a beginner their first failure.",
        ),
        "where a beginner tends to go wrong",
        (
            "The learner knows the way when all goes well, and no more than that.",
            "That is often the part they can't find out alone.",
        ),
        (
            "Name the mistake you made when you were learning this, and how to spot it.",
            "Add one sentence that starts: The usual mistake is…",
        ),
    ),
    Move.NEED: MoveCopy(
        "the need",
        "named the need",
        (
            "People listen differently to an idea once they feel the problem.",
            "That gives the listener a reason to want what you are offering.",
        ),
        "the need that this meets",
        (
            "The listener hears what is on offer before they have a reason to want it.",
            "An answer sounds more valuable once its question has been asked.",
        ),
        (
            "Spend your first two sentences on what the listener is missing today.",
            "Open with one person and what they need, and only then bring in your offer.",
        ),
    ),
    Move.OFFER: MoveCopy(
        "the offer",
        "put the offer plainly",
        (
            "A listener could repeat that to someone who wasn't in the room.",
            "Nobody has to guess what is being proposed.",
        ),
        "one line that says what you are offering",
        (
            "A listener would find it hard to pass the idea on.",
            "The listener has to assemble the offer from its parts.",
        ),
        (
            "Say what it is and who it is for in one sentence, within your first twenty seconds.",
            "Give the offer a sentence of its own that starts: My idea is…",
        ),
    ),
    Move.BENEFIT: MoveCopy(
        "the payoff",
        "spelled out the payoff",
        (
            "That answers the question every listener has: what is in it for me?",
            "People say yes to what changes for them, and you told them.",
        ),
        "what gets better for the listener",
        (
            "They learn what it is and have to work out why it matters to them.",
            "A description informs people, and a payoff is what moves them.",
        ),
        (
            "After the offer, add one line that starts: Which means you…",
            "Put one number on the payoff: minutes saved, money kept or people helped.",
        ),
    ),
    Move.SETTING: MoveCopy(
        "a setting",
        "set the scene",
        (
            "A time or a place lets the listener step into the story with you.",
            "That tells people a story is coming, and they settle in for it.",
        ),
        "an opening that puts us in one time and place",
        (
            "The listener follows what happens without knowing where to picture it.",
            "The listener has no scene to picture while you talk.",
        ),
        (
            "Start with when, where and who was there, all in one sentence.",
            "Pick one day, and open with where you were standing.",
        ),
    ),
    Move.TURN: MoveCopy(
        "a turn",
        "marked the turn",
        (
            "The moment when something changes is what keeps people listening.",
            "From there the listener wants to know how it comes out.",
        ),
        "a but or a suddenly to mark where things change",
        (
            "With no signal, the moment that matters can slip by like any other.",
            "Without a turn, a story can sound like a list of what happened.",
        ),
        (
            "Find the second when things changed. Pause before it, and start with: But then…",
            "Say what you expected to happen, and then what happened in its place.",
        ),
    ),
    Move.FEELING: MoveCopy(
        "a feeling",
        "let us in on how it felt",
        (
            "That tells the listener what was at stake for you.",
            "People follow events, and they remember how it felt.",
        ),
        "how it felt at the time",
        (
            "The listener sees what happened and has to guess what it was like for you.",
            "The events are there, and the stakes are left to the imagination.",
        ),
        (
            "At the biggest moment, add one line on what you felt or thought right then.",
            "Stop the action once, and say what your hands or your stomach were doing.",
        ),
    ),
    Move.ENDING: MoveCopy(
        "an ending",
        "said where it left you",
        (
            "That tells the listener why this story was worth telling.",
            "The story arrives somewhere, and the listener can feel it close.",
        ),
        "what the story left you with",
        (
            "The events finish, and the listener is still waiting for why they mattered.",
            "It stops more than it ends, so the meaning is left to the listener.",
        ),
        (
            "Close with one sentence that starts: Since then…",
            "Choose your last line first: the one thing you do or see differently now.",
        ),
    ),
}
