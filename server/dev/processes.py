"""Starts real gunicorn processes on loopback, for tests and benchmarks."""

import os
import socket
import subprocess
import sys
import time
from collections.abc import Callable, Iterator, Mapping
from contextlib import contextmanager
from dataclasses import dataclass
from pathlib import Path
from typing import IO

import psutil
import requests

SERVER_DIRECTORY = Path(__file__).parents[1]


@dataclass(frozen=True)
class Server:
    port: int
    process: subprocess.Popen[bytes]

    @property
    def url(self) -> str:
        return f"http://127.0.0.1:{self.port}"

    def get_worker(self) -> psutil.Process:
        return psutil.Process(self.process.pid).children()[0]


def wait_until(condition: Callable[[], object], description: str, timeout_sec: float = 60) -> None:
    deadline = time.monotonic() + timeout_sec
    while not condition():
        if time.monotonic() > deadline:
            raise TimeoutError(f"Waited {timeout_sec} s for {description}")
        time.sleep(0.05)


@contextmanager
def run_gunicorn(
    role: str,
    environment: Mapping[str, str],
    *,
    app: str | None = "dev.app:create_dev_app()",
    python: str | Path = sys.executable,
    directory: Path = SERVER_DIRECTORY,
    log_file: IO[bytes] | int | None = None,
) -> Iterator[Server]:
    """Serve `app` with one worker and the production settings of `role`, "api" or "stream".

    With `app=None`, gunicorn loads the production entry.
    """
    with socket.create_server(("127.0.0.1", 0), backlog=2048) as listener:
        command = [str(python), "-m", "gunicorn", f"--config=python:saywell.serving.{role}"]
        process = subprocess.Popen(
            [
                *command,
                "--workers=1",
                "--timeout=120",
                f"--bind=fd://{listener.fileno()}",
                *([app] if app else []),
            ],
            cwd=directory,
            env={**os.environ, **environment},
            pass_fds=[listener.fileno()],
            stderr=log_file,
        )
        server = Server(listener.getsockname()[1], process)
    try:
        # The socket already listens, so this request waits for the worker to boot.
        requests.get(f"{server.url}/health", timeout=120).raise_for_status()
        yield server
    finally:
        process.terminate()
        process.wait()
