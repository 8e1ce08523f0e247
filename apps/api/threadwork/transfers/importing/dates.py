import re
from collections.abc import Iterable
from datetime import UTC, date, datetime, time, timedelta, timezone, tzinfo
from enum import StrEnum
from typing import NamedTuple

from dateutil import parser

from threadwork.core import limits
from threadwork.transfers.importing.sources import Option, Question
from threadwork.transfers.models import QuestionKind

MAX_DATE_LENGTH = 64
# A date that starts with its day or its month, after an optional weekday.
_NUMERIC_DATE = re.compile(
    r"(?:[A-Za-z]+\.?,? )?([0-9]{1,2}) ?([./-]) ?([0-9]{1,2})(?: ?\2 ?[0-9]{2,4})?\b"
)
# A date cell that lost its format, from 1982 to 2064.
_SERIAL_NUMBER = re.compile(r"[345][0-9]{4}")
_SERIAL_EPOCH = date(1899, 12, 30)
# dateutil gives "GMT+1" the POSIX sign, which is the opposite of what people mean.
_NAMED_OFFSET = re.compile(r"(?:GMT|UTC) ?(?=[+-][0-9])")
# A part that the text lacks differs between the results for these two defaults.
_DEFAULTS = (datetime(2004, 1, 1, 0), datetime(2008, 3, 2, 1))  # noqa: DTZ001


class DateOrder(StrEnum):
    DAY_FIRST = "day_first"
    MONTH_FIRST = "month_first"


class ParsedDate(NamedTuple):
    # With `is_all_day`, UTC midnight.
    instant: datetime
    is_all_day: bool
    has_year: bool = True


def list_proven_orders(texts: Iterable[str]) -> set[DateOrder]:
    """The orders for which `texts` has a value that is valid in no other order."""
    return {order for text in texts if (order := _get_proven_order(text))}


def build_order_question(texts: Iterable[str]) -> Question | None:
    """About the first of `texts` that is a different date in each order, if there is one."""
    for text in texts:
        match = _NUMERIC_DATE.match(text)
        first, second = (int(match[1]), int(match[3])) if match else (0, 0)
        is_ambiguous = first != second and 1 <= first <= 12 and 1 <= second <= 12
        # "1-2 weeks" starts like a date.
        if match and is_ambiguous and parse_date(text, order=None, zone=UTC, year=2000):
            first_month, second_month = (f"{date(2000, month, 1):%B}" for month in (first, second))
            options = [
                Option(DateOrder.MONTH_FIRST, f"{second} {first_month}"),
                Option(DateOrder.DAY_FIRST, f"{first} {second_month}"),
            ]
            question_text = f"Is {match[0]} in {first_month} or {second_month}?"
            return Question(QuestionKind.DATE_ORDER, question_text, options)
    return None


def parse_date(text: str, *, order: DateOrder | None, zone: tzinfo, year: int) -> ParsedDate | None:
    """None unless `text` names one day. `zone` and `year` apply where it has none."""
    if len(text) > MAX_DATE_LENGTH:
        return None
    if _SERIAL_NUMBER.fullmatch(text):
        return _create_all_day(_SERIAL_EPOCH + timedelta(days=int(text)))
    proven_order = _get_proven_order(text)
    if order and proven_order and order != proven_order:
        return None
    # With `dayfirst`, dateutil would also swap the day and month of 2027-03-04.
    is_day_first = bool(_NUMERIC_DATE.match(text)) and order == DateOrder.DAY_FIRST
    try:
        return _parse_parts(_NAMED_OFFSET.sub("", text), is_day_first, zone, year)
    except (ValueError, ArithmeticError):
        return None


def _parse_parts(text: str, is_day_first: bool, zone: tzinfo, year: int) -> ParsedDate | None:
    value, other = (
        parser.parse(text, default=default, dayfirst=is_day_first, tzinfos=_get_fixed_zone)
        for default in _DEFAULTS
    )
    if (value.month, value.day) != (other.month, other.day):
        return None
    has_year = value.year == other.year
    value = value if has_year else value.replace(year=year)
    # Spreadsheets write a date without a time as midnight.
    if value.hour != other.hour or (value.time() == time.min and value.tzinfo is None):
        parsed = _create_all_day(value.date())._replace(has_year=has_year)
    else:
        instant = value.replace(tzinfo=value.tzinfo or zone).astimezone(UTC)
        parsed = ParsedDate(instant, is_all_day=False, has_year=has_year)
    return parsed if limits.MIN_YEAR <= parsed.instant.year <= limits.MAX_YEAR else None


def _get_fixed_zone(name: str | None, offset_seconds: int | None) -> tzinfo | None:
    if offset_seconds is not None:
        return timezone(timedelta(seconds=offset_seconds))
    if name is not None:
        raise ValueError(f"The zone abbreviation {name} has no unique offset")
    return None


def _get_proven_order(text: str) -> DateOrder | None:
    if match := _NUMERIC_DATE.match(text):
        first, second = int(match[1]), int(match[3])
        if second <= 12 < first <= 31:
            return DateOrder.DAY_FIRST
        if first <= 12 < second <= 31:
            return DateOrder.MONTH_FIRST
    return None


def _create_all_day(day: date) -> ParsedDate:
    return ParsedDate(datetime.combine(day, time.min, UTC), is_all_day=True)
