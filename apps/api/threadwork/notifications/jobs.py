import logging
from datetime import timedelta
from smtplib import SMTPRecipientsRefused
from uuid import UUID

from django.db import transaction
from django.db.models import Q
from django.utils import timezone

from threadwork.accounts.models import User
from threadwork.core.scheduling import run_every
from threadwork.notifications.emails import create_unread_email
from threadwork.notifications.feed import create_entries
from threadwork.notifications.models import Notification, NotificationKind
from threadwork.notifications.selectors import list_notifications

logger = logging.getLogger(__name__)

EMAIL_DELAY = timedelta(minutes=10)
# A failed email is retried until its notifications reach this age.
MAX_EMAIL_AGE = timedelta(days=1)
EMAILED_KINDS = [
    NotificationKind.MENTIONED,
    NotificationKind.ASSIGNED,
    NotificationKind.APPROVAL_REQUESTED,
    NotificationKind.APPROVAL_DECIDED,
    NotificationKind.ACCESS_REQUEST,
]


@run_every(timedelta(minutes=1))
def email_unread_notifications() -> None:
    """Send each user at most one email per EMAIL_DELAY, listing notifications older than that."""
    user_ids = Notification.objects.filter(_build_due_filter()).values_list("user_id", flat=True)
    for user_id in user_ids.distinct():
        try:
            _email_user(user_id)
        except Exception:
            logger.exception("Notification email to user_id=%s failed", user_id)


def _build_due_filter() -> Q:
    now = timezone.now()
    return Q(
        read=False,
        emailed_at=None,
        should_push=True,
        kind__in=EMAILED_KINDS,
        created_at__range=(now - MAX_EMAIL_AGE, now - EMAIL_DELAY),
    )


@transaction.atomic
def _email_user(user_id: UUID) -> None:
    # A concurrent run skips the locked user, and a later run finds `emailed_at` set.
    users = User.objects.select_for_update(skip_locked=True, no_key=True)
    user = users.filter(id=user_id, is_active=True).first()
    if user is None or _was_emailed_recently(user):
        return
    notifications = list_notifications(user).filter(_build_due_filter())
    rows = list(notifications.select_related("session", "actor").order_by("-created_at", "-id"))
    entries = [entry for entry in create_entries(user, rows) if entry.should_push]
    if not entries:
        return
    try:
        create_unread_email(user, entries).send()
    except SMTPRecipientsRefused:
        logger.warning("The mail server rejected the address of user_id=%s; no retry", user_id)
    emailed_ids = [entry.notification.id for entry in entries]
    Notification.objects.filter(id__in=emailed_ids).update(emailed_at=timezone.now())


def _was_emailed_recently(user: User) -> bool:
    now = timezone.now()
    return user.notifications.filter(
        # The bound on `created_at` keeps the statement on the feed index.
        created_at__gt=now - MAX_EMAIL_AGE - EMAIL_DELAY,
        emailed_at__gt=now - EMAIL_DELAY,
    ).exists()
