from collections.abc import Collection, Iterable, Mapping
from uuid import UUID

from django.db import transaction

from threadwork.accounts.models import User
from threadwork.core.errors import NotFoundError
from threadwork.core.expressions import IsAnyOf
from threadwork.core.realtime import publish_event
from threadwork.notifications.models import Device, Notification, NotificationKind, RefKind
from threadwork.notifications.serializers import NotificationSerializer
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
    if not recipient_ids:
        return

    muted_user_ids = _find_muted_user_ids(recipient_ids, kind)
    notifications = Notification.objects.bulk_create(
        Notification(
            user_id=user_id,
            kind=kind,
            session=write.session,
            actor_id=actor_id,
            ref_kind=ref_kind,
            ref_id=ref_id,
            outcome=outcome,
            should_push=user_id not in muted_user_ids,
        )
        for user_id in recipient_ids
    )
    for notification in notifications:
        payload = NotificationSerializer(notification).data
        publish_event("notification:new", payload, user_ids=[notification.user_id])


def _find_muted_user_ids(user_ids: Collection[UUID], kind: str) -> set[UUID]:
    devices = Device.objects.filter(IsAnyOf("user", user_ids))
    return {device.user_id for device in devices if not device.allows_push(kind)}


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
    device, _ = Device.objects.select_for_update().get_or_create(user=user)
    if push_enabled is not None:
        device.push_enabled = push_enabled
    device.prefs.update(prefs or {})
    device.save()
    return device
