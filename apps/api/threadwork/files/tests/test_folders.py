from functools import partial
from uuid import uuid4

import pytest

from testing.clients import create_client
from testing.concurrency import run_concurrently
from testing.factories import FileItemFactory, FolderFactory, SessionFactory
from threadwork.chat.models import Message
from threadwork.files.folders import flatten_folders
from threadwork.files.models import FileItem, Folder
from threadwork.files.tests.helpers import list_stored_paths, post_upload
from threadwork.sessions.models import Level, SessionType
from threadwork.sessions.writes import lock_session

pytestmark = pytest.mark.django_db


def create_nested_folders(depth):
    """A chain of `depth` folders, top level first. Each is the parent of the next."""
    folders = [FolderFactory()]
    while len(folders) < depth:
        folders.append(FolderFactory(session=folders[0].session, parent=folders[-1]))
    return folders


def move_folder(folder, parent_id):
    return create_client(folder.creator).patch(f"/folders/{folder.id}", {"parentId": parent_id})


def test_duplicate_create_returns_the_same_folder():
    parent = FolderFactory()
    client, path = create_client(parent.creator), f"/sessions/{parent.session_id}/folders"
    body = {"id": uuid4(), "name": "Logos", "parentId": parent.id}

    responses = [client.post(path, body), client.post(path, body)]

    assert responses[0].json() == responses[1].json()
    assert parent.children.get().name == "Logos"


def test_chat_session_rejects_a_folder():
    session = SessionFactory(type=SessionType.CHAT)

    response = create_client(session.owner).post(f"/sessions/{session.id}/folders", {"name": "A"})

    assert response.json()["code"] == "chat_session"


def test_rename_keeps_the_parent():
    parent, child = create_nested_folders(2)

    response = create_client(child.creator).patch(f"/folders/{child.id}", {"name": "New"})

    assert (response.json()["name"], response.json()["parentId"]) == ("New", str(parent.id))


def test_folder_moves_to_the_top_level():
    _, child = create_nested_folders(2)

    assert move_folder(child, None).json()["parentId"] is None


@pytest.mark.parametrize("target_index", [0, 1, 2], ids=["itself", "child", "grandchild"])
def test_folder_cannot_move_into_its_own_subtree(target_index):
    folders = create_nested_folders(3)

    response = move_folder(folders[0], folders[target_index].id)

    assert response.json()["fieldErrors"] == {"parentId": ["A folder can't move into itself."]}


@pytest.mark.django_db(transaction=True)
def test_concurrent_moves_cannot_form_a_cycle():
    first, second = FolderFactory.create_batch(2, session=SessionFactory())

    run_concurrently(partial(move_folder, first, second.id), partial(move_folder, second, first.id))

    assert Folder.objects.filter(parent=None).count() == 1


def test_deleting_a_folder_deletes_only_its_subtree():
    top, middle, bottom = create_nested_folders(3)
    post_upload(top.session, name="kept", folderId=top.id)
    post_upload(top.session, name="deleted", folderId=bottom.id)

    create_client(top.creator).delete(f"/folders/{middle.id}")

    assert (Folder.objects.get(), FileItem.objects.get().name) == (top, "kept")


def test_erasing_a_folder_removes_only_the_bytes_of_its_subtree():
    top, middle, bottom = create_nested_folders(3)
    post_upload(top.session, b"kept", folderId=top.id)
    post_upload(top.session, b"deleted", folderId=bottom.id)
    create_client(top.creator).delete(f"/folders/{middle.id}")

    create_client(top.creator).delete(f"/trash/{middle.id}")

    assert [path.read_bytes() for path in list_stored_paths()] == [b"kept"]


def test_deleting_a_folder_detaches_only_the_messages_of_its_subtree():
    top, middle, bottom = create_nested_folders(3)
    post_upload(top.session, name="kept", folderId=top.id)
    post_upload(top.session, name="deleted", folderId=bottom.id)

    create_client(top.creator).delete(f"/folders/{middle.id}")

    assert Message.objects.exclude(ref_id=None).get().body == "kept"


@pytest.mark.parametrize(("max_item_count", "status"), [(0, 409), (1, 409), (2, 200), (3, 200)])
def test_deletion_is_refused_when_the_folder_holds_more_than_was_confirmed(max_item_count, status):
    parent, child = create_nested_folders(2)
    FileItemFactory(session=parent.session, folder=child)

    response = create_client(parent.creator).delete(
        f"/folders/{parent.id}?maxItemCount={max_item_count}"
    )

    assert (response.status_code, FileItem.objects.exists()) == (status, status == 409)


def test_sync_reports_every_item_of_a_deleted_folder():
    parent, child = create_nested_folders(2)
    file = FileItemFactory(session=parent.session, folder=child)
    client, session = create_client(parent.creator), parent.session

    client.delete(f"/folders/{parent.id}")

    changes = client.get(f"/sessions/{session.id}/changes", {"afterRevision": session.revision})
    deleted_ids = {deletion["id"] for deletion in changes.json()["deletions"]}
    assert deleted_ids == {str(item.id) for item in [parent, child, file]}


def test_flattening_moves_every_file_to_the_top_level():
    _, folder = create_nested_folders(2)
    session = folder.session
    _, file_without_message = FileItemFactory.create_batch(2, session=session, folder=folder)
    create_client(session.owner).delete(f"/messages/{file_without_message.message_id}")

    with lock_session(session.owner, session.id, Level.OWNER) as write:
        flatten_folders(write)

    assert (Folder.objects.count(), FileItem.objects.filter(folder=None).count()) == (0, 2)


def test_flattening_posts_a_message_for_each_file_without_one():
    _, folder = create_nested_folders(2)
    session = folder.session
    file, file_without_message = FileItemFactory.create_batch(2, session=session, folder=folder)
    create_client(session.owner).delete(f"/messages/{file_without_message.message_id}")

    with lock_session(session.owner, session.id, Level.OWNER) as write:
        flatten_folders(write)

    cards = Message.objects.filter(deleted=False).order_by("sequence")
    assert [card.ref_id for card in cards] == [file.id, file_without_message.id]
