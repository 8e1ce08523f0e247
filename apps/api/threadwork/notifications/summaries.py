"""One notification per user for an action on several tasks, and its withdrawal task by task."""

from collections import defaultdict
from collections.abc import Callable, Collection, Sequence
from copy import copy
from uuid import UUID, uuid4

from django.db.models import Q, QuerySet

from threadwork.core.expressions import IdArray, IsAnyOf
from threadwork.core.models import INSERT_BATCH_SIZE
from threadwork.notifications.delivery import save_notifications, set_notifications_suspended
from threadwork.notifications.models import Notification, RefKind
from threadwork.notifications.selectors import find_muted_keys
from threadwork.notifications.services import publish_feed_update
from threadwork.tasks.models import Task


def save_summaries(candidates: Sequence[Notification]) -> set[UUID]:
    """Save each user's first candidate, as the summary of those with its kind and outcome.

    `candidates` have the most specific kind first. Returns the ids of their users.
    """
    # A muted session must not silence a summary that also covers other sessions.
    spans_sessions = len({row.session_id for row in candidates}) > 1
    muted_keys = find_muted_keys(candidates) if spans_sessions else set()
    rows_by_user: dict[UUID, list[Notification]] = defaultdict(list)
    for row in sorted(candidates, key=lambda row: (row.session_id, row.user_id) in muted_keys):
        rows_by_user[row.user_id].append(row)

    for rows in rows_by_user.values():
        first = rows[0]
        similar = [row for row in rows if (row.kind, row.outcome) == (first.kind, first.outcome)]
        first.task_ids = [row.ref_id for row in similar if row.ref_id]
    save_notifications([rows[0] for rows in rows_by_user.values()])
    return set(rows_by_user)


def list_task_notifications(task_ids: Collection[UUID]) -> QuerySet[Notification]:
    """The notifications of any of `task_ids`, and the summaries that include one."""
    includes_task = Q(IsAnyOf("ref_id", task_ids)) | Q(summary_ids__overlap=IdArray(task_ids))
    return Notification.objects.filter(includes_task, ref_kind=RefKind.TASK)


def remove_tasks_from_notifications(
    task_ids: Collection[UUID], should_remove: Callable[[Notification, UUID], bool]
) -> None:
    """Call `should_remove` with each notification of `task_ids` and the id of each such task.

    A summary keeps its other tasks, and a notification without any is deleted.
    """
    candidate_ids = set(task_ids)
    emptied, reduced = [], []
    for row in list_task_notifications(candidate_ids):
        kept_ids = [
            task_id
            for task_id in row.task_ids
            if not (task_id in candidate_ids and should_remove(row, task_id))
        ]
        if not kept_ids:
            emptied.append(row)
        elif kept_ids != row.task_ids:
            row.task_ids = kept_ids
            reduced.append(row)

    if emptied:
        Notification.objects.filter(IsAnyOf("id", [row.id for row in emptied])).delete()
    if reduced:
        _save_reduced_summaries(reduced)
    if emptied or reduced:
        publish_feed_update(user_ids={row.user_id for row in emptied + reduced})


def set_tasks_suspended(task_ids: Collection[UUID], *, is_suspended: bool) -> None:
    """`set_notifications_suspended` for `task_ids`. A summary keeps its other tasks."""
    entries = list_task_notifications(task_ids)
    summaries = entries.filter(read=False, is_suspended=not is_suspended, summary_ids__isnull=False)
    _split_summaries(summaries.exclude(summary_ids__contained_by=IdArray(task_ids)), set(task_ids))
    set_notifications_suspended(entries, is_suspended=is_suspended)


def _split_summaries(summaries: QuerySet[Notification], task_ids: set[UUID]) -> None:
    """Move `task_ids` out of each of `summaries` into a copy of it."""
    rows, copies = list(summaries), []
    if not rows:
        return
    for row in rows:
        part = copy(row)
        part.id = uuid4()
        part.task_ids = [task_id for task_id in row.task_ids if task_id in task_ids]
        row.task_ids = [task_id for task_id in row.task_ids if task_id not in task_ids]
        copies.append(part)
    Notification.objects.bulk_create(copies, batch_size=INSERT_BATCH_SIZE)
    _save_reduced_summaries(rows + copies)


def _save_reduced_summaries(rows: Sequence[Notification]) -> None:
    # The feed shows the task at `ref_id` to those with access to `session`, so the two must match.
    tasks = Task.with_trash.filter(IsAnyOf("id", [row.task_ids[0] for row in rows]))
    session_ids = dict(tasks.values_list("id", "session"))
    for row in rows:
        row.session_id = session_ids.get(row.task_ids[0], row.session_id)
    Notification.objects.bulk_update(rows, ["ref_id", "summary_ids", "session"])
