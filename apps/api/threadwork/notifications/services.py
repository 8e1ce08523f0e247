from collections.abc import Collection, Iterable, Mapping
from uuid import UUID

from django.db import transaction

from threadwork.accounts.locks import lock_user
from threadwork.accounts.models import User
from threadwork.core.errors import NotFoundError
from threadwork.core.expressions import IsAnyOf
from threadwork.core.models import INSERT_BATCH_SIZE
from threadwork.core.realtime import publish_event
from threadwork.notifications.models import Device, Notification, NotificationKind, RefKind
from threadwork.notifications.serializers import NotificationSerializer
from threadwork.sessions.bulk_events import SessionEvent, publish_events
from threadwork.sessions.writes import SessionWrite


def create_notifications(
    write: SessionWrite,
    *,
    kind: NotificationKind,
    user_ids: Iterable[UUID],
    ref_kind: RefKind | None = None,
    ref_id: UUID | None = None,
    outcome: str = "",
) -> None:
    """Notify those of `user_ids` who have access, except the actor."""
    # A periodic job creates reminders, so they have no actor.
    actor_id = None if kind == NotificationKind.DUE_SOON else write.actor_id
    recipient_ids = (write.levels.keys() & user_ids) - {actor_id}
    save_notifications(
        [
            Notification(
                user_id=user_id,
                kind=kind,
                session=write.session,
                actor_id=actor_id,
                ref_kind=ref_kind,
                ref_id=ref_id,
                outcome=outcome,
            )
            for user_id in recipient_ids
        ]
    )


def save_notifications(notifications: Collection[Notification]) -> None:
    """Insert and publish `notifications`, whose sessions are locked and whose users have access."""
    if not notifications:
        return
    user_ids = {notification.user_id for notification in notifications}
    devices = {row.user_id: row for row in Device.objects.filter(IsAnyOf("user", user_ids))}
    for notification in notifications:
        device = devices.get(notification.user_id)
        notification.should_push = device is None or device.allows_push(notification.kind)
    Notification.objects.bulk_create(notifications, batch_size=INSERT_BATCH_SIZE)

    serialize = NotificationSerializer().to_representation
    publish_events(
        [
            SessionEvent(row.session_id, "notification:new", serialize(row), [row.user_id])
            for row in notifications
        ]
    )


def publish_feed_update(*, user_ids: Iterable[UUID]) -> None:
    """Make `user_ids` refetch their notifications."""
    publish_event("notification:update", {}, user_ids=user_ids)


def mark_notification_read(*, user: User, notification_id: UUID) -> None:
    if not Notification.objects.filter(user=user, id=notification_id).update(read=True):
        raise NotFoundError()
    publish_feed_update(user_ids=[user.id])


def mark_all_notifications_read(*, user: User) -> None:
    if Notification.objects.filter(user=user, read=False).update(read=True):
        publish_feed_update(user_ids=[user.id])


def mark_mentions_read(*, user: User, message_ids: Iterable[UUID]) -> None:
    """Takes one statement when `message_ids` is an unevaluated queryset."""
    if Notification.objects.filter(user=user, read=False, ref_id__in=message_ids).update(read=True):
        publish_feed_update(user_ids=[user.id])


@transaction.atomic
def update_device(
    *, user: User, push_enabled: bool | None = None, prefs: Mapping[str, bool] | None = None
) -> Device:
    """`prefs` is merged, so that changes to different kinds from two phones both apply."""
    lock_user(user.id)
    device, _ = Device.objects.get_or_create(user=user)
    if push_enabled is not None:
        device.push_enabled = push_enabled
    device.prefs.update(prefs or {})
    device.save()
    return device
