from datetime import UTC, datetime

import pytest
import time_machine

from testing.assertions import assert_constant_statement_count
from testing.clients import create_client
from testing.factories import (
    FileItemFactory,
    FolderFactory,
    SessionFactory,
    TaskFactory,
    create_participant,
)
from threadwork.sessions.models import Level
from threadwork.trash.tests.helpers import delete_row, list_trash, restore_row, update_session

pytestmark = pytest.mark.django_db


@time_machine.travel(datetime(2027, 3, 1, 9, tzinfo=UTC), tick=False)
def test_entry_names_the_item_who_deleted_it_and_its_expiry():
    task = TaskFactory(title="Order lanyards")
    editor = create_participant(task.session)
    delete_row(task, editor)

    [entry] = list_trash(task.creator, sessionId=task.session_id)

    assert entry == {
        "id": str(task.id),
        "kind": "task",
        "sessionId": str(task.session_id),
        "title": "Order lanyards",
        "itemCount": 0,
        "deletedById": str(editor.id),
        "deletedAt": "2027-03-01T09:00:00.000Z",
        "expiresAt": "2027-03-31T09:00:00.000Z",
    }


def test_folder_is_one_entry_that_counts_its_contents():
    folder = FolderFactory()
    subfolder = FolderFactory(session=folder.session, parent=folder)
    FileItemFactory(session=folder.session, folder=subfolder)
    delete_row(folder)

    entries = list_trash(folder.creator)

    assert [(entry["id"], entry["itemCount"]) for entry in entries] == [(str(folder.id), 2)]


@pytest.mark.parametrize(("level", "entry_count"), [(Level.COMMENT, 0), (Level.EDIT, 1)])
def test_items_are_listed_from_the_edit_level(level, entry_count):
    task = TaskFactory()
    user = create_participant(task.session, level)
    delete_row(task)

    assert len(list_trash(user, sessionId=task.session_id)) == entry_count


def test_session_filter_needs_access():
    response = create_client(SessionFactory().owner).get(
        "/trash", {"sessionId": SessionFactory().id}
    )

    assert response.status_code == 404


def test_trashed_session_is_listed_for_its_owner_only_and_without_its_items():
    task = TaskFactory()
    editor = create_participant(task.session)
    delete_row(task)
    delete_row(task.session)

    assert [entry["kind"] for entry in list_trash(task.creator)] == ["session"]
    assert list_trash(editor) == []


def test_items_of_an_archived_session_are_listed_only_with_its_id():
    task = TaskFactory()
    delete_row(task)
    update_session(task.session, archived=True)

    assert list_trash(task.creator) == []
    assert len(list_trash(task.creator, sessionId=task.session_id)) == 1


def test_statement_count_does_not_grow_with_the_entries():
    session = SessionFactory()
    client = create_client(session.owner)
    delete_row(TaskFactory(session=session))
    small = client.get("/trash")
    for task in TaskFactory.create_batch(3, session=session):
        delete_row(task)

    large = client.get("/trash")

    assert len(large.json()["results"]) == 4
    assert_constant_statement_count(small.statements, large.statements)


def test_only_editors_are_told_of_a_deletion_and_a_restore(events):
    task = TaskFactory()
    editor = create_participant(task.session)
    reader = create_participant(task.session, Level.READ)

    delete_row(task)
    restore_row(task)

    assert len(events.list_payloads(editor, "trash:update")) == 2
    assert events.list_payloads(reader, "trash:update") == []
