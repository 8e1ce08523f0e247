from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from threadwork.accounts.views.base import SignedInViewSet
from threadwork.core.pagination import LargePageQuerySerializer
from threadwork.core.serializers import serialize_output, validate_input
from threadwork.files.folder_deletion import delete_folder
from threadwork.files.folders import create_folder, update_folder
from threadwork.files.models import Folder
from threadwork.files.selectors import list_folders
from threadwork.files.serializers import (
    FolderCreateSerializer,
    FolderDeleteQuerySerializer,
    FolderPageSerializer,
    FolderSerializer,
    FolderUpdateSerializer,
)
from threadwork.sessions.access import get_item
from threadwork.sessions.serializers import DeletionSerializer


class FolderViewSet(SignedInViewSet):
    lookup_url_kwarg = "folder_id"

    @extend_schema(
        operation_id="list_folders",
        parameters=[LargePageQuerySerializer],
        responses=FolderPageSerializer,
    )
    def list(self, request: Request, session_id: UUID) -> Response:
        query = validate_input(LargePageQuerySerializer, request.query_params)
        page = list_folders(user=self.user, session_id=session_id, **query)
        return Response(serialize_output(FolderPageSerializer, page))

    @extend_schema(
        operation_id="create_folder",
        request=FolderCreateSerializer,
        responses={201: FolderSerializer},
    )
    def create(self, request: Request, session_id: UUID) -> Response:
        fields = validate_input(FolderCreateSerializer, request.data)
        folder = create_folder(user=self.user, session_id=session_id, **fields)
        return Response(serialize_output(FolderSerializer, folder), status=201)

    @extend_schema(operation_id="get_folder", responses=FolderSerializer)
    def retrieve(self, request: Request, folder_id: UUID) -> Response:
        folder = get_item(self.user, Folder.objects.all(), folder_id)
        return Response(serialize_output(FolderSerializer, folder))

    @extend_schema(
        operation_id="update_folder", request=FolderUpdateSerializer, responses=FolderSerializer
    )
    def partial_update(self, request: Request, folder_id: UUID) -> Response:
        changes = validate_input(FolderUpdateSerializer, request.data, partial=True)
        folder = update_folder(user=self.user, folder_id=folder_id, **changes)
        return Response(serialize_output(FolderSerializer, folder))

    @extend_schema(
        operation_id="delete_folder",
        parameters=[FolderDeleteQuerySerializer],
        responses={200: DeletionSerializer},
    )
    def destroy(self, request: Request, folder_id: UUID) -> Response:
        query = validate_input(FolderDeleteQuerySerializer, request.query_params)
        deletion = delete_folder(user=self.user, folder_id=folder_id, **query)
        return Response(serialize_output(DeletionSerializer, deletion))
