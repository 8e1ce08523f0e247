"""Reads a repeat from an RRULE, or from English as Todoist writes it: "every other monday"."""

import re
from contextlib import suppress
from datetime import time
from typing import NamedTuple

from dateutil import parser

from threadwork.core import limits
from threadwork.core.recurrence.rules import WEEKDAY_CODES, InvalidRuleError, Rule, parse_rule

_ADVERBS = {
    "daily": "day",
    "everyday": "day",
    "weekdays": "weekday",
    "weekly": "week",
    "fortnightly": "2 weeks",
    "monthly": "month",
    "quarterly": "quarter",
    "yearly": "year",
    "annually": "year",
}
_NAMED_RULES = {
    "weekday": "FREQ=WEEKLY;BYDAY=MO,TU,WE,TH,FR",
    "workday": "FREQ=WEEKLY;BYDAY=MO,TU,WE,TH,FR",
    "weekend": "FREQ=WEEKLY;BYDAY=SA",
    "quarter": "FREQ=MONTHLY;INTERVAL=3",
    "last day": "FREQ=MONTHLY;BYMONTHDAY=-1",
}
_FREQUENCIES = {"day": "DAILY", "week": "WEEKLY", "month": "MONTHLY", "year": "YEARLY"}
_ORDINALS = {"first": 1, "second": 2, "third": 3, "fourth": 4, "last": -1}
_ORDINALS |= {"1st": 1, "2nd": 2, "3rd": 3, "4th": 4}
_NAMES = parser.parserinfo()

_START = re.compile(rf"(?:every!?|ev!?|each) |(?:{'|'.join(_ADVERBS)})\b", re.IGNORECASE)
_BOUND = re.compile(r" (starting on|starting|from|until|ending on|ending) ")
_TIME = re.compile(r" (?:at |@ ?)?([0-9]{1,2}:[0-9]{2}(?: ?[ap]m)?|[0-9]{1,2} ?[ap]m)$")
_INTERVAL = re.compile(r"(?:(other|[0-9]+) )?(day|week|month|year)s?(?: on (.+))?")
_MONTH_DAY = re.compile(r"([0-9]{1,2})(?:st|nd|rd|th)?")
_LIST_SEPARATOR = re.compile(r" ?, ?(?:and )?| and ")


class Repeat(NamedTuple):
    rule: Rule
    wall_clock: time | None = None
    # Dates, still as text.
    start: str = ""
    end: str = ""


def is_repeat_phrase(text: str) -> bool:
    return bool(_START.match(text))


def parse_repeat(text: str) -> Repeat | None:
    """None unless all of `text` is understood."""
    if len(text) > limits.RECURRENCE_RULE:
        return None
    with suppress(InvalidRuleError, parser.ParserError):
        return _parse_phrase(text) if is_repeat_phrase(text) else Repeat(parse_rule(text))
    return None


def _parse_phrase(text: str) -> Repeat:
    first_word, *words = text.lower().split()
    if first_word in _ADVERBS:
        words.insert(0, _ADVERBS[first_word])
    days, *bounds = _BOUND.split(" ".join(words))
    start = end = ""
    for keyword, value in zip(bounds[::2], bounds[1::2], strict=True):
        if keyword.startswith(("starting", "from")):
            start = value
        else:
            end = value
    wall_clock = None
    if match := _TIME.search(days):
        days, wall_clock = days[: match.start()], parser.parse(match[1]).time()
    return Repeat(parse_rule(_build_rule_text(days)), wall_clock, start, end)


def _build_rule_text(days: str) -> str:
    """Empty, which `parse_rule` rejects, if `days` has no known form."""
    days = days.removesuffix(" of the month")
    if days in _NAMED_RULES:
        return _NAMED_RULES[days]
    if match := _INTERVAL.fullmatch(days):
        interval = "2" if match[1] == "other" else match[1] or "1"
        rule_text = f"FREQ={_FREQUENCIES[match[2]]};INTERVAL={interval}"
        return f"{rule_text};BYDAY={_list_weekday_codes(match[3])}" if match[3] else rule_text
    if codes := _list_weekday_codes(days):
        return f"FREQ=WEEKLY;BYDAY={codes}"
    month_days = [_MONTH_DAY.fullmatch(part) for part in _LIST_SEPARATOR.split(days)]
    if all(month_days):
        return "FREQ=MONTHLY;BYMONTHDAY=" + ",".join(day[1] for day in month_days if day)

    first_word, _, rest = days.partition(" ")
    codes = _list_weekday_codes(rest)
    if codes and first_word == "other":
        return f"FREQ=WEEKLY;INTERVAL=2;BYDAY={codes}"
    if codes and first_word in _ORDINALS:
        return f"FREQ=MONTHLY;BYDAY={_ORDINALS[first_word]}{codes}"
    for month_name, day_text in ((first_word, rest), (rest, first_word)):
        if (month := _NAMES.month(month_name)) and (day := _MONTH_DAY.fullmatch(day_text)):
            return f"FREQ=YEARLY;BYMONTH={month};BYMONTHDAY={day[1]}"
    return ""


def _list_weekday_codes(text: str) -> str:
    """Such as "MO,FR". Empty unless every part of `text` is a weekday."""
    codes = []
    for name in _LIST_SEPARATOR.split(text):
        index = _NAMES.weekday(name[:3])
        if index is None or not _NAMES.WEEKDAYS[index][1].lower().startswith(name.rstrip("s")):
            return ""
        codes.append(WEEKDAY_CODES[index])
    return ",".join(codes)
