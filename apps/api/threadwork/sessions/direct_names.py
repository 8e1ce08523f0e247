"""Each user of a direct session sees it under the other's current name, which is not stored."""

from collections.abc import Sequence
from copy import copy
from uuid import UUID

from django.db.models import Q, QuerySet

from threadwork.accounts.models import User
from threadwork.core.expressions import IsAnyOf
from threadwork.sessions.models import Session

# The stored `name`, which is also shown while the other user has no display name.
DIRECT_SESSION_NAME = "Direct conversation"


def list_direct_sessions(user: User) -> QuerySet[Session]:
    return Session.objects.filter(Q(owner=user) | Q(peer=user), peer__isnull=False)


def load_direct_names(user_ids: Sequence[UUID]) -> dict[UUID, str]:
    """The name of a direct session with each of `user_ids`."""
    if not user_ids:
        return {}
    names = User.objects.filter(IsAnyOf("id", user_ids)).values_list("id", "display_name")
    return {user_id: name or DIRECT_SESSION_NAME for user_id, name in names}


def personalize_sessions(sessions: Sequence[Session], viewer_id: UUID) -> list[Session]:
    """Replace each direct session with a copy that has the viewer's `name` and `direct_user_id`."""
    user_ids = [
        user_id for session in sessions if (user_id := session.get_direct_user_id(viewer_id))
    ]
    names = load_direct_names(user_ids)

    def personalize_session(session: Session) -> Session:
        user_id = session.get_direct_user_id(viewer_id)
        if user_id is None:
            return session
        personalized = copy(session)
        vars(personalized)["direct_user_id"] = user_id
        personalized.name = names[user_id]
        return personalized

    return [personalize_session(session) for session in sessions]
