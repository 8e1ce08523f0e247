from datetime import UTC, datetime

import pytest

from testing.assertions import assert_constant_statement_count
from testing.clients import create_client
from testing.factories import TaskFactory, UserFactory, create_participant
from threadwork.core import limits
from threadwork.events.jobs import send_event_reminders
from threadwork.events.tests.helpers import Calendar
from threadwork.notifications.tests.helpers import list_entries
from threadwork.sessions.models import Level
from threadwork.tasks.jobs import send_due_reminders

DUE_AT = datetime(2027, 3, 1, 9, 30, tzinfo=UTC)


@pytest.fixture
def calendar(db, time_machine):
    time_machine.move_to("2027-02-26T12:00:00+00:00", tick=False)
    return Calendar()


def create_task(calendar, **fields):
    owner = calendar.session.owner
    return TaskFactory(session=calendar.session, assignee=owner, due_at=DUE_AT, **fields)


def list_reminders(user):
    return create_client(user).get("/me/reminders").json()["results"]


def list_times(calendar):
    return [row["remindAt"][5:16] for row in list_reminders(calendar.session.owner)]


def test_reminders_of_events_and_tasks_are_listed_in_order(calendar):
    calendar.create_series("FREQ=WEEKLY;COUNT=2", reminderMinutes=10)
    create_task(calendar)

    assert list_times(calendar) == ["03-01T08:30", "03-01T08:50", "03-08T08:50"]


def test_text_is_written_for_the_time_of_the_reminder(calendar):
    calendar.create_event(reminderMinutes=24 * 60, location="Room 2")
    create_task(calendar, title="Invoice")

    name = calendar.session.name
    assert [(row["title"], row["body"]) for row in list_reminders(calendar.session.owner)] == [
        (f"An event in {name} is coming up", "Stand-up · tomorrow at 09:00 · Room 2"),
        (f"A task in {name} is due soon", "Invoice · due at 09:30"),
    ]


def test_text_shortens_the_url_of_a_call_to_its_host(calendar):
    location = "Room 2 or https://call.example/j/123?pwd=secret"
    calendar.create_event(reminderMinutes=24 * 60, location=location)

    [reminder] = list_reminders(calendar.session.owner)

    assert reminder["body"] == "Stand-up · tomorrow at 09:00 · Room 2 or call.example"


def test_notification_has_the_key_and_target_of_its_reminder(calendar, time_machine):
    calendar.create_series("FREQ=WEEKLY;COUNT=1", reminderMinutes=10)
    create_task(calendar)
    reminders = list_reminders(calendar.session.owner)
    time_machine.move_to("2027-03-01T08:50:00+00:00")

    send_event_reminders()
    send_due_reminders()

    fields = ["kind", "sessionId", "refKind", "refId", "occurrenceDate"]
    entries = list_entries(calendar.session.owner)
    assert len(entries) == 2
    assert {row["reminderKey"]: [row[field] for field in fields] for row in entries} == {
        row["key"]: [row[field] for field in fields] for row in reminders
    }


@pytest.mark.parametrize(
    ("path", "body", "expected_kinds"),
    [
        ("/me/device", {"pushEnabled": False}, []),
        ("/me/device", {"prefs": {"event_soon": False}}, ["due_soon"]),
        ("/me/device", {"prefs": {"due_soon": False}}, ["event_soon"]),
        ("/sessions/{}/preferences", {"notify": "none"}, []),
        ("/sessions/{}", {"archived": True}, []),
    ],
)
def test_setting_omits_its_reminders(calendar, path, body, expected_kinds):
    calendar.create_event(reminderMinutes=10)
    create_task(calendar)

    calendar.client.patch(path.format(calendar.session.id), body)

    assert [row["kind"] for row in list_reminders(calendar.session.owner)] == expected_kinds


@pytest.mark.parametrize(
    ("quiet_end", "expected_times"),
    [("07:00", ["03-01T08:00"]), ("08:30", ["03-01T08:30"]), ("10:00", [])],
)
def test_quiet_hours_postpone_a_reminder_until_it_expires(calendar, quiet_end, expected_times):
    calendar.create_event(reminderMinutes=60)

    calendar.client.patch("/me/device", {"quietHours": {"start": "22:00", "end": quiet_end}})

    assert list_times(calendar) == expected_times


def test_postponed_reminder_that_was_read_is_omitted(calendar, time_machine):
    calendar.create_event(reminderMinutes=60)
    calendar.client.patch("/me/device", {"quietHours": {"start": "22:00", "end": "08:30"}})
    time_machine.move_to("2027-03-01T08:00:00+00:00")
    send_event_reminders()

    calendar.client.post("/notifications/read")

    assert list_times(calendar) == []


@pytest.mark.parametrize("fields", [{"status": "completed"}, {"due_all_day": True}])
def test_completed_and_date_only_tasks_are_omitted(calendar, fields):
    due_at = datetime(2027, 3, 1, tzinfo=UTC)
    TaskFactory(session=calendar.session, assignee=calendar.session.owner, due_at=due_at, **fields)

    assert list_times(calendar) == []


def test_deleted_items_are_omitted(calendar):
    calendar.delete_event(calendar.create_event(reminderMinutes=10))
    calendar.client.delete(f"/tasks/{create_task(calendar).id}")

    assert list_times(calendar) == []


def test_user_outside_the_attendees_gets_no_reminder(calendar):
    reader = create_participant(calendar.session, Level.READ)
    calendar.create_event(reminderMinutes=10, attendeeIds=[calendar.session.owner_id])

    assert list_reminders(reader) == []


def test_user_without_access_gets_no_reminder(calendar):
    calendar.create_event(reminderMinutes=10)

    assert list_reminders(UserFactory()) == []


def test_long_list_is_cut_in_a_constant_number_of_statements(calendar):
    calendar.create_event(reminderMinutes=10)
    small = calendar.client.get("/me/reminders")
    for _ in range(3):
        calendar.create_series("FREQ=DAILY", reminderMinutes=10)
        create_task(calendar)

    large = calendar.client.get("/me/reminders")

    assert len(large.json()["results"]) == limits.UPCOMING_REMINDERS
    assert_constant_statement_count(small.statements, large.statements)
