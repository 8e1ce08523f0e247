from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response

from threadwork.accounts.views.base import SignedInView, SignedInViewSet
from threadwork.checklists.deletion import delete_checklist
from threadwork.checklists.models import Checklist
from threadwork.checklists.selectors import list_checklists, list_subtasks
from threadwork.checklists.serializers import (
    ChecklistCreateSerializer,
    ChecklistItemUpdateSerializer,
    ChecklistPageSerializer,
    ChecklistSerializer,
    ChecklistUpdateSerializer,
    SubtasksUpdateSerializer,
)
from threadwork.checklists.services import (
    create_checklist,
    set_item_done,
    update_checklist,
    update_subtasks,
)
from threadwork.core.pagination import PageQuerySerializer
from threadwork.core.serializers import serialize_output, validate_input
from threadwork.sessions.access import get_item
from threadwork.sessions.serializers import DeletionSerializer


class ChecklistViewSet(SignedInViewSet):
    lookup_url_kwarg = "checklist_id"

    @extend_schema(
        operation_id="list_checklists",
        parameters=[PageQuerySerializer],
        responses=ChecklistPageSerializer,
    )
    def list(self, request: Request, session_id: UUID) -> Response:
        query = validate_input(PageQuerySerializer, request.query_params)
        page = list_checklists(user=self.user, session_id=session_id, **query)
        return Response(serialize_output(ChecklistPageSerializer, page))

    @extend_schema(
        operation_id="create_checklist",
        request=ChecklistCreateSerializer,
        responses={201: ChecklistSerializer},
    )
    def create(self, request: Request, session_id: UUID) -> Response:
        fields = validate_input(ChecklistCreateSerializer, request.data)
        checklist = create_checklist(user=self.user, session_id=session_id, **fields)
        return Response(serialize_output(ChecklistSerializer, checklist), status=201)

    @extend_schema(operation_id="get_checklist", responses=ChecklistSerializer)
    def retrieve(self, request: Request, checklist_id: UUID) -> Response:
        checklist = get_item(self.user, Checklist.objects.all(), checklist_id)
        return Response(serialize_output(ChecklistSerializer, checklist))

    @extend_schema(
        operation_id="update_checklist",
        request=ChecklistUpdateSerializer,
        responses=ChecklistSerializer,
    )
    def partial_update(self, request: Request, checklist_id: UUID) -> Response:
        # Not `partial`, which would also make the `text` of each item optional.
        changes = validate_input(ChecklistUpdateSerializer, request.data)
        checklist = update_checklist(user=self.user, checklist_id=checklist_id, **changes)
        return Response(serialize_output(ChecklistSerializer, checklist))

    @extend_schema(operation_id="delete_checklist", responses={200: DeletionSerializer})
    def destroy(self, request: Request, checklist_id: UUID) -> Response:
        deletion = delete_checklist(user=self.user, checklist_id=checklist_id)
        return Response(serialize_output(DeletionSerializer, deletion))

    @extend_schema(
        operation_id="update_checklist_item",
        request=ChecklistItemUpdateSerializer,
        responses=ChecklistSerializer,
    )
    @action(detail=True, methods=["patch"], url_path="items/<uuid:item_id>")
    def update_checklist_item(
        self, request: Request, checklist_id: UUID, item_id: UUID
    ) -> Response:
        fields = validate_input(ChecklistItemUpdateSerializer, request.data)
        checklist = set_item_done(
            user=self.user, checklist_id=checklist_id, item_id=item_id, **fields
        )
        return Response(serialize_output(ChecklistSerializer, checklist))


class SubtasksView(SignedInView):
    @extend_schema(operation_id="list_subtasks", responses=ChecklistPageSerializer)
    def get(self, request: Request, task_id: UUID) -> Response:
        page = list_subtasks(user=self.user, task_id=task_id)
        return Response(serialize_output(ChecklistPageSerializer, page))

    @extend_schema(
        operation_id="update_subtasks",
        request=SubtasksUpdateSerializer,
        responses=ChecklistSerializer,
    )
    def patch(self, request: Request, task_id: UUID) -> Response:
        changes = validate_input(SubtasksUpdateSerializer, request.data)
        checklist = update_subtasks(user=self.user, task_id=task_id, **changes)
        return Response(serialize_output(ChecklistSerializer, checklist))
