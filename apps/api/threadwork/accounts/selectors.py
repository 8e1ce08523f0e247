from collections.abc import Collection
from uuid import UUID

from django.contrib.postgres.expressions import ArraySubquery
from django.db.models import Case, Exists, F, OuterRef, Q, QuerySet, When

from threadwork.accounts.models import Account, AccountMember, Role, Team, TeamMember, User
from threadwork.core.errors import ForbiddenError, InvalidFieldError, NotFoundError
from threadwork.core.expressions import IsAnyOf, SubqueryCount


def list_memberships(user: User) -> QuerySet[AccountMember]:
    """The user's accounts, annotated for `AccountSerializer`."""
    members = AccountMember.objects.filter(account=OuterRef("account"))
    return (
        user.memberships.select_related("account")
        .annotate(
            is_personal=Q(account__is_personal=True, account__owner=user),
            invite_code=Case(When(role=Role.ADMIN, then=F("account__invite_code"))),
            member_count=SubqueryCount(members.values("id")),
        )
        .order_by("created_at", "id")
    )


def list_co_members(user: User) -> QuerySet[AccountMember]:
    """The memberships of every account that `user` belongs to, including the user's own."""
    return AccountMember.objects.filter(account__in=user.memberships.values("account"))


def get_membership(user: User, account_id: UUID) -> AccountMember:
    """Raise 404 unless `user` is a member."""
    membership = list_memberships(user).filter(account_id=account_id).first()
    if membership is None:
        raise NotFoundError("You aren't a member of this account.")
    return membership


def require_admin(membership: AccountMember) -> None:
    if membership.role != Role.ADMIN:
        raise ForbiddenError("Only an admin of this account can do this.")


def get_account_by_code(accounts: QuerySet[Account], invite_code: str) -> Account:
    account = accounts.filter(invite_code=invite_code).first()
    if account is None:
        message = "No account has this invite code. Check it, or ask an admin for the current one."
        raise InvalidFieldError("inviteCode", message)
    return account


def preview_account(*, user: User, invite_code: str) -> Account:
    """Annotated for `AccountPreviewSerializer`."""
    members = AccountMember.objects.filter(account=OuterRef("id"))
    accounts = Account.objects.annotate(
        member_count=SubqueryCount(members.values("id")),
        is_member=Exists(members.filter(user=user)),
    )
    return get_account_by_code(accounts, invite_code)


def find_outsider_ids(account_id: UUID, user_ids: Collection[UUID]) -> set[UUID]:
    """Those of `user_ids` that are not members of the account."""
    members = AccountMember.objects.filter(IsAnyOf("user", user_ids), account=account_id)
    return set(user_ids).difference(members.values_list("user", flat=True))


def list_members(account_id: UUID) -> QuerySet[AccountMember]:
    members = AccountMember.objects.filter(account_id=account_id)
    return members.select_related("user", "account")


def get_member(account_id: UUID, user_id: UUID) -> AccountMember:
    member = list_members(account_id).filter(user_id=user_id).first()
    if member is None:
        raise NotFoundError("This person is no longer a member of the account.")
    return member


def list_teams(account_id: UUID) -> QuerySet[Team]:
    """Annotated for `TeamSerializer`."""
    members = TeamMember.objects.filter(team=OuterRef("id")).order_by("created_at", "id")
    teams = Team.objects.filter(account_id=account_id)
    return teams.annotate(member_ids=ArraySubquery(members.values("user_id")))


def annotate_visible_email(
    users: QuerySet[User], *, viewer: User, is_also_visible: Q | None = None
) -> QuerySet[User]:
    """`visible_email` is null unless the user shares an account with `viewer`."""
    is_co_member = Q(id__in=list_co_members(viewer).values("user"))
    is_visible = is_co_member | is_also_visible if is_also_visible else is_co_member
    return users.annotate(visible_email=Case(When(is_visible, then=F("email"))))
