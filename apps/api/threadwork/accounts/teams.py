"""Teams. A change to the members also changes access to the sessions shared with the team."""

from collections.abc import Collection, Iterator, Sequence
from contextlib import contextmanager
from uuid import UUID, uuid4

from django.db import transaction

from threadwork.accounts.locks import lock_account, lock_team
from threadwork.accounts.models import (
    Role,
    Team,
    TeamMember,
    User,
)
from threadwork.accounts.selectors import list_members, list_teams
from threadwork.accounts.services import publish_account_update
from threadwork.core.errors import InvalidFieldError
from threadwork.sessions.edit_conflicts import Values, check_edit_conflicts
from threadwork.sessions.models import Session
from threadwork.sessions.tombstones import create_tombstones, find_existing_by_id
from threadwork.sharing.access_changes import change_access


def add_team_members(*, user: User, team_id: UUID, user_ids: Sequence[UUID]) -> Team:
    with _change_team(user, team_id, user_ids) as team:
        if list_members(team.account_id).filter(user_id__in=user_ids).count() != len(user_ids):
            raise InvalidFieldError("userIds", "Choose people from this account.")
        members = [TeamMember(team=team, user_id=user_id) for user_id in user_ids]
        TeamMember.objects.bulk_create(members, ignore_conflicts=True)
        return list_teams(team.account_id).get(id=team_id)


def remove_team_member(*, user: User, team_id: UUID, member_id: UUID) -> Team:
    with _change_team(user, team_id, [member_id]) as team:
        team.members.filter(user_id=member_id).delete()
        return list_teams(team.account_id).get(id=team_id)


def delete_team(*, user: User, team_id: UUID) -> None:
    with _change_team(user, team_id) as team:
        create_tombstones([team_id])
        team.delete()


@contextmanager
def _change_team(
    user: User, team_id: UUID, user_ids: Collection[UUID] | None = None
) -> Iterator[Team]:
    """The block may change the membership of `user_ids`, by default of all current members."""
    with transaction.atomic():
        team = lock_team(user, team_id)
        if user_ids is None:
            user_ids = list(team.members.values_list("user_id", flat=True))
        shared_sessions = Session.objects.filter(grants__team=team)
        with change_access(shared_sessions, user_ids=user_ids, actor_id=user.id) as batch:
            yield team
            # A session's grants can change although no user's level does.
            batch.publish_session_updates(batch.sessions)
        publish_account_update(team.account_id)


@transaction.atomic
def create_team(*, user: User, account_id: UUID, name: str, team_id: UUID | None = None) -> Team:
    lock_account(user, account_id, Role.ADMIN)
    team = find_existing_by_id(Team, team_id, account_id=account_id)
    if team is None:
        team = Team(id=team_id or uuid4(), account_id=account_id, name=name)
        _save_team(team)
    return list_teams(account_id).get(id=team.id)


@transaction.atomic
def rename_team(*, user: User, team_id: UUID, name: str, previous: Values | None = None) -> Team:
    team = lock_team(user, team_id)
    check_edit_conflicts(team, {"name": name}, previous)
    team.name = name
    _save_team(team)
    return list_teams(team.account_id).get(id=team.id)


def _save_team(team: Team) -> None:
    other_teams = Team.objects.filter(account_id=team.account_id).exclude(id=team.id)
    if other_teams.filter(name__iexact=team.name).exists():
        message = "A team with this name already exists."
        raise InvalidFieldError("name", message, code="conflict")
    team.save()
    publish_account_update(team.account_id)
