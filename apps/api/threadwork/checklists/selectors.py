from uuid import UUID

from threadwork.accounts.models import User
from threadwork.checklists.models import Checklist
from threadwork.checklists.subtasks import list_subtask_checklists
from threadwork.core.pagination import Page, paginate_queryset
from threadwork.sessions.access import get_item, require_access
from threadwork.tasks.models import Task


def list_checklists(
    *, user: User, session_id: UUID, limit: int = 50, cursor: str | None = None
) -> Page[Checklist]:
    """List a session's checklists with their items, newest first."""
    require_access(user, session_id)
    checklists = Checklist.objects.filter(session=session_id).prefetch_related("items")
    return paginate_queryset(
        checklists, ordering=["-created_at", "-id"], limit=limit, cursor=cursor
    )


def list_subtasks(*, user: User, task_id: UUID) -> Page[Checklist]:
    """The task's one checklist, or none if it never had a subtask."""
    task = get_item(user, Task.objects.all(), task_id)
    return Page(list(list_subtask_checklists([task])))
