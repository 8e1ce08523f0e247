from uuid import UUID

from threadwork.accounts.models import User
from threadwork.chat.cards import detach_card, reattach_card
from threadwork.checklists.models import Checklist
from threadwork.checklists.subtasks import require_no_task
from threadwork.sessions.models import Level, Tombstone
from threadwork.sessions.writes import SessionWrite, lock_item
from threadwork.trash.models import TrashEntry
from threadwork.trash.services import trash_item, untrash_item


def delete_checklist(*, user: User, checklist_id: UUID) -> Tombstone:
    with lock_item(user, Checklist, checklist_id, Level.EDIT) as (write, checklist):
        require_no_task(checklist)
        detach_card(write, message_id=checklist.message_id)
        return trash_item(write, checklist, title=checklist.title)


def restore_checklist(write: SessionWrite, entry: TrashEntry) -> None:
    checklist = untrash_item(Checklist, entry)
    write.save_item(checklist)
    reattach_card(write, checklist.message, item_id=checklist.id, preview=checklist.title)
