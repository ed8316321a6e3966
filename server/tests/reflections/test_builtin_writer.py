import re
from dataclasses import astuple
from itertools import product

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from saywell.prompts.pool import PromptKind
from saywell.reflections.tone import find_violation
from saywell.reflections.writers.builtin.implicit_cues import IMPLICIT_CUES_BY_MOVE
from saywell.reflections.writers.builtin.move_copy import GAP_COPY_BY_MOVE
from saywell.reflections.writers.builtin.writer import MAX_PART_LENGTH
from saywell.reflections.writers.interface import Observation, ObservationRole, StyleHint
from tests.reflections.helpers import ANSWERS, extend_answer, remove_punctuation, write_reflection

SPOKEN_TOKENS = sorted({token for a in ANSWERS.values() for token in a["transcript"].split()})
ODD_TOKENS = [
    "um,",
    "uh",
    "wow!",
    '"no"',
    "“yes”",
    "'cause",
    "dogs'",
    "5%",
    "8/10",
    "😀",
    "|",
    "\n",
]


@pytest.mark.parametrize(
    ("name", "expected"),
    [
        ("complete_case", "a position, a reason, an example and an ask"),
        ("complete_argument", "an example, the other side and a takeaway"),
        ("complete_pitch", "the need, the offer, the payoff and an ask"),
        ("complete_story", "a setting, a turn, a feeling and an ending"),
        ("lesson_without_recap", "what to watch for: “the biggest mistake"),
        ("hinglish_argument", "“isliye main bolunga ki change karna wise hai”"),
        ("devanagari_story", "“उस दिन से मैं हर सवाल पूछता हूँ”"),
    ],
)
def test_strength_names_the_structure_of_the_prompt_kind(name, expected):
    assert expected in write_reflection(name).worked.lower()


@pytest.mark.parametrize("name", ["complete_case", "complete_pitch", "complete_story"])
def test_unpunctuated_transcript_yields_the_same_structure(name):
    def get_summary(reflection):
        return re.search(r"Your \w+ has [^.]+", reflection.worked)[0]

    unpunctuated = write_reflection(name, transcript=remove_punctuation(name))

    assert get_summary(unpunctuated) == get_summary(write_reflection(name))


@pytest.mark.parametrize(
    ("name", "expected_pattern", "expected_tip"),
    [
        ("late_position", "“I believe attitude matters more than skill”", "Open on “I believe"),
        ("argument_without_reason", "didn't hear a because", "after “I think it is worth it”"),
        ("lesson_without_steps", "words that set an order", "how many steps"),
        ("case_without_ask", "turn to the listener", "one small thing the listener can do"),
        ("argument_without_position", "words that take a side", "Open with your position"),
        ("one_sided_argument", "the other side", "best objection"),
        ("pitch_without_need", "a problem or a wish", "what the listener is missing"),
        ("story_without_feeling", "name a feeling", "what you felt"),
        ("self_introduction", "yourself 11 times, and your listener not at all", "For you…"),
        ("unsignposted_case", "You open with “Cooking is one of those skills", "last sentence"),
        ("trailing_case", "“that's about it”", "Choose your last sentence"),
        ("chained_story", "“and then” five times", "Swap two of those links"),
    ],
)
def test_tip_addresses_the_pattern(name, expected_pattern, expected_tip):
    reflection = write_reflection(name)

    assert expected_pattern in reflection.pattern
    assert expected_tip in reflection.try_next


@pytest.mark.parametrize(
    ("before", "expected"),
    [
        ("That's a good question.", "“That's a good question”"),
        ("Maybe, I guess, maybe.", "three times, with words like “maybe” and “I guess”"),
        ("Things and stuff, things, things.", "“Things” and “stuff” come up four times"),
    ],
)
def test_habit_is_quoted(before, expected):
    transcript = extend_answer("complete_case", before)

    assert expected in write_reflection("complete_case", transcript=transcript).pattern


def test_opening_that_uses_the_prompt_is_credited():
    assert "met the prompt" in write_reflection("complete_case").worked


def test_answer_to_a_different_prompt_is_noticed():
    reflection = write_reflection(
        "lesson_without_steps", prompt_text="Teach a child to swim underwater."
    )

    assert "the prompt's own subject goes unnamed" in reflection.pattern


def test_hindi_answer_to_an_english_prompt_is_not_called_off_topic():
    reflection = write_reflection(
        "devanagari_story", prompt_kind=PromptKind.TEACH, prompt_text="Teach a child school maths."
    )

    assert "prompt" not in reflection.pattern


def test_implied_move_is_not_called_missing():
    transcript = extend_answer("argument_without_reason", after="That means the cost is small.")

    assert (
        "because" not in write_reflection("argument_without_reason", transcript=transcript).pattern
    )


@pytest.mark.parametrize(
    "name",
    [
        "conversational_case",
        "conversational_pitch",
        "conversational_story",
        "hinglish_pitch",
        "unsignposted_case",
        "unsignposted_argument",
        "unsignposted_lesson",
        "unsignposted_pitch",
        "explanation",
    ],
)
def test_complete_answer_without_signposts_is_not_told_a_part_is_missing(name):
    pattern = write_reflection(name).pattern

    assert [move for move, copy in GAP_COPY_BY_MOVE.items() if copy.absence in pattern] == []


def test_every_move_that_can_be_called_missing_has_copy():
    assert GAP_COPY_BY_MOVE.keys() == IMPLICIT_CUES_BY_MOVE.keys()


def test_speech_of_an_object_is_not_a_second_voice():
    transcript = extend_answer("lesson_without_steps", after="The button said continue to pay.")

    assert "button" not in write_reflection("lesson_without_steps", transcript=transcript).surprise


@pytest.mark.parametrize("note_length", [60, 120, 200])
def test_every_part_fits_a_phone_card(note_length):
    observations = [Observation("pace", role, "x" * note_length) for role in ObservationRole]

    part_lengths = [
        len(part)
        for name, sequence_number in product(ANSWERS, range(4))
        for part in astuple(
            write_reflection(name, observations=observations, sequence_number=sequence_number)
        )
    ]

    assert max(part_lengths) <= MAX_PART_LENGTH


def test_concession_is_not_taken_for_the_position():
    assert "enjoy some of it" not in write_reflection("case_with_concession").worked


def test_line_criticised_as_late_is_not_also_praised():
    assert "I believe attitude" not in write_reflection("late_position").worked


@pytest.mark.parametrize(("opening", "is_quoted"), [("We pack", True), ("Uh, um, we pack", False)])
def test_long_sentence_is_quoted_only_from_a_fluent_opening(opening, is_quoted):
    sentence = f"{opening} the bags early, and we go{' past one farm after another' * 7}."
    transcript = extend_answer("unsignposted_lesson", after=sentence)

    pattern = write_reflection("unsignposted_lesson", transcript=transcript).pattern

    assert ("runs a long way" in pattern) is is_quoted


def test_quotation_does_not_start_in_the_middle_of_a_clause():
    opening = "Members, you know, are tired of the long wait for boards."
    transcript = extend_answer("pitch_without_need", opening)

    assert "tired of" not in write_reflection("pitch_without_need", transcript=transcript).worked


def test_line_with_filled_pauses_is_not_quoted():
    transcript = ANSWERS["argument_without_reason"]["transcript"].replace(
        "is worth", "is, uh, worth"
    )

    assert "uh" not in write_reflection("argument_without_reason", transcript=transcript).worked


@pytest.mark.parametrize(
    ("name", "expected"),
    [
        ("complete_case", "another view"),
        ("lesson_without_recap", "“Think of it like a scooter that you can sit on”"),
        ("devanagari_story", "“मेरे दोस्त ने कहा कि पूछने से कोई छोटा नहीं होता”"),
        ("complete_argument", "“But easy is not the same as good”"),
        ("pitch_without_figure", "“We tested it at Doctor Rao's clinic with 60 patients”"),
        ("chained_story", "for a group 12 times"),
        ("lesson_without_steps", "“money”, and you said it four times"),
    ],
)
def test_surprise_is_a_fact_about_the_content(name, expected):
    assert expected in write_reflection(name).surprise


def test_word_from_the_prompt_is_not_called_the_speakers_own():
    transcript = ANSWERS["lesson_without_steps"]["transcript"].replace("money", "coach")

    reflection = write_reflection(
        "lesson_without_steps", transcript=transcript, prompt_text="Coach a student on budgets."
    )

    assert "coach" not in reflection.surprise


def test_phrase_at_both_ends_is_a_callback():
    transcript = extend_answer("argument_without_reason", "Blue marble.", "Blue marble.")

    assert "full circle" in write_reflection("late_position", transcript=transcript).surprise


@pytest.mark.parametrize("name", ANSWERS)
def test_concise_reflection_is_shorter(name):
    def get_length(style_hint):
        return len("".join(astuple(write_reflection(name, style_hint=style_hint))))

    assert get_length(StyleHint.CONCISE) < get_length(StyleHint.DEFAULT)


@pytest.mark.parametrize(
    ("note", "is_kept"),
    [
        ("You paused after “waterfalls outside the window”.", True),
        ("You asked with “please book the overnight train”.", False),
        ("You paused after “words never spoken”.", False),
        ("Your pace was 9/10.", False),
    ],
)
def test_device_note_is_kept_unless_repeated_or_unsound(note, is_kept):
    observations = [Observation("pause", ObservationRole.WORKED, note)]

    assert (note in write_reflection("complete_case", observations=observations).worked) is is_kept


@settings(max_examples=200, deadline=None, derandomize=True)
@given(
    name=st.sampled_from(sorted(ANSWERS)),
    insertions=st.lists(
        st.tuples(
            st.integers(0, 150), st.sampled_from(SPOKEN_TOKENS) | st.sampled_from(ODD_TOKENS)
        ),
        max_size=30,
    ),
    is_punctuated=st.booleans(),
    prompt_kind=st.sampled_from(PromptKind),
    style_hint=st.sampled_from(StyleHint),
    sequence_number=st.integers(0, 5),
)
def test_every_part_obeys_the_tone_rules_and_quotes_exactly(
    name, insertions, is_punctuated, **options
):
    tokens = (ANSWERS[name]["transcript"] if is_punctuated else remove_punctuation(name)).split()
    for index, token in insertions:
        tokens.insert(index, token)
    transcript = " ".join(tokens)

    for part in astuple(write_reflection(name, transcript=transcript, **options)):
        assert find_violation(part, transcript) is None
        assert all(quote in " ".join(transcript.split()) for quote in re.findall("“(.*?)”", part))
