from typing import Any

from rest_framework import serializers

from threadwork.core import limits
from threadwork.core.fields import LineField, TimeZoneField
from threadwork.core.recurrence.rules import InvalidRuleError, format_rule, parse_rule
from threadwork.core.serializers import CamelCaseSerializer


# Checks the rule alone. Whether it occurs depends on its start, which `Series.validate` checks.
class RecurrenceSerializer(CamelCaseSerializer):
    rule = LineField(
        max_length=limits.RECURRENCE_RULE,
        help_text="An RFC 5545 RRULE, daily or less often, such as FREQ=WEEKLY;BYDAY=MO.",
    )
    # In camelCase, because the validated value is stored as it is on the wire.
    timeZone = TimeZoneField(  # noqa: N815
        help_text="The zone in which the time of day stays the same.",
    )

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        # In a PATCH, DRF makes the fields of a nested serializer optional.
        if attrs.keys() != {"rule", "timeZone"}:
            raise serializers.ValidationError("A repeat needs a rule and a time zone.")
        try:
            return {**attrs, "rule": format_rule(parse_rule(attrs["rule"]))}
        except InvalidRuleError as error:
            raise serializers.ValidationError(str(error)) from error
