from datetime import timedelta
from smtplib import SMTPRecipientsRefused, SMTPServerDisconnected

import pytest
from django.core.mail import EmailMessage
from django.utils import timezone

from testing.clients import create_client
from testing.concurrency import run_concurrently
from testing.factories import SessionFactory, create_participant
from threadwork.notifications.emails import MAX_LISTED_ENTRY_COUNT
from threadwork.notifications.jobs import email_unread_notifications
from threadwork.notifications.models import Device
from threadwork.notifications.tests.helpers import create_notification, send_mention
from threadwork.sessions.models import Grant

pytestmark = pytest.mark.django_db


@pytest.fixture
def run_job_after(time_machine):
    def run_job(minutes):
        time_machine.move_to(timezone.now() + timedelta(minutes=minutes))
        email_unread_notifications()

    return run_job


def fail_next_send(monkeypatch, error):
    def raise_error(message):
        monkeypatch.undo()
        raise error

    monkeypatch.setattr(EmailMessage, "send", raise_error)


def test_unread_mention_is_emailed_with_its_link(run_job_after, mailoutbox, settings):
    session = SessionFactory(name="Launch", owner__display_name="Ana Silva")
    user = create_participant(session, display_name="Ben")
    message = send_mention(session, user, "pricing is ready")

    run_job_after(10)

    [email] = mailoutbox
    link = f"{settings.PUBLIC_URL}/s/{session.id}?message={message.id}"
    assert (email.to, email.subject) == ([user.email], "Ana mentioned you in Launch")
    assert f"@Ben pricing is ready\n{link}\n" in email.body


def test_no_email_is_sent_before_ten_minutes(run_job_after, mailoutbox):
    session = SessionFactory()
    send_mention(session, create_participant(session))

    run_job_after(9)

    assert mailoutbox == []


def test_large_batch_is_sent_as_one_truncated_email(run_job_after, mailoutbox):
    session = SessionFactory()
    user = create_participant(session)
    for _ in range(MAX_LISTED_ENTRY_COUNT + 2):
        send_mention(session, user)

    run_job_after(10)

    [email] = mailoutbox
    assert email.subject.endswith(", and 21 more")
    assert "And 2 more in the app." in email.body


def test_later_run_sends_no_duplicate_email(run_job_after, mailoutbox):
    session = SessionFactory()
    send_mention(session, create_participant(session))

    run_job_after(10)
    run_job_after(30)

    assert len(mailoutbox) == 1


@pytest.mark.django_db(transaction=True)
def test_concurrent_runs_send_one_email(time_machine, mailoutbox):
    session = SessionFactory()
    send_mention(session, create_participant(session))
    time_machine.move_to(timezone.now() + timedelta(minutes=10))

    run_concurrently(email_unread_notifications, email_unread_notifications)

    assert len(mailoutbox) == 1


@pytest.mark.parametrize(("minutes", "expected_count"), [(6, 1), (11, 2)])
def test_emails_to_a_user_are_ten_minutes_apart(run_job_after, mailoutbox, minutes, expected_count):
    session = SessionFactory()
    user = create_participant(session)
    send_mention(session, user)
    run_job_after(5)
    send_mention(session, user)
    run_job_after(5)

    run_job_after(minutes)

    assert len(mailoutbox) == expected_count


@pytest.mark.parametrize(
    "cancel",
    [
        lambda user, message: create_client(user).post("/notifications/read"),
        lambda user, message: create_client(user).post(
            f"/sessions/{message.session_id}/read", {"sequence": message.sequence}
        ),
        lambda user, message: create_client(message.author).delete(f"/messages/{message.id}"),
        lambda user, message: Device.objects.create(user=user, prefs={"mentioned": False}),
        lambda user, message: Device.objects.create(user=user, push_enabled=False),
        lambda user, message: Grant.objects.filter(user=user).delete(),
    ],
    ids=["read in feed", "read in chat", "deleted", "kind off", "all off", "access lost"],
)
def test_cancelled_mention_is_not_emailed(run_job_after, mailoutbox, cancel):
    session = SessionFactory()
    user = create_participant(session)
    cancel(user, send_mention(session, user))

    run_job_after(10)

    assert mailoutbox == []


@pytest.mark.parametrize("kind", ["shared", "status_changed", "due_soon"])
def test_informational_kind_is_not_emailed(run_job_after, mailoutbox, kind):
    session = SessionFactory()
    create_notification(session, create_participant(session), kind)

    run_job_after(10)

    assert mailoutbox == []


def test_failure_for_one_user_does_not_block_the_other_emails(
    run_job_after, mailoutbox, monkeypatch
):
    session = SessionFactory()
    for _ in range(3):
        send_mention(session, create_participant(session))
    fail_next_send(monkeypatch, SMTPServerDisconnected())

    run_job_after(10)

    assert len(mailoutbox) == 2


def test_email_is_retried_after_a_connection_failure(run_job_after, mailoutbox, monkeypatch):
    session = SessionFactory()
    send_mention(session, create_participant(session))
    fail_next_send(monkeypatch, SMTPServerDisconnected())
    run_job_after(10)

    run_job_after(30)

    assert len(mailoutbox) == 1


def test_email_to_a_rejected_address_is_not_retried(run_job_after, mailoutbox, monkeypatch):
    session = SessionFactory()
    send_mention(session, create_participant(session))
    fail_next_send(monkeypatch, SMTPRecipientsRefused({}))
    run_job_after(10)

    run_job_after(30)

    assert mailoutbox == []


def test_line_break_in_a_name_adds_no_header(run_job_after, mailoutbox):
    session = SessionFactory(name="Launch\r\nBcc: eve@example.com", owner__display_name="Ana")
    send_mention(session, create_participant(session))

    run_job_after(10)

    [email] = mailoutbox
    assert email.subject == "Ana mentioned you in Launch Bcc: eve@example.com"
    assert email.message()["Bcc"] is None
