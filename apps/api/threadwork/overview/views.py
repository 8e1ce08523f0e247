from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from threadwork.accounts.views.base import SignedInView
from threadwork.core.serializers import serialize_output, validate_input
from threadwork.overview.selectors import get_overview, list_overview_tasks
from threadwork.overview.serializers import (
    OverviewQuerySerializer,
    OverviewSerializer,
    OverviewTaskPageSerializer,
    OverviewTaskQuerySerializer,
)


class OverviewView(SignedInView):
    @extend_schema(
        operation_id="get_overview",
        parameters=[OverviewQuerySerializer],
        responses=OverviewSerializer,
    )
    def get(self, request: Request) -> Response:
        query = validate_input(OverviewQuerySerializer, request.query_params)
        return Response(serialize_output(OverviewSerializer, get_overview(user=self.user, **query)))


class OverviewTaskListView(SignedInView):
    @extend_schema(
        operation_id="list_overview_tasks",
        parameters=[OverviewTaskQuerySerializer],
        responses=OverviewTaskPageSerializer,
    )
    def get(self, request: Request) -> Response:
        query = validate_input(OverviewTaskQuerySerializer, request.query_params)
        page = list_overview_tasks(user=self.user, **query)
        return Response(serialize_output(OverviewTaskPageSerializer, page))
