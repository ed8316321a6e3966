"""PostgreSQL, Redis and Celery as child processes that a test can crash and start again."""

import os
import shutil
import signal
import socket
import subprocess
import sys
from pathlib import Path

import psycopg
from redis import Redis, RedisError

from dev.processes import SERVER_DIRECTORY, wait_until

HOST = "127.0.0.1"
# PostgreSQL refuses to run as root.
POSTGRES_SYSTEM_USER = "nobody" if os.geteuid() == 0 else None


def find_free_port():
    with socket.create_server((HOST, 0)) as listener:
        return listener.getsockname()[1]


def find_postgres_program(name):
    """Debian keeps the server's programs out of PATH, in the directory that pg_config names."""
    directories = [os.environ["PATH"]]
    if shutil.which("pg_config"):
        directories.insert(0, subprocess.check_output(["pg_config", "--bindir"], text=True).strip())
    program = shutil.which(name, path=os.pathsep.join(directories))
    if program is None:
        raise FileNotFoundError(f"{name} is neither in `pg_config --bindir` nor on PATH")
    return program


class Service:
    """A process group. Its output goes to pytest's capture."""

    crash_signal = signal.SIGKILL

    def __init__(self, command, **process_options):
        self._command = command
        self._process_options = process_options
        self._process = None

    def start(self):
        """Start the process unless it is running, and wait until it is ready."""
        if self._process is None:
            self._process = subprocess.Popen(
                self._command, start_new_session=True, **self._process_options
            )
            wait_until(self._check_startup, f"{self._command} to start")

    def stop(self):
        """Crash the process, without a clean shutdown."""
        if self._process is not None:
            if self._process.poll() is None:
                os.killpg(self._process.pid, self.crash_signal)
            self._process.wait()
            self._process = None

    def is_ready(self):
        return True

    def _check_startup(self):
        if self._process.poll() is not None:
            raise RuntimeError(f"{self._command} exited with code={self._process.returncode}")
        return self.is_ready()


class PostgresService(Service):
    crash_signal = signal.SIGQUIT  # Immediate shutdown: the next start replays the write-ahead log.

    def __init__(self, data_directory: Path):
        options = {"user": POSTGRES_SYSTEM_USER, "cwd": data_directory}
        if POSTGRES_SYSTEM_USER:
            shutil.chown(data_directory, POSTGRES_SYSTEM_USER)
        initdb_flags = ["--username=saywell", "--auth=trust", "--encoding=UTF8", "--no-locale"]
        subprocess.run(
            [find_postgres_program("initdb"), *initdb_flags, "--no-sync", data_directory],
            check=True,
            **options,
        )
        port = find_free_port()
        self.url = f"postgresql://saywell@{HOST}:{port}/postgres"
        flags = ["-D", data_directory, "-h", HOST, "-p", str(port), "--unix-socket-directories="]
        super().__init__([find_postgres_program("postgres"), *flags], **options)

    def is_ready(self):
        try:
            psycopg.connect(self.url, connect_timeout=2).close()
        except psycopg.OperationalError:
            return False
        return True

    def query_values(self, statement, *parameters):
        """Return the first column of the statement's rows."""
        with psycopg.connect(self.url) as connection:
            return [row[0] for row in connection.execute(statement, parameters)]


class RedisService(Service):
    """Without persistence, so a restart loses the queue and the rate-limit counters."""

    def __init__(self, directory: Path):
        port = find_free_port()
        self.url = f"redis://{HOST}:{port}/0"
        command = ["redis-server", "--bind", HOST, "--port", str(port), "--save", ""]
        super().__init__(command, cwd=directory)

    def is_ready(self):
        try:
            with Redis.from_url(self.url, socket_timeout=2) as redis:
                return redis.ping()
        except RedisError:
            return False


class CeleryService(Service):
    def __init__(self, arguments, environment):
        command = [sys.executable, "-m", "celery", "--app=tests.faults.entry:celery", *arguments]
        super().__init__(command, cwd=SERVER_DIRECTORY, env={**os.environ, **environment})
