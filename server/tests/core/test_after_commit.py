from unittest.mock import Mock

import pytest

from saywell.database import db, run_after_commit
from saywell.tasks import PERIODIC_TASKS


@pytest.fixture
def callback(app):
    callback = Mock()
    run_after_commit(callback)
    return callback


def test_callback_runs_once_after_the_commit(callback):
    callback.assert_not_called()
    db.session.commit()
    db.session.commit()
    callback.assert_called_once()


def test_rollback_discards_the_callback(callback):
    db.session.rollback()
    db.session.commit()
    callback.assert_not_called()


def test_savepoint_does_not_run_the_callback(callback):
    db.session.begin_nested().commit()
    callback.assert_not_called()


def test_every_periodic_task_is_registered(app):
    assert set(PERIODIC_TASKS) <= set(app.extensions["celery"].tasks)
