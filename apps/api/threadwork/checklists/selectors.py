from uuid import UUID

from threadwork.accounts.models import User
from threadwork.checklists.models import Checklist
from threadwork.core.pagination import Page, paginate_queryset
from threadwork.sessions.access import require_access


def list_checklists(
    *, user: User, session_id: UUID, limit: int = 50, cursor: str | None = None
) -> Page[Checklist]:
    """List a session's checklists with their items, newest first."""
    require_access(user, session_id)
    checklists = Checklist.objects.filter(session=session_id).prefetch_related("items")
    return paginate_queryset(
        checklists, ordering=["-created_at", "-id"], limit=limit, cursor=cursor
    )
