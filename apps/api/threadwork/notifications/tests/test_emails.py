from datetime import timedelta
from smtplib import SMTPServerDisconnected

import pytest
from django.core.mail import EmailMessage
from django.utils import timezone

from testing import smtp_server
from testing.clients import create_client
from testing.concurrency import run_concurrently
from testing.factories import SessionFactory, create_direct_session, create_participant
from threadwork.accounts.models import User
from threadwork.core import mail
from threadwork.notifications.emails import MAX_LISTED_ENTRY_COUNT
from threadwork.notifications.jobs import email_unread_notifications
from threadwork.notifications.models import Device
from threadwork.notifications.tests.helpers import create_notification, send_mention, send_text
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


def create_mentioned_user(email):
    session = SessionFactory()
    send_mention(session, create_participant(session, email=email))


@pytest.mark.parametrize(
    ("mailbox", "expected_attempt_count"),
    [("busy", 2), ("deferred", 2), ("relayed", 2), ("unknown", 1), ("spam", 1)],
)
def test_only_a_temporary_failure_is_retried(
    run_job_after, smtp_events, mailbox, expected_attempt_count
):
    create_mentioned_user(f"{mailbox}@example.com")
    run_job_after(10)

    run_job_after(1)

    assert len(smtp_events) == expected_attempt_count


def test_email_is_sent_after_the_smtp_password_is_corrected(run_job_after, smtp_events, settings):
    create_mentioned_user("ben@example.com")
    settings.EMAIL_HOST_PASSWORD = "wrong"
    run_job_after(10)
    settings.EMAIL_HOST_PASSWORD = smtp_server.PASSWORD

    run_job_after(1)

    assert [event["type"] for event in smtp_events] == ["recipient", "email"]


@pytest.mark.parametrize(("minutes", "expected_attempt_count"), [(9, 1), (11, 2)])
def test_timeout_is_retried_after_ten_minutes(
    run_job_after, smtp_events, monkeypatch, minutes, expected_attempt_count
):
    monkeypatch.setattr(mail, "JOB_TIMEOUT_SECONDS", 2)
    create_mentioned_user("hanging@example.com")
    run_job_after(10)

    run_job_after(minutes)

    assert len(smtp_events) == expected_attempt_count


def test_disabled_user_is_not_emailed(run_job_after, mailoutbox):
    create_mentioned_user("ben@example.com")
    User.objects.filter(email="ben@example.com").update(is_active=False)

    run_job_after(10)

    assert mailoutbox == []


def test_line_break_in_a_name_adds_no_header(run_job_after, mailoutbox):
    session = SessionFactory(name="Launch\r\nBcc: eve@example.com", owner__display_name="Ana")
    send_mention(session, create_participant(session))

    run_job_after(10)

    [email] = mailoutbox
    assert email.subject == "Ana mentioned you in Launch Bcc: eve@example.com"
    assert email.message()["Bcc"] is None


def test_later_direct_messages_do_not_postpone_the_email(run_job_after, mailoutbox):
    session = create_direct_session()

    for _ in range(3):
        send_text(session)
        run_job_after(4)

    assert len(mailoutbox) == 1


def test_delay_restarts_at_the_first_direct_message_after_an_email(run_job_after, mailoutbox):
    session = create_direct_session()
    send_text(session)
    send_text(session)
    run_job_after(10)
    run_job_after(30)
    send_text(session)

    run_job_after(9)

    assert len(mailoutbox) == 1


def test_direct_message_that_arrives_during_the_email_is_emailed_later(
    run_job_after, mailoutbox, monkeypatch
):
    session = create_direct_session()
    send_text(session)
    monkeypatch.setattr(EmailMessage, "send", lambda _: send_text(session, body="Second"))
    run_job_after(10)
    monkeypatch.undo()

    run_job_after(10)

    [email] = mailoutbox
    assert "Second" in email.body
