from datetime import UTC, datetime, timedelta
from zoneinfo import ZoneInfo

import pytest

from testing.assertions import assert_constant_statement_count
from testing.clients import create_client
from testing.factories import SectionFactory, SessionFactory, TaskFactory
from threadwork.chat.models import Message
from threadwork.tasks.models import Task

pytestmark = pytest.mark.django_db


def list_tasks(session, **query):
    return create_client(session.owner).get(f"/sessions/{session.id}/tasks", query)


def list_ids(session, **query):
    return [task["id"] for task in list_tasks(session, **query).json()["results"]]


def list_due_days(session, zone_name):
    """The days of March 2027, among 11 to 15, on which the session has a task due."""
    due_days = []
    for day in range(11, 16):
        start = datetime(2027, 3, day, tzinfo=ZoneInfo(zone_name))
        end = start + timedelta(days=1)
        if list_ids(session, dueFrom=start.isoformat(), dueTo=end.isoformat(), timeZone=zone_name):
            due_days.append(day)
    return due_days


def bulk_create_tasks(session, task_count):
    first_sequence = session.last_sequence + 1
    cards = Message.objects.bulk_create(
        Message(session=session, author=session.owner, kind="task_card", sequence=sequence)
        for sequence in range(first_sequence, first_sequence + task_count)
    )
    Task.objects.bulk_create(
        Task(session=session, creator=session.owner, title="Task", message=card) for card in cards
    )


def test_2000_tasks_fit_in_one_page():
    session = SessionFactory()
    bulk_create_tasks(session, 2000)

    page = list_tasks(session).json()

    assert (len(page["results"]), page["nextCursor"]) == (2000, None)


def test_statement_count_does_not_grow_with_the_tasks():
    session = TaskFactory().session
    small = list_tasks(session)
    bulk_create_tasks(session, 1999)

    large = list_tasks(session)

    assert len(large.json()["results"]) == 2000
    assert_constant_statement_count(small.statements, large.statements)


def test_task_that_moves_between_pages_is_listed_once():
    session = SessionFactory()
    tasks = TaskFactory.create_batch(3, session=session)
    cursor = list_tasks(session, limit=2).json()["nextCursor"]

    create_client(session.owner).patch(f"/tasks/{tasks[2].id}", {"boardOrder": -1})

    assert list_ids(session, cursor=cursor) == [str(tasks[2].id)]


@pytest.mark.parametrize("parameter", ["status", "priority", "assigneeId", "sectionId"])
def test_filter_keeps_matching_tasks(parameter):
    session = SessionFactory()
    section = SectionFactory(session=session)
    TaskFactory(session=session)
    match = TaskFactory(
        session=session, status="wip", priority="high", assignee=session.owner, section=section
    )
    values = {
        "status": ["wip", "blocked"],
        "priority": "high",
        "assigneeId": session.owner_id,
        "sectionId": section.id,
    }

    assert list_ids(session, **{parameter: values[parameter]}) == [str(match.id)]


@pytest.mark.parametrize("day", [12, 14])
@pytest.mark.parametrize(
    "zone_name", ["Europe/Vienna", "America/New_York", "America/Los_Angeles", "Pacific/Auckland"]
)
def test_date_only_task_is_due_on_one_day_in_every_zone(zone_name, day):
    task = TaskFactory(due_at=datetime(2027, 3, day, tzinfo=UTC), due_all_day=True)

    assert list_due_days(task.session, zone_name) == [day]


@pytest.mark.parametrize(
    ("zone_name", "expected_day"), [("America/Los_Angeles", 12), ("Europe/Vienna", 13)]
)
def test_timed_task_is_due_on_its_local_day(zone_name, expected_day):
    task = TaskFactory(due_at=datetime(2027, 3, 12, 23, 30, tzinfo=ZoneInfo("America/Los_Angeles")))

    assert list_due_days(task.session, zone_name) == [expected_day]


@pytest.mark.parametrize(
    ("parameter", "value"),
    [
        ("status", "done"),
        ("dueFrom", "0001-01-01T00:00:00Z"),
        ("timeZone", "Mars/Olympus"),
        ("limit", 2001),
    ],
)
def test_invalid_parameter_is_reported_on_its_field(parameter, value):
    response = list_tasks(SessionFactory(), **{parameter: value})

    assert list(response.json()["fieldErrors"]) == [parameter]
