from datetime import timedelta
from uuid import uuid4

import pytest

from testing.clients import create_client
from testing.concurrency import run_concurrently
from testing.factories import FolderFactory, SessionFactory, TaskFactory, create_participant
from threadwork.chat.jobs import delete_expired_cancellations
from threadwork.chat.models import Cancellation, Message
from threadwork.files.models import FileItem
from threadwork.files.tests.helpers import list_stored_paths, post_upload
from threadwork.sessions.models import Session

pytestmark = pytest.mark.django_db


def post_message(session, *, user=None, **fields):
    client = create_client(user or session.owner)
    return client.post(f"/sessions/{session.id}/messages", {"body": "Hello", **fields})


def post_cancellation(session, item_id, *, user=None):
    client = create_client(user or session.owner)
    return client.post(f"/sessions/{session.id}/cancellations", {"id": item_id})


def count_posted_messages():
    return Message.objects.filter(deleted=False).count()


each_item_kind = pytest.mark.parametrize("post_item", [post_message, post_upload])


@each_item_kind
def test_request_that_arrives_after_its_cancellation_posts_nothing(post_item):
    session, item_id = SessionFactory(), uuid4()
    post_cancellation(session, item_id)

    response = post_item(session, id=item_id)

    assert (response.status_code, Message.objects.count(), list_stored_paths()) == (404, 0, [])


@each_item_kind
def test_cancellation_removes_what_was_already_posted(post_item):
    session, item_id = SessionFactory(), uuid4()
    post_item(session, id=item_id)

    response = post_cancellation(session, item_id)

    assert (response.status_code, count_posted_messages()) == (204, 0)


@each_item_kind
@pytest.mark.django_db(transaction=True)
def test_request_that_races_with_its_cancellation_leaves_nothing_posted(post_item):
    session, item_id = SessionFactory(), uuid4()

    run_concurrently(
        lambda: post_item(session, id=item_id), lambda: post_cancellation(session, item_id)
    )

    assert (count_posted_messages(), list_stored_paths()) == (0, [])


def test_cancelled_upload_into_a_folder_is_erased_with_its_bytes():
    folder, file_id = FolderFactory(), uuid4()
    post_upload(folder.session, id=file_id, folderId=folder.id)

    post_cancellation(folder.session, file_id)

    assert (FileItem.with_trash.count(), list_stored_paths()) == (0, [])


def test_cancelled_upload_is_not_in_the_trash():
    session, file_id = SessionFactory(), uuid4()
    post_upload(session, id=file_id)

    post_cancellation(session, file_id)

    trash = create_client(session.owner).get("/trash", {"sessionId": session.id})
    assert trash.json()["results"] == []


def test_cancelled_attachment_changes_the_content_version_of_its_task():
    task, file_id = TaskFactory(), uuid4()
    post_upload(task.session, id=file_id, replyToId=task.message_id)
    task.refresh_from_db()
    previous_version = task.content_version

    post_cancellation(task.session, file_id)

    task.refresh_from_db()
    assert task.content_version == previous_version + 1


@each_item_kind
def test_cancelled_reply_is_not_counted_in_its_discussion(post_item):
    task, item_id = TaskFactory(), uuid4()
    post_item(task.session, id=item_id, replyToId=task.message_id)

    post_cancellation(task.session, item_id)

    task.refresh_from_db()
    assert task.reply_count == 0


@each_item_kind
def test_repeated_cancellation_publishes_no_event(post_item, events):
    session, item_id = SessionFactory(), uuid4()
    post_item(session, id=item_id)
    post_cancellation(session, item_id)
    events.clear()

    response = post_cancellation(session, item_id)

    assert (response.status_code, events.emitted) == (204, [])


@each_item_kind
def test_cancellation_does_not_remove_another_users_item(post_item):
    session, item_id = SessionFactory(), uuid4()
    post_item(session, user=create_participant(session), id=item_id)

    post_cancellation(session, item_id)

    assert count_posted_messages() == 1


@each_item_kind
def test_cancellation_does_not_reject_another_users_request(post_item):
    session, item_id = SessionFactory(), uuid4()
    post_cancellation(session, item_id)

    assert post_item(session, user=create_participant(session), id=item_id).status_code == 201


@each_item_kind
def test_posted_item_of_an_archived_session_is_not_removed(post_item):
    session, item_id = SessionFactory(), uuid4()
    post_item(session, id=item_id)
    Session.objects.update(archived=True)

    response = post_cancellation(session, item_id)

    assert (response.json()["code"], count_posted_messages()) == ("archived", 1)


@pytest.mark.parametrize(("age_days", "expected_count"), [(6, 1), (8, 0)])
def test_cancellation_is_kept_for_a_week(time_machine, age_days, expected_count):
    time_machine.move_to("2027-03-12T09:00:00Z")
    post_cancellation(SessionFactory(), uuid4())
    time_machine.shift(timedelta(days=age_days))

    delete_expired_cancellations()

    assert Cancellation.objects.count() == expected_count
