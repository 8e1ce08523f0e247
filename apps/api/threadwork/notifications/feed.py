"""Joins notifications with the current state of their items, so deleted text is never shown."""

from collections import defaultdict
from collections.abc import Collection, Iterable, Mapping, Sequence
from dataclasses import dataclass
from datetime import datetime
from typing import Any
from uuid import UUID
from zoneinfo import ZoneInfo

from django.db.models import QuerySet
from django.utils import timezone

from threadwork.accounts.models import User
from threadwork.chat.models import Message, load_display_names
from threadwork.core.expressions import IsAnyOf
from threadwork.events.models import Event
from threadwork.notifications import formatting
from threadwork.notifications.event_formatting import PreviewParts, find_notified_occurrence
from threadwork.notifications.formatting import Item, TextSpan
from threadwork.notifications.models import (
    DELETION_OUTCOMES,
    Device,
    Notification,
    NotificationKind,
    RefKind,
)
from threadwork.notifications.selectors import (
    find_muted_keys,
)
from threadwork.sessions.models import AccessRequest, SessionAccess
from threadwork.tasks.models import Task

_ITEMS: dict[str, QuerySet[Any]] = {
    # A deleted message, and the card of a deleted item, have no body.
    RefKind.MESSAGE: Message.objects.exclude(body="").select_related("reply_to"),
    RefKind.TASK: Task.objects.all(),
    RefKind.EVENT: Event.objects.all(),
    RefKind.ACCESS_REQUEST: AccessRequest.objects.all(),
}
_ITEMS_WITH_TRASH: dict[str, QuerySet[Any]] = {
    RefKind.TASK: Task.with_trash.all(),
    RefKind.EVENT: Event.with_trash.all(),
}


@dataclass
class FeedEntry:
    notification: Notification
    headline: list[TextSpan]
    preview: str
    preview_parts: PreviewParts | None
    ref_deleted: bool
    should_push: bool

    @property
    def title(self) -> str:
        return "".join(span.text for span in self.headline)


def create_entries(device: Device, notifications: Sequence[Notification]) -> list[FeedEntry]:
    """Takes a constant number of statements. Select `session` and `actor` with `notifications`."""
    user = device.user
    session_ids = {notification.session_id for notification in notifications}
    access = SessionAccess.objects.filter(user=user, session__in=session_ids)
    reachable_ids = set(access.values_list("session_id", flat=True))
    # Access can end between the caller's statement and the one that reads `reachable_ids`.
    rows = [
        row
        for row in notifications
        if row.session_id in reachable_ids or row.kind == NotificationKind.ACCESS_DENIED
    ]
    pushable_rows = [
        row for row in rows if row.should_push and not row.read and device.allows_push(row.kind)
    ]
    pushed_ids = set()
    if pushable_rows and not device.is_quiet_time():
        muted_keys = find_muted_keys(pushable_rows)
        pushed_ids = {
            row.id for row in pushable_rows if (row.session_id, user.id) not in muted_keys
        }
    return build_entries(rows, users={user.id: user}, pushed_ids=pushed_ids)


def build_entries(
    notifications: Sequence[Notification],
    *,
    users: Mapping[UUID, User],
    pushed_ids: Collection[UUID],
) -> list[FeedEntry]:
    """Authorizes nobody. `users` has the recipients, and their settings allow `pushed_ids`."""
    items = _load_items(notifications)
    names = load_mentioned_names(item for item in items.values() if isinstance(item, Message))
    now = timezone.now()

    def format_preview(notification: Notification, item: Item | None) -> str:
        time_zone = ZoneInfo(users[notification.user_id].time_zone)
        if isinstance(item, Message):
            return formatting.format_message_preview(item, names=names)
        if isinstance(item, Task):
            return formatting.format_task_preview(notification, item, time_zone=time_zone)
        if isinstance(item, Event):
            return formatting.format_event_preview(notification, item, time_zone=time_zone, now=now)
        if isinstance(item, AccessRequest):
            return formatting.format_request_preview(notification, item)
        if notification.ref_id:
            return formatting.format_deleted_preview(notification)
        return formatting.format_session_preview(notification)

    def create_entry(notification: Notification) -> FeedEntry:
        item = items.get(notification.ref_id) if notification.ref_id else None
        reports_deletion = notification.outcome in DELETION_OUTCOMES
        ref_deleted = reports_deletion or (notification.ref_id is not None and item is None)
        is_current = not notification.read and (reports_deletion or not ref_deleted)
        if notification.kind == NotificationKind.EVENT_SOON and isinstance(item, Event):
            is_current = is_current and not _has_ended(notification, item, now)
        return FeedEntry(
            notification=notification,
            headline=formatting.format_headline(notification, item),
            preview=format_preview(notification, item),
            preview_parts=(
                formatting.build_event_parts(notification, item, now=now)
                if isinstance(item, Event)
                else None
            ),
            ref_deleted=ref_deleted,
            should_push=notification.id in pushed_ids and is_current,
        )

    return [create_entry(row) for row in notifications]


def load_mentioned_names(messages: Iterable[Message]) -> dict[UUID, str]:
    return load_display_names({user_id for message in messages for user_id in message.mentions})


def _has_ended(notification: Notification, event: Event, now: datetime) -> bool:
    occurrence = find_notified_occurrence(notification, event, now)
    return occurrence is None or occurrence.end_at <= now


def _load_items(notifications: Sequence[Notification]) -> dict[UUID, Item]:
    ref_ids: dict[tuple[str, bool], set[UUID]] = defaultdict(set)
    for row in notifications:
        if row.ref_kind and row.ref_id:
            ref_ids[row.ref_kind, row.outcome in DELETION_OUTCOMES].add(row.ref_id)
    items: dict[UUID, Item] = {}
    for (ref_kind, reports_deletion), ids in ref_ids.items():
        # Only the entry that reports an item's deletion names it, until the item is erased.
        queryset = (_ITEMS_WITH_TRASH if reports_deletion else _ITEMS)[ref_kind]
        items |= {item.id: item for item in queryset.filter(IsAnyOf("id", ids))}
    return items
