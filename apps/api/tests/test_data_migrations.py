"""The SQL of data migrations, run on rows in the state that version 1 left them in."""

from importlib import import_module

import pytest
from django.db import connection

from testing.clients import create_client
from testing.factories import (
    FileItemFactory,
    MessageFactory,
    SessionFactory,
    TaskFactory,
    create_participant,
)
from threadwork.accounts.models import User
from threadwork.notifications.models import Notification
from threadwork.sessions.models import AccessRequest, Level, Session
from threadwork.tasks.deletion import delete_task
from threadwork.tasks.followers import list_follower_ids
from threadwork.tasks.models import Task

pytestmark = pytest.mark.django_db


def run_migration(app, name):
    [operation] = import_module(f"threadwork.{app}.migrations.{name}").Migration.operations
    with connection.cursor() as cursor:
        cursor.execute(operation.sql)


def test_outdated_messages_and_their_replies_sync_with_the_current_text():
    session = SessionFactory()
    task = TaskFactory(session=session, title="Old")
    MessageFactory(session=session, body="Reply", reply_to=task.message)
    MessageFactory(session=session, kind="system", body="is now the owner of this session")
    FileItemFactory(session=session)
    Task.objects.update(title="New")

    run_migration("chat", "0003_update_outdated_bodies")

    path = f"/sessions/{session.id}/changes?afterRevision={session.revision}"
    messages = create_client(session.owner).get(path).json()["messages"]
    assert {row["body"] for row in messages} == {"New", "Reply", "became the owner of this session"}


def test_mentions_after_the_read_marker_become_unread_mentions():
    session = SessionFactory()
    user = create_participant(session)
    MessageFactory.create_batch(2, session=session, mentions=[user.id])
    MessageFactory(session=session, author=user, mentions=[user.id])
    session.read_markers.create(user=user, sequence=1)

    run_migration("chat", "0005_create_unread_mentions")

    summary = create_client(user).get(f"/sessions/{session.id}").json()
    assert summary["unreadMentionSequences"] == [2]


def test_only_the_newest_shared_notification_takes_the_current_level():
    session = SessionFactory()
    user = create_participant(session, Level.COMMENT)
    for _ in range(2):
        Notification.objects.create(user=user, session=session, kind="shared")

    run_migration("notifications", "0002_store_shared_levels")

    outcomes = Notification.objects.order_by("created_at").values_list("outcome", flat=True)
    assert list(outcomes) == ["", "comment"]


def test_decision_is_copied_from_its_notification():
    task = TaskFactory(needs_approval=True, approval="approved")
    notification = Notification.objects.create(
        user=task.creator,
        session=task.session,
        actor=create_participant(task.session),
        kind="approval_decided",
        outcome="approved",
        ref_kind="task",
        ref_id=task.id,
    )

    run_migration("tasks", "0003_copy_approval_decisions")

    task.refresh_from_db()
    assert task.approval_decider == notification.actor
    assert task.approval_decided_at == notification.created_at


def test_rows_that_survived_the_deletion_of_their_user_are_erased():
    session = SessionFactory()
    deleted_user, other_user = create_participant(session), create_participant(session)
    for user in (deleted_user, other_user):
        body = {"level": "edit"}
        user.grants.update(level=Level.READ)
        create_client(user).post(f"/sessions/{session.id}/access-requests", body)
    User.objects.filter(id=deleted_user.id).update(email=None, account=None, is_active=False)

    run_migration("sessions", "0009_erase_rows_of_deleted_users")

    assert session.grants.get().user == other_user
    assert AccessRequest.objects.get().user == other_user
    assert session.owner.notifications.get().actor == other_user


def test_authors_in_a_discussion_follow_its_task():
    task = TaskFactory()
    session = task.session
    commenter, replier, bystander = (create_participant(session) for _ in range(3))
    comment = MessageFactory(session=session, author=commenter, reply_to=task.message)
    MessageFactory.create_batch(2, session=session, author=replier, reply_to=comment)
    MessageFactory(session=session, author=bystander)

    run_migration("tasks", "0006_follow_commented_tasks")

    assert list_follower_ids([task]) == {task.creator_id, commenter.id, replier.id}


def test_nested_replies_and_attachments_of_existing_tasks_are_counted():
    task = TaskFactory()
    reply = MessageFactory(session=task.session, reply_to=task.message)
    MessageFactory(session=task.session, reply_to=reply, deleted=True, body="")
    file = FileItemFactory(session=task.session)
    file.message.reply_to = reply
    file.message.save()

    run_migration("tasks", "0009_count_discussions")

    task.refresh_from_db()
    assert (task.reply_count, task.attachment_count) == (2, 1)


def test_tasks_outside_the_trash_are_counted_for_their_session():
    session = SessionFactory()
    TaskFactory(session=session)
    TaskFactory(session=session, status="completed")
    delete_task(user=session.owner, task_id=TaskFactory(session=session, status="completed").id)
    Session.objects.update(task_count=0, completed_task_count=0)

    run_migration("sessions", "0012_count_tasks")

    session.refresh_from_db()
    assert (session.task_count, session.completed_task_count) == (2, 1)


def test_people_of_existing_sessions_are_counted():
    session = SessionFactory()
    create_participant(session)

    run_migration("sessions", "0014_count_people")

    session.refresh_from_db()
    assert session.people_count == 2
