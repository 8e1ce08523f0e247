import errno
from contextlib import contextmanager
from unittest.mock import Mock, patch
from uuid import uuid4

import pytest
from django.core.files.storage import FileSystemStorage
from django.core.files.uploadedfile import TemporaryUploadedFile
from django.db import OperationalError

from testing.clients import create_client
from testing.concurrency import run_concurrently
from testing.factories import (
    FileItemFactory,
    FolderFactory,
    MessageFactory,
    SessionFactory,
    TaskFactory,
    UserFactory,
    create_participant,
)
from threadwork.chat.models import Message
from threadwork.core import limits
from threadwork.files.models import FileItem
from threadwork.files.tests.helpers import list_stored_paths, post_upload
from threadwork.sessions.models import Level, SessionType
from threadwork.sessions.writes import lock_session

pytestmark = pytest.mark.django_db


def test_upload_returns_the_name_and_size():
    response = post_upload(SessionFactory(), b"12345", part_name="notes.txt")

    file = response.json()
    assert (response.status_code, file["name"], file["sizeBytes"]) == (201, "notes.txt", 5)


def test_upload_publishes_the_file_before_its_message(events):
    session = SessionFactory()

    post_upload(session)

    assert events.list_names(session.owner) == ["file:update", "message:new"]


def test_upload_posts_a_message_that_references_the_file(events):
    session = SessionFactory()

    file = post_upload(session).json()

    [message] = events.list_payloads(session.owner, "message:new")
    assert (message["id"], message["refId"]) == (file["messageId"], file["id"])


def test_name_field_overrides_the_part_name():
    response = post_upload(SessionFactory(), part_name="a_b.txt", name='"a/b".txt')

    assert response.json()["name"] == '"a/b".txt'


@pytest.mark.parametrize("part_name", [" ", "\u3164"])
def test_invisible_part_name_is_rejected(part_name):
    response = post_upload(SessionFactory(), part_name=part_name)

    assert response.json()["fieldErrors"] == {"name": ["This can't be empty."]}


def test_storage_path_does_not_depend_on_the_name():
    post_upload(SessionFactory(), name="../../report.txt")

    [path] = list_stored_paths()
    assert "report" not in path.name


def test_files_with_the_same_name_are_both_stored():
    session = SessionFactory()

    post_upload(session, b"first", name="notes.txt")
    post_upload(session, b"second", name="notes.txt")

    assert FileItem.objects.filter(name="notes.txt").count() == 2
    assert {path.read_bytes() for path in list_stored_paths()} == {b"first", b"second"}


@pytest.mark.parametrize(
    ("declared_mime", "name", "expected_mime"),
    [
        ("Application/PDF", "a", "application/pdf"),
        ("application/octet-stream", "a.pdf", "application/pdf"),
        ("nonsense", "a", "application/octet-stream"),
    ],
)
def test_mime_falls_back_to_the_extension(declared_mime, name, expected_mime):
    response = post_upload(SessionFactory(), mime=declared_mime, name=name)

    assert response.json()["mime"] == expected_mime


def test_duplicate_upload_is_idempotent():
    session, file_id = SessionFactory(), uuid4()
    first_response = post_upload(session, id=file_id)

    duplicate_response = post_upload(session, id=file_id)

    assert duplicate_response.json() == first_response.json()
    assert (Message.objects.count(), len(list_stored_paths())) == (1, 1)


@pytest.mark.django_db(transaction=True)
def test_concurrent_duplicate_uploads_store_one_file():
    session, file_id = SessionFactory(), uuid4()

    run_concurrently(*[lambda: post_upload(session, id=file_id)] * 3)

    assert (FileItem.objects.count(), Message.objects.count()) == (1, 1)
    assert len(list_stored_paths()) == 1


@pytest.mark.parametrize(("level", "archived"), [(Level.READ, False), (Level.EDIT, True)])
def test_duplicate_upload_is_acknowledged_without_write_access(level, archived):
    session = SessionFactory(archived=archived)
    file = FileItemFactory(session=session, uploader=create_participant(session, level))

    response = post_upload(session, user=file.uploader, id=file.id)

    assert (response.status_code, response.json()["id"]) == (201, str(file.id))


def test_duplicate_upload_reveals_nothing_after_access_was_lost():
    file = FileItemFactory(uploader=UserFactory())

    assert post_upload(file.session, user=file.uploader, id=file.id).status_code == 404


def test_duplicate_upload_does_not_restore_a_deleted_file():
    session, file_id = SessionFactory(), uuid4()
    post_upload(session, id=file_id)
    create_client(session.owner).delete(f"/files/{file_id}")

    response = post_upload(session, id=file_id)

    assert (response.status_code, len(list_stored_paths())) == (404, 1)


def test_upload_with_the_id_of_another_users_file_is_rejected():
    session, file_id = SessionFactory(), uuid4()
    post_upload(session, b"original", id=file_id)

    response = post_upload(session, b"other", user=create_participant(session), id=file_id)

    assert response.status_code == 422
    assert [path.read_bytes() for path in list_stored_paths()] == [b"original"]


def test_one_byte_over_the_limit_is_rejected():
    response = post_upload(SessionFactory(), bytes(limits.FILE_BYTES + 1))

    assert (response.status_code, list_stored_paths()) == (413, [])
    assert "50 MB" in response.json()["message"]


@pytest.mark.parametrize("level", [Level.READ, Level.COMMENT])
def test_upload_requires_edit_level(level):
    session = SessionFactory()

    assert post_upload(session, user=create_participant(session, level)).status_code == 403


def test_upload_without_access_is_not_found():
    assert post_upload(SessionFactory(), user=UserFactory()).status_code == 404


def test_archived_session_rejects_an_upload():
    assert post_upload(SessionFactory(archived=True)).json()["code"] == "archived"


def test_chat_session_accepts_a_document():
    assert post_upload(SessionFactory(type=SessionType.CHAT)).status_code == 201


def test_upload_is_stored_in_the_given_folder():
    folder = FolderFactory()

    response = post_upload(folder.session, folderId=folder.id)

    assert response.json()["folderId"] == str(folder.id)


@pytest.mark.parametrize(
    ("field", "factory"), [("folderId", FolderFactory), ("replyToId", MessageFactory)]
)
def test_id_from_another_session_is_rejected_and_leaves_no_bytes(field, factory):
    response = post_upload(SessionFactory(), **{field: factory().id})

    assert (list(response.json()["fieldErrors"]), list_stored_paths()) == ([field], [])


def test_upload_that_replies_to_a_task_increments_its_reply_count():
    task = TaskFactory()

    post_upload(task.session, replyToId=task.message_id)

    task.refresh_from_db()
    assert task.reply_count == 1


def test_failed_write_leaves_no_partial_file(monkeypatch):
    save_file = FileSystemStorage.save

    def save_then_fail(storage, *arguments, **options):
        save_file(storage, *arguments, **options)
        raise OSError(errno.ENOSPC, "No space left on device")

    monkeypatch.setattr(FileSystemStorage, "save", save_then_fail)

    response = post_upload(SessionFactory())

    assert (response.json()["code"], list_stored_paths()) == ("storage_unavailable", [])


def test_full_temporary_directory_keeps_no_partial_file(settings, tmp_path):
    settings.FILE_UPLOAD_TEMP_DIR, settings.FILE_UPLOAD_MAX_MEMORY_SIZE = tmp_path, 0
    write = Mock(side_effect=OSError(errno.ENOSPC, "No space left on device"))

    with patch.object(TemporaryUploadedFile, "write", write):
        response = post_upload(SessionFactory())

    assert (response.status_code, list(tmp_path.iterdir())) == (507, [])


def test_bytes_are_kept_when_the_connection_fails_after_the_commit():
    @contextmanager
    def commit_then_fail(*arguments):
        with lock_session(*arguments) as write:
            yield write
        raise OperationalError("server closed the connection unexpectedly")

    with (
        patch("threadwork.files.uploads.lock_session", commit_then_fail),
        pytest.raises(OperationalError),
    ):
        post_upload(SessionFactory())

    assert len(list_stored_paths()) == FileItem.objects.count() == 1
