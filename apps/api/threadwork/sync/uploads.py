"""File uploads, together with their effect on the task whose card they answer."""

from typing import Any
from uuid import UUID, uuid4

from django.core.files.storage import default_storage
from django.core.files.uploadedfile import UploadedFile
from django.db import OperationalError

from threadwork.accounts.models import User
from threadwork.files.deletion import delete_stored_bytes
from threadwork.files.models import FileItem
from threadwork.files.uploads import post_file, store_upload
from threadwork.sessions.models import Level
from threadwork.sessions.writes import lock_session
from threadwork.tasks.replies import update_reply_count


def upload_file(
    *,
    user: User,
    session_id: UUID,
    content: "UploadedFile[Any]",
    file_id: UUID | None = None,
    name: str | None = None,
    folder_id: UUID | None = None,
    reply_to_id: UUID | None = None,
) -> FileItem:
    file = store_upload(
        user=user, file_id=file_id or uuid4(), content=content, name=name or str(content.name)
    )
    try:
        with lock_session(user, session_id, Level.EDIT) as write:
            if existing := write.find_repeat(FileItem, file_id):
                delete_stored_bytes([file])
                return existing
            message = post_file(write, file, folder_id=folder_id, reply_to_id=reply_to_id)
            update_reply_count(write, reply=message)
            return file
    except OperationalError:
        # The connection may have failed after the commit, in which case the row needs its bytes.
        raise
    except Exception:
        default_storage.delete(file.storage_path)
        raise
