from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from threadwork.accounts.views.base import SignedInView
from threadwork.core.serializers import serialize_output, validate_input
from threadwork.tasks.bulk_edits import create_tasks, update_tasks
from threadwork.tasks.bulk_serializers import (
    TaskChangesSerializer,
    TaskIdsSerializer,
    TasksCreateSerializer,
    TasksMoveSerializer,
    TasksUpdateSerializer,
)
from threadwork.tasks.deletion import delete_tasks, restore_tasks
from threadwork.tasks.moves import move_tasks


class BulkCreateView(SignedInView):
    @extend_schema(
        operation_id="create_tasks",
        request=TasksCreateSerializer,
        responses={201: TaskChangesSerializer},
    )
    def post(self, request: Request, session_id: UUID) -> Response:
        fields = validate_input(TasksCreateSerializer, request.data)
        changes = create_tasks(user=self.user, session_id=session_id, **fields)
        return Response(serialize_output(TaskChangesSerializer, changes), status=201)


class BulkUpdateView(SignedInView):
    @extend_schema(
        operation_id="update_tasks", request=TasksUpdateSerializer, responses=TaskChangesSerializer
    )
    def post(self, request: Request) -> Response:
        fields = validate_input(TasksUpdateSerializer, request.data)
        return Response(
            serialize_output(TaskChangesSerializer, update_tasks(user=self.user, **fields))
        )


class BulkMoveView(SignedInView):
    @extend_schema(
        operation_id="move_tasks", request=TasksMoveSerializer, responses=TaskChangesSerializer
    )
    def post(self, request: Request) -> Response:
        fields = validate_input(TasksMoveSerializer, request.data)
        return Response(
            serialize_output(TaskChangesSerializer, move_tasks(user=self.user, **fields))
        )


class BulkDeleteView(SignedInView):
    @extend_schema(
        operation_id="delete_tasks", request=TaskIdsSerializer, responses=TaskChangesSerializer
    )
    def post(self, request: Request) -> Response:
        fields = validate_input(TaskIdsSerializer, request.data)
        return Response(
            serialize_output(TaskChangesSerializer, delete_tasks(user=self.user, **fields))
        )


class BulkRestoreView(SignedInView):
    @extend_schema(
        operation_id="restore_tasks", request=TaskIdsSerializer, responses=TaskChangesSerializer
    )
    def post(self, request: Request) -> Response:
        fields = validate_input(TaskIdsSerializer, request.data)
        return Response(
            serialize_output(TaskChangesSerializer, restore_tasks(user=self.user, **fields))
        )
