"""A task's followers: its creator, assignee and approver, as amended by `FollowState` rows."""

from collections.abc import Collection, Iterable
from uuid import UUID

from django.db import transaction

from threadwork.accounts.locks import lock_user
from threadwork.accounts.models import User
from threadwork.core.expressions import IsAnyOf, IsAnyPairOf
from threadwork.sessions.access import get_item
from threadwork.sessions.models import Level
from threadwork.sessions.writes import lock_item
from threadwork.tasks.edits import TaskEdit
from threadwork.tasks.models import FollowState, Task


def list_follower_ids(tasks: Collection[Task]) -> set[UUID]:
    """The followers of any of `tasks`, including those who have lost access."""
    return {user_id for _, user_id in list_follower_keys(tasks)}


def list_follower_keys(tasks: Collection[Task]) -> list[tuple[UUID, UUID]]:
    """`list_follower_ids` as pairs of task id and user id, in the order of `tasks`."""
    if not tasks:
        return []
    states = {task.id: dict.fromkeys(_list_role_holder_ids(task), True) for task in tasks}
    rows = FollowState.objects.filter(IsAnyOf("task", states))
    for task_id, user_id, is_following in rows.values_list("task", "user", "is_following"):
        states[task_id][user_id] = is_following
    return [
        (task_id, user_id)
        for task_id, task_states in states.items()
        for user_id, is_following in task_states.items()
        if is_following
    ]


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


def refollow_new_role_holders(edits: Iterable[TaskEdit]) -> None:
    """A user who becomes the assignee or approver follows the task, even after unfollowing it."""
    keys = [
        (edit.task.id, user_id)
        for edit in edits
        for role in ("assignee_id", "approver_id")
        if edit.has_changed(role) and (user_id := getattr(edit.task, role))
    ]
    refollow_tasks(keys)


def refollow_tasks(keys: Collection[tuple[UUID, UUID]]) -> None:
    """Reverse any unfollowing for `keys`, which are pairs of task id and user id."""
    if keys:
        FollowState.objects.filter(IsAnyPairOf("task", "user", keys), is_following=False).delete()


def _save_states(tasks: Collection[Task], user_id: UUID, *, is_following: bool) -> None:
    FollowState.objects.bulk_create(
        [FollowState(task=task, user_id=user_id, is_following=is_following) for task in tasks],
        update_conflicts=True,
        unique_fields=["task", "user"],
        update_fields=["is_following"],
    )
