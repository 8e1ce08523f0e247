from collections.abc import Iterable
from uuid import UUID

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
    preview: str = "",
) -> None:
    """Notify those of `user_ids` who have access, except the actor, in two statements."""
    # A reminder comes from the clock, not from a person.
    actor_id = None if kind == NotificationKind.DUE_SOON else write.actor_id
    recipient_ids = (write.levels.keys() & user_ids) - {actor_id}
    if not recipient_ids:
        return

    devices = Device.objects.filter(user_id__in=recipient_ids)
    muted_user_ids = {device.user_id for device in devices if not device.allows_push(kind)}
    notifications = Notification.objects.bulk_create(
        Notification(
            user_id=user_id,
            kind=kind,
            session=write.session,
            actor_id=actor_id,
            ref_kind=ref_kind,
            ref_id=ref_id,
            preview="" if ref_kind == RefKind.MESSAGE else preview,
            should_push=user_id not in muted_user_ids,
        )
        for user_id in recipient_ids
    )
    for notification in notifications:
        notification.preview = preview
        payload = NotificationSerializer.serialize(notification)
        publish_event("notification:new", payload, user_ids=[notification.user_id])


def publish_feed_update(*, user_ids: Iterable[UUID]) -> None:
    """Make `user_ids` refetch their notifications."""
    publish_event("notification:update", {}, user_ids=user_ids)
