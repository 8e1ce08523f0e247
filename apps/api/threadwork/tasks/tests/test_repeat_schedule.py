import pytest

from threadwork.tasks.tests.helpers import patch_task
from threadwork.tasks.tests.repeat_helpers import (
    MONDAYS,
    TODAY,
    build_due,
    build_recurrence,
    complete_task,
    create_repeating_task,
    format_due,
    list_next_dues,
    post_task,
)

pytestmark = [pytest.mark.django_db, pytest.mark.usefixtures("set_today")]


def test_rule_is_returned_in_canonical_form():
    response = post_task("rrule:byday=mo;freq=weekly")

    assert response.json()["recurrence"] == build_recurrence(MONDAYS)


@pytest.mark.parametrize(
    ("recurrence", "message"),
    [
        (build_recurrence("FREQ=HOURLY"), "A repeat can happen at most once a day."),
        (
            build_recurrence("FREQ=YEARLY;BYMONTH=2;BYMONTHDAY=30"),
            "This repeat never happens. Check its days.",
        ),
        (build_recurrence(f"{MONDAYS};UNTIL=20270301"), "This repeat ends before its first date."),
        (build_recurrence(MONDAYS, "Mars/Olympus"), "This time zone isn't recognized."),
        ({"rule": MONDAYS}, "A repeat needs a rule and a time zone."),
    ],
)
def test_invalid_recurrence_is_rejected_on_its_field(recurrence, message):
    response = patch_task(create_repeating_task(MONDAYS), recurrence=recurrence)

    assert (response.status_code, response.json()["fieldErrors"]) == (
        422,
        {"recurrence": [message]},
    )


@pytest.mark.parametrize(
    ("due", "expected"),
    [(None, "2027-03-12"), ("2027-03-15", "2027-03-19"), ("2027-03-15T08:00", "2027-03-19T08:00")],
)
def test_new_rule_moves_the_due_date_to_its_first_date(due, expected):
    assert format_due(create_repeating_task("FREQ=WEEKLY;BYDAY=FR", due)) == expected


def test_weekly_time_does_not_drift_at_a_clock_change():
    task = create_repeating_task(MONDAYS, "2027-03-22T08:00")

    assert list_next_dues(task, 2) == ["2027-03-29T07:00", "2027-04-05T07:00"]


def test_time_that_a_clock_change_skips_returns_on_the_next_day():
    task = create_repeating_task("FREQ=DAILY", "2027-03-27T01:30")

    assert list_next_dues(task, 2) == ["2027-03-28T01:30", "2027-03-29T00:30"]


@pytest.mark.parametrize(
    ("due", "expected"),
    [
        ("2027-03-08", "2027-03-09"),
        ("2027-03-08T16:00", "2027-03-09T16:00"),
        ("2027-03-07T16:00", "2027-03-09T16:00"),
    ],
)
def test_daily_task_does_not_come_back_on_the_same_day(due, expected):
    assert list_next_dues(create_repeating_task("FREQ=DAILY", due), 1) == [expected]


@pytest.mark.parametrize(
    ("time_zone", "expected"),
    [("America/Los_Angeles", "2027-03-08"), ("Pacific/Auckland", "2027-03-09")],
)
def test_today_is_that_of_the_rules_time_zone(time_zone, expected):
    task = create_repeating_task("FREQ=DAILY", "2027-03-01", time_zone=time_zone)

    assert list_next_dues(task, 1) == [expected]


@pytest.mark.parametrize(
    ("rule", "dues"),
    [
        ("FREQ=MONTHLY;BYMONTHDAY=-1", ["2028-01-31", "2028-02-29", "2028-03-31", "2028-04-30"]),
        (
            "FREQ=MONTHLY;BYMONTHDAY=28,29,30;BYSETPOS=-1",
            ["2029-01-30", "2029-02-28", "2029-03-30", "2029-04-30"],
        ),
    ],
)
def test_monthly_date_does_not_slip_after_february(rule, dues):
    assert list_next_dues(create_repeating_task(rule, dues[0]), 3) == dues[1:]


def test_long_overdue_task_returns_once_and_in_step_with_its_interval():
    task = create_repeating_task("FREQ=WEEKLY;INTERVAL=2;BYDAY=MO", "2026-01-12")

    assert list_next_dues(task, 1) == ["2027-03-22"]


@pytest.mark.parametrize("end", ["COUNT=3", "UNTIL=20270322"])
def test_series_ends(end):
    task = create_repeating_task(f"{MONDAYS};{end}")

    assert list_next_dues(task, 5) == ["2027-03-15", "2027-03-22"]


def test_count_is_the_number_of_occurrences_left():
    next_task = complete_task(create_repeating_task(f"{MONDAYS};COUNT=3"))

    assert next_task.recurrence["rule"] == f"{MONDAYS};COUNT=2"


@pytest.mark.parametrize("rule", ["FREQ=WEEKLY;INTERVAL=2", "FREQ=WEEKLY;INTERVAL=2;BYDAY=MO"])
@pytest.mark.parametrize("new_due", ["2027-03-10T14:00", "2027-03-15T08:00", "2027-03-09", None])
def test_postponing_one_occurrence_does_not_shift_the_series(rule, new_due):
    task = create_repeating_task(rule, "2027-03-08T08:00")

    patch_task(task, **build_due(new_due))

    assert list_next_dues(task, 1) == ["2027-03-22T08:00"]


def test_postponing_past_the_next_date_skips_it():
    task = create_repeating_task(MONDAYS)

    patch_task(task, **build_due("2027-03-16"))

    assert list_next_dues(task, 1) == ["2027-03-22"]


def test_new_time_on_the_same_day_applies_to_the_series():
    task = create_repeating_task(MONDAYS)

    patch_task(task, **build_due("2027-03-08T09:00"))

    assert list_next_dues(task, 1) == ["2027-03-15T09:00"]


def test_earlier_day_of_the_rule_restarts_the_series():
    task = create_repeating_task("FREQ=DAILY", "2027-03-20")

    patch_task(task, **build_due(TODAY))

    assert list_next_dues(task, 1) == ["2027-03-09"]


def test_new_end_keeps_a_postponed_due_date():
    task = create_repeating_task(MONDAYS)
    patch_task(task, **build_due("2027-03-10"))

    response = patch_task(task, recurrence=build_recurrence(f"{MONDAYS};COUNT=4"))

    assert response.json()["dueAt"] == "2027-03-10T00:00:00.000Z"


def test_task_without_its_rule_does_not_return():
    task = create_repeating_task(MONDAYS)

    patch_task(task, recurrence=None)

    assert complete_task(task) is None
