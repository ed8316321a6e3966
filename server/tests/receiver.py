"""A loopback HTTP server that stands in for an outside service."""

import threading
from collections.abc import Callable, Iterator
from contextlib import contextmanager

from werkzeug import Request, Response
from werkzeug.serving import make_server


@contextmanager
def run_receiver(handle_request: Callable[[Request], Response]) -> Iterator[str]:
    """Yield the base URL of a server that answers with `handle_request`."""
    server = make_server("127.0.0.1", 0, Request.application(handle_request))
    thread = threading.Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01})
    thread.start()
    try:
        yield f"http://127.0.0.1:{server.port}"
    finally:
        server.shutdown()
        thread.join()
