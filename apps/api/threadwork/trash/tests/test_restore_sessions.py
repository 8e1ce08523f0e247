import pytest

from testing.assertions import assert_constant_statement_count
from testing.clients import create_client
from testing.factories import (
    AccountMemberFactory,
    FileItemFactory,
    GrantFactory,
    SessionFactory,
    TaskFactory,
    UserFactory,
    create_participant,
)
from threadwork.sessions.models import Level, Session
from threadwork.trash.tests.helpers import (
    delete_row,
    fetch_row,
    list_trash,
    restore_row,
    update_session,
)

pytestmark = pytest.mark.django_db


def remove_member(account, user):
    response = create_client(account.owner).delete(f"/accounts/{account.id}/members/{user.id}")
    assert response.status_code == 204


def create_member_session():
    """A session whose owner is an ordinary member of someone else's account."""
    account = UserFactory().account
    return SessionFactory(account=account, owner=AccountMemberFactory(account=account).user)


def test_session_returns_with_its_content_for_everyone_with_access(events):
    task = TaskFactory()
    reader = create_participant(task.session, Level.READ)
    delete_row(task.session)

    restore_row(task.session)

    assert fetch_row(task, reader).status_code == 200
    [update] = events.list_payloads(reader, "session:update")
    assert update["revision"] == fetch_row(task.session).json()["revision"]


def test_only_the_owner_can_restore_a_session():
    session = SessionFactory()
    editor = create_participant(session)
    delete_row(session)

    assert restore_row(session, editor).status_code == 404


def test_repeated_restore_succeeds():
    session = SessionFactory()
    delete_row(session)
    first = restore_row(session)

    assert restore_row(session).json() == first.json()


def test_archived_session_returns_archived():
    session = SessionFactory()
    update_session(session, archived=True)
    delete_row(session)

    restore_row(session)

    assert fetch_row(session).json()["archived"] is True


def test_member_who_was_removed_meanwhile_has_no_access_and_no_task():
    session = SessionFactory()
    member = create_participant(session)
    task = TaskFactory(session=session, assignee=member)
    delete_row(session)
    remove_member(session.account, member)

    restore_row(session)

    assert fetch_row(session, member).status_code == 404
    assert fetch_row(task).json()["assigneeId"] is None


def test_shared_session_of_a_removed_owner_passes_to_the_member_with_the_highest_level():
    session = create_member_session()
    create_participant(session, Level.READ)
    editor = create_participant(session, Level.EDIT)
    delete_row(session)

    remove_member(session.account, session.owner)

    assert list_trash(session.owner) == []
    assert restore_row(session, editor).status_code == 200
    assert fetch_row(session, session.owner).status_code == 404


def test_session_of_a_removed_owner_follows_an_outsider_when_no_member_has_access():
    session = create_member_session()
    outsider = GrantFactory(session=session, user=UserFactory()).user
    delete_row(session)

    remove_member(session.account, session.owner)

    stored = Session.with_trash.get()
    assert (stored.owner, stored.account) == (outsider, outsider.account)


def test_private_session_of_a_removed_owner_moves_to_their_personal_account():
    session = create_member_session()
    delete_row(session)
    remove_member(session.account, session.owner)

    restore_row(session)

    assert fetch_row(session).json()["accountId"] == str(session.owner.account_id)


def test_statement_count_does_not_grow_with_the_content():
    def delete_and_restore_session(file_count):
        session = SessionFactory()
        FileItemFactory.create_batch(file_count, session=session)
        return delete_row(session).statements + restore_row(session).statements

    assert_constant_statement_count(delete_and_restore_session(0), delete_and_restore_session(4))
    assert Session.objects.count() == 2
