from uuid import UUID

from django.db import transaction
from django.db.models import Q

from threadwork.accounts.avatars import replace_avatar
from threadwork.accounts.locks import lock_user
from threadwork.accounts.memberships import lock_reachable_sessions, transfer_or_delete_account
from threadwork.accounts.models import Account, User
from threadwork.accounts.profiles import publish_user_update
from threadwork.accounts.services import PERSONAL_ACCOUNT_SUFFIX, publish_account_update
from threadwork.accounts.sign_in_codes import erase_sign_in_history
from threadwork.accounts.tokens import revoke_all_tokens
from threadwork.chat.models import Cancellation
from threadwork.invitations.changes import delete_invitations
from threadwork.invitations.models import Invitation
from threadwork.notifications.models import Device, Notification, RefKind
from threadwork.notifications.services import publish_feed_update
from threadwork.search.name_changes import record_name_change
from threadwork.sessions.access import list_reachable_session_ids, list_reachable_sessions
from threadwork.sessions.deletion import erase_owned_sessions
from threadwork.sessions.direct_sessions import close_direct_sessions
from threadwork.sessions.models import Session
from threadwork.sharing.access_changes import change_access, publish_request_updates
from threadwork.sharing.handover_plans import (
    DEFAULT_CHOICES,
    HandoverChoices,
    HandoverPreview,
    plan_handover,
    preview_handover,
)
from threadwork.sharing.handovers import apply_handover
from threadwork.sharing.serializers import HandoverOutcome
from threadwork.tasks.models import FollowState

DELETED_USER_NAME = "Deleted user"
INHERITED_ACCOUNT_NAME = "Shared account"


def preview_user_deletion(*, user: User, successor_id: UUID | None = None) -> HandoverPreview:
    return preview_handover(
        list(list_reachable_sessions(user).filter(peer=None)),
        departing_user=user,
        caller=user,
        successor_id=successor_id,
        private_outcome=HandoverOutcome.DELETED,
    )


@transaction.atomic
def delete_user(*, user: User, choices: HandoverChoices = DEFAULT_CHOICES) -> None:
    """The row stays, without personal data, as the author of the user's messages."""
    user = lock_user(user.id)
    memberships = Account.objects.filter(id__in=user.memberships.values("account"))
    accounts = list(memberships.order_by("id").select_for_update(no_key=True))
    sessions = Session.objects.filter(
        Q(account__in=accounts)
        | Q(id__in=list_reachable_session_ids(user))
        # A concurrent approval would otherwise give the deleted user a grant.
        | Q(id__in=user.access_requests.values("session"))
    )

    account_sessions = lock_reachable_sessions(user, sessions).filter(peer=None)
    with change_access(account_sessions, user_ids=[user.id]) as batch:
        plan = plan_handover(
            batch.sessions.values(),
            departing_user=user,
            caller=user,
            choices=choices,
            private_outcome=HandoverOutcome.DELETED,
        )
        _delete_access_requests(user)
        # Before the memberships end, because they determine who receives `user:update`.
        _erase_personal_data(user)
        user.memberships.all().delete()
        user.team_memberships.all().delete()
        user.grants.all().delete()
        apply_handover(
            batch, plan, departing_user=user, caller=user, reassign_tasks=choices.reassign_tasks
        )
    close_direct_sessions(user)
    erase_owned_sessions(user)

    for account in accounts:
        publish_account_update(account.id)
        transfer_or_delete_account(account)


def _erase_personal_data(user: User) -> None:
    revoke_all_tokens(user=user)
    erase_sign_in_history(user.email)
    delete_invitations(Invitation.objects.filter(Q(sender=user) | Q(email=user.email)))
    Device.objects.filter(user=user).delete()
    user.notifications.all().delete()
    user.read_markers.all().delete()
    user.unread_mentions.all().delete()
    user.session_preferences.all().delete()
    user.imports.all().delete()
    Cancellation.objects.filter(user=user).delete()
    FollowState.with_trash.filter(user=user).delete()
    # The default name of a personal account contains its owner's name.
    user.owned_accounts.filter(is_personal=True, name__endswith=PERSONAL_ACCOUNT_SUFFIX).update(
        name=INHERITED_ACCOUNT_NAME
    )
    replace_avatar(user)
    user.email = None
    user.display_name = DELETED_USER_NAME
    user.time_zone = "UTC"
    user.account = None
    user.is_active = False
    user.save()
    record_name_change(user)
    publish_user_update(user)


def _delete_access_requests(user: User) -> None:
    """A request holds the user's note, and has a notification in the owner's feed."""
    requested_sessions = Session.objects.filter(access_requests__user=user).distinct()
    owner_ids = dict(requested_sessions.values_list("id", "owner_id"))
    publish_request_updates((session_id, [owner_id]) for session_id, owner_id in owner_ids.items())
    publish_feed_update(user_ids=set(owner_ids.values()))
    request_ids = user.access_requests.values("id")
    Notification.objects.filter(ref_kind=RefKind.ACCESS_REQUEST, ref_id__in=request_ids).delete()
    user.access_requests.all().delete()
