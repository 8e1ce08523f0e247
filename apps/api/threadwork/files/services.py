from typing import TypedDict, Unpack
from uuid import UUID

from threadwork.accounts.models import User
from threadwork.activity.last_changes import record_text_edits
from threadwork.chat.cards import rename_card
from threadwork.files.folders import get_folder
from threadwork.files.models import FileItem
from threadwork.sessions.edit_conflicts import Values, check_edit_conflicts
from threadwork.sessions.models import Level
from threadwork.sessions.writes import SessionWrite, lock_item
from threadwork.tasks.attachments import record_attachment_change


class FileChanges(TypedDict, total=False):
    name: str
    folder_id: UUID | None


def set_folder(write: SessionWrite, file: FileItem, folder_id: UUID | None) -> None:
    file.folder = get_folder(write, "folderId", folder_id)
    file.was_in_folder = file.was_in_folder or file.folder is not None


def update_file(
    *, user: User, file_id: UUID, previous: Values | None = None, **changes: Unpack[FileChanges]
) -> FileItem:
    with lock_item(user, FileItem, file_id, Level.EDIT) as (write, file):
        check_edit_conflicts(file, changes, previous)
        record_text_edits(write, [(file, changes)])
        original_name = file.name
        file.name = changes.get("name", file.name)
        if "folder_id" in changes:
            set_folder(write, file, changes["folder_id"])
        write.save_item(file)
        if file.name != original_name and file.message_id is not None:
            rename_card(write, message_id=file.message_id, preview=file.name)
            record_attachment_change(write, message_ids=[file.message_id])
        return file
