import pytest

from testing.assertions import assert_constant_statement_count
from testing.factories import FileItemFactory, FolderFactory
from testing.responses import fetch_changes
from threadwork.files.models import FileItem, Folder
from threadwork.trash.tests.helpers import (
    delete_row,
    erase_row,
    fetch_card,
    fetch_row,
    list_trash,
    restore_row,
)

pytestmark = pytest.mark.django_db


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
