from dataclasses import dataclass
from typing import Any

from threadwork.accounts.models import User
from threadwork.core.pagination import paginate
from threadwork.feed.entries import FeedEntry, create_entries
from threadwork.notifications.selectors import count_unread_notifications, list_notifications


@dataclass
class FeedPage:
    results: list[FeedEntry]
    next_cursor: str | None
    unread_count: int
    unread_mention_count: int


def get_feed_page(
    *, user: User, unread: bool = False, kind: str | None = None, **page_options: Any
) -> FeedPage:
    notifications = list_notifications(user).select_related("session", "actor")
    if unread:
        notifications = notifications.filter(read=False)
    if kind:
        notifications = notifications.filter(kind=kind)
    page = paginate(notifications, ordering=["-created_at", "-id"], **page_options)
    entries = create_entries(user, page.results)
    return FeedPage(entries, page.next_cursor, **count_unread_notifications(user))
