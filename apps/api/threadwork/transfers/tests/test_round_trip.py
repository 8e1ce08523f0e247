"""Exporting a session's tasks and importing the file gives the same tasks."""

from datetime import UTC, datetime

import pytest
from hypothesis import Phase, given, settings
from hypothesis import strategies as st

from testing import factories
from testing.clients import create_client
from threadwork.core.text import has_visible_character
from threadwork.tasks.models import Priority, Section, Task, TaskStatus
from threadwork.transfers.tests.exports import export_csv
from threadwork.transfers.tests.import_helpers import import_file, list_subtasks

pytestmark = pytest.mark.django_db

COMPARED_FIELDS = (
    *("title", "description", "status", "priority", "section__name", "assignee", "color"),
    *("due_at", "due_all_day", "recurrence", "needs_approval", "approver", "approval"),
)
# Without "\r": an import reads every line end as "\n".
AWKWARD_FRAGMENTS = [
    *("=SUM(A1:A9)", "'=1", "'", "+", "-", "@", '"', '""', ",", ";", "\t", "\\", " ", "  "),
    *("\n", "\n\n", "\u2028", "\u00a0", "\ufeff", "\u200f", "\x0b", "\x1f", "\x85"),
    *("[x] ", "- ", "# ", "**", "<b>", "&amp;", "sep=;", "007", "1e5", "3/4", "TRUE", "N/A"),
    *("Title", "Done", "e\u0301", "Ã©", "مرحبا", "发布", "👩‍👩‍👧"),
]

texts = st.lists(st.sampled_from(AWKWARD_FRAGMENTS), max_size=6).map("".join)
names = texts.filter(has_visible_character)
task_inputs = st.fixed_dictionaries(
    {
        "title": names,
        "description": texts,
        "status": st.sampled_from(TaskStatus.values),
        "priority": st.sampled_from(Priority.values),
        "subtasks": st.lists(
            st.fixed_dictionaries({"text": names, "done": st.booleans()}), max_size=2
        ),
    }
)


def describe_tasks(session):
    tasks = Task.objects.filter(session=session).order_by("status", "board_order")
    return [
        {**values, "subtasks": list_subtasks(task)}
        for task, values in zip(tasks, tasks.values(*COMPARED_FIELDS), strict=True)
    ]


def import_export(source, target=None):
    target = target or factories.SessionFactory(owner=source.owner)
    import_file(target, export_csv(source))
    return target


def post_valid(client, path, body):
    response = client.post(path, body)
    assert response.status_code == 201, response.json()
    return response.json()


# Shrinking takes minutes, because each example runs an import.
@settings(max_examples=20, phases=[Phase.generate])
@given(st.lists(task_inputs, min_size=1, max_size=4), names)
def test_any_text_comes_back_unchanged(inputs, section_name):
    source = factories.SessionFactory()
    client = create_client(source.owner)
    section = post_valid(client, f"/sessions/{source.id}/sections", {"name": section_name})
    for fields in inputs:
        body = {**fields, "sectionId": section["id"]}
        task = post_valid(client, f"/sessions/{source.id}/tasks", body)
        client.patch(f"/tasks/{task['id']}/subtasks", {"items": fields["subtasks"]})

    assert describe_tasks(import_export(source)) == describe_tasks(source)


@pytest.mark.parametrize(
    "fields",
    [
        {"title": "=SUM(A1:A9)"},
        {"title": "101", "description": "Repaint this room"},
        {"title": "Total"},
        {"title": "x" * 200, "description": "=" * 10_000},
        {"color": "#ff0000"},
        {"due_at": datetime(2027, 3, 4, tzinfo=UTC), "due_all_day": True},
        {"due_at": datetime(2027, 3, 3, 23, tzinfo=UTC)},
        {"due_at": datetime(2027, 3, 4, 9, 30, 15, 250_000, tzinfo=UTC)},
        {"due_at": datetime(2027, 10, 31, 1, 30, tzinfo=UTC)},
        {
            "due_at": datetime(2027, 3, 15, 1, tzinfo=UTC),
            "recurrence": {"rule": "FREQ=WEEKLY;BYDAY=MO,TH", "timeZone": "Asia/Tokyo"},
        },
        {
            "due_at": datetime(2027, 3, 31, tzinfo=UTC),
            "due_all_day": True,
            "recurrence": {"rule": "FREQ=MONTHLY;BYMONTHDAY=-1", "timeZone": "America/Denver"},
        },
    ],
    ids=[
        *("formula", "number", "total", "longest_text", "color", "all_day", "local_midnight"),
        *("milliseconds", "repeated_hour", "timed_repeat", "all_day_repeat"),
    ],
)
def test_fields_come_back_unchanged(fields):
    source = factories.TaskFactory(session__owner__time_zone="Europe/Berlin", **fields).session

    assert describe_tasks(import_export(source)) == describe_tasks(source)


@pytest.mark.parametrize(
    ("status", "approval"),
    [("created", "none"), ("pending", "requested"), ("wip", "rejected"), ("completed", "approved")],
)
def test_people_with_one_name_and_the_approval_come_back_unchanged(status, approval):
    source = factories.SessionFactory()
    target = factories.SessionFactory(owner=source.owner)
    assignee, approver = (factories.create_participant(source, display_name="Sam") for _ in "ab")
    for user in (assignee, approver):
        factories.GrantFactory(session=target, user=user)
    fields = {"needs_approval": True, "status": status, "approval": approval}
    factories.TaskFactory(session=source, assignee=assignee, approver=approver, **fields)

    assert describe_tasks(import_export(source, target)) == describe_tasks(source)


def test_sections_come_back_in_their_order():
    source = factories.SessionFactory()
    for order, (name, status) in enumerate([("Plan", "completed"), ("Build", "created")]):
        section = factories.SectionFactory(session=source, name=name, order=order)
        factories.TaskFactory(session=source, section=section, status=status)

    sections = Section.objects.filter(session=import_export(source)).order_by("order")

    assert [section.name for section in sections] == ["Plan", "Build"]
