from uuid import uuid4

import pytest

from testing.assertions import assert_constant_statement_count
from testing.clients import create_client
from testing.factories import (
    AccountMemberFactory,
    GrantFactory,
    MessageFactory,
    SessionFactory,
    TeamFactory,
    TeamMemberFactory,
    UserFactory,
    create_participant,
)
from threadwork.sessions.models import Level

pytestmark = pytest.mark.django_db


def post_grant(user, session, target_type, target):
    body = {"targetType": target_type, "targetId": target.id, "level": "read"}
    return create_client(user).post(f"/sessions/{session.id}/grants", body)


def test_grant_gives_access():
    session = SessionFactory()
    member = AccountMemberFactory(account=session.account).user

    post_grant(session.owner, session, "user", member)

    assert create_client(member).get(f"/sessions/{session.id}").json()["level"] == "read"


def test_grant_is_published_to_its_target_with_a_notification(events):
    session = SessionFactory()
    member = AccountMemberFactory(account=session.account).user

    post_grant(session.owner, session, "user", member)

    assert events.list_names(member) == ["notification:new", "session:update"]


def test_editor_cannot_create_a_grant():
    session = SessionFactory()

    response = post_grant(create_participant(session), session, "account", session.account)

    assert response.status_code == 403


@pytest.mark.parametrize("target_type", ["user", "team", "account"])
def test_target_from_another_account_is_rejected(target_type):
    session, non_member = SessionFactory(), UserFactory()
    team = TeamFactory(account=non_member.account)
    target = {"user": non_member, "team": team, "account": non_member.account}[target_type]

    response = post_grant(session.owner, session, target_type, target)

    assert list(response.json()["fieldErrors"]) == ["targetId"]


def test_second_grant_to_one_target_is_rejected():
    session = SessionFactory()

    response = post_grant(session.owner, session, "user", create_participant(session))

    assert response.json()["code"] == "conflict"


def test_duplicate_create_does_not_restore_a_removed_grant():
    session = SessionFactory()
    client = create_client(session.owner)
    body = {"id": uuid4(), "targetType": "account", "targetId": session.account_id, "level": "read"}
    client.post(f"/sessions/{session.id}/grants", body)
    client.delete(f"/grants/{body['id']}")

    response = client.post(f"/sessions/{session.id}/grants", body)

    assert (response.status_code, session.grants.count()) == (404, 0)


def test_changed_level_applies_immediately():
    session = SessionFactory()
    user = create_participant(session, Level.EDIT)

    create_client(session.owner).patch(f"/grants/{user.grants.get().id}", {"level": "read"})

    assert create_client(user).get(f"/sessions/{session.id}").json()["level"] == "read"


def test_changed_level_is_published_to_its_target(events):
    session = SessionFactory()
    user = create_participant(session, Level.EDIT)

    create_client(session.owner).patch(f"/grants/{user.grants.get().id}", {"level": "read"})

    assert events.list_names(user) == ["session:update"]


@pytest.mark.parametrize(
    ("method", "body", "expected_status"),
    [("patch", {"level": "read"}, 200), ("patch", {"level": "edit"}, 403), ("delete", None, 204)],
)
def test_archived_session_only_lowers_or_removes_a_grant(method, body, expected_status):
    session = SessionFactory(archived=True)
    grant = GrantFactory(session=session, account=session.account, level=Level.COMMENT)

    response = getattr(create_client(session.owner), method)(f"/grants/{grant.id}", body)

    assert response.status_code == expected_status


def test_archived_session_rejects_a_new_grant():
    session = SessionFactory(archived=True)

    assert post_grant(session.owner, session, "account", session.account).status_code == 403


def test_targets_are_the_account_its_teams_and_its_other_members():
    session = SessionFactory()
    member = AccountMemberFactory(account=session.account, user__display_name="Ben").user
    TeamMemberFactory(team=TeamFactory(account=session.account, name="Design"), user=member)
    TeamFactory(account=member.account)

    page = create_client(session.owner).get(f"/sessions/{session.id}/grant-targets").json()

    assert [(row["targetType"], row["name"], row["memberCount"]) for row in page["results"]] == [
        ("account", session.account.name, 2),
        ("team", "Design", 1),
        ("user", "Ben", 1),
    ]


@pytest.mark.parametrize("target_type", ["user", "team", "account"])
def test_statement_count_does_not_grow_with_the_shared_sessions(target_type):
    owner = UserFactory()
    user = AccountMemberFactory(account=owner.account).user
    team = TeamMemberFactory(team=TeamFactory(account=owner.account), user=user).team
    target = {target_type: {"user": user, "team": team, "account": owner.account}[target_type]}
    client = create_client(user)
    GrantFactory(session=MessageFactory(session__owner=owner).session, **target)
    small = client.get("/sessions")
    for message in MessageFactory.create_batch(4, session__owner=owner):
        GrantFactory(session=message.session, **target)

    large = client.get("/sessions")

    assert (len(small.json()["results"]), len(large.json()["results"])) == (1, 5)
    assert_constant_statement_count(small.statements, large.statements)
