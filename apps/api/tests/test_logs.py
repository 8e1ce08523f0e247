"""Logs contain no token, sign-in code or message text."""

import logging
import subprocess
import sys
from io import StringIO
from unittest.mock import patch

import pytest
from celery import shared_task
from django.conf import settings
from django.core.mail import EmailMessage
from django.db import transaction

from testing.clients import ApiClient, create_client, create_token
from testing.factories import MessageFactory, UserFactory
from testing.live_server import HandshakeRejectedError
from threadwork.calendar_feed.tests.helpers import create_feed_path
from threadwork.chat.models import Message
from threadwork.core.log_formatting import RedactingFormatter

pytestmark = pytest.mark.django_db

# Joined at run time, because a traceback quotes source lines.
PRIVATE_TEXT = "-".join(["private", "text"])


@pytest.fixture
def log_output():
    """A stream that receives the output of the handler in `settings.LOGGING`."""
    [handler] = [
        handler
        for handler in logging.getLogger().handlers
        if isinstance(handler.formatter, RedactingFormatter)
    ]
    output = StringIO()
    previous_stream = handler.setStream(output)
    yield output
    handler.setStream(previous_stream)


def violate_constraint(message):
    """Raise an `IntegrityError` whose detail contains the row, including `message.body`."""
    with transaction.atomic():
        Message.objects.filter(id=message.id).update(deleted=True)


def test_database_error_in_a_request_is_logged_without_the_row(log_output):
    message = MessageFactory(body=PRIVATE_TEXT)
    client = create_client(message.author)
    client.raise_request_exception = False

    with patch("threadwork.chat.views.set_pinned", lambda **_: violate_constraint(message)):
        client.put(f"/messages/{message.id}/pin")

    assert "SQLSTATE 23514 message_deleted_has_no_text" in log_output.getvalue()
    assert PRIVATE_TEXT not in log_output.getvalue()


@shared_task
def violate_constraint_in_a_job(message_id):
    violate_constraint(Message.objects.get(id=message_id))


def test_database_error_in_a_job_is_logged_without_the_row(log_output):
    message = MessageFactory(body=PRIVATE_TEXT)

    violate_constraint_in_a_job.apply([message.id], throw=False)

    assert "raised unexpected: IntegrityError(SQLSTATE 23514" in log_output.getvalue()
    assert PRIVATE_TEXT not in log_output.getvalue()


def test_mail_failure_is_logged_without_the_code(log_output):
    def reject_mail(email, *_arguments, **_options):
        raise OSError(f"Rejected: {email.subject}")

    with patch.object(EmailMessage, "send", reject_mail):
        ApiClient().post("/auth/code", {"email": "ana@example.com"})

    assert " Sign-in mail failed with OSError\n" in log_output.getvalue()
    assert "Rejected" not in log_output.getvalue()


def test_failed_handshake_is_logged_without_the_token(connect_socket, log_output):
    # `connect_socket` comes first: loading the application replaces the log handler.
    token = create_token(UserFactory())

    with (
        patch("threadwork.accounts.authentication.hash_token", side_effect=OSError),
        pytest.raises(HandshakeRejectedError),
    ):
        connect_socket(token)

    assert "Socket handshake failed" in log_output.getvalue()
    assert token not in log_output.getvalue()


def test_failed_calendar_feed_is_logged_without_its_secret(log_output):
    path = create_feed_path(UserFactory())
    client = ApiClient()
    client.raise_request_exception = False

    with patch("threadwork.calendar_feed.views.render_feed", side_effect=OSError):
        client.get(path)

    assert "/calendar.ics" in log_output.getvalue()
    assert path.partition("=")[2] not in log_output.getvalue()


def test_access_log_does_not_record_search_queries():
    # The order at start-up: uvicorn configures its loggers, then imports the application.
    script = """
import logging, uvicorn
uvicorn.Config("config.asgi:application").load()
logging.getLogger("uvicorn.access").info("%s %s %s %s %d", "client", "GET", "/search?q=a", 1.1, 200)
"""

    result = subprocess.run(
        [sys.executable, "-c", script], cwd=settings.BASE_DIR, capture_output=True
    )

    assert (result.returncode, result.stdout, result.stderr) == (0, b"", b"")
