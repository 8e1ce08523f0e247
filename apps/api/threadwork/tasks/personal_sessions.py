from django.db import transaction

from threadwork.accounts.locks import lock_user
from threadwork.accounts.models import User
from threadwork.sessions.models import Session, SessionType
from threadwork.sessions.services import create_session

PERSONAL_SESSION_NAME = "My tasks"


@transaction.atomic
def get_or_create_personal_session(*, user: User) -> Session:
    """A session that was shared, archived or renamed since is not returned."""
    # The lock makes concurrent requests create one session.
    lock_user(user.id)
    sessions = Session.objects.filter(
        owner=user, name=PERSONAL_SESSION_NAME, type=SessionType.FULL, archived=False, grants=None
    )
    return sessions.order_by("created_at").first() or create_session(
        user=user, name=PERSONAL_SESSION_NAME, session_type=SessionType.FULL
    )
