"""Creates the rows of a plan, inside the caller's transaction."""

from dataclasses import dataclass, field
from uuid import UUID

from django.utils import timezone

from threadwork.accounts.locks import lock_account, lock_user
from threadwork.accounts.models import Role
from threadwork.chat.cards import build_card
from threadwork.chat.imported_messages import insert_imported_messages
from threadwork.chat.models import Message
from threadwork.chat.services import post_system_message
from threadwork.checklists.models import ChecklistItem
from threadwork.core import limits
from threadwork.core.errors import ApplicationError
from threadwork.sessions.models import Grant, Level, Session, SessionType
from threadwork.sessions.staged_writes import StagedWrite, lock_staged_session, stage_write
from threadwork.sessions.writes import SessionWrite
from threadwork.sharing.access_changes import apply_access_change
from threadwork.tasks.approvals import apply_imported_approval
from threadwork.tasks.board_order import assign_first_orders, list_tied_tasks
from threadwork.tasks.bulk_insertion import insert_tasks
from threadwork.tasks.models import Approval, Section, Task, TaskStatus
from threadwork.tasks.notifications import notify_creations
from threadwork.tasks.unassignment import unassign_tasks
from threadwork.transfers.importing.plans import Plan
from threadwork.transfers.importing.progress import ReportProgress
from threadwork.transfers.importing.task_planning import PlannedTask
from threadwork.transfers.models import Import, ImportFormat

BATCH_SIZE = 1000
# The share of the progress that is done once every batch is inserted.
STAGED_PERCENT = 95


@dataclass
class StagedRows:
    new_sections: list[Section] = field(default_factory=list)
    tasks: list[Task] = field(default_factory=list)


def insert_plan(task_import: Import, plan: Plan, report_progress: ReportProgress) -> None:
    """Sets the import's `session_id`, `task_ids` and `section_ids`, unsaved."""
    user = task_import.user
    if task_import.account_id is not None:
        task_import.session = Session.objects.create(
            account_id=task_import.account_id,
            owner=user,
            name=plan.session_name,
            description=plan.session_description,
            type=SessionType.FULL,
        )
    staged = stage_write(user, task_import.get_session_id(), Level.EDIT)
    rows = _stage_rows(staged, plan, report_progress)
    staged.check_constraints()

    lock_user(user.id)
    if task_import.account_id is not None:
        lock_account(user, task_import.account_id, Role.MEMBER)
    with lock_staged_session(user, staged, Level.EDIT) as write:
        write.require_full_session()
        if task_import.account_id is not None:
            _share_with_people(write, plan)
        _apply_concurrent_changes(write, staged)
        post_system_message(write, phrase=_describe_import(plan))
        notify_creations(write, _select_notified_tasks(rows.tasks))
    task_import.task_ids = [task.id for task in rows.tasks]
    task_import.section_ids = [section.id for section in rows.new_sections]


def _stage_rows(staged: StagedWrite, plan: Plan, report_progress: ReportProgress) -> StagedRows:
    rows = StagedRows()
    existing_sections = list(Section.objects.filter(session=staged.session))
    section_ids = {section.name.casefold(): section.id for section in existing_sections}
    order = max((section.order for section in existing_sections), default=-1)
    for key, name in plan.mappings.sections.items():
        if key not in section_ids:
            order += 1
            rows.new_sections.append(Section(name=name, order=order, creator_id=staged.actor_id))
            section_ids[key] = rows.new_sections[-1].id
    staged.insert_items(rows.new_sections)

    rows.tasks = [_build_task(staged, planned, section_ids) for planned in plan.tasks]
    pairs = list(zip(rows.tasks, plan.tasks, strict=True))
    # Each batch goes first in its columns, so the last one is inserted first.
    for start in reversed(range(0, len(pairs), BATCH_SIZE)):
        batch = pairs[start : start + BATCH_SIZE]
        subtasks = {
            task.id: [ChecklistItem(text=text, done=done) for text, done in planned.subtasks]
            for task, planned in batch
        }
        insert_tasks(staged, [task for task, _ in batch], sections=[], subtasks=subtasks)
        report_progress(STAGED_PERCENT * (len(pairs) - start) // len(pairs))

    messages = [row for task, planned in pairs for row in _build_discussion(task, planned.comments)]
    insert_imported_messages(staged, messages)
    return rows


def _build_discussion(task: Task, comments: list[str]) -> list[Message]:
    """The card of `task` and its replies. Empty without `comments`."""
    if not comments:
        return []
    card = build_card(task, task.title)
    card.id = task.message_id
    return [card, *(Message(body=body, reply_to=card) for body in comments)]


def _build_task(staged: StagedWrite, planned: PlannedTask, section_ids: dict[str, UUID]) -> Task:
    task = Task(
        **planned.attributes,
        section_id=section_ids[planned.section] if planned.section else None,
        creator_id=staged.actor_id,
        reply_count=len(planned.comments),
    )
    if task.status == TaskStatus.COMPLETED:
        task.completed_at = task.completed_at or timezone.now()
    apply_imported_approval(staged, task, planned.approval)
    return task


def _share_with_people(write: SessionWrite, plan: Plan) -> None:
    """Give Edit access to the matched people who are still members of the account."""
    user_ids = {mapping.user_id for mapping in plan.mappings.people.values() if mapping.user_id}
    members = write.session.get_account().members.filter(user__in=user_ids - {write.actor_id})
    Grant.objects.bulk_create(
        Grant(session=write.session, user_id=user_id, level=Level.EDIT)
        for user_id in members.values_list("user", flat=True)
    )
    apply_access_change(write)


def _apply_concurrent_changes(write: SessionWrite, staged: StagedWrite) -> None:
    """Reconcile the staged rows with what was written to the session while they were inserted."""
    names = Section.objects.filter(session=write.session).values_list("name", flat=True)
    if (
        len({name.casefold() for name in names}) < len(names)
        or len(names) > limits.SESSION_SECTIONS
    ):
        raise ApplicationError("Someone changed the sections during the import. Try again.")
    unassign_tasks(write)
    changed_tasks = staged.filter_concurrent_changes(Task.objects.all())
    tied_tasks = list_tied_tasks(write, list(changed_tasks))
    assign_first_orders(write, tied_tasks)
    write.save_items(tied_tasks)


def _select_notified_tasks(tasks: list[Task]) -> list[Task]:
    """The open tasks of each assignee, or their completed ones if they have no other."""
    open_tasks = [
        task
        for task in tasks
        if task.status != TaskStatus.COMPLETED
        and (task.assignee_id or task.approval == Approval.REQUESTED)
    ]
    notified_ids = {None, *(task.assignee_id for task in open_tasks)}
    return open_tasks + [task for task in tasks if task.assignee_id not in notified_ids]


def _describe_import(plan: Plan) -> str:
    count, source_format = len(plan.tasks), plan.source.format
    is_spreadsheet = source_format == ImportFormat.SPREADSHEET
    origin = "a spreadsheet" if is_spreadsheet else source_format.label
    return f"imported {count:,} {'task' if count == 1 else 'tasks'} from {origin}"
