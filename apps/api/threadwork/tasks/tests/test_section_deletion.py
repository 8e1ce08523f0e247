"""The deletion of a section with more tasks than one batch."""

from unittest.mock import patch

import pytest

from testing.clients import create_client
from testing.factories import SectionFactory, TaskFactory, create_participant
from threadwork.activity.models import ActivityEntry
from threadwork.sessions.models import Level
from threadwork.tasks.jobs import resume_section_deletions
from threadwork.tasks.models import Section, Task

pytestmark = pytest.mark.django_db


@pytest.fixture
def section(monkeypatch):
    monkeypatch.setattr("threadwork.tasks.section_tasks.BATCH_SIZE", 2)
    section = SectionFactory(name="Backlog")
    TaskFactory.create_batch(5, session=section.session, section=section)
    return section


@pytest.fixture
def client(section):
    return create_client(section.session.owner)


def delete_without_job(section, user=None):
    with patch("threadwork.tasks.sections.enqueue_job"):
        return create_client(user or section.session.owner).delete(f"/sections/{section.id}")


def test_request_detaches_one_batch(section):
    response = delete_without_job(section)

    assert response.status_code == 200
    assert Task.objects.filter(section=None).count() == 2


def test_job_detaches_the_other_tasks_and_deletes_the_row(section, client):
    client.delete(f"/sections/{section.id}")

    assert Task.objects.filter(section=None).count() == 5
    assert not Section.with_deleted.exists()


def test_lost_job_is_resumed(section):
    delete_without_job(section)

    resume_section_deletions()

    assert Task.objects.filter(section=None).count() == 5


def test_activity_of_every_task_names_the_section_and_the_user_who_deleted_it(section):
    editor = create_participant(section.session, Level.EDIT)
    delete_without_job(section, editor)

    resume_section_deletions()

    entries = ActivityEntry.objects.filter(field="section")
    assert list(entries.values_list("actor", "before__sectionName")) == [(editor.id, "Backlog")] * 5


def test_section_is_unlisted_before_the_job_runs(section, client):
    delete_without_job(section)

    assert client.get(f"/sessions/{section.session_id}/sections").json()["results"] == []


def test_name_is_available_before_the_job_runs(section, client):
    delete_without_job(section)

    response = client.post(f"/sessions/{section.session_id}/sections", {"name": "Backlog"})

    assert response.status_code == 201


def test_section_accepts_no_task_before_the_job_runs(section, client):
    task = TaskFactory(session=section.session)
    delete_without_job(section)

    assert client.patch(f"/tasks/{task.id}", {"sectionId": section.id}).status_code == 422


def test_task_that_awaits_the_job_can_be_edited(section, client):
    delete_without_job(section)
    task = Task.objects.filter(section=section).first()

    assert client.patch(f"/tasks/{task.id}", {"title": "Renamed"}).status_code == 200


def test_job_finishes_in_a_trashed_session(section, client):
    delete_without_job(section)
    client.delete(f"/sessions/{section.session_id}")

    resume_section_deletions()

    assert not Section.with_deleted.exists()
