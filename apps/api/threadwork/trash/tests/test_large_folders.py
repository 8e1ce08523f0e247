"""A folder with more files than one batch. A service call leaves its job unrun."""

from datetime import timedelta

import pytest

from testing.clients import create_client
from testing.factories import FileItemFactory, FolderFactory
from threadwork.chat.models import Message
from threadwork.core import limits
from threadwork.files import folder_contents
from threadwork.files.folder_deletion import delete_folder
from threadwork.files.jobs import resume_folder_deletions, resume_folder_restorations
from threadwork.files.models import FileItem
from threadwork.sessions.models import Tombstone
from threadwork.trash.entries import restore_entry
from threadwork.trash.jobs import erase_expired_trash
from threadwork.trash.models import RETENTION_PERIOD, TrashEntry
from threadwork.trash.tests.helpers import (
    delete_row,
    erase_row,
    fetch_row,
    get_path,
    list_trash,
    restore_row,
)

pytestmark = pytest.mark.django_db

FILE_COUNT = 5


@pytest.fixture
def folder(monkeypatch):
    monkeypatch.setattr(folder_contents, "BATCH_SIZE", 2)
    folder = FolderFactory()
    FileItemFactory.create_batch(FILE_COUNT, session=folder.session, folder=folder)
    return folder


@pytest.fixture
def restoring_folder(folder):
    delete_row(folder)
    restore_entry(user=folder.creator, item_id=folder.id)
    return folder


def count_file_tombstones():
    return Tombstone.objects.filter(kind="file").count()


def test_request_processes_one_batch_and_hides_every_file(folder):
    delete_folder(user=folder.creator, folder_id=folder.id)

    assert count_file_tombstones() == 2
    assert {fetch_row(file).status_code for file in FileItem.with_trash.all()} == {404}


def test_job_adds_the_other_tombstones_and_detaches_the_cards(folder):
    delete_row(folder)

    assert count_file_tombstones() == FILE_COUNT
    assert not Message.objects.exclude(ref_id=None).exists()


def test_periodic_job_resumes_a_lost_job(folder):
    delete_folder(user=folder.creator, folder_id=folder.id)

    resume_folder_deletions()

    assert count_file_tombstones() == FILE_COUNT


def test_erasure_before_the_job_leaves_no_file(folder):
    delete_folder(user=folder.creator, folder_id=folder.id)

    erase_row(folder)

    assert not FileItem.with_trash.exists()


def test_restore_before_the_job_returns_every_file(folder):
    delete_folder(user=folder.creator, folder_id=folder.id)

    restore_row(folder)

    assert (FileItem.objects.count(), count_file_tombstones()) == (FILE_COUNT, 0)


def test_restore_before_the_job_makes_clients_reload(folder, monkeypatch):
    monkeypatch.setattr(limits, "CHANGED_ITEMS", 1)
    deletion = delete_folder(user=folder.creator, folder_id=folder.id)

    restore_row(folder)

    changes = create_client(folder.creator).get(
        f"/sessions/{folder.session_id}/changes", {"afterRevision": deletion.revision}
    )
    assert changes.json()["isComplete"] is False


def test_restore_before_the_job_unlinks_a_card_that_was_deleted_meanwhile(folder):
    delete_folder(user=folder.creator, folder_id=folder.id)
    file = folder_contents.list_pending_files().first()
    create_client(folder.creator).delete(f"/messages/{file.message_id}")

    restore_row(folder)

    assert fetch_row(file).json()["messageId"] is None


def test_restore_request_returns_the_folder_and_one_batch(restoring_folder):
    assert fetch_row(restoring_folder).status_code == 200
    assert FileItem.objects.count() == 2


def test_restore_job_returns_the_other_files_with_their_cards(folder):
    delete_row(folder)

    restore_row(folder)

    assert (FileItem.objects.count(), count_file_tombstones()) == (FILE_COUNT, 0)
    assert not Message.objects.filter(ref_id=None).exists()


def test_periodic_job_resumes_a_lost_restore_job(restoring_folder):
    resume_folder_restorations()

    assert FileItem.objects.count() == FILE_COUNT
    assert not TrashEntry.objects.exists()


def test_restoring_folder_is_not_listed(restoring_folder):
    assert list_trash(restoring_folder.creator) == []


def test_repeated_restore_of_a_restoring_folder_succeeds(restoring_folder):
    assert restore_row(restoring_folder).status_code == 200


def test_restoring_folder_cannot_be_erased(restoring_folder):
    assert erase_row(restoring_folder).status_code == 404


def test_restoring_folder_does_not_expire(restoring_folder):
    entry = TrashEntry.objects.get()
    TrashEntry.objects.update(created_at=entry.created_at - RETENTION_PERIOD - timedelta(days=1))

    erase_expired_trash()

    assert FileItem.with_trash.count() == FILE_COUNT


def test_restoring_folder_cannot_be_deleted(restoring_folder):
    response = delete_row(restoring_folder)

    assert (response.status_code, response.json()["code"]) == (409, "folder_restoring")


def test_session_with_a_restoring_folder_cannot_become_a_chat(restoring_folder):
    session = restoring_folder.session

    response = create_client(session.owner).patch(get_path(session), {"type": "chat"})

    assert (response.status_code, response.json()["code"]) == (409, "folder_restoring")
