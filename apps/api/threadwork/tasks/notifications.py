from collections.abc import Iterable, Sequence
from typing import NamedTuple
from uuid import UUID

from django.db.models import F, QuerySet

from threadwork.core.expressions import IsAnyOf
from threadwork.notifications.delivery import (
    save_notifications,
    withdraw_notifications,
)
from threadwork.notifications.models import Notification, RefKind, TaskChange
from threadwork.notifications.models import NotificationKind as Kind
from threadwork.notifications.services import publish_feed_update
from threadwork.notifications.summaries import (
    list_task_notifications,
    remove_tasks_from_notifications,
    save_summaries,
    set_tasks_suspended,
)
from threadwork.sessions.writes import SessionWrite
from threadwork.tasks.edits import TaskEdit
from threadwork.tasks.followers import list_follower_keys, refollow_new_role_holders
from threadwork.tasks.models import Approval, Task, TaskStatus


class _Notice(NamedTuple):
    task: Task
    user_id: UUID | None
    kind: Kind
    outcome: str = ""


def notify_edits(writes: Iterable[SessionWrite], edits: Sequence[TaskEdit]) -> set[UUID]:
    """Withdraw what `edits` outdate, notify each of their users once, and return the users' ids."""
    refollow_new_role_holders(edits)
    edits_by_id = {edit.task.id: edit for edit in edits}
    remove_tasks_from_notifications(
        edits_by_id, lambda row, task_id: not row.read and _is_outdated(row, edits_by_id[task_id])
    )
    notices = _list_role_notices(edits)
    for change in (TaskChange.COMPLETED, TaskChange.RESCHEDULED):
        tasks = [edit.task for edit in edits if _classify_change(edit) == change]
        notices += _list_follower_notices(tasks, change)
    return _send_notices(writes, notices)


def notify_creations(write: SessionWrite, tasks: Sequence[Task]) -> set[UUID]:
    """Notify the approvers and assignees of new `tasks`, and return their ids."""
    default_task = Task()
    edits = [TaskEdit(default_task, task) for task in tasks]
    return _send_notices([write], _list_role_notices(edits))


def notify_decision(write: SessionWrite, task: Task) -> None:
    remove_tasks_from_notifications(
        [task.id], lambda row, _: not row.read and row.kind == Kind.APPROVAL_REQUESTED
    )
    user_ids = {task.approval_requester_id, task.assignee_id}
    notices = [_Notice(task, user_id, Kind.APPROVAL_DECIDED, task.approval) for user_id in user_ids]
    _send_notices([write], notices)


def notify_deletions(writes: Iterable[SessionWrite], tasks: Sequence[Task]) -> None:
    """Call before trashing `tasks`. Replaces the entries that would open them."""
    task_ids = [task.id for task in tasks]
    set_tasks_suspended(task_ids, is_suspended=True)
    remove_tasks_from_notifications(task_ids, lambda row, _: not row.is_suspended)
    _send_notices(writes, _list_follower_notices(tasks, TaskChange.DELETED))


def notify_restorations(tasks: Sequence[Task]) -> None:
    """Replace the entries that report the deletion of `tasks` with those that it suspended."""
    task_ids = [task.id for task in tasks]
    remove_tasks_from_notifications(task_ids, lambda row, _: row.outcome == TaskChange.DELETED)
    set_tasks_suspended(task_ids, is_suspended=False)


def remove_notifications(tasks: Sequence[Task]) -> None:
    remove_tasks_from_notifications([task.id for task in tasks], lambda _row, _task_id: True)


def transfer_notifications(target: SessionWrite, tasks: Sequence[Task]) -> None:
    """Make the entries of `tasks` name their new session, for the users who have access to it."""
    task_ids = [task.id for task in tasks]
    remove_tasks_from_notifications(task_ids, lambda row, _: row.user_id not in target.levels)
    entries = Notification.objects.filter(IsAnyOf("ref_id", task_ids), ref_kind=RefKind.TASK)
    if entries.update(session=target.session):
        refresh_feeds(tasks)


def withdraw_approval_requests(tasks: QuerySet[Task]) -> None:
    """Call before a bulk write replaces the approver of `tasks`."""
    requests = Notification.objects.filter(ref_kind=RefKind.TASK, kind=Kind.APPROVAL_REQUESTED)
    withdraw_notifications(requests.filter(ref_id__in=tasks.values("id")))


def withdraw_reset_approvals(tasks: QuerySet[Task]) -> None:
    """Call after a bulk write resets the approval of `tasks`."""
    approvals = Notification.objects.filter(kind=Kind.APPROVAL_DECIDED, outcome=Approval.APPROVED)
    reset_ids = tasks.exclude(approval=Approval.APPROVED).values("id")
    withdraw_notifications(approvals.filter(ref_kind=RefKind.TASK, ref_id__in=reset_ids))


def notify_approvers(tasks: QuerySet[Task]) -> None:
    """After a bulk write, send each approver one request: that of their newest task in `tasks`."""
    requested = tasks.filter(approval=Approval.REQUESTED, session__archived=False)
    requested = requested.exclude(approver=F("approval_requester")).select_related("session")
    save_notifications(
        [
            Notification(
                user_id=task.approver_id,
                kind=Kind.APPROVAL_REQUESTED,
                session=task.session,
                actor_id=task.approval_requester_id,
                ref_kind=RefKind.TASK,
                ref_id=task.id,
            )
            for task in requested.order_by("approver", "-created_at").distinct("approver")
            if task.approver_id is not None
        ]
    )


def refresh_feeds(tasks: Sequence[Task]) -> None:
    """Make the users who have a feed entry for one of `tasks` refetch their feed."""
    entries = list_task_notifications([task.id for task in tasks])
    publish_feed_update(user_ids=set(entries.values_list("user_id", flat=True)))


def _list_role_notices(edits: Sequence[TaskEdit]) -> list[_Notice]:
    """For each approver who has no open request, and then for each new assignee."""
    requests = [
        _Notice(edit.task, edit.task.approver_id, Kind.APPROVAL_REQUESTED)
        for edit in edits
        if edit.task.approval == Approval.REQUESTED and edit.has_changed("approval", "approver_id")
    ]
    assignments = [
        _Notice(edit.task, edit.task.assignee_id, Kind.ASSIGNED)
        for edit in edits
        if edit.has_changed("assignee_id")
    ]
    return requests + assignments


def _list_follower_notices(tasks: Sequence[Task], change: TaskChange) -> list[_Notice]:
    tasks_by_id = {task.id: task for task in tasks}
    return [
        _Notice(tasks_by_id[task_id], user_id, Kind.TASK_CHANGED, change)
        for task_id, user_id in list_follower_keys(tasks)
    ]


def _classify_change(edit: TaskEdit) -> TaskChange | None:
    if edit.task.status == TaskStatus.COMPLETED:
        return TaskChange.COMPLETED if edit.has_changed("status") else None
    return TaskChange.RESCHEDULED if _is_rescheduled(edit) else None


def _is_rescheduled(edit: TaskEdit) -> bool:
    return edit.has_changed("due_at", "due_all_day")


def _is_outdated(notification: Notification, edit: TaskEdit) -> bool:
    task = edit.task
    is_completed = task.status == TaskStatus.COMPLETED
    match notification.kind, notification.outcome:
        case Kind.APPROVAL_DECIDED, outcome:
            return outcome != task.approval
        case Kind.APPROVAL_REQUESTED, _:
            return task.approval != Approval.REQUESTED or edit.has_changed("approver_id")
        case Kind.ASSIGNED, _:
            return is_completed or edit.has_changed("assignee_id")
        case Kind.DUE_SOON, _:
            return is_completed or edit.has_changed("assignee_id") or _is_rescheduled(edit)
        case Kind.TASK_CHANGED, TaskChange.RESCHEDULED:
            return is_completed or _is_rescheduled(edit)
        case Kind.TASK_CHANGED, TaskChange.COMPLETED:
            return not is_completed
    return False


def _send_notices(writes: Iterable[SessionWrite], notices: Sequence[_Notice]) -> set[UUID]:
    """Omits the actor and users without access. `notices` have the most specific kind first."""
    writes_by_session = {write.session.id: write for write in writes}
    candidates = []
    for task, user_id, kind, outcome in notices:
        write = writes_by_session[task.session_id]
        if user_id in write.levels and user_id != write.actor_id:
            candidates.append(
                Notification(
                    user_id=user_id,
                    kind=kind,
                    session=write.session,
                    actor_id=write.actor_id,
                    ref_kind=RefKind.TASK,
                    ref_id=task.id,
                    outcome=outcome,
                )
            )
    return save_summaries(candidates)
