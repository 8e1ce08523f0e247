"""A series at 02:30 in New York, where the clocks skip from 02:00 to 03:00 on 14 March."""

import pytest

from threadwork.events.tests.helpers import build_recurrence

SUNDAYS = build_recurrence("FREQ=WEEKLY;BYDAY=SU", "America/New_York")
# In UTC: 03:30 on the day of the change, and 02:30 afterwards.
EXPECTED_STARTS = ["03-14T07", "03-21T06", "03-28T06"]


def build_half_hour(start):
    """`start` is a UTC hour such as "03-07T07". The event lasts from half past."""
    return {"startAt": f"2027-{start}:30:00Z", "endAt": f"2027-{start}:59:00Z"}


@pytest.fixture
def series(calendar):
    return calendar.create_event(recurrence=SUNDAYS, **build_half_hour("03-07T07"))


def test_split_keeps_the_time_of_day(calendar, series):
    calendar.update_event(series, "following", "03-14", title="Later")

    assert calendar.list_starts()[1:] == EXPECTED_STARTS


@pytest.mark.parametrize("scope", ["following", "all"])
def test_new_end_keeps_the_time_of_day(calendar, series, scope):
    calendar.update_event(series, scope, "03-14", endAt="2027-03-14T09:00:00Z")

    assert calendar.list_starts() == ["03-07T07", *EXPECTED_STARTS]


def test_start_that_moves_forward_to_the_rule_keeps_the_time_of_day(calendar):
    calendar.create_event(recurrence=SUNDAYS, **build_half_hour("03-13T07"))

    assert calendar.list_starts() == EXPECTED_STARTS


def test_new_time_for_all_can_be_skipped_on_the_first_date(calendar):
    series = calendar.create_event(recurrence=SUNDAYS, **build_half_hour("03-14T12"))

    calendar.update_event(series, "all", "03-21", **build_half_hour("03-21T06"))

    assert calendar.list_starts() == EXPECTED_STARTS


def test_new_time_replaces_the_skipped_time(calendar, series):
    later_part = calendar.update_event(series, "following", "03-14", title="Later")

    calendar.update_event(later_part, "all", "03-21", **build_half_hour("03-21T07"))

    assert calendar.list_starts()[1:] == ["03-14T07", "03-21T07", "03-28T07"]
