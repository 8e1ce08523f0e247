from datetime import datetime, timedelta
from zoneinfo import ZoneInfo

import pytest

from threadwork.calendar_feed.time_zones import build_time_zone


@pytest.mark.parametrize(
    ("zone", "expected"),
    [
        ("Europe/Berlin", [("2027-03-28T02:00", 1, 2), ("2027-10-31T03:00", 2, 1)]),
        ("Australia/Lord_Howe", [("2027-04-04T02:00", 11, 10.5), ("2027-10-03T02:00", 10.5, 11)]),
        ("Asia/Kolkata", []),
    ],
)
def test_each_clock_change_starts_at_its_local_time(zone, expected):
    _, *changes = build_time_zone(ZoneInfo(zone), range(2027, 2028)).subcomponents

    assert [(change.DTSTART, change.TZOFFSETFROM, change.TZOFFSETTO) for change in changes] == [
        (datetime.fromisoformat(start), timedelta(hours=before), timedelta(hours=after))
        for start, before, after in expected
    ]
