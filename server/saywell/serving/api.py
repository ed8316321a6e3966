"""gunicorn settings of the API: `gunicorn --config python:saywell.serving.api`.

WEB_CONCURRENCY sets the number of worker processes. The application is not preloaded, because
gevent must patch the standard library before psycopg and redis-py are imported.
"""

wsgi_app = "saywell.production:create_production_app()"
bind = "127.0.0.1:8000"
worker_class = "gevent"
worker_connections = 1000
# Longer than a cloud reflection may take, so a deployment interrupts no request.
graceful_timeout = 30
# Longer than the proxy's idle timeout, so the proxy is the side that closes a connection.
keepalive = 75
# TRUSTED_PROXY_COUNT alone decides which forwarded headers are believed.
forwarded_allow_ips = ""
# Unused, and two servers on one host would share its default path.
control_socket_disable = True
