import smtplib
import socket
import ssl
from unittest.mock import create_autospec

import pytest

from saywell.database import db
from saywell.extensions import mail
from saywell.moderation import staff
from saywell.moderation.tasks import SMTP_TIMEOUT_SEC, send_moderator_alerts
from tests.community.requests import get_share_status, report_from_new_accounts
from tests.moderation.requests import EMAIL, PASSWORD

pytestmark = pytest.mark.usefixtures("moderator")


@pytest.fixture
def outbox(app):
    with mail.record_messages() as messages:
        yield messages


@pytest.fixture
def unreachable_mail(app):
    """The mail settings, pointed at a loopback port that refuses connections."""
    mail_settings = app.extensions["mail"]
    with socket.socket() as closed_socket:
        closed_socket.bind(("127.0.0.1", 0))
        mail_settings.server, mail_settings.port = closed_socket.getsockname()
        mail_settings.suppress = False
        yield mail_settings


def test_automatic_hide_is_mailed_once(share, outbox):
    report_from_new_accounts(share, 4)
    send_moderator_alerts()
    (message,) = outbox
    assert share["anonHandle"] in message.body


def test_hiding_an_unshared_take_is_not_mailed(client, share, outbox):
    client.delete("/public-takes")
    report_from_new_accounts(share, 3)
    assert outbox == []


def test_disabled_moderator_gets_no_mail(share, outbox):
    staff.disable_moderator(staff.create_moderator("former@saywell.test", PASSWORD))
    db.session.commit()
    report_from_new_accounts(share, 3)
    assert outbox[0].recipients == [EMAIL]


def test_mail_links_to_the_console(share, outbox, settings):
    settings.console_url = "https://saywell.test/console/"
    report_from_new_accounts(share, 3)
    assert settings.console_url in outbox[0].body


@pytest.mark.usefixtures("unreachable_mail")
def test_mail_outage_does_not_block_the_hide(client, share):
    report_from_new_accounts(share, 3)
    assert get_share_status(client) == "hidden"


def test_alert_is_sent_after_the_outage(share, outbox, unreachable_mail):
    report_from_new_accounts(share, 3)
    assert outbox == []
    unreachable_mail.suppress = True
    send_moderator_alerts()
    assert len(outbox) == 1


def test_connection_has_a_timeout_and_verifies_the_certificate(app, share, monkeypatch):
    smtp_class = create_autospec(smtplib.SMTP)
    monkeypatch.setattr(smtplib, "SMTP", smtp_class)
    app.extensions["mail"].suppress = False
    report_from_new_accounts(share, 3)
    assert smtp_class.call_args.kwargs["timeout"] == SMTP_TIMEOUT_SEC
    tls_context = smtp_class.return_value.starttls.call_args.kwargs["context"]
    assert tls_context.verify_mode is ssl.CERT_REQUIRED
