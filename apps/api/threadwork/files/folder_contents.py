"""Moves the files of a trashed folder into its trash entry, in batches.

`FileItem.objects` excludes them from the start. A batch adds their tombstones and detaches their
cards, which for all files of a large folder would hold the session lock for too long.
"""

from uuid import UUID

from django.db.models import QuerySet

from threadwork.chat.cards import detach_cards
from threadwork.core.expressions import IsAnyOf
from threadwork.files.models import FileItem
from threadwork.sessions.models import Session
from threadwork.sessions.writes import SessionWrite, lock_sessions
from threadwork.trash.models import TrashEntry
from threadwork.trash.services import trash_contents

BATCH_SIZE = 2000


def list_pending_files() -> QuerySet[FileItem]:
    return FileItem.with_trash.filter(trash_entry=None, folder__trash_entry__isnull=False)


def trash_next_files(write: SessionWrite, entry_id: UUID) -> bool:
    """Process one batch. Returns whether files may remain."""
    pending = list_pending_files().filter(folder__trash_entry=entry_id)
    message_ids = dict(pending.values_list("id", "message")[:BATCH_SIZE])
    detach_cards(write, message_ids=[row_id for row_id in message_ids.values() if row_id])
    trash_contents(write, FileItem.with_trash.filter(IsAnyOf("id", message_ids)), entry_id)
    return len(message_ids) == BATCH_SIZE


def trash_remaining_files(entry_id: UUID) -> None:
    """Each batch commits, and releases the session lock."""
    entries = TrashEntry.objects.filter(id=entry_id)
    sessions = Session.with_trash.filter(id__in=entries.values("session"))
    while list_pending_files().filter(folder__trash_entry=entry_id).exists():
        with lock_sessions(sessions) as writes:
            for write in writes:
                trash_next_files(write, entry_id)
