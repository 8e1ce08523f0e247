from collections.abc import Iterable
from uuid import UUID

from threadwork.accounts.models import User
from threadwork.chat.cards import detach_card, post_card, reattach_card
from threadwork.chat.models import Message
from threadwork.files.folders import find_folder
from threadwork.files.models import FileItem
from threadwork.files.storage import delete_after_commit
from threadwork.sessions.models import Level, SessionType, Tombstone
from threadwork.sessions.writes import SessionWrite, lock_item
from threadwork.tasks.attachments import record_attachment_change
from threadwork.tasks.discussions import update_discussion_counts
from threadwork.trash.models import TrashEntry
from threadwork.trash.services import trash_item, untrash_item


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
        tombstone = trash_item(write, file, title=file.name)
        update_discussion_counts(write, reply=file.message)
        return tombstone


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
    file.folder = find_folder(file.folder_id)
    if file.message is not None and not file.message.deleted:
        write.save_item(file)
        reattach_card(write, file.message, item_id=file.id, preview=file.name)
        record_attachment_change(write, message_ids=[file.message_id])
        update_discussion_counts(write, reply=file.message)
    elif _needs_message(write, file):
        post_card(write, file, preview=file.name)
    else:
        file.message = None
        write.save_item(file)


def _needs_message(write: SessionWrite, file: FileItem) -> bool:
    """A Chat session has no Files view. In a Full one, a folder makes a file independent."""
    return write.session.type == SessionType.CHAT or not file.was_in_folder
