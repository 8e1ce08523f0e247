from rest_framework import serializers

from threadwork.core import limits
from threadwork.core.fields import LineField
from threadwork.core.serializers import CamelCaseSerializer


class SessionDuplicateSerializer(CamelCaseSerializer):
    id = serializers.UUIDField(required=False, source="copy_id")
    name = LineField(max_length=limits.SESSION_NAME)
    start_date = serializers.DateField(
        help_text="The day to which the earliest task or event moves.",
        error_messages={"invalid": "Enter a date such as 2030-08-30."},
    )
    include_people = serializers.BooleanField(
        required=False, help_text="Also copy grants, assignees, approvers and attendees."
    )
    keep_own_assignments = serializers.BooleanField(
        required=False, help_text="Stay the assignee of your tasks and an attendee of your events."
    )
