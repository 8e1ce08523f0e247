import pytest

from testing.clients import capture_statements
from testing.factories import create_participant
from threadwork.events.jobs import send_event_reminders
from threadwork.events.tests.helpers import build_times
from threadwork.notifications.tests.helpers import list_entries
from threadwork.sessions.models import Level


@pytest.fixture
def run_job_at(time_machine):
    def run_job(*times):
        for time in times:
            time_machine.move_to(f"2027-{time}:00+00:00", tick=False)
            send_event_reminders()

    return run_job


def list_reminded_dates(user):
    reminders = user.notifications.filter(kind="event_soon").order_by("created_at")
    return [row.occurrence_date and f"{row.occurrence_date:%m-%d}" for row in reminders]


@pytest.mark.parametrize(
    ("minutes", "time", "expected_count"),
    [(10, "08:49", 0), (10, "08:50", 1), (0, "09:01", 1), (10, "09:06", 0), (None, "09:00", 0)],
)
def test_reminder_is_sent_between_its_time_and_the_start(
    calendar, run_job_at, minutes, time, expected_count
):
    calendar.create_event(reminderMinutes=minutes)

    run_job_at(f"03-01T{time}")

    assert len(list_reminded_dates(calendar.session.owner)) == expected_count


def test_each_occurrence_is_reminded_once(calendar, run_job_at):
    calendar.create_series(reminderMinutes=10)

    run_job_at("03-01T08:50", "03-01T08:51", "03-08T08:50", "03-08T08:51")

    assert list_reminded_dates(calendar.session.owner) == ["03-01", "03-08"]


@pytest.mark.parametrize("scope", ["this", "following", "all"])
def test_edit_that_keeps_the_time_does_not_repeat_the_reminder(calendar, run_job_at, scope):
    series = calendar.create_series(reminderMinutes=10)
    run_job_at("03-08T08:50")

    calendar.update_event(series, scope, "03-08", title="New", reminderMinutes=5)
    run_job_at("03-08T08:56")

    [entry] = list_entries(calendar.session.owner)
    assert entry["preview"] == "New · today at 09:00"


@pytest.mark.parametrize("scope", ["this", "following", "all"])
def test_move_replaces_the_unread_reminder_at_the_new_time(calendar, run_job_at, scope):
    series = calendar.create_series(reminderMinutes=10)
    run_job_at("03-08T08:50")

    calendar.update_event(series, scope, "03-08", **build_times("03-08", hour=11))
    run_job_at("03-08T08:51", "03-08T10:50")

    [entry] = list_entries(calendar.session.owner)
    assert (entry["preview"], entry["createdAt"][11:16]) == ("Stand-up · today at 11:00", "10:50")


def test_deleted_occurrence_is_not_reminded(calendar, run_job_at):
    calendar.delete_event(calendar.create_series(reminderMinutes=10), "this", "03-08")

    run_job_at("03-08T08:50")

    assert list_reminded_dates(calendar.session.owner) == []


@pytest.mark.parametrize("scope", ["this", "following", "all"])
def test_restored_occurrences_are_reminded(calendar, run_job_at, scope):
    series = calendar.create_series(reminderMinutes=10)
    calendar.restore_event(calendar.delete_event(series, scope, "03-08"))

    run_job_at("03-08T08:50", "03-15T08:50")

    assert list_reminded_dates(calendar.session.owner) == ["03-08", "03-15"]


@pytest.mark.parametrize(("has_attendees", "expected_count"), [(True, 0), (False, 1)])
def test_reminder_reaches_everyone_only_without_attendees(
    calendar, run_job_at, has_attendees, expected_count
):
    reader = create_participant(calendar.session, Level.READ)
    attendee_ids = [calendar.session.owner_id] if has_attendees else []
    calendar.create_event(reminderMinutes=10, attendeeIds=attendee_ids)

    run_job_at("03-01T08:50")

    assert len(list_reminded_dates(reader)) == expected_count


def test_all_day_reminder_is_sent_at_nine_in_each_users_zone(calendar, run_job_at):
    reader = create_participant(calendar.session, Level.READ)
    reader.time_zone = "America/Los_Angeles"
    reader.save()
    calendar.create_event(
        reminderMinutes=0, allDay=True, startAt="2027-03-01T00:00Z", endAt="2027-03-02T00:00Z"
    )

    run_job_at("03-01T08:59", "03-01T09:00", "03-01T16:59", "03-01T17:00")

    users = [calendar.session.owner, reader]
    assert [user.notifications.get().created_at.hour for user in users] == [9, 17]


def test_lead_time_above_the_interval_sends_no_backlog(calendar, run_job_at):
    calendar.create_series("FREQ=DAILY", reminderMinutes=7 * 24 * 60)

    run_job_at("02-26T12:00")

    assert list_reminded_dates(calendar.session.owner) == ["03-05"]


def test_archived_session_is_not_reminded(calendar, run_job_at):
    calendar.create_event(reminderMinutes=10)
    calendar.client.patch(f"/sessions/{calendar.session.id}", {"archived": True})

    run_job_at("03-01T08:50")

    assert list_reminded_dates(calendar.session.owner) == []


def test_reminder_of_an_ended_event_is_not_pushed(calendar, run_job_at):
    calendar.create_event(reminderMinutes=10)

    run_job_at("03-01T08:50", "03-01T10:00")

    assert [row["shouldPush"] for row in list_entries(calendar.session.owner)] == [False]


def test_run_without_a_due_reminder_takes_one_statement(calendar, run_job_at):
    calendar.create_series(reminderMinutes=10)
    run_job_at("03-01T08:50")

    with capture_statements() as statements:
        run_job_at("03-01T08:51")

    assert len(statements) == 1
