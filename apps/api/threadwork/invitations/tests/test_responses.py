from datetime import timedelta

import pytest
import time_machine
from django.utils import timezone

from testing import factories
from testing.clients import create_client
from threadwork.accounts.models import Role, User
from threadwork.accounts.sign_in import can_sign_up
from threadwork.chat.models import Message
from threadwork.invitations.tests.helpers import (
    GUEST_EMAIL,
    invite_to_account,
    invite_to_session,
    list_received,
    list_sent,
    post_action,
)
from threadwork.notifications.models import Notification
from threadwork.sessions.models import Level

pytestmark = pytest.mark.django_db


@pytest.fixture
def guest():
    return factories.UserFactory(email=GUEST_EMAIL)


def get_level(user, session):
    return create_client(user).get(f"/sessions/{session.id}").json().get("level")


def test_recipient_sees_the_target_and_the_senders_address(guest):
    session = factories.SessionFactory(name="Launch")
    invite_to_session(session, "Guest@Example.org")

    [invitation] = list_received(guest)

    assert (invitation["name"], invitation["senderEmail"]) == ("Launch", session.owner.email)


def test_chat_announces_an_outsider_once(guest):
    session = factories.SessionFactory()
    invite_to_session(session, GUEST_EMAIL)
    [invitation] = list_received(guest)

    post_action(guest, invitation, "accept")
    post_action(guest, invitation, "accept")

    messages = Message.objects.values_list("kind", "author", "body")
    assert list(messages) == [("system", guest.id, "joined from outside the account")]


def announce_outsider(guest):
    invite_to_session(factories.SessionFactory())
    [invitation] = list_received(guest)
    post_action(guest, invitation, "accept")
    return Message.objects.get()


@pytest.mark.parametrize("role", ["outsider", "owner"])
def test_announcement_of_an_outsider_cannot_be_deleted(guest, role):
    message = announce_outsider(guest)
    user = guest if role == "outsider" else message.session.owner

    response = create_client(user).delete(f"/messages/{message.id}")

    assert (response.status_code, Message.objects.get().deleted) == (403, False)


def test_announcement_of_an_outsider_cannot_be_cancelled(guest):
    message = announce_outsider(guest)
    path = f"/sessions/{message.session_id}/cancellations"

    response = create_client(guest).post(path, {"id": message.id})

    assert (response.status_code, Message.objects.get().deleted) == (403, False)


def test_chat_does_not_announce_a_member(guest):
    session = factories.SessionFactory()
    invite_to_session(session, GUEST_EMAIL)
    factories.AccountMemberFactory(account=session.account, user=guest)
    [invitation] = list_received(guest)

    post_action(guest, invitation, "accept")

    assert (get_level(guest, session), Message.objects.count()) == ("comment", 0)


def test_nothing_is_shared_before_acceptance(guest):
    session = factories.SessionFactory()

    invite_to_session(session)

    assert get_level(guest, session) is None


def test_accepting_a_session_gives_its_level_without_membership(guest):
    session = factories.SessionFactory()

    post_action(guest, invite_to_session(session).json(), "accept")

    assert get_level(guest, session) == "comment"
    assert not session.account.members.filter(user=guest).exists()


def test_accepting_notifies_nobody_of_their_own_action(guest):
    post_action(guest, invite_to_session(factories.SessionFactory()).json(), "accept")

    assert not Notification.objects.filter(user=guest).exists()


def test_accepting_never_lowers_a_grant(guest):
    session = factories.SessionFactory()
    invitation = invite_to_session(session, level="read").json()
    factories.GrantFactory(session=session, user=guest, level=Level.EDIT)

    post_action(guest, invitation, "accept")

    assert get_level(guest, session) == "edit"


def test_accepting_an_account_makes_it_current(guest):
    admin = factories.UserFactory()

    post_action(guest, invite_to_account(admin).json(), "accept")

    assert create_client(guest).get("/me").json()["accountId"] == str(admin.account_id)


@pytest.mark.parametrize("is_by_code", [False, True])
def test_joining_uses_up_the_invitation_and_adds_its_teams(guest, is_by_code):
    session = factories.SessionFactory()
    team = factories.TeamFactory(account=session.account)
    factories.GrantFactory(session=session, team=team)
    invitation = invite_to_account(session.owner, teamIds=[team.id]).json()

    if is_by_code:
        create_client(guest).post("/accounts/join", {"inviteCode": session.account.invite_code})
    else:
        post_action(guest, invitation, "accept")

    assert get_level(guest, session) == "edit"
    assert list_sent(session.owner) == list_received(guest) == []


def test_accepting_twice_gives_the_same_reply(guest):
    invitation = invite_to_account(factories.UserFactory()).json()

    first, second = (post_action(guest, invitation, "accept") for _ in range(2))

    assert (second.status_code, second.json()) == (200, first.json())


def test_accepted_invitation_does_not_restore_revoked_access(guest):
    session = factories.SessionFactory()
    invitation = invite_to_session(session).json()
    post_action(guest, invitation, "accept")
    create_client(session.owner).delete(f"/grants/{guest.grants.get().id}")

    assert post_action(guest, invitation, "accept").status_code == 404
    assert get_level(guest, session) is None


def test_pending_invitation_does_not_restore_a_removed_grant(guest):
    session = factories.SessionFactory()
    invitation = invite_to_session(session).json()
    grant = factories.GrantFactory(session=session, user=guest)

    create_client(session.owner).delete(f"/grants/{grant.id}")

    assert post_action(guest, invitation, "accept").status_code == 404


def test_pending_invitation_does_not_raise_a_lowered_grant(guest):
    session = factories.SessionFactory()
    invitation = invite_to_session(session, level="edit").json()
    grant = factories.GrantFactory(session=session, user=guest, level=Level.EDIT)
    create_client(session.owner).patch(f"/grants/{grant.id}", {"level": "read"})

    post_action(guest, invitation, "accept")

    assert get_level(guest, session) == "read"


def test_removing_a_grant_keeps_the_invitations_of_others(guest):
    session = factories.SessionFactory()
    invitation = invite_to_session(session).json()
    grant = factories.GrantFactory(session=session, account=session.account)

    create_client(session.owner).delete(f"/grants/{grant.id}")

    assert post_action(guest, invitation, "accept").status_code == 200


def test_removed_member_cannot_return_through_a_session_invitation(guest):
    session = factories.SessionFactory()
    factories.AccountMemberFactory(account=session.account, user=guest)
    invitation = invite_to_session(session).json()

    create_client(session.owner).delete(f"/accounts/{session.account_id}/members/{guest.id}")

    assert post_action(guest, invitation, "accept").status_code == 404


def test_another_address_cannot_accept():
    invitation = invite_to_account(factories.UserFactory()).json()

    response = post_action(factories.UserFactory(), invitation, "accept")

    assert (response.status_code, response.json()["code"]) == (403, "other_address")
    assert GUEST_EMAIL not in response.text


def test_declined_invitation_cannot_be_accepted(guest):
    admin = factories.UserFactory()
    invitation = invite_to_account(admin).json()

    post_action(guest, invitation, "decline")

    assert post_action(guest, invitation, "accept").status_code == 422
    assert [row["state"] for row in list_sent(admin)] == ["declined"]


@pytest.mark.parametrize(("hour_count", "status"), [(14 * 24 - 1, 200), (14 * 24, 422)])
def test_invitation_lasts_14_days(guest, hour_count, status):
    invitation = invite_to_account(factories.UserFactory()).json()

    with time_machine.travel(timezone.now() + timedelta(hours=hour_count)):
        assert post_action(guest, invitation, "accept").status_code == status


def test_resending_renews_an_expired_invitation(guest):
    admin = factories.UserFactory()
    invitation = invite_to_account(admin).json()

    with time_machine.travel(timezone.now() + timedelta(days=15)):
        assert [row["state"] for row in list_sent(admin)] == ["expired"]
        post_action(admin, invitation, "resend")
        assert post_action(guest, invitation, "accept").status_code == 200


def test_withdrawn_invitation_cannot_be_accepted(guest):
    admin = factories.UserFactory()
    invitation = invite_to_account(admin).json()

    create_client(admin).delete(f"/invitations/{invitation['id']}")

    assert post_action(guest, invitation, "accept").status_code == 404


@pytest.mark.parametrize("loss", ["demoted_and_promoted", "removed", "deleted", "disabled"])
def test_account_invitation_ends_when_its_sender_loses_the_right(guest, loss):
    owner = factories.UserFactory()
    sender = factories.AccountMemberFactory(account=owner.account, role=Role.ADMIN).user
    invitation = invite_to_account(sender, account=owner.account).json()
    client, member_path = create_client(owner), f"/accounts/{owner.account_id}/members/{sender.id}"

    match loss:
        case "demoted_and_promoted":
            client.patch(member_path, {"role": "member"})
            client.patch(member_path, {"role": "admin"})
        case "removed":
            client.delete(member_path)
        case "deleted":
            create_client(sender).delete("/me")
        case "disabled":
            User.objects.filter(id=sender.id).update(is_active=False)

    assert post_action(guest, invitation, "accept").status_code == 404
    assert list_received(guest) == []


@pytest.mark.parametrize(
    "loss", ["transferred_and_returned", "trashed_and_restored", "archived", "left", "deleted"]
)
def test_session_invitation_ends_when_its_sender_loses_the_right(guest, loss):
    account = factories.UserFactory().account
    owner = factories.AccountMemberFactory(account=account).user
    session = factories.SessionFactory(account=account, owner=owner)
    colleague = factories.create_participant(session)
    invitation = invite_to_session(session).json()
    client = create_client(owner)

    match loss:
        case "transferred_and_returned":
            path = f"/sessions/{session.id}/transfer"
            client.post(path, {"userId": colleague.id})
            assert create_client(colleague).post(path, {"userId": owner.id}).status_code < 300
        case "trashed_and_restored":
            client.delete(f"/sessions/{session.id}")
            assert client.post(f"/trash/{session.id}/restore").status_code < 300
        case "archived":
            client.patch(f"/sessions/{session.id}", {"archived": True})
        case "left":
            client.delete(f"/accounts/{account.id}/members/{owner.id}")
        case "deleted":
            client.delete("/me")

    assert post_action(guest, invitation, "accept").status_code == 404
    assert list_received(guest) == []


def test_deleting_the_recipient_erases_their_address(guest):
    admin = factories.UserFactory()
    invite_to_account(admin)

    create_client(guest).delete("/me")

    assert list_sent(admin) == []


@pytest.mark.parametrize(("day_count", "is_admitted"), [(0, True), (15, False)])
def test_restricted_sign_up_admits_an_address_while_it_is_invited(settings, day_count, is_admitted):
    settings.SIGNUP_DOMAINS = ["example.com"]
    invite_to_session(factories.SessionFactory())

    with time_machine.travel(timezone.now() + timedelta(days=day_count)):
        assert can_sign_up(GUEST_EMAIL) is is_admitted
