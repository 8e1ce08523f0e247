"""Passes sessions and open tasks to successors, and gives each successor one notification."""

from collections import defaultdict
from collections.abc import Collection, Sequence
from uuid import UUID

from django.db.models import Q

from threadwork.accounts.models import User
from threadwork.chat.services import post_owner_messages
from threadwork.core.errors import InvalidFieldError
from threadwork.core.expressions import IsAnyOf
from threadwork.notifications.delivery import save_notifications, withdraw_notifications
from threadwork.notifications.models import (
    HANDED_OVER_OUTCOME,
    OWNER_OUTCOME,
    Notification,
    NotificationKind,
    RefKind,
)
from threadwork.notifications.summaries import save_summaries
from threadwork.sessions.access import get_levels_by_session, get_session
from threadwork.sessions.batches import SessionBatch
from threadwork.sessions.models import Level, Session
from threadwork.sharing.access_changes import change_access
from threadwork.sharing.handover_plans import SessionHandover, list_open_tasks
from threadwork.sharing.ownership import assign_owners, move_sessions_without_members
from threadwork.sharing.request_notifications import announce_pending_requests
from threadwork.sharing.serializers import HandoverOutcome
from threadwork.tasks.followers import refollow_tasks
from threadwork.tasks.models import Task
from threadwork.tasks.notifications import notify_approvers
from threadwork.tasks.unassignment import set_approvers_by_session, set_assignees_by_session


def transfer_session(*, user: User, session_id: UUID, successor_id: UUID) -> None:
    """`user` keeps Edit access, and their tasks."""
    sessions = Session.objects.filter(id=session_id)
    with change_access(sessions, user_ids=[user.id, successor_id], actor_id=user.id) as batch:
        get_session(user, session_id, Level.OWNER)
        successors = User.objects.filter(access__session=session_id, is_active=True)
        if successor_id == user.id or not successors.filter(id=successor_id).exists():
            raise InvalidFieldError("userId", "Choose someone else with access to this session.")
        session = batch.sessions[session_id]
        session.grants.update_or_create(user=user, defaults={"level": Level.EDIT})
        is_only_this_session = Q(session=session, session_count=1, summary_ids=None)
        withdraw_notifications(
            user.notifications.filter(is_only_this_session, outcome=OWNER_OUTCOME)
        )
        _change_owners(batch, {session_id: successor_id})
        move_sessions_without_members([session])
        _notify_owners([session], {}, actor_id=user.id)


def apply_handover(
    batch: SessionBatch,
    plan: Sequence[SessionHandover],
    *,
    departing_user: User,
    caller: User,
    reassign_tasks: bool,
) -> None:
    """Call inside `change_access`, after deleting the grants and memberships of `departing_user`.

    The sessions that only `departing_user` can reach are left to the caller.
    """
    successor_ids = {row.session.id: row.successor_id for row in plan if row.successor_id}
    transferred = [row.session for row in plan if row.outcome == HandoverOutcome.TRANSFERRED]
    _change_owners(batch, {session.id: successor_ids[session.id] for session in transferred})
    move_sessions_without_members(
        [session for session in batch.sessions.values() if session.owner_id != departing_user.id]
    )
    if not successor_ids:
        return

    open_tasks = list_open_tasks(successor_ids)
    assigned_tasks = open_tasks.filter(assignee=departing_user)
    assigned_keys = list(assigned_tasks.values_list("id", "session")) if reassign_tasks else []
    approver_tasks = open_tasks.filter(approver=departing_user, needs_approval=True)
    approver_keys = list(approver_tasks.values_list("id", "session"))
    approver_ids = _select_approver_ids(batch, successor_ids)
    if assigned_keys:
        set_assignees_by_session(batch, assigned_tasks, successor_ids)
    if approver_keys:
        set_approvers_by_session(batch, approver_tasks, approver_ids)

    # By successor, the session id of each of their new tasks by task id.
    tasks_by_user: dict[UUID, dict[UUID, UUID]] = defaultdict(dict)
    for keys, user_ids in ((assigned_keys, successor_ids), (approver_keys, approver_ids)):
        for task_id, session_id in keys:
            tasks_by_user[user_ids[session_id]][task_id] = session_id
    refollow_tasks(
        [(task_id, user_id) for user_id, task_ids in tasks_by_user.items() for task_id in task_ids]
    )

    notified_ids = {caller.id} | _notify_owners(transferred, tasks_by_user, actor_id=caller.id)
    assignee_ids = {successor_ids[session_id] for _, session_id in assigned_keys} - notified_ids
    notified_ids |= _notify_assignees(
        batch, {user_id: tasks_by_user[user_id] for user_id in assignee_ids}, actor_id=caller.id
    )
    if approver_keys:
        tasks = Task.objects.filter(IsAnyOf("id", [task_id for task_id, _ in approver_keys]))
        notify_approvers(tasks.exclude(IsAnyOf("approver", notified_ids)))


def _change_owners(batch: SessionBatch, owner_ids: dict[UUID, UUID]) -> None:
    if not owner_ids:
        return
    sessions = [session for session in batch.sessions.values() if session.id in owner_ids]
    assign_owners(sessions, owner_ids)
    post_owner_messages(batch, sessions, phrase="became the owner of this session")
    announce_pending_requests(sessions)


def _select_approver_ids(batch: SessionBatch, successor_ids: dict[UUID, UUID]) -> dict[UUID, UUID]:
    """By session id, its successor, or its owner if the successor is below Comment."""
    levels = get_levels_by_session(successor_ids, set(successor_ids.values()))
    return {
        session_id: user_id
        if levels[session_id][user_id] >= Level.COMMENT
        else batch.sessions[session_id].owner_id
        for session_id, user_id in successor_ids.items()
    }


def _notify_owners(
    sessions: Collection[Session], tasks_by_user: dict[UUID, dict[UUID, UUID]], *, actor_id: UUID
) -> set[UUID]:
    """Summarize the new sessions and tasks of each owner of `sessions`. Returns their ids."""
    sessions_by_owner = defaultdict(list)
    for session in sessions:
        if not session.archived and session.owner_id != actor_id:
            sessions_by_owner[session.owner_id].append(session)
    save_notifications(
        [
            Notification(
                user_id=owner_id,
                kind=NotificationKind.SHARED,
                session=max(owned_sessions, key=lambda session: session.updated_at),
                session_count=len(owned_sessions),
                summary_ids=list(tasks_by_user.get(owner_id, ())) or None,
                actor_id=actor_id,
                outcome=OWNER_OUTCOME,
            )
            for owner_id, owned_sessions in sessions_by_owner.items()
        ]
    )
    return set(sessions_by_owner)


def _notify_assignees(
    batch: SessionBatch, tasks_by_user: dict[UUID, dict[UUID, UUID]], *, actor_id: UUID
) -> set[UUID]:
    return save_summaries(
        [
            Notification(
                user_id=user_id,
                kind=NotificationKind.ASSIGNED,
                session=batch.sessions[session_id],
                actor_id=actor_id,
                ref_kind=RefKind.TASK,
                ref_id=task_id,
                outcome=HANDED_OVER_OUTCOME,
            )
            for user_id, tasks in tasks_by_user.items()
            for task_id, session_id in tasks.items()
            if not batch.sessions[session_id].archived
        ]
    )
