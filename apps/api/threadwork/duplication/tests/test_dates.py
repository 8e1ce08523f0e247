from datetime import datetime

import pytest

from testing.clients import create_client
from testing.factories import EventFactory, SessionFactory, TaskFactory
from threadwork.duplication.tests.helpers import list_copied, send_duplicate

pytestmark = pytest.mark.django_db

EVENTS = "events?endsAfter=2028-01-01T00:00:00Z&startsBefore=2029-01-01T00:00:00Z"
WEEKDAYS = "FREQ=WEEKLY;BYDAY=MO,TU,WE,TH,FR"
parse_time = datetime.fromisoformat


def create_series(session, rule):
    """Starts on Monday 1 March 2027, at 09:00 in Berlin. Returns its path."""
    body = {
        "title": "Stand-up",
        "startAt": "2027-03-01T08:00:00Z",
        "endAt": "2027-03-01T08:15:00Z",
        "recurrence": {"rule": rule, "timeZone": "Europe/Berlin"},
    }
    response = create_client(session.owner).post(f"/sessions/{session.id}/events", body)
    return f"/events/{response.json()['id']}"


def list_starts(session, start_date):
    events = list_copied(session, EVENTS, startDate=start_date)
    return [f"{event['startAt'][5:16]} {event['title']}" for event in events]


def test_earliest_date_moves_to_the_start_and_the_others_keep_their_distance():
    session = EventFactory(start_at=parse_time("2027-03-12T09:00Z")).session
    TaskFactory(session=session, due_at=parse_time("2027-03-02T00:00Z"), due_all_day=True)

    assert list_copied(session, "events")[0]["startAt"] == "2028-06-15T09:00:00.000Z"


def test_time_keeps_its_wall_clock_in_the_zone_of_the_caller():
    session = SessionFactory(owner__time_zone="America/New_York")
    TaskFactory(session=session, due_at=parse_time("2027-01-11T22:00-05:00"))

    [task] = list_copied(session, "tasks")

    assert parse_time(task["dueAt"]) == parse_time("2028-06-05T22:00-04:00")


def test_date_only_value_is_not_converted():
    session = SessionFactory(owner__time_zone="America/New_York")
    TaskFactory(session=session, due_at=parse_time("2027-01-11T00:00Z"), due_all_day=True)

    assert list_copied(session, "tasks")[0]["dueAt"] == "2028-06-05T00:00:00.000Z"


def test_series_that_moves_into_a_skipped_hour_keeps_its_time_of_day():
    session = SessionFactory()
    path = create_series(session, "FREQ=DAILY;COUNT=2")
    times = {"startAt": "2027-03-01T02:30+01:00", "endAt": "2027-03-01T02:45+01:00"}
    create_client(session.owner).patch(path, times)

    assert list_starts(session, "2028-03-26") == ["03-26T01:30 Stand-up", "03-27T00:30 Stand-up"]


def test_event_that_moves_into_a_clock_change_still_ends_after_its_start():
    session = SessionFactory(owner__time_zone="Europe/Berlin")
    start_at, end_at = parse_time("2027-01-11T02:30+01:00"), parse_time("2027-01-11T03:00+01:00")
    EventFactory(session=session, start_at=start_at, end_at=end_at)

    [event] = list_copied(session, "events", startDate="2028-03-26")

    assert (event["startAt"][11:16], event["endAt"][11:16]) == ("01:30", "02:00")


@pytest.mark.parametrize("start_date", ["0001-01-01", "2999-12-31", "9999-12-31", "next year"])
def test_start_that_gives_an_unsupported_date_is_rejected(start_date):
    session = EventFactory().session
    TaskFactory(session=session, due_at=parse_time("2027-06-01T09:00Z"))

    response = send_duplicate(session, startDate=start_date)

    assert list(response.json()["fieldErrors"]) == ["startDate"]


def test_weekly_series_moves_with_its_end_and_its_exceptions():
    session = SessionFactory()
    path = create_series(session, "FREQ=WEEKLY;BYDAY=MO;UNTIL=20270322")
    client = create_client(session.owner)
    client.delete(f"{path}?occurrenceDate=2027-03-08")
    times = {"startAt": "2027-03-16T13:00:00Z", "endAt": "2027-03-16T14:00:00Z"}
    client.patch(f"{path}?occurrenceDate=2027-03-15", {"title": "Retro", **times})

    assert list_starts(session, "2028-03-16") == [
        "03-16T08:00 Stand-up",
        "03-31T12:00 Retro",
        "04-06T07:00 Stand-up",
    ]


def test_edited_date_of_a_monthly_series_stays_in_its_month():
    session = SessionFactory()
    path = create_series(session, "FREQ=MONTHLY;BYMONTHDAY=1;COUNT=3")
    create_client(session.owner).patch(f"{path}?occurrenceDate=2027-04-01", {"title": "Quarter"})

    assert list_starts(session, "2028-01-31") == [
        "01-31T08:00 Stand-up",
        "02-29T08:00 Quarter",
        "03-31T07:00 Stand-up",
    ]


def test_deleted_first_date_is_not_the_earliest():
    session = SessionFactory()
    path = create_series(session, "FREQ=WEEKLY;COUNT=2")
    create_client(session.owner).delete(f"{path}?occurrenceDate=2027-03-01")

    assert list_starts(session, "2028-02-10") == ["02-10T08:00 Stand-up"]


def test_weekday_series_stays_on_weekdays_and_keeps_an_edited_date():
    session = SessionFactory()
    path = create_series(session, f"{WEEKDAYS};COUNT=2")
    create_client(session.owner).patch(f"{path}?occurrenceDate=2027-03-02", {"title": "Demo"})

    assert list_starts(session, "2028-02-04") == [
        "02-04T08:00 Stand-up",
        "02-05T08:00 Demo",
        "02-07T08:00 Stand-up",
    ]


def test_series_without_a_date_after_the_move_becomes_a_single_event():
    session = SessionFactory()
    create_series(session, f"{WEEKDAYS};UNTIL=20270302")

    assert list_starts(session, "2028-02-05") == ["02-05T08:00 Stand-up"]


def create_repeating_task(session, rule):
    """Due on Monday 1 March 2027, at 09:00 in Berlin."""
    recurrence = {"rule": rule, "timeZone": "Europe/Berlin"}
    body = {"title": "Report", "dueAt": "2027-03-01T08:00:00Z", "recurrence": recurrence}
    return create_client(session.owner).post(f"/sessions/{session.id}/tasks", body).json()


def complete_task(user, task):
    """Returns the next occurrence."""
    client = create_client(user)
    completed = client.patch(f"/tasks/{task['id']}", {"status": "completed"}).json()
    return client.get(f"/tasks/{completed['nextOccurrenceId']}").json()


def test_repeating_task_continues_on_its_new_weekday(time_machine):
    time_machine.move_to("2027-03-01T07:00:00Z")
    session = SessionFactory()
    create_repeating_task(session, "FREQ=WEEKLY;BYDAY=MO;UNTIL=20270308")

    [copy] = list_copied(session, "tasks", startDate="2028-06-08")

    assert complete_task(session.owner, copy)["dueAt"] == "2028-06-15T07:00:00.000Z"


def test_completed_occurrences_become_one_task_that_starts_over(time_machine):
    time_machine.move_to("2027-03-01T07:00:00Z")
    session = SessionFactory()
    first = create_repeating_task(session, "FREQ=DAILY;COUNT=5")
    third = complete_task(session.owner, complete_task(session.owner, first))
    create_client(session.owner).patch(f"/tasks/{third['id']}", {"title": "Daily report"})

    [copy] = list_copied(session, "tasks", startDate="2028-06-08")

    assert (copy["title"], copy["dueAt"][:10]) == ("Daily report", "2028-06-08")
    assert copy["recurrence"]["rule"] == "FREQ=DAILY;COUNT=5"


def test_postponed_task_keeps_its_distance_from_its_rule(time_machine):
    time_machine.move_to("2027-03-01T07:00:00Z")
    session = SessionFactory()
    task = create_repeating_task(session, "FREQ=MONTHLY;BYMONTHDAY=1")
    create_client(session.owner).patch(f"/tasks/{task['id']}", {"dueAt": "2027-03-03T08:00:00Z"})

    [copy] = list_copied(session, "tasks", startDate="2028-06-10")

    assert complete_task(session.owner, copy)["dueAt"][:10] == "2028-07-08"
