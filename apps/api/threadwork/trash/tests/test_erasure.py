from datetime import timedelta
from uuid import uuid4

import pytest
import time_machine
from django.apps import apps
from django.core.files.base import ContentFile
from django.core.files.storage import default_storage
from django.db import connection
from django.utils import timezone

from testing.assertions import assert_constant_statement_count
from testing.clients import capture_statements, create_client, run_commit_hooks
from testing.factories import (
    ChecklistItemFactory,
    FileItemFactory,
    FolderFactory,
    MessageFactory,
    SessionFactory,
    TaskFactory,
    create_participant,
)
from tests.scenario import create_scenario
from threadwork.accounts.models import Account
from threadwork.accounts.user_deletion import delete_user
from threadwork.chat.models import Message
from threadwork.files.models import FileItem
from threadwork.sessions.models import Session
from threadwork.tasks.models import Task
from threadwork.trash import erasure
from threadwork.trash.entries import erase_entry
from threadwork.trash.jobs import erase_expired_trash
from threadwork.trash.models import TrashEntry
from threadwork.trash.tests.helpers import delete_row, erase_row, list_trash, restore_row

pytestmark = pytest.mark.django_db


def create_stored_file():
    folder = FolderFactory()
    path = default_storage.save("files/content", ContentFile(b"file"))
    return FileItemFactory(session=folder.session, folder=folder, storage_path=path)


def run_job_after(period):
    with time_machine.travel(timezone.now() + period), run_commit_hooks():
        erase_expired_trash()


for_each_container = pytest.mark.parametrize(
    "get_row",
    [lambda file: file, lambda file: file.folder, lambda file: file.session],
    ids=["file", "folder", "session"],
)


@for_each_container
@pytest.mark.parametrize(
    ("period", "is_kept"), [(timedelta(days=29, hours=23), True), (timedelta(days=30), False)]
)
def test_rows_and_bytes_are_kept_for_30_days(get_row, period, is_kept):
    file = create_stored_file()
    delete_row(get_row(file))

    run_job_after(period)

    assert FileItem.with_trash.exists() == is_kept
    assert default_storage.exists(file.storage_path) == is_kept
    assert TrashEntry.objects.exists() == is_kept


@for_each_container
def test_erasing_deletes_the_rows_and_bytes_now(get_row):
    file = create_stored_file()
    delete_row(get_row(file))

    response = erase_row(get_row(file))

    assert response.status_code == 204
    assert not FileItem.with_trash.exists()
    assert not default_storage.exists(file.storage_path)


def test_item_that_is_not_in_the_trash_cannot_be_erased():
    task = TaskFactory()

    assert erase_row(task).status_code == 404
    assert Task.objects.exists()


def test_expired_entry_cannot_be_restored_before_the_job_runs():
    task = TaskFactory()
    delete_row(task)

    with time_machine.travel(timezone.now() + timedelta(days=30)):
        assert restore_row(task).status_code == 404


def test_entry_is_unlisted_and_unrestorable_before_its_erasure_runs():
    task = TaskFactory()
    delete_row(task)

    erase_entry(user=task.creator, item_id=task.id)

    assert Task.with_trash.exists()
    assert list_trash(task.creator) == []
    assert restore_row(task).status_code == 404


def test_repeated_create_does_not_bring_back_an_erased_item():
    task = TaskFactory()
    delete_row(task)
    erase_row(task)

    response = create_client(task.creator).post(
        f"/sessions/{task.session_id}/tasks", {"id": task.id, "title": task.title}
    )

    assert response.status_code == 404


def test_each_batch_of_a_session_can_commit_and_the_last_leaves_no_row(monkeypatch):
    monkeypatch.setattr(erasure, "BATCH_SIZE", 1)
    session = create_scenario().session
    MessageFactory(session=session, reply_to=MessageFactory(session=session))
    ChecklistItemFactory(checklist__session=session)
    delete_row(session)
    erase_entry(user=session.owner, item_id=session.id)
    entry = TrashEntry.objects.get(is_erasing=True)

    while erasure.erase_next_batch(entry.id):
        connection.check_constraints()

    connection.check_constraints()
    assert not Session.with_trash.exists()
    assert [
        model.__name__
        for model in apps.get_models()
        if hasattr(model, "session_id") and model._base_manager.filter(session=session.id).exists()
    ] == []


def test_periodic_job_resumes_an_interrupted_erasure(monkeypatch):
    monkeypatch.setattr(erasure, "BATCH_SIZE", 2)
    session = SessionFactory()
    MessageFactory.create_batch(5, session=session)
    delete_row(session)
    erase_entry(user=session.owner, item_id=session.id)
    erasure.erase_next_batch(TrashEntry.objects.get().id)
    assert Message.objects.count() == 3

    run_job_after(timedelta(0))

    assert not Session.with_trash.exists()


def test_statement_count_of_a_batch_does_not_grow_with_its_rows():
    def erase_session(task_count):
        session = SessionFactory()
        TaskFactory.create_batch(task_count, session=session)
        delete_row(session)
        with capture_statements() as statements, run_commit_hooks():
            erase_entry(user=session.owner, item_id=session.id)
        return statements

    assert_constant_statement_count(erase_session(1), erase_session(5))
    assert not Task.with_trash.exists()


def test_batch_of_an_entry_that_is_already_erased_does_nothing():
    assert erasure.erase_next_batch(uuid4()) is False


def test_deleting_a_user_erases_their_trashed_sessions_even_if_shared():
    session = SessionFactory()
    create_participant(session)
    delete_row(session)

    create_client(session.owner).delete("/me")

    assert not Session.with_trash.exists()


def test_account_of_a_deleted_user_cannot_be_joined_and_goes_with_its_last_session():
    session = SessionFactory()
    delete_user(user=session.owner)
    assert Account.objects.get().invite_code != session.account.invite_code

    run_job_after(timedelta(0))

    assert not Account.objects.exists()
