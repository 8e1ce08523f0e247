from datetime import UTC, date, datetime, timedelta
from itertools import islice
from unittest.mock import patch

import pytest
from dateutil import rrule
from hypothesis import given, settings
from hypothesis import strategies as st

from threadwork.core.errors import InvalidFieldError
from threadwork.core.recurrence import dates
from threadwork.core.recurrence.series import Series

FAR_FUTURE = datetime(2999, 1, 1, tzinfo=UTC)


def parse_utc(text):
    return datetime.fromisoformat(text).replace(tzinfo=UTC)


def build_series(rule, start, *, time_zone="Europe/Berlin"):
    """`start` is in UTC. Without a time, the series is all-day."""
    recurrence = {"rule": rule, "timeZone": time_zone}
    return Series.from_recurrence(recurrence, start_at=parse_utc(start), all_day="T" not in start)


def list_first(series, count):
    return list(islice(series.iterate_occurrences(series.start_at, FAR_FUTURE), count))


@pytest.mark.parametrize(
    ("rule", "expected"),
    [
        pytest.param("FREQ=WEEKLY", ["2027-03-22T08:00", "2027-03-29T07:00"], id="spring"),
        pytest.param("FREQ=WEEKLY", ["2027-10-25T07:00", "2027-11-01T08:00"], id="autumn"),
        pytest.param(
            "FREQ=DAILY",
            ["2027-03-27T01:30", "2027-03-28T01:30", "2027-03-29T00:30"],
            id="skipped 02:30 is 03:30 on that day only",
        ),
        pytest.param(
            "FREQ=DAILY",
            ["2027-10-30T00:30", "2027-10-31T00:30", "2027-11-01T01:30"],
            id="repeated 02:30 occurs once",
        ),
        pytest.param(
            "FREQ=DAILY", ["2027-10-31T01:30", "2027-11-01T01:30"], id="start at the second 02:30"
        ),
    ],
)
def test_the_wall_clock_time_holds_across_a_clock_change(rule, expected):
    series = build_series(rule, expected[0])

    assert list_first(series, len(expected)) == [parse_utc(text) for text in expected]


def test_weekdays_are_those_of_the_time_zone():
    series = build_series("FREQ=WEEKLY;BYDAY=MO", "2027-01-10T23:00", time_zone="Asia/Tokyo")

    assert list_first(series, 2) == [parse_utc("2027-01-10T23:00"), parse_utc("2027-01-17T23:00")]


@pytest.mark.parametrize("time_zone", ["America/Los_Angeles", "Pacific/Kiritimati"])
def test_date_only_values_are_not_converted(time_zone):
    series = build_series("FREQ=WEEKLY;BYDAY=MO", "2027-03-08", time_zone=time_zone)

    assert list_first(series, 2) == [parse_utc("2027-03-08"), parse_utc("2027-03-15")]


@pytest.mark.parametrize(
    ("rule", "expected"),
    [
        ("FREQ=MONTHLY;BYMONTHDAY=-1", ["2027-01-31", "2027-02-28", "2027-03-31", "2027-04-30"]),
        (
            "FREQ=MONTHLY;BYMONTHDAY=28,29,30;BYSETPOS=-1",
            ["2028-01-30", "2028-02-29", "2028-03-30"],
        ),
        ("FREQ=MONTHLY;BYMONTHDAY=28,29;BYSETPOS=-1", ["2027-01-29", "2027-02-28", "2027-03-29"]),
        (
            "FREQ=YEARLY;BYMONTH=2;BYMONTHDAY=-1",
            ["2028-02-29", "2029-02-28", "2030-02-28", "2031-02-28", "2032-02-29"],
        ),
    ],
)
def test_the_apps_late_month_days_return_after_a_short_month(rule, expected):
    series = build_series(rule, expected[0])

    assert list_first(series, len(expected)) == [parse_utc(text) for text in expected]


def test_an_until_date_includes_the_whole_local_day():
    series = build_series(
        "FREQ=DAILY;UNTIL=20270111", "2027-01-11T04:00", time_zone="America/Los_Angeles"
    )

    assert list_first(series, 5) == [parse_utc("2027-01-11T04:00"), parse_utc("2027-01-12T04:00")]


def test_validation_returns_the_first_date_that_matches():
    assert build_series("FREQ=WEEKLY;BYDAY=FR", "2027-01-11").validate() == parse_utc("2027-01-15")


@pytest.mark.parametrize(
    ("rule", "message"),
    [
        ("FREQ=YEARLY;BYMONTH=2;BYMONTHDAY=30", "never happens"),
        ("FREQ=DAILY;BYMONTH=2;BYMONTHDAY=30", "never happens"),
        ("FREQ=DAILY;INTERVAL=7;BYDAY=TU", "never happens"),
        ("FREQ=MONTHLY;BYDAY=MO;BYSETPOS=6", "never happens"),
        ("FREQ=DAILY;UNTIL=20270110", "ends before its first date"),
        ("FREQ=YEARLY;COUNT=200", "within 100 years"),
    ],
)
def test_a_series_that_cannot_run_is_rejected(rule, message):
    with pytest.raises(InvalidFieldError, match=message):
        build_series(rule, "2027-01-11").validate()


def test_a_distant_range_expands_only_its_own_month():
    series = build_series("FREQ=DAILY;INTERVAL=2", "1900-01-01")

    with patch.object(dates, "_expand_period", wraps=dates._expand_period) as expand_period:
        days = list(series.iterate_occurrences(parse_utc("2999-06-10"), parse_utc("2999-06-20")))

    assert (len(days), expand_period.call_count) == (5, 1)


def test_a_range_can_span_every_datetime():
    series = build_series("FREQ=DAILY;COUNT=2", "2027-01-11T09:00")
    start, end = datetime.min.replace(tzinfo=UTC), datetime.max.replace(tzinfo=UTC)

    assert len(list(series.iterate_occurrences(start, end))) == 2


@pytest.mark.parametrize(("instant", "expected"), [("2027-01-18", True), ("2027-01-19", False)])
def test_has_occurrence_matches_only_the_rules_dates(instant, expected):
    assert build_series("FREQ=WEEKLY", "2027-01-11").has_occurrence(parse_utc(instant)) is expected


def test_splitting_divides_the_count():
    series = build_series("FREQ=WEEKLY;COUNT=5", "2027-01-11")

    rules = series.split_rule(parse_utc("2027-01-25"))

    assert rules == ("FREQ=WEEKLY;UNTIL=20270124", "FREQ=WEEKLY;COUNT=3")


@pytest.mark.parametrize(
    ("until", "start", "expected"),
    [
        ("20270830", "2027-01-11T09:00", "20270830T215959Z"),
        ("20270830T215959Z", "2027-01-11", "20270830"),
    ],
)
def test_the_icalendar_until_has_the_value_type_of_the_start(until, start, expected):
    series = build_series(f"FREQ=DAILY;UNTIL={until}", start)

    assert series.format_icalendar_rule() == f"FREQ=DAILY;UNTIL={expected}"


@settings(derandomize=True, deadline=None, max_examples=100)
@given(
    pattern=st.sampled_from(
        [
            "FREQ=DAILY",
            "FREQ=WEEKLY",
            "FREQ=WEEKLY;BYDAY=MO,TH,SU;WKST=WE",
            "FREQ=MONTHLY",
            "FREQ=MONTHLY;BYDAY=-1FR",
            "FREQ=MONTHLY;BYMONTHDAY=28,29,30;BYSETPOS=-1",
            "FREQ=YEARLY",
            "FREQ=YEARLY;BYWEEKNO=1,53;BYDAY=MO,SU",
        ]
    ),
    interval=st.integers(1, 5),
    start=st.dates(date(2020, 1, 1), date(2030, 1, 1)),
    offset_days=st.integers(0, 1500),
)
def test_any_range_agrees_with_an_uninterrupted_dateutil_rule(
    pattern, interval, start, offset_days
):
    rule = f"{pattern};INTERVAL={interval}"
    series = build_series(rule, start.isoformat())
    range_start = series.start_at + timedelta(days=offset_days)
    range_end = range_start + timedelta(days=400, hours=1)

    expected = rrule.rrulestr(rule, dtstart=series.start_at).between(
        range_start, range_end, inc=True
    )

    assert list(series.iterate_occurrences(range_start, range_end)) == expected
