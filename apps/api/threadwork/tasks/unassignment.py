"""Replaces the assignees who lose access, and the approvers who fall below Comment."""

from collections.abc import Collection, Mapping
from uuid import UUID

from django.db.models import F, OuterRef, QuerySet, UUIDField

from threadwork.core.expressions import IsAnyOf, IsAnyPairOf, ValueById
from threadwork.sessions.batches import SessionBatch
from threadwork.sessions.models import Level, Session
from threadwork.sessions.writes import SessionWrite
from threadwork.tasks.approvals import reset_approvals
from threadwork.tasks.models import Task
from threadwork.tasks.notifications import (
    notify_approvers,
    withdraw_approval_requests,
    withdraw_reset_approvals,
)


def unassign_tasks(write: SessionWrite, *, task_ids: Collection[UUID] | None = None) -> None:
    """Call after `write.refresh_access()`. Without `task_ids`, checks all tasks of the session."""
    tasks = Task.objects.filter(session=write.session)
    if task_ids is not None:
        tasks = tasks.filter(IsAnyOf("id", task_ids))
    commenter_ids = [user_id for user_id, level in write.levels.items() if level >= Level.COMMENT]
    _clear_assignees(write, tasks.exclude(assignee=None).exclude(IsAnyOf("assignee", write.levels)))
    _replace_approvers(
        write, tasks.exclude(approver=None).exclude(IsAnyOf("approver", commenter_ids))
    )


def unassign_tasks_in_batch(batch: SessionBatch, levels: Mapping[tuple[UUID, UUID], int]) -> None:
    """`levels` holds the changed levels by session id and user id, with 0 for no access."""
    if keys := [key for key, level in levels.items() if level < Level.READ]:
        _clear_assignees(batch, Task.objects.filter(IsAnyPairOf("session", "assignee", keys)))
    if keys := [key for key, level in levels.items() if level < Level.COMMENT]:
        _replace_approvers(batch, Task.objects.filter(IsAnyPairOf("session", "approver", keys)))


def set_assignees_by_session(
    batch: SessionBatch, tasks: QuerySet[Task], user_ids: Mapping[UUID, UUID]
) -> None:
    """`user_ids` holds the new assignee by session id. Notifies nobody."""
    assignee_id = ValueById("session", user_ids, UUIDField())
    batch.update_items(tasks, assignee=assignee_id, reminded_due_at=None)


def set_approvers_by_session(
    batch: SessionBatch, tasks: QuerySet[Task], user_ids: Mapping[UUID, UUID]
) -> None:
    """`user_ids` holds the new approver by session id. Notifies nobody."""
    _reset_for_new_approver(batch, tasks)
    batch.update_items(tasks, approver=ValueById("session", user_ids, UUIDField()))


def _reset_for_new_approver(write: SessionWrite | SessionBatch, tasks: QuerySet[Task]) -> None:
    withdraw_approval_requests(tasks)
    reset_approvals(write, tasks)
    withdraw_reset_approvals(tasks)


def _clear_assignees(write: SessionWrite | SessionBatch, tasks: QuerySet[Task]) -> None:
    write.update_items(tasks, assignee=None, reminded_due_at=None)


def _replace_approvers(write: SessionWrite | SessionBatch, tasks: QuerySet[Task]) -> None:
    if not tasks.exists():
        return
    _reset_for_new_approver(write, tasks)
    reassigned_ids = list(tasks.exclude(approver=F("session__owner")).values_list("id", flat=True))
    owner_id = Session.objects.filter(id=OuterRef("session_id")).values("owner")
    write.update_items(tasks, approver=owner_id)
    notify_approvers(Task.objects.filter(IsAnyOf("id", reassigned_ids)))
