import uuid
from functools import partial

import pytest
from sqlalchemy import select

from saywell.community.models import ReportReason
from saywell.database import db
from saywell.errors import AccountDeletedError
from saywell.moderation.models import ActionKind, ModerationAction
from saywell.moderation.service import report_take
from tests.community.requests import (
    create_listener,
    get_audio,
    get_share_status,
    list_feed_ids,
    post_report,
    report_from_new_accounts,
)
from tests.concurrency import run_concurrently


def test_two_reports_leave_the_take_in_the_feed(share):
    report_from_new_accounts(share, 2)
    assert list_feed_ids(create_listener()) == [share["id"]]


def test_third_distinct_report_hides_the_take(share):
    report_from_new_accounts(share, 3)
    assert list_feed_ids(create_listener()) == []


def test_hidden_audio_is_not_served(share):
    report_from_new_accounts(share, 3)
    assert get_audio(create_listener(), share).status_code == 404


def test_owner_sees_that_the_take_is_hidden(client, share):
    report_from_new_accounts(share, 3)
    assert get_share_status(client) == "hidden"


def test_reporter_stops_seeing_the_card_at_once(share):
    reporter = create_listener()
    post_report(reporter, share)
    assert list_feed_ids(reporter) == []


def test_one_account_counts_once(client, share):
    reporter = create_listener()
    for reason in ("abuse", "spam", "other"):
        assert post_report(reporter, share, reason).status_code == 204
    assert get_share_status(client) == "live"


def test_reports_of_deleted_accounts_do_not_count(client, share):
    for _ in range(3):
        reporter = create_listener()
        post_report(reporter, share)
        reporter.delete("/me")
    assert get_share_status(client) == "live"


def test_account_deleted_after_authentication_cannot_report(share):
    with pytest.raises(AccountDeletedError):
        report_take(uuid.uuid4(), uuid.UUID(share["id"]), ReportReason.SPAM)


def test_owner_cannot_report(client, share):
    assert post_report(client, share).json["error"]["code"] == "own_take"


def test_deleted_take_cannot_be_reported(client, share):
    client.delete(f"/takes/{share['takeId']}")
    assert post_report(create_listener(), share).status_code == 404


@pytest.mark.parametrize("reporter_count", [3, 8])
def test_concurrent_reports_hide_the_take_exactly_once(share, reporter_count):
    reporters = [create_listener() for _ in range(reporter_count)]
    run_concurrently([partial(post_report, reporter, share) for reporter in reporters])
    assert db.session.scalars(select(ModerationAction.kind)).all() == [ActionKind.AUTO_HIDE]
