import errno
import tarfile
from concurrent.futures import ThreadPoolExecutor
from unittest.mock import patch

import pytest
from django.core.files.base import ContentFile
from django.core.files.storage import FileSystemStorage
from django.core.management import CommandError, call_command
from django.db import connection
from django.utils import timezone

from testing.clients import create_client
from testing.factories import FileItemFactory, SessionFactory
from threadwork.core.errors import RequestTimeoutError
from threadwork.files import backups, storage
from threadwork.files.jobs import sweep_deleted_bytes
from threadwork.files.tests.helpers import encode_image, list_stored_paths, post_upload

pytestmark = pytest.mark.django_db


def make_storage_read_only():
    return patch.object(FileSystemStorage, "delete", side_effect=OSError(errno.EROFS, "read-only"))


def erase_file(session, file_id):
    client = create_client(session.owner)
    client.delete(f"/files/{file_id}")
    return client.delete(f"/trash/{file_id}")


def test_sweep_removes_bytes_that_were_erased_while_storage_was_read_only():
    session = SessionFactory()
    file_id = post_upload(session).json()["id"]
    with make_storage_read_only():
        assert erase_file(session, file_id).status_code == 204
        sweep_deleted_bytes()

    sweep_deleted_bytes()

    assert list_stored_paths() == []


def test_sweep_removes_the_bytes_beyond_the_first_batch(monkeypatch):
    monkeypatch.setattr(storage, "DELETION_BATCH_SIZE", 1)
    session = SessionFactory()
    for _ in range(3):
        post_upload(session)
    create_client(session.owner).delete("/me")

    sweep_deleted_bytes()

    assert list_stored_paths() == []


def test_sweep_keeps_files_thumbnails_avatars_and_trashed_files(time_machine):
    session = SessionFactory()
    client = create_client(session.owner)
    post_upload(session, encode_image())
    client.put("/me/avatar", {"file": ContentFile(encode_image(), "me.jpg")}, format="multipart")
    client.delete(f"/files/{post_upload(session).json()['id']}")
    time_machine.move_to(timezone.now() + 2 * storage.STAGING_TIMEOUT)

    sweep_deleted_bytes()

    assert len(list_stored_paths()) == 4


def test_sweep_keeps_an_upload_in_progress():
    with storage.stage_bytes("files", ContentFile(b"content")):
        sweep_deleted_bytes()

        assert len(list_stored_paths()) == 1


def test_sweep_removes_an_upload_that_was_never_committed(time_machine):
    with storage.stage_bytes("files", ContentFile(b"content")):
        time_machine.move_to(timezone.now() + 2 * storage.STAGING_TIMEOUT)

        sweep_deleted_bytes()

        assert list_stored_paths() == []


def test_expired_upload_cannot_be_committed(time_machine):
    with storage.stage_bytes("files", ContentFile(b"content")) as path:
        time_machine.move_to(timezone.now() + 2 * storage.STAGING_TIMEOUT)

        with pytest.raises(RequestTimeoutError):
            storage.keep_bytes(path)


@pytest.mark.django_db(transaction=True)
def test_backup_has_a_file_that_is_erased_after_the_dump(monkeypatch, tmp_path):
    session = SessionFactory()
    file_id = post_upload(session, b"content").json()["id"]

    def erase_on_another_connection(*_arguments, **_options):
        with ThreadPoolExecutor(1) as executor:
            executor.submit(erase_file, session, file_id).result()
            executor.submit(lambda: connection.close()).result()

    monkeypatch.setattr(backups.subprocess, "run", erase_on_another_connection)

    call_command("backup", tmp_path / "backup")

    with tarfile.open(tmp_path / "backup" / backups.ARCHIVE_NAME) as archive:
        assert [archive.extractfile(member).read() for member in archive] == [b"content"]


def test_backup_with_the_wrong_media_root_fails_and_writes_nothing(tmp_path):
    FileItemFactory()

    with pytest.raises(CommandError, match="has none"):
        call_command("backup", tmp_path / "backups" / "today")

    assert list((tmp_path / "backups").iterdir()) == []


def test_backup_never_replaces_an_existing_directory(tmp_path):
    with pytest.raises(CommandError, match="exists"):
        call_command("backup", tmp_path)
