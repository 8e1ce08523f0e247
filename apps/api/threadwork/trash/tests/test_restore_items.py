from functools import partial

import pytest

from testing.clients import create_client
from testing.concurrency import run_concurrently
from testing.factories import (
    ChecklistFactory,
    ChecklistItemFactory,
    EventFactory,
    FileItemFactory,
    FolderFactory,
    TaskFactory,
    create_participant,
)
from testing.responses import fetch_changes
from threadwork.sessions.models import Level
from threadwork.tasks.models import Task
from threadwork.trash.entries import restore_entry
from threadwork.trash.tests.helpers import (
    delete_row,
    fetch_card,
    fetch_row,
    get_path,
    list_trash,
    restore_row,
    update_session,
)

pytestmark = pytest.mark.django_db

CARD_FACTORIES = [TaskFactory, EventFactory, ChecklistFactory, FileItemFactory]
for_each_kind = pytest.mark.parametrize("item_factory", [*CARD_FACTORIES, FolderFactory])


@for_each_kind
def test_restored_item_is_unchanged_but_for_a_revision_above_its_deletion(item_factory, events):
    item = item_factory()
    original = fetch_row(item).json()
    deletion = delete_row(item).json()

    response = restore_row(item)

    restored = fetch_row(item).json()
    assert response.json() == {key: deletion[key] for key in ("id", "kind", "sessionId")}
    assert restored == {**original, "revision": restored["revision"]}
    assert restored["revision"] > deletion["revision"]
    [payload] = events.list_payloads(item.session.owner, f"{item.item_kind}:update")
    counts = {"sessionCounts": {"taskCount": 1, "completedTaskCount": 0}}
    assert payload == (restored | counts if item.item_kind == "task" else restored)


@for_each_kind
def test_changes_list_a_restored_item_and_not_its_deletion(item_factory):
    item = item_factory()
    delete_row(item)
    restore_row(item)

    changes = fetch_changes(item.session, item.session.revision)

    assert [row["id"] for row in changes[f"{item.item_kind}s"]] == [str(item.id)]
    assert changes["deletions"] == []


@for_each_kind
def test_restored_item_can_be_deleted_again(item_factory):
    item = item_factory()
    delete_row(item)
    restore_row(item)

    assert delete_row(item).status_code == 200
    assert len(list_trash(item.session.owner)) == 1


@pytest.mark.parametrize("item_factory", CARD_FACTORIES)
def test_card_shows_the_restored_item(item_factory):
    item = item_factory()
    original_card = fetch_card(item)
    delete_row(item)

    restore_row(item)

    assert fetch_card(item) == original_card


def test_card_that_was_deleted_stays_deleted():
    task = TaskFactory()
    delete_row(task)
    delete_row(task.message)

    assert restore_row(task).status_code == 200
    assert fetch_card(task) == (None, "")


def test_checklist_returns_with_its_items():
    item = ChecklistItemFactory(text="Badges", done=True)
    delete_row(item.checklist)

    restore_row(item.checklist)

    [restored] = fetch_row(item.checklist).json()["items"]
    assert (restored["text"], restored["done"]) == ("Badges", True)


def test_repeated_restore_succeeds_and_publishes_nothing(events):
    task = TaskFactory()
    delete_row(task)
    first = restore_row(task)
    events.clear()

    second = restore_row(task)

    assert (second.status_code, second.json()) == (200, first.json())
    assert events.emitted == []


@pytest.mark.django_db(transaction=True)
def test_concurrent_restores_both_succeed():
    task = TaskFactory()
    delete_row(task)
    restore_task = partial(restore_entry, user=task.creator, item_id=task.id)

    first, second = run_concurrently(restore_task, restore_task)

    assert first == second
    assert Task.objects.get() == task


@pytest.mark.parametrize(
    ("item_factory", "code"),
    [
        (TaskFactory, "chat_session"),
        (EventFactory, "chat_session"),
        (FolderFactory, "chat_session"),
        (ChecklistFactory, None),
        (FileItemFactory, None),
    ],
)
def test_chat_session_takes_back_only_the_kinds_that_it_can_hold(item_factory, code):
    item = item_factory()
    delete_row(item)
    update_session(item.session, type="chat")

    assert restore_row(item).json().get("code") == code


def test_entry_with_the_same_id_in_a_read_only_session_does_not_block_a_restore():
    task = TaskFactory()
    event = EventFactory(id=task.id)
    event.session.grants.create(user=task.creator, level=Level.READ)
    delete_row(task)
    delete_row(event)

    assert restore_row(task).json()["kind"] == "task"


@pytest.mark.parametrize("item_factory", [TaskFactory, EventFactory])
def test_activity_returns_with_the_deletion_and_the_restore(item_factory):
    item = item_factory()
    editor = create_participant(item.session)
    delete_row(item)
    restore_row(item, editor)

    entries = create_client(editor).get(f"{get_path(item)}/activity").json()["results"]

    assert [(entry["action"], entry["actorId"]) for entry in entries] == [
        ("restored", str(editor.id)),
        ("deleted", str(item.creator_id)),
        ("created", str(item.creator_id)),
    ]
