"""Confirming, running and purging an import."""

from datetime import timedelta

import pytest
import time_machine
from django.utils import timezone

from testing import factories
from threadwork.accounts.user_deletion import delete_user
from threadwork.chat.models import Message
from threadwork.core import limits
from threadwork.notifications.models import Notification
from threadwork.sessions.access import get_levels
from threadwork.sessions.models import Level, Session
from threadwork.tasks.models import Section, Task
from threadwork.transfers import jobs
from threadwork.transfers.importing import execution, insertion, services
from threadwork.transfers.models import Import, ImportContent
from threadwork.transfers.tests.import_helpers import (
    TWO_TASKS_CSV,
    confirm_preview,
    create_file_preview,
    import_file,
    upload_file,
)

pytestmark = pytest.mark.django_db


@pytest.fixture
def lost_jobs(monkeypatch):
    monkeypatch.setattr(services, "enqueue_job", lambda *_: None)


def run_later(job, **duration):
    with time_machine.travel(timezone.now() + timedelta(**duration)):
        job()


def test_preview_creates_nothing_visible(session, client, events):
    response = upload_file(client, None, TWO_TASKS_CSV, name="Hall plan.csv")

    assert (response.json()["state"], response.json()["sessionName"]) == ("preview", "Hall plan")
    assert (Session.objects.count(), Task.objects.count(), events.emitted) == (1, 0, [])


def test_import_adds_one_chat_line(session):
    import_file(session, TWO_TASKS_CSV)

    assert Message.objects.get().body == "imported 2 tasks from a spreadsheet"


def test_each_assignee_gets_one_notification(session, mia):
    import_file(session, TWO_TASKS_CSV)

    notification = Notification.objects.get()
    assert (notification.user, len(notification.task_ids)) == (mia, 2)


def test_imported_task_is_searchable(session, client):
    import_file(session, TWO_TASKS_CSV)

    assert str(Task.objects.get(title="Paint").id) in client.get("/search?q=paint").text


def test_tasks_keep_the_files_order_across_batches(session, monkeypatch):
    monkeypatch.setattr(insertion, "BATCH_SIZE", 2)

    import_file(session, "Task\nA\nB\nC\nD\nE")

    assert "".join(task.title for task in Task.objects.order_by("board_order")) == "ABCDE"


def test_new_session_is_shared_with_only_the_matched_people(session, client, mia):
    factories.create_participant(session, display_name="Noor Aziz")
    preview = create_file_preview(None, TWO_TASKS_CSV, session.owner)

    confirm_preview(client, preview)

    assert get_levels(preview.session_id) == {session.owner_id: Level.OWNER, mia.id: Level.EDIT}
    assert Task.objects.filter(session=preview.session_id, assignee=mia).count() == 2


def test_member_who_joined_after_the_preview_gets_no_access(session, client):
    preview = create_file_preview(None, TWO_TASKS_CSV, session.owner)
    factories.create_participant(session, display_name="Mia Holt")

    confirm_preview(client, preview)

    assert list(get_levels(preview.session_id)) == [session.owner_id]


def test_repeated_confirmation_and_job_import_once(session, client):
    preview = create_file_preview(session, TWO_TASKS_CSV)
    confirm_preview(client, preview)

    confirm_preview(client, preview)
    jobs.run_import_job(str(preview.id))

    assert (preview.state, Task.objects.count()) == ("done", 2)


def test_lost_job_is_resumed(session, client, lost_jobs):
    confirm_preview(client, create_file_preview(session, TWO_TASKS_CSV))

    run_later(jobs.resume_stalled_imports, minutes=2)

    assert (Import.objects.get().state, Task.objects.count()) == ("done", 2)


def test_import_whose_worker_keeps_dying_fails(session, client, lost_jobs):
    confirm_preview(client, create_file_preview(session, TWO_TASKS_CSV))
    Import.objects.update(attempt_count=execution.MAX_ATTEMPT_COUNT)

    run_later(jobs.resume_stalled_imports, minutes=2)

    assert Import.objects.get().state == "failed"


def test_failure_leaves_no_task_and_no_new_session(session, client, monkeypatch):
    monkeypatch.setattr(insertion, "post_system_message", None)
    preview = create_file_preview(None, TWO_TASKS_CSV, session.owner)

    confirm_preview(client, preview)

    assert (preview.state, preview.session_id) == ("failed", None)
    assert (Session.objects.count(), Task.objects.count(), Section.objects.count()) == (1, 0, 0)


def test_failed_import_can_be_confirmed_again(session, client, monkeypatch):
    preview = create_file_preview(session, TWO_TASKS_CSV)
    with monkeypatch.context() as patch:
        patch.setattr(insertion, "post_system_message", None)
        confirm_preview(client, preview)

    confirm_preview(client, preview)

    assert (preview.state, preview.error, Task.objects.count()) == ("done", None, 2)


def test_file_is_not_kept_after_the_import(session):
    import_file(session, TWO_TASKS_CSV)

    assert not ImportContent.objects.exists()


def test_abandoned_preview_is_purged(session):
    finished_id = import_file(session, TWO_TASKS_CSV)["id"]
    create_file_preview(session, TWO_TASKS_CSV)

    run_later(jobs.delete_expired_imports, hours=limits.IMPORT_PREVIEW_HOURS + 1)

    assert (str(Import.objects.get().id), ImportContent.objects.count()) == (finished_id, 0)


def test_user_keeps_only_the_newest_previews(session):
    previews = [
        create_file_preview(session, TWO_TASKS_CSV) for _ in range(limits.IMPORT_PREVIEWS + 1)
    ]

    assert set(Import.objects.all()) == set(previews[1:])


def test_previews_are_erased_with_their_user(session, mia):
    create_file_preview(session, TWO_TASKS_CSV, mia)

    delete_user(user=mia)

    assert (Import.objects.count(), ImportContent.objects.count()) == (0, 0)
