import pytest

from threadwork.core.recurrence.rules import InvalidRuleError, format_rule, parse_rule


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("rrule:freq=weekly; byday=fr, mo,mo;\n", "FREQ=WEEKLY;BYDAY=MO,FR"),
        ("BYDAY=+1FR;INTERVAL=1;WKST=MO;FREQ=MONTHLY", "FREQ=MONTHLY;BYDAY=1FR"),
        ("FREQ=WEEKLY;COUNT=3;WKST=SU;INTERVAL=2", "FREQ=WEEKLY;INTERVAL=2;WKST=SU;COUNT=3"),
        ("FREQ=DAILY;UNTIL=20300830", "FREQ=DAILY;UNTIL=20300830"),
        ("FREQ=DAILY;UNTIL=20300830T090000Z", "FREQ=DAILY;UNTIL=20300830T090000Z"),
    ],
)
def test_a_rule_is_formatted_canonically(text, expected):
    assert format_rule(parse_rule(text)) == expected


@pytest.mark.parametrize(
    ("text", "message"),
    [
        ("every monday", "such as FREQ=WEEKLY"),
        ("BYDAY=MO", "needs FREQ"),
        ("FREQ=FORTNIGHTLY", "needs FREQ"),
        ("FREQ=HOURLY", "at most once a day"),
        ("FREQ=SECONDLY", "at most once a day"),
        ("FREQ=DAILY;BYHOUR=9,10", "at most once a day"),
        ("FREQ=DAILY;FREQ=WEEKLY", "FREQ twice"),
        ("FREQ=YEARLY;BYEASTER=0", "no part named BYEASTER"),
        ("FREQ=DAILY;INTERVAL=0", "INTERVAL must be a number from 1 to 999"),
        ("FREQ=DAILY;COUNT=1000", "COUNT must be a number from 1 to 999"),
        ("FREQ=DAILY;COUNT=２", "COUNT must be a number"),
        ("FREQ=MONTHLY;BYMONTHDAY=0", "except 0"),
        ("FREQ=MONTHLY;BYMONTHDAY=32", "from -31 to 31"),
        ("FREQ=YEARLY;BYMONTH=13", "from 1 to 12"),
        ("FREQ=WEEKLY;BYDAY=MONDAY", "BYDAY must list weekdays"),
        ("FREQ=WEEKLY;WKST=1", "WKST must be a weekday"),
        ("FREQ=DAILY;UNTIL=20300230", "UNTIL must be a date"),
        ("FREQ=DAILY;UNTIL=99991231", "between 1900 and 2999"),
        ("FREQ=DAILY;COUNT=2;UNTIL=20300830", "not both"),
        ("FREQ=MONTHLY;BYWEEKNO=2", "need FREQ=YEARLY"),
        ("FREQ=WEEKLY;BYMONTHDAY=2", "can't be used with FREQ=WEEKLY"),
        ("FREQ=WEEKLY;BYDAY=1MO", "need FREQ=MONTHLY or YEARLY"),
        ("FREQ=MONTHLY;BYDAY=1MO,TU", "every weekday or to none"),
        ("FREQ=MONTHLY;BYDAY=53MO", "at most five times"),
    ],
)
def test_an_invalid_rule_is_rejected_with_its_cause(text, message):
    with pytest.raises(InvalidRuleError, match=message):
        parse_rule(text)
