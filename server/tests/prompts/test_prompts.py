from collections import Counter

import pytest

from saywell.prompts.pool import PROMPTS, PromptKind


def test_pool_has_73_prompts_of_each_kind():
    assert Counter(prompt.kind for prompt in PROMPTS) == dict.fromkeys(PromptKind, 73)


def test_ids_are_unique():
    assert len({prompt.id for prompt in PROMPTS}) == len(PROMPTS)


def test_texts_are_unique():
    assert len({prompt.text for prompt in PROMPTS}) == len(PROMPTS)


def test_texts_fit_the_prompt_card():
    assert max(len(prompt.text) for prompt in PROMPTS) <= 90


def test_consecutive_days_differ_in_kind_across_the_wrap():
    assert all(prompt.kind != PROMPTS[index - 1].kind for index, prompt in enumerate(PROMPTS))


@pytest.mark.parametrize(
    ("date", "expected_id"),
    [
        ("1970-01-01", "p001"),
        ("1970-12-31", "p365"),
        ("1971-01-01", "p001"),
        ("1969-12-31", "p365"),
    ],
)
def test_index_is_the_day_number_modulo_the_pool_size(client, date, expected_id):
    assert client.get(f"/prompts/today?date={date}").json["id"] == expected_id


def test_prompt_carries_its_text_kind_and_date(client):
    assert client.get("/prompts/today?date=2027-01-11").json == {
        "id": "p025",
        "text": "Convince a friend to spend one Sunday without their phone.",
        "kind": "persuade",
        "date": "2027-01-11",
    }


@pytest.mark.parametrize("query", ["", "date=2027-02-30", "date=tomorrow"])
def test_missing_or_invalid_date_is_refused(client, query):
    assert "date" in client.get(f"/prompts/today?{query}").json["error"]["fields"]
