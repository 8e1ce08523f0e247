from typing import Any
from uuid import UUID

from threadwork.accounts.models import User
from threadwork.core.pagination import Page, paginate
from threadwork.files.models import FileItem, Folder
from threadwork.sessions.access import get_session

NEWEST_FIRST = ["-created_at", "-id"]


def list_folders(*, user: User, session_id: UUID, **page: Any) -> Page[Folder]:
    folders = Folder.objects.filter(session=get_session(user, session_id))
    return paginate(folders, ordering=NEWEST_FIRST, **page)


def list_files(
    *, user: User, session_id: UUID, folder_id: UUID | None = None, **page: Any
) -> Page[FileItem]:
    files = FileItem.objects.filter(session=get_session(user, session_id))
    if folder_id is not None:
        files = files.filter(folder_id=folder_id)
    return paginate(files, ordering=NEWEST_FIRST, **page)


def list_media(*, user: User, session_id: UUID, **page: Any) -> Page[FileItem]:
    images = FileItem.objects.filter(session=get_session(user, session_id), is_image=True)
    return paginate(images, ordering=NEWEST_FIRST, **page)
