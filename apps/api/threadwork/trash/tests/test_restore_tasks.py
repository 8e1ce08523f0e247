import pytest

from testing.clients import create_client
from testing.factories import (
    FolderFactory,
    SectionFactory,
    SessionFactory,
    TaskFactory,
    create_participant,
)
from threadwork.files.models import FileItem
from threadwork.files.tests.helpers import post_upload
from threadwork.trash.tests.helpers import (
    delete_row,
    fetch_row,
    restore_row,
)

pytestmark = pytest.mark.django_db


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
