"""Team changes that affect access to the sessions shared with the team."""

from collections.abc import Iterator, Sequence
from contextlib import contextmanager
from uuid import UUID

from django.db import transaction

from threadwork.accounts.locks import lock_team
from threadwork.accounts.models import Team, TeamMember, User
from threadwork.accounts.selectors import list_members, list_teams
from threadwork.accounts.services import publish_account_update
from threadwork.core.errors import ApplicationError
from threadwork.core.idempotency import retire_ids
from threadwork.sessions.models import Session
from threadwork.sessions.writes import lock_sessions
from threadwork.sharing.access_changes import apply_access_change


def add_team_members(*, user: User, team_id: UUID, user_ids: Sequence[UUID]) -> Team:
    with _change_team(user, team_id) as team:
        if list_members(team.account_id).filter(user_id__in=user_ids).count() != len(user_ids):
            raise ApplicationError.for_field("userIds", "Choose people from this account.")
        members = [TeamMember(team=team, user_id=user_id) for user_id in user_ids]
        TeamMember.objects.bulk_create(members, ignore_conflicts=True)
        return list_teams(team.account_id).get(id=team_id)


def remove_team_member(*, user: User, team_id: UUID, member_id: UUID) -> Team:
    with _change_team(user, team_id) as team:
        team.members.filter(user_id=member_id).delete()
        return list_teams(team.account_id).get(id=team_id)


def delete_team(*, user: User, team_id: UUID) -> None:
    with _change_team(user, team_id) as team:
        retire_ids([team_id])
        team.delete()


@contextmanager
def _change_team(user: User, team_id: UUID) -> Iterator[Team]:
    with transaction.atomic():
        team = lock_team(user, team_id)
        shared_sessions = Session.objects.filter(grants__team=team)
        with lock_sessions(shared_sessions, actor_id=user.id) as writes:
            yield team
            for write in writes:
                apply_access_change(write)
        publish_account_update(team.account_id)
