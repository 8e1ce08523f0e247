import pytest

from testing.clients import create_client
from testing.factories import (
    AccountMemberFactory,
    GrantFactory,
    SessionFactory,
    TaskFactory,
    TeamFactory,
    TeamMemberFactory,
    create_participant,
)
from threadwork.sessions.models import AccessRequest, Level, Session
from threadwork.sessions.writes import lock_sessions
from threadwork.sharing.access_changes import apply_access_change

pytestmark = pytest.mark.django_db


def delete_direct_grant(session, user):
    create_client(session.owner).delete(f"/grants/{user.grants.get().id}")


def share_with_account(session, level):
    body = {"targetType": "account", "targetId": session.account_id, "level": level}
    create_client(session.owner).post(f"/sessions/{session.id}/grants", body)


def change_status(session):
    create_client(session.owner).patch(f"/sessions/{session.id}", {"status": "done"})


def test_deleting_the_last_grant_publishes_session_delete(events):
    session = SessionFactory()
    user = create_participant(session)

    delete_direct_grant(session, user)

    assert events.list_payloads(user, "session:delete") == [
        {"sessionId": str(session.id), "reason": "access_lost"}
    ]


def test_deleting_the_last_grant_closes_the_session_room(events):
    session = SessionFactory()
    user = create_participant(session)

    delete_direct_grant(session, user)

    assert events.closed_rooms == [f"session:{session.id}"]


def test_no_content_is_published_after_the_last_grant_is_deleted(events):
    session = SessionFactory()
    user = create_participant(session)
    delete_direct_grant(session, user)

    change_status(session)

    assert events.list_names(user) == ["session:delete", "notification:update"]


def test_remaining_grant_keeps_access(events):
    session = SessionFactory()
    user = create_participant(session)
    GrantFactory(session=session, account=session.account, level=Level.READ)

    delete_direct_grant(session, user)

    assert events.list_names(user) == ["session:update"]


def test_lost_access_removes_only_that_users_notifications():
    session = SessionFactory()
    removed_user, other_user = create_participant(session), create_participant(session)
    change_status(session)

    delete_direct_grant(session, removed_user)

    assert (removed_user.notifications.count(), other_user.notifications.count()) == (0, 1)


def test_lost_access_unassigns_tasks():
    session = SessionFactory()
    user = create_participant(session)
    task = TaskFactory(session=session, assignee=user)

    delete_direct_grant(session, user)

    task.refresh_from_db()
    assert task.assignee is None


def test_approver_lowered_to_read_is_replaced_by_the_owner():
    session = SessionFactory()
    user = create_participant(session)
    task = TaskFactory(session=session, needs_approval=True, approver=user)

    create_client(session.owner).patch(f"/grants/{user.grants.get().id}", {"level": "read"})

    task.refresh_from_db()
    assert task.approver == session.owner


def test_former_member_of_the_only_granted_team_gets_no_status_notification():
    session = SessionFactory()
    user = AccountMemberFactory(account=session.account).user
    membership = TeamMemberFactory(team=TeamFactory(account=session.account), user=user)
    GrantFactory(session=session, team=membership.team)
    with lock_sessions(Session.objects.filter(id=session.id)) as [write]:
        membership.delete()
        apply_access_change(write)

    change_status(session)

    assert user.notifications.count() == 0


def test_only_users_who_gained_access_are_notified():
    session = SessionFactory()
    participant = create_participant(session, Level.READ)
    member = AccountMemberFactory(account=session.account).user

    share_with_account(session, "edit")

    assert [notification.kind for notification in member.notifications.all()] == ["shared"]
    assert participant.notifications.count() == 0


@pytest.mark.parametrize(
    ("granted_level", "expected_state"),
    [("read", "pending"), ("comment", "approved"), ("edit", "approved")],
)
def test_grant_approves_a_request_that_it_satisfies(granted_level, expected_state):
    session = SessionFactory()
    member = AccountMemberFactory(account=session.account).user
    AccessRequest.objects.create(session=session, user=member, level=Level.COMMENT)

    share_with_account(session, granted_level)

    assert member.access_requests.get().state == expected_state
