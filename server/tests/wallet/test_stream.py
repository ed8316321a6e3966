import json
import uuid

import pytest
import time_machine

from saywell.auth.session import SESSION_LIFETIME
from saywell.database import db, get_utc_now
from saywell.wallet import service, stream
from tests.factories import create_user


@pytest.fixture
def response(client):
    with client.get("/wallet/stream") as response:
        yield response


def read_balance(response):
    name_line, data_line = next(response.response).decode().strip().split("\n")
    assert name_line == "event:wallet"
    return json.loads(data_line.removeprefix("data:"))["balance"]


def credit_pack(user, product_id):
    service.credit_pack(user.id, product_id, str(uuid.uuid4()))


def test_first_event_is_the_current_wallet(response):
    assert read_balance(response) == 150


def test_stream_is_neither_cached_nor_buffered(response):
    assert response.headers["Cache-Control"] == "no-cache, no-store"
    assert response.headers["X-Accel-Buffering"] == "no"


def test_committed_change_reaches_every_stream_of_the_user(response, client, user):
    with client.get("/wallet/stream") as second_response:
        credit_pack(user, "pack_600")
        db.session.commit()
        for open_response in (response, second_response):
            assert [read_balance(open_response), read_balance(open_response)] == [150, 750]


def test_rolled_back_change_is_not_sent(response, user):
    credit_pack(user, "pack_4500")
    db.session.rollback()
    credit_pack(user, "pack_600")
    db.session.commit()
    assert [read_balance(response), read_balance(response)] == [150, 750]


def test_change_of_another_user_is_not_sent(response, user):
    credit_pack(create_user(), "pack_4500")
    credit_pack(user, "pack_600")
    db.session.commit()
    assert [read_balance(response), read_balance(response)] == [150, 750]


def test_idle_stream_sends_a_heartbeat(response, monkeypatch):
    monkeypatch.setattr(stream, "HEARTBEAT_INTERVAL_SEC", 0.01)
    read_balance(response)
    assert next(response.response) == stream.HEARTBEAT


def test_stream_ends_with_its_session(response):
    read_balance(response)
    with time_machine.travel(get_utc_now() + SESSION_LIFETIME):
        assert list(response.response) == []


def test_stream_ends_with_its_account(response, client):
    read_balance(response)
    client.delete("/me")
    assert next(response.response, None) is None


def test_open_stream_holds_no_database_connection(response):
    assert db.engine.pool.checkedout() == 0


def test_unsubscribed_queue_receives_nothing_more(app, settings):
    hub, channel = stream.get_stream_hub(), f"{settings.redis_key_prefix}wallet:1"
    closed_queue, open_queue = hub.subscribe(channel), hub.subscribe(channel)
    hub.unsubscribe(channel, closed_queue)
    app.extensions["redis"].publish(channel, b"event")
    assert (open_queue.get(timeout=30), closed_queue.empty()) == (b"event", True)
    hub.unsubscribe(channel, open_queue)
