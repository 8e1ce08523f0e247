import pytest

from testing.clients import create_client
from testing.factories import AccountMemberFactory, GrantFactory, SessionFactory, UserFactory
from threadwork.invitations.tests.helpers import invite_to_session, post_action

pytestmark = pytest.mark.django_db


def get_identity(viewer, session, user):
    people = create_client(viewer).get(f"/sessions/{session.id}/people").json()["results"]
    [person] = [row for row in people if row["id"] == str(user.id)]
    return person["email"], person["isOutside"]


def add_member(session):
    member = AccountMemberFactory(account=session.account).user
    return GrantFactory(session=session, user=member).user


def admit_outsider(session):
    outsider = UserFactory()
    path = f"/sessions/{session.id}/access-requests"
    request = create_client(outsider).post(path, {"level": "edit"}).json()
    create_client(session.owner).patch(f"/access-requests/{request['id']}", {"state": "approved"})
    return outsider


def test_member_list_has_addresses():
    member = AccountMemberFactory(account=UserFactory().account)

    page = create_client(member.user).get(f"/accounts/{member.account_id}/members").json()

    assert {row["email"] for row in page["results"]} == {
        member.account.owner.email,
        member.user.email,
    }


def test_member_sees_the_address_of_a_member():
    session = SessionFactory()

    assert get_identity(add_member(session), session, session.owner) == (session.owner.email, False)


def test_member_sees_the_mark_but_not_the_address_of_an_outsider():
    session = SessionFactory()

    assert get_identity(add_member(session), session, admit_outsider(session)) == (None, True)


def test_outsider_does_not_see_the_address_of_a_member():
    session = SessionFactory()

    assert get_identity(admit_outsider(session), session, session.owner) == (None, False)


def test_owner_sees_the_address_of_an_admitted_requester():
    session = SessionFactory()
    outsider = admit_outsider(session)

    assert get_identity(session.owner, session, outsider) == (outsider.email, True)


def test_owner_sees_the_address_of_someone_who_accepted_their_invitation():
    session, guest = SessionFactory(), UserFactory()
    post_action(guest, invite_to_session(session, guest.email).json(), "accept")

    assert get_identity(session.owner, session, guest) == (guest.email, True)


def test_new_owner_sees_the_address_of_an_outsider_whom_the_previous_owner_invited():
    session, guest = SessionFactory(), UserFactory()
    invitation = invite_to_session(session, guest.email).json()
    post_action(guest, invitation, "accept")
    successor = add_member(session)

    create_client(session.owner).post(f"/sessions/{session.id}/transfer", {"userId": successor.id})

    assert get_identity(successor, session, guest) == (guest.email, True)


def test_owner_outside_the_account_does_not_see_the_address_of_a_member():
    session = SessionFactory()
    member, outsider = add_member(session), admit_outsider(session)

    create_client(session.owner).post(f"/sessions/{session.id}/transfer", {"userId": outsider.id})

    assert get_identity(outsider, session, member) == (None, False)


@pytest.mark.parametrize("is_outside", [False, True])
def test_pending_request_has_the_address_and_the_mark(is_outside):
    session = SessionFactory()
    requester = UserFactory() if is_outside else AccountMemberFactory(account=session.account).user
    create_client(requester).post(f"/sessions/{session.id}/access-requests", {"level": "read"})

    [request] = create_client(session.owner).get("/access-requests").json()["results"]

    assert (request["email"], request["isOutside"]) == (requester.email, is_outside)


def test_user_lookup_has_no_address():
    session = SessionFactory()

    response = create_client(admit_outsider(session)).get(f"/users?ids={session.owner_id}")

    assert set(response.json()["results"][0]) == {"id", "displayName", "avatarUrl"}
