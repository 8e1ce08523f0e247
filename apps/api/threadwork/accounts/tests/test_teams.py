from uuid import uuid4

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


def test_adding_a_member_is_idempotent():
    session, team, member = create_team_session()
    add_members(session, team, [member])

    assert add_members(session, team, [member]).json()["memberIds"] == [str(member.id)]


def test_non_member_cannot_be_added():
    session, team, _ = create_team_session()

    assert list(add_members(session, team, [UserFactory()]).json()["fieldErrors"]) == ["userIds"]


@pytest.mark.parametrize("route", ["/teams/{team}/members/{member}", "/teams/{team}"])
def test_end_of_a_team_membership_publishes_session_delete(route, events):
    session, team, member = create_team_session()
    TeamMemberFactory(team=team, user=member)

    create_client(session.owner).delete(route.format(team=team.id, member=member.id))

    assert events.list_payloads(member, "session:delete") == [
        {"sessionId": str(session.id), "reason": "access_lost"}
    ]


@pytest.mark.parametrize("route", ["/teams/{team}/members/{member}", "/teams/{team}"])
def test_end_of_a_team_membership_unassigns_tasks(route):
    session, team, member = create_team_session()
    TeamMemberFactory(team=team, user=member)
    task = TaskFactory(session=session, assignee=member)

    create_client(session.owner).delete(route.format(team=team.id, member=member.id))

    task.refresh_from_db()
    assert task.assignee is None


def test_deleting_the_team_keeps_a_direct_grant():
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


def test_duplicate_team_create_is_idempotent():
    admin = UserFactory()
    client, body = create_client(admin), {"id": str(uuid4()), "name": "Design"}

    responses = [client.post(f"/accounts/{admin.account_id}/teams", body) for _ in range(2)]

    assert [response.status_code for response in responses] == [201, 201]
    assert admin.account.teams.count() == 1


def test_duplicate_team_create_does_not_restore_a_deleted_team():
    admin = UserFactory()
    client, body = create_client(admin), {"id": str(uuid4()), "name": "Design"}
    client.post(f"/accounts/{admin.account_id}/teams", body)
    client.delete(f"/teams/{body['id']}")

    assert client.post(f"/accounts/{admin.account_id}/teams", body).status_code == 404


def test_team_name_must_be_unique_in_any_letter_case():
    admin = UserFactory()
    TeamFactory(account=admin.account, name="Design")
    team = TeamFactory(account=admin.account)

    response = create_client(admin).patch(f"/teams/{team.id}", {"name": "design"})

    assert list(response.json()["fieldErrors"]) == ["name"]


def test_teams_are_listed_with_their_member_ids():
    admin = UserFactory()
    TeamMemberFactory(team=TeamFactory(account=admin.account), user=admin)
    TeamFactory(account=admin.account)

    teams = create_client(admin).get(f"/accounts/{admin.account_id}/teams").json()["results"]

    assert [team["memberIds"] for team in teams] == [[str(admin.id)], []]
