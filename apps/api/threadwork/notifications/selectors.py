from collections.abc import Collection
from typing import Any
from uuid import UUID

from django.db.models import Count, Q, QuerySet

from threadwork.accounts.models import User
from threadwork.core.expressions import IsAnyOf
from threadwork.notifications.models import (
    Device,
    Notification,
    NotificationKind,
    NotifyLevel,
    SessionPreference,
)
from threadwork.sessions.access import list_reachable_session_ids
from threadwork.sessions.models import SessionAccess


def list_notifications(user: User) -> QuerySet[Notification]:
    return filter_listed(user.notifications.all(), reachable_ids=list_reachable_session_ids(user))


def filter_listed(
    notifications: QuerySet[Notification], *, reachable_ids: QuerySet[SessionAccess, Any]
) -> QuerySet[Notification]:
    """Those of sessions that their user can still reach, and denials, which name no session."""
    is_denial = Q(kind=NotificationKind.ACCESS_DENIED)
    return notifications.filter(Q(session__in=reachable_ids) | is_denial, is_suspended=False)


def count_unread_notifications(user: User) -> dict[str, int]:
    muted_ids = user.session_preferences.filter(notify=NotifyLevel.NONE).values("session")
    return (
        list_notifications(user)
        .filter(read=False)
        .aggregate(
            unread_count=Count("id"),
            badge_count=Count("id", filter=~Q(session__in=muted_ids)),
            unread_mention_count=Count("id", filter=Q(kind=NotificationKind.MENTIONED)),
        )
    )


def find_muted_keys(notifications: Collection[Notification]) -> set[tuple[UUID, UUID]]:
    """The (session id, user id) pairs at the level NONE, among those of `notifications`."""
    preferences = SessionPreference.objects.filter(
        IsAnyOf("session", {row.session_id for row in notifications}),
        IsAnyOf("user", {row.user_id for row in notifications}),
        notify=NotifyLevel.NONE,
    )
    return set(preferences.values_list("session_id", "user_id"))


def get_device(user: User) -> Device:
    device = Device.objects.filter(user=user).first() or Device()
    device.user = user
    return device
