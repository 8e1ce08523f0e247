from rest_framework import serializers

from threadwork.core.pagination import PageQuerySerializer
from threadwork.overview.my_work import MY_WORK_PAGE_SIZE


class MyWorkQuerySerializer(PageQuerySerializer):
    limit = serializers.IntegerField(min_value=1, max_value=MY_WORK_PAGE_SIZE, required=False)


class MyDueTaskQuerySerializer(MyWorkQuerySerializer):
    due_from = serializers.DateTimeField(help_text="Inclusive.")
    due_to = serializers.DateTimeField(help_text="Exclusive.")


class MyEventQuerySerializer(MyWorkQuerySerializer):
    ends_after = serializers.DateTimeField()
    starts_before = serializers.DateTimeField()
