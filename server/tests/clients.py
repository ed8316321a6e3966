from typing import Any

from flask import current_app
from flask.testing import FlaskClient
from werkzeug.test import TestResponse

from saywell.accounts.models import User
from saywell.auth.session import create_session_token
from saywell.database import db


class IsolatedClient(FlaskClient):
    """Gives each request its own `g` and database session, as a real server does."""

    def open(self, *args: Any, **kwargs: Any) -> TestResponse:
        with self.application.app_context():
            response = super().open(*args, **kwargs)
        db.session.expire_all()
        return response


def create_client(user: User) -> FlaskClient:
    client = current_app.test_client()
    client.environ_base["HTTP_AUTHORIZATION"] = f"Bearer {create_session_token(user.id)}"
    return client
