from collections.abc import Iterable

from threadwork.chat.models import Message
from threadwork.files.models import FileItem
from threadwork.files.storage import delete_after_commit
from threadwork.sessions.writes import SessionWrite


def delete_stored_bytes(files: Iterable[FileItem]) -> None:
    """Remove the content and thumbnails of `files` from storage after commit."""
    delete_after_commit(path for file in files for path in (file.storage_path, file.thumbnail_path))


def erase_file(write: SessionWrite, file: FileItem) -> None:
    """Delete `file` and its bytes permanently. Its card is left to the caller."""
    write.delete_item(file)
    delete_stored_bytes([file])


def delete_or_detach_message_file(write: SessionWrite, *, message: Message) -> None:
    """Delete the file of a deleted `message`, unless the file has ever been in a folder."""
    file = FileItem.objects.filter(message=message).first()
    if file is None:
        return
    if file.was_in_folder:
        file.message = None
        write.save_item(file)
    else:
        erase_file(write, file)
