"""The next occurrence of a repeat has no card until its first reply."""

import pytest

from testing.clients import create_client
from testing.factories import SessionFactory, create_participant
from threadwork.chat.models import Message
from threadwork.files.tests.helpers import post_upload
from threadwork.tasks.models import Task
from threadwork.tasks.tests.helpers import add_subtasks, move_tasks, post_reply
from threadwork.tasks.tests.repeat_helpers import MONDAYS, complete_task, create_repeating_task
from threadwork.trash.tests.helpers import delete_row, fetch_row, restore_row

pytestmark = [pytest.mark.django_db, pytest.mark.usefixtures("set_today")]


@pytest.fixture
def task():
    return create_repeating_task(MONDAYS)


def test_first_comment_posts_the_card_before_it(task):
    next_task = complete_task(task)

    post_reply(task.session, next_task.message_id)
    post_reply(task.session, next_task.message_id)

    messages = Message.objects.filter(sequence__gt=1).order_by("sequence")
    assert [(row.kind, row.ref_id) for row in messages] == [
        ("task_card", next_task.id),
        ("text", None),
        ("text", None),
    ]


def test_first_commenter_cannot_delete_the_card(task):
    card_id, commenter = complete_task(task).message_id, create_participant(task.session)
    post_reply(task.session, card_id, user=commenter)

    assert create_client(commenter).delete(f"/messages/{card_id}").status_code == 403


def test_occurrence_counts_its_own_comments_and_attachments(task):
    post_reply(task.session, task.message_id)
    next_task = complete_task(task)

    post_upload(task.session, replyToId=next_task.message_id)
    post_reply(task.session, next_task.message_id)

    payload = fetch_row(next_task).json()
    assert (payload["replyCount"], payload["attachmentCount"]) == (2, 1)


def test_message_cannot_take_the_id_of_a_reserved_card(task):
    body = {"id": str(complete_task(task).message_id), "body": "Hello"}

    response = create_client(task.creator).post(f"/sessions/{task.session_id}/messages", body)

    assert response.json()["code"] == "conflict"


def test_occurrence_without_a_card_is_restored(task):
    next_task = complete_task(task)

    delete_row(next_task)
    restore_row(next_task)

    assert fetch_row(next_task).status_code == 200


def test_occurrence_without_a_card_moves_away_and_back(task):
    next_task = complete_task(task)

    move_tasks(next_task.creator, [next_task], SessionFactory(owner=task.creator))
    response = move_tasks(next_task.creator, [next_task], task.session)

    assert response.json()["tasks"][0]["sessionId"] == str(task.session_id)


def test_occurrence_without_a_card_is_erased(task):
    add_subtasks(task, "Hours")
    next_task = complete_task(task)
    delete_row(next_task)

    create_client(task.creator).delete(f"/trash/{next_task.id}")

    assert list(Task.with_trash.all()) == [task]
