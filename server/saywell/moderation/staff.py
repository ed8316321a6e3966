"""Moderator accounts. The caller commits."""

import secrets

from sqlalchemy import select
from werkzeug.security import check_password_hash, generate_password_hash

from saywell.database import db
from saywell.moderation.models import Moderator


def normalize_email(email: str) -> str:
    return email.strip().lower()


def find_moderator(email: str) -> Moderator | None:
    return db.session.scalar(select(Moderator).where(Moderator.email == normalize_email(email)))


def create_moderator(email: str, password: str) -> Moderator:
    moderator = Moderator(
        email=normalize_email(email), password_hash=generate_password_hash(password)
    )
    db.session.add(moderator)
    return moderator


def reset_password(moderator: Moderator, password: str) -> None:
    moderator.password_hash = generate_password_hash(password)
    moderator.is_active = True
    end_sessions(moderator)


def disable_moderator(moderator: Moderator) -> None:
    moderator.is_active = False
    end_sessions(moderator)


def end_sessions(moderator: Moderator) -> None:
    moderator.session_token = secrets.token_urlsafe()


def authenticate_moderator(email: str, password: str) -> Moderator | None:
    moderator = find_moderator(email)
    if moderator is None or not moderator.is_active:
        generate_password_hash(password)  # An unknown address takes as long as a wrong password.
        return None
    return moderator if check_password_hash(moderator.password_hash, password) else None


def find_signed_in_moderator(session_token: str) -> Moderator | None:
    return db.session.scalar(
        select(Moderator).where(Moderator.session_token == session_token, Moderator.is_active)
    )
