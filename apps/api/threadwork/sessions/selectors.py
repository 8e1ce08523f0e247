from uuid import UUID

from django.db.models import F, QuerySet
from django.db.models.functions import Lower

from threadwork.accounts.models import User
from threadwork.accounts.selectors import get_membership
from threadwork.sessions.access import require_access
from threadwork.sessions.models import Label


def list_people(*, user: User, session_id: UUID) -> QuerySet[User]:
    """Everyone with access, annotated with `level`."""
    require_access(user, session_id)
    people = User.objects.filter(access__session=session_id).annotate(level=F("access__level"))
    return people.order_by("display_name", "id")


def list_labels(*, user: User, account_id: UUID) -> QuerySet[Label]:
    return get_membership(user, account_id).account.labels.order_by(Lower("name"))
