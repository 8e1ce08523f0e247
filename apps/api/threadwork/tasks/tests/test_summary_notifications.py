import pytest

from testing.clients import create_client
from testing.factories import GrantFactory, SessionFactory, TaskFactory, create_participant
from threadwork.notifications.models import Notification, SessionPreference
from threadwork.notifications.tests.helpers import list_entries, list_headlines
from threadwork.tasks.tests.helpers import delete_tasks, restore_tasks, update_tasks

pytestmark = pytest.mark.django_db


@pytest.fixture
def session():
    return SessionFactory(owner__display_name="Ana")


@pytest.fixture
def user(session):
    return create_participant(session)


def create_tasks_in_two_sessions(session, user, **fields):
    other_session = SessionFactory(owner=session.owner)
    GrantFactory(session=other_session, user=user)
    return [
        TaskFactory(session=session, title="Copy", **fields),
        *TaskFactory.create_batch(2, session=other_session, **fields),
    ]


def test_assignment_across_sessions_is_one_summary(session, user):
    update_tasks(session.owner, create_tasks_in_two_sessions(session, user), assigneeId=user.id)

    assert list_headlines(user) == ["Ana assigned you 3 tasks"]
    assert list_entries(user)[0]["preview"] == "Copy and 2 more"


@pytest.mark.parametrize(("task_count", "expected"), [(1, False), (2, True)])
def test_feed_entry_is_a_summary_only_for_several_tasks(session, user, task_count, expected):
    tasks = TaskFactory.create_batch(task_count, session=session)

    update_tasks(session.owner, tasks, assigneeId=user.id)

    assert list_entries(user)[0]["isSummary"] is expected


@pytest.mark.parametrize(
    ("fields", "expected"),
    [
        ({"status": "completed"}, "Ana completed 3 tasks"),
        ({"dueAt": "2027-03-12T09:00:00Z"}, "Ana rescheduled 3 tasks"),
    ],
)
def test_follower_gets_one_summary_of_a_change(session, user, fields, expected):
    tasks = create_tasks_in_two_sessions(session, user, assignee=user)

    update_tasks(session.owner, tasks, **fields)

    assert list_headlines(user) == [expected]


def test_user_gets_only_the_most_specific_summary(session, user):
    tasks = TaskFactory.create_batch(2, session=session, needs_approval=True, approver=user)

    update_tasks(session.owner, tasks, assigneeId=user.id, status="pending")

    assert list_headlines(user) == ["Ana asked you to approve 2 tasks"]


def test_undone_assignment_withdraws_its_summary(session, user):
    tasks = create_tasks_in_two_sessions(session, user)
    update_tasks(session.owner, tasks, assigneeId=user.id)

    update_tasks(session.owner, tasks, assigneeId=None)

    assert list_entries(user) == []


def test_summary_keeps_the_tasks_for_which_it_is_still_true(session, user):
    tasks = create_tasks_in_two_sessions(session, user)
    update_tasks(session.owner, tasks, assigneeId=user.id)

    create_client(session.owner).patch(f"/tasks/{tasks[0].id}", {"assigneeId": None})

    [entry] = list_entries(user)
    assert list_headlines(user) == ["Ana assigned you 2 tasks"]
    assert (entry["refId"], entry["sessionId"]) == (str(tasks[1].id), str(tasks[1].session_id))


def test_muted_session_does_not_silence_the_summary_of_others(session, user):
    SessionPreference.objects.create(session=session, user=user, notify="none")

    update_tasks(session.owner, create_tasks_in_two_sessions(session, user), assigneeId=user.id)

    assert Notification.objects.get().should_push


def test_deletion_summary_lasts_until_the_restore(session, user):
    tasks = create_tasks_in_two_sessions(session, user, assignee=user)

    delete_tasks(session.owner, tasks)
    headlines_after_deletion = list_headlines(user)
    restore_tasks(session.owner, tasks)

    assert (headlines_after_deletion, list_headlines(user)) == (["Ana deleted 3 tasks"], [])


def test_restore_brings_back_the_restored_part_of_an_unread_summary(session, user):
    tasks = create_tasks_in_two_sessions(session, user)
    update_tasks(session.owner, tasks, assigneeId=user.id)
    delete_tasks(session.owner, tasks)

    restore_tasks(session.owner, tasks[1:])

    assert sorted(list_headlines(user)) == ["Ana assigned you 2 tasks", "Ana deleted a task"]
