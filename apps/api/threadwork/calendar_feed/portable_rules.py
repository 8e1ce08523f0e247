"""Rewrites the one rule of the app that some calendars misread.

"Monthly on the 30th" is BYMONTHDAY=28,29,30;BYSETPOS=-1. A calendar that ignores BYSETPOS there, as
ical.js does, shows three occurrences a month.
"""

from dataclasses import replace
from datetime import date

from threadwork.core.recurrence.rules import Frequency
from threadwork.core.recurrence.series import Series
from threadwork.events.occurrences import iterate_starts

_CLAMPED_MONTH_DAYS = [(28, 29), (28, 29, 30)]


def format_portable_rule(series: Series, years: range) -> tuple[str, list[date]]:
    """An RRULE value, and the dates of `series` in `years` that it lacks."""
    rule = series.rule
    is_clamped = (
        rule.frequency == Frequency.MONTHLY
        and rule.month_days in _CLAMPED_MONTH_DAYS
        and rule.set_positions == (-1,)
        and not rule.weekdays
    )
    if not is_clamped:
        return series.format_icalendar_rule(), []

    month_day = rule.month_days[-1]
    # COUNT would not include the added dates.
    plain_rule = replace(
        rule, month_days=(month_day,), set_positions=(), count=None, until=series.get_end_bound()
    )
    february_dates = [
        series.get_local_date(start_at)
        for year in years
        for start_at in iterate_starts(series, date(year, 2, 28), date(year, 3, 1))
    ]
    return (
        replace(series, rule=plain_rule).format_icalendar_rule(),
        [day for day in february_dates if day.day != month_day],
    )
