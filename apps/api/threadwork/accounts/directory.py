from collections.abc import Collection, Sequence
from uuid import UUID

from django.db.models import Exists, OuterRef, Q, QuerySet

from threadwork.accounts.models import User
from threadwork.accounts.selectors import list_co_members
from threadwork.chat.models import Message, ReadMarker
from threadwork.core.expressions import IsAnyOf
from threadwork.sessions.access import list_reachable_session_ids
from threadwork.sessions.direct_names import list_direct_sessions
from threadwork.sessions.models import AccessRequest, SessionAccess


def list_known_users(*, user: User, ids: Sequence[UUID]) -> QuerySet[User]:
    """Those of `ids` that `user` may know. The others are left out without an error."""
    # Most are co-members, and finding the others takes a statement that is slow to plan.
    known_ids = set(
        list_co_members(user).filter(IsAnyOf("user", ids)).values_list("user", flat=True)
    )
    if other_ids := set(ids) - known_ids:
        known_ids.update(_list_participants(user, other_ids).values_list("id", flat=True))
    return User.objects.filter(IsAnyOf("id", known_ids))


def _list_participants(user: User, ids: Collection[UUID]) -> QuerySet[User]:
    """Those of `ids` whom `user` knows from a session."""
    session_ids = list(list_reachable_session_ids(user))
    owned_sessions = user.owned_sessions.filter(peer=None)
    direct_sessions = list_direct_sessions(user)
    candidate = OuterRef("id")
    messages = Message.objects.filter(session__in=session_ids)
    return User.objects.filter(
        Exists(SessionAccess.objects.filter(session__in=session_ids, user=candidate))
        | Exists(AccessRequest.objects.filter(session__in=owned_sessions, user=candidate))
        | Exists(direct_sessions.filter(Q(owner=candidate) | Q(peer=candidate)))
        # Past participants: those who read, wrote or were mentioned.
        | Exists(ReadMarker.objects.filter(session__in=session_ids, user=candidate))
        | Exists(messages.filter(author=candidate))
        | Exists(messages.filter(mentions__contains=[candidate])),
        id__in=ids,
    )
