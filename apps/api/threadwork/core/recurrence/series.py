"""The occurrences of a repeating task or event. No other module expands a rule."""

from collections.abc import Iterator
from dataclasses import dataclass, replace
from datetime import UTC, date, datetime, time, timedelta, tzinfo
from functools import lru_cache
from itertools import islice
from typing import Self, TypedDict
from zoneinfo import ZoneInfo

from threadwork.core import limits
from threadwork.core.errors import InvalidFieldError
from threadwork.core.recurrence.dates import iterate_dates
from threadwork.core.recurrence.rules import Rule, format_rule, parse_rule

_MIN_INSTANT = datetime(limits.MIN_YEAR - 1, 12, 31, tzinfo=UTC)
_MAX_INSTANT = datetime(limits.MAX_YEAR, 12, 31, 23, 59, 59, tzinfo=UTC)
_SEARCH_SPAN = timedelta(days=366 * limits.RECURRENCE_YEARS)
_ONE_DAY = timedelta(days=1)


class Recurrence(TypedDict):
    """The value of a `recurrence` column, which is also its form on the wire."""

    rule: str
    timeZone: str


def resolve_wall_clock(local_start: datetime, wall_clock: time | None) -> time:
    """`wall_clock` if a clock change moved it to `local_start`, else the time of `local_start`."""
    if wall_clock is not None:
        start = datetime.combine(local_start.date(), wall_clock, local_start.tzinfo)
        if start.timestamp() == local_start.timestamp():
            return wall_clock
    return local_start.time().replace(fold=0)


@dataclass(frozen=True)
class Series:
    """The dates that `rule` matches from `start_at` on, each at the wall-clock time of `start_at`.

    `start_at` is an occurrence only if it matches the rule. Occurrences are in UTC.
    """

    rule: Rule
    zone: tzinfo
    start_at: datetime
    all_day: bool
    # Differs from the local time of `start_at` only when a clock change skipped it on that day.
    wall_clock: time

    @classmethod
    def from_recurrence(
        cls,
        recurrence: Recurrence,
        *,
        start_at: datetime,
        all_day: bool,
        wall_clock: time | None = None,
    ) -> Self:
        """`wall_clock` is ignored unless it gives `start_at` on that day."""
        # A date-only value is stored as UTC midnight, and is never converted.
        zone = UTC if all_day else ZoneInfo(recurrence["timeZone"])
        wall_clock = resolve_wall_clock(start_at.astimezone(zone), wall_clock)
        rule = parse_rule(recurrence["rule"])
        return cls(rule, zone, start_at.astimezone(UTC), all_day, wall_clock)

    @classmethod
    def from_local_start(cls, recurrence: Recurrence, day: date, wall_clock: time | None) -> Self:
        """Without `wall_clock`, the series is all-day."""
        if wall_clock is None:
            start_at = datetime.combine(day, time.min, UTC)
            return cls.from_recurrence(recurrence, start_at=start_at, all_day=True)
        start_at = datetime.combine(day, wall_clock, ZoneInfo(recurrence["timeZone"]))
        series = cls.from_recurrence(recurrence, start_at=start_at, all_day=False)
        return replace(series, wall_clock=wall_clock)

    def validate(self) -> datetime:
        """Return the first occurrence, or raise InvalidFieldError for `recurrence`."""
        endless = replace(self, rule=replace(self.rule, count=None, until=None))
        first = endless.get_next_occurrence(self.start_at - timedelta.resolution)
        if first is None:
            raise InvalidFieldError("recurrence", "This repeat never happens. Check its days.")
        if (until_at := self._get_until_at()) and until_at < first:
            raise InvalidFieldError("recurrence", "This repeat ends before its first date.")
        if self.rule.count and _find_counted_end(self) is None:
            message = f"Choose fewer times, so that it ends within {limits.RECURRENCE_YEARS} years."
            raise InvalidFieldError("recurrence", message)
        return first

    def iterate_occurrences(self, start: datetime, end: datetime) -> Iterator[datetime]:
        """The occurrences from `start`, inclusive, to `end`, exclusive, in order."""
        last_at = min(end, self.get_end_bound() or _MAX_INSTANT, _MAX_INSTANT)
        first_at = max(start, _MIN_INSTANT)
        if first_at > last_at:
            return
        days = iterate_dates(
            self.rule,
            start=self.get_local_date(self.start_at),
            # A clock change can move an occurrence into the next day.
            first=self.get_local_date(first_at) - _ONE_DAY,
            last=self.get_local_date(last_at),
        )
        for occurrence in map(self._get_instant, days):
            if start <= occurrence < end and occurrence <= last_at:
                yield occurrence

    def get_next_occurrence(self, after: datetime) -> datetime | None:
        """The first occurrence later than `after`, within limits.RECURRENCE_YEARS."""
        start = max(after + timedelta.resolution, self.start_at)
        return next(self.iterate_occurrences(start, start + _SEARCH_SPAN), None)

    def has_occurrence(self, instant: datetime) -> bool:
        return any(self.iterate_occurrences(instant, instant + timedelta.resolution))

    def get_end_bound(self) -> datetime | None:
        """An instant after which no occurrence starts, or None for a series without an end."""
        if self.rule.count:
            return _find_counted_end(self) or self.start_at + _SEARCH_SPAN
        return self._get_until_at()

    def get_local_date(self, instant: datetime) -> date:
        return instant.astimezone(self.zone).date()

    def split_rule(self, occurrence: datetime) -> tuple[str, str]:
        """The rules of the series before `occurrence`, and of one that starts at `occurrence`."""
        earlier = replace(self.rule, count=None, until=self.get_local_date(occurrence) - _ONE_DAY)
        later = self.rule
        if self.rule.count:
            earlier_count = sum(1 for _ in self.iterate_occurrences(self.start_at, occurrence))
            later = replace(self.rule, count=self.rule.count - earlier_count)
        return format_rule(earlier), format_rule(later)

    def format_icalendar_rule(self) -> str:
        """RFC 5545 requires UNTIL to be a date in an all-day series, and a UTC time otherwise."""
        until_at = self._get_until_at()
        until = until_at.date() if until_at and self.all_day else until_at
        return format_rule(replace(self.rule, until=until))

    def _get_instant(self, day: date) -> datetime:
        if day == self.get_local_date(self.start_at):
            return self.start_at
        # With fold=0, a repeated time is the first of the two, and a skipped time has the offset
        # from before the gap, as in section 3.3.5 of RFC 5545.
        return datetime.combine(day, self.wall_clock, self.zone).astimezone(UTC)

    def _get_until_at(self) -> datetime | None:
        until = self.rule.until
        if until is None or isinstance(until, datetime):
            return until
        next_midnight = datetime.combine(until + _ONE_DAY, time.min, self.zone).astimezone(UTC)
        return next_midnight - timedelta(seconds=1)


# Cached because COUNT is the only part that needs a walk from the start of the series.
@lru_cache(maxsize=4096)
def _find_counted_end(series: Series) -> datetime | None:
    """The occurrence numbered COUNT, if there is one within limits.RECURRENCE_YEARS."""
    endless = replace(series, rule=replace(series.rule, count=None))
    occurrences = endless.iterate_occurrences(series.start_at, series.start_at + _SEARCH_SPAN)
    return next(islice(occurrences, (series.rule.count or 1) - 1, None), None)
