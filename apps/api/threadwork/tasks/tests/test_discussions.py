import pytest

from testing.clients import create_client
from testing.factories import FolderFactory, MessageFactory, TaskFactory
from threadwork.files import folder_contents
from threadwork.files.tests.helpers import post_upload
from threadwork.tasks.tests.helpers import post_reply
from threadwork.trash.tests.helpers import delete_row, fetch_row, restore_row

pytestmark = pytest.mark.django_db


@pytest.fixture
def task():
    return TaskFactory()


@pytest.fixture
def client(task):
    return create_client(task.creator)


def attach_file(task, parent_id=None, **fields):
    return post_upload(task.session, replyToId=parent_id or task.message_id, **fields).json()


def fetch_count(task, name):
    return fetch_row(task).json()[name]


def list_ids(response):
    return [row["id"] for row in response.json()["results"]]


def test_discussion_pages_through_nested_replies_newest_first(task, client):
    first_id = post_reply(task.session, task.message_id)
    second_id = post_reply(task.session, first_id)
    third_id = post_reply(task.session, second_id)
    post_reply(task.session, MessageFactory(session=task.session).id)

    page = client.get(f"/tasks/{task.id}/discussion", {"limit": 2})
    next_page = client.get(f"/tasks/{task.id}/discussion", {"cursor": page.json()["nextCursor"]})

    assert (list_ids(page), list_ids(next_page)) == ([third_id, second_id], [first_id])


def test_reply_count_includes_nested_replies(task):
    post_reply(task.session, post_reply(task.session, task.message_id))

    assert fetch_count(task, "replyCount") == 2


def test_replies_below_a_deleted_reply_stay_counted(task, client):
    parent_id = post_reply(task.session, task.message_id)
    post_reply(task.session, parent_id)

    client.delete(f"/messages/{parent_id}")

    assert fetch_count(task, "replyCount") == 1


def test_reply_counts_for_every_task_that_it_descends_from(task, client):
    body = {"title": "Follow-up", "sourceMessageId": post_reply(task.session, task.message_id)}
    follow_up = client.post(f"/sessions/{task.session_id}/tasks", body).json()

    post_reply(task.session, follow_up["messageId"])

    tasks = client.get(f"/sessions/{task.session_id}/tasks").json()["results"]
    assert [row["replyCount"] for row in tasks] == [3, 1]


def test_attachments_are_the_files_anywhere_in_the_discussion(task, client):
    direct_file = attach_file(task)
    nested_file = attach_file(task, post_reply(task.session, task.message_id))
    post_upload(task.session)

    response = client.get(f"/tasks/{task.id}/attachments")

    assert list_ids(response) == [nested_file["id"], direct_file["id"]]
    assert fetch_count(task, "attachmentCount") == 2


@pytest.mark.parametrize("path", ["/files/{id}", "/messages/{messageId}"])
def test_deleting_a_file_or_its_message_removes_the_attachment(task, client, path):
    client.delete(path.format(**attach_file(task)))

    assert fetch_count(task, "attachmentCount") == 0
    assert list_ids(client.get(f"/tasks/{task.id}/attachments")) == []


def test_cancelled_upload_is_not_counted(task, client):
    file = attach_file(task)

    client.post(f"/sessions/{task.session_id}/cancellations", {"id": file["id"]})

    assert fetch_count(task, "attachmentCount") == 0


def test_restored_file_is_counted_again(task, client):
    file = attach_file(task)
    client.delete(f"/files/{file['id']}")

    client.post(f"/trash/{file['id']}/restore")

    assert fetch_count(task, "attachmentCount") == 1


@pytest.mark.parametrize("batch_size", [1, 100])
def test_count_follows_the_deletion_and_restore_of_a_folder(task, monkeypatch, batch_size):
    monkeypatch.setattr(folder_contents, "BATCH_SIZE", batch_size)
    folder = FolderFactory(session=task.session)
    attach_file(task, folderId=folder.id)
    attach_file(task, folderId=FolderFactory(session=task.session, parent=folder).id)

    delete_row(folder)
    count_after_deletion = fetch_count(task, "attachmentCount")
    restore_row(folder)

    assert (count_after_deletion, fetch_count(task, "attachmentCount")) == (0, 2)


def test_restored_task_counts_what_was_attached_meanwhile(task):
    delete_row(task)
    attach_file(task)

    restore_row(task)

    assert fetch_count(task, "attachmentCount") == 1
