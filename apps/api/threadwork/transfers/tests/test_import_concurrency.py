"""Writes that commit while an import inserts its rows."""

from concurrent.futures import ThreadPoolExecutor

import pytest
from django.db import connection

from testing import factories
from testing.clients import create_client
from threadwork.sessions import staged_writes
from threadwork.sessions.models import Level
from threadwork.tasks.models import Task
from threadwork.transfers import jobs
from threadwork.transfers.importing import insertion
from threadwork.transfers.models import Import
from threadwork.transfers.tests.import_helpers import (
    TWO_TASKS_CSV,
    confirm_preview,
    create_file_preview,
    import_file,
)

pytestmark = pytest.mark.django_db(transaction=True)


def run_during_import(monkeypatch, action):
    """Run `action` on another connection, once the tasks are inserted but not committed."""
    check_constraints = staged_writes.StagedWrite.check_constraints

    def run_action():
        try:
            action()
        finally:
            connection.close()

    def run_action_first(staged):
        with ThreadPoolExecutor() as executor:
            executor.submit(run_action).result(timeout=20)
        check_constraints(staged)

    monkeypatch.setattr(staged_writes.StagedWrite, "check_constraints", run_action_first)


def test_message_sent_during_an_import_precedes_its_tasks_in_sync(session, client, monkeypatch):
    sent_messages = []
    path = f"/sessions/{session.id}"
    run_during_import(
        monkeypatch, lambda: sent_messages.append(factories.MessageFactory(session=session))
    )

    import_file(session, TWO_TASKS_CSV)

    changes = client.get(f"{path}/changes", {"afterRevision": sent_messages[0].revision}).json()
    assert (len(changes["tasks"]), changes["messages"][0]["sequence"]) == (2, 2)


def test_progress_is_visible_during_an_import(session, monkeypatch):
    states = []
    run_during_import(
        monkeypatch, lambda: states.append(Import.objects.values_list("state", "progress").get())
    )

    import_file(session, TWO_TASKS_CSV)

    assert states == [("running", insertion.STAGED_PERCENT)]


def test_second_job_during_an_import_does_nothing(session, monkeypatch):
    run_during_import(monkeypatch, lambda: jobs.run_import_job(str(Import.objects.get().id)))

    import_file(session, TWO_TASKS_CSV)

    assert Task.objects.count() == 2


def test_importer_who_loses_edit_access_meanwhile_imports_nothing(session, mia, monkeypatch):
    preview = create_file_preview(session, TWO_TASKS_CSV, mia)
    run_during_import(monkeypatch, lambda: mia.grants.update(level=Level.READ))

    confirm_preview(create_client(mia), preview)

    assert (preview.error, Task.objects.count()) == ("You need Edit access to do this.", 0)


def test_assignee_who_loses_access_meanwhile_is_unassigned(session, mia, monkeypatch):
    run_during_import(monkeypatch, lambda: mia.grants.all().delete())

    import_file(session, TWO_TASKS_CSV)

    assert set(Task.objects.values_list("assignee", flat=True)) == {None}


def test_task_created_meanwhile_gets_its_own_board_order(session, monkeypatch):
    run_during_import(monkeypatch, lambda: factories.TaskFactory(session=session, board_order=0))

    import_file(session, TWO_TASKS_CSV)

    assert len(set(Task.objects.values_list("board_order"))) == 3


def test_import_fails_if_other_writes_use_up_its_revisions(session, client, monkeypatch):
    monkeypatch.setattr(staged_writes, "REVISION_HEADROOM", 1)
    run_during_import(
        monkeypatch, lambda: factories.MessageFactory.create_batch(2, session=session)
    )
    preview = create_file_preview(session, TWO_TASKS_CSV)

    confirm_preview(client, preview)

    assert (preview.state, Task.objects.count()) == ("failed", 0)
