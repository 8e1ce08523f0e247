from uuid import uuid4

import pytest

from testing.assertions import assert_constant_statement_count
from testing.clients import create_client
from testing.concurrency import run_concurrently
from testing.factories import (
    AccountMemberFactory,
    GrantFactory,
    LabelFactory,
    SessionFactory,
    TaskFactory,
    TeamFactory,
    TeamMemberFactory,
    UserFactory,
    create_participant,
)
from threadwork.accounts.models import Account, AccountMember, Role, User
from threadwork.sessions.access import get_levels
from threadwork.sessions.models import Level

pytestmark = pytest.mark.django_db


def remove_member(actor, account, user):
    return create_client(actor).delete(f"/accounts/{account.id}/members/{user.id}")


def create_member_session():
    """A session whose owner is a plain member of another user's account."""
    account = UserFactory().account
    return SessionFactory(owner=AccountMemberFactory(account=account).user, account=account)


def remove_owner(session):
    remove_member(session.owner, session.account, session.owner)
    session.refresh_from_db()


def test_leaving_ends_team_memberships_and_grants_in_that_account_only():
    session, other_session = SessionFactory(), SessionFactory()
    member = create_participant(session)
    TeamMemberFactory(team=TeamFactory(account=session.account), user=member)
    other_grant = GrantFactory(session=other_session, user=member)

    remove_member(member, session.account, member)

    assert (list(member.grants.all()), member.team_memberships.count()) == ([other_grant], 0)


def test_removal_makes_the_personal_account_current():
    admin, member = UserFactory(), UserFactory()
    client = create_client(member)
    client.post("/accounts/join", {"inviteCode": admin.account.invite_code})

    remove_member(admin, admin.account, member)

    assert client.get("/me").json()["accountId"] == str(member.account_id)


@pytest.mark.parametrize(("is_leaving", "is_rotated"), [(True, False), (False, True)])
def test_only_removal_rotates_the_invite_code(is_leaving, is_rotated):
    admin = UserFactory()
    account, member = admin.account, AccountMemberFactory(account=admin.account).user

    remove_member(member if is_leaving else admin, account, member)

    assert (Account.objects.get(id=account.id).invite_code != account.invite_code) == is_rotated


def test_removed_member_loses_sessions_and_tasks_at_once(events):
    session = SessionFactory()
    member = create_participant(session)
    task = TaskFactory(session=session, assignee=member)

    remove_member(session.owner, session.account, member)

    task.refresh_from_db()
    assert task.assignee is None
    assert events.list_payloads(member, "session:delete")[0]["reason"] == "access_lost"


@pytest.mark.parametrize("is_leaving", [True, False])
def test_nobody_leaves_their_personal_account(is_leaving):
    owner = UserFactory()
    admin = AccountMemberFactory(account=owner.account, role=Role.ADMIN).user

    response = remove_member(owner if is_leaving else admin, owner.account, owner)

    assert response.json()["code"] == "personal_account"


def test_last_admin_cannot_leave_other_members_behind():
    account = Account.objects.create(name="Studio", owner=UserFactory())
    AccountMemberFactory(account=account, user=account.owner, role=Role.ADMIN)
    AccountMemberFactory(account=account)

    assert remove_member(account.owner, account, account.owner).json()["code"] == "last_admin"


def test_account_passes_to_another_admin_when_its_owner_leaves():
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


def test_private_session_moves_to_the_personal_account_without_its_labels():
    session = create_member_session()
    owner = session.owner
    session.session_labels.create(label=LabelFactory(account=session.account))

    remove_owner(session)

    assert (session.owner, session.account) == (owner, owner.account)
    assert not session.session_labels.exists()


def test_nobody_gains_access_to_a_moved_session():
    session = create_member_session()
    team = TeamFactory(account=session.account)
    GrantFactory(session=session, team=team)
    AccountMemberFactory(account=session.owner.account)

    remove_owner(session)
    TeamMemberFactory(team=team, user=team.account.owner)

    assert get_levels(session.id) == {session.owner_id: Level.OWNER}


def test_shared_session_passes_to_the_longest_standing_person_with_the_highest_level():
    session = create_member_session()
    reader, first_editor, second_editor = (
        create_participant(session, level) for level in (Level.READ, Level.EDIT, Level.EDIT)
    )

    remove_owner(session)

    assert get_levels(session.id) == {
        reader.id: Level.READ,
        first_editor.id: Level.OWNER,
        second_editor.id: Level.EDIT,
    }


def test_access_through_a_team_counts_from_joining_the_team():
    session = create_member_session()
    team = TeamFactory(account=session.account)
    GrantFactory(session=session, team=team)
    editor = create_participant(session)
    TeamMemberFactory(team=team, user=session.account.owner)

    remove_owner(session)

    assert session.owner == editor


def test_session_shared_with_the_account_passes_to_its_longest_standing_member():
    session = create_member_session()
    AccountMemberFactory(account=session.account)
    GrantFactory(session=session, account=session.account)

    remove_owner(session)

    assert session.owner == session.account.owner


def test_archived_session_also_passes_on():
    session = create_member_session()
    editor = create_participant(session)
    session.archived = True
    session.save()

    remove_owner(session)

    assert session.owner == editor


def test_approvals_of_the_previous_owner_pass_to_the_new_one():
    session = create_member_session()
    editor = create_participant(session)
    task = TaskFactory(session=session, needs_approval=True, approver=session.owner)

    remove_owner(session)

    task.refresh_from_db()
    assert task.approver == editor


def test_successor_outside_the_account_takes_the_session_along_with_the_same_people():
    session, outsider = create_member_session(), UserFactory()
    admin = session.account.owner
    GrantFactory(session=session, user=admin, level=Level.READ)
    GrantFactory(session=session, account=session.account, level=Level.COMMENT)
    GrantFactory(session=session, user=outsider, level=Level.EDIT)

    remove_owner(session)
    AccountMemberFactory(account=admin.account)

    assert session.account == outsider.account
    assert get_levels(session.id) == {outsider.id: Level.OWNER, admin.id: Level.COMMENT}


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
def test_grant_created_during_a_removal_does_not_survive_it():
    session = SessionFactory()
    client, member = (
        create_client(session.owner),
        AccountMemberFactory(account=session.account).user,
    )
    grant = {"targetType": "user", "targetId": str(member.id), "level": "edit"}

    run_concurrently(
        lambda: remove_member(session.owner, session.account, member),
        lambda: client.post(f"/sessions/{session.id}/grants", grant),
    )

    assert member.id not in get_levels(session.id)
