from datetime import UTC, datetime, time, timedelta
from typing import TypedDict
from uuid import UUID
from zoneinfo import ZoneInfo

from django.contrib.postgres.fields import ArrayField
from django.contrib.postgres.indexes import GinIndex
from django.db import models
from django.db.models import F, Q
from django.utils import timezone

from threadwork.accounts.models import User
from threadwork.core.models import BaseModel, create_choice_constraint
from threadwork.sessions.models import Session, SessionType

# The `Notification.outcome` of a `replied` entry for a follower of the discussed task.
COMMENTED_OUTCOME = "commented"
# The `Notification.outcome` of an `assigned` entry for the tasks of a departing user.
HANDED_OVER_OUTCOME = "handed_over"
# The `Notification.outcome` of a `shared` entry for a session's new owner.
OWNER_OUTCOME = "owner"


class NotificationKind(models.TextChoices):
    SHARED = "shared"
    STATUS_CHANGED = "status_changed"
    ASSIGNED = "assigned"
    MENTIONED = "mentioned"
    ACCESS_REQUEST = "access_request"
    APPROVAL_REQUESTED = "approval_requested"
    APPROVAL_DECIDED = "approval_decided"
    DUE_SOON = "due_soon"
    NEW_MESSAGES = "new_messages"
    REPLIED = "replied"
    TASK_CHANGED = "task_changed"
    ACCESS_DENIED = "access_denied"
    EVENT_INVITED = "event_invited"
    EVENT_CHANGED = "event_changed"
    EVENT_SOON = "event_soon"


class TaskChange(models.TextChoices):
    COMPLETED = "completed"
    DELETED = "deleted"
    RESCHEDULED = "rescheduled"


class EventChange(models.TextChoices):
    RESCHEDULED = "rescheduled"
    RELOCATED = "relocated"
    DELETED = "deleted"
    # An occurrence was deleted together with the following ones.
    ENDED = "ended"
    RESTORED = "restored"


# The outcomes of the entries that report the deletion of their item.
DELETION_OUTCOMES = (TaskChange.DELETED, EventChange.DELETED, EventChange.ENDED)


class RefKind(models.TextChoices):
    MESSAGE = "message"
    TASK = "task"
    EVENT = "event"
    ACCESS_REQUEST = "access_request"


class NotifyLevel(models.TextChoices):
    ALL = "all"
    RELEVANT = "relevant"
    NONE = "none"


class Notification(BaseModel):
    """Holds no user text, so that deleting the item at `ref_id` leaves no copy of its text."""

    user = models.ForeignKey(User, models.CASCADE, related_name="notifications", db_index=False)
    kind = models.CharField(max_length=32, choices=NotificationKind)
    session = models.ForeignKey(Session, models.CASCADE, related_name="+")
    actor = models.ForeignKey(User, models.PROTECT, null=True, related_name="+")
    ref_kind = models.CharField(max_length=16, choices=RefKind, null=True)
    ref_id = models.UUIDField(null=True)
    # For one occurrence of a repeating event, its `occurrenceDate`.
    occurrence_date = models.DateField(null=True)
    # For `due_soon` and `event_soon`, the `key` that /me/reminders lists for the same reminder.
    reminder_key = models.CharField(max_length=64, null=True)
    # The new SessionStatus for `status_changed`, the Approval for `approval_decided`, the
    # TaskChange for `task_changed`, the EventChange for `event_changed`, and the lowercase name of
    # the user's Level for `shared`.
    outcome = models.CharField(max_length=16, default="")
    # Above 1 for the summary of one action on many sessions, of which `session` is one.
    session_count = models.PositiveIntegerField(default=1, db_default=1)
    # For the summary of one action on several tasks, their ids. The first is `ref_id`.
    # For a new owner's `shared` entry, which has no `ref_id`, the tasks that they took over.
    summary_ids = ArrayField(models.UUIDField(), null=True)
    read = models.BooleanField(default=False)
    # Set on an unread entry while its item is in the trash. It is not listed, counted or emailed.
    is_suspended = models.BooleanField(default=False, db_default=False)
    # The decision from the user's level and `Device` at creation, without quiet hours.
    should_push = models.BooleanField(db_default=True)
    emailed_at = models.DateTimeField(null=True)
    # For a renewed `new_messages` entry, the time of its first message that was not emailed.
    # Null when that is `created_at`.
    email_pending_since = models.DateTimeField(null=True)

    class Meta:
        indexes = [
            models.Index(name="notification_feed", fields=["user", "-created_at", "-id"]),
            models.Index(name="notification_unread", fields=["user"], condition=Q(read=False)),
            models.Index(name="notification_ref", fields=["ref_id"]),
            GinIndex(
                name="notification_summary",
                fields=["summary_ids"],
                condition=Q(summary_ids__isnull=False),
            ),
            models.Index(
                name="notification_reminder",
                fields=["reminder_key"],
                condition=Q(reminder_key__isnull=False),
            ),
            models.Index(
                name="notification_not_emailed",
                fields=["created_at"],
                condition=Q(read=False, emailed_at=None),
            ),
        ]
        constraints = [
            create_choice_constraint("kind", NotificationKind),
            models.UniqueConstraint(
                name="notification_one_new_messages",
                fields=["session", "user"],
                condition=Q(kind=NotificationKind.NEW_MESSAGES),
            ),
            models.CheckConstraint(
                name="notification_ref_complete",
                condition=Q(ref_kind=None, ref_id=None)
                | Q(ref_kind__isnull=False, ref_id__isnull=False),
            ),
        ]

    @property
    def task_ids(self) -> list[UUID]:
        """The tasks that this is about. Only for the `ref_kind` TASK."""
        return self.summary_ids or ([self.ref_id] if self.ref_id else [])

    @task_ids.setter
    def task_ids(self, task_ids: list[UUID]) -> None:
        self.ref_id = task_ids[0]
        self.summary_ids = task_ids if len(task_ids) > 1 else None

    @property
    def is_summary(self) -> bool:
        return bool(self.summary_ids)

    @property
    def session_name(self) -> str:
        """In a direct session the actor is the other user, after whom the session is named."""
        if self.kind == NotificationKind.ACCESS_DENIED:
            # The requester may have no access to the session.
            return ""
        if self.session.is_direct and self.actor is not None:
            return self.actor.display_name
        return self.session.name


class QuietHours(TypedDict):
    start: time
    end: time


class Device(models.Model):
    """A user's push and email preferences. A user without a row has everything enabled."""

    user = models.OneToOneField(User, models.CASCADE, primary_key=True, related_name="device")
    push_enabled = models.BooleanField(default=True)
    # {NotificationKind: bool}. A missing kind is enabled.
    prefs = models.JSONField(default=dict)
    # Times of day in the user's time zone. An end before the start is on the next day.
    quiet_start = models.TimeField(null=True)
    quiet_end = models.TimeField(null=True)
    last_emailed_at = models.DateTimeField(null=True)

    class Meta:
        constraints = [
            models.CheckConstraint(
                name="device_quiet_hours_valid",
                condition=Q(quiet_start=None, quiet_end=None)
                | Q(quiet_start__isnull=False, quiet_end__isnull=False)
                & ~Q(quiet_start=F("quiet_end")),
            )
        ]

    @property
    def quiet_hours(self) -> QuietHours | None:
        if self.quiet_start is None or self.quiet_end is None:
            return None
        return {"start": self.quiet_start, "end": self.quiet_end}

    @property
    def prefs_by_kind(self) -> dict[str, bool]:
        return {kind: self.prefs.get(kind, True) for kind in NotificationKind.values}

    def allows_push(self, kind: str) -> bool:
        return self.push_enabled and self.prefs.get(kind, True)

    def is_quiet_time(self) -> bool:
        return self.find_quiet_end(timezone.now()) is not None

    def find_quiet_end(self, instant: datetime) -> datetime | None:
        """When the quiet hours that contain `instant` end, or None if it is outside them."""
        if self.quiet_hours is None:
            return None
        start, end = self.quiet_hours["start"], self.quiet_hours["end"]
        local = instant.astimezone(ZoneInfo(self.user.time_zone))
        clock = local.time()
        is_quiet = start <= clock < end if start < end else not end <= clock < start
        if not is_quiet:
            return None
        day = local.date() if clock < end else local.date() + timedelta(days=1)
        return datetime.combine(day, end, local.tzinfo).astimezone(UTC)


class SessionPreference(models.Model):
    """One user's settings for one session. A user without a row has the defaults."""

    session = models.ForeignKey(Session, models.CASCADE, related_name="preferences", db_index=False)
    user = models.ForeignKey(User, models.CASCADE, related_name="session_preferences")
    # Null until the user chooses a level, so that the default follows the session's type.
    notify = models.CharField(max_length=16, choices=NotifyLevel, null=True)
    pinned = models.BooleanField(default=False)

    class Meta:
        constraints = [
            create_choice_constraint("notify", NotifyLevel),
            models.UniqueConstraint(name="sessionpreference_unique", fields=["session", "user"]),
        ]


def get_notify_level(session_type: str, chosen_level: str | None) -> str:
    """`chosen_level` is the user's `SessionPreference.notify`, or None without a row."""
    default_level = NotifyLevel.ALL if session_type == SessionType.CHAT else NotifyLevel.RELEVANT
    return chosen_level or default_level
