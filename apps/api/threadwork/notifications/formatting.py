"""The wording of a notification. The feed, pushes and emails all show this text."""

from collections.abc import Mapping
from dataclasses import dataclass
from datetime import date
from string import Formatter
from uuid import UUID
from zoneinfo import ZoneInfo

from django.utils import timezone

from threadwork.chat.models import MENTION_TOKEN, Message
from threadwork.core.text import get_first_name
from threadwork.notifications.models import Notification
from threadwork.notifications.models import NotificationKind as Kind
from threadwork.sessions.models import AccessRequest, AccessRequestState, Level, SessionStatus
from threadwork.tasks.models import Approval, Task, TaskStatus

Item = Message | Task | AccessRequest

_HEADLINES: dict[str, str] = {
    Kind.SHARED: "{actor} shared a session with you",
    Kind.STATUS_CHANGED: "{actor} changed a session's status",
    Kind.ASSIGNED: "{actor} assigned you a task",
    Kind.MENTIONED: "{actor} mentioned you in {session}",
    Kind.ACCESS_REQUEST: "{actor} asked to join {session}",
    Kind.APPROVAL_REQUESTED: "{actor} asked for your approval",
    Kind.APPROVAL_DECIDED: "{actor} reviewed a task",
    Kind.DUE_SOON: "A task in {session} is due soon",
}
_OUTCOME_HEADLINES: dict[str, str] = {
    SessionStatus.ACTIVE: "{actor} made a session active again",
    SessionStatus.ON_HOLD: "{actor} put a session on hold",
    SessionStatus.DONE: "{actor} marked a session as done",
    Approval.APPROVED: "{actor} approved a task",
    Approval.REJECTED: "{actor} rejected a task",
    # An owner inherits a session, so the actor did not share it.
    "owner": "You became the owner of {session}",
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
    "owner": "the previous owner left",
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
    if isinstance(item, AccessRequest):
        template = _REQUEST_HEADLINES[item.level]
    else:
        template = _OUTCOME_HEADLINES.get(notification.outcome, _HEADLINES[notification.kind])
    names = {"actor": _format_actor(notification), "session": notification.session_name}
    spans = []
    for literal, field_name, _, _ in Formatter().parse(template):
        if literal:
            spans.append(TextSpan(literal))
        if field_name:
            spans.append(TextSpan(names[field_name], is_emphasized=True))
    return spans


def format_session_preview(notification: Notification) -> str:
    return _join_phrases(notification.session_name, _OUTCOME_PREVIEWS.get(notification.outcome, ""))


def format_deleted_preview(notification: Notification) -> str:
    return f"This {notification.get_ref_kind_display().lower()} was deleted"


def format_message_preview(message: Message, *, names: Mapping[UUID, str]) -> str:
    text = MENTION_TOKEN.sub(
        lambda token: f"@{names.get(UUID(token[1]), 'someone')}", message.preview
    )
    return _join_phrases(text)


def format_request_preview(request: AccessRequest) -> str:
    preview = _join_phrases(_REQUEST_STATES.get(request.state, ""), request.note)
    return preview or "Waiting for your answer"


def format_task_preview(notification: Notification, task: Task, *, time_zone: ZoneInfo) -> str:
    shows_due_date = notification.kind in (Kind.ASSIGNED, Kind.DUE_SOON)
    if task.status == TaskStatus.COMPLETED:
        return _join_phrases(task.title, "completed")
    if shows_due_date and task.due_at:
        due_at = task.due_at if task.due_all_day else task.due_at.astimezone(time_zone)
        today = timezone.localdate(timezone=time_zone)
        return _join_phrases(task.title, _format_due_date(due_at.date(), today=today))
    return _join_phrases(task.title, notification.session_name)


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
