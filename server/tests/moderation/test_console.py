import re

import pytest
from sqlalchemy import select

from saywell.database import db
from saywell.moderation import console as console_module
from saywell.moderation.models import ModerationAction
from saywell.reflections.models import ReflectionReport
from tests.community.requests import (
    create_listener,
    get_audio,
    get_share_status,
    list_feed_ids,
    post_report,
    report_from_new_accounts,
    share_take,
)
from tests.moderation.factories import create_cloud_reflection
from tests.moderation.requests import EMAIL, post_decision, post_form
from tests.takes.requests import create_paid_client

LIST_PATHS = ["/console/", "/console/hidden", "/console/reflections", "/console/activity"]


def list_card_ids(console, path="/console/"):
    return re.findall(r"/console/takes/([\w-]+)/audio", console.get(path).text)


def get_console_audio(console, share):
    return console.get(f"/console/takes/{share['id']}/audio")


@pytest.fixture
def hidden_share(share):
    report_from_new_accounts(share, 3)
    return share


@pytest.fixture
def reflection_report(client, user):
    reflection = create_cloud_reflection(user, worked="You said <b>this</b> well.")
    client.post(f"/reflections/{reflection.id}/reports", json={"reason": "offensive"})
    return db.session.scalars(select(ReflectionReport)).one()


def test_queue_lists_reported_takes_most_reported_first(console, client):
    reported_once, reported_twice, _unreported = (share_take(client) for _ in range(3))
    report_from_new_accounts(reported_once, 1)
    report_from_new_accounts(reported_twice, 2)
    assert list_card_ids(console) == [reported_twice["id"], reported_once["id"]]


def test_card_counts_each_reason(console, share):
    for reason in ("spam", "personal_info", "spam"):
        post_report(create_listener(), share, reason)
    page = console.get("/console/").text
    assert "Spam ×2" in page
    assert "Personal information ×1" in page


def test_queue_is_paginated(console, client, hidden_share, monkeypatch):
    monkeypatch.setattr(console_module, "PAGE_SIZE", 1)
    second_share = share_take(client)
    report_from_new_accounts(second_share, 1)
    assert list_card_ids(console, "/console/?page=2") == [second_share["id"]]


@pytest.mark.parametrize("page", ["0", "-1", "two", "9" * 30])
def test_invalid_page_number_shows_a_page(console, page):
    assert console.get(f"/console/?page={page}").status_code == 200


@pytest.mark.parametrize("path", LIST_PATHS)
def test_page_does_not_identify_the_owner(console, user, hidden_share, reflection_report, path):
    response = console.get(path)
    assert response.status_code == 200
    for identifier in (str(user.id), user.auth_subject, hidden_share["takeId"]):
        assert identifier not in response.text


def test_moderator_hears_a_hidden_take(console, hidden_share):
    assert get_console_audio(console, hidden_share).mimetype == "audio/mp4"


def test_unshared_take_is_neither_listed_nor_audible(console):
    client = create_paid_client()
    share = share_take(client, purpose="cloud")
    report_from_new_accounts(share, 3)
    client.delete("/public-takes")
    assert list_card_ids(console) == list_card_ids(console, "/console/hidden") == []
    assert get_console_audio(console, share).status_code == 404


def test_restore_returns_the_take_to_the_feed(console, hidden_share):
    post_decision(console, hidden_share, "restore")
    assert list_feed_ids(create_listener()) == [hidden_share["id"]]


def test_restore_never_republishes_an_unshared_take(console, client, hidden_share):
    client.delete("/public-takes")
    post_decision(console, hidden_share, "restore")
    assert list_feed_ids(create_listener()) == []


@pytest.mark.parametrize(("new_report_count", "expected"), [(2, "live"), (3, "hidden")])
def test_only_new_reports_count_after_a_restore(
    console, client, hidden_share, new_report_count, expected
):
    post_decision(console, hidden_share, "restore")
    report_from_new_accounts(hidden_share, new_report_count)
    assert get_share_status(client) == expected


def test_hide_moves_the_take_from_the_queue_to_the_hidden_list(console, share):
    report_from_new_accounts(share, 1)
    post_decision(console, share, "hide")
    assert list_card_ids(console) == []
    assert list_card_ids(console, "/console/hidden") == [share["id"]]


def test_remove_deletes_the_audio(console, hidden_share, audio_store):
    post_decision(console, hidden_share, "remove")
    assert audio_store.objects == {}


def test_removed_cloud_audio_is_not_served(console):
    share = share_take(create_paid_client(), purpose="cloud")
    post_decision(console, share, "remove")
    assert get_audio(create_listener(), share).status_code == 404


def test_removed_take_cannot_be_restored(console, client, hidden_share):
    post_decision(console, hidden_share, "remove")
    post_decision(console, hidden_share, "restore")
    assert get_share_status(client) == "removed"


def test_decision_on_a_deleted_take_is_explained(console, client, hidden_share):
    client.delete(f"/takes/{hidden_share['takeId']}")
    response = post_decision(console, hidden_share, "restore")
    assert "already been deleted" in console.get(response.location).text


def test_decision_returns_to_the_list_it_came_from(console, hidden_share):
    response = post_decision(console, hidden_share, "restore", origin="console.show_hidden_takes")
    assert response.location == "/console/hidden"


def test_unknown_decision_is_refused(console, hidden_share):
    assert post_decision(console, hidden_share, "promote").status_code == 400


def test_decision_needs_a_csrf_token(console, client, hidden_share):
    console.post(f"/console/takes/{hidden_share['id']}/decision", data={"decision": "restore"})
    assert get_share_status(client) == "hidden"


def test_audit_log_records_who_did_what(console, moderator, hidden_share):
    for decision in ("restore", "restore", "hide", "remove"):
        post_decision(console, hidden_share, decision)
    actions = db.session.scalars(select(ModerationAction).order_by(ModerationAction.created_at))
    assert [(action.kind, action.moderator_id) for action in actions] == [
        ("auto_hide", None),
        *((kind, moderator.id) for kind in ("restore", "keep", "hide", "remove")),
    ]


def test_activity_page_names_the_moderator(console, hidden_share):
    post_decision(console, hidden_share, "restore")
    assert EMAIL in console.get("/console/activity").text.partition("<main")[2]


@pytest.mark.usefixtures("reflection_report")
def test_reported_reflection_is_shown_escaped(console):
    assert "You said &lt;b&gt;this&lt;/b&gt; well." in console.get("/console/reflections").text


def test_reviewed_reflection_leaves_the_list(console, reflection_report):
    post_form(console, f"/console/reflection-reports/{reflection_report.id}/review")
    assert "No reflections are waiting." in console.get("/console/reflections").text
