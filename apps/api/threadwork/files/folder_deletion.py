from uuid import UUID

from threadwork.accounts.models import User
from threadwork.core.errors import ApplicationError
from threadwork.core.expressions import IsAnyOf
from threadwork.core.scheduling import enqueue_job
from threadwork.files.deletion import record_attachment_changes
from threadwork.files.folder_contents import trash_next_files
from threadwork.files.folders import list_subtree_ids
from threadwork.files.jobs import finish_folder_deletion
from threadwork.files.models import FileItem, Folder
from threadwork.sessions.models import Level, Tombstone
from threadwork.sessions.writes import lock_item
from threadwork.trash.models import TrashEntry
from threadwork.trash.services import trash_contents, trash_item


class FolderChangedError(ApplicationError):
    status = 409
    code = "folder_changed"
    message = "Something was added to this folder."


def delete_folder(*, user: User, folder_id: UUID, max_item_count: int | None = None) -> Tombstone:
    """Delete the folder and everything below it, unless that is over `max_item_count` items."""
    with lock_item(user, Folder, folder_id, Level.EDIT) as (write, folder):
        subtree_ids = list_subtree_ids(folder)
        files = FileItem.objects.filter(IsAnyOf("folder", subtree_ids))
        item_count = files.count() + len(subtree_ids) - 1
        if max_item_count is not None and item_count > max_item_count:
            raise FolderChangedError()

        record_attachment_changes(write, files)
        tombstone = trash_item(write, folder, title=folder.name, item_count=item_count)
        entry_id = TrashEntry.objects.get(kind=folder.item_kind, item_id=folder.id).id
        trash_contents(write, Folder.objects.filter(IsAnyOf("parent", subtree_ids)), entry_id)
        if trash_next_files(write, entry_id):
            enqueue_job(finish_folder_deletion, str(entry_id))
        return tombstone
