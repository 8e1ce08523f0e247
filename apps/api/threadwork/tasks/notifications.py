from collections.abc import Iterable
from uuid import UUID

from django.db.models import QuerySet

from threadwork.notifications.models import Notification, NotificationKind, RefKind
from threadwork.notifications.services import create_notifications, publish_feed_update
from threadwork.sessions.writes import SessionWrite
from threadwork.tasks.models import Approval, Task


def notify_change(write: SessionWrite, *, previous: Task, task: Task) -> None:
    """Notify a new assignee, and an approver who has no open request for `task`."""
    if task.assignee_id != previous.assignee_id:
        _notify_users(write, task, NotificationKind.ASSIGNED, [task.assignee_id])

    was_requested = (
        previous.approval == Approval.REQUESTED and previous.approver_id == task.approver_id
    )
    if task.approval == Approval.REQUESTED and not was_requested:
        _notify_users(write, task, NotificationKind.APPROVAL_REQUESTED, [task.approver_id])


def notify_decision(write: SessionWrite, task: Task) -> None:
    user_ids = [task.approval_requester_id, task.assignee_id]
    _notify_users(write, task, NotificationKind.APPROVAL_DECIDED, user_ids, outcome=task.approval)


def refresh_feeds(task: Task) -> None:
    """Make the users who have a feed entry for `task` refetch their feed."""
    publish_feed_update(user_ids=set(_list_notifications(task).values_list("user_id", flat=True)))


def delete_notifications(task: Task) -> None:
    """Remove the feed entries that would open `task`."""
    refresh_feeds(task)
    _list_notifications(task).delete()


def _list_notifications(task: Task) -> QuerySet[Notification]:
    return Notification.objects.filter(ref_kind=RefKind.TASK, ref_id=task.id)


def _notify_users(
    write: SessionWrite,
    task: Task,
    kind: NotificationKind,
    user_ids: Iterable[UUID | None],
    outcome: str = "",
) -> None:
    create_notifications(
        write,
        kind=kind,
        user_ids=[user_id for user_id in user_ids if user_id is not None],
        ref_kind=RefKind.TASK,
        ref_id=task.id,
        outcome=outcome,
    )
