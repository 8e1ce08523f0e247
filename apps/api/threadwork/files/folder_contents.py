"""Moves the files of a folder into and out of its trash entry, in batches.

Each file needs a tombstone and a change to its card, which for all files of a large folder would
hold the session lock for too long. A request processes the first batch, and a job the others.
A file is pending while its folder is in the trash and no batch has reached it. `FileItem.objects`
excludes it from the start.
"""

from uuid import UUID

from django.db.models import QuerySet

from threadwork.chat.cards import detach_cards, reattach_cards
from threadwork.core import limits
from threadwork.core.errors import ApplicationError
from threadwork.core.expressions import IsAnyOf
from threadwork.files.models import FileItem
from threadwork.sessions.models import Session
from threadwork.sessions.writes import SessionWrite, lock_sessions
from threadwork.tasks.discussions import update_attachment_counts
from threadwork.trash.models import TrashEntry
from threadwork.trash.services import trash_contents, untrash_contents

# Above CHANGED_ITEMS, so that a restored batch makes every client reload the session. That also
# returns the files that were still pending, which get no new revision.
BATCH_SIZE = 2 * limits.CHANGED_ITEMS


class FolderRestoringError(ApplicationError):
    status = 409
    code = "folder_restoring"
    message = "A large folder is still being restored. Try again in a moment."


def list_pending_files() -> QuerySet[FileItem]:
    return FileItem.with_trash.filter(trash_entry=None, folder__trash_entry__isnull=False)


def list_reply_ids(files: QuerySet[FileItem]) -> list[UUID]:
    """The messages of `files` that are replies. Only their files can be attached to a task."""
    replies = files.filter(message__reply_to__isnull=False, message__deleted=False)
    return list(replies.values_list("message", flat=True))


def trash_next_files(write: SessionWrite, entry_id: UUID) -> bool:
    """Process one batch. Returns whether files may remain."""
    pending = list_pending_files().filter(folder__trash_entry=entry_id)
    message_ids = dict(pending.values_list("id", "message")[:BATCH_SIZE])
    detach_cards(write, message_ids=[row_id for row_id in message_ids.values() if row_id])
    trash_contents(write, FileItem.with_trash.filter(IsAnyOf("id", message_ids)), entry_id)
    return len(message_ids) == BATCH_SIZE


def trash_remaining_files(entry_id: UUID) -> None:
    """Each batch commits, and releases the session lock."""
    while list_pending_files().filter(folder__trash_entry=entry_id).exists():
        with lock_sessions(_list_entry_sessions(entry_id)) as writes:
            for write in writes:
                trash_next_files(write, entry_id)


def untrash_next_files(write: SessionWrite, entry_id: UUID) -> bool:
    """Process one batch. Returns whether files remain."""
    trashed = FileItem.with_trash.filter(trash_entry=entry_id)
    # Attachments first, so that they return together with the reset of their task's approval.
    file_ids = trashed.order_by("message__reply_to").values_list("id", flat=True)[:BATCH_SIZE]
    batch = FileItem.with_trash.filter(IsAnyOf("id", file_ids))
    batch.filter(message__deleted=True).update(message=None)
    reattach_cards(write, batch, preview_field="name")
    untrash_contents(write, batch)
    update_attachment_counts(write, message_ids=list_reply_ids(batch))
    return trashed.exists()


def untrash_remaining_files(entry_id: UUID) -> None:
    """Each batch commits, and releases the session lock. The last one deletes the entry."""
    entries = TrashEntry.objects.filter(id=entry_id, is_restoring=True)
    while entries.exists():
        with lock_sessions(_list_entry_sessions(entry_id)) as writes:
            for write in writes:
                if not untrash_next_files(write, entry_id):
                    entries.delete()


def require_no_restoration(write: SessionWrite) -> None:
    """Call before deleting folders, which would leave out the files that have yet to return."""
    if TrashEntry.objects.filter(session=write.session, is_restoring=True).exists():
        raise FolderRestoringError()


def _list_entry_sessions(entry_id: UUID) -> QuerySet[Session]:
    entries = TrashEntry.objects.filter(id=entry_id)
    return Session.with_trash.filter(id__in=entries.values("session"))
