from collections.abc import Iterable
from uuid import UUID

from django.db.models import F, Q, QuerySet

from threadwork.notifications.delivery import (
    create_notifications,
    delete_notifications,
    save_notifications,
    withdraw_notifications,
)
from threadwork.notifications.models import Notification, RefKind, TaskChange
from threadwork.notifications.models import NotificationKind as Kind
from threadwork.notifications.services import publish_feed_update
from threadwork.sessions.writes import SessionWrite
from threadwork.tasks.followers import list_follower_ids, refollow_new_role_holders
from threadwork.tasks.models import Approval, Task, TaskStatus


def notify_change(write: SessionWrite, *, previous: Task, task: Task) -> set[UUID]:
    """Withdraw what the change outdates, notify its users, and return their ids."""
    refollow_new_role_holders(previous=previous, task=task)
    _withdraw_outdated(previous=previous, task=task)
    notified_ids = notify_roles(write, previous=previous, task=task)
    if change := _classify_change(previous, task):
        follower_ids = list_follower_ids([task]) - notified_ids
        notified_ids |= _notify_users(write, task, Kind.TASK_CHANGED, follower_ids, change)
    return notified_ids


def notify_roles(write: SessionWrite, *, previous: Task, task: Task) -> set[UUID]:
    """Notify an approver who has no open request and a new assignee, and return their ids."""
    notified_ids: set[UUID] = set()
    was_requested = (
        previous.approval == Approval.REQUESTED and previous.approver_id == task.approver_id
    )
    if task.approval == Approval.REQUESTED and not was_requested:
        notified_ids |= _notify_users(write, task, Kind.APPROVAL_REQUESTED, [task.approver_id])
    if task.assignee_id != previous.assignee_id and task.assignee_id not in notified_ids:
        notified_ids |= _notify_users(write, task, Kind.ASSIGNED, [task.assignee_id])
    return notified_ids


def notify_decision(write: SessionWrite, task: Task) -> None:
    withdraw_notifications(_list_notifications(task).filter(kind=Kind.APPROVAL_REQUESTED))
    user_ids = [task.approval_requester_id, task.assignee_id]
    _notify_users(write, task, Kind.APPROVAL_DECIDED, user_ids, task.approval)


def notify_deletion(write: SessionWrite, task: Task) -> None:
    """Replace the entries that would open `task` with one for each follower."""
    remove_notifications(task)
    _notify_users(write, task, Kind.TASK_CHANGED, list_follower_ids([task]), TaskChange.DELETED)


def remove_notifications(task: Task) -> None:
    delete_notifications(_list_notifications(task))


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


def refresh_feeds(task: Task) -> None:
    """Make the users who have a feed entry for `task` refetch their feed."""
    publish_feed_update(user_ids=set(_list_notifications(task).values_list("user_id", flat=True)))


def _classify_change(previous: Task, task: Task) -> TaskChange | None:
    if task.status == TaskStatus.COMPLETED:
        return None if previous.status == TaskStatus.COMPLETED else TaskChange.COMPLETED
    return TaskChange.RESCHEDULED if _is_rescheduled(previous, task) else None


def _is_rescheduled(previous: Task, task: Task) -> bool:
    return (previous.due_at, previous.due_all_day) != (task.due_at, task.due_all_day)


def _withdraw_outdated(*, previous: Task, task: Task) -> None:
    is_completed = task.status == TaskStatus.COMPLETED
    is_outdated = Q(kind=Kind.APPROVAL_DECIDED) & ~Q(outcome=task.approval)
    if task.approval != Approval.REQUESTED or task.approver_id != previous.approver_id:
        is_outdated |= Q(kind=Kind.APPROVAL_REQUESTED)
    if is_completed or task.assignee_id != previous.assignee_id:
        is_outdated |= Q(kind__in=[Kind.ASSIGNED, Kind.DUE_SOON])
    if is_completed or _is_rescheduled(previous, task):
        is_outdated |= Q(kind=Kind.DUE_SOON) | Q(outcome=TaskChange.RESCHEDULED)
    if not is_completed:
        is_outdated |= Q(outcome=TaskChange.COMPLETED)
    withdraw_notifications(_list_notifications(task).filter(is_outdated))


def _list_notifications(task: Task) -> QuerySet[Notification]:
    return Notification.objects.filter(ref_kind=RefKind.TASK, ref_id=task.id)


def _notify_users(
    write: SessionWrite, task: Task, kind: Kind, user_ids: Iterable[UUID | None], outcome: str = ""
) -> set[UUID]:
    return create_notifications(
        write, kind=kind, user_ids=user_ids, ref_kind=RefKind.TASK, ref_id=task.id, outcome=outcome
    )
