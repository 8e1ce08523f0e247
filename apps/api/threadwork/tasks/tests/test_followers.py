import pytest

from testing.clients import create_client
from testing.factories import SessionFactory, TaskFactory, create_participant
from threadwork.notifications.tests.helpers import list_entries, list_kinds, list_texts, send_text
from threadwork.sessions.models import Level

pytestmark = pytest.mark.django_db


def create_task_and_user(level=Level.EDIT):
    session = SessionFactory(name="Launch", owner__display_name="Ana Silva")
    return TaskFactory(session=session, title="Copy"), create_participant(session, level)


def create_followed_task():
    task, user = create_task_and_user(Level.READ)
    create_client(user).put(f"/tasks/{task.id}/follow")
    return task, user


def is_following(user, task):
    return create_client(user).get(f"/tasks/{task.id}/follow").json()["isFollowing"]


def update_task(task, **fields):
    assert create_client(task.creator).patch(f"/tasks/{task.id}", fields).status_code == 200


def test_only_the_creator_follows_a_new_task():
    task, user = create_task_and_user()

    assert (is_following(task.creator, task), is_following(user, task)) == (True, False)


@pytest.mark.parametrize("field", ["assigneeId", "approverId"])
def test_new_role_makes_a_follower_even_after_unfollowing(field):
    task, user = create_task_and_user()
    create_client(user).delete(f"/tasks/{task.id}/follow")

    update_task(task, needsApproval=True, **{field: user.id})

    assert is_following(user, task)


def test_commenter_follows_the_task():
    task, user = create_task_and_user()

    send_text(task.session, user, replyToId=task.message_id)

    assert is_following(user, task)


def test_creator_who_unfollowed_is_not_notified_of_a_comment():
    task, user = create_task_and_user()
    create_client(task.creator).delete(f"/tasks/{task.id}/follow")

    send_text(task.session, user, replyToId=task.message_id)

    assert list_entries(task.creator) == []


def test_comment_names_the_task_and_the_session():
    task, follower = create_followed_task()

    send_text(task.session, body="Done?", replyToId=task.message_id)

    assert list_texts(follower) == [("Ana commented on Copy in Launch", "Done?")]


def test_follower_without_access_is_not_notified():
    task, follower = create_followed_task()
    follower.grants.all().delete()

    update_task(task, status="completed")

    assert not follower.notifications.exists()


def test_deletion_is_pushed_with_the_title():
    task, follower = create_followed_task()

    create_client(task.creator).delete(f"/tasks/{task.id}")

    assert list_texts(follower) == [("Ana deleted a task", "Copy · Launch")]
    assert [(row["refDeleted"], row["shouldPush"]) for row in list_entries(follower)] == [
        (True, True)
    ]


def test_reply_to_a_trashed_task_notifies_no_follower():
    task, follower = create_followed_task()
    create_client(task.creator).delete(f"/tasks/{task.id}")

    send_text(task.session, replyToId=task.message_id)

    assert list_kinds(follower) == ["task_changed"]


def test_restore_withdraws_the_deletion():
    task, follower = create_followed_task()
    create_client(task.creator).delete(f"/tasks/{task.id}")

    create_client(task.creator).post(f"/trash/{task.id}/restore")

    assert list_entries(follower) == []


def test_reopening_withdraws_the_completion():
    task, follower = create_followed_task()
    update_task(task, status="completed")

    update_task(task, status="wip")

    assert list_entries(follower) == []


def test_second_due_date_replaces_the_unread_entry():
    task, follower = create_followed_task()
    update_task(task, dueAt="2030-03-12T09:00:00Z")

    update_task(task, dueAt=None)

    assert list_texts(follower) == [("Ana rescheduled a task", "Copy · no due date · Launch")]


@pytest.mark.parametrize(
    ("fields", "expected_kinds"),
    [
        ({"assigneeId": None}, []),
        ({"status": "completed"}, ["task_changed"]),
        ({"status": "wip"}, ["assigned"]),
    ],
)
def test_assignment_is_withdrawn_once_untrue(fields, expected_kinds):
    task, user = create_task_and_user()
    update_task(task, assigneeId=user.id)

    update_task(task, **fields)

    assert list_kinds(user) == expected_kinds


def test_read_assignment_stays_after_reassignment():
    task, user = create_task_and_user()
    update_task(task, assigneeId=user.id)
    create_client(user).post("/notifications/read")

    update_task(task, assigneeId=None)

    assert list_kinds(user) == ["assigned"]


def test_approval_request_is_withdrawn_when_the_task_leaves_pending():
    task, user = create_task_and_user()
    update_task(task, needsApproval=True, approverId=user.id, status="pending")

    update_task(task, status="wip")

    assert list_entries(user) == []


def test_approval_request_is_withdrawn_from_an_approver_lowered_to_read():
    task, user = create_task_and_user()
    update_task(task, needsApproval=True, approverId=user.id, status="pending")

    create_client(task.creator).patch(f"/grants/{user.grants.get().id}", {"level": "read"})

    assert list_entries(user) == []


@pytest.mark.parametrize("kind", ["assigned", "approval_requested"])
def test_restore_brings_back_the_unread_entry(kind):
    task, user = create_task_and_user()
    approval = {"needsApproval": True, "approverId": user.id, "status": "pending"}
    update_task(task, **({"assigneeId": user.id} if kind == "assigned" else approval))
    create_client(task.creator).delete(f"/tasks/{task.id}")

    create_client(task.creator).post(f"/trash/{task.id}/restore")

    assert list_kinds(user) == [kind]
