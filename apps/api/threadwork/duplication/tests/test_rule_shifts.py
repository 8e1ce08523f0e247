from dataclasses import replace
from datetime import UTC, date, datetime, time, timedelta

import pytest
from hypothesis import given, strategies

from threadwork.core.recurrence.rules import format_rule
from threadwork.core.recurrence.series import Series
from threadwork.duplication.rule_shifts import RuleShift


def create_shift(rule, start, new_start):
    start_at = datetime.combine(date.fromisoformat(str(start)), time(9), UTC)
    recurrence = {"rule": rule, "timeZone": "UTC"}
    series = Series.from_recurrence(recurrence, start_at=start_at, all_day=False)
    return RuleShift(series, date.fromisoformat(str(new_start)) - start_at.date())


def list_dates(series):
    end = series.start_at + timedelta(days=3000)
    return [start.date() for start in series.iterate_occurrences(series.start_at, end)]


def list_shifted_dates(shift):
    start_at = shift.series.start_at + shift.offset
    return list_dates(replace(shift.series, rule=shift.shift_rule(), start_at=start_at))


@pytest.mark.parametrize(
    ("rule", "start", "new_start", "expected"),
    [
        ("WEEKLY;BYDAY=MO", "2027-03-01", "2027-06-03", "WEEKLY;BYDAY=TH"),
        ("WEEKLY;BYDAY=MO,SA", "2027-03-01", "2027-03-03", "WEEKLY;BYDAY=MO,WE"),
        ("WEEKLY;BYDAY=MO,TU,WE,TH,FR", "2027-03-01", "2027-03-04", "WEEKLY;BYDAY=MO,TU,WE,TH,FR"),
        ("DAILY;UNTIL=20270310", "2027-03-01", "2027-04-01", "DAILY;UNTIL=20270410"),
        ("DAILY;UNTIL=20270310T080000Z", "2027-03-01", "2027-04-01", "DAILY;UNTIL=20270409"),
        ("DAILY;COUNT=4", "2027-03-01", "2027-04-01", "DAILY;COUNT=4"),
        ("MONTHLY;BYMONTHDAY=5", "2027-03-05", "2027-06-08", "MONTHLY;BYMONTHDAY=8"),
        ("MONTHLY", "2027-03-05", "2027-05-31", "MONTHLY;BYMONTHDAY=-1"),
        ("MONTHLY", "2027-03-05", "2027-05-30", "MONTHLY;BYMONTHDAY=28,29,30;BYSETPOS=-1"),
        ("MONTHLY;BYMONTHDAY=-1", "2027-03-31", "2027-06-30", "MONTHLY;BYMONTHDAY=-1"),
        ("MONTHLY;BYMONTHDAY=-1", "2027-03-31", "2027-06-10", "MONTHLY;BYMONTHDAY=10"),
        ("MONTHLY;BYDAY=1MO", "2027-03-01", "2027-06-17", "MONTHLY;BYDAY=3TH"),
        ("MONTHLY;BYDAY=1MO", "2027-03-01", "2027-06-29", "MONTHLY;BYDAY=-1TU"),
        ("MONTHLY;BYMONTHDAY=1,15", "2027-03-01", "2027-06-03", "MONTHLY;BYMONTHDAY=1,15"),
        ("YEARLY", "2027-03-01", "2028-02-29", "YEARLY;BYMONTH=2;BYMONTHDAY=-1"),
        ("YEARLY;BYMONTH=3;BYDAY=1MO", "2027-03-01", "2027-06-09", "YEARLY;BYMONTH=6;BYDAY=2WE"),
    ],
)
def test_rule_follows_its_new_start(rule, start, new_start, expected):
    shift = create_shift(f"FREQ={rule}", start, new_start)

    assert format_rule(shift.shift_rule()) == f"FREQ={expected}"


new_starts = strategies.dates(date(2026, 1, 1), date(2029, 1, 1))


@pytest.mark.parametrize(
    "rule", ["DAILY;INTERVAL=9", "WEEKLY;INTERVAL=2;BYDAY=MO,FR,SU", "WEEKLY;INTERVAL=3;BYDAY=MO"]
)
@given(new_start=new_starts)
def test_every_daily_or_weekly_occurrence_moves_by_the_offset(rule, new_start):
    shift = create_shift(f"FREQ={rule};UNTIL=20270601", "2027-03-01", new_start)

    assert list_shifted_dates(shift) == [day + shift.offset for day in list_dates(shift.series)]


@pytest.mark.parametrize("rule", ["MONTHLY", "MONTHLY;INTERVAL=2;BYDAY=1MO", "YEARLY"])
@given(new_start=new_starts)
def test_monthly_and_yearly_occurrences_correspond_one_to_one(rule, new_start):
    shift = create_shift(f"FREQ={rule};UNTIL=20280301", "2027-03-01", new_start)

    assert list_shifted_dates(shift) == list(map(shift.shift_date, list_dates(shift.series)))


def test_workday_that_moves_into_a_weekend_has_no_date():
    shift = create_shift("FREQ=WEEKLY;BYDAY=MO,TU,WE,TH,FR", "2027-03-01", "2027-03-04")

    assert shift.shift_date(date(2027, 3, 3)) is None
