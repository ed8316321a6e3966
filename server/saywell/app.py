"""The application factory."""

from flask import Flask, Response
from flask_smorest import Api
from werkzeug.middleware.proxy_fix import ProxyFix

from saywell import health
from saywell.accounts import routes as account_routes
from saywell.adapters import Adapters
from saywell.api import create_api
from saywell.auth import routes as auth_routes
from saywell.auth.session import init_sessions
from saywell.billing import routes as billing_routes
from saywell.community import routes as community_routes
from saywell.config import Settings
from saywell.error_reporting import init_error_reporting
from saywell.errors import register_error_handlers
from saywell.extensions import init_extensions
from saywell.logs import init_request_logging
from saywell.moderation import routes as moderation_routes
from saywell.moderation.console import init_console
from saywell.prompts import routes as prompt_routes
from saywell.reflections import routes as reflection_routes
from saywell.takes import routes as take_routes
from saywell.tasks import init_celery
from saywell.wallet import routes as wallet_routes
from saywell.wallet.stream import init_stream_hub

MAX_BODY_BYTES = 64 * 1024  # The audio upload route sets its own limit.


def create_app(settings: Settings, adapters: Adapters) -> Flask:
    app = Flask("saywell", static_folder=None)
    app.config.update(SECRET_KEY=settings.secret_key, MAX_CONTENT_LENGTH=MAX_BODY_BYTES)
    app.extensions.update(settings=settings, adapters=adapters)
    if proxy_count := settings.trusted_proxy_count:
        app.wsgi_app = ProxyFix(app.wsgi_app, x_for=proxy_count, x_proto=proxy_count)  # type: ignore[method-assign]

    init_error_reporting(settings)
    init_request_logging(app)
    init_extensions(app, settings)
    init_stream_hub(app, settings)
    init_celery(app, settings)
    init_sessions(app)
    init_console(app)
    register_routes(app)
    register_error_handlers(app)
    app.after_request(forbid_caching)
    return app


def forbid_caching(response: Response) -> Response:
    """iOS would keep tokens and reflections in its HTTP cache, unencrypted and past a deletion."""
    response.headers.setdefault("Cache-Control", "no-store")
    return response


def register_routes(app: Flask) -> Api:
    api = create_api(app)
    api.register_blueprint(health.blueprint)
    api.register_blueprint(auth_routes.blueprint)
    api.register_blueprint(account_routes.blueprint)
    api.register_blueprint(wallet_routes.blueprint)
    api.register_blueprint(billing_routes.blueprint)
    api.register_blueprint(reflection_routes.blueprint)
    api.register_blueprint(prompt_routes.blueprint)
    api.register_blueprint(take_routes.blueprint)
    api.register_blueprint(community_routes.blueprint)
    api.register_blueprint(moderation_routes.blueprint)
    return api
