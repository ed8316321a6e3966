"""The built-in writer's coaching of takes that miss no move."""

import pytest

from saywell.reflections.writers.interface import StyleHint
from tests.reflections.helpers import ANSWERS, extend_answer, remove_punctuation, write_reflection

GENERAL_LESSON = (
    "First, sort the laundry by colour. Then check the pockets for paper and coins. "
    "Add the powder to the drawer and choose a cool wash. Hang everything up while it is damp."
)


def write_edited_reflection(name, old_text, new_text, **overrides):
    transcript = ANSWERS[name]["transcript"]
    assert old_text in transcript
    return write_reflection(name, transcript=transcript.replace(old_text, new_text), **overrides)


@pytest.mark.parametrize(
    ("name", "expected_pattern", "expected_tip"),
    [
        ("unanswered_objection", "didn't hear a but after it", "after “Some people say"),
        ("pitch_without_figure", "has no number on it", "“It would save people a lot of time”"),
        ("hinglish_open_ask", "doesn't say when", "Keep “Aap humein ek mauka dijiye"),
        ("self_centered_case", "mention yourself 14 times", "Follow “because I never get"),
        ("complete_story", "you report what was said", "When you reach “He shouted that"),
        ("crowded_lesson", "words like “Then” 7 times", "three stages"),
        ("lesson_without_exercise", "set the learner a task", "After “So remember, clean lens"),
        ("late_turn", "You spend 87 words getting to “Suddenly", "by your third sentence"),
        ("hinglish_result", "42 words go by", "Open on “Teen mahine mein mera paanch kilo"),
    ],
)
def test_tip_addresses_the_refinement(name, expected_pattern, expected_tip):
    reflection = write_reflection(name)

    assert expected_pattern in reflection.pattern
    assert expected_tip in reflection.try_next


@pytest.mark.parametrize(
    ("name", "old_text", "new_text", "unexpected"),
    [
        ("unanswered_objection", "Children need", "But children need", "a but after it"),
        ("pitch_without_figure", "a lot of time", "forty minutes", "no number on it"),
        ("hinglish_open_ask", "Aap humein", "Agle hafte aap humein", "doesn't say when"),
        ("complete_story", "that he had put a", "look for the", "you report"),
        (
            "lesson_without_exercise",
            "step closer.",
            "step closer. Try it.",
            "set the learner a task",
        ),
    ],
)
def test_detail_that_was_given_is_not_called_missing(name, old_text, new_text, unexpected):
    assert unexpected not in write_edited_reflection(name, old_text, new_text).pattern


@pytest.mark.parametrize(
    ("name", "expected"),
    [
        ("unanswered_objection", "didn't hear a but after it"),
        ("pitch_without_figure", "has no number on it"),
        ("hinglish_open_ask", "doesn't say when"),
        ("late_turn", "You spend 87 words"),
        ("crowded_lesson", "in one short lesson"),
    ],
)
def test_refinement_is_found_without_punctuation(name, expected):
    assert expected in write_reflection(name, transcript=remove_punctuation(name)).pattern


def test_need_without_a_number_is_asked_for_its_size():
    transcript = (
        "The problem is the long queue at the canteen. People give up and skip their lunch. "
        "My idea is a form for ordering ahead. Can we try the form on Monday?"
    )

    reflection = write_reflection("complete_pitch", transcript=transcript)

    assert "“The problem is the long queue at the canteen”, with no number" in reflection.pattern


def test_warning_without_a_consequence_is_asked_for_one():
    reflection = write_reflection("crowded_lesson", sequence_number=1)

    assert "what goes wrong otherwise" in reflection.pattern


def test_steps_without_a_worked_case_are_asked_for_one():
    reflection = write_reflection("crowded_lesson", transcript=GENERAL_LESSON)

    assert "After “First, sort the laundry by colour”, say for example" in reflection.try_next


def test_words_after_the_closing_line_are_counted():
    afterthought = "The station has a bookstall and a tea counter near the gate. " * 3
    transcript = extend_answer("complete_case", after=afterthought)

    pattern = write_reflection("complete_case", transcript=transcript).pattern

    assert "“please book the overnight train just this once”, and 48 more words" in pattern


def test_plan_orders_three_of_the_speakers_lines():
    assert write_reflection("complete_case").try_next == (
        "Open on “It cost me 900 rupees and I saved a night in a hotel”, "
        "build to “I really think you should take the overnight train instead”, "
        "and stop on “please book the overnight train just this once”."
    )


def test_concise_plan_keeps_two_lines():
    tip = write_reflection("complete_case", style_hint=StyleHint.CONCISE).try_next

    assert tip.count("“") == 2


def test_reply_to_an_objection_is_chosen_as_the_proof():
    transcript = (
        ANSWERS["complete_case"]["transcript"]
        .replace(" and I saved a night in a hotel", "")
        .replace("But even", "But when I checked, it ran twenty days without delay. Even")
    )

    tip = write_reflection("complete_case", transcript=transcript).try_next

    assert "it ran twenty days without delay” as your one proof" in tip


def test_ask_with_a_deadline_is_praised_for_it():
    reflection = write_edited_reflection("complete_case", "just this once", "this weekend")

    assert "You gave your ask a when" in reflection.worked


def test_hindi_payoff_is_not_said_to_lack_a_number():
    patterns = [write_reflection("hinglish_open_ask", sequence_number=n).pattern for n in (0, 1)]

    assert "no number" not in " ".join(patterns)


def test_hindi_number_counts_as_a_particular():
    transcript = "Sabse pehle dal dho lo. Phir teen katori paani daalo. Uske baad gas band kar do."

    assert "number" not in write_reflection("crowded_lesson", transcript=transcript).pattern


def test_unpunctuated_ask_with_a_day_is_not_called_missing():
    transcript = remove_punctuation("pitch_without_figure").replace(
        "i am looking for a few more clinics to try it with", "give me two clinics starting monday"
    )

    reflection = write_reflection("pitch_without_figure", transcript=transcript)

    assert "turn to the listener" not in reflection.pattern
