"""Everything that shows a card's `body` has the current name of its item."""

import pytest

from testing.clients import create_client
from testing.factories import (
    ChecklistFactory,
    EventFactory,
    FileItemFactory,
    MessageFactory,
    TaskFactory,
    create_participant,
)

pytestmark = pytest.mark.django_db

for_each_card = pytest.mark.parametrize(
    "factory", [TaskFactory, EventFactory, ChecklistFactory, FileItemFactory]
)


def rename_item(client, item, name):
    field = "name" if item.item_kind == "file" else "title"
    client.patch(f"/{item.item_kind}s/{item.id}", {field: name})


@for_each_card
def test_session_list_shows_the_new_name(factory):
    item = factory()
    client = create_client(item.session.owner)

    rename_item(client, item, "Renamed")

    assert client.get("/sessions").json()["results"][0]["lastMessage"]["body"] == "Renamed"


@for_each_card
def test_card_and_its_quotes_sync_with_the_new_name(factory):
    item = factory()
    reply = MessageFactory(session=item.session, reply_to=item.message)
    client = create_client(item.session.owner)

    rename_item(client, item, "Renamed")

    changes = client.get(f"/sessions/{item.session_id}/changes", {"afterRevision": reply.revision})
    messages = {message["id"]: message for message in changes.json()["messages"]}
    assert messages[str(item.message_id)]["body"] == "Renamed"
    assert messages[str(reply.id)]["replyTo"]["body"] == "Renamed"


def test_deleted_card_stays_blank():
    task = TaskFactory()
    client = create_client(task.creator)
    client.delete(f"/messages/{task.message_id}")

    rename_item(client, task, "Renamed")

    task.refresh_from_db()
    assert (task.title, task.message.body) == ("Renamed", "")


def test_rename_refreshes_the_feeds_that_show_the_task(events):
    task = TaskFactory()
    assignee = create_participant(task.session)
    client = create_client(task.creator)
    client.patch(f"/tasks/{task.id}", {"assigneeId": assignee.id})
    events.clear()

    rename_item(client, task, "Renamed")

    assert "notification:update" in events.list_names(assignee)
