from uuid import uuid4

import pytest

from testing.assertions import assert_constant_statement_count
from testing.clients import create_client
from testing.concurrency import run_concurrently
from testing.factories import (
    AccountMemberFactory,
    GrantFactory,
    SessionFactory,
    TaskFactory,
    TeamFactory,
    TeamMemberFactory,
    UserFactory,
    create_participant,
)
from threadwork.accounts.models import Account, AccountMember, Role, User
from threadwork.sessions.access import get_levels

pytestmark = pytest.mark.django_db


def remove_member(actor, account, user):
    return create_client(actor).delete(f"/accounts/{account.id}/members/{user.id}")


def test_leaving_deletes_the_grants_in_that_account_only():
    session, other_session = SessionFactory(), SessionFactory()
    member = create_participant(session)
    other_grant = GrantFactory(session=other_session, user=member)

    remove_member(member, session.account, member)

    assert list(member.grants.all()) == [other_grant]


def test_leaving_deletes_the_team_memberships():
    account = UserFactory().account
    member = AccountMemberFactory(account=account).user
    TeamMemberFactory(team=TeamFactory(account=account), user=member)

    remove_member(member, account, member)

    assert member.team_memberships.count() == 0


def test_removal_makes_the_personal_account_current():
    admin, member = UserFactory(), UserFactory()
    client = create_client(member)
    client.post("/accounts/join", {"inviteCode": admin.account.invite_code})

    remove_member(admin, admin.account, member)

    assert client.get("/me").json()["accountId"] == str(member.account_id)


def test_removal_by_an_admin_rotates_the_invite_code():
    admin = UserFactory()
    account, member = admin.account, AccountMemberFactory(account=admin.account).user

    remove_member(admin, account, member)

    assert Account.objects.get(id=account.id).invite_code != account.invite_code


def test_leaving_keeps_the_invite_code():
    account = UserFactory().account
    member = AccountMemberFactory(account=account).user

    remove_member(member, account, member)

    assert Account.objects.get(id=account.id).invite_code == account.invite_code


def test_removal_unassigns_the_members_tasks():
    session = SessionFactory()
    member = create_participant(session)
    task = TaskFactory(session=session, assignee=member)

    remove_member(session.owner, session.account, member)

    task.refresh_from_db()
    assert task.assignee is None


def test_removal_publishes_session_delete_to_the_member(events):
    session = SessionFactory()
    member = create_participant(session)

    remove_member(session.owner, session.account, member)

    assert events.list_payloads(member, "session:delete")[0]["reason"] == "access_lost"


@pytest.mark.parametrize("is_leaving", [True, False])
def test_owner_cannot_be_removed_from_their_personal_account(is_leaving):
    owner = UserFactory()
    admin = AccountMemberFactory(account=owner.account, role=Role.ADMIN).user

    response = remove_member(owner if is_leaving else admin, owner.account, owner)

    assert response.json()["code"] == "personal_account"


def test_last_admin_cannot_leave_an_account_with_other_members():
    account = Account.objects.create(name="Studio", owner=UserFactory())
    AccountMemberFactory(account=account, user=account.owner, role=Role.ADMIN)
    AccountMemberFactory(account=account)

    assert remove_member(account.owner, account, account.owner).json()["code"] == "last_admin"


def test_account_is_transferred_to_another_admin_when_its_owner_leaves():
    account = Account.objects.create(name="Studio", owner=UserFactory())
    AccountMemberFactory(account=account, user=account.owner, role=Role.ADMIN)
    AccountMemberFactory(account=account)
    admin = AccountMemberFactory(account=account, role=Role.ADMIN).user

    remove_member(account.owner, account, account.owner)

    assert Account.objects.get(id=account.id).owner == admin


def test_account_is_deleted_when_its_only_member_leaves():
    user = UserFactory()
    account = Account.objects.create(name="Studio", owner=user)
    AccountMemberFactory(account=account, user=user, role=Role.ADMIN)
    GrantFactory(session=SessionFactory(owner=user, account=account), account=account)

    remove_member(user, account, user)

    assert not Account.objects.filter(id=account.id).exists()
    assert user.account.sessions.count() == 1


def test_statement_count_does_not_grow_with_the_members():
    session = SessionFactory()
    account = session.account
    GrantFactory(session=session, account=account)
    first_member, second_member = (AccountMemberFactory(account=account).user for _ in range(2))
    small = remove_member(session.owner, account, first_member)
    users = [User(email=f"{uuid4()}@example.com", account=account) for _ in range(500)]
    User.objects.bulk_create(users)
    AccountMember.objects.bulk_create(AccountMember(account=account, user=user) for user in users)

    large = remove_member(session.owner, account, second_member)

    assert account.members.count() == 501
    assert_constant_statement_count(small.statements, large.statements)


@pytest.mark.django_db(transaction=True)
def test_grant_concurrent_with_a_removal_gives_no_access():
    session = SessionFactory()
    member = AccountMemberFactory(account=session.account).user
    client = create_client(session.owner)
    body = {"targetType": "user", "targetId": str(member.id), "level": "edit"}

    run_concurrently(
        lambda: remove_member(session.owner, session.account, member),
        lambda: client.post(f"/sessions/{session.id}/grants", body),
    )

    assert member.id not in get_levels(session.id)
