"""The socket events of new and renewed entries. They carry the text, so no client fetches it."""

from collections.abc import Collection, Sequence
from datetime import datetime
from uuid import UUID

from django.db.models import prefetch_related_objects

from threadwork.accounts.models import User
from threadwork.chat.models import Message
from threadwork.core.expressions import IsAnyOf
from threadwork.core.realtime import publish_event
from threadwork.core.rows import RowListField
from threadwork.core.serializers import serialize_output
from threadwork.notifications.feed import build_entries, load_mentioned_names
from threadwork.notifications.formatting import format_headline, format_message_preview
from threadwork.notifications.models import Notification, NotificationKind
from threadwork.notifications.serializers import FeedEntrySerializer, NotificationRenewalSerializer
from threadwork.sessions.models import Session

_ENTRY_LIST = RowListField(child=FeedEntrySerializer())


def publish_entries(notifications: Sequence[Notification], *, pushed_ids: Collection[UUID]) -> None:
    """Call once the items of `notifications` are saved. `pushed_ids` is as for `build_entries`."""
    user_ids = {key for row in notifications for key in (row.user_id, row.actor_id) if key}
    users = User.objects.filter(IsAnyOf("id", user_ids)).in_bulk()
    for row in notifications:
        row.actor = users[row.actor_id] if row.actor_id else None
    prefetch_related_objects(notifications, "session")
    for entry in build_entries(notifications, users=users, pushed_ids=pushed_ids):
        payload = _ENTRY_LIST.serialize_row(entry)
        publish_event("notification:new", payload, user_ids=[entry.notification.user_id])


def publish_renewal(
    session: Session,
    message: Message,
    *,
    renewed_at: datetime,
    user_ids: set[UUID],
    pushed_user_ids: set[UUID],
) -> None:
    """Two events at most, because this runs for each message of a busy chat."""
    entry = Notification(kind=NotificationKind.NEW_MESSAGES, session=session, actor=message.author)
    renewal = {
        "session_id": session.id,
        "actor_id": message.author_id,
        "ref_id": message.id,
        "created_at": renewed_at,
        "headline": format_headline(entry, message),
        "preview": format_message_preview(message, names=load_mentioned_names([message])),
    }
    for should_push, recipient_ids in (
        (True, pushed_user_ids),
        (False, user_ids - pushed_user_ids),
    ):
        fields = {**renewal, "should_push": should_push}
        payload = serialize_output(NotificationRenewalSerializer, fields)
        publish_event("notification:renew", payload, user_ids=recipient_ids)
