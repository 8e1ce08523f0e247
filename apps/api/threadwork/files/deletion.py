from collections.abc import Iterable
from uuid import UUID

from django.db.models import QuerySet

from threadwork.accounts.models import User
from threadwork.chat.cards import (
    detach_card,
    post_card,
    reattach_card,
    reattach_cards,
)
from threadwork.chat.models import Message
from threadwork.files.folder_contents import trash_next_files
from threadwork.files.folders import assign_available_name
from threadwork.files.models import FileItem, Folder
from threadwork.files.storage import delete_after_commit
from threadwork.sessions.models import Level, SessionType, Tombstone
from threadwork.sessions.writes import SessionWrite, lock_item
from threadwork.tasks.attachments import record_attachment_change
from threadwork.trash.models import TrashEntry
from threadwork.trash.services import trash_item, untrash_contents, untrash_item


def delete_stored_bytes(files: Iterable[FileItem]) -> None:
    """Remove the content and thumbnails of `files` from storage after commit."""
    delete_after_commit(path for file in files for path in (file.storage_path, file.thumbnail_path))


def erase_file(write: SessionWrite, file: FileItem) -> None:
    """Delete `file` and its bytes permanently. Its card is left to the caller."""
    write.delete_item(file)
    delete_stored_bytes([file])
    record_attachment_change(write, message_ids=[file.message_id])


def delete_file(*, user: User, file_id: UUID) -> Tombstone:
    with lock_item(user, FileItem, file_id, Level.EDIT) as (write, file):
        if file.message_id is not None:
            detach_card(write, message_id=file.message_id)
        record_attachment_change(write, message_ids=[file.message_id])
        return trash_item(write, file, title=file.name)


def delete_or_detach_message_file(write: SessionWrite, *, message: Message) -> None:
    """Delete the file of a deleted `message`, unless the file can exist without one."""
    file = FileItem.objects.filter(message=message).first()
    if file is None:
        return
    if _needs_message(write, file):
        trash_item(write, file, title=file.name)
    else:
        file.message = None
        write.save_item(file)
    record_attachment_change(write, message_ids=[message.id])


def restore_file(write: SessionWrite, entry: TrashEntry) -> None:
    file = untrash_item(FileItem, entry)
    file.folder = _find_folder(file.folder_id)
    if file.message is not None and not file.message.deleted:
        write.save_item(file)
        reattach_card(write, file.message, item_id=file.id, preview=file.name)
        record_attachment_change(write, message_ids=[file.message_id])
    elif _needs_message(write, file):
        post_card(write, file, preview=file.name)
    else:
        file.message = None
        write.save_item(file)


def restore_folder(write: SessionWrite, entry: TrashEntry) -> None:
    write.require_full_session()
    # A client may have dropped a file that the deletion's job has not reached, so each needs a
    # new revision.
    while trash_next_files(write, entry.id):
        pass
    folder = untrash_item(Folder, entry)
    folder.parent = _find_folder(folder.parent_id)
    assign_available_name(folder)
    write.save_item(folder)

    files = FileItem.with_trash.filter(trash_entry=entry)
    files.filter(message__deleted=True).update(message=None)
    reattach_cards(write, files, preview_field="name")
    record_attachment_changes(write, files)
    untrash_contents(write, Folder, entry)
    untrash_contents(write, FileItem, entry)


def record_attachment_changes(write: SessionWrite, files: QuerySet[FileItem]) -> None:
    """`record_attachment_change` for `files`. Only one whose message is a reply is attached."""
    replies = files.filter(message__reply_to__isnull=False)
    record_attachment_change(write, message_ids=list(replies.values_list("message", flat=True)))


def _needs_message(write: SessionWrite, file: FileItem) -> bool:
    """A Chat session has no Files view. In a Full one, a folder makes a file independent."""
    return write.session.type == SessionType.CHAT or not file.was_in_folder


def _find_folder(folder_id: UUID | None) -> Folder | None:
    """None, which is the top level, if the folder is in the trash."""
    return Folder.objects.filter(id=folder_id).first() if folder_id else None
