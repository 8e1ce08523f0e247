from rest_framework import serializers

from threadwork.accounts.serializers import UserSerializer
from threadwork.core import limits
from threadwork.core.fields import TimeZoneField
from threadwork.core.pagination import PageQuerySerializer
from threadwork.core.serializers import CamelCaseSerializer
from threadwork.overview.figures import Figure
from threadwork.tasks.serializers import TaskPageSerializer


class OverviewQuerySerializer(CamelCaseSerializer):
    account_id = serializers.UUIDField(required=False, help_text="Only this account's sessions.")
    time_zone = TimeZoneField(
        required=False,
        help_text="The zone of today and of this week. Defaults to the user's.",
    )
    first_weekday = serializers.IntegerField(
        min_value=1, max_value=7, required=False, help_text="1 (Monday, the default) to 7 (Sunday)."
    )


class OverviewTaskQuerySerializer(OverviewQuerySerializer, PageQuerySerializer):
    figure = serializers.ChoiceField(Figure.choices, required=False, help_text="Defaults to open.")
    assignee_id = serializers.UUIDField(required=False)
    session_id = serializers.UUIDField(required=False)


class LoadSerializer(CamelCaseSerializer):
    open = serializers.IntegerField()
    overdue = serializers.IntegerField()
    this_week = serializers.IntegerField(help_text="Open, not overdue, and due before next week.")


class TaskCountsSerializer(LoadSerializer):
    blocked = serializers.IntegerField()
    unassigned = serializers.IntegerField()
    completed = serializers.IntegerField()


class PersonLoadSerializer(LoadSerializer):
    user_id = serializers.UUIDField()


class SessionProgressSerializer(TaskCountsSerializer):
    session_id = serializers.UUIDField()
    next_due_date = serializers.DateField(
        allow_null=True, help_text="The first local date with an open task that is not overdue."
    )


class OverviewUserSerializer(UserSerializer):
    email = serializers.EmailField(
        source="visible_email", allow_null=True, help_text="Null unless you share an account."
    )


class OverviewSerializer(CamelCaseSerializer):
    counts = TaskCountsSerializer()
    people = PersonLoadSerializer(many=True)
    person_count = serializers.IntegerField(
        help_text=f"`people` has the first {limits.OVERVIEW_ROWS}."
    )
    sessions = SessionProgressSerializer(many=True)
    session_count = serializers.IntegerField(
        help_text=f"`sessions` has the first {limits.OVERVIEW_ROWS}."
    )
    users = OverviewUserSerializer(many=True)


class OverviewTaskPageSerializer(TaskPageSerializer):
    counts = TaskCountsSerializer(help_text="Every figure of the same account, person and session.")
