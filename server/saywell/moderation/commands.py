"""`flask moderators`: the only way to manage staff accounts."""

import click
from flask.cli import AppGroup
from marshmallow import ValidationError, validate

from saywell.database import db
from saywell.moderation import staff
from saywell.moderation.models import Moderator

MIN_PASSWORD_LENGTH = 12

moderators_cli = AppGroup("moderators", help="Manage the accounts of the moderation console.")


def parse_email(value: str) -> str:
    try:
        return validate.Email()(staff.normalize_email(value))
    except ValidationError as error:
        raise click.BadParameter(f"{value!r} is not an email address") from error


def parse_password(value: str) -> str:
    if len(value) < MIN_PASSWORD_LENGTH:
        raise click.BadParameter(f"the password needs at least {MIN_PASSWORD_LENGTH} characters")
    return value


def require_moderator(email: str) -> Moderator:
    moderator = staff.find_moderator(email)
    if moderator is None:
        raise click.ClickException(f"no moderator has email={email}")
    return moderator


@moderators_cli.command("create")
@click.argument("email", type=parse_email)
@click.password_option(type=parse_password)
def create_moderator(email: str, password: str) -> None:
    """Create an account."""
    if staff.find_moderator(email) is not None:
        raise click.ClickException(f"a moderator with email={email} already exists")
    staff.create_moderator(email, password)
    db.session.commit()
    click.echo(f"Created {email}")


@moderators_cli.command("reset-password")
@click.argument("email", type=parse_email)
@click.password_option(type=parse_password)
def reset_password(email: str, password: str) -> None:
    """Set a new password, end the account's sessions, and enable it if it was disabled."""
    staff.reset_password(require_moderator(email), password)
    db.session.commit()
    click.echo(f"Reset the password of {email}")


@moderators_cli.command("disable")
@click.argument("email", type=parse_email)
def disable_moderator(email: str) -> None:
    """End the account's access and mail. Its entries in the audit log stay."""
    staff.disable_moderator(require_moderator(email))
    db.session.commit()
    click.echo(f"Disabled {email}")
