"""apps/e2e/tests/calendarFeed.spec.ts compares the occurrences with those of another library."""

from datetime import UTC, date, datetime, timedelta

import pytest

from testing.assertions import assert_constant_statement_count
from testing.clients import create_client
from testing.factories import EventFactory, SessionFactory, TaskFactory, create_participant
from threadwork.calendar_feed.tests.helpers import fetch_feed, list_components, list_summaries
from threadwork.core import limits
from threadwork.sessions.models import Session

pytestmark = pytest.mark.django_db

NOW = datetime(2027, 3, 1, 9, tzinfo=UTC)
MIDNIGHT = datetime(2027, 3, 12, tzinfo=UTC)
DAY = timedelta(days=1)


@pytest.fixture(autouse=True)
def set_clock(time_machine):
    time_machine.move_to(NOW)


def create_series(session, rule="FREQ=WEEKLY", **fields):
    body = {
        "title": "Stand-up",
        "startAt": "2027-03-01T08:00:00Z",
        "endAt": "2027-03-01T08:15:00Z",
        "recurrence": {"rule": rule, "timeZone": "Europe/Berlin"},
        **fields,
    }
    return create_client(session.owner).post(f"/sessions/{session.id}/events", body).json()


def list_lines(user):
    return fetch_feed(user).text.replace("\r\n ", "").split("\r\n")


def test_only_the_open_due_tasks_of_the_user_are_listed():
    session = SessionFactory()
    user = session.owner
    TaskFactory(session=session, title="Mine", assignee=user, due_at=NOW)
    TaskFactory(session=session, assignee=user)
    TaskFactory(session=session, assignee=user, due_at=NOW, status="completed")
    TaskFactory(session=session, assignee=create_participant(session), due_at=NOW)

    assert list_summaries(user) == ["Due: Mine"]


def test_session_leaves_the_feed_with_the_access_to_it():
    session = EventFactory(title="Review").session
    user = create_participant(session)
    assert list_summaries(user) == ["Review"]

    user.grants.all().delete()

    assert list_summaries(user) == []


def test_archived_session_is_omitted():
    session = EventFactory().session
    Session.objects.update(archived=True)

    assert list_summaries(session.owner) == []


@pytest.mark.parametrize(
    ("path", "expected"),
    [
        ("/events/{event.id}", ["Due: Pay"]),
        ("/tasks/{task.id}", ["Review"]),
        ("/sessions/{task.session_id}", []),
    ],
)
def test_trash_is_omitted(path, expected):
    event = EventFactory(title="Review")
    user = event.session.owner
    task = TaskFactory(session=event.session, title="Pay", assignee=user, due_at=NOW)

    create_client(user).delete(path.format(event=event, task=task))

    assert list_summaries(user) == expected


def test_date_only_values_are_dates_in_every_time_zone():
    session = SessionFactory(owner__time_zone="Pacific/Honolulu")
    EventFactory(session=session, all_day=True, start_at=MIDNIGHT, end_at=MIDNIGHT + DAY)
    TaskFactory(session=session, assignee=session.owner, due_at=MIDNIGHT, due_all_day=True)

    spans = [(component.start, component.end) for component in list_components(session.owner)]

    assert spans == [(date(2027, 3, 12), date(2027, 3, 13))] * 2


def test_edit_keeps_the_uid_and_raises_the_sequence():
    event = EventFactory()
    [before] = list_components(event.creator)

    create_client(event.creator).patch(f"/events/{event.id}", {"title": "Renamed"})

    [after] = list_components(event.creator)
    assert after["UID"] == before["UID"]
    assert after["SEQUENCE"] > before["SEQUENCE"]


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("a;b,c", r"a\;b\,c"),
        (r"C:\Notes\new", r"C:\\Notes\\new"),
        ("a\r\nEND:VEVENT\rb", r"a\nEND:VEVENT\nb"),
        ("a\x1bb", "a b"),
    ],
)
def test_text_is_escaped(text, expected):
    event = EventFactory(title=text)

    assert f"SUMMARY:{expected}" in list_lines(event.creator)


def test_long_line_is_folded_between_characters():
    event = EventFactory(title="会议👩‍💻" * 40)

    lines = fetch_feed(event.creator).content.split(b"\r\n")

    assert max(map(len, lines)) <= 75
    assert event.title in "".join(line.decode().removeprefix(" ") for line in lines)


def test_long_notes_are_cut_before_the_link():
    event = EventFactory(notes="x" * limits.EVENT_NOTES)

    [component] = list_components(event.creator)

    notes, _, _, link = component["DESCRIPTION"].split("\n")
    assert notes == "x" * limits.CALENDAR_FEED_NOTES + "…"
    assert link.endswith(f"/s/{event.session_id}?event={event.id}")


@pytest.mark.parametrize(("all_day", "expected"), [(False, "-PT30M"), (True, "PT8H30M")])
def test_reminder_is_an_alarm(all_day, expected):
    event = EventFactory(
        start_at=MIDNIGHT, end_at=MIDNIGHT + DAY, all_day=all_day, reminder_minutes=30
    )

    assert f"TRIGGER:{expected}" in list_lines(event.creator)


def test_meeting_of_other_people_has_no_alarm_and_blocks_no_time():
    session = SessionFactory()
    EventFactory(session=session, attendee_ids=[session.owner_id], reminder_minutes=30)

    [component] = list_components(create_participant(session))

    assert (component["TRANSP"], component.subcomponents) == ("TRANSPARENT", [])


def test_series_has_its_zone_and_a_utc_until():
    session = SessionFactory()
    create_series(session, "FREQ=WEEKLY;UNTIL=20270405")

    assert set(list_lines(session.owner)) >= {
        "TZID:Europe/Berlin",
        "DTSTART;TZID=Europe/Berlin:20270301T090000",
        "RRULE:FREQ=WEEKLY;UNTIL=20270405T215959Z",
    }


def test_series_that_starts_in_a_skipped_hour_has_its_usual_time():
    session = SessionFactory()
    times = {"startAt": "2027-03-27T01:30:00Z", "endAt": "2027-03-27T01:45:00Z"}
    create_series(session, "FREQ=WEEKLY;BYDAY=SU", **times)

    assert set(list_lines(session.owner)) >= {
        "DTSTART;TZID=Europe/Berlin:20270328T023000",
        "DURATION:PT15M",
    }


def test_edited_date_has_a_recurrence_id_and_a_deleted_date_an_exdate():
    session = SessionFactory()
    path, client = f"/events/{create_series(session)['id']}", create_client(session.owner)
    client.patch(f"{path}?occurrenceDate=2027-03-08", {"title": "Retro"})
    client.delete(f"{path}?occurrenceDate=2027-04-05")

    lines = [line for line in list_lines(session.owner) if line.startswith(("EXDATE", "RECUR"))]

    assert lines == [
        "EXDATE;TZID=Europe/Berlin:20270405T090000",
        "RECURRENCE-ID;TZID=Europe/Berlin:20270308T090000",
    ]


def test_old_event_is_omitted_unless_it_still_repeats():
    session = SessionFactory()
    times = {"startAt": "2020-03-02T08:00:00Z", "endAt": "2020-03-02T09:00:00Z"}
    create_series(session, title="Endless", **times)
    create_series(session, "FREQ=DAILY;COUNT=2", **times)
    create_series(session, recurrence=None, **times)

    assert list_summaries(session.owner) == ["Endless"]


def test_over_the_limit_the_events_nearest_to_now_are_listed(monkeypatch):
    monkeypatch.setattr(limits, "CALENDAR_FEED_EVENTS", 2)
    session = SessionFactory()
    for day_count in (-30, -2, 1, 30):
        EventFactory(session=session, title=str(day_count), start_at=NOW + day_count * DAY)

    assert list_summaries(session.owner) == ["1", "-2"]


def test_statement_count_is_constant():
    user = SessionFactory().owner

    def add_session():
        session = SessionFactory(owner=user)
        series_id = create_series(session)["id"]
        create_client(user).patch(f"/events/{series_id}?occurrenceDate=2027-03-08", {"title": "A"})
        TaskFactory(session=session, assignee=user, due_at=NOW)

    add_session()
    small = fetch_feed(user)
    add_session()
    large = fetch_feed(user)

    assert large.text.count("BEGIN:VEVENT") == 6
    assert_constant_statement_count(small.statements, large.statements)


def test_second_fetch_shows_the_new_name_of_a_session():
    event = EventFactory(session__name="Old name", start_at=NOW, end_at=NOW + DAY)
    fetch_feed(event.session.owner)

    Session.objects.update(name="New name")

    assert any("New name" in line for line in list_lines(event.session.owner))
