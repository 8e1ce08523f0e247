"""A user ending their own access to a session."""

from dataclasses import dataclass
from uuid import UUID

from threadwork.accounts.models import Account, Team, User
from threadwork.core.errors import ForbiddenError
from threadwork.sessions.access import get_session, require_not_direct
from threadwork.sessions.models import Level, Session
from threadwork.sessions.tombstones import create_tombstones
from threadwork.sessions.writes import lock_session
from threadwork.sharing.access_changes import apply_access_change
from threadwork.sharing.access_requests import delete_pending_request
from threadwork.tasks.models import Task, TaskStatus


@dataclass(frozen=True)
class DeparturePreview:
    assigned_task_count: int
    approver_task_count: int


def preview_departure(*, user: User, session_id: UUID) -> DeparturePreview:
    """Count the open tasks that `leave_session` would change. Raises the same errors."""
    session = get_session(user, session_id)
    _require_only_user_grant(user, session)
    open_tasks = Task.objects.filter(session=session).exclude(status=TaskStatus.COMPLETED)
    return DeparturePreview(
        assigned_task_count=open_tasks.filter(assignee=user).count(),
        approver_task_count=open_tasks.filter(approver=user).count(),
    )


def leave_session(*, user: User, session_id: UUID) -> None:
    with lock_session(user, session_id, Level.READ, allow_archived=True) as write:
        _require_only_user_grant(user, write.session)
        grant = write.session.grants.get(user=user)
        create_tombstones([grant.id])
        grant.delete()
        delete_pending_request(user, session_id)
        apply_access_change(write)


def _require_only_user_grant(user: User, session: Session) -> None:
    """Raise 403 unless deleting the user's own grant would end their access to `session`."""
    require_not_direct(session)
    if session.owner_id == user.id:
        raise ForbiddenError("You own this session, so you can't leave it.")
    if account := Account.objects.filter(grants__session=session, members__user=user).first():
        message = f"This session is shared with everyone in {account.name}."
        raise ForbiddenError(message, code="inherited_access")
    teams = Team.objects.filter(grants__session=session, members__user=user)
    if team := teams.order_by("name").first():
        message = f"This session is shared with your team {team.name}."
        raise ForbiddenError(message, code="inherited_access")
