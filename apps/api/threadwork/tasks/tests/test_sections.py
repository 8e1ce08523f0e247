from uuid import uuid4

import pytest

from testing.clients import create_client
from testing.factories import SectionFactory, SessionFactory, TaskFactory
from threadwork.core import limits
from threadwork.sessions.models import Session, Tombstone
from threadwork.sessions.writes import lock_sessions
from threadwork.tasks.models import Task
from threadwork.tasks.sections import delete_all_sections

pytestmark = pytest.mark.django_db


def post_section(session, name, **body):
    return create_client(session.owner).post(
        f"/sessions/{session.id}/sections", {"name": name, **body}
    )


def patch_section(section, **body):
    return create_client(section.session.owner).patch(f"/sections/{section.id}", body)


def list_names(session):
    response = create_client(session.owner).get(f"/sessions/{session.id}/sections")
    return [section["name"] for section in response.json()["results"]]


def test_new_section_is_last():
    section = SectionFactory(name="Website", order=7)

    post_section(section.session, "Press")

    assert list_names(section.session) == ["Website", "Press"]


def test_duplicate_create_returns_the_same_section():
    session, section_id = SessionFactory(), uuid4()

    responses = [post_section(session, "Press", id=section_id) for _ in range(2)]

    assert responses[0].json() == responses[1].json()


def test_duplicate_name_is_rejected_in_any_letter_case():
    section = SectionFactory(name="Press")

    assert "name" in post_section(section.session, " PRESS ").json()["fieldErrors"]


def test_section_count_is_limited():
    session = SessionFactory()
    SectionFactory.create_batch(limits.SESSION_SECTIONS, session=session)

    assert "at most 100 sections" in post_section(session, "Press").json()["message"]


def test_chat_session_rejects_sections():
    assert post_section(SessionFactory(type="chat"), "Press").json()["code"] == "chat_session"


def test_rename_can_change_only_the_letter_case():
    assert patch_section(SectionFactory(name="press"), name="Press").json()["name"] == "Press"


@pytest.mark.parametrize(
    ("name", "order", "expected_names"),
    [("A", 1, "BAC"), ("A", 99, "BCA"), ("C", 0, "CAB"), ("B", 1, "ABC")],
)
def test_order_moves_the_section_to_that_index(name, order, expected_names):
    session = SessionFactory()
    sections = {letter: SectionFactory(session=session, name=letter) for letter in "ABC"}

    patch_section(sections[name], order=order)

    assert list_names(session) == list(expected_names)


def test_changes_include_the_tasks_of_a_deleted_section_without_it():
    section = SectionFactory()
    session = section.session
    task = TaskFactory(session=session, section=section)
    client = create_client(session.owner)

    client.delete(f"/sections/{section.id}")

    changes = client.get(f"/sessions/{session.id}/changes", {"afterRevision": session.revision})
    [synced_task] = changes.json()["tasks"]
    assert (synced_task["id"], synced_task["sectionId"]) == (str(task.id), None)


def test_deleting_all_sections_affects_one_session():
    section, other_section = SectionFactory(), SectionFactory()
    TaskFactory(session=other_section.session, section=other_section)

    with lock_sessions(Session.objects.filter(id=section.session_id)) as [write]:
        delete_all_sections(write)

    assert Tombstone.objects.get().id == section.id
    assert Task.objects.get().section == other_section
