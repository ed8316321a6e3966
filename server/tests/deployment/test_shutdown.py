import uuid
from concurrent.futures import ThreadPoolExecutor

import pytest
import requests
from sqlalchemy import text

from dev.processes import run_gunicorn, wait_until
from saywell.accounts.models import lock_user
from saywell.database import db


@pytest.fixture
def environment(settings):
    return {"DATABASE_URL": settings.database_url}


@pytest.fixture
def headers(client):
    # gunicorn would wait out its graceful timeout for an idle keep-alive connection.
    return {"Authorization": client.environ_base["HTTP_AUTHORIZATION"], "Connection": "close"}


def is_request_waiting_for_lock():
    query = "SELECT count(*) FROM pg_locks WHERE pg_backend_pid() = ANY(pg_blocking_pids(pid))"
    return db.session.scalar(text(query)) > 0


def test_request_in_flight_finishes_after_sigterm(environment, headers, user):
    debit = {"item": "rewrite", "refId": str(uuid.uuid4())}
    with run_gunicorn("api", environment) as server, ThreadPoolExecutor() as executor:
        worker = server.get_worker()
        lock_user(user.id)
        future = executor.submit(
            requests.post, f"{server.url}/wallet/debits", json=debit, headers=headers
        )
        wait_until(is_request_waiting_for_lock, "the debit to reach the lock")
        server.process.terminate()
        wait_until(
            lambda: all(socket.status != "LISTEN" for socket in worker.net_connections()),
            "the worker to stop listening",
        )
        db.session.rollback()
        assert future.result().json()["balance"] == 130


def test_open_stream_does_not_block_shutdown(environment, headers):
    with (
        run_gunicorn("stream", environment) as server,
        requests.get(f"{server.url}/wallet/stream", headers=headers, stream=True),
    ):
        server.process.terminate()
        assert server.process.wait(timeout=120) == 0
