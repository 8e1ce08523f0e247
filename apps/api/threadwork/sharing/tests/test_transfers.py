import pytest

from testing.clients import create_client
from testing.factories import (
    AccountMemberFactory,
    GrantFactory,
    SessionFactory,
    TeamFactory,
    UserFactory,
    create_participant,
)
from threadwork.sessions.access import get_levels
from threadwork.sessions.models import Level

pytestmark = pytest.mark.django_db


def transfer_session(session, successor):
    path = f"/sessions/{session.id}/transfer"
    response = create_client(session.owner).post(path, {"userId": successor.id})
    session.refresh_from_db()
    return response


def request_access(session):
    create_client(UserFactory()).post(f"/sessions/{session.id}/access-requests", {"level": "read"})


def count_request_notifications(user):
    return user.notifications.filter(kind="access_request").count()


def set_archived(session, *, archived):
    create_client(session.owner).patch(f"/sessions/{session.id}", {"archived": archived})


def create_session_of_outsider():
    """The previous owner is a member of the account, and keeps Edit."""
    account = UserFactory().account
    session = SessionFactory(owner=AccountMemberFactory(account=account).user, account=account)
    member = session.owner
    transfer_session(session, GrantFactory(session=session, user=UserFactory()).user)
    return session, member


def test_previous_owner_keeps_edit():
    session = SessionFactory()
    owner, successor = session.owner, create_participant(session, Level.READ)

    transfer_session(session, successor)

    assert get_levels(session.id) == {owner.id: Level.EDIT, successor.id: Level.OWNER}


def test_successor_is_notified():
    session = SessionFactory()
    successor = create_participant(session)

    transfer_session(session, successor)

    assert list(successor.notifications.values_list("kind", "outcome")) == [("shared", "owner")]


def test_unread_notification_of_ownership_is_withdrawn_by_the_next_transfer():
    session = SessionFactory()
    owner, successor = session.owner, create_participant(session)
    transfer_session(session, successor)

    transfer_session(session, owner)

    assert not successor.notifications.exists()


def test_member_without_access_cannot_become_the_owner():
    session = SessionFactory()

    response = transfer_session(session, AccountMemberFactory(account=session.account).user)

    assert response.status_code == 422


def test_session_stays_in_its_account_while_a_member_has_access():
    session, member = create_session_of_outsider()

    assert session.account.members.filter(user=member).exists()


def test_session_of_an_outsider_leaves_the_account_with_its_last_member():
    session, member = create_session_of_outsider()

    create_client(member).post(f"/sessions/{session.id}/departure")

    session.refresh_from_db()
    assert session.account == session.owner.account


def test_owner_outside_the_account_sees_only_the_granted_targets_without_addresses():
    session, member = create_session_of_outsider()
    TeamFactory(account=session.account)

    page = create_client(session.owner).get(f"/sessions/{session.id}/grant-targets").json()

    assert [(row["targetId"], row["email"]) for row in page["results"]] == [(str(member.id), None)]


def test_owner_outside_the_account_cannot_share_with_it():
    session, _ = create_session_of_outsider()
    body = {"targetType": "account", "targetId": session.account_id, "level": "read"}

    response = create_client(session.owner).post(f"/sessions/{session.id}/grants", body)

    assert response.status_code == 403


def test_notification_of_a_pending_request_passes_to_the_new_owner():
    session = SessionFactory()
    owner, successor = session.owner, create_participant(session)
    request_access(session)

    transfer_session(session, successor)

    assert (count_request_notifications(owner), count_request_notifications(successor)) == (0, 1)


def test_request_for_an_archived_session_reaches_the_owner_on_unarchiving():
    session = SessionFactory(archived=True)
    request_access(session)

    set_archived(session, archived=False)

    assert count_request_notifications(session.owner) == 1


def test_unarchiving_does_not_repeat_the_notification_of_a_request():
    session = SessionFactory()
    request_access(session)
    set_archived(session, archived=True)

    set_archived(session, archived=False)

    assert count_request_notifications(session.owner) == 1
