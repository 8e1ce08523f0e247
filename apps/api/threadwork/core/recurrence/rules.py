"""Parses and formats RFC 5545 RRULE values that repeat daily or less often.

dateutil's own parser accepts values outside the RFC's ranges, such as INTERVAL=0, and parts that
repeat within a day, so the text is checked here. Error messages are shown to users.
"""

import re
from dataclasses import dataclass
from datetime import UTC, date, datetime
from enum import StrEnum
from functools import lru_cache

from threadwork.core import limits

WEEKDAY_CODES = ("MO", "TU", "WE", "TH", "FR", "SA", "SU")
_SUBDAILY_FREQUENCIES = {"HOURLY", "MINUTELY", "SECONDLY"}
_SUBDAILY_PARTS = {"BYHOUR", "BYMINUTE", "BYSECOND"}
_INTEGER = re.compile(r"[+-]?[0-9]+")
_WEEKDAY = re.compile(rf"([+-]?[0-9]+)?({'|'.join(WEEKDAY_CODES)})")
_UNTIL = re.compile(r"[0-9]{8}(T[0-9]{6}Z)?")


class InvalidRuleError(ValueError):
    pass


class Frequency(StrEnum):
    DAILY = "DAILY"
    WEEKLY = "WEEKLY"
    MONTHLY = "MONTHLY"
    YEARLY = "YEARLY"


@dataclass(frozen=True)
class Weekday:
    index: int  # Monday is 0.
    ordinal: int | None = None  # 2 for the second of the month or year, and -1 for the last.


@dataclass(frozen=True)
class Rule:
    frequency: Frequency
    interval: int = 1
    months: tuple[int, ...] = ()
    week_numbers: tuple[int, ...] = ()
    year_days: tuple[int, ...] = ()
    month_days: tuple[int, ...] = ()
    weekdays: tuple[Weekday, ...] = ()
    set_positions: tuple[int, ...] = ()
    week_start: int = 0
    count: int | None = None
    # Inclusive. A date is a day in the series' time zone.
    until: date | datetime | None = None


@lru_cache(maxsize=1024)
def parse_rule(text: str) -> Rule:
    """Ignores case, whitespace and an "RRULE:" prefix. Raises InvalidRuleError."""
    parts = _split_parts(text)
    rule = Rule(
        frequency=_parse_frequency(parts.pop("FREQ", "")),
        interval=_pop_positive_integer(parts, "INTERVAL", limits.RECURRENCE_INTERVAL) or 1,
        months=_pop_integers(parts, "BYMONTH", minimum=1, maximum=12),
        week_numbers=_pop_integers(parts, "BYWEEKNO", minimum=-53, maximum=53),
        year_days=_pop_integers(parts, "BYYEARDAY", minimum=-366, maximum=366),
        month_days=_pop_integers(parts, "BYMONTHDAY", minimum=-31, maximum=31),
        weekdays=_pop_weekdays(parts),
        set_positions=_pop_integers(parts, "BYSETPOS", minimum=-366, maximum=366),
        week_start=_parse_week_start(parts.pop("WKST", "MO")),
        count=_pop_positive_integer(parts, "COUNT", limits.RECURRENCE_COUNT),
        until=_parse_until(parts.pop("UNTIL")) if "UNTIL" in parts else None,
    )
    if parts.keys() & _SUBDAILY_PARTS:
        raise InvalidRuleError(
            "A repeat can happen at most once a day, at its start time. "
            "Remove BYHOUR, BYMINUTE and BYSECOND."
        )
    if parts:
        raise InvalidRuleError(f"A repeat rule has no part named {min(parts)}.")
    _validate_combination(rule)
    return rule


def format_rule(rule: Rule) -> str:
    """The canonical text: parts in a fixed order, without those that have their default."""
    weekdays = [f"{day.ordinal or ''}{WEEKDAY_CODES[day.index]}" for day in rule.weekdays]
    parts = {
        "FREQ": rule.frequency,
        "INTERVAL": rule.interval if rule.interval > 1 else None,
        "BYMONTH": ",".join(map(str, rule.months)),
        "BYWEEKNO": ",".join(map(str, rule.week_numbers)),
        "BYYEARDAY": ",".join(map(str, rule.year_days)),
        "BYMONTHDAY": ",".join(map(str, rule.month_days)),
        "BYDAY": ",".join(weekdays),
        "BYSETPOS": ",".join(map(str, rule.set_positions)),
        "WKST": WEEKDAY_CODES[rule.week_start] if rule.week_start else None,
        "COUNT": rule.count,
        "UNTIL": _format_until(rule.until) if rule.until else None,
    }
    return ";".join(f"{name}={value}" for name, value in parts.items() if value)


def _split_parts(text: str) -> dict[str, str]:
    parts: dict[str, str] = {}
    for part in "".join(text.split()).upper().removeprefix("RRULE:").strip(";").split(";"):
        name, _, value = part.partition("=")
        if not name or not value:
            raise InvalidRuleError("Write the repeat as a rule such as FREQ=WEEKLY;BYDAY=MO.")
        if name in parts:
            raise InvalidRuleError(f"The repeat rule has {name} twice.")
        parts[name] = value
    return parts


def _parse_frequency(value: str) -> Frequency:
    if value in _SUBDAILY_FREQUENCIES:
        raise InvalidRuleError("A repeat can happen at most once a day.")
    if value not in Frequency.__members__:
        raise InvalidRuleError("A repeat rule needs FREQ=DAILY, WEEKLY, MONTHLY or YEARLY.")
    return Frequency(value)


def _parse_integer(name: str, value: str, *, minimum: int, maximum: int) -> int:
    if not _INTEGER.fullmatch(value) or not minimum <= int(value) <= maximum or int(value) == 0:
        exception = ", except 0" if minimum < 0 else ""
        raise InvalidRuleError(f"{name} must be a number from {minimum} to {maximum}{exception}.")
    return int(value)


def _pop_positive_integer(parts: dict[str, str], name: str, maximum: int) -> int | None:
    if name not in parts:
        return None
    return _parse_integer(name, parts.pop(name), minimum=1, maximum=maximum)


def _pop_integers(
    parts: dict[str, str], name: str, *, minimum: int, maximum: int
) -> tuple[int, ...]:
    values = parts.pop(name).split(",") if name in parts else []
    numbers = {_parse_integer(name, value, minimum=minimum, maximum=maximum) for value in values}
    return tuple(sorted(numbers))


def _pop_weekdays(parts: dict[str, str]) -> tuple[Weekday, ...]:
    values = parts.pop("BYDAY").split(",") if "BYDAY" in parts else []
    weekdays = {_parse_weekday(value) for value in values}
    return tuple(sorted(weekdays, key=lambda day: (day.index, day.ordinal or 0)))


def _parse_weekday(value: str) -> Weekday:
    match = _WEEKDAY.fullmatch(value)
    if not match:
        raise InvalidRuleError("BYDAY must list weekdays such as MO,WE or 1FR.")
    index = WEEKDAY_CODES.index(match[2])
    if match[1] is None:
        return Weekday(index)
    return Weekday(index, _parse_integer("A number in BYDAY", match[1], minimum=-53, maximum=53))


def _parse_week_start(value: str) -> int:
    if value not in WEEKDAY_CODES:
        raise InvalidRuleError("WKST must be a weekday such as MO.")
    return WEEKDAY_CODES.index(value)


def _parse_until(value: str) -> date | datetime:
    error = InvalidRuleError(
        "UNTIL must be a date such as 20300830, or a UTC time such as 20300830T090000Z, "
        f"between {limits.MIN_YEAR} and {limits.MAX_YEAR}."
    )
    if not _UNTIL.fullmatch(value) or not limits.MIN_YEAR <= int(value[:4]) <= limits.MAX_YEAR:
        raise error
    try:
        return datetime.fromisoformat(value) if "T" in value else date.fromisoformat(value)
    except ValueError:
        raise error from None


def _format_until(until: date | datetime) -> str:
    if isinstance(until, datetime):
        return until.astimezone(UTC).strftime("%Y%m%dT%H%M%SZ")
    return until.strftime("%Y%m%d")


def _validate_combination(rule: Rule) -> None:
    is_yearly = rule.frequency == Frequency.YEARLY
    is_monthly_or_yearly = is_yearly or rule.frequency == Frequency.MONTHLY
    ordinals = [day.ordinal for day in rule.weekdays if day.ordinal]
    if rule.count and rule.until:
        raise InvalidRuleError("A repeat ends on a date or after a number of times, not both.")
    if (rule.week_numbers or rule.year_days) and not is_yearly:
        raise InvalidRuleError("BYWEEKNO and BYYEARDAY need FREQ=YEARLY.")
    if rule.month_days and rule.frequency == Frequency.WEEKLY:
        raise InvalidRuleError("BYMONTHDAY can't be used with FREQ=WEEKLY.")
    if (ordinals or rule.set_positions) and not is_monthly_or_yearly:
        raise InvalidRuleError("BYSETPOS and numbered weekdays need FREQ=MONTHLY or YEARLY.")
    if ordinals and len(ordinals) < len(rule.weekdays):
        raise InvalidRuleError("In BYDAY, give a number to every weekday or to none.")
    if (rule.months or not is_yearly) and any(abs(ordinal) > 5 for ordinal in ordinals):
        raise InvalidRuleError("A month has each weekday at most five times.")
