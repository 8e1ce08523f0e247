"""Decides who is notified, and whether by push and email as well as in the feed.

A service names the users whom its action concerns. This module applies their access, their level
for the session and their `Device`, in a number of statements that is independent of their count.
"""

from collections.abc import Collection, Iterable, Mapping
from datetime import date
from uuid import UUID

from django.db.models import Case, Exists, OuterRef, Q, QuerySet, When
from django.db.models.functions import Coalesce
from django.utils import timezone

from threadwork.chat.models import Message
from threadwork.core.expressions import IsAnyOf
from threadwork.core.models import INSERT_BATCH_SIZE
from threadwork.events.models import Event
from threadwork.notifications.feed_events import publish_entries, publish_renewal
from threadwork.notifications.models import (
    Device,
    Notification,
    NotifyLevel,
    RefKind,
    SessionPreference,
    get_notify_level,
)
from threadwork.notifications.models import NotificationKind as Kind
from threadwork.notifications.selectors import find_muted_keys
from threadwork.notifications.services import publish_feed_update
from threadwork.sessions.writes import SessionWrite

# At the level NONE these kinds are not created. The others reach only the feed.
KINDS_OMITTED_WHEN_MUTED = {
    Kind.NEW_MESSAGES,
    Kind.REPLIED,
    Kind.TASK_CHANGED,
    Kind.EVENT_CHANGED,
    Kind.APPROVAL_DECIDED,
    Kind.STATUS_CHANGED,
}
# An event without attendees invites nobody, so its changes are not emailed either.
_HAS_ATTENDEES = Exists(Event.with_trash.filter(id=OuterRef("ref_id"), attendee_ids__len__gt=0))
# The notifications that are emailed while unread, if they are also pushed.
IS_EMAILED = (
    Q(
        kind__in=[
            Kind.MENTIONED,
            Kind.REPLIED,
            Kind.ASSIGNED,
            Kind.APPROVAL_REQUESTED,
            Kind.APPROVAL_DECIDED,
            Kind.ACCESS_REQUEST,
            Kind.ACCESS_DENIED,
            Kind.EVENT_INVITED,
        ]
    )
    | Q(kind=Kind.NEW_MESSAGES, session__peer__isnull=False)
    | Q(_HAS_ATTENDEES, kind=Kind.EVENT_CHANGED)
)
_CHOSEN_LEVELS = SessionPreference.objects.values_list("user_id", "notify")
_NEW_MESSAGE_ENTRIES = Notification.objects.filter(kind=Kind.NEW_MESSAGES)
_UNREAD_USER_IDS = _NEW_MESSAGE_ENTRIES.filter(read=False).values_list("user_id", flat=True)
# The email job creates a row for everyone whom it mails, which still has the defaults.
_CUSTOMIZED_DEVICES = Device.objects.select_related("user").exclude(
    push_enabled=True, prefs={}, quiet_start=None
)


def create_notifications(
    write: SessionWrite,
    *,
    kind: Kind,
    user_ids: Iterable[UUID | None],
    ref_kind: RefKind | None = None,
    ref_id: UUID | None = None,
    outcome: str = "",
    actor_id: UUID | None = None,
    occurrence_date: date | None = None,
    reminder_key: str | None = None,
) -> set[UUID]:
    """Notify those of `user_ids` who have access, except the actor, and return their ids.

    An action with several kinds starts with the most specific, and omits the returned ids from the
    next. `actor_id` replaces the actor of `write`.
    """
    # A periodic job creates reminders, so they have no actor.
    actor_id = None if kind in (Kind.DUE_SOON, Kind.EVENT_SOON) else actor_id or write.actor_id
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
                occurrence_date=occurrence_date,
                reminder_key=reminder_key,
            )
            for user_id in recipient_ids
        ]
    )
    return recipient_ids


def save_notifications(notifications: Collection[Notification]) -> None:
    """Insert and publish `notifications`. The caller has locked and authorized their sessions."""
    if not notifications:
        return
    muted_keys = find_muted_keys(notifications)
    devices = _load_devices({row.user_id for row in notifications})
    rows = []
    for row in notifications:
        is_muted = (row.session_id, row.user_id) in muted_keys
        row.should_push = not is_muted and devices[row.user_id].allows_push(row.kind)
        if not (is_muted and row.kind in KINDS_OMITTED_WHEN_MUTED):
            rows.append(row)
    Notification.objects.bulk_create(rows, batch_size=INSERT_BATCH_SIZE)

    pushed_ids = {
        row.id for row in rows if row.should_push and not devices[row.user_id].is_quiet_time()
    }
    publish_entries(rows, pushed_ids=pushed_ids)


def list_subscriber_ids(write: SessionWrite) -> set[UUID]:
    """The users with access whose level for the session is ALL."""
    chosen_levels = dict(_CHOSEN_LEVELS.filter(session_id=write.session.id))
    return {
        user_id
        for user_id in write.levels
        if get_notify_level(write.session.type, chosen_levels.get(user_id)) == NotifyLevel.ALL
    }


def upsert_new_messages(write: SessionWrite, *, user_ids: set[UUID], message: Message) -> None:
    """Point each user's one `new_messages` entry for the session at `message`."""
    entries = _NEW_MESSAGE_ENTRIES.filter(session_id=write.session.id)
    renewed_ids = user_ids.intersection(_UNREAD_USER_IDS.filter(session_id=write.session.id))
    if renewed_ids:
        devices, now = _load_devices(renewed_ids), timezone.now()
        enabled_ids = [key for key in devices if devices[key].allows_push(Kind.NEW_MESSAGES)]
        entries.filter(IsAnyOf("user", renewed_ids)).update(
            ref_id=message.id,
            actor=message.author_id,
            created_at=now,
            # A user may have read the entry since the previous statement.
            read=False,
            emailed_at=None,
            email_pending_since=Case(
                When(
                    read=False, emailed_at=None, then=Coalesce("email_pending_since", "created_at")
                )
            ),
            should_push=IsAnyOf("user", enabled_ids),
        )
        publish_renewal(
            write.session,
            message,
            renewed_at=now,
            user_ids=renewed_ids,
            pushed_user_ids={key for key in enabled_ids if not devices[key].is_quiet_time()},
        )
    if other_ids := user_ids - renewed_ids:
        entries.filter(IsAnyOf("user", other_ids)).delete()
        create_notifications(
            write,
            kind=Kind.NEW_MESSAGES,
            user_ids=other_ids,
            ref_kind=RefKind.MESSAGE,
            ref_id=message.id,
            actor_id=message.author_id,
        )


def withdraw_notifications(notifications: QuerySet[Notification]) -> None:
    """Delete the unread ones of `notifications`, which are no longer true."""
    delete_notifications(notifications.filter(read=False))


def delete_notifications(notifications: QuerySet[Notification]) -> None:
    if user_ids := set(notifications.values_list("user_id", flat=True)):
        notifications.delete()
        publish_feed_update(user_ids=user_ids)


def set_notifications_suspended(
    notifications: QuerySet[Notification], *, is_suspended: bool
) -> None:
    """Call when the items of `notifications` enter or leave the trash. Read entries stay listed."""
    entries = notifications.filter(is_suspended=not is_suspended)
    if is_suspended:
        entries = entries.filter(read=False)
    if user_ids := set(entries.values_list("user_id", flat=True)):
        entries.update(is_suspended=is_suspended)
        publish_feed_update(user_ids=user_ids)


def _load_devices(user_ids: Collection[UUID]) -> Mapping[UUID, Device]:
    devices = _CUSTOMIZED_DEVICES.filter(IsAnyOf("user", user_ids))
    return dict.fromkeys(user_ids, Device()) | {device.user_id: device for device in devices}
