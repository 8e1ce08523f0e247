import pytest

from testing.clients import create_client
from testing.factories import (
    AccountMemberFactory,
    GrantFactory,
    SessionFactory,
    TeamFactory,
    TeamMemberFactory,
    UserFactory,
    create_participant,
)
from threadwork.accounts.models import Role
from threadwork.sessions.access import get_levels
from threadwork.sessions.models import Level

pytestmark = pytest.mark.django_db


@pytest.mark.parametrize(
    ("grant_levels", "expected"),
    [
        ({}, None),
        ({"user": Level.READ}, Level.READ),
        ({"team": Level.COMMENT}, Level.COMMENT),
        ({"account": Level.EDIT}, Level.EDIT),
        ({"user": Level.READ, "team": Level.EDIT, "account": Level.COMMENT}, Level.EDIT),
    ],
)
def test_level_is_the_highest_grant_even_for_an_admin(grant_levels, expected):
    session = SessionFactory()
    user = AccountMemberFactory(account=session.account, role=Role.ADMIN).user
    team = TeamMemberFactory(team=TeamFactory(account=session.account), user=user).team
    targets = {"user": user, "team": team, "account": session.account}
    for target_type, level in grant_levels.items():
        GrantFactory(session=session, level=level, **{target_type: targets[target_type]})

    assert get_levels(session.id).get(user.id) == expected


def test_grant_does_not_lower_the_owner():
    session = SessionFactory()
    GrantFactory(session=session, account=session.account, level=Level.READ)

    assert get_levels(session.id) == {session.owner_id: Level.OWNER}


def test_leaving_the_team_ends_access_immediately():
    session = SessionFactory()
    membership = TeamMemberFactory(team=TeamFactory(account=session.account))
    GrantFactory(session=session, team=membership.team)

    membership.delete()

    assert membership.user_id not in get_levels(session.id)


@pytest.mark.parametrize("suffix", ["", "/people", "/messages", "/changes?afterRevision=0"])
def test_session_is_not_found_without_access(suffix):
    session = SessionFactory()

    response = create_client(UserFactory()).get(f"/sessions/{session.id}{suffix}")

    assert (response.status_code, response.json()["code"]) == (404, "not_found")


def test_people_route_lists_every_user_with_access():
    session = SessionFactory(owner__display_name="Ana")
    reader = create_participant(session, Level.READ, display_name="Ben")
    AccountMemberFactory(account=session.account)

    people = create_client(reader).get(f"/sessions/{session.id}/people").json()["results"]

    assert [(person["displayName"], person["level"]) for person in people] == [
        ("Ana", "owner"),
        ("Ben", "read"),
    ]
