import pytest

from testing.clients import create_client
from testing.factories import (
    AccountMemberFactory,
    SessionFactory,
    TeamFactory,
    UserFactory,
    create_participant,
)

pytestmark = pytest.mark.django_db


def post_grant(user, session, target_type, target):
    body = {"targetType": target_type, "targetId": target.id, "level": "read"}
    return create_client(user).post(f"/sessions/{session.id}/grants", body)


def test_grant_gives_access_and_notifies(events):
    session = SessionFactory()
    member = AccountMemberFactory(account=session.account).user

    post_grant(session.owner, session, "user", member)

    assert create_client(member).get(f"/sessions/{session.id}").json()["level"] == "read"
    assert events.list_names(member) == ["notification:new", "session:update"]


def test_only_the_owner_shares():
    session = SessionFactory()

    response = post_grant(create_participant(session), session, "account", session.account)

    assert response.status_code == 403


@pytest.mark.parametrize("target_type", ["user", "team", "account"])
def test_target_from_another_account_is_refused(target_type):
    session, outsider = SessionFactory(), UserFactory()
    team = TeamFactory(account=outsider.account)
    target = {"user": outsider, "team": team, "account": outsider.account}[target_type]

    response = post_grant(session.owner, session, target_type, target)

    assert list(response.json()["fieldErrors"]) == ["targetId"]
