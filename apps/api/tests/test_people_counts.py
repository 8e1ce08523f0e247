"""A session's stored people count."""

import pytest

from testing.clients import create_client
from testing.factories import (
    AccountMemberFactory,
    GrantFactory,
    SessionFactory,
    TeamFactory,
    UserFactory,
    create_direct_session,
)
from tests.openapi import WRITES
from tests.scenario import create_scenario
from tests.valid_requests import create_permitted_client, send_valid_request
from threadwork.sessions.access import get_levels
from threadwork.sessions.models import Session

pytestmark = pytest.mark.django_db


def get_stored_count(session):
    return Session.objects.get(id=session.id).people_count


def count_people(session):
    return len(get_levels(session.id))


@pytest.mark.parametrize("operation_id", WRITES)
def test_stored_count_equals_the_counted_one_after_a_write(operation_id):
    scenario = create_scenario()

    send_valid_request(create_permitted_client(scenario, operation_id), scenario, operation_id)

    sessions = Session.objects.all()
    assert list(map(get_stored_count, sessions)) == list(map(count_people, sessions))


def test_user_who_joins_the_account_is_counted():
    session = SessionFactory()
    GrantFactory(session=session, account=session.account)

    create_client(UserFactory()).post("/accounts/join", {"inviteCode": session.account.invite_code})

    assert get_stored_count(session) == 2


def test_user_who_is_added_to_a_team_is_counted():
    session = SessionFactory()
    team = GrantFactory(session=session, team=TeamFactory(account=session.account)).team
    member = AccountMemberFactory(account=session.account)

    create_client(session.owner).post(f"/teams/{team.id}/members", {"userIds": [member.user_id]})

    assert get_stored_count(session) == 2


def test_user_who_joined_while_the_session_was_trashed_is_counted_after_the_restore():
    session = SessionFactory()
    GrantFactory(session=session, account=session.account)
    client = create_client(session.owner)
    client.delete(f"/sessions/{session.id}")
    create_client(UserFactory()).post("/accounts/join", {"inviteCode": session.account.invite_code})

    client.post(f"/trash/{session.id}/restore")

    assert get_stored_count(session) == 2


def test_deleted_user_of_a_direct_session_is_not_counted():
    session = create_direct_session()

    create_client(session.peer).delete("/me")

    assert get_stored_count(session) == 1
