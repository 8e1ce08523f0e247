from uuid import UUID

from django.db.models import Exists, F, OuterRef, Q, QuerySet, Value
from django.db.models.functions import Lower

from threadwork.accounts.models import AccountMember, User
from threadwork.accounts.selectors import annotate_visible_email, get_membership
from threadwork.sessions.access import get_session
from threadwork.sessions.models import Label

_PEOPLE = (
    User.objects.alias(session_id=F("access__session"))
    .annotate(level=F("access__level"))
    .order_by("display_name", "id")
)


def list_people(*, user: User, session_id: UUID) -> QuerySet[User]:
    """Everyone with access, annotated for `PersonSerializer`."""
    session = get_session(user, session_id)
    members = AccountMember.objects.filter(account=session.account_id, user=OuterRef("id"))
    people = _PEOPLE.filter(session_id=session_id).annotate(
        is_outside=Value(False) if session.is_direct else ~Exists(members)
    )
    is_admitted = None
    if session.owner_id == user.id and not session.is_direct:
        requests = session.access_requests.filter(user=OuterRef("id"))
        is_admitted = Q(is_outside=True) | Q(Exists(requests))
    return annotate_visible_email(people, viewer=user, is_also_visible=is_admitted)


def list_labels(*, user: User, account_id: UUID) -> QuerySet[Label]:
    return get_membership(user, account_id).account.labels.order_by(Lower("name"))
