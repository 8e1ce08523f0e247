from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from django.db.models import Case, F, Q, Value, When
from django.db.models.functions import Greatest, Left
from django.utils import timezone

from threadwork.accounts.models import User
from threadwork.core import limits
from threadwork.core.expressions import IsAnyOf
from threadwork.events.models import Event
from threadwork.sessions.access import list_reachable_sessions
from threadwork.tasks.models import Task, TaskStatus

# One more than is shown, which tells whether the text was cut.
_EXCERPT_LENGTH = limits.CALENDAR_FEED_NOTES + 1


@dataclass(frozen=True)
class FeedContent:
    """Each event and task has an `excerpt` of its notes or description."""

    user_id: UUID
    now: datetime
    session_names: dict[UUID, str]
    events: list[Event]
    tasks: list[Task]


def load_feed_content(user: User) -> FeedContent:
    """The events and open due tasks of My calendar. Over a limit, those nearest to now."""
    now = timezone.now()
    sessions = list_reachable_sessions(user).filter(archived=False)
    session_names = dict(sessions.values_list("id", "name"))
    is_reachable = IsAnyOf("session", session_names)

    oldest_end = now - timedelta(days=limits.CALENDAR_FEED_PAST_DAYS)
    final_end = Case(When(recurrence__isnull=True, then="end_at"), default="last_end_at")
    # GREATEST ignores the null end of an endless series, which is at distance 0 once it starts.
    event_distance = Greatest(F("start_at") - now, now - F("final_end"), Value(timedelta()))
    events = (
        Event.objects.alias(final_end=final_end)
        .filter(is_reachable, Q(final_end=None) | Q(final_end__gt=oldest_end))
        .defer("notes", "search_text", "created_at", "creator", "message")
        .annotate(excerpt=Left("notes", _EXCERPT_LENGTH))
        .order_by(event_distance, "id")
    )
    tasks = (
        Task.objects.filter(is_reachable, assignee=user, due_at__isnull=False)
        .exclude(status=TaskStatus.COMPLETED)
        .only("session", "title", "due_at", "due_all_day", "revision")
        .annotate(excerpt=Left("description", _EXCERPT_LENGTH))
        .order_by(Greatest(F("due_at") - now, now - F("due_at")), "id")
    )
    return FeedContent(
        user_id=user.id,
        now=now,
        session_names=session_names,
        events=list(events[: limits.CALENDAR_FEED_EVENTS]),
        tasks=list(tasks[: limits.CALENDAR_FEED_TASKS]),
    )
