"""A folder with more files than one batch. The service call leaves its job unrun."""

import pytest

from testing.clients import create_client
from testing.factories import FileItemFactory, FolderFactory
from threadwork.chat.models import Message
from threadwork.files import folder_contents
from threadwork.files.folder_deletion import delete_folder
from threadwork.files.jobs import resume_folder_deletions
from threadwork.files.models import FileItem
from threadwork.sessions.models import Tombstone
from threadwork.trash.tests.helpers import delete_row, erase_row, fetch_row, restore_row

pytestmark = pytest.mark.django_db

FILE_COUNT = 5


@pytest.fixture
def folder(monkeypatch):
    monkeypatch.setattr(folder_contents, "BATCH_SIZE", 2)
    folder = FolderFactory()
    FileItemFactory.create_batch(FILE_COUNT, session=folder.session, folder=folder)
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


def test_restore_before_the_job_gives_every_file_a_new_revision(folder):
    deletion = delete_folder(user=folder.creator, folder_id=folder.id)

    restore_row(folder)

    changes = create_client(folder.creator).get(
        f"/sessions/{folder.session_id}/changes", {"afterRevision": deletion.revision}
    )
    assert (len(changes.json()["files"]), changes.json()["deletions"]) == (FILE_COUNT, [])


def test_erasure_before_the_job_leaves_no_file(folder):
    delete_folder(user=folder.creator, folder_id=folder.id)

    erase_row(folder)

    assert not FileItem.with_trash.exists()
