import pytest

from testing.clients import run_commit_hooks
from testing.factories import (
    SessionFactory,
    TaskFactory,
    create_participant,
)
from threadwork.sessions.models import Grant, Level, Session
from threadwork.sessions.writes import lock_sessions
from threadwork.tasks.models import Task
from threadwork.tasks.unassignment import unassign_tasks

pytestmark = pytest.mark.django_db


def unassign_session_tasks(session):
    with run_commit_hooks(), lock_sessions(Session.objects.filter(id=session.id)) as [write]:
        unassign_tasks(write)


def test_commenter_remains_assignee_and_approver():
    session = SessionFactory()
    user = create_participant(session, Level.COMMENT)
    TaskFactory(session=session, assignee=user, approver=user, needs_approval=True)

    unassign_session_tasks(session)

    task = Task.objects.get()
    assert (task.assignee, task.approver) == (user, user)


def test_reader_remains_assignee_but_is_replaced_as_approver():
    session = SessionFactory()
    user = create_participant(session, Level.READ)
    TaskFactory(session=session, assignee=user, approver=user, needs_approval=True)

    unassign_session_tasks(session)

    task = Task.objects.get()
    assert (task.assignee, task.approver) == (user, session.owner)


def test_user_without_access_is_removed_as_assignee_and_approver():
    session = SessionFactory()
    user = create_participant(session)
    TaskFactory(session=session, assignee=user, approver=user, needs_approval=True)
    Grant.objects.filter(user=user).delete()

    unassign_session_tasks(session)

    task = Task.objects.get()
    assert (task.assignee, task.approver) == (None, session.owner)


def test_tasks_of_other_sessions_stay_assigned():
    session, other_session = SessionFactory(), SessionFactory()
    TaskFactory(session=other_session, assignee=other_session.owner)

    unassign_session_tasks(session)

    assert Task.objects.get().assignee == other_session.owner
