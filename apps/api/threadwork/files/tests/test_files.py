import pytest

from testing.clients import create_client
from testing.factories import (
    FileItemFactory,
    FolderFactory,
    SessionFactory,
    UserFactory,
    create_participant,
)
from threadwork.chat.models import Message
from threadwork.files.models import FileItem
from threadwork.files.tests.helpers import encode_image, list_stored_paths, post_upload
from threadwork.sessions.models import Level

pytestmark = pytest.mark.django_db


def test_rename_keeps_the_folder():
    folder = FolderFactory()
    file = FileItemFactory(session=folder.session, folder=folder)

    response = create_client(file.uploader).patch(f"/files/{file.id}", {"name": " new.pdf "})

    assert (response.json()["name"], response.json()["folderId"]) == ("new.pdf", str(folder.id))


@pytest.mark.parametrize("name", ["  ", "x" * 256, "a\x00b"])
def test_invalid_name_is_rejected(name):
    file = FileItemFactory()

    response = create_client(file.uploader).patch(f"/files/{file.id}", {"name": name})

    assert list(response.json()["fieldErrors"]) == ["name"]


def test_file_cannot_move_into_another_sessions_folder():
    file = FileItemFactory()
    body = {"folderId": FolderFactory().id}

    assert create_client(file.uploader).patch(f"/files/{file.id}", body).status_code == 422


def test_erasing_a_file_removes_its_bytes_and_thumbnail():
    session = SessionFactory()
    file = post_upload(session, encode_image()).json()
    create_client(session.owner).delete(f"/files/{file['id']}")

    create_client(session.owner).delete(f"/trash/{file['id']}")

    assert list_stored_paths() == []


def test_deleting_a_file_detaches_its_message():
    session = SessionFactory()
    file = post_upload(session, encode_image()).json()

    create_client(session.owner).delete(f"/files/{file['id']}")

    message = Message.objects.get()
    assert (message.ref_id, message.body) == (None, "")


def test_deleting_the_message_deletes_a_file_that_was_never_in_a_folder():
    session = SessionFactory()
    file = post_upload(session).json()

    create_client(session.owner).delete(f"/messages/{file['messageId']}")

    assert not FileItem.objects.exists()


def test_deleting_the_message_keeps_a_file_that_was_previously_in_a_folder():
    folder = FolderFactory()
    client, file = create_client(folder.creator), post_upload(folder.session).json()
    client.patch(f"/files/{file['id']}", {"folderId": folder.id})
    client.patch(f"/files/{file['id']}", {"folderId": None})

    client.delete(f"/messages/{file['messageId']}")

    assert (FileItem.objects.get().message, len(list_stored_paths())) == (None, 1)


def test_deleting_the_message_in_a_chat_session_deletes_a_file_that_was_in_a_folder():
    folder = FolderFactory()
    client = create_client(folder.creator)
    file = post_upload(folder.session, folderId=folder.id).json()
    client.patch(f"/sessions/{folder.session_id}", {"type": "chat"})

    client.delete(f"/messages/{file['messageId']}")

    assert not FileItem.objects.exists()


def test_list_is_filtered_by_folder():
    folder = FolderFactory()
    file = FileItemFactory(session=folder.session, folder=folder)
    FileItemFactory(session=folder.session)

    response = create_client(folder.creator).get(
        f"/sessions/{folder.session_id}/files", {"folderId": folder.id}
    )

    assert [result["id"] for result in response.json()["results"]] == [str(file.id)]


@pytest.mark.parametrize("resource", ["files", "folders", "media"])
def test_list_is_not_found_without_access(resource):
    response = create_client(UserFactory()).get(f"/sessions/{SessionFactory().id}/{resource}")

    assert response.status_code == 404


@pytest.mark.parametrize("method", ["patch", "delete"])
@pytest.mark.parametrize(
    ("resource", "factory"), [("files", FileItemFactory), ("folders", FolderFactory)]
)
def test_change_requires_edit_level(method, resource, factory):
    item = factory()
    client = create_client(create_participant(item.session, Level.COMMENT))

    response = getattr(client, method)(f"/{resource}/{item.id}", {"name": "New"})

    assert response.status_code == 403
