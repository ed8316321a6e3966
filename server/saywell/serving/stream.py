"""gunicorn settings of the wallet streams: `gunicorn --config python:saywell.serving.stream`.

The proxy sends only /wallet/stream here, so that open streams cannot slow the API.
"""

from saywell.serving import api

wsgi_app = api.wsgi_app
worker_class = api.worker_class
keepalive = api.keepalive
forwarded_allow_ips = api.forwarded_allow_ips
control_socket_disable = api.control_socket_disable

bind = "127.0.0.1:8001"
worker_connections = 10_000
# A stream never finishes by itself; its client reconnects to another process.
graceful_timeout = 2
