from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.decorators import action
from rest_framework.parsers import MultiPartParser
from rest_framework.request import Request
from rest_framework.response import Response

from threadwork.accounts.views.base import SignedInView, SignedInViewSet
from threadwork.core.connections import release_connection
from threadwork.core.serializers import serialize_output, validate_input
from threadwork.transfers.importing import services
from threadwork.transfers.importing.selectors import get_import, get_target_session
from threadwork.transfers.importing.serializers import (
    ImportCorrectionsSerializer,
    ImportSerializer,
    ImportUploadSerializer,
)


class ImportUploadView(SignedInView):
    parser_classes = (MultiPartParser,)
    throttle_scope = "import"

    def create_preview(self, request: Request, session_id: UUID | None) -> Response:
        # Before `request.data` copies the body.
        release_connection()
        fields = validate_input(ImportUploadSerializer, request.data)
        task_import = services.create_import(user=self.user, session_id=session_id, **fields)
        return Response(serialize_output(ImportSerializer, task_import), status=201)


class NewSessionImportView(ImportUploadView):
    @extend_schema(
        operation_id="create_import",
        request=ImportUploadSerializer,
        responses={201: ImportSerializer},
    )
    def post(self, request: Request) -> Response:
        return self.create_preview(request, None)


class SessionImportView(ImportUploadView):
    @extend_schema(
        operation_id="create_session_import",
        request=ImportUploadSerializer,
        responses={201: ImportSerializer},
    )
    def post(self, request: Request, session_id: UUID) -> Response:
        get_target_session(self.user, session_id)
        return self.create_preview(request, session_id)


class ImportViewSet(SignedInViewSet):
    lookup_url_kwarg = "import_id"
    throttle_scope = "import"

    @extend_schema(operation_id="get_import", responses=ImportSerializer)
    def retrieve(self, request: Request, import_id: UUID) -> Response:
        return Response(serialize_output(ImportSerializer, get_import(self.user, import_id)))

    @extend_schema(
        operation_id="update_import",
        request=ImportCorrectionsSerializer,
        responses=ImportSerializer,
    )
    def partial_update(self, request: Request, import_id: UUID) -> Response:
        changes = validate_input(ImportCorrectionsSerializer, request.data)
        task_import = services.correct_import(user=self.user, import_id=import_id, changes=changes)
        return Response(serialize_output(ImportSerializer, task_import))

    @extend_schema(operation_id="delete_import", responses={204: None})
    def destroy(self, request: Request, import_id: UUID) -> Response:
        services.discard_import(user=self.user, import_id=import_id)
        return Response(status=204)

    @extend_schema(
        operation_id="confirm_import",
        request=ImportCorrectionsSerializer,
        responses=ImportSerializer,
    )
    @action(detail=True, methods=["post"], url_path="confirm")
    def confirm_import(self, request: Request, import_id: UUID) -> Response:
        changes = validate_input(ImportCorrectionsSerializer, request.data)
        services.confirm_import(user=self.user, import_id=import_id, changes=changes)
        return self.retrieve(request, import_id)

    @extend_schema(operation_id="undo_import", request=None, responses=ImportSerializer)
    @action(detail=True, methods=["post"], url_path="undo")
    def undo_import(self, request: Request, import_id: UUID) -> Response:
        services.undo_import(user=self.user, import_id=import_id)
        return self.retrieve(request, import_id)
