"""Plants a marker phrase in a transcript and looks for it wherever the server writes."""

import gzip
import json
import logging

import pytest
import sentry_sdk
from sqlalchemy import Integer, cast, literal, select
from werkzeug import Response

from saywell.accounts.models import Tier
from saywell.database import db
from saywell.error_reporting import init_error_reporting
from saywell.logs import ContentFreeFormatter
from tests.accounts.history import MARKER, create_history, dump_database, post_cloud_reflection
from tests.factories import create_user
from tests.receiver import run_receiver


@pytest.fixture
def user(app):
    return create_user(Tier.LIFETIME)


@pytest.fixture
def logs(caplog):
    caplog.set_level(logging.INFO)
    original_formatter = caplog.handler.formatter
    caplog.handler.setFormatter(ContentFreeFormatter())
    yield caplog
    caplog.handler.setFormatter(original_formatter)


@pytest.fixture
def start_sentry(settings):
    yield lambda url: init_error_reporting(
        settings.model_copy(update={"sentry_dsn": f"{url.replace('//', '//key@')}/1"})
    )
    sentry_sdk.get_client().close()
    sentry_sdk.get_global_scope().set_client(None)


@pytest.fixture
def read_envelopes(start_sentry):
    envelopes = []

    def store_envelope(request):
        envelopes.append(gzip.decompress(request.data).decode())
        return Response()

    def flush_envelopes():
        sentry_sdk.flush(timeout=30)
        return envelopes

    with run_receiver(store_envelope) as url:
        start_sentry(url)
        yield flush_envelopes


def raise_python_error(take):
    raise ValueError(take.transcript)


def raise_database_error(take):
    db.session.execute(select(cast(literal(take.transcript), Integer)))


@pytest.fixture(params=[raise_python_error, raise_database_error])
def crashing_writer(request, app, adapters):
    """Makes a cloud reflection end in an unhandled error whose message quotes the transcript."""
    app.config["PROPAGATE_EXCEPTIONS"] = False
    adapters.reflection_writer.write_reflection = request.param


def test_marker_is_not_readable_in_the_database(client):
    create_history(client)
    dump = str(dump_database())
    assert MARKER not in dump
    assert MARKER.encode().hex() not in dump


def test_marker_is_not_in_the_bucket(client, audio_store):
    create_history(client)
    (stored_audio,) = audio_store.objects.values()
    assert MARKER.encode() not in stored_audio


def test_reflection_may_not_be_cached(client):
    assert post_cloud_reflection(client).headers["Cache-Control"] == "no-store"


def test_request_log_holds_no_content_or_id(client, user, logs):
    post_cloud_reflection(client)
    (line,) = logs.text.splitlines()
    assert set(json.loads(line)) == {
        *("timestamp", "level", "logger", "message"),
        *("request_id", "method", "route", "status", "duration_ms"),
    }
    assert MARKER not in line


def test_crash_is_logged_without_the_marker(client, crashing_writer, logs):
    assert post_cloud_reflection(client).status_code == 500
    assert "create_cloud_reflection" in logs.text
    assert MARKER not in logs.text


def test_crash_is_reported_without_the_marker(client, crashing_writer, read_envelopes):
    post_cloud_reflection(client)
    (envelope,) = read_envelopes()
    assert "create_cloud_reflection" in envelope
    assert MARKER not in envelope


def test_crash_report_holds_no_session_or_user(client, user, crashing_writer, read_envelopes):
    post_cloud_reflection(client)
    (envelope,) = read_envelopes()
    assert client.environ_base["HTTP_AUTHORIZATION"].split()[1] not in envelope
    assert str(user.id) not in envelope


def test_successes_and_refusals_are_not_reported(client, read_envelopes):
    create_history(client)
    client.patch("/me", json={"language": MARKER})
    assert read_envelopes() == []


def test_reporting_is_off_without_a_dsn(app):
    assert not sentry_sdk.get_client().is_active()


def test_unreachable_sentry_changes_no_response(client, crashing_writer, start_sentry, closed_port):
    start_sentry(f"http://127.0.0.1:{closed_port}")
    assert post_cloud_reflection(client).json["error"]["code"] == "internal_error"
    assert client.get("/wallet").status_code == 200
