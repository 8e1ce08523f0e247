"""Dates, repeats and names, as people and other products write them."""

from datetime import UTC, datetime, time
from uuid import uuid4
from zoneinfo import ZoneInfo

import pytest
from hypothesis import given
from hypothesis import strategies as st

from threadwork.core.recurrence.rules import format_rule
from threadwork.transfers.importing.dates import DateOrder, parse_date
from threadwork.transfers.importing.people import Candidate, UserIndex
from threadwork.transfers.importing.repeat_phrases import parse_repeat
from threadwork.transfers.importing.sources import Person

USERS = {
    name: Candidate(uuid4(), name, f"{name.split()[-1].lower()}@example.com", can_approve=True)
    for name in ["Zoë Marsh", "Sam Lee", "Sam Ojo"]
}


def read_date(text, order=None):
    return parse_date(text, order=order, zone=ZoneInfo("Europe/Berlin"), year=2027)


@pytest.mark.parametrize(
    "text",
    [
        "2027-03-15",
        "2027/03/15",
        "15/03/2027",
        "3/15/27",
        "15.03.2027",
        "15 Mar 2027",
        "15-Mar-27",
        "March 15, 2027",
        "Monday, March 15th, 2027",
        "15 Mar",
        "2027-03-15 00:00:00",
        "46461",
    ],
)
def test_date_without_a_time_is_all_day(text):
    assert read_date(text)[:2] == (datetime(2027, 3, 15, tzinfo=UTC), True)


@pytest.mark.parametrize(
    "text",
    [
        "2027-03-15 17:00",
        "3/15/27 5:00 PM",
        "2027-03-15T16:00:00.000Z",
        "2027-03-15 11:00:00-05:00",
        "15 Mar 2027 18:00 GMT+2",
    ],
)
def test_time_is_in_its_own_zone_or_else_the_given_one(text):
    assert read_date(text)[:2] == (datetime(2027, 3, 15, 16, tzinfo=UTC), False)


@pytest.mark.parametrize(
    "text",
    [
        "TBD",
        "March",
        "March 2027",
        "Friday",
        "12",
        "17:00",
        "31/02/2027",
        "0001-01-01",
        "1-2 weeks",
    ],
)
def test_text_that_names_no_single_day_is_unreadable(text):
    assert read_date(text) is None


def test_day_first_order_does_not_apply_to_an_iso_date():
    assert read_date("2027-03-04", DateOrder.DAY_FIRST).instant.month == 3


def test_date_that_contradicts_the_order_is_unreadable():
    assert read_date("3/15/27", DateOrder.DAY_FIRST) is None


@pytest.mark.parametrize(
    ("text", "expected_rule"),
    [
        ("every day", "FREQ=DAILY"),
        ("Weekly", "FREQ=WEEKLY"),
        ("every! 3 days", "FREQ=DAILY;INTERVAL=3"),
        ("every other week", "FREQ=WEEKLY;INTERVAL=2"),
        ("every workday", "FREQ=WEEKLY;BYDAY=MO,TU,WE,TH,FR"),
        ("ev mon, thurs and Friday", "FREQ=WEEKLY;BYDAY=MO,TH,FR"),
        ("every other tuesday", "FREQ=WEEKLY;INTERVAL=2;BYDAY=TU"),
        ("every 2 weeks on tuesday", "FREQ=WEEKLY;INTERVAL=2;BYDAY=TU"),
        ("every 1st, 15th", "FREQ=MONTHLY;BYMONTHDAY=1,15"),
        ("every last day", "FREQ=MONTHLY;BYMONTHDAY=-1"),
        ("every 3rd friday", "FREQ=MONTHLY;BYDAY=3FR"),
        ("every jan 27th", "FREQ=YEARLY;BYMONTH=1;BYMONTHDAY=27"),
        ("FREQ=MONTHLY;COUNT=3", "FREQ=MONTHLY;COUNT=3"),
    ],
)
def test_repeat_phrase_becomes_a_rule(text, expected_rule):
    assert format_rule(parse_repeat(text).rule) == expected_rule


def test_repeat_phrase_keeps_its_time_start_and_end():
    repeat = parse_repeat("every day at 9:30pm starting 2027-03-01 until 2027-04-01")

    assert repeat[1:] == (time(21, 30), "2027-03-01", "2027-04-01")


@pytest.mark.parametrize("text", ["every hour", "every 0 days", "every day for 3 weeks", "often"])
def test_repeat_that_is_not_fully_understood_is_unreadable(text):
    assert parse_repeat(text) is None


@given(
    st.text("0123456789 :/.-+,ampTZ", max_size=24), st.sampled_from(["", "every ", "every day "])
)
def test_no_text_makes_a_parser_raise(text, prefix):
    parsed_date, repeat = read_date(text), parse_repeat(prefix + text)

    assert parsed_date is None or parsed_date.instant.tzinfo == UTC
    assert repeat is None or format_rule(repeat.rule).startswith("FREQ=")


@pytest.mark.parametrize(
    ("person", "expected_name"),
    [
        (Person("zoe marsh"), "Zoë Marsh"),
        (Person("Marsh, Zoë"), "Zoë Marsh"),
        (Person("Zoë"), "Zoë Marsh"),
        (Person("Zoë & Sam"), "Zoë Marsh"),
        (Person("Sam <LEE@example.com>"), "Sam Lee"),
        (Person("Sam Lee", "ojo@example.com"), "Sam Ojo"),
        (Person("Sam"), None),
        (Person("Zoë Hart"), None),
        (Person("Zoë", "zoe@elsewhere.example"), None),
    ],
)
def test_person_matches_only_a_single_fitting_user(person, expected_name):
    expected_id = USERS[expected_name].id if expected_name else None

    assert UserIndex(USERS.values()).find_user(person) == expected_id
