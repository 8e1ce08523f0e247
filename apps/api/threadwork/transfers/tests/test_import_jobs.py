"""Confirming, running, undoing and purging an import."""

from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest
import time_machine
from django.db import connection
from django.utils import timezone

from testing import factories
from testing.clients import create_client
from threadwork.accounts.user_deletion import delete_user
from threadwork.chat.models import Message
from threadwork.core import limits
from threadwork.notifications.models import Notification
from threadwork.sessions import staged_writes
from threadwork.sessions.access import get_levels
from threadwork.sessions.models import Level, Session
from threadwork.tasks.models import Section, Task
from threadwork.transfers import jobs
from threadwork.transfers.importing import execution, insertion, services
from threadwork.transfers.models import Import, ImportContent
from threadwork.transfers.tests.import_helpers import create_file_preview, import_file, upload_file

pytestmark = pytest.mark.django_db
with_commits = pytest.mark.django_db(transaction=True)

CONTENT = "Task,Owner,Section,Subtasks\nPaint,Mia,Hall,Tape\nSand,Mia,Hall,"


@pytest.fixture
def lost_jobs(monkeypatch):
    monkeypatch.setattr(services, "enqueue_job", lambda *_: None)


def confirm_preview(client, preview):
    client.post(f"/imports/{preview.id}/confirm")
    preview.refresh_from_db()


def run_later(job, **duration):
    with time_machine.travel(timezone.now() + timedelta(**duration)):
        job()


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


def test_preview_creates_nothing_visible(session, client, events):
    response = upload_file(client, None, CONTENT, name="Hall plan.csv")

    assert (response.json()["state"], response.json()["sessionName"]) == ("preview", "Hall plan")
    assert (Session.objects.count(), Task.objects.count(), events.emitted) == (1, 0, [])


def test_import_adds_one_chat_line(session):
    import_file(session, CONTENT)

    assert Message.objects.get().body == "imported 2 tasks from a spreadsheet"


def test_each_assignee_gets_one_notification(session, mia):
    import_file(session, CONTENT)

    notification = Notification.objects.get()
    assert (notification.user, len(notification.task_ids)) == (mia, 2)


def test_imported_task_is_searchable(session, client):
    import_file(session, CONTENT)

    assert str(Task.objects.get(title="Paint").id) in client.get("/search?q=paint").text


def test_tasks_keep_the_files_order_across_batches(session, monkeypatch):
    monkeypatch.setattr(insertion, "BATCH_SIZE", 2)

    import_file(session, "Task\nA\nB\nC\nD\nE")

    assert "".join(task.title for task in Task.objects.order_by("board_order")) == "ABCDE"


def test_new_session_is_shared_with_only_the_matched_people(session, client, mia):
    factories.create_participant(session, display_name="Noor Aziz")
    preview = create_file_preview(None, CONTENT, session.owner)

    confirm_preview(client, preview)

    assert get_levels(preview.session_id) == {session.owner_id: Level.OWNER, mia.id: Level.EDIT}
    assert Task.objects.filter(session=preview.session_id, assignee=mia).count() == 2


def test_member_who_joined_after_the_preview_gets_no_access(session, client):
    preview = create_file_preview(None, CONTENT, session.owner)
    factories.create_participant(session, display_name="Mia Holt")

    confirm_preview(client, preview)

    assert list(get_levels(preview.session_id)) == [session.owner_id]


def test_repeated_confirmation_and_job_import_once(session, client):
    preview = create_file_preview(session, CONTENT)
    confirm_preview(client, preview)

    confirm_preview(client, preview)
    jobs.run_import_job(str(preview.id))

    assert (preview.state, Task.objects.count()) == ("done", 2)


def test_lost_job_is_resumed(session, client, lost_jobs):
    confirm_preview(client, create_file_preview(session, CONTENT))

    run_later(jobs.resume_stalled_imports, minutes=2)

    assert (Import.objects.get().state, Task.objects.count()) == ("done", 2)


def test_import_whose_worker_keeps_dying_fails(session, client, lost_jobs):
    confirm_preview(client, create_file_preview(session, CONTENT))
    Import.objects.update(attempt_count=execution.MAX_ATTEMPT_COUNT)

    run_later(jobs.resume_stalled_imports, minutes=2)

    assert Import.objects.get().state == "failed"


def test_failure_leaves_no_task_and_no_new_session(session, client, monkeypatch):
    monkeypatch.setattr(insertion, "post_system_message", None)
    preview = create_file_preview(None, CONTENT, session.owner)

    confirm_preview(client, preview)

    assert (preview.state, preview.session_id) == ("failed", None)
    assert (Session.objects.count(), Task.objects.count(), Section.objects.count()) == (1, 0, 0)


def test_failed_import_can_be_confirmed_again(session, client, monkeypatch):
    preview = create_file_preview(session, CONTENT)
    with monkeypatch.context() as patch:
        patch.setattr(insertion, "post_system_message", None)
        confirm_preview(client, preview)

    confirm_preview(client, preview)

    assert (preview.state, preview.error, Task.objects.count()) == ("done", None, 2)


@with_commits
def test_message_sent_during_an_import_precedes_its_tasks_in_sync(session, client, monkeypatch):
    sent_messages = []
    path = f"/sessions/{session.id}"
    run_during_import(
        monkeypatch, lambda: sent_messages.append(factories.MessageFactory(session=session))
    )

    import_file(session, CONTENT)

    changes = client.get(f"{path}/changes", {"afterRevision": sent_messages[0].revision}).json()
    assert (len(changes["tasks"]), changes["messages"][0]["sequence"]) == (2, 2)


@with_commits
def test_progress_is_visible_during_an_import(session, monkeypatch):
    states = []
    run_during_import(
        monkeypatch, lambda: states.append(Import.objects.values_list("state", "progress").get())
    )

    import_file(session, CONTENT)

    assert states == [("running", insertion.STAGED_PERCENT)]


@with_commits
def test_second_job_during_an_import_does_nothing(session, monkeypatch):
    run_during_import(monkeypatch, lambda: jobs.run_import_job(str(Import.objects.get().id)))

    import_file(session, CONTENT)

    assert Task.objects.count() == 2


@with_commits
def test_importer_who_loses_edit_access_meanwhile_imports_nothing(session, mia, monkeypatch):
    preview = create_file_preview(session, CONTENT, mia)
    run_during_import(monkeypatch, lambda: mia.grants.update(level=Level.READ))

    confirm_preview(create_client(mia), preview)

    assert (preview.error, Task.objects.count()) == ("You need Edit access to do this.", 0)


@with_commits
def test_assignee_who_loses_access_meanwhile_is_unassigned(session, mia, monkeypatch):
    run_during_import(monkeypatch, lambda: mia.grants.all().delete())

    import_file(session, CONTENT)

    assert set(Task.objects.values_list("assignee", flat=True)) == {None}


@with_commits
def test_task_created_meanwhile_gets_its_own_board_order(session, monkeypatch):
    run_during_import(monkeypatch, lambda: factories.TaskFactory(session=session, board_order=0))

    import_file(session, CONTENT)

    assert len(set(Task.objects.values_list("board_order"))) == 3


@with_commits
def test_import_fails_if_other_writes_use_up_its_revisions(session, client, monkeypatch):
    monkeypatch.setattr(staged_writes, "REVISION_HEADROOM", 1)
    run_during_import(
        monkeypatch, lambda: factories.MessageFactory.create_batch(2, session=session)
    )
    preview = create_file_preview(session, CONTENT)

    confirm_preview(client, preview)

    assert (preview.state, Task.objects.count()) == ("failed", 0)


def test_undo_moves_only_the_imported_tasks_to_the_trash(session, client, monkeypatch):
    monkeypatch.setattr(limits, "BULK_TASKS", 1)
    own_task = factories.TaskFactory(session=session)
    path = f"/imports/{import_file(session, CONTENT)['id']}"

    client.post(f"{path}/undo")

    assert (client.get(path).json()["state"], Task.objects.get()) == ("undone", own_task)
    assert {row["title"] for row in client.get("/trash").json()["results"]} == {"Paint", "Sand"}


def test_undo_withdraws_the_notifications(session, client, mia):
    client.post(f"/imports/{import_file(session, CONTENT)['id']}/undo")

    assert not Notification.objects.exists()


def test_undo_removes_only_new_sections_that_are_empty(session, client):
    result = import_file(session, "Task,Section\nPaint,Hall\nSand,Roof")
    factories.TaskFactory(session=session, section=Section.objects.get(name="Roof"))

    client.post(f"/imports/{result['id']}/undo")

    assert Section.objects.get().name == "Roof"


def test_repeated_undo_leaves_a_restored_task(session, client):
    path = f"/imports/{import_file(session, CONTENT)['id']}/undo"
    client.post(path)
    client.post(f"/trash/{Task.with_trash.get(title='Paint').id}/restore")

    client.post(path)

    assert Task.objects.get().title == "Paint"


def test_file_is_not_kept_after_the_import(session):
    import_file(session, CONTENT)

    assert not ImportContent.objects.exists()


def test_abandoned_preview_is_purged(session):
    finished_id = import_file(session, CONTENT)["id"]
    create_file_preview(session, CONTENT)

    run_later(jobs.delete_expired_imports, hours=limits.IMPORT_PREVIEW_HOURS + 1)

    assert (str(Import.objects.get().id), ImportContent.objects.count()) == (finished_id, 0)


def test_user_keeps_only_the_newest_previews(session):
    previews = [create_file_preview(session, CONTENT) for _ in range(limits.IMPORT_PREVIEWS + 1)]

    assert set(Import.objects.all()) == set(previews[1:])


def test_previews_are_erased_with_their_user(session, mia):
    create_file_preview(session, CONTENT, mia)

    delete_user(user=mia)

    assert (Import.objects.count(), ImportContent.objects.count()) == (0, 0)
