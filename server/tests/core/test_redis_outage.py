import uuid

import pytest

from dev.app import load_dev_settings
from saywell.auth.tasks import revoke_apple_tokens
from saywell.database import db
from saywell.tasks import enqueue_after_commit


@pytest.fixture
def settings(database_url, closed_port):
    return load_dev_settings().model_copy(
        update={"database_url": database_url, "redis_url": f"redis://127.0.0.1:{closed_port}/0"}
    )


def test_debit_is_applied(client):
    client.post("/wallet/debits", json={"item": "rewrite", "refId": str(uuid.uuid4())})
    assert client.get("/wallet").json["balance"] == 130


def test_stream_is_refused_as_temporary(client):
    assert client.get("/wallet/stream").status_code == 503


def test_commit_survives_a_task_that_cannot_be_enqueued(app, caplog):
    app.extensions["celery"].conf.task_always_eager = False
    enqueue_after_commit(revoke_apple_tokens)
    db.session.commit()
    assert "was not enqueued" in caplog.text


def test_server_stays_ready(anonymous_client):
    response = anonymous_client.get("/ready")
    assert (response.status_code, response.json) == (200, {"status": "degraded"})
