from dataclasses import dataclass
from typing import Any

from threadwork.accounts.models import User
from threadwork.core.pagination import NEWEST_FIRST, paginate_queryset
from threadwork.notifications.feed import FeedEntry, create_entries
from threadwork.notifications.selectors import (
    count_unread_notifications,
    get_device,
    list_notifications,
)


@dataclass
class FeedPage:
    results: list[FeedEntry]
    next_cursor: str | None
    unread_count: int
    badge_count: int
    unread_mention_count: int
    is_quiet_time: bool


def get_feed_page(
    *, user: User, unread: bool = False, kind: str | None = None, **page_options: Any
) -> FeedPage:
    notifications = list_notifications(user).select_related("session", "actor")
    if unread:
        notifications = notifications.filter(read=False)
    if kind:
        notifications = notifications.filter(kind=kind)
    page = paginate_queryset(notifications, ordering=NEWEST_FIRST, **page_options)
    device = get_device(user)
    entries = create_entries(device, page.results)
    return FeedPage(
        entries,
        page.next_cursor,
        is_quiet_time=device.is_quiet_time(),
        **count_unread_notifications(user),
    )
