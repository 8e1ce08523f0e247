from collections.abc import Iterable, Mapping
from types import EllipsisType
from uuid import UUID

from django.db import transaction

from threadwork.accounts.locks import lock_user
from threadwork.accounts.models import User
from threadwork.core.errors import NotFoundError
from threadwork.core.realtime import publish_event
from threadwork.notifications.models import Device, Notification, NotificationKind, QuietHours


def publish_feed_update(*, user_ids: Iterable[UUID]) -> None:
    """Make `user_ids` refetch their notifications."""
    publish_event("notification:update", {}, user_ids=user_ids)


@transaction.atomic
def mark_notification_read(*, user: User, notification_id: UUID) -> None:
    if not Notification.objects.filter(user=user, id=notification_id).update(read=True):
        raise NotFoundError()
    publish_feed_update(user_ids=[user.id])


@transaction.atomic
def mark_all_notifications_read(*, user: User) -> None:
    if Notification.objects.filter(user=user, read=False, is_suspended=False).update(read=True):
        publish_feed_update(user_ids=[user.id])


def mark_message_notifications_read(*, user: User, message_ids: Iterable[UUID]) -> None:
    """Takes one statement when `message_ids` is an unevaluated queryset."""
    if Notification.objects.filter(user=user, read=False, ref_id__in=message_ids).update(read=True):
        publish_feed_update(user_ids=[user.id])


def mark_addressed_notifications_read(*, user: User, message_ids: Iterable[UUID]) -> None:
    """Omits `new_messages`, which also stands for the messages before its `ref_id`."""
    entries = Notification.objects.filter(user=user, read=False, ref_id__in=message_ids)
    if entries.exclude(kind=NotificationKind.NEW_MESSAGES).update(read=True):
        publish_feed_update(user_ids=[user.id])


@transaction.atomic
def update_device(
    *,
    user: User,
    push_enabled: bool | None = None,
    prefs: Mapping[str, bool] | None = None,
    quiet_hours: QuietHours | EllipsisType | None = ...,
) -> Device:
    """`prefs` is merged, so that changes to different kinds from two phones both apply."""
    lock_user(user.id)
    device, _ = Device.objects.get_or_create(user=user)
    if push_enabled is not None:
        device.push_enabled = push_enabled
    if quiet_hours is not ...:
        device.quiet_start = quiet_hours["start"] if quiet_hours else None
        device.quiet_end = quiet_hours["end"] if quiet_hours else None
    device.prefs.update(prefs or {})
    device.save(update_fields=["push_enabled", "prefs", "quiet_start", "quiet_end"])
    return device
