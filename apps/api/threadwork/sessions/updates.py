from collections.abc import Sequence
from uuid import UUID

from threadwork.accounts.models import User
from threadwork.activity.last_changes import record_text_edits
from threadwork.chat.services import post_system_message
from threadwork.core.errors import InvalidFieldError
from threadwork.events.models import Event
from threadwork.files.folders import flatten_folders
from threadwork.invitations.changes import publish_invitation_update
from threadwork.invitations.models import Invitation
from threadwork.notifications.delivery import create_notifications, withdraw_notifications
from threadwork.notifications.models import Notification, NotificationKind
from threadwork.notifications.services import publish_feed_update
from threadwork.sessions.edit_conflicts import Values, check_edit_conflicts
from threadwork.sessions.models import Level, Session, SessionStatus, SessionType
from threadwork.sessions.services import save_session, set_labels
from threadwork.sessions.writes import SessionWrite, lock_session
from threadwork.sharing.request_notifications import announce_pending_requests
from threadwork.tasks.models import Task
from threadwork.tasks.sections import delete_all_sections

_STATUS_PHRASES: dict[str, str] = {
    SessionStatus.ACTIVE: "marked this session as active",
    SessionStatus.ON_HOLD: "put this session on hold",
    SessionStatus.DONE: "marked this session as done",
}


def update_session(
    *,
    user: User,
    session_id: UUID,
    name: str | None = None,
    description: str | None = None,
    label_ids: Sequence[UUID] | None = None,
    session_type: str | None = None,
    status: str | None = None,
    archived: bool | None = None,
    previous: Values | None = None,
) -> None:
    """Each field that differs from its current value posts a system message."""
    with lock_session(user, session_id, Level.OWNER, allow_archived=archived is False) as write:
        session = write.session
        texts = {"name": name, "description": description}
        changes = {field: text for field, text in texts.items() if text is not None}
        check_edit_conflicts(session, changes, previous)
        record_text_edits(write, [(session, changes)])
        initial_revision = session.revision
        if archived not in (None, session.archived) or name not in (None, session.name):
            publish_invitation_update(Invitation.objects.filter(session=session))
        if archived is not None and archived != session.archived:
            session.archived = archived
            verb = "archived" if archived else "unarchived"
            post_system_message(write, phrase=f"{verb} this session")
            if not archived:
                announce_pending_requests([session])
        if name is not None and name != session.name:
            session.name = name
            post_system_message(write, phrase=f"renamed this session to “{name}”")
            publish_feed_update(user_ids=write.levels)
        if description is not None and description != session.description:
            session.description = description
            verb = "updated" if description else "removed"
            post_system_message(write, phrase=f"{verb} the description")
        if label_ids is not None and set(label_ids) != _get_label_ids(session):
            set_labels(write, label_ids=label_ids)
            post_system_message(write, phrase="updated the labels")
        if session_type is not None and session_type != session.type:
            _convert_session(write, session_type=SessionType(session_type))
        if status is not None and status != session.status:
            _change_status(write, status=status)
        if session.revision != initial_revision:
            save_session(write)


def _get_label_ids(session: Session) -> set[UUID]:
    return set(session.session_labels.values_list("label_id", flat=True))


def _change_status(write: SessionWrite, *, status: str) -> None:
    write.session.status = status
    post_system_message(write, phrase=_STATUS_PHRASES[status])
    kind = NotificationKind.STATUS_CHANGED
    withdraw_notifications(Notification.objects.filter(session=write.session, kind=kind))
    create_notifications(write, kind=kind, user_ids=write.levels, outcome=status)


def _convert_session(write: SessionWrite, *, session_type: SessionType) -> None:
    if session_type == SessionType.CHAT:
        _require_no_tasks_or_events(write.session)
        delete_all_sections(write)
        flatten_folders(write)
    write.session.type = session_type
    post_system_message(write, phrase=f"converted this to a {session_type.label} session")


def _require_no_tasks_or_events(session: Session) -> None:
    counts = {
        "task": Task.objects.filter(session=session).count(),
        "event": Event.objects.filter(session=session, series=None).count(),
    }
    items = [f"{count} {noun}{'s' if count > 1 else ''}" for noun, count in counts.items() if count]
    if items:
        message = f"A Chat session has no tasks or events. Delete the {' and '.join(items)} first."
        raise InvalidFieldError("type", message, code="has_tasks_or_events")
