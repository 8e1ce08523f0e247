from uuid import UUID

from django.db import transaction

from threadwork.accounts.locks import lock_user
from threadwork.accounts.models import User
from threadwork.accounts.selectors import list_co_members
from threadwork.accounts.serializers import UserSerializer
from threadwork.accounts.services import publish_account_update, set_personal_account_name
from threadwork.core.errors import InvalidFieldError
from threadwork.core.realtime import publish_event
from threadwork.core.serializers import serialize_output
from threadwork.invitations.changes import publish_invitation_update
from threadwork.invitations.models import Invitation
from threadwork.search.name_changes import record_name_change
from threadwork.sessions.access import list_reachable_session_ids
from threadwork.sessions.models import SessionAccess


@transaction.atomic
def update_profile(
    *,
    user: User,
    display_name: str | None = None,
    time_zone: str | None = None,
    account_id: UUID | None = None,
) -> User:
    user = lock_user(user.id)
    if account_id is not None:
        if not user.memberships.filter(account_id=account_id).exists():
            raise InvalidFieldError("accountId", "You aren't a member of this account.")
        user.account_id = account_id
        publish_account_update(account_id, user_ids=[user.id])
    if time_zone is not None and time_zone != user.time_zone:
        user.time_zone = time_zone
        publish_event("user:update", serialize_output(UserSerializer, user), user_ids=[user.id])
    if display_name is not None:
        if display_name != user.display_name:
            record_name_change(user)
            publish_invitation_update(Invitation.objects.filter(sender=user))
        user.display_name = display_name
        set_personal_account_name(user=user)
        publish_user_update(user)
    user.save()
    return user


def publish_user_update(user: User) -> None:
    """Send the user's name and avatar to everyone who shares an account or a session."""
    access = SessionAccess.objects.filter(session__in=list(list_reachable_session_ids(user)))
    members = list_co_members(user).values_list("user_id", flat=True)
    user_ids = members.union(access.values_list("user_id", flat=True))
    publish_event("user:update", serialize_output(UserSerializer, user), user_ids=user_ids)
