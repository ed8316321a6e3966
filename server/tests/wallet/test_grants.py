from datetime import UTC, date, datetime

import pytest
import time_machine

from saywell.accounts.models import ReflectionMode, Tier
from saywell.database import db
from saywell.wallet import service
from tests.concurrency import run_concurrently
from tests.factories import create_user

NEXT_MONTH = datetime(2031, 1, 1, tzinfo=UTC)


@pytest.fixture(autouse=True)
def clock():
    with time_machine.travel(datetime(2030, 12, 31, 23, 0, tzinfo=UTC)) as traveller:
        yield traveller


def get_balance(user):
    return service.read_wallet(user.id).balance


def change_tier(user, tier, plan_expires_at=None):
    service.change_tier(user.id, tier, plan_expires_at)
    db.session.commit()


def test_sign_up_counts_as_the_grant_of_its_month(client):
    assert client.get("/wallet").json["balance"] == 150


def test_next_grant_is_on_the_first_of_next_month(user):
    assert service.read_wallet(user.id).next_grant_date == date(2031, 1, 1)


@pytest.mark.parametrize(
    ("tier", "expected"),
    [(Tier.FREE, 150), (Tier.PRO_MONTHLY, 1200), (Tier.PRO_ANNUAL, 1200), (Tier.LIFETIME, 1500)],
)
def test_new_month_adds_the_grant_of_the_tier(app, clock, tier, expected):
    user = create_user(tier, balance=7)
    clock.move_to(NEXT_MONTH)
    assert get_balance(user) == 7 + expected


def test_missed_months_are_not_paid(user, clock):
    clock.move_to(datetime(2031, 6, 1, tzinfo=UTC))
    assert get_balance(user) == 300


def test_concurrent_reads_grant_once(user, clock):
    clock.move_to(NEXT_MONTH)
    user_id = user.id
    assert run_concurrently([lambda: service.read_wallet(user_id).balance] * 8) == [300] * 8


def test_server_with_a_slow_clock_does_not_grant_again(user, clock):
    clock.move_to(NEXT_MONTH)
    get_balance(user)
    clock.shift(-60)
    assert get_balance(user) == 300


def test_upgrade_adds_the_difference(user):
    change_tier(user, Tier.PRO_MONTHLY)
    assert get_balance(user) == 1200


def test_upgrading_again_in_the_same_month_adds_nothing(user):
    for tier in (Tier.PRO_MONTHLY, Tier.FREE, Tier.PRO_ANNUAL):
        change_tier(user, tier)
    assert get_balance(user) == 1200


def test_upgrade_before_the_first_read_of_a_month_grants_once(user, clock):
    clock.move_to(NEXT_MONTH)
    change_tier(user, Tier.LIFETIME)
    assert get_balance(user) == 150 + 1500


def test_expired_plan_returns_to_device_mode(app):
    user = create_user(Tier.PRO_MONTHLY)
    user.reflection_mode = ReflectionMode.CLOUD
    change_tier(user, Tier.FREE)
    assert user.reflection_mode is ReflectionMode.DEVICE


def test_renewal_raises_the_version(app):
    user = create_user(Tier.PRO_MONTHLY)
    version = service.read_wallet(user.id).version
    change_tier(user, Tier.PRO_MONTHLY, NEXT_MONTH)
    assert service.read_wallet(user.id).version == version + 1


def test_store_refund_takes_back_only_unspent_tokens(app):
    user = create_user(balance=40)
    service.refund_pack(user.id, "pack_600", "transaction-1")
    assert get_balance(user) == 0
