from socket import create_server
from threading import BoundedSemaphore

import pytest
from django.core.mail import EmailMessage
from django.core.management import CommandError, call_command

from testing import smtp_server
from threadwork.core import mail


def get_error_class(recipient, **options):
    with pytest.raises(mail.MailError) as error_info:
        mail.send_email(EmailMessage("Subject", "Body", to=[recipient]), **options)
    return error_info.type


@pytest.mark.parametrize(
    ("mailbox", "expected_class"),
    [
        ("busy", mail.TemporaryMailError),
        ("full", mail.TemporaryMailError),
        ("deferred", mail.TemporaryMailError),
        ("relayed", mail.TemporaryMailError),
        ("unauthenticated", mail.MailServerError),
        ("unknown", mail.AddressRejectedError),
        ("spam", mail.PermanentMailError),
    ],
)
def test_smtp_reply_is_classified(smtp_events, mailbox, expected_class):
    assert get_error_class(f"{mailbox}@example.com") is expected_class


def test_missing_reply_during_the_transfer_is_a_timeout(smtp_events):
    assert get_error_class("hanging@example.com", timeout_seconds=2) is mail.MailTimeoutError


def test_missing_greeting_is_a_server_error(smtp_events, settings):
    with create_server((smtp_server.HOST, 0)) as listener:
        settings.EMAIL_PORT = listener.getsockname()[1]

        assert get_error_class("ana@example.com", timeout_seconds=1) is mail.MailServerError


@pytest.mark.parametrize(
    ("setting", "value"),
    [("EMAIL_HOST_PASSWORD", "wrong"), ("DEFAULT_FROM_EMAIL", "Threadwork <a@b> <c@d>")],
)
def test_wrong_setting_is_a_server_error(smtp_events, settings, setting, value):
    setattr(settings, setting, value)

    assert get_error_class("ana@example.com") is mail.MailServerError


def test_send_over_the_concurrency_limit_fails_without_connecting(smtp_events, monkeypatch):
    monkeypatch.setattr(mail, "_send_semaphore", BoundedSemaphore(0))

    assert (get_error_class("ana@example.com"), smtp_events) == (mail.MailServerError, [])


def test_command_sends_a_test_email(smtp_events):
    call_command("send_test_mail", "ana@example.com")

    assert smtp_events[-1]["subject"] == "Threadwork test email"


def test_command_reports_the_smtp_reply(smtp_events, settings):
    settings.EMAIL_HOST_PASSWORD = "wrong"

    with pytest.raises(CommandError, match="Authentication credentials invalid"):
        call_command("send_test_mail", "ana@example.com")
