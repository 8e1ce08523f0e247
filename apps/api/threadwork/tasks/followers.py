"""A task's followers: its creator, assignee and approver, as amended by `FollowState` rows."""

from collections.abc import Collection
from uuid import UUID

from django.db import transaction

from threadwork.accounts.locks import lock_user
from threadwork.accounts.models import User
from threadwork.sessions.access import get_item
from threadwork.sessions.models import Level
from threadwork.sessions.writes import lock_item
from threadwork.tasks.models import FollowState, Task


def list_follower_ids(tasks: Collection[Task]) -> set[UUID]:
    """The followers of any of `tasks`, including those who have lost access."""
    states = {(task.id, user_id): True for task in tasks for user_id in _list_role_holder_ids(task)}
    for row in FollowState.objects.filter(task__in=tasks):
        states[row.task_id, row.user_id] = row.is_following
    return {user_id for (_, user_id), is_following in states.items() if is_following}


def _list_role_holder_ids(task: Task) -> set[UUID]:
    approver_id = task.approver_id if task.needs_approval else None
    return {user_id for user_id in (task.creator_id, task.assignee_id, approver_id) if user_id}


def is_following_task(*, user: User, task_id: UUID) -> bool:
    return user.id in list_follower_ids([get_item(user, Task.objects.all(), task_id)])


@transaction.atomic
def set_following(*, user: User, task_id: UUID, is_following: bool) -> None:
    lock_user(user.id)
    with lock_item(user, Task, task_id, Level.READ, allow_archived=True) as (_, task):
        _save_states([task], user.id, is_following=is_following)


def add_follower(tasks: Collection[Task], user_id: UUID) -> None:
    _save_states(tasks, user_id, is_following=True)


def refollow_new_role_holders(*, previous: Task, task: Task) -> None:
    """A user who becomes the assignee or approver follows `task`, even after unfollowing it."""
    changes = [(previous.assignee_id, task.assignee_id), (previous.approver_id, task.approver_id)]
    user_ids = [new_id for old_id, new_id in changes if new_id and new_id != old_id]
    FollowState.objects.filter(task=task, user__in=user_ids, is_following=False).delete()


def _save_states(tasks: Collection[Task], user_id: UUID, *, is_following: bool) -> None:
    FollowState.objects.bulk_create(
        [FollowState(task=task, user_id=user_id, is_following=is_following) for task in tasks],
        update_conflicts=True,
        unique_fields=["task", "user"],
        update_fields=["is_following"],
    )
