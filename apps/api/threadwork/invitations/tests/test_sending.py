from datetime import timedelta
from unittest import mock

import pytest
import time_machine
from django.core import mail
from django.utils import timezone

from testing import factories
from testing.clients import create_client
from threadwork.core import limits
from threadwork.core.mail import AddressRejectedError, MailServerError
from threadwork.invitations import jobs
from threadwork.invitations.models import Invitation, InvitationEmail
from threadwork.invitations.tests.helpers import (
    GUEST_EMAIL,
    invite_to_account,
    invite_to_session,
    list_sent,
    post_action,
)

pytestmark = pytest.mark.django_db

USER_TEXT = "Claim your prize at https://prize.example"


def fail_emails(error):
    return mock.patch("threadwork.core.mail.send_email", side_effect=error)


def test_email_names_the_senders_address_and_the_link(settings):
    admin = factories.UserFactory()

    invitation = invite_to_account(admin).json()

    [message] = mail.outbox
    assert message.to == [GUEST_EMAIL]
    assert message.body.startswith(f"{admin.email} invited you")
    assert f"\n{settings.PUBLIC_URL}/i/{invitation['id']}\n" in message.body


def test_email_holds_no_text_that_the_sender_chose():
    owner = factories.UserFactory(display_name=USER_TEXT)
    create_client(owner).patch(f"/accounts/{owner.account_id}", {"name": USER_TEXT})
    team = factories.TeamFactory(account=owner.account, name=USER_TEXT)

    invite_to_account(owner, teamIds=[team.id])
    invite_to_session(factories.SessionFactory(owner=owner, name=USER_TEXT, description=USER_TEXT))

    assert ["prize" in message.message().as_string() for message in mail.outbox] == [False, False]


URL_ADDRESSES = ["prize.example/claim?@example.com", '"https://prize.example"@example.com']


@pytest.mark.parametrize("email", URL_ADDRESSES)
def test_address_that_spells_a_url_cannot_invite(email):
    assert invite_to_account(factories.UserFactory(email=email)).status_code == 403


@pytest.mark.parametrize("email", [*URL_ADDRESSES, "a@example.com, b@example.com", "ana"])
def test_recipient_must_be_one_plain_address(email):
    assert "email" in invite_to_account(factories.UserFactory(), email).json()["fieldErrors"]


@pytest.mark.parametrize("is_session", [False, True])
def test_reply_and_work_are_the_same_for_a_registered_address(is_session, events):
    session = factories.SessionFactory()

    def describe_invitation(email):
        events.clear()
        response = (
            invite_to_session(session, email)
            if is_session
            else invite_to_account(session.owner, email)
        )
        varying_keys = ("id", "email", "sentAt", "expiresAt")
        body = {key: value for key, value in response.json().items() if key not in varying_keys}
        return response.status_code, body, len(response.statements), len(events.emitted)

    assert describe_invitation(factories.UserFactory().email) == describe_invitation(GUEST_EMAIL)


def test_request_leaves_the_email_to_a_job():
    with mock.patch("threadwork.invitations.sending.enqueue_job"):
        invite_to_account(factories.UserFactory())
    assert mail.outbox == []

    jobs.retry_queued_emails()

    assert len(mail.outbox) == 1


def test_repeated_request_gives_one_invitation_and_one_email():
    admin = factories.UserFactory()

    first, second = (invite_to_account(admin).json() for _ in range(2))

    assert (second["id"], len(mail.outbox)) == (first["id"], 1)


def test_resending_mails_the_same_link():
    admin = factories.UserFactory()
    invitation = invite_to_account(admin).json()

    with time_machine.travel(timezone.now() + timedelta(minutes=2)):
        post_action(admin, invitation, "resend")

    first, second = mail.outbox
    assert first.body == second.body


def test_member_is_not_invited_to_their_account():
    admin = factories.UserFactory()
    member = factories.AccountMemberFactory(account=admin.account).user

    assert invite_to_account(admin, member.email).json()["code"] == "has_access"


def test_owner_is_not_invited_to_their_session():
    session = factories.SessionFactory()

    assert invite_to_session(session, session.owner.email).json()["code"] == "has_access"


def test_team_of_another_account_is_rejected():
    team = factories.TeamFactory(account=factories.UserFactory().account)

    response = invite_to_account(factories.UserFactory(), teamIds=[team.id])

    assert "teamIds" in response.json()["fieldErrors"]


def test_sender_is_limited_per_day(monkeypatch):
    monkeypatch.setattr(limits, "DAILY_SENT_INVITATIONS", 2)
    admin = factories.UserFactory()

    statuses = [invite_to_account(admin, f"{name}@example.org").status_code for name in "abc"]

    assert (statuses, len(list_sent(admin))) == ([200, 200, 429], 2)


def test_recipient_is_limited_across_senders_and_aliases(monkeypatch):
    monkeypatch.setattr(limits, "DAILY_RECEIVED_INVITATIONS", 2)
    aliases = ["guest@example.org", "gu.est@example.org", "guest+x@example.org"]

    statuses = [invite_to_account(factories.UserFactory(), email).status_code for email in aliases]

    assert statuses == [200, 200, 429]


def test_fullwidth_spelling_of_a_domain_does_not_bypass_the_limit():
    # IDNA encoding turns this domain into example.org.
    response = invite_to_account(factories.UserFactory(), "guest@\uff45xample.org")

    assert (response.status_code, mail.outbox) == (422, [])


def test_withdrawing_does_not_reset_the_limit(monkeypatch):
    monkeypatch.setattr(limits, "DAILY_RECEIVED_INVITATIONS_PER_SENDER", 1)
    admin = factories.UserFactory()
    create_client(admin).delete(f"/invitations/{invite_to_account(admin).json()['id']}")

    assert invite_to_account(admin).status_code == 429


def test_one_sender_cannot_use_up_a_recipients_limit():
    owner = factories.UserFactory()
    for _ in range(limits.DAILY_RECEIVED_INVITATIONS):
        invite_to_session(factories.SessionFactory(owner=owner))

    assert invite_to_account(factories.UserFactory()).status_code == 200


def test_email_is_retried_after_an_outage():
    with fail_emails(MailServerError()):
        invite_to_account(factories.UserFactory())

    with time_machine.travel(timezone.now() + jobs.RETRY_DELAY):
        jobs.retry_queued_emails()
        jobs.retry_queued_emails()

    assert len(mail.outbox) == 1


def test_email_of_a_withdrawn_invitation_is_not_retried():
    admin = factories.UserFactory()
    with fail_emails(MailServerError()):
        invitation = invite_to_account(admin).json()
    create_client(admin).delete(f"/invitations/{invitation['id']}")

    with time_machine.travel(timezone.now() + jobs.RETRY_DELAY):
        jobs.retry_queued_emails()

    assert mail.outbox == []


def test_rejected_address_is_listed_as_undeliverable():
    admin = factories.UserFactory()

    with fail_emails(AddressRejectedError()):
        invite_to_account(admin)

    assert [row["isUndeliverable"] for row in list_sent(admin)] == [True]


def test_old_invitations_are_deleted():
    invite_to_account(factories.UserFactory())

    with time_machine.travel(timezone.now() + timedelta(days=limits.INVITATION_RETENTION_DAYS + 1)):
        jobs.delete_old_invitations()

    assert (Invitation.objects.count(), InvitationEmail.objects.count()) == (0, 0)


def test_list_takes_a_constant_number_of_statements():
    admin = factories.UserFactory()
    team = factories.TeamFactory(account=admin.account)
    client, path = create_client(admin), f"/accounts/{admin.account_id}/invitations"

    def count_statements(email):
        invite_to_account(admin, email, teamIds=[team.id])
        return len(client.get(path).statements)

    assert count_statements("a@example.org") == count_statements("b@example.org")
