from uuid import UUID

from django.db.models import F, QuerySet

from threadwork.accounts.models import User
from threadwork.sessions.access import get_session


def list_people(*, user: User, session_id: UUID) -> QuerySet[User]:
    """Everyone with access, annotated with `level`."""
    session = get_session(user, session_id)
    people = User.objects.filter(access__session=session).annotate(level=F("access__level"))
    return people.order_by("display_name", "id")
