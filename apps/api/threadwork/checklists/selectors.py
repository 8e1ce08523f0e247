from typing import Any
from uuid import UUID

from threadwork.accounts.models import User
from threadwork.checklists.models import Checklist, ChecklistItem
from threadwork.checklists.serializers import ChecklistItemSerializer
from threadwork.checklists.subtasks import list_subtask_checklists
from threadwork.core.expressions import IsAnyOf
from threadwork.core.pagination import NEWEST_FIRST, Page, paginate_queryset
from threadwork.core.rows import select_rows
from threadwork.sessions.access import get_item, require_access
from threadwork.tasks.models import Task

_ITEM_ROWS = select_rows(ChecklistItem.with_trash.all(), ChecklistItemSerializer, "checklist_id")


def list_checklists(
    *, user: User, session_id: UUID, limit: int = 50, cursor: str | None = None
) -> Page[Checklist]:
    """List a session's checklists with their items, newest first."""
    require_access(user, session_id)
    checklists = Checklist.objects.filter(session=session_id)
    page = paginate_queryset(checklists, ordering=NEWEST_FIRST, limit=limit, cursor=cursor)
    load_items(page.results)
    return page


def list_subtasks(*, user: User, task_id: UUID) -> Page[Checklist]:
    """The task's one checklist, or none if it never had a subtask."""
    task = get_item(user, Task.objects.all(), task_id)
    return Page(list(list_subtask_checklists([task])))


def load_items(checklists: list[Checklist]) -> None:
    """As rows, for output only. `prefetch_related` would build a queryset for each checklist."""
    if not checklists:
        return
    items_by_id: dict[UUID, list[Any]] = {checklist.id: [] for checklist in checklists}
    for item in _ITEM_ROWS.filter(IsAnyOf("checklist", items_by_id)):
        items_by_id[item.checklist_id].append(item)
    for checklist in checklists:
        checklist.loaded_items = items_by_id[checklist.id]
