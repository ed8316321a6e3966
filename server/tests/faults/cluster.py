import os
import subprocess
import sys
import tempfile
from contextlib import ExitStack
from pathlib import Path

from dev.processes import SERVER_DIRECTORY, run_gunicorn, wait_until
from tests.faults.services import CeleryService, PostgresService, RedisService
from tests.takes.bucket import Bucket

APP = "tests.faults.entry:app"


class Cluster:
    """A whole deployment on loopback. Closing `stack` stops it and deletes its files."""

    def __init__(self, stack: ExitStack):
        self._stack = stack
        self._services = []
        self.postgres = self._add_service(PostgresService(self._create_directory()))
        self.redis = self._add_service(RedisService(self._create_directory()))
        self.bucket = self._add_service(Bucket())
        environment = {
            "DATABASE_URL": self.postgres.url,
            "REDIS_URL": self.redis.url,
            **self.bucket.environment,
        }
        subprocess.run(
            [sys.executable, "-m", "flask", f"--app={APP}", "db", "upgrade"],
            cwd=SERVER_DIRECTORY,
            env={**os.environ, **environment},
            check=True,
        )
        self.worker = self._add_service(CeleryService(["worker", "--concurrency=1"], environment))
        self._add_service(CeleryService(["beat", "--scheduler=celery.beat:Scheduler"], environment))
        self.api = stack.enter_context(run_gunicorn("api", environment, app=APP))
        self.second_api = stack.enter_context(run_gunicorn("api", environment, app=APP))

    def start_services(self):
        for service in self._services:
            service.start()

    def kill_api(self):
        """Kill the process that serves the requests. gunicorn replaces it on the same port."""
        self.api.get_worker().kill()

    def list_referenced_keys(self):
        query = "SELECT audio_key FROM takes WHERE audio_key IS NOT NULL"
        return set(self.postgres.query_values(query))

    def expire_abandoned_uploads(self):
        """Skip the hour for which the key of an interrupted upload is left alone."""
        self.postgres.query_values("UPDATE audio_deletions SET due_at = now() RETURNING audio_key")

    def wait_for_deletions(self):
        query = "SELECT audio_key FROM audio_deletions WHERE due_at <= now()"
        wait_until(lambda: not self.postgres.query_values(query), "the pending deletions")

    def _add_service(self, service):
        self._services.append(service)
        self._stack.callback(service.stop)
        service.start()
        return service

    def _create_directory(self):
        # Not under pytest's tmp_path, which another system user cannot enter.
        return Path(self._stack.enter_context(tempfile.TemporaryDirectory(prefix="saywell-")))
