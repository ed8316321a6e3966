"""Mail to the moderators."""

import logging
import smtplib
import ssl

from celery import shared_task
from flask import current_app, render_template
from flask_mail import Connection, Message
from sqlalchemy import select

from saywell.config import get_settings
from saywell.database import db
from saywell.moderation.models import Moderator, ModeratorAlert

logger = logging.getLogger(__name__)

SMTP_TIMEOUT_SEC = 10
MAX_ALERTS_PER_MESSAGE = 100


class VerifiedConnection(Connection):
    """Flask-Mail's own connection has no timeout and accepts any certificate."""

    def configure_host(self) -> smtplib.SMTP:
        host = smtplib.SMTP(self.mail.server, self.mail.port, timeout=SMTP_TIMEOUT_SEC)
        if self.mail.use_tls:
            host.starttls(context=ssl.create_default_context())
        if self.mail.username and self.mail.password:
            host.login(self.mail.username, self.mail.password)
        return host


@shared_task
def send_moderator_alerts() -> None:
    """Mail the pending alerts in one message. After a failure the next periodic run retries."""
    alerts = db.session.scalars(
        select(ModeratorAlert).limit(MAX_ALERTS_PER_MESSAGE).with_for_update(skip_locked=True)
    ).all()
    if not alerts:
        return
    recipients = db.session.scalars(select(Moderator.email).where(Moderator.is_active)).all()
    if not recipients or get_settings().mail_default_sender is None:
        logger.warning("Alerts stay pending: no active moderator, or MAIL_DEFAULT_SENDER is unset")
        return

    message = Message(
        subject="Reported takes are waiting for review",
        recipients=list(recipients),
        body=render_template(
            "mail/alert.txt", alerts=alerts, console_url=get_settings().console_url
        ),
    )
    try:
        with VerifiedConnection(current_app.extensions["mail"]) as connection:
            connection.send(message)
    except OSError as error:  # The base class of SMTP, TLS and socket errors.
        logger.warning("Alerts stay pending: mail failed with %s", type(error).__name__)
        return
    for alert in alerts:
        db.session.delete(alert)
    db.session.commit()
