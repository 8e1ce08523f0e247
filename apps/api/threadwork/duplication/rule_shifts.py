"""Moves a repeat to a new first date.

A rule that names its own days follows them: "every Monday", three days later, is "every Thursday",
and "monthly on the 5th" is "monthly on the 8th". "Every weekday", and a rule with no equivalent on
other days, stay as they are.
"""

from calendar import monthrange
from dataclasses import dataclass, replace
from datetime import date, timedelta

from dateutil.relativedelta import relativedelta

from threadwork.core import limits
from threadwork.core.recurrence.dates import iterate_dates
from threadwork.core.recurrence.rules import Frequency, Rule, Weekday
from threadwork.core.recurrence.series import Series

_WORKDAYS = tuple(Weekday(index) for index in range(5))
_SHORTEST_MONTH_DAYS = 28
_MAX_DATE = date(limits.MAX_YEAR, 12, 31)


@dataclass(frozen=True)
class RuleShift:
    """The move of `series` by `offset`, a whole number of days."""

    series: Series
    offset: timedelta

    def shift_rule(self) -> Rule:
        if not self.offset:
            return self.series.rule
        return replace(self._shift_days(), until=self._shift_until())

    def shift_date(self, day: date) -> date | None:
        """The date that corresponds to the occurrence on `day`. None if the new rule has none."""
        first = last = day + self.offset
        if self._is_once_per_month:
            # Months differ in length, so the day is that of the corresponding month.
            month_count = _count_months(self._start, self._new_start)
            first = day.replace(day=1) + relativedelta(months=month_count)
            last = first + relativedelta(day=31)
        dates = iterate_dates(self._shift_days(), start=self._new_start, first=first, last=last)
        return next(dates, None)

    @property
    def _start(self) -> date:
        return self.series.get_local_date(self.series.start_at)

    @property
    def _new_start(self) -> date:
        return self._start + self.offset

    @property
    def _is_once_per_month(self) -> bool:
        """Whether the rule names one day of every month, or of one month of the year."""
        rule = self.series.rule
        max_month_count = {Frequency.MONTHLY: 0, Frequency.YEARLY: 1}.get(rule.frequency, -1)
        if len(rule.months) > max_month_count or rule.year_days or rule.week_numbers:
            return False
        if rule.weekdays:
            is_within_month = rule.frequency == Frequency.MONTHLY or bool(rule.months)
            is_numbered = len(rule.weekdays) == 1 and rule.weekdays[0].ordinal is not None
            return is_within_month and is_numbered and not rule.month_days
        return len(rule.month_days) <= 1 or len(rule.set_positions) == 1

    def _shift_days(self) -> Rule:
        rule = self.series.rule
        if not self.offset:
            return rule
        if self._is_once_per_month:
            return _anchor_rule(rule, self._new_start)
        is_weekly = rule.frequency in (Frequency.DAILY, Frequency.WEEKLY)
        if is_weekly and rule.weekdays and rule.weekdays != _WORKDAYS:
            return _rotate_weekdays(rule, self.offset.days)
        return rule

    def _shift_until(self) -> date | None:
        until_at = self.series.get_end_bound()
        if self.series.rule.until is None or until_at is None:
            return None
        last = self.series.get_local_date(until_at)
        if until_at.astimezone(self.series.zone).time() < self.series.wall_clock:
            last -= timedelta(days=1)
        if self._is_once_per_month:
            # The last occurrence is moved, so that the copy has as many as the original.
            first = last - relativedelta(years=self.series.rule.interval)
            dates = list(iterate_dates(self.series.rule, start=self._start, first=first, last=last))
            if dates and (new_last := self.shift_date(dates[-1])):
                return min(new_last, _MAX_DATE)
        return min(last + self.offset, _MAX_DATE)


def _count_months(start: date, end: date) -> int:
    return (end.year - start.year) * 12 + end.month - start.month


def _rotate_weekdays(rule: Rule, day_count: int) -> Rule:
    indexes = sorted((day.index + day_count) % 7 for day in rule.weekdays)
    # With an interval, the start of the week decides which of several days share a week.
    has_week_groups = rule.interval > 1 and len(indexes) > 1
    week_start = (rule.week_start + day_count) % 7 if has_week_groups else rule.week_start
    return replace(rule, weekdays=tuple(map(Weekday, indexes)), week_start=week_start)


def _anchor_rule(rule: Rule, start: date) -> Rule:
    """`rule`, which names one day of a month, on the day of `start`. It skips no short month."""
    days_to_month_end = monthrange(start.year, start.month)[1] - start.day
    months = (start.month,) if rule.frequency == Frequency.YEARLY else ()
    rule_in_month = replace(rule, months=months, month_days=(), set_positions=())
    if rule.weekdays:
        ordinal = (start.day - 1) // 7 + 1
        is_last = days_to_month_end < 7 and (ordinal == 5 or rule.weekdays[0].ordinal == -1)
        weekday = Weekday(start.weekday(), -1 if is_last else ordinal)
        return replace(rule_in_month, weekdays=(weekday,))

    is_leap_day = (start.month, start.day) == (2, 29)
    stays_month_end = days_to_month_end == 0 and rule.month_days == (-1,)
    if stays_month_end or (is_leap_day if months else start.day == 31):
        return replace(rule_in_month, month_days=(-1,))
    if months or start.day <= _SHORTEST_MONTH_DAYS:
        return replace(rule_in_month, month_days=(start.day,))
    month_days = tuple(range(_SHORTEST_MONTH_DAYS, start.day + 1))
    return replace(rule_in_month, month_days=month_days, set_positions=(-1,))
