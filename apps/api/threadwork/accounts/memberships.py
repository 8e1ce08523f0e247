"""Joining and leaving an account."""

from uuid import UUID

from django.db import transaction
from django.db.models import Case, Q, QuerySet, When

from threadwork.accounts.account_deletion import delete_account_if_unused
from threadwork.accounts.administration import require_other_admin
from threadwork.accounts.locks import lock_account, lock_user
from threadwork.accounts.models import (
    Account,
    AccountMember,
    Role,
    TeamMember,
    User,
    generate_invite_code,
)
from threadwork.accounts.selectors import (
    get_account_by_code,
    get_member,
    get_membership,
    require_admin,
)
from threadwork.accounts.services import publish_account_update
from threadwork.core.errors import ApplicationError
from threadwork.invitations.changes import delete_member_invitations, publish_invitation_update
from threadwork.invitations.models import InvitationState
from threadwork.invitations.selectors import list_pending_invitations
from threadwork.sessions.access import list_reachable_session_ids, list_reachable_sessions
from threadwork.sessions.models import Grant, Session
from threadwork.sharing.access_changes import change_access
from threadwork.sharing.handover_plans import (
    DEFAULT_CHOICES,
    HandoverChoices,
    HandoverPreview,
    plan_handover,
    preview_handover,
)
from threadwork.sharing.handovers import apply_handover
from threadwork.sharing.ownership import move_unshared_sessions, reassign_trashed_sessions


@transaction.atomic
def join_account(*, user: User, invite_code: str) -> AccountMember:
    """Add `user` to the account with `invite_code` and make it their current account."""
    lock_user(user.id)
    account = get_account_by_code(Account.objects.select_for_update(no_key=True), invite_code)
    add_member(account, user)
    return get_membership(user, account.id)


def add_member(account: Account, user: User) -> None:
    """Add the locked `user` to the locked `account`, and to the teams of their invitation to it."""
    invitations = account.invitations.filter(email=user.email)
    invitation = list_pending_invitations().filter(id__in=invitations).first()
    teams = list(invitation.teams.all()) if invitation else []
    grants = Grant.objects.filter(Q(account=account) | Q(team__in=teams))
    shared_sessions = Session.objects.filter(id__in=grants.values("session"))
    with change_access(shared_sessions, user_ids=[user.id], actor_id=user.id):
        account.members.get_or_create(user=user)
        team_members = [TeamMember(team=team, user=user) for team in teams]
        TeamMember.objects.bulk_create(team_members, ignore_conflicts=True)
    if invitations.update(state=InvitationState.ACCEPTED):
        publish_invitation_update(invitations)

    user.account = account
    user.save(update_fields=["account"])
    publish_account_update(account.id)


def preview_member_removal(
    *, user: User, account_id: UUID, member_id: UUID, successor_id: UUID | None = None
) -> HandoverPreview:
    """Raises the same errors as `remove_member`."""
    membership = get_membership(user, account_id)
    if member_id != user.id:
        require_admin(membership)
    member = _get_removable_member(account_id, member_id)
    sessions = list(list_reachable_sessions(member.user).filter(account=account_id))
    return preview_handover(
        sessions, departing_user=member.user, caller=user, successor_id=successor_id
    )


@transaction.atomic
def remove_member(
    *, user: User, account_id: UUID, member_id: UUID, choices: HandoverChoices = DEFAULT_CHOICES
) -> None:
    """End the membership of `member_id`. Removing anyone but oneself needs the admin role."""
    is_leaving = member_id == user.id
    # Checked before `lock_user`, whose 404 would tell a non-member which user ids exist.
    get_membership(user, account_id)
    departing_user = lock_user(member_id, allow_inactive=True)
    account = lock_account(user, account_id, Role.MEMBER if is_leaving else Role.ADMIN)
    member = _get_removable_member(account_id, member_id)

    publish_account_update(account_id)
    sessions = lock_reachable_sessions(departing_user, account.sessions.all())
    with change_access(sessions, user_ids=[member_id]) as batch:
        delete_member_invitations(account, departing_user)
        plan = plan_handover(
            batch.sessions.values(), departing_user=departing_user, caller=user, choices=choices
        )
        member.delete()
        TeamMember.objects.filter(team__account=account, user=departing_user).delete()
        departing_user.grants.filter(session__account=account).delete()
        apply_handover(
            batch,
            plan,
            departing_user=departing_user,
            caller=user,
            reassign_tasks=choices.reassign_tasks,
        )
        move_unshared_sessions(batch, [row.session for row in plan if row.successor_id is None])
    reassign_trashed_sessions(account, owner=departing_user)

    departing_user.account = departing_user.owned_accounts.get(is_personal=True)
    departing_user.save(update_fields=["account"])
    if not is_leaving:
        account.invite_code = generate_invite_code()
        account.save(update_fields=["invite_code"])
    transfer_or_delete_account(account)


def _get_removable_member(account_id: UUID, member_id: UUID) -> AccountMember:
    member = get_member(account_id, member_id)
    if member.is_permanent:
        message = "Nobody can leave or be removed from their own personal account."
        raise ApplicationError(message, code="personal_account")
    if member.account.members.count() > 1:
        require_other_admin(member)
    return member


def lock_reachable_sessions(user: User, sessions: QuerySet[Session]) -> QuerySet[Session]:
    """Lock all of `sessions`, so that none is shared with `user` meanwhile; return the user's."""
    list(sessions.order_by("id").select_for_update(of=["self"], no_key=True).values_list("id"))
    return sessions.filter(id__in=list_reachable_session_ids(user))


def transfer_or_delete_account(account: Account) -> None:
    """After a departure, give the locked `account` an owner and an admin among its members."""
    admins_first = Case(When(role=Role.ADMIN, then=0), default=1)
    successor = account.members.order_by(admins_first, "created_at", "id").first()
    if successor is None:
        delete_account_if_unused(account)
        return
    successor.role = Role.ADMIN
    successor.save(update_fields=["role"])
    if not account.members.filter(user_id=account.owner_id).exists():
        account.owner_id = successor.user_id
        account.is_personal = False
        account.save(update_fields=["owner", "is_personal"])
