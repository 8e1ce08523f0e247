from collections.abc import Iterable, Mapping
from types import EllipsisType
from uuid import UUID

from django.db import transaction
from django.db.models import QuerySet

from threadwork.accounts.locks import lock_user
from threadwork.accounts.models import User
from threadwork.core.errors import NotFoundError
from threadwork.core.expressions import IsAnyOf
from threadwork.core.realtime import emit_after_commit, publish_event
from threadwork.core.serializers import serialize_output
from threadwork.notifications.models import Device, Notification, NotificationKind, QuietHours
from threadwork.notifications.serializers import NotificationUpdateSerializer

MAX_LISTED_READ_COUNT = 100


def publish_feed_update(*, user_ids: Iterable[UUID]) -> None:
    """Make `user_ids` refetch their notifications."""
    publish_event("notification:update", {}, user_ids=user_ids)


@transaction.atomic
def mark_notification_read(*, user: User, notification_id: UUID) -> None:
    entries = Notification.objects.filter(id=notification_id)
    if not entries.filter(user=user).exists():
        raise NotFoundError()
    _mark_read(user, entries)


@transaction.atomic
def mark_all_notifications_read(*, user: User) -> None:
    _mark_read(user, Notification.objects.filter(is_suspended=False))


def mark_message_notifications_read(*, user: User, message_ids: Iterable[UUID]) -> None:
    """`message_ids` can be an unevaluated queryset, which becomes a subquery."""
    _mark_read(user, Notification.objects.filter(ref_id__in=message_ids))


def mark_addressed_notifications_read(*, user: User, message_ids: Iterable[UUID]) -> None:
    """Omits `new_messages`, which also stands for the messages before its `ref_id`."""
    entries = Notification.objects.filter(ref_id__in=message_ids)
    _mark_read(user, entries.exclude(kind=NotificationKind.NEW_MESSAGES))


@transaction.atomic(savepoint=False)
def _mark_read(user: User, notifications: QuerySet[Notification]) -> None:
    # The lock keeps a renewal from changing an entry between the two statements.
    unread = notifications.filter(user=user, read=False).select_for_update()
    if read_ids := list(unread.values_list("id", flat=True)):
        Notification.objects.filter(IsAnyOf("id", read_ids)).update(read=True)
        update = {"read_ids": read_ids} if len(read_ids) <= MAX_LISTED_READ_COUNT else {}
        payload = serialize_output(NotificationUpdateSerializer, update)
        # The feed's digest covers which entries are read.
        emit_after_commit("notification:update", payload, [user.id])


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
