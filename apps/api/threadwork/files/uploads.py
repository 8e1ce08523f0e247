"""An upload's two steps: store the bytes without a lock, then post the file under one."""

import mimetypes
import re
from typing import Any
from uuid import UUID, uuid4

from django.core.files.uploadedfile import UploadedFile

from threadwork.accounts.models import User
from threadwork.chat.cancellations import require_not_cancelled
from threadwork.chat.cards import post_card
from threadwork.chat.models import Message
from threadwork.chat.notifications import notify_posted
from threadwork.core.connections import release_connection
from threadwork.core.scheduling import enqueue_job
from threadwork.files.downloads import BINARY_MIME
from threadwork.files.images import read_image_info
from threadwork.files.jobs import create_thumbnail
from threadwork.files.models import FileItem
from threadwork.files.quota import lock_quota, require_quota
from threadwork.files.services import set_folder
from threadwork.files.storage import keep_bytes, stage_bytes
from threadwork.sessions.access import get_session, require_access, require_unarchived
from threadwork.sessions.models import Level
from threadwork.sessions.tombstones import find_existing_by_id
from threadwork.sessions.writes import SessionWrite, lock_session
from threadwork.tasks.attachments import record_attachment_change
from threadwork.tasks.discussions import update_discussion_counts
from threadwork.tasks.reserved_cards import post_reserved_card

_VALID_MIME = re.compile(r"[a-z0-9.+-]{1,100}/[a-z0-9.+_-]{1,150}")


def _build_file(*, user: User, file_id: UUID, content: "UploadedFile[Any]", name: str) -> FileItem:
    """The unsaved row for `content`, without a `storage_path`."""
    file = FileItem(id=file_id, uploader=user, name=name, size_bytes=content.size or 0)
    if image := read_image_info(content):
        file.is_image = True
        file.mime, file.width, file.height = image.mime, image.width, image.height
    else:
        file.mime = _choose_mime(content.content_type or "", name)
    return file


def _post_file(
    write: SessionWrite, file: FileItem, *, folder_id: UUID | None, reply_to_id: UUID | None
) -> Message:
    """Save `file` with its message, and enqueue the thumbnail of an image."""
    set_folder(write, file, folder_id)
    post_reserved_card(write, reply_to_id)
    reply_to = write.get_related("replyToId", Message, reply_to_id) if reply_to_id else None
    message = post_card(write, file, preview=file.name, reply_to=reply_to)
    notified_ids = record_attachment_change(write, message_ids=[message.id]) if reply_to else set()
    notify_posted(write, [message], notified_ids=notified_ids)
    if file.is_image:
        enqueue_job(create_thumbnail, str(file.id))
    return message


def _choose_mime(declared_mime: str, name: str) -> str:
    mime = declared_mime.lower()
    if mime != BINARY_MIME and _VALID_MIME.fullmatch(mime):
        return mime
    return mimetypes.guess_type(name)[0] or BINARY_MIME


def upload_file(
    *,
    user: User,
    session_id: UUID,
    content: "UploadedFile[Any]",
    name: str,
    file_id: UUID | None = None,
    folder_id: UUID | None = None,
    reply_to_id: UUID | None = None,
) -> FileItem:
    """A duplicate of an earlier upload needs only Read, and stores nothing."""
    require_access(user, session_id)
    if existing := find_existing_by_id(
        FileItem, file_id, session_id=session_id, uploader_id=user.id
    ):
        return existing
    require_unarchived(get_session(user, session_id, Level.EDIT))
    # Checked again under the locks. Here it saves storing the bytes.
    require_quota(user, content.size or 0)
    release_connection()
    file = _build_file(user=user, file_id=file_id or uuid4(), content=content, name=name)
    with stage_bytes("files", content) as path, lock_session(user, session_id, Level.EDIT) as write:
        if existing := write.find_existing_by_id(FileItem, file_id):
            return existing
        require_not_cancelled(write, file.id)
        lock_quota(user)
        require_quota(user, file.size_bytes)
        keep_bytes(path)
        file.storage_path = path
        message = _post_file(write, file, folder_id=folder_id, reply_to_id=reply_to_id)
        update_discussion_counts(write, reply=message)
        return file
