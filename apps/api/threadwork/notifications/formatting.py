"""The text of a notification. The feed, pushes and emails all show it."""

from collections.abc import Mapping
from dataclasses import dataclass
from datetime import date, datetime
from string import Formatter
from uuid import UUID
from zoneinfo import ZoneInfo

from django.utils import timezone
from django.utils.text import Truncator

from threadwork.chat.models import Message, MessageKind
from threadwork.chat.plain_text import MENTION_TOKEN
from threadwork.core.text import get_first_name
from threadwork.events.models import Event
from threadwork.notifications.event_formatting import (
    EVENT_CHANGE_HEADLINES,
    PreviewParts,
    find_notified_occurrence,
    format_parts,
    get_start_label,
    is_series_deletion,
    list_detail_phrases,
)
from threadwork.notifications.models import (
    COMMENTED_OUTCOME,
    HANDED_OVER_OUTCOME,
    OWNER_OUTCOME,
    Notification,
    TaskChange,
)
from threadwork.notifications.models import NotificationKind as Kind
from threadwork.sessions.models import AccessRequest, AccessRequestState, Level, SessionStatus
from threadwork.tasks.models import Approval, Task, TaskStatus

Item = Message | Task | Event | AccessRequest

_REASON_PREVIEW_LENGTH = 100
_HEADLINES: dict[str, str] = {
    Kind.SHARED: "{actor} shared a session with you",
    Kind.STATUS_CHANGED: "{actor} changed a session's status",
    Kind.ASSIGNED: "{actor} assigned you a task",
    Kind.MENTIONED: "{actor} mentioned you in {session}",
    Kind.ACCESS_REQUEST: "{actor} asked to join {session}",
    Kind.APPROVAL_REQUESTED: "{actor} asked for your approval",
    Kind.APPROVAL_DECIDED: "{actor} reviewed a task",
    Kind.DUE_SOON: "A task in {session} is due soon",
    Kind.NEW_MESSAGES: "{actor} wrote in {session}",
    Kind.REPLIED: "{actor} replied to you in {session}",
    Kind.TASK_CHANGED: "{actor} changed a task",
    Kind.ACCESS_DENIED: "Your request for access was denied",
    Kind.EVENT_INVITED: "{actor} invited you to an event",
    Kind.EVENT_SOON: "An event in {session} is coming up",
}
_DIRECT_HEADLINES: dict[str, str] = {
    Kind.NEW_MESSAGES: "{session} sent you a message",
    Kind.REPLIED: "{session} replied to you",
    Kind.MENTIONED: "{session} mentioned you",
}
_OUTCOME_HEADLINES: dict[str, str] = {
    SessionStatus.ACTIVE: "{actor} made a session active again",
    SessionStatus.ON_HOLD: "{actor} put a session on hold",
    SessionStatus.DONE: "{actor} marked a session as done",
    Approval.APPROVED: "{actor} approved a task",
    Approval.REJECTED: "{actor} rejected a task",
    TaskChange.COMPLETED: "{actor} completed a task",
    TaskChange.DELETED: "{actor} deleted a task",
    TaskChange.RESCHEDULED: "{actor} rescheduled a task",
    COMMENTED_OUTCOME: "{actor} commented on {task} in {session}",
    HANDED_OVER_OUTCOME: "{actor} handed a task over to you",
}
# By outcome, or by kind where there is none.
_SUMMARY_HEADLINES: dict[str, str] = {
    Kind.ASSIGNED: "{actor} assigned you {task_count}",
    Kind.APPROVAL_REQUESTED: "{actor} asked you to approve {task_count}",
    HANDED_OVER_OUTCOME: "{actor} handed {task_count} over to you",
    TaskChange.COMPLETED: "{actor} completed {task_count}",
    TaskChange.DELETED: "{actor} deleted {task_count}",
    TaskChange.RESCHEDULED: "{actor} rescheduled {task_count}",
}
_REQUEST_HEADLINES: dict[int, str] = {
    Level.READ: "{actor} asked to read {session}",
    Level.COMMENT: "{actor} asked to comment in {session}",
    Level.EDIT: "{actor} asked to edit {session}",
}
_OUTCOME_PREVIEWS = {
    "read": "you can read",
    "comment": "you can comment",
    "edit": "you can edit",
    OWNER_OUTCOME: "handed over to you",
}
_REQUEST_STATES: dict[str, str] = {
    AccessRequestState.APPROVED: "Approved",
    AccessRequestState.DENIED: "Denied",
}


@dataclass
class TextSpan:
    text: str
    is_emphasized: bool = False


def format_headline(notification: Notification, item: Item | None) -> list[TextSpan]:
    template = _choose_template(notification, item)
    task_count = len(notification.task_ids)
    names = {
        "actor": _format_actor(notification),
        "session": notification.session_name,
        "session_count": f"{notification.session_count} sessions",
        "task_count": "1 task" if task_count == 1 else f"{task_count} tasks",
        "task": _format_discussed_task(item),
    }
    spans = []
    for literal, field_name, _, _ in Formatter().parse(template):
        if literal:
            spans.append(TextSpan(literal))
        if field_name:
            spans.append(TextSpan(names[field_name], is_emphasized=True))
    return spans


def _choose_template(notification: Notification, item: Item | None) -> str:
    if isinstance(item, AccessRequest):
        return _REQUEST_HEADLINES[item.level]
    if notification.outcome == OWNER_OUTCOME:
        sessions = "{session_count}" if notification.session_count > 1 else "{session}"
        tasks = " and took over {task_count}" if notification.summary_ids else ""
        return f"You became the owner of {sessions}{tasks}"
    if notification.summary_ids:
        return _SUMMARY_HEADLINES[notification.outcome or notification.kind]
    if notification.kind == Kind.EVENT_CHANGED:
        return EVENT_CHANGE_HEADLINES[notification.outcome]
    if notification.session_count > 1:
        return "{actor} shared {session_count} with you"
    if notification.session.is_direct and notification.kind in _DIRECT_HEADLINES:
        return _DIRECT_HEADLINES[notification.kind]
    if (
        notification.kind == Kind.MENTIONED
        and isinstance(item, Message)
        and notification.user_id not in item.mentions
        and item.mentions_everyone
    ):
        return "{actor} mentioned everyone in {session}"
    return _OUTCOME_HEADLINES.get(notification.outcome, _HEADLINES[notification.kind])


def _format_discussed_task(item: Item | None) -> str:
    """A card's body is the title of its task."""
    parent = item.reply_to if isinstance(item, Message) else None
    return (
        parent.body if parent and parent.kind == MessageKind.TASK_CARD and parent.body else "a task"
    )


def format_session_preview(notification: Notification) -> str:
    if notification.kind == Kind.ACCESS_DENIED:
        return "You can ask again, with a note"
    if notification.session_count > 1:
        return f"{notification.session_name} and {notification.session_count - 1} more"
    return _join_phrases(notification.session_name, _OUTCOME_PREVIEWS.get(notification.outcome, ""))


def format_deleted_preview(notification: Notification) -> str:
    preview = f"This {notification.get_ref_kind_display().lower()} was deleted"
    is_session_named = notification.kind not in (Kind.TASK_CHANGED, Kind.EVENT_CHANGED)
    return preview if is_session_named else _join_phrases(preview, notification.session_name)


def format_message_preview(message: Message, *, names: Mapping[UUID, str]) -> str:
    text = MENTION_TOKEN.sub(
        lambda token: f"@{names.get(UUID(token[1]), 'someone')}", message.preview
    )
    return _join_phrases(text)


def format_request_preview(notification: Notification, request: AccessRequest) -> str:
    """Anyone can choose any name, so the owner sees the address of a pending request."""
    if state := _REQUEST_STATES.get(request.state):
        return _join_phrases(state, request.note)
    requester, is_owner = notification.actor, notification.user_id == notification.session.owner_id
    address = requester.email if requester and is_owner else None
    return _join_phrases(address or "", request.note) or "Waiting for your answer"


def format_event_preview(
    notification: Notification, event: Event, *, time_zone: ZoneInfo, now: datetime
) -> str:
    if parts := build_event_parts(notification, event, now=now):
        return format_parts(parts, time_zone=time_zone, now=now)
    dates = "all dates" if is_series_deletion(notification, event) else ""
    return _join_phrases(event.title, dates, *list_detail_phrases(notification, event))


def build_event_parts(
    notification: Notification, event: Event, *, now: datetime
) -> PreviewParts | None:
    """None if the preview names no date."""
    occurrence = find_notified_occurrence(notification, event, now)
    if occurrence is None or is_series_deletion(notification, event):
        return None
    details = _join_phrases(*list_detail_phrases(notification, event))
    return PreviewParts(
        prefix=f"{_join_phrases(event.title)} · {get_start_label(notification, event)}",
        at=occurrence.start_at,
        all_day=occurrence.event.all_day,
        suffix=f" · {details}" if details else "",
    )


def format_task_preview(notification: Notification, task: Task, *, time_zone: ZoneInfo) -> str:
    if notification.summary_ids:
        return _join_phrases(f"{task.title} and {len(notification.summary_ids) - 1} more")
    # The headline of a reminder names the session.
    session_name = "" if notification.kind == Kind.DUE_SOON else notification.session_name
    return _join_phrases(
        task.title, _format_task_state(notification, task, time_zone), session_name
    )


def _format_task_state(notification: Notification, task: Task, time_zone: ZoneInfo) -> str:
    if notification.outcome in (TaskChange.COMPLETED, TaskChange.DELETED):
        return ""
    if task.status == TaskStatus.COMPLETED:
        return "completed"
    if notification.outcome == task.approval == Approval.REJECTED and task.approval_reason:
        return f"“{Truncator(task.approval_reason).chars(_REASON_PREVIEW_LENGTH)}”"
    if task.due_at is None:
        return "no due date" if notification.outcome == TaskChange.RESCHEDULED else ""
    if notification.kind not in (Kind.ASSIGNED, Kind.DUE_SOON, Kind.TASK_CHANGED):
        return ""
    due_at = task.due_at if task.due_all_day else task.due_at.astimezone(time_zone)
    return _format_due_date(due_at.date(), today=timezone.localdate(timezone=time_zone))


def _format_due_date(due_date: date, *, today: date) -> str:
    day_count = (due_date - today).days
    if day_count < 0:
        return "overdue"
    return {0: "due today", 1: "due tomorrow"}.get(day_count, f"due in {day_count} days")


def _format_actor(notification: Notification) -> str:
    actor = notification.actor
    if actor is None or not actor.display_name:
        return "Someone"
    # The first word of a deleted user's placeholder is not a name.
    return get_first_name(actor.display_name) if actor.is_active else actor.display_name


def _join_phrases(*phrases: str) -> str:
    """Join the non-empty `phrases` on one line."""
    return " · ".join(" ".join(phrase.split()) for phrase in phrases if phrase)
