"""The calendar dates that a rule matches, at a cost that depends only on the range.

A dateutil rrule iterates from its start, and searches until the year 9999 for a date that matches.
So it is given one month or year at a time, and INTERVAL is applied to the result.
"""

from calendar import isleap, monthrange
from collections.abc import Iterator
from dataclasses import replace
from datetime import MAXYEAR, date, timedelta
from functools import lru_cache

from dateutil import rrule

from threadwork.core.recurrence.rules import Frequency, Rule, Weekday

# An interval that passes MAXYEAR in one step, which ends an rrule after its first month or year.
_SINGLE_PERIOD_INTERVAL = MAXYEAR * 12


def iterate_dates(rule: Rule, *, start: date, first: date, last: date) -> Iterator[date]:
    """The dates from `first` to `last`, inclusive, of `rule` when it begins on `start`.

    Ignores COUNT and UNTIL.
    """
    first = max(first, start)
    explicit_rule = _add_implied_days(rule, start)
    offsets_by_layout: dict[tuple[int, ...], tuple[timedelta, ...]] = {}
    for period_start in _iterate_period_starts(rule, first, last):
        layout = _get_layout(rule, period_start)
        if layout not in offsets_by_layout:
            offsets_by_layout[layout] = _expand_period(explicit_rule, period_start)
        for offset in offsets_by_layout[layout]:
            day = period_start + offset
            if first <= day <= last and _is_on_interval(rule, start, day):
                yield day


def _add_implied_days(rule: Rule, start: date) -> Rule:
    """A rule that names no days takes them from its start, as RFC 5545 specifies."""
    if rule.weekdays or rule.month_days or rule.year_days:
        return rule
    if rule.frequency == Frequency.DAILY:
        return replace(rule, weekdays=tuple(Weekday(index) for index in range(7)))
    if rule.frequency == Frequency.WEEKLY or rule.week_numbers:
        return replace(rule, weekdays=(Weekday(start.weekday()),))
    if rule.frequency == Frequency.MONTHLY:
        return replace(rule, month_days=(start.day,))
    return replace(rule, month_days=(start.day,), months=rule.months or (start.month,))


def _iterate_period_starts(rule: Rule, first: date, last: date) -> Iterator[date]:
    for year in range(first.year, last.year + 1):
        if rule.frequency == Frequency.YEARLY:
            yield date(year, 1, 1)
            continue
        for month in rule.months or range(1, 13):
            if (first.year, first.month) <= (year, month) <= (last.year, last.month):
                yield date(year, month, 1)


def _get_layout(rule: Rule, period_start: date) -> tuple[int, ...]:
    """Periods with the same layout match the same days, so dateutil runs at most 28 times."""
    year = period_start.year
    if rule.frequency == Frequency.YEARLY:
        # The previous year decides the week number of the first days of January.
        return (period_start.weekday(), isleap(year), isleap(year - 1))
    return monthrange(year, period_start.month)


# Cached because most series have one of a few rules, and most requests ask for the same months.
@lru_cache(maxsize=1024)
def _expand_period(rule: Rule, period_start: date) -> tuple[timedelta, ...]:
    """The days that `rule` matches in a month or year, as offsets from `period_start`."""
    # The BY parts of a daily or weekly rule select the same days of a month as a monthly rule's.
    midnights = rrule.rrule(
        rrule.YEARLY if rule.frequency == Frequency.YEARLY else rrule.MONTHLY,
        dtstart=period_start,
        interval=_SINGLE_PERIOD_INTERVAL,
        wkst=rule.week_start,
        bymonth=rule.months or None,
        byweekno=rule.week_numbers or None,
        byyearday=rule.year_days or None,
        bymonthday=rule.month_days or None,
        byweekday=[rrule.weekday(day.index, day.ordinal) for day in rule.weekdays] or None,
        bysetpos=rule.set_positions or None,
    )
    return tuple(midnight.date() - period_start for midnight in midnights)


def _is_on_interval(rule: Rule, start: date, day: date) -> bool:
    return rule.interval == 1 or _count_periods(rule, start, day) % rule.interval == 0


def _count_periods(rule: Rule, start: date, day: date) -> int:
    """The number of days, weeks, months or years from that of `start` to that of `day`."""
    match rule.frequency:
        case Frequency.DAILY:
            return (day - start).days
        case Frequency.WEEKLY:
            first_week_start = start - timedelta(days=(start.weekday() - rule.week_start) % 7)
            return (day - first_week_start).days // 7
        case Frequency.MONTHLY:
            return (day.year - start.year) * 12 + day.month - start.month
        case Frequency.YEARLY:
            return day.year - start.year
