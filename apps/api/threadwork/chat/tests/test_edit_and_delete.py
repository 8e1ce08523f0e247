import pytest

from testing.clients import create_client
from testing.factories import (
    FileItemFactory,
    MessageFactory,
    SessionFactory,
    TaskFactory,
    UserFactory,
    create_participant,
)
from threadwork.chat.models import Message
from threadwork.chat.sending import send_message
from threadwork.files.models import FileItem
from threadwork.notifications.models import Notification
from threadwork.tasks.models import Task

pytestmark = pytest.mark.django_db


def test_author_edits_a_message():
    message = MessageFactory()

    edited = create_client(message.author).patch(f"/messages/{message.id}", {"body": "New"}).json()

    assert (edited["body"], edited["editedAt"] is not None) == ("New", True)


def test_edit_is_published(events):
    message = MessageFactory()

    edited = create_client(message.author).patch(f"/messages/{message.id}", {"body": "New"}).json()

    assert events.list_payloads(message.author, "message:update") == [edited]


def test_owner_cannot_edit_another_users_message():
    session = SessionFactory()
    message = MessageFactory(session=session, author=create_participant(session))

    response = create_client(session.owner).patch(f"/messages/{message.id}", {"body": "New"})

    assert response.status_code == 403


def test_card_cannot_be_edited():
    card = TaskFactory().message

    response = create_client(card.author).patch(f"/messages/{card.id}", {"body": "New"})

    assert response.status_code == 422


def test_edit_omits_a_new_mention_of_a_user_without_access():
    message = MessageFactory()
    outsider = create_participant(SessionFactory())

    body = {"body": "New", "mentions": [outsider.id]}
    response = create_client(message.author).patch(f"/messages/{message.id}", body)

    assert (response.json()["mentions"], Notification.objects.count()) == ([], 0)


def test_edit_notifies_only_the_newly_mentioned_users():
    session = SessionFactory()
    earlier, added = create_participant(session), create_participant(session)
    message = MessageFactory(session=session, mentions=[earlier.id])

    body = {"body": "New", "mentions": [earlier.id, added.id]}
    create_client(session.owner).patch(f"/messages/{message.id}", body)

    assert Notification.objects.get().user == added


@pytest.mark.parametrize(
    ("role", "expected_status"),
    [("author", 200), ("owner", 200), ("editor", 403), ("no_access", 404)],
)
def test_only_the_author_and_the_owner_can_delete(role, expected_status):
    session = SessionFactory()
    users = {
        "author": create_participant(session),
        "owner": session.owner,
        "editor": create_participant(session),
        "no_access": UserFactory(),
    }
    message = MessageFactory(session=session, author=users["author"])

    response = create_client(users[role]).delete(f"/messages/{message.id}")

    assert response.status_code == expected_status


@pytest.mark.parametrize(
    ("kind", "body"),
    [("system", "updated the labels"), ("text", "joined from outside the account")],
)
def test_author_can_delete_a_message_that_announces_no_outsider(kind, body):
    session = SessionFactory()
    author = create_participant(session)
    message = MessageFactory(session=session, author=author, kind=kind, body=body)

    response = create_client(author).delete(f"/messages/{message.id}")

    assert response.json()["deleted"] is True


def test_deleted_text_is_erased_from_messages_quotes_and_notifications():
    session = SessionFactory()
    mentions = [create_participant(session).id]
    message = send_message(
        user=session.owner, session_id=session.id, body="secret", mentions=mentions
    )
    MessageFactory(session=session, reply_to=message)

    create_client(session.owner).delete(f"/messages/{message.id}")

    assert "secret" not in str([*Message.objects.values(), *Notification.objects.values()])


def test_task_counts_replies_after_its_card_is_deleted():
    task = TaskFactory()
    client = create_client(task.creator)
    body = {"body": "Reply", "replyToId": task.message_id}

    client.delete(f"/messages/{task.message_id}")
    client.post(f"/sessions/{task.session_id}/messages", body)

    assert Task.objects.get().reply_count == 1


def test_deleting_a_reply_decrements_the_reply_count():
    task = TaskFactory(reply_count=1)
    reply = MessageFactory(session=task.session, reply_to=task.message)

    create_client(reply.author).delete(f"/messages/{reply.id}")

    assert Task.objects.get().reply_count == 0


@pytest.mark.parametrize("was_in_folder", [True, False])
def test_deleting_a_message_keeps_its_file_only_if_it_was_in_a_folder(was_in_folder):
    file = FileItemFactory(was_in_folder=was_in_folder)

    create_client(file.uploader).delete(f"/messages/{file.message_id}")

    assert FileItem.objects.exists() is was_in_folder
