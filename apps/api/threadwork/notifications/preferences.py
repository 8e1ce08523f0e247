from dataclasses import dataclass
from uuid import UUID

from django.db import transaction

from threadwork.accounts.locks import lock_user
from threadwork.accounts.models import User
from threadwork.core.realtime import publish_event
from threadwork.core.serializers import serialize_output
from threadwork.notifications.delivery import withdraw_notifications
from threadwork.notifications.models import (
    NotificationKind,
    NotifyLevel,
    SessionPreference,
    get_notify_level,
)
from threadwork.notifications.serializers import SessionPreferencesSerializer
from threadwork.notifications.services import publish_feed_update
from threadwork.sessions.access import get_session


@dataclass
class EffectivePreferences:
    session_id: UUID
    notify: str
    pinned: bool


@transaction.atomic
def update_session_preferences(
    *, user: User, session_id: UUID, notify: str | None = None, pinned: bool | None = None
) -> EffectivePreferences:
    """An omitted field keeps its value."""
    lock_user(user.id)
    session = get_session(user, session_id)
    rows = SessionPreference.objects.select_for_update()
    row, _ = rows.get_or_create(session=session, user=user)
    was_muted = row.notify == NotifyLevel.NONE
    if notify is not None:
        row.notify = notify
    if pinned is not None:
        row.pinned = pinned
    row.save()
    if notify not in (None, NotifyLevel.ALL):
        entries = user.notifications.filter(session=session, kind=NotificationKind.NEW_MESSAGES)
        withdraw_notifications(entries)
    has_muting_changed = was_muted != (row.notify == NotifyLevel.NONE)
    if has_muting_changed and user.notifications.filter(session=session, read=False).exists():
        # The feed's `badge_count` changed.
        publish_feed_update(user_ids=[user.id])

    preferences = EffectivePreferences(
        session.id, get_notify_level(session.type, row.notify), row.pinned
    )
    payload = serialize_output(SessionPreferencesSerializer, preferences)
    publish_event("session:preferences", payload, user_ids=[user.id])
    return preferences
