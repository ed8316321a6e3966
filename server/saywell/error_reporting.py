"""Sentry, for errors only: exception types and stack frames, with nothing a user sent."""

import sentry_sdk
from flask import g, has_request_context
from sentry_sdk.integrations.celery import CeleryIntegration
from sentry_sdk.integrations.flask import FlaskIntegration
from sentry_sdk.types import Event, Hint

from saywell.config import Settings


def init_error_reporting(settings: Settings) -> None:
    if settings.sentry_dsn is None:
        return
    sentry_sdk.init(
        dsn=settings.sentry_dsn,
        environment=settings.sentry_environment,
        integrations=[
            FlaskIntegration(transaction_style="url"),
            CeleryIntegration(propagate_traces=False),
        ],
        auto_enabling_integrations=False,
        auto_session_tracking=False,
        send_client_reports=False,
        max_request_body_size="never",
        include_local_variables=False,
        max_breadcrumbs=0,
        trace_propagation_targets=[],
        before_send=remove_content,
    )


def remove_content(event: Event, hint: Hint) -> Event:
    event.pop("request", None)
    event.pop("extra", None)
    for exception in event.get("exception", {}).get("values", []):
        exception.pop("value", None)  # A message can quote its input, as PostgreSQL's do.
    if has_request_context():
        event.setdefault("tags", {})["request_id"] = g.get("request_id", "")
    return event
