import pytest

from testing.clients import create_client
from testing.factories import GrantFactory, SessionFactory, UserFactory

pytestmark = pytest.mark.django_db


def post_invite_code(user, invite_code):
    return create_client(user).post("/accounts/join", {"inviteCode": invite_code})


def test_new_member_has_the_member_role_and_no_invite_code():
    account = UserFactory().account

    joined = post_invite_code(UserFactory(), account.invite_code).json()

    assert (joined["role"], joined["inviteCode"], joined["isPersonal"]) == ("member", None, False)


def test_joining_makes_the_account_current():
    account, user = UserFactory().account, UserFactory()

    post_invite_code(user, account.invite_code)

    assert create_client(user).get("/me").json()["accountId"] == str(account.id)


def test_code_ignores_case_and_spaces():
    code = UserFactory().account.invite_code.lower()

    assert post_invite_code(UserFactory(), f" {code[:4]} {code[4:]} ").status_code == 200


def test_unknown_code_is_reported_on_its_field():
    assert list(post_invite_code(UserFactory(), "00000000").json()["fieldErrors"]) == ["inviteCode"]


def test_joining_again_keeps_the_role():
    admin = UserFactory()

    joined = post_invite_code(admin, admin.account.invite_code).json()

    assert (joined["role"], joined["memberCount"]) == ("admin", 1)


def test_sessions_shared_with_the_account_are_published_to_the_new_member(events):
    session, user = SessionFactory(), UserFactory()
    GrantFactory(session=session, account=session.account)
    SessionFactory(owner=session.owner)

    post_invite_code(user, session.account.invite_code)

    [update] = events.list_payloads(user, "session:update")
    assert update["sessionId"] == str(session.id)


def test_join_attempts_are_throttled(settings, time_machine):
    time_machine.move_to("2027-03-12T09:00:00Z", tick=False)
    settings.RATE_LIMITS = {**settings.RATE_LIMITS, "join_account": (1, 3600)}
    account, user = UserFactory().account, UserFactory()
    post_invite_code(user, "00000000")

    assert post_invite_code(user, account.invite_code).status_code == 429
