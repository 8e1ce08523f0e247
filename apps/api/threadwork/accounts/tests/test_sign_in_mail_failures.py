from unittest.mock import patch

import pytest
from django.core.mail import EmailMessage
from django.db import connection

from testing import smtp_server
from testing.factories import UserFactory
from threadwork.accounts.sign_in_emails import send_sign_in_code
from threadwork.accounts.sign_in_limits import MAX_EMAIL_COUNT, MAX_EMAIL_COUNT_PER_CLIENT
from threadwork.accounts.tests.helpers import EMAIL, post_code_request, submit_code
from threadwork.core.mail import MailTimeoutError

pytestmark = pytest.mark.django_db


@pytest.mark.parametrize("mailbox", ["busy", "deferred", "relayed", "spam"])
def test_failure_that_is_not_the_addresses_fault_is_a_503(smtp_events, mailbox):
    response = post_code_request(f"{mailbox}@example.com")

    assert (response.status_code, response.json()["code"]) == (503, "mail_unavailable")


def test_rejected_address_is_reported_on_its_field(smtp_events):
    response = post_code_request("unknown@example.com")

    assert (response.status_code, list(response.json()["fieldErrors"])) == (422, ["email"])


def test_earlier_code_works_after_a_failure(smtp_events, settings):
    post_code_request()
    settings.EMAIL_HOST_PASSWORD = "wrong"

    assert post_code_request().status_code == 503
    assert submit_code(smtp_events[-1]["subject"].split()[0]).status_code == 200


def test_failed_logins_count_against_no_limit(smtp_events, settings):
    settings.RATE_LIMITS = {**settings.RATE_LIMITS, "sign_in_code": (1, 3600)}
    settings.EMAIL_HOST_PASSWORD = "wrong"
    for _ in range(MAX_EMAIL_COUNT):
        post_code_request()
    settings.EMAIL_HOST_PASSWORD = smtp_server.PASSWORD

    assert post_code_request().status_code == 204


@pytest.mark.parametrize(
    ("timeout_count", "expected_status"),
    [(MAX_EMAIL_COUNT_PER_CLIENT, 204), (MAX_EMAIL_COUNT, 503)],
)
def test_unacknowledged_emails_count_against_the_address_total(timeout_count, expected_status):
    with patch("threadwork.accounts.sign_in_emails.send_email", side_effect=MailTimeoutError):
        for _ in range(timeout_count):
            post_code_request()

    assert post_code_request().status_code == expected_status


@pytest.mark.parametrize("mailbox", ["busy", "unknown"])
def test_rejected_recipient_counts_against_the_client(smtp_events, settings, mailbox):
    settings.RATE_LIMITS = {**settings.RATE_LIMITS, "sign_in_code": (1, 3600)}

    post_code_request(f"{mailbox}@example.com")

    assert post_code_request(f"{mailbox}@example.com").status_code == 429


def test_outage_gives_a_disabled_user_the_same_reply(smtp_events, settings):
    UserFactory(email=EMAIL, is_active=False)
    settings.EMAIL_HOST_PASSWORD = "wrong"

    assert post_code_request().status_code == 503


@pytest.mark.django_db(transaction=True)
def test_no_database_connection_is_held_during_the_send():
    held_connections = []

    with patch.object(
        EmailMessage, "send", lambda _: held_connections.append(connection.connection)
    ):
        send_sign_in_code(email=EMAIL)

    assert held_connections == [None]
