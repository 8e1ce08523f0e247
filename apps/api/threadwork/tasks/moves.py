"""Moves tasks between sessions, with their ids and their subtasks.

The card, the discussion and the activity stay behind. A task that returns gets them back.
"""

from collections.abc import Sequence
from copy import copy
from typing import NotRequired, TypedDict
from uuid import UUID

from threadwork.accounts.models import User
from threadwork.chat.cards import build_card, convert_cards_to_system_messages, reattach_cards
from threadwork.chat.models import Message
from threadwork.chat.notifications import notify_posted
from threadwork.chat.services import append_messages, post_system_message
from threadwork.checklists.subtasks import list_subtask_checklists, move_subtasks
from threadwork.core.expressions import IsAnyOf
from threadwork.sessions.access import list_reachable_session_ids
from threadwork.sessions.models import MoveTombstone
from threadwork.sessions.writes import SessionWrite
from threadwork.tasks.approvals import apply_approval_rules_to_move
from threadwork.tasks.board_order import assign_first_orders
from threadwork.tasks.discussions import assign_discussion_counts
from threadwork.tasks.edits import TaskEdit
from threadwork.tasks.models import Section, Task
from threadwork.tasks.notifications import notify_edits, transfer_notifications
from threadwork.tasks.selections import (
    Selection,
    TaskChanges,
    lock_selection,
    name_task_in_errors,
)


class TaskMove(TypedDict):
    id: UUID
    session_id: UUID
    section_id: NotRequired[UUID | None]
    assignee_id: NotRequired[UUID | None]


def move_tasks(*, user: User, tasks: Sequence[TaskMove]) -> TaskChanges:
    """A task that is already in its target session is left as it is, so a retry succeeds."""
    moves = {move["id"]: move for move in tasks}
    target_ids = {move["session_id"] for move in tasks}
    with lock_selection(user, list(moves), other_session_ids=target_ids) as selection:
        moved = [
            task for task in selection.tasks if task.session_id != moves[task.id]["session_id"]
        ]
        for source, source_tasks in selection.group_by_session(moved):
            _leave_session(source, source_tasks)

        sections = Section.objects.filter(IsAnyOf("session", selection.writes)).in_bulk()
        edits = {task.id: _apply_move(selection, task, moves[task.id], sections) for task in moved}
        new_cards = [
            (target, _enter_session(selection, target, [edits[task.id] for task in target_tasks]))
            for target, target_tasks in selection.group_by_session(moved)
        ]
        notified_ids = notify_edits(selection.writes.values(), list(edits.values()))
        for target, cards in new_cards:
            notify_posted(target, cards[-1:], notified_ids=notified_ids)
        return _list_changes(user, selection.tasks)


def _leave_session(source: SessionWrite, tasks: Sequence[Task]) -> None:
    """No text names the target, which the readers of `source` may not know.

    The author of a card may not be the creator: a move and the first comment also post one.
    """
    source.record_moves([*tasks, *list_subtask_checklists(tasks)])
    convert_cards_to_system_messages(
        source,
        {
            task.message_id: f"posted the task “{task.title}”, which moved to another session"
            for task in tasks
        },
    )
    subject = f"“{tasks[0].title}”" if len(tasks) == 1 else f"{len(tasks)} tasks"
    post_system_message(source, phrase=f"moved {subject} to another session")


def _apply_move(
    selection: Selection, task: Task, move: TaskMove, sections: dict[UUID, Section]
) -> TaskEdit:
    """Set the session of `task`, unsaved. A section or assignee that it lacks becomes None."""
    edit = TaskEdit(copy(task), task)
    target = selection.writes[move["session_id"]]
    task.session = target.session
    task.section = _find_section(move, task.section_id, sections)
    assignee_id = move.get("assignee_id", task.assignee_id)
    task.assignee_id = assignee_id if assignee_id in target.levels else None
    return edit


def _find_section(
    move: TaskMove, previous_id: UUID | None, sections: dict[UUID, Section]
) -> Section | None:
    """The target's section with the name of the requested section, or else of the previous one."""
    section_id = move.get("section_id", previous_id)
    if section_id is None or section_id not in sections:
        return None
    name = sections[section_id].name.casefold()
    candidates = (row for row in sections.values() if row.session_id == move["session_id"])
    return next((row for row in candidates if row.name.casefold() == name), None)


def _enter_session(
    selection: Selection, target: SessionWrite, edits: Sequence[TaskEdit]
) -> list[Message]:
    """Save the tasks of `edits` in `target`. Returns the cards that this posts."""
    target.require_full_session()
    tasks = [edit.task for edit in edits]
    new_cards = _assign_cards(target, tasks)
    assign_discussion_counts(tasks)
    for edit in edits:
        if edit.previous.attachment_count or edit.task.attachment_count:
            edit.task.content_version += 1
        source = selection.writes[edit.previous.session_id]
        with name_task_in_errors(edit.task.title):
            apply_approval_rules_to_move(source, target, previous=edit.previous, task=edit.task)
    assign_first_orders(target, tasks)
    target.save_moved_items(tasks)
    move_subtasks(target, tasks)
    stored_tasks = Task.objects.filter(IsAnyOf("id", [task.id for task in tasks]))
    reattach_cards(target, stored_tasks, preview_field="title")
    append_messages(target, new_cards)
    transfer_notifications(target, tasks)
    return new_cards


def _assign_cards(target: SessionWrite, tasks: Sequence[Task]) -> list[Message]:
    """Give each task the card that it left in `target`, or an unsaved one. Returns the latter."""
    tombstones = MoveTombstone.objects.filter(
        IsAnyOf("id", [task.id for task in tasks]), kind=Task.item_kind, session=target.session
    )
    # A card that was only reserved has no row to return to.
    posted = tombstones.filter(
        card_id__in=Message.objects.filter(session=target.session).values("id")
    )
    card_ids = dict(posted.values_list("id", "card_id"))
    earlier_cards = Message.objects.filter(IsAnyOf("id", card_ids.values())).in_bulk()
    for task in tasks:
        is_returning = task.id in card_ids
        task.message = (
            earlier_cards[card_ids[task.id]] if is_returning else build_card(task, task.title)
        )
        task.source_message_id = task.message.reply_to_id
    return [task.message for task in tasks if task.id not in card_ids]


def _list_changes(user: User, tasks: Sequence[Task]) -> TaskChanges:
    checklists = list(list_subtask_checklists(tasks).prefetch_related("items"))
    tombstones = MoveTombstone.objects.filter(
        IsAnyOf("id", [item.id for item in (*tasks, *checklists)]),
        session__in=list_reachable_session_ids(user),
    )
    return TaskChanges(tasks=tasks, checklists=checklists, deletions=list(tombstones))
