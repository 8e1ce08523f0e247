from uuid import UUID

from threadwork.accounts.models import User
from threadwork.activity.models import ActivityAction
from threadwork.chat.cards import detach_card, reattach_card
from threadwork.checklists.subtasks import trash_subtasks, untrash_subtasks
from threadwork.sessions.models import Level, Tombstone
from threadwork.sessions.writes import SessionWrite, lock_item
from threadwork.tasks.board_order import assign_board_order
from threadwork.tasks.discussions import assign_discussion_counts
from threadwork.tasks.models import Task
from threadwork.tasks.notifications import notify_deletion, remove_notifications
from threadwork.tasks.unassignment import unassign_tasks
from threadwork.trash.models import TrashEntry
from threadwork.trash.services import trash_item, untrash_item


def delete_task(*, user: User, task_id: UUID) -> Tombstone:
    with lock_item(user, Task, task_id, Level.EDIT) as (write, task):
        notify_deletion(write, task)
        detach_card(write, message_id=task.message_id)
        tombstone = trash_item(write, task, title=task.title)
        trash_subtasks(write, [task])
        return tombstone


def restore_task(write: SessionWrite, entry: TrashEntry) -> None:
    """Apply what the task missed: changes of access, new replies, and a tie in its column."""
    write.require_full_session()
    task = untrash_item(Task, entry)
    remove_notifications(task)
    unassign_tasks(write)
    task.refresh_from_db()
    assign_discussion_counts([task])
    assign_board_order(write, task, task.board_order)
    write.save_item(task)
    write.record_activity([task], ActivityAction.RESTORED)
    reattach_card(write, task.message, item_id=task.id, preview=task.title)
    untrash_subtasks(write, [task])
