from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from threadwork.accounts.base_views import SignedInView
from threadwork.events.serializers import EventPageSerializer
from threadwork.overview.my_work import list_my_due_tasks, list_my_events, list_my_tasks
from threadwork.overview.my_work_serializers import (
    MyDueTaskQuerySerializer,
    MyEventQuerySerializer,
    MyWorkQuerySerializer,
)
from threadwork.tasks.serializers import TaskPageSerializer


class MyTaskListView(SignedInView):
    @extend_schema(
        operation_id="list_my_tasks",
        parameters=[MyWorkQuerySerializer],
        responses=TaskPageSerializer,
    )
    def get(self, request: Request) -> Response:
        page = list_my_tasks(user=self.user, **MyWorkQuerySerializer.parse(request.query_params))
        return Response(TaskPageSerializer.serialize(page))


class MyDueTaskListView(SignedInView):
    @extend_schema(
        operation_id="list_my_due_tasks",
        parameters=[MyDueTaskQuerySerializer],
        responses=TaskPageSerializer,
    )
    def get(self, request: Request) -> Response:
        query = MyDueTaskQuerySerializer.parse(request.query_params)
        return Response(TaskPageSerializer.serialize(list_my_due_tasks(user=self.user, **query)))


class MyEventListView(SignedInView):
    @extend_schema(
        operation_id="list_my_events",
        parameters=[MyEventQuerySerializer],
        responses=EventPageSerializer,
    )
    def get(self, request: Request) -> Response:
        query = MyEventQuerySerializer.parse(request.query_params)
        return Response(EventPageSerializer.serialize(list_my_events(user=self.user, **query)))
