import logging
import time
from datetime import timedelta
from uuid import UUID

from django.core.cache import cache
from django.db.models import Q
from django.utils import timezone

from threadwork.accounts.models import User
from threadwork.core import limits, mail
from threadwork.core.pruning import delete_in_batches
from threadwork.core.scheduling import run_every
from threadwork.notifications.delivery import IS_EMAILED
from threadwork.notifications.emails import create_unread_email
from threadwork.notifications.feed import create_entries
from threadwork.notifications.models import Device, Notification
from threadwork.notifications.selectors import get_device, list_notifications

logger = logging.getLogger(__name__)

EMAIL_DELAY = timedelta(minutes=10)
# A failed email is retried until its notifications reach this age.
MAX_EMAIL_AGE = timedelta(days=1)
# A run starts no further email after this time, and the next run continues.
MAX_RUN_SECONDS = 50
RUN_LOCK_KEY = "digests:lock"
# Longer than a run whose last email waits mail.JOB_TIMEOUT_SECONDS for each of its 10 SMTP replies.
RUN_LOCK_SECONDS = MAX_RUN_SECONDS + 11 * mail.JOB_TIMEOUT_SECONDS


@run_every(timedelta(hours=6))
def delete_expired_notifications() -> None:
    cutoff = timezone.now() - timedelta(days=limits.NOTIFICATION_DAYS)
    delete_in_batches(Notification.objects.filter(created_at__lt=cutoff))


@run_every(timedelta(minutes=1))
def email_unread_notifications() -> None:
    """Send each user at most one email per EMAIL_DELAY, listing notifications older than that."""
    # One run at a time: no email is sent twice, and a hanging mail server occupies only one of the
    # worker's processes.
    if not cache.add(RUN_LOCK_KEY, True, RUN_LOCK_SECONDS):
        return
    try:
        _email_due_users()
    finally:
        cache.delete(RUN_LOCK_KEY)


def _email_due_users() -> None:
    deadline = time.monotonic() + MAX_RUN_SECONDS
    user_ids = Notification.objects.filter(_build_due_filter()).values_list("user_id", flat=True)
    for user_id in user_ids.distinct():
        if time.monotonic() > deadline:
            return
        try:
            _email_user(user_id)
        except mail.MailServerError as error:
            logger.error("Notification emails are postponed: %s", error)
            return
        except mail.MailTimeoutError:
            # The email may have arrived, and an immediate retry could starve the other users.
            cache.set(_get_backoff_key(user_id), True, EMAIL_DELAY.total_seconds())
            logger.warning("Notification email to user_id=%s timed out", user_id)
        except mail.TemporaryMailError as error:
            logger.warning("Notification email to user_id=%s is postponed: %s", user_id, error)
        except Exception:
            logger.exception("Notification email to user_id=%s failed", user_id)


def _get_backoff_key(user_id: UUID) -> str:
    return f"digests:backoff:{user_id}"


def _build_due_filter() -> Q:
    now = timezone.now()
    cutoff = now - EMAIL_DELAY
    is_pending = Q(
        read=False, emailed_at=None, should_push=True, created_at__gte=now - MAX_EMAIL_AGE
    )
    has_delay_elapsed = Q(created_at__lte=cutoff) | Q(email_pending_since__lte=cutoff)
    return IS_EMAILED & is_pending & has_delay_elapsed & Q(is_suspended=False)


def _email_user(user_id: UUID) -> None:
    user = User.objects.filter(id=user_id, is_active=True).first()
    if user is None:
        return
    device = get_device(user)
    if not _can_email_now(device):
        return
    notifications = list_notifications(user).filter(
        _build_due_filter(), created_at__lte=timezone.now()
    )
    rows = list(notifications.select_related("session", "actor").order_by("-created_at", "-id"))
    entries = [entry for entry in create_entries(device, rows) if entry.should_push]
    if not entries:
        return
    try:
        message = create_unread_email(user, entries)
        mail.send_email(message, timeout_seconds=mail.JOB_TIMEOUT_SECONDS)
    except mail.PermanentMailError as error:
        logger.warning("Notification email to user_id=%s is not retried: %s", user_id, error)
    emailed_ids = [entry.notification.id for entry in entries]
    # The `created_at` filter omits a `new_messages` entry that was renewed meanwhile.
    notifications.filter(id__in=emailed_ids).update(emailed_at=timezone.now())
    Device.objects.update_or_create(user=user, defaults={"last_emailed_at": timezone.now()})


def _can_email_now(device: Device) -> bool:
    if device.last_emailed_at and device.last_emailed_at > timezone.now() - EMAIL_DELAY:
        return False
    return not device.is_quiet_time() and not cache.has_key(_get_backoff_key(device.user_id))
