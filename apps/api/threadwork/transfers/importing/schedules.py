"""Reads the dates and repeats of a file's tasks."""

from contextlib import suppress
from dataclasses import replace
from datetime import UTC, date, datetime, time
from functools import cache
from typing import NamedTuple
from zoneinfo import ZoneInfo

from django.utils import timezone

from threadwork.core.errors import InvalidFieldError
from threadwork.core.recurrence.rules import format_rule
from threadwork.core.recurrence.series import Recurrence, Series
from threadwork.transfers.importing import dates
from threadwork.transfers.importing.dates import DateOrder, ParsedDate
from threadwork.transfers.importing.repeat_phrases import Repeat, parse_repeat
from threadwork.transfers.importing.sources import Source


class RepeatSchedule(NamedTuple):
    recurrence: Recurrence
    due: ParsedDate


def choose_date_order(source: Source, answers: dict[str, str]) -> DateOrder | None:
    """The order that the due dates prove. Asks if they prove neither, or both."""
    texts = dict.fromkeys(task.due for task in source.tasks)
    proven_orders = dates.list_proven_orders(texts)
    if len(proven_orders) == 1:
        return proven_orders.pop()
    question = dates.build_order_question(texts)
    answer = source.ask_question(question, answers) if question else None
    return DateOrder(answer) if answer else None


class ScheduleReader:
    """Caches its results, because a file has few distinct dates and repeats."""

    def __init__(self, order: DateOrder | None) -> None:
        self._order = order
        self._now = timezone.now()
        self.read_date = cache(self._read_date)
        self.read_repeat = cache(self._read_repeat)

    def _read_date(self, text: str, zone: ZoneInfo) -> ParsedDate | None:
        year = self._now.astimezone(zone).year
        return dates.parse_date(text, order=self._order, zone=zone, year=year)

    def _read_repeat(
        self, text: str, due: ParsedDate | None, zone: ZoneInfo
    ) -> RepeatSchedule | None:
        """`due` is kept even where the rule does not match it, like that of a postponed task."""
        repeat = parse_repeat(text)
        if repeat is None:
            return None
        start, end = self.read_date(repeat.start, zone), self.read_date(repeat.end, zone)
        if (repeat.start and not start) or (repeat.end and not end):
            return None
        rule = replace(repeat.rule, until=_get_local_start(end, zone)[0]) if end else repeat.rule
        recurrence = Recurrence(rule=format_rule(rule), timeZone=zone.key)
        series = Series.from_local_start(recurrence, *self._get_start(repeat, due or start, zone))
        with suppress(InvalidFieldError):
            first_at = series.validate()
            return RepeatSchedule(recurrence, due or ParsedDate(first_at, series.all_day))
        return None

    def _get_start(
        self, repeat: Repeat, start: ParsedDate | None, zone: ZoneInfo
    ) -> tuple[date, time | None]:
        if start is None:
            return self._now.astimezone(zone).date(), repeat.wall_clock
        day, wall_clock = _get_local_start(start, zone)
        return day, wall_clock or repeat.wall_clock


def _get_local_start(parsed: ParsedDate, zone: ZoneInfo) -> tuple[date, time | None]:
    local: datetime = parsed.instant.astimezone(UTC if parsed.is_all_day else zone)
    return local.date(), None if parsed.is_all_day else local.time()
