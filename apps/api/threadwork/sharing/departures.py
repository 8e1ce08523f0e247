"""A user ending their own access to a session."""

from uuid import UUID

from threadwork.accounts.models import Account, Team, User
from threadwork.core.errors import ForbiddenError
from threadwork.sessions.access import get_session, require_not_direct
from threadwork.sessions.models import Session
from threadwork.sessions.tombstones import create_tombstones
from threadwork.sharing.access_changes import change_access
from threadwork.sharing.access_requests import delete_pending_request
from threadwork.sharing.handover_plans import (
    HandoverChoices,
    HandoverPreview,
    plan_handover,
    preview_handover,
)
from threadwork.sharing.handovers import apply_handover


def preview_departure(
    *, user: User, session_id: UUID, successor_id: UUID | None = None
) -> HandoverPreview:
    """Raises the same errors as `leave_session`."""
    session = get_session(user, session_id)
    _require_only_user_grant(user, session)
    return preview_handover([session], departing_user=user, caller=user, successor_id=successor_id)


def leave_session(*, user: User, session_id: UUID, choices: HandoverChoices) -> None:
    sessions = Session.objects.filter(id=session_id)
    with change_access(sessions, user_ids=[user.id], actor_id=user.id) as batch:
        _require_only_user_grant(user, get_session(user, session_id))
        plan = plan_handover(
            batch.sessions.values(), departing_user=user, caller=user, choices=choices
        )
        grant = user.grants.get(session=session_id)
        create_tombstones([grant.id])
        grant.delete()
        delete_pending_request(user, session_id)
        apply_handover(
            batch, plan, departing_user=user, caller=user, reassign_tasks=choices.reassign_tasks
        )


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
