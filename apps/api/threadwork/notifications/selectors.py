from django.db.models import Count, Q, QuerySet

from threadwork.accounts.models import User
from threadwork.notifications.models import Device, Notification, NotificationKind
from threadwork.sessions.access import list_reachable_session_ids


def list_notifications(user: User) -> QuerySet[Notification]:
    """Those of sessions that `user` can still reach, and denials, which name no session."""
    is_reachable = Q(session__in=list_reachable_session_ids(user))
    is_denial = Q(kind=NotificationKind.ACCESS_DENIED)
    return user.notifications.filter(is_reachable | is_denial, is_suspended=False)


def count_unread_notifications(user: User) -> dict[str, int]:
    return (
        list_notifications(user)
        .filter(read=False)
        .aggregate(
            unread_count=Count("id"),
            unread_mention_count=Count("id", filter=Q(kind=NotificationKind.MENTIONED)),
        )
    )


def get_device(user: User) -> Device:
    device = Device.objects.filter(user=user).first() or Device()
    device.user = user
    return device
