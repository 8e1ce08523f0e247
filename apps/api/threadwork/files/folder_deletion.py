from uuid import UUID

from threadwork.accounts.models import User
from threadwork.core.errors import ApplicationError
from threadwork.core.expressions import IsAnyOf
from threadwork.core.scheduling import enqueue_job
from threadwork.files.folder_contents import (
    list_pending_files,
    list_reply_ids,
    require_no_restoration,
    trash_next_files,
    untrash_next_files,
)
from threadwork.files.folders import assign_available_name, find_folder, list_subtree_ids
from threadwork.files.jobs import finish_folder_deletion, finish_folder_restoration
from threadwork.files.models import FileItem, Folder
from threadwork.sessions.models import Level, Tombstone
from threadwork.sessions.writes import SessionWrite, lock_item
from threadwork.tasks.attachments import record_attachment_changes
from threadwork.tasks.discussions import update_attachment_counts
from threadwork.trash.models import TrashEntry
from threadwork.trash.services import trash_contents, trash_item, untrash_contents, untrash_item


class FolderChangedError(ApplicationError):
    status = 409
    code = "folder_changed"
    message = "Something was added to this folder."


def delete_folder(*, user: User, folder_id: UUID, max_item_count: int | None = None) -> Tombstone:
    """Delete the folder and everything below it, unless that is over `max_item_count` items."""
    with lock_item(user, Folder, folder_id, Level.EDIT) as (write, folder):
        require_no_restoration(write)
        subtree_ids = list_subtree_ids(folder)
        files = FileItem.objects.filter(IsAnyOf("folder", subtree_ids))
        item_count = files.count() + len(subtree_ids) - 1
        if max_item_count is not None and item_count > max_item_count:
            raise FolderChangedError()

        reply_ids = list_reply_ids(files)
        record_attachment_changes(write, message_ids=reply_ids)
        tombstone = trash_item(write, folder, title=folder.name, item_count=item_count)
        entry_id = TrashEntry.objects.get(kind=folder.item_kind, item_id=folder.id).id
        trash_contents(write, Folder.objects.filter(IsAnyOf("parent", subtree_ids)), entry_id)
        update_attachment_counts(write, message_ids=reply_ids)
        if trash_next_files(write, entry_id):
            enqueue_job(finish_folder_deletion, str(entry_id))
        return tombstone


def restore_folder(write: SessionWrite, entry: TrashEntry) -> None:
    write.require_full_session()
    pending_files = list_pending_files().filter(folder__trash_entry=entry)
    write.update_items(pending_files.filter(message__deleted=True), message=None)
    pending_reply_ids = list_reply_ids(pending_files)
    trashed_reply_ids = list_reply_ids(FileItem.with_trash.filter(trash_entry=entry))
    record_attachment_changes(write, message_ids=pending_reply_ids + trashed_reply_ids)

    folder = untrash_item(Folder, entry)
    folder.parent = find_folder(folder.parent_id)
    assign_available_name(folder)
    write.save_item(folder)
    untrash_contents(write, Folder.with_trash.filter(trash_entry=entry))
    update_attachment_counts(write, message_ids=pending_reply_ids)
    if untrash_next_files(write, entry.id):
        entry.is_restoring = True
        entry.save(update_fields=["is_restoring"])
        enqueue_job(finish_folder_restoration, str(entry.id))
