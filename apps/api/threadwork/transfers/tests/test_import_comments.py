"""Imported comments are in their task's discussion and in search, but not in the chat."""

import pytest

from testing import factories
from testing.clients import create_client
from threadwork.chat.models import Message
from threadwork.tasks.models import Task
from threadwork.transfers.tests.import_helpers import import_file, import_task

pytestmark = pytest.mark.django_db

CONTENT = "TYPE,CONTENT,INDENT\ntask,Paint,1\nnote,Blue\nnote,Matte"


@pytest.fixture
def task():
    return import_task(factories.SessionFactory(), CONTENT)


@pytest.fixture
def client(task):
    return create_client(task.session.owner)


@pytest.fixture
def comment(task):
    return Message.objects.get(body__endswith="Matte")


def list_last_lines(response):
    return [message["body"].split("\n")[-1] for message in response.json()["results"]]


def test_chat_has_only_the_imports_line(task, client):
    response = client.get(f"/sessions/{task.session_id}/messages")

    assert list_last_lines(response) == ["imported 1 task from Todoist"]


def test_only_the_imports_line_is_unread(task):
    reader = create_client(factories.create_participant(task.session))

    assert reader.get(f"/sessions/{task.session_id}").json()["unreadCount"] == 1


def test_new_comment_follows_the_imported_ones(task, client):
    body = {"body": "Agreed", "replyToId": str(task.message_id)}
    client.post(f"/sessions/{task.session_id}/messages", body)

    response = client.get(f"/tasks/{task.id}/discussion")

    assert list_last_lines(response) == ["Agreed", "Matte", "Blue"]


def test_discussion_has_pages(task, client):
    path = f"/tasks/{task.id}/discussion"
    cursor = client.get(path, {"limit": 1}).json()["nextCursor"]

    assert list_last_lines(client.get(path, {"cursor": cursor})) == ["Blue"]


def test_second_import_keeps_the_order_of_its_comments(task, client):
    import_file(task.session, CONTENT.replace("Paint", "Repaint"))

    response = client.get(f"/tasks/{Task.objects.get(title='Repaint').id}/discussion")

    assert list_last_lines(response) == ["Matte", "Blue"]


def test_search_finds_an_imported_comment(client, comment):
    assert str(comment.id) in client.get("/search?q=matte").text


def test_page_around_an_imported_comment_names_its_task(task, client, comment):
    page = client.get(f"/sessions/{task.session_id}/messages", {"around": comment.id}).json()

    assert page["results"][-1]["replyTo"]["refId"] == str(task.id)


def test_edit_can_add_a_mention_to_an_imported_comment(task, client, comment):
    user = factories.create_participant(task.session)
    body = {"body": f"<@{user.id}>", "mentions": [str(user.id)]}

    assert client.patch(f"/messages/{comment.id}", body).status_code == 200
