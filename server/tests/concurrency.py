import threading
from collections.abc import Callable, Sequence
from concurrent.futures import ThreadPoolExecutor
from typing import TypeVar

from flask import current_app

Result = TypeVar("Result")


def run_concurrently(actions: Sequence[Callable[[], Result]]) -> list[Result]:
    """Start all actions together, each in a thread with its own database session."""
    contexts = [current_app.app_context() for _ in actions]
    barrier = threading.Barrier(len(actions))

    def run_action(context, action):
        with context:
            barrier.wait()
            return action()

    with ThreadPoolExecutor(len(actions)) as executor:
        return list(executor.map(run_action, contexts, actions))
