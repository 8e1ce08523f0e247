from datetime import timedelta
from uuid import UUID

from celery import shared_task
from django.core.files.base import ContentFile
from django.core.files.storage import default_storage
from django.db.models import QuerySet
from django.utils import timezone

from threadwork.core.connections import release_connection
from threadwork.core.health import StorageStatus, get_storage_status
from threadwork.core.scheduling import run_every
from threadwork.files.folder_contents import (
    list_pending_files,
    trash_remaining_files,
    untrash_remaining_files,
)
from threadwork.files.images import render_thumbnail
from threadwork.files.models import FileItem
from threadwork.files.storage import delete_due_paths, keep_bytes, stage_bytes
from threadwork.sessions.models import Session
from threadwork.sessions.writes import lock_sessions
from threadwork.trash.models import TrashEntry

THUMBNAIL_RETRY_INTERVAL = timedelta(seconds=20)
THUMBNAIL_RETRY_BATCH_SIZE = 200


@shared_task
def create_thumbnail(file_id: str) -> None:
    """An image whose pixels cannot be decoded becomes an ordinary file."""
    file = _list_pending_images().filter(id=file_id).first()
    if file is None:
        return
    release_connection()
    with default_storage.open(file.storage_path) as content:
        thumbnail = render_thumbnail(content)
    if thumbnail is None:
        _set_thumbnail(file, None)
        return
    with stage_bytes("thumbnails", ContentFile(thumbnail)) as path:
        _set_thumbnail(file, path)


def _set_thumbnail(rendered_file: FileItem, staged_path: str | None) -> None:
    with lock_sessions(Session.objects.filter(id=rendered_file.session_id)) as writes:
        # The file may have been changed, deleted or given a thumbnail during rendering.
        file = _list_pending_images().filter(id=rendered_file.id).first() if writes else None
        if file is None:
            return
        if staged_path is None:
            file.is_image, file.width, file.height = False, None, None
        else:
            keep_bytes(staged_path)
            file.thumbnail_path = staged_path
        writes[0].save_item(file)


@run_every(THUMBNAIL_RETRY_INTERVAL)
def enqueue_missing_thumbnails() -> None:
    """Recovers the jobs that were lost while Redis was down, or that failed on a full disk."""
    if get_storage_status() != StorageStatus.OK:
        return
    files = _list_pending_images().filter(created_at__lt=timezone.now() - THUMBNAIL_RETRY_INTERVAL)
    # Newest first, so that files whose job always fails cannot fill the batch.
    file_ids = files.order_by("-created_at").values_list("id", flat=True)
    for file_id in file_ids[:THUMBNAIL_RETRY_BATCH_SIZE]:
        # With `expires`, a backlog does not accumulate copies of each job.
        expires = THUMBNAIL_RETRY_INTERVAL.total_seconds()
        create_thumbnail.apply_async((str(file_id),), expires=expires)


@run_every(timedelta(minutes=1))
def sweep_deleted_bytes() -> None:
    """Finishes the removals that failed, were suspended by a backup, or exceeded one batch."""
    delete_due_paths()


@shared_task
def finish_folder_deletion(entry_id: str) -> None:
    trash_remaining_files(UUID(entry_id))


@run_every(timedelta(minutes=5))
def resume_folder_deletions() -> None:
    """Recovers the jobs that were lost or interrupted."""
    for entry_id in list_pending_files().values_list("folder__trash_entry", flat=True).distinct():
        finish_folder_deletion.delay(str(entry_id))


@shared_task
def finish_folder_restoration(entry_id: str) -> None:
    untrash_remaining_files(UUID(entry_id))


@run_every(timedelta(minutes=1))
def resume_folder_restorations() -> None:
    """Recovers the jobs that were lost or interrupted."""
    for entry_id in TrashEntry.objects.filter(is_restoring=True).values_list("id", flat=True):
        finish_folder_restoration.delay(str(entry_id))


def _list_pending_images() -> QuerySet[FileItem]:
    return FileItem.objects.filter(is_image=True, thumbnail_path="", session__is_trashed=False)
