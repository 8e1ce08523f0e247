import pytest

from testing import factories
from threadwork.core import limits
from threadwork.notifications.models import Notification
from threadwork.tasks.models import Section, Task
from threadwork.transfers.tests.import_helpers import (
    TWO_TASKS_CSV,
    import_file,
)

pytestmark = pytest.mark.django_db


def test_undo_moves_only_the_imported_tasks_to_the_trash(session, client, monkeypatch):
    monkeypatch.setattr(limits, "BULK_TASKS", 1)
    own_task = factories.TaskFactory(session=session)
    path = f"/imports/{import_file(session, TWO_TASKS_CSV)['id']}"

    client.post(f"{path}/undo")

    assert (client.get(path).json()["state"], Task.objects.get()) == ("undone", own_task)
    assert {row["title"] for row in client.get("/trash").json()["results"]} == {"Paint", "Sand"}


def test_undo_withdraws_the_notifications(session, client, mia):
    client.post(f"/imports/{import_file(session, TWO_TASKS_CSV)['id']}/undo")

    assert not Notification.objects.exists()


def test_undo_removes_only_new_sections_that_are_empty(session, client):
    result = import_file(session, "Task,Section\nPaint,Hall\nSand,Roof")
    factories.TaskFactory(session=session, section=Section.objects.get(name="Roof"))

    client.post(f"/imports/{result['id']}/undo")

    assert Section.objects.get().name == "Roof"


def test_repeated_undo_leaves_a_restored_task(session, client):
    path = f"/imports/{import_file(session, TWO_TASKS_CSV)['id']}/undo"
    client.post(path)
    client.post(f"/trash/{Task.with_trash.get(title='Paint').id}/restore")

    client.post(path)

    assert Task.objects.get().title == "Paint"
