"""Writes the content of a session's copy. It notifies nobody."""

from collections.abc import Mapping
from uuid import UUID

from threadwork.chat.cards import insert_with_cards
from threadwork.checklists.models import Checklist, ChecklistItem
from threadwork.core.models import INSERT_BATCH_SIZE
from threadwork.core.recurrence.rules import format_rule
from threadwork.duplication.content import SessionContent
from threadwork.duplication.date_shifts import DateShift
from threadwork.duplication.event_copies import copy_events
from threadwork.duplication.rule_shifts import RuleShift
from threadwork.files.models import Folder
from threadwork.sessions.models import Level
from threadwork.sessions.writes import SessionWrite
from threadwork.tasks.bulk_insertion import insert_tasks
from threadwork.tasks.copies import build_copy
from threadwork.tasks.models import Section, Task
from threadwork.tasks.repeat_schedule import get_series


def copy_content(
    write: SessionWrite, content: SessionContent, shift: DateShift, *, levels: Mapping[UUID, int]
) -> None:
    """Only the users in `levels` stay assignees, approvers and attendees."""
    _insert_folders(write, content)
    _insert_tasks(write, content, shift, levels)
    _insert_events(write, content, shift, levels)
    _insert_checklists(write, content)


def _insert_folders(write: SessionWrite, content: SessionContent) -> None:
    copies: dict[UUID | None, Folder] = {
        folder.id: Folder(name=folder.name, creator_id=write.actor_id) for folder in content.folders
    }
    for folder in content.folders:
        copies[folder.id].parent = copies.get(folder.parent_id)
    write.insert_items(list(copies.values()))


def _insert_tasks(
    write: SessionWrite, content: SessionContent, shift: DateShift, levels: Mapping[UUID, int]
) -> None:
    sections: dict[UUID | None, Section] = {
        section.id: Section(name=section.name, order=section.order, creator_id=write.actor_id)
        for section in content.sections
    }
    tasks, subtasks = [], {}
    for original in content.tasks:
        task = build_copy(original, creator_id=write.actor_id)
        task.section = sections.get(original.section_id)
        _remove_users_without_access(write, task, levels)
        _shift_schedule(task, original, shift.adopt_zone(original.recurrence))
        tasks.append(task)
        subtasks[task.id] = [ChecklistItem(text=text) for text in content.subtasks[original.id]]
    insert_tasks(write, tasks, sections=list(sections.values()), subtasks=subtasks)


def _remove_users_without_access(
    write: SessionWrite, task: Task, levels: Mapping[UUID, int]
) -> None:
    if task.assignee_id not in levels:
        task.assignee_id = None
    approver_id = task.approver_id
    if approver_id is None or levels.get(approver_id, 0) < Level.COMMENT:
        task.approver_id = write.actor_id if task.needs_approval else None


def _shift_schedule(task: Task, original: Task, shift: DateShift) -> None:
    due_at, all_day = original.due_at, original.due_all_day
    if due_at is not None:
        task.due_at = shift.shift_instant(due_at, all_day=all_day)
    if original.recurrence is None:
        return
    if original.occurrence_date:
        # A postponed task's series follows this date, not the due date.
        task.occurrence_date = original.occurrence_date + shift.offset
        task.occurrence_time = original.occurrence_time
    rule = RuleShift(get_series(original, original.recurrence), shift.offset).shift_rule()
    task.recurrence = {**original.recurrence, "rule": format_rule(rule)}


def _insert_events(
    write: SessionWrite, content: SessionContent, shift: DateShift, levels: Mapping[UUID, int]
) -> None:
    events = list(copy_events(content.events, shift))
    for event in events:
        event.creator_id = write.actor_id
        event.attendee_ids = [user_id for user_id in event.attendee_ids if user_id in levels]
    insert_with_cards(write, [event for event in events if event.owns_card], preview_field="title")
    overrides = []
    for event in events:
        if event.series:
            event.message_id = event.series.message_id
            overrides.append(event)
    write.insert_items(overrides)


def _insert_checklists(write: SessionWrite, content: SessionContent) -> None:
    copies = {
        checklist.id: Checklist(title=checklist.title, creator_id=write.actor_id)
        for checklist in content.checklists
    }
    # The items precede their checklists, whose payloads hold them. The key is checked at commit.
    ChecklistItem.objects.bulk_create(
        (
            ChecklistItem(checklist=copy, text=text, order=order)
            for original_id, copy in copies.items()
            for order, text in enumerate(content.checklist_items[original_id])
        ),
        batch_size=INSERT_BATCH_SIZE,
    )
    insert_with_cards(write, list(copies.values()), preview_field="title")
