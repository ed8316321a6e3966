import pytest

from saywell.reflections.writers.interface import ReflectionText


@pytest.fixture(autouse=True)
def quoting_writer(adapters):
    """Makes each part of a cloud reflection quote the whole transcript."""
    adapters.reflection_writer.write_reflection = lambda take: ReflectionText(
        *[take.transcript] * 4
    )
