import logging
import time
from datetime import timedelta

from celery import shared_task
from django.core.cache import cache
from django.db import transaction
from django.db.models import QuerySet
from django.utils import timezone

from threadwork.core import limits, mail
from threadwork.core.pruning import delete_in_batches
from threadwork.core.scheduling import run_every
from threadwork.invitations import rate_limits
from threadwork.invitations.changes import publish_invitation_update
from threadwork.invitations.emails import create_invitation_email
from threadwork.invitations.models import Invitation, InvitationEmail
from threadwork.invitations.selectors import list_pending_invitations

logger = logging.getLogger(__name__)

RETRY_DELAY = timedelta(minutes=5)
# The mail server may have delivered an email that timed out, so it gets few further attempts.
TIMEOUT_RETRY_DELAY = timedelta(hours=6)
MAX_EMAIL_AGE = timedelta(hours=12)
# A run starts no further email after this time, and the next run continues.
MAX_RUN_SECONDS = 50
SEND_LOCK_KEY = "invitations:lock"
# Longer than an email that waits mail.JOB_TIMEOUT_SECONDS for each of its 10 SMTP replies.
SEND_LOCK_SECONDS = 11 * mail.JOB_TIMEOUT_SECONDS


@shared_task
def send_queued_emails() -> None:
    deadline = time.monotonic() + MAX_RUN_SECONDS
    # One email at a time, so that a hanging mail server occupies one worker process. The holder
    # checks the queue after each release, so it also sends what a locked-out run leaves.
    while time.monotonic() < deadline and _list_due_emails().exists():
        if not cache.add(SEND_LOCK_KEY, True, SEND_LOCK_SECONDS):
            return
        try:
            if email := _list_due_emails().order_by("next_attempt_at").first():
                _send_email(email)
        finally:
            cache.delete(SEND_LOCK_KEY)


@run_every(timedelta(minutes=1))
def retry_queued_emails() -> None:
    send_queued_emails()


@run_every(timedelta(hours=6))
def delete_old_invitations() -> None:
    now = timezone.now()
    retention = timedelta(days=limits.INVITATION_RETENTION_DAYS)
    delete_in_batches(Invitation.objects.filter(sent_at__lt=now - retention))
    old_emails = InvitationEmail.objects.filter(created_at__lt=now - rate_limits.WINDOW)
    delete_in_batches(old_emails.filter(next_attempt_at=None))


def _list_due_emails() -> QuerySet[InvitationEmail]:
    return InvitationEmail.objects.filter(next_attempt_at__lte=timezone.now())


def _send_email(email: InvitationEmail) -> None:
    matches = InvitationEmail.objects.filter(id=email.id)
    # Postponed first, so that an unexpected error does not block the queue.
    matches.update(next_attempt_at=timezone.now() + RETRY_DELAY)
    invitation = list_pending_invitations().filter(emails=email).first()
    try:
        if invitation is not None:
            message = create_invitation_email(invitation)
            mail.send_email(message, timeout_seconds=mail.JOB_TIMEOUT_SECONDS)
    except mail.MailError as error:
        logger.warning("Email of invitation_id=%s failed with %s", email.invitation_id, error)
        is_recent = email.created_at > timezone.now() - MAX_EMAIL_AGE
        if is_recent and isinstance(error, mail.TemporaryMailError):
            if isinstance(error, mail.MailTimeoutError):
                matches.update(next_attempt_at=timezone.now() + TIMEOUT_RETRY_DELAY)
            return
        invitations = Invitation.objects.filter(emails=email)
        with transaction.atomic():
            invitations.update(is_undeliverable=True)
            publish_invitation_update(invitations)
    matches.update(next_attempt_at=None)
