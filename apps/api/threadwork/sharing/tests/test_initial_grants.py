from uuid import uuid4

import pytest

from testing.clients import create_client
from testing.factories import AccountMemberFactory, TeamFactory, UserFactory
from threadwork.sessions.access import get_levels
from threadwork.sessions.models import Level, Session

pytestmark = pytest.mark.django_db


def create_session(owner, session_id, *targets):
    grants = [
        {"targetType": target_type, "targetId": target_id, "level": "comment"}
        for target_type, target_id in targets
    ]
    body = {"id": session_id, "name": "Launch", "type": "full", "grants": grants}
    return create_client(owner).post("/sessions", body)


def test_session_is_created_with_its_grants():
    owner, session_id = UserFactory(), uuid4()
    member = AccountMemberFactory(account=owner.account).user

    create_session(owner, session_id, ("account", owner.account_id))

    assert get_levels(session_id) == {owner.id: Level.OWNER, member.id: Level.COMMENT}


def test_repeated_request_notifies_once():
    owner, session_id = UserFactory(), uuid4()
    member = AccountMemberFactory(account=owner.account).user
    create_session(owner, session_id, ("user", member.id))

    response = create_session(owner, session_id, ("user", member.id))

    assert (response.status_code, member.notifications.count()) == (201, 1)


def test_target_of_another_account_creates_no_session():
    owner = UserFactory()
    team = TeamFactory(account=UserFactory().account)

    response = create_session(owner, uuid4(), ("account", owner.account_id), ("team", team.id))

    assert (list(response.json()["fieldErrors"]), Session.objects.count()) == (["grants"], 0)
