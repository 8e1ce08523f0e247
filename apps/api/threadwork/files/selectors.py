from typing import Any
from uuid import UUID

from django.db.models import Q, QuerySet

from threadwork.accounts.models import User
from threadwork.core.pagination import NEWEST_FIRST, Page, paginate_queryset
from threadwork.core.rows import select_rows
from threadwork.files.models import FileItem, Folder
from threadwork.files.serializers import FileItemSerializer
from threadwork.sessions.access import get_item, require_access
from threadwork.tasks.discussions import select_discussion_ids
from threadwork.tasks.models import Task


def list_folders(*, user: User, session_id: UUID, **page: Any) -> Page[Folder]:
    require_access(user, session_id)
    folders = Folder.objects.filter(session=session_id)
    return paginate_queryset(folders, ordering=NEWEST_FIRST, **page)


def list_files(
    *, user: User, session_id: UUID, folder_id: UUID | None = None, **page: Any
) -> Page[Any]:
    require_access(user, session_id)
    files = FileItem.objects.filter(session=session_id)
    if folder_id is not None:
        files = files.filter(folder_id=folder_id)
    return paginate_queryset(select_file_rows(files), ordering=NEWEST_FIRST, **page)


def list_media(*, user: User, session_id: UUID, **page: Any) -> Page[Any]:
    require_access(user, session_id)
    images = FileItem.objects.filter(session=session_id, is_image=True)
    return paginate_queryset(select_file_rows(images), ordering=NEWEST_FIRST, **page)


def list_attachments(*, user: User, task_id: UUID, **page: Any) -> Page[Any]:
    task = get_item(user, Task.objects.all(), task_id)
    files = FileItem.objects.filter(message__in=select_discussion_ids(task))
    return paginate_queryset(select_file_rows(files), ordering=NEWEST_FIRST, **page)


def select_file_rows(files: QuerySet[FileItem]) -> QuerySet[Any, Any]:
    # The annotation is the SQL form of the property `FileItem.has_thumbnail`.
    annotations = {"has_thumbnail": ~Q(thumbnail_path="")}
    return select_rows(files.annotate(**annotations), FileItemSerializer)
