import pytest

from testing.assertions import assert_constant_statement_count
from testing.clients import create_client
from testing.factories import (
    AccountMemberFactory,
    GrantFactory,
    SessionFactory,
    TaskFactory,
    TeamFactory,
    TeamMemberFactory,
    UserFactory,
)
from threadwork.sessions.access import get_levels
from threadwork.sessions.models import Level

pytestmark = pytest.mark.django_db


def create_team_session():
    session = SessionFactory()
    team = TeamFactory(account=session.account)
    GrantFactory(session=session, team=team)
    return session, team, AccountMemberFactory(account=session.account).user


def add_members(session, team, users):
    body = {"userIds": [str(user.id) for user in users]}
    return create_client(session.owner).post(f"/teams/{team.id}/members", body)


def test_added_member_is_notified_of_the_sessions_of_the_team():
    session, team, member = create_team_session()

    add_members(session, team, [member])

    assert list(member.notifications.values_list("kind", "session")) == [("shared", session.id)]


def test_adding_a_member_twice_has_no_second_effect():
    session, team, member = create_team_session()
    add_members(session, team, [member])

    assert add_members(session, team, [member]).json()["memberIds"] == [str(member.id)]


def test_user_outside_the_account_cannot_be_added():
    session, team, _ = create_team_session()

    assert list(add_members(session, team, [UserFactory()]).json()["fieldErrors"]) == ["userIds"]


@pytest.mark.parametrize("route", ["/teams/{team}/members/{member}", "/teams/{team}"])
def test_losing_the_team_ends_access_and_unassigns_tasks(route, events):
    session, team, member = create_team_session()
    TeamMemberFactory(team=team, user=member)
    task = TaskFactory(session=session, assignee=member)

    create_client(session.owner).delete(route.format(team=team.id, member=member.id))

    task.refresh_from_db()
    assert task.assignee is None
    assert events.list_payloads(member, "session:delete") == [
        {"sessionId": str(session.id), "reason": "access_lost"}
    ]


def test_direct_grant_outlasts_the_team():
    session, team, member = create_team_session()
    TeamMemberFactory(team=team, user=member)
    GrantFactory(session=session, user=member, level=Level.READ)

    create_client(session.owner).delete(f"/teams/{team.id}")

    assert get_levels(session.id)[member.id] == Level.READ


def test_statement_count_does_not_grow_with_the_added_members():
    session, team, member = create_team_session()
    other_members = [AccountMemberFactory(account=session.account).user for _ in range(10)]
    small = add_members(session, team, [member])

    large = add_members(session, team, other_members)

    assert len(large.json()["memberIds"]) == 11
    assert_constant_statement_count(small.statements, large.statements)
