import pytest

from testing.assertions import assert_constant_statement_count
from testing.clients import create_client
from testing.concurrency import run_concurrently
from testing.factories import (
    GrantFactory,
    MessageFactory,
    SectionFactory,
    SessionFactory,
    TaskFactory,
    create_participant,
)
from testing.responses import fetch_changes
from threadwork.files.tests.helpers import post_upload
from threadwork.notifications.tests.helpers import list_entries
from threadwork.sessions.models import Level, Session
from threadwork.tasks import moves
from threadwork.tasks.models import Task
from threadwork.tasks.services import update_task
from threadwork.tasks.tests.helpers import (
    add_subtasks,
    delete_tasks,
    list_activity,
    move_tasks,
    post_reply,
    update_tasks,
)
from threadwork.trash.tests.helpers import delete_row, erase_row

pytestmark = pytest.mark.django_db


@pytest.fixture
def source():
    return SessionFactory()


@pytest.fixture
def target(source):
    return SessionFactory(owner=source.owner)


@pytest.fixture
def task(source):
    return TaskFactory(session=source, title="Pricing")


def move_task(task, target, **fields):
    """As the task's creator. Returns the task's payload."""
    return move_tasks(task.creator, [task], target, **fields).json()["tasks"][0]


def list_ids(rows):
    return {row["id"] for row in rows}


def test_task_and_subtasks_sync_as_deleted_in_the_source(task, source, target):
    checklist = add_subtasks(task, "Copy")

    move_task(task, target)

    changes = fetch_changes(source, checklist["revision"])
    assert list_ids(changes["deletions"]) == {str(task.id), checklist["id"]}
    assert changes["tasks"] == changes["checklists"] == []


def test_task_arrives_with_its_subtasks_and_a_card(task, target):
    items = add_subtasks(task, "Copy", done=True)["items"]

    moved = move_task(task, target)

    changes = fetch_changes(target)
    [checklist], [card] = changes["checklists"], changes["messages"]
    assert changes["tasks"] == [moved]
    assert (checklist["items"], checklist["messageId"]) == (items, card["id"])
    assert (card["id"], card["refId"]) == (moved["messageId"], str(task.id))


def test_source_chat_says_that_the_task_moved_but_not_where(task, source, target):
    move_task(task, target)

    page = create_client(source.owner).get(f"/sessions/{source.id}/messages").json()
    assert [(row["kind"], row["body"]) for row in page["results"]] == [
        ("system", "moved “Pricing” to another session"),
        ("system", "posted the task “Pricing”, which moved to another session"),
    ]
    assert page["tasks"] == []


def test_discussion_and_attachments_stay_behind(task, source, target):
    post_upload(source, replyToId=post_reply(source, task.message_id))

    moved = move_task(task, target)

    client = create_client(task.creator)
    assert (moved["replyCount"], moved["attachmentCount"]) == (0, 0)
    assert client.get(f"/tasks/{task.id}/discussion").json()["results"] == []
    assert client.get(f"/tasks/{task.id}/attachments").json()["results"] == []


def test_activity_stays_behind(task, source, target):
    update_tasks(task.creator, [task], sectionId=SectionFactory(session=source).id)

    move_task(task, target)

    assert list_activity(task) == ["moved"]


def test_task_that_returns_gets_back_what_it_left(source, target):
    body = {"title": "Pricing", "sourceMessageId": MessageFactory(session=source).id}
    created = create_client(source.owner).post(f"/sessions/{source.id}/tasks", body).json()
    task = Task.objects.get()
    post_upload(source, replyToId=task.message_id)
    move_task(task, target)

    returned = move_task(task, source)

    changes = fetch_changes(source)
    [card] = [row for row in changes["messages"] if row["kind"] == "task_card"]
    assert (card["id"], card["body"]) == (created["messageId"], "Pricing")
    assert (returned["sourceMessageId"], returned["attachmentCount"]) == (
        created["sourceMessageId"],
        1,
    )
    assert (changes["deletions"], list_activity(task)) == ([], ["created", "moved"])


def test_every_earlier_session_keeps_its_deletion(task, source, target):
    move_task(task, target)
    move_task(task, SessionFactory(owner=source.owner))
    delete_tasks(task.creator, [task])

    deletions = [list_ids(fetch_changes(row)["deletions"]) for row in (source, target)]

    assert deletions == [{str(task.id)}] * 2


def test_retry_has_the_same_response(task, target):
    responses = [move_tasks(task.creator, [task], target).json() for _ in range(2)]

    assert responses[0] == responses[1]
    assert list_ids(responses[1]["deletions"]) == {str(task.id)}


def test_response_names_no_earlier_session_that_the_caller_cannot_reach(task, target):
    move_task(task, target)

    assert move_tasks(create_participant(target), [task], target).json()["deletions"] == []


def test_task_takes_the_section_of_the_same_name(source, target):
    task = TaskFactory(session=source, section=SectionFactory(session=source, name="Press"))
    expected = SectionFactory(session=target, name="press")

    assert move_task(task, target)["sectionId"] == str(expected.id)


def test_section_and_assignee_that_the_target_lacks_are_cleared(source, target):
    fields = {"section": SectionFactory(session=source), "assignee": create_participant(source)}

    moved = move_task(TaskFactory(session=source, **fields), target)

    assert (moved["sectionId"], moved["assigneeId"]) == (None, None)


def test_undo_sets_the_section_and_assignee_again(task, source, target):
    fields = {
        "sectionId": str(SectionFactory(session=source).id),
        "assigneeId": str(create_participant(source).id),
    }
    move_task(task, target)

    assert move_task(task, source, **fields).items() >= fields.items()


def test_owner_of_the_target_replaces_an_approver_without_access(source, target):
    task = TaskFactory(session=source, needs_approval=True, approver=create_participant(source))

    assert move_task(task, target)["approverId"] == str(target.owner_id)


def test_editor_cannot_replace_the_approver_by_a_move(source):
    task = TaskFactory(session=source, needs_approval=True, approver=source.owner)
    editor = create_participant(source)

    assert move_tasks(editor, [task], SessionFactory(owner=editor)).status_code == 403


def test_approval_does_not_outlast_the_attachments(task, source, target):
    post_upload(source, replyToId=task.message_id)
    Task.objects.update(needs_approval=True, approver=source.owner, approval="approved")

    assert move_task(task, target)["approval"] == "none"


def test_notification_follows_the_task(task, source, target):
    user = create_participant(source)
    GrantFactory(session=target, user=user)
    update_tasks(task.creator, [task], assigneeId=user.id)

    move_task(task, target)

    assert [entry["sessionId"] for entry in list_entries(user)] == [str(target.id)]


def test_user_without_access_to_the_target_keeps_no_notification(task, source, target):
    user = create_participant(source)
    update_tasks(task.creator, [task], assigneeId=user.id)
    user.notifications.update(read=True)

    move_task(task, target)

    assert not user.notifications.exists()


@pytest.mark.parametrize(("level", "expected_status"), [(None, 404), (Level.COMMENT, 403)])
def test_target_needs_edit(task, level, expected_status):
    target = SessionFactory()
    if level:
        GrantFactory(session=target, user=task.creator, level=level)

    assert move_tasks(task.creator, [task], target).status_code == expected_status


@pytest.mark.parametrize("fields", [{"type": "chat"}, {"archived": True}])
def test_target_must_be_full_and_unarchived(task, source, fields):
    move_tasks(task.creator, [task], SessionFactory(owner=source.owner, **fields))

    assert Task.objects.get().session == source


@pytest.mark.django_db(transaction=True)
def test_task_outlasts_the_erasure_of_its_earlier_session(task, source, target):
    add_subtasks(task, "Copy")
    move_task(task, target)

    delete_row(source)
    erase_row(source)

    assert list(Session.with_trash.all()) == [target]
    assert len(fetch_changes(target)["checklists"]) == 1


@pytest.mark.django_db(transaction=True)
def test_edit_during_a_move_applies_in_the_target(task, target):
    move = {"id": task.id, "session_id": target.id}

    run_concurrently(
        lambda: moves.move_tasks(user=task.creator, tasks=[move]),
        lambda: update_task(user=task.creator, task_id=task.id, title="Plans"),
    )

    assert [row["title"] for row in fetch_changes(target)["tasks"]] == ["Plans"]


def test_statement_count_is_constant(source, target):
    tasks = TaskFactory.create_batch(8, session=source)
    for task in tasks:
        add_subtasks(task, "Copy")

    small, large = (move_tasks(source.owner, group, target) for group in (tasks[:2], tasks[2:]))

    assert len(large.json()["checklists"]) == 6
    assert_constant_statement_count(small.statements, large.statements)
