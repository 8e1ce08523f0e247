from uuid import UUID

from django.contrib.postgres.expressions import ArraySubquery
from django.db.models import Case, F, OuterRef, Q, QuerySet, When

from threadwork.accounts.models import AccountMember, Role, Team, TeamMember, User
from threadwork.core.errors import NotFoundError
from threadwork.core.expressions import SubqueryCount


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
