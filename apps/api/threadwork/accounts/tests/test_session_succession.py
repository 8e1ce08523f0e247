import pytest

from testing.clients import create_client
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
from threadwork.sessions.access import get_levels
from threadwork.sessions.models import Level

pytestmark = pytest.mark.django_db


def create_member_session():
    """A session in another user's account, where its owner has the member role."""
    account = UserFactory().account
    return SessionFactory(owner=AccountMemberFactory(account=account).user, account=account)


def remove_owner(session):
    create_client(session.owner).delete(
        f"/accounts/{session.account_id}/members/{session.owner_id}"
    )
    session.refresh_from_db()


def test_private_session_moves_to_the_personal_account():
    session = create_member_session()
    owner = session.owner

    remove_owner(session)

    assert (session.owner, session.account) == (owner, owner.account)


def test_moved_session_loses_the_labels_of_the_previous_account():
    session = create_member_session()
    session.session_labels.create(label=LabelFactory(account=session.account))

    remove_owner(session)

    assert not session.session_labels.exists()


def test_no_user_gains_access_to_a_moved_session():
    session = create_member_session()
    team = TeamFactory(account=session.account)
    GrantFactory(session=session, team=team)
    AccountMemberFactory(account=session.owner.account)

    remove_owner(session)
    TeamMemberFactory(team=team, user=team.account.owner)

    assert get_levels(session.id) == {session.owner_id: Level.OWNER}


def test_shared_session_is_transferred_to_the_earliest_participant_with_the_highest_level():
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


def test_successor_order_dates_team_access_from_joining_the_team():
    session = create_member_session()
    team = TeamFactory(account=session.account)
    GrantFactory(session=session, team=team)
    editor = create_participant(session)
    TeamMemberFactory(team=team, user=session.account.owner)

    remove_owner(session)

    assert session.owner == editor


def test_session_shared_with_the_account_is_transferred_to_its_earliest_member():
    session = create_member_session()
    AccountMemberFactory(account=session.account)
    GrantFactory(session=session, account=session.account)

    remove_owner(session)

    assert session.owner == session.account.owner


def test_archived_session_is_transferred():
    session = create_member_session()
    editor = create_participant(session)
    session.archived = True
    session.save()

    remove_owner(session)

    assert session.owner == editor


def test_new_owner_replaces_the_previous_owner_as_approver():
    session = create_member_session()
    editor = create_participant(session)
    task = TaskFactory(session=session, needs_approval=True, approver=session.owner)

    remove_owner(session)

    task.refresh_from_db()
    assert task.approver == editor


def test_member_at_a_lower_level_precedes_a_non_member():
    session = create_member_session()
    account = session.account
    GrantFactory(session=session, user=UserFactory(), level=Level.EDIT)
    GrantFactory(session=session, account=account, level=Level.READ)

    remove_owner(session)

    assert (session.owner, session.account) == (account.owner, account)


def test_session_that_no_member_can_reach_moves_to_the_account_of_its_successor():
    session, non_member = create_member_session(), UserFactory()
    GrantFactory(session=session, user=non_member, level=Level.EDIT)

    remove_owner(session)

    assert session.account == non_member.account


def test_session_that_moves_to_its_successors_account_keeps_the_same_participants():
    session, editor, commenter = create_member_session(), UserFactory(), UserFactory()
    GrantFactory(session=session, user=commenter, level=Level.COMMENT)
    GrantFactory(session=session, user=editor, level=Level.EDIT)

    remove_owner(session)

    assert get_levels(session.id) == {editor.id: Level.OWNER, commenter.id: Level.COMMENT}
