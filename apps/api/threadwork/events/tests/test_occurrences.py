from urllib.parse import urlencode

import pytest

from testing.assertions import assert_constant_statement_count
from threadwork.chat.models import Message
from threadwork.core import limits
from threadwork.events.tests.helpers import MARCH, MONDAYS, build_recurrence, build_times


def test_range_lists_every_occurrence_with_its_own_times(calendar):
    series = calendar.create_series()

    assert calendar.list_march() == [
        {
            **series,
            **build_times(day),
            "occurrenceDate": f"2027-{day}",
            "firstStartAt": series["startAt"],
            "firstEndAt": series["endAt"],
        }
        for day in MONDAYS
    ]


def test_my_calendar_lists_every_occurrence(calendar):
    calendar.create_series()

    page = calendar.client.get(f"/me/calendar/events?{urlencode(MARCH)}").json()

    assert page["results"] == calendar.list_march()


def test_weekly_time_does_not_drift_at_a_clock_change(calendar):
    recurrence = build_recurrence("FREQ=WEEKLY;COUNT=3", "America/New_York")

    calendar.create_event(recurrence=recurrence, **build_times("03-01", hour=14))

    assert calendar.list_starts() == ["03-01T14", "03-08T14", "03-15T13"]


def test_all_day_occurrences_stay_on_midnight_utc(calendar):
    calendar.create_event(
        recurrence=build_recurrence("FREQ=WEEKLY;BYDAY=MO", "America/New_York"),
        allDay=True,
        startAt="2027-03-01T00:00Z",
        endAt="2027-03-02T00:00Z",
    )

    assert calendar.list_starts() == [f"{day}T00" for day in MONDAYS]


def test_start_that_the_rule_does_not_match_moves_to_the_first_occurrence(calendar):
    series = calendar.create_series("FREQ=WEEKLY;BYDAY=WE")

    assert series.items() >= build_times("03-03").items()


def test_occurrence_that_starts_before_the_range_is_listed_if_it_overlaps(calendar):
    calendar.create_series()

    page = calendar.get_page(endsAfter="2027-03-08T09:59Z", startsBefore="2027-03-15T09:00Z")

    assert [row["occurrenceDate"] for row in page.json()["results"]] == ["2027-03-08"]


@pytest.mark.parametrize("limit", [1, 2, 7])
def test_pages_merge_series_and_single_events_without_gaps(calendar, limit):
    calendar.create_series()
    calendar.create_series("FREQ=DAILY;COUNT=9", endAt="2027-03-03T09:00Z")
    for day in ["03-01", "03-08", "03-30", "03-31"]:
        calendar.create_event(**build_times(day))

    page = calendar.get_page(**MARCH, limit=limit).json()
    rows = page["results"]
    while page["nextCursor"]:
        page = calendar.get_page(**MARCH, limit=limit, cursor=page["nextCursor"]).json()
        rows += page["results"]

    assert len(rows) == 18
    assert rows == calendar.list_march()


def test_widest_range_is_cut_at_the_page_limit(calendar):
    calendar.create_series("FREQ=DAILY")

    page = calendar.get_page(endsAfter="0001-01-01T00:00Z", startsBefore="9999-12-31T23:59Z").json()

    assert (len(page["results"]), bool(page["nextCursor"])) == (200, True)


def test_range_without_an_end_lists_a_series_once(calendar):
    calendar.create_series()

    page = calendar.get_page(endsAfter="2027-03-10T00:00Z").json()

    assert [row["occurrenceDate"] for row in page["results"]] == ["2027-03-15"]


def test_statement_count_does_not_grow_with_the_series(calendar):
    calendar.create_series()
    small = calendar.get_page(**MARCH)
    for _ in range(5):
        calendar.update_event(calendar.create_series(), "this", "03-08", title="Edited")

    large = calendar.get_page(**MARCH)

    assert_constant_statement_count(small.statements, large.statements)


def test_occurrences_post_no_cards(calendar):
    series = calendar.create_series()

    calendar.update_event(series, "this", "03-08", title="Edited")
    calendar.update_event(series, "following", "03-15", title="Split")

    assert [card.body for card in Message.objects.filter(kind="event_card")] == ["Stand-up"]


def test_rule_that_never_occurs_is_rejected(calendar):
    response = calendar.post_event(
        recurrence=build_recurrence("FREQ=YEARLY;BYMONTH=2;BYMONTHDAY=30")
    )

    assert list(response.json()["fieldErrors"]) == ["recurrence"]


def test_series_above_the_session_limit_is_rejected(calendar, monkeypatch):
    monkeypatch.setattr(limits, "SESSION_REPEATING_EVENTS", 1)
    calendar.create_series()

    response = calendar.post_event(recurrence=build_recurrence("FREQ=DAILY"))

    assert list(response.json()["fieldErrors"]) == ["recurrence"]


@pytest.mark.parametrize(
    ("now", "expected_date"), [("03-09", "2027-03-15"), ("03-16", "2027-03-15")]
)
def test_occurrence_without_a_date_is_the_next_or_else_the_last(
    calendar, time_machine, now, expected_date
):
    series = calendar.create_series("FREQ=WEEKLY;COUNT=3")
    time_machine.move_to(f"2027-{now}T00:00:00+00:00")

    assert calendar.get_occurrence(series).json()["occurrenceDate"] == expected_date


def test_next_occurrence_continues_in_the_later_part_of_a_split(calendar, time_machine):
    series = calendar.create_series()
    later_part = calendar.update_event(series, "following", "03-08", title="Split")
    time_machine.move_to("2027-03-10T00:00:00+00:00")

    assert calendar.get_occurrence(series).json()["id"] == later_part["id"]


def test_occurrence_by_date_resolves_to_its_override_after_a_split(calendar):
    series = calendar.create_series()
    override = calendar.update_event(series, "this", "03-22", title="Edited")
    calendar.update_event(series, "following", "03-08", location="Room 2")

    assert calendar.get_occurrence(series, "03-22").json()["id"] == override["id"]


def test_date_without_an_occurrence_is_not_found(calendar):
    assert calendar.get_occurrence(calendar.create_series(), "03-02").status_code == 404
