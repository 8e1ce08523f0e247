"""Each user of a direct session sees it under the other's current name, which is not stored."""

from collections.abc import Sequence
from copy import copy
from uuid import UUID

from django.db.models import Case, Q, QuerySet, When

from threadwork.accounts.models import User
from threadwork.core.expressions import IsAnyOf
from threadwork.core.text import fold_text
from threadwork.sessions.models import Session

# The stored `name`, which is also shown while the other user has no display name.
DIRECT_SESSION_NAME = "Direct conversation"


def list_direct_sessions(user: User) -> QuerySet[Session]:
    return Session.objects.filter(Q(owner=user) | Q(peer=user), peer__isnull=False)


def personalize_sessions(sessions: Sequence[Session], viewer_id: UUID) -> list[Session]:
    """Replace each direct session with a copy that has the viewer's `name` and `direct_user_id`."""
    user_ids = [
        user_id for session in sessions if (user_id := session.get_direct_user_id(viewer_id))
    ]
    if not user_ids:
        return list(sessions)
    users = User.objects.filter(IsAnyOf("id", user_ids))
    names = dict(users.values_list("id", "display_name"))

    def personalize_session(session: Session) -> Session:
        user_id = session.get_direct_user_id(viewer_id)
        if user_id is None:
            return session
        personalized = copy(session)
        vars(personalized)["direct_user_id"] = user_id
        personalized.name = names[user_id] or DIRECT_SESSION_NAME
        return personalized

    return [personalize_session(session) for session in sessions]


def find_direct_session_ids(user: User, *, terms: Sequence[str]) -> list[UUID]:
    """The direct sessions with messages whose other user's folded name contains all `terms`."""
    other_name = Case(When(owner=user, then="peer__display_name"), default="owner__display_name")
    rows = list_direct_sessions(user).filter(last_sequence__gt=0).values_list("id", other_name)
    names = {session_id: fold_text(name) for session_id, name in rows}
    return [session_id for session_id, name in names.items() if all(term in name for term in terms)]
