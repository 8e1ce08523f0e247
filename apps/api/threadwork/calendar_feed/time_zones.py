"""VTIMEZONE components.

`icalendar.Timezone.from_tzinfo` starts daylight saving time an hour late, and lists the changes in
one RDATE, of which some calendars read only the first value. Here each change is an observance.
"""

from bisect import bisect_left
from datetime import UTC, datetime, timedelta
from functools import lru_cache
from itertools import pairwise
from zoneinfo import ZoneInfo

from icalendar import Timezone, TimezoneDaylight, TimezoneStandard

_SECONDS_PER_DAY = 24 * 3600


def build_time_zone(zone: ZoneInfo, years: range) -> Timezone:
    """A VTIMEZONE with the UTC offsets of `zone` in `years`."""
    component = Timezone()
    component.add("TZID", zone.key)
    # A day early, because the year starts before UTC's in zones east of it.
    component.add_component(_build_observance(zone, _get_year_start(years[0]) - _SECONDS_PER_DAY))
    for year in years:
        for timestamp in _list_transitions(zone, year):
            component.add_component(_build_observance(zone, timestamp))
    return component


def _build_observance(zone: ZoneInfo, timestamp: int) -> TimezoneStandard | TimezoneDaylight:
    onset = datetime.fromtimestamp(timestamp, zone)
    previous_offset = _get_offset(zone, timestamp - 1)
    observance = TimezoneDaylight() if onset.dst() else TimezoneStandard()
    observance.add("DTSTART", onset.astimezone(UTC).replace(tzinfo=None) + previous_offset)
    observance.add("TZOFFSETFROM", previous_offset)
    observance.add("TZOFFSETTO", onset.utcoffset())
    observance.add("TZNAME", onset.tzname())
    return observance


@lru_cache(maxsize=4096)
def _list_transitions(zone: ZoneInfo, year: int) -> tuple[int, ...]:
    """The Unix times in `year` at which the offset of `zone` changes."""
    midnights = range(_get_year_start(year), _get_year_start(year + 1) + 1, _SECONDS_PER_DAY)
    return tuple(
        _find_transition(zone, start, end)
        for start, end in pairwise(midnights)
        if _get_offset(zone, start) != _get_offset(zone, end)
    )


def _find_transition(zone: ZoneInfo, start: int, end: int) -> int:
    """The first second after `start` that has the offset of `end`."""
    offset = _get_offset(zone, end)
    seconds = range(start, end + 1)
    return seconds[
        bisect_left(seconds, True, key=lambda second: _get_offset(zone, second) == offset)
    ]


def _get_offset(zone: ZoneInfo, timestamp: int) -> timedelta:
    return datetime.fromtimestamp(timestamp, zone).utcoffset() or timedelta()


def _get_year_start(year: int) -> int:
    return int(datetime(year, 1, 1, tzinfo=UTC).timestamp())
