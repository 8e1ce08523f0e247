from datetime import timedelta

from celery import shared_task
from django.core.files.base import ContentFile
from django.core.files.storage import default_storage
from django.db.models import QuerySet
from django.utils import timezone

from threadwork.core.scheduling import run_every
from threadwork.files.images import render_thumbnail
from threadwork.files.models import FileItem
from threadwork.files.storage import delete_after_commit, release_connection, store_bytes
from threadwork.sessions.models import Session
from threadwork.sessions.writes import lock_sessions

THUMBNAIL_RETRY_INTERVAL = timedelta(minutes=5)


@shared_task
def create_thumbnail(file_id: str) -> None:
    """An image whose pixels cannot be decoded becomes an ordinary file."""
    pending = _list_pending_images().filter(id=file_id)
    file = pending.first()
    if file is None:
        return
    release_connection()
    with default_storage.open(file.storage_path) as content:
        thumbnail = render_thumbnail(content)
    thumbnail_path = store_bytes("thumbnails", ContentFile(thumbnail)) if thumbnail else ""

    with lock_sessions(Session.objects.filter(id=file.session_id)) as writes:
        # The file may have been changed, deleted or given a thumbnail during rendering.
        file = pending.first() if writes else None
        if file is None:
            delete_after_commit([thumbnail_path])
            return
        file.thumbnail_path = thumbnail_path
        if thumbnail is None:
            file.is_image, file.width, file.height = False, None, None
        writes[0].save_item(file)


@run_every(THUMBNAIL_RETRY_INTERVAL)
def enqueue_missing_thumbnails() -> None:
    """Recovers the jobs that were lost while the broker was down."""
    files = _list_pending_images().filter(created_at__lt=timezone.now() - THUMBNAIL_RETRY_INTERVAL)
    for file_id in files.values_list("id", flat=True):
        create_thumbnail.delay(str(file_id))


def _list_pending_images() -> QuerySet[FileItem]:
    return FileItem.objects.filter(is_image=True, thumbnail_path="", session__is_trashed=False)
