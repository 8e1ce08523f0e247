from functools import partial

import pytest

from testing.assertions import assert_constant_statement_count
from testing.clients import create_client
from testing.concurrency import run_concurrently
from testing.factories import (
    ChecklistFactory,
    ChecklistItemFactory,
    EventFactory,
    FileItemFactory,
    FolderFactory,
    SectionFactory,
    SessionFactory,
    TaskFactory,
    create_participant,
)
from testing.responses import fetch_changes
from threadwork.files.models import FileItem, Folder
from threadwork.files.tests.helpers import post_upload
from threadwork.sessions.models import Level
from threadwork.tasks.models import Task
from threadwork.trash.entries import restore_entry
from threadwork.trash.tests.helpers import (
    delete_row,
    erase_row,
    fetch_row,
    get_path,
    list_trash,
    restore_row,
    update_session,
)

pytestmark = pytest.mark.django_db

CARD_FACTORIES = [TaskFactory, EventFactory, ChecklistFactory, FileItemFactory]
for_each_kind = pytest.mark.parametrize("item_factory", [*CARD_FACTORIES, FolderFactory])


def fetch_card(item):
    card = fetch_row(item.message).json()
    return card["refId"], card["body"]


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
    assert events.list_payloads(item.session.owner, f"{item.item_kind}:update") == [restored]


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


def test_approval_does_not_survive_an_attachment_that_was_posted_meanwhile():
    session = SessionFactory()
    task = TaskFactory(
        session=session, needs_approval=True, approver=session.owner, approval="approved"
    )
    delete_row(task)
    post_upload(session, replyToId=task.message_id)

    restore_row(task)

    assert fetch_row(task).json()["approval"] == "none"


@pytest.mark.parametrize("get_row", [lambda file: file, lambda file: file.folder])
def test_deleting_and_restoring_an_attachment_each_advance_the_content_version(get_row):
    task = TaskFactory()
    folder = FolderFactory(session=task.session)
    post_upload(task.session, replyToId=task.message_id, folderId=folder.id)
    row, version = get_row(FileItem.objects.get()), fetch_row(task).json()["contentVersion"]

    delete_row(row)
    restore_row(row)

    assert fetch_row(task).json()["contentVersion"] == version + 2


def test_task_counts_the_replies_that_were_posted_meanwhile():
    task = TaskFactory()
    delete_row(task)
    create_client(task.creator).post(
        f"/sessions/{task.session_id}/messages", {"body": "Why?", "replyToId": task.message_id}
    )

    restore_row(task)

    assert fetch_row(task).json()["replyCount"] == 1


def test_task_whose_section_was_deleted_has_none():
    section = SectionFactory()
    task = TaskFactory(session=section.session, section=section)
    delete_row(task)
    delete_row(section)

    restore_row(task)

    assert fetch_row(task).json()["sectionId"] is None


def test_task_loses_the_assignee_and_approver_who_lost_access():
    session = SessionFactory()
    user = create_participant(session)
    task = TaskFactory(session=session, assignee=user, needs_approval=True, approver=user)
    delete_row(task)
    create_client(session.owner).delete(f"/grants/{user.grants.get().id}")

    restore_row(task)

    restored = fetch_row(task).json()
    assert (restored["assigneeId"], restored["approverId"]) == (None, str(session.owner_id))


def test_task_follows_the_task_that_took_its_board_order():
    task = TaskFactory(board_order=5)
    delete_row(task)
    other_task = TaskFactory(session=task.session, board_order=5)

    restore_row(task)

    assert fetch_row(task).json()["boardOrder"] > fetch_row(other_task).json()["boardOrder"]


def test_folder_returns_with_its_contents_and_their_cards():
    folder = FolderFactory()
    subfolder = FolderFactory(session=folder.session, parent=folder)
    file = FileItemFactory(session=folder.session, folder=subfolder, name="logo.png")
    deletion = delete_row(folder).json()

    restore_row(folder)

    changes = fetch_changes(folder.session, deletion["revision"])
    assert {row["id"] for row in changes["folders"]} == {str(folder.id), str(subfolder.id)}
    assert [row["folderId"] for row in changes["files"]] == [str(subfolder.id)]
    assert changes["deletions"] == []
    assert fetch_card(file) == (str(file.id), "logo.png")


def test_file_that_was_deleted_before_its_folder_stays_in_the_trash():
    folder = FolderFactory()
    file = FileItemFactory(session=folder.session, folder=folder)
    delete_row(file)
    delete_row(folder)

    restore_row(folder)

    assert [entry["id"] for entry in list_trash(folder.creator)] == [str(file.id)]


@pytest.mark.parametrize("parent_actions", [[delete_row], [delete_row, erase_row]])
def test_missing_parent_means_the_top_level(parent_actions):
    parent = FolderFactory()
    folder = FolderFactory(session=parent.session, parent=parent)
    file = FileItemFactory(session=parent.session, folder=parent)
    delete_row(folder)
    delete_row(file)
    for action in parent_actions:
        action(parent)

    restore_row(folder)
    restore_row(file)

    assert (Folder.objects.get().parent, FileItem.objects.get().folder) == (None, None)


def test_folder_whose_name_was_taken_gets_a_number():
    folder = FolderFactory(name="Logos")
    delete_row(folder)
    FolderFactory(session=folder.session, name="logos")

    restore_row(folder)

    assert fetch_row(folder).json()["name"] == "Logos (2)"


def test_file_that_was_deleted_with_its_message_gets_a_new_one():
    file = FileItemFactory()
    delete_row(file.message)

    restore_row(file)

    message = FileItem.objects.get().message
    assert (message.deleted, message.ref_id) == (False, file.id)


def test_file_in_a_folder_forgets_a_message_that_was_deleted_meanwhile():
    folder = FolderFactory()
    file = FileItemFactory(session=folder.session, folder=folder)
    delete_row(folder)
    delete_row(file.message)

    restore_row(folder)

    assert fetch_row(file).json()["messageId"] is None


def test_statement_count_does_not_grow_with_the_contents_of_a_folder():
    def delete_and_restore_folder(subfolder_count):
        folder = FolderFactory()
        session = folder.session
        for subfolder in FolderFactory.create_batch(
            subfolder_count, session=session, parent=folder
        ):
            FileItemFactory(session=session, folder=subfolder)
        return delete_row(folder).statements + restore_row(folder).statements

    assert_constant_statement_count(delete_and_restore_folder(1), delete_and_restore_folder(4))
    assert FileItem.objects.count() == 5
