"""Creates or edits several tasks: all or none, at a constant number of statements per session."""

from collections.abc import Sequence
from uuid import UUID

from threadwork.accounts.models import User
from threadwork.chat.cards import insert_with_cards
from threadwork.chat.notifications import notify_posted
from threadwork.core.expressions import IsAnyOf
from threadwork.sessions.edit_conflicts import check_bulk_edit_conflicts
from threadwork.sessions.models import Level
from threadwork.sessions.tombstones import IdConflictError, list_tombstones
from threadwork.sessions.writes import SessionWrite, lock_session
from threadwork.tasks.board_order import assign_first_orders
from threadwork.tasks.edits import TaskFields, apply_fields, require_sections
from threadwork.tasks.models import Task
from threadwork.tasks.notifications import notify_creations, notify_edits
from threadwork.tasks.repeats import create_next_occurrences
from threadwork.tasks.saving import save_edits
from threadwork.tasks.selections import TaskChanges, lock_selection, name_task_in_errors


def create_tasks(*, user: User, session_id: UUID, tasks: Sequence[TaskFields]) -> TaskChanges:
    """Each of `tasks` has an `id`. A retry creates none twice, and omits those deleted since."""
    task_ids = [fields["id"] for fields in tasks]
    with lock_session(user, session_id, Level.EDIT) as write:
        write.require_full_session()
        used_ids = _find_used_ids(write, task_ids)
        _insert_tasks(write, [fields for fields in tasks if fields["id"] not in used_ids])
        stored = Task.objects.filter(IsAnyOf("id", task_ids), session=write.session).in_bulk()
        return TaskChanges(tasks=[stored[task_id] for task_id in task_ids if task_id in stored])


def update_tasks(*, user: User, tasks: Sequence[TaskFields]) -> TaskChanges:
    """Each of `tasks` has an `id` and its own values. A task that has them is not written."""
    fields_by_id = {fields["id"]: dict(fields) for fields in tasks}
    previous_by_id = {key: fields.pop("previous", {}) for key, fields in fields_by_id.items()}
    with lock_selection(user, list(fields_by_id)) as selection:
        check_bulk_edit_conflicts(selection.tasks, fields_by_id, previous_by_id)
        all_edits = []
        for write, session_tasks in selection.group_by_session(selection.tasks):
            require_sections(write, [fields_by_id[task.id] for task in session_tasks])
            edits = []
            for task in session_tasks:
                with name_task_in_errors(task.title):
                    edit = apply_fields(write, task, fields_by_id[task.id])
                if edit.has_changed(*fields_by_id[task.id]):
                    edits.append(edit)
            save_edits(write, edits)
            all_edits += edits
        notify_edits(selection.writes.values(), all_edits)
        return TaskChanges(tasks=selection.tasks)


def _find_used_ids(write: SessionWrite, task_ids: Sequence[UUID]) -> set[UUID]:
    """`SessionWrite.find_existing_by_id` for several tasks, deleted ones included."""
    existing = Task.with_trash.filter(IsAnyOf("id", task_ids))
    if existing.exclude(session=write.session, creator=write.actor_id).exists():
        raise IdConflictError()
    tombstones = list_tombstones(Task).filter(IsAnyOf("id", task_ids))
    return {*existing.values_list("id", flat=True), *tombstones.values_list("id", flat=True)}


def _insert_tasks(write: SessionWrite, field_sets: Sequence[TaskFields]) -> None:
    require_sections(write, field_sets)
    edits = []
    for fields in field_sets:
        with name_task_in_errors(fields["title"]):
            edits.append(apply_fields(write, Task(creator_id=write.actor_id), fields))
    tasks = [edit.task for edit in edits]
    create_next_occurrences(write, tasks)
    assign_first_orders(write, tasks)
    cards = insert_with_cards(write, tasks, preview_field="title")
    notify_posted(write, cards[-1:], notified_ids=notify_creations(write, tasks))
