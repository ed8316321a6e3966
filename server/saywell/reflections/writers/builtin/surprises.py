"""Facts about the content of a take that its speaker is unlikely to have noticed."""

from collections import defaultdict
from collections.abc import Iterator

from saywell.prompts.pool import PromptKind
from saywell.reflections.words import split_words
from saywell.reflections.writers.builtin import vocabulary
from saywell.reflections.writers.builtin.cues import CONTRAST_CUES, QUANTITY_CUES, SPEECH_CUES
from saywell.reflections.writers.builtin.findings import Finding, Wording, format_count
from saywell.reflections.writers.builtin.move_copy import GENRE_BY_KIND
from saywell.reflections.writers.builtin.moves import EXPECTED_MOVES, Move
from saywell.reflections.writers.builtin.outline import Outline, get_stem, is_content_word
from saywell.reflections.writers.builtin.transcript import Span

EDGE_FRACTION = 0.18
MIN_THEME_COUNT = 4
MIN_PRONOUN_COUNT = 4
MIN_GROUP_WORD_COUNT = 6
# What the writer says of a move that the prompt's kind did not call for.
FACT_AND_EFFECT_BY_EXTRA_MOVE = {
    Move.ANALOGY: (
        "You reached for a comparison",
        "It lets the listener borrow something they already understand.",
    ),
    Move.COUNTERPOINT: (
        "You made room for another view",
        "Volunteering that makes you easier to trust.",
    ),
    Move.FEELING: (
        "You let a feeling in",
        "It puts a person behind the points.",
    ),
}


def find_surprise(outline: Outline, wording: Wording, used_spans: list[Span]) -> Finding | None:
    """Return a fact whose words no other part of the reflection has quoted."""
    finders = (
        _find_extra_moves,
        _find_callbacks,
        _find_reported_speech,
        _find_contrasts,
        _find_pronoun_shifts,
        _find_group_voice,
        _find_questions,
        _find_figures,
        _find_themes,
    )
    findings = (finding for find in finders for finding in find(outline, wording))
    return next((finding for finding in findings if not finding.overlaps(used_spans)), None)


def _find_extra_moves(outline: Outline, wording: Wording) -> Iterator[Finding]:
    for move, (fact, effect) in FACT_AND_EFFECT_BY_EXTRA_MOVE.items():
        if move in outline.lines and move not in EXPECTED_MOVES[outline.kind]:
            opener = wording.choose(fact, f"{fact} along the way")
            yield Finding(f"{opener}: {outline.quote_move(move)}.", effect, [outline.lines[move]])


def _find_callbacks(outline: Outline, wording: Wording) -> Iterator[Finding]:
    """Yield two-word phrases that occur at both ends of the take and nowhere between."""
    transcript = outline.transcript
    spans_by_phrase = defaultdict(list)
    for index, word in enumerate(transcript.words[:-1]):
        span = Span(index, index + 2)
        phrase = tuple(transcript.get_words(span))
        if word.separator == " " and all(map(is_content_word, phrase)):
            spans_by_phrase[phrase].append(span)
    for spans in spans_by_phrase.values():
        if len(spans) > 1 and (
            transcript.get_position(spans[0]) < EDGE_FRACTION
            and transcript.get_position(spans[1]) > 1 - EDGE_FRACTION
        ):
            quotation = transcript.quote(spans[0])
            yield Finding(
                wording.choose(
                    f"You came full circle: {quotation} is in your opening and again at the close.",
                    f"You began with {quotation}, left it alone, and returned to it at the end.",
                ),
                "Planned or not, an echo like that makes a take feel finished.",
                spans,
            )


def _find_reported_speech(outline: Outline, wording: Wording) -> Iterator[Finding]:
    transcript = outline.transcript
    for cue in transcript.find_cues(SPEECH_CUES):
        line = transcript.find_line(cue)
        if line and line.end > cue.end + 1:
            yield Finding(
                wording.choose(
                    f"Someone else gets a line in your take: {transcript.quote(line)}.",
                    f"You brought in a second voice: {transcript.quote(line)}.",
                ),
                "Hearing what a person said puts the listener in the room.",
                [line],
            )


def _find_pronoun_shifts(outline: Outline, wording: Wording) -> Iterator[Finding]:
    if outline.kind is PromptKind.TELL:
        return
    words = [word.text for word in outline.transcript.words]
    is_addressed = [
        word in vocabulary.SECOND_PERSON_WORDS and words[index + 1 : index + 2] != ["know"]
        for index, word in enumerate(words)
    ]
    middle = len(words) // 2
    opening_self_count = sum(word in vocabulary.FIRST_PERSON_WORDS for word in words[:middle])
    closing_address_count = sum(is_addressed[middle:])
    if not any(is_addressed[:middle]) and (
        min(opening_self_count, closing_address_count) >= MIN_PRONOUN_COUNT
    ):
        yield Finding(
            f"Your {GENRE_BY_KIND[outline.kind]} turns to face the listener. The first half is "
            f"about you, and the second speaks to them {format_count(closing_address_count)}.",
            wording.choose(
                "Your experience becomes theirs to use.",
                "Moving from your story to theirs is how advice gets taken.",
            ),
        )


def _find_group_voice(outline: Outline, wording: Wording) -> Iterator[Finding]:
    words = [word.text for word in outline.transcript.words]
    group_count = sum(word in vocabulary.GROUP_WORDS for word in words)
    if group_count >= MIN_GROUP_WORD_COUNT and vocabulary.FIRST_PERSON_WORDS.isdisjoint(words):
        yield Finding(
            f"You speak for a group {format_count(group_count)}, and never for yourself alone.",
            wording.choose(
                "It sounds generous, and it leaves the listener curious about your own part.",
                "That makes it a shared account, with room for one line that is only yours.",
            ),
        )


def _find_contrasts(outline: Outline, wording: Wording) -> Iterator[Finding]:
    for line in outline.transcript.find_lines(CONTRAST_CUES):
        quotation = outline.transcript.quote(line)
        yield Finding(
            wording.choose(
                f"You set two ideas against each other in one line: {quotation}.",
                f"There is a neat contrast tucked inside: {quotation}.",
            ),
            "Lines built that way are the ones people quote.",
            [line],
        )


def _find_questions(outline: Outline, wording: Wording) -> Iterator[Finding]:
    transcript = outline.transcript
    for line in transcript.list_whole_lines():
        last_word = transcript.words[line.end - 1]
        is_tag = "," in transcript.words[line.end - 2].separator  # As in "…, right?".
        if "?" in last_word.separator and not is_tag:
            yield Finding(
                wording.choose(
                    f"You put a question to your listener: {transcript.quote(line)}.",
                    f"At one point you stopped telling and asked: {transcript.quote(line)}.",
                ),
                "A listener answers in their head, and that keeps them with you.",
                [line],
            )


def _find_figures(outline: Outline, wording: Wording) -> Iterator[Finding]:
    for line in outline.transcript.find_lines(QUANTITY_CUES):
        quotation = outline.transcript.quote(line)
        yield Finding(
            wording.choose(
                f"You put a number on it: {quotation}.",
                f"In passing you gave a figure: {quotation}.",
            ),
            wording.choose(
                "A figure is often the detail that a listener repeats to someone else.",
                "One number like that makes the lines around it easier to believe.",
            ),
            [line],
        )


def _find_themes(outline: Outline, wording: Wording) -> Iterator[Finding]:
    transcript = outline.transcript
    prompt_stems = set(map(get_stem, split_words(outline.prompt_text)))
    for spans in outline.list_recurring_words(MIN_THEME_COUNT):
        word = transcript.get_words(spans[0])
        count = sum(transcript.get_words(span) == word for span in spans)
        if count >= MIN_THEME_COUNT and get_stem(word[0]) not in prompt_stems:
            quotation = transcript.quote(spans[0])
            yield Finding(
                wording.choose(
                    f"The prompt never says {quotation}, and you said it {format_count(count)}.",
                    f"You used {quotation} {format_count(count)}, and it isn't in the prompt.",
                ),
                "It may be what this answer is really about.",
                spans[:1],
            )
