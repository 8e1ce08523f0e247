from uuid import UUID

from django.http import HttpResponseBase
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework.decorators import action
from rest_framework.parsers import MultiPartParser
from rest_framework.request import Request
from rest_framework.response import Response

from threadwork.accounts.views.base import SignedInView, SignedInViewSet
from threadwork.core.connections import release_connection
from threadwork.core.errors import NotFoundError
from threadwork.core.pagination import PageQuerySerializer
from threadwork.core.serializers import serialize_output, validate_input
from threadwork.files.deletion import delete_file
from threadwork.files.downloads import BINARY_MIME, create_download_response
from threadwork.files.images import RENDERED_MIME
from threadwork.files.models import FileItem
from threadwork.files.selectors import list_files, list_media
from threadwork.files.serializers import (
    FileItemPageSerializer,
    FileItemSerializer,
    FileQuerySerializer,
    FileUpdateSerializer,
    FileUploadSerializer,
)
from threadwork.files.services import update_file
from threadwork.files.uploads import upload_file
from threadwork.sessions.access import get_item, require_access
from threadwork.sessions.serializers import DeletionSerializer


# Separate from `FileViewSet`, because an upload has its own parser and rate limit.
class SessionFileViewSet(SignedInViewSet):
    parser_classes = (MultiPartParser,)
    throttle_scope = "upload"

    @extend_schema(
        operation_id="list_files",
        parameters=[FileQuerySerializer],
        responses=FileItemPageSerializer,
    )
    def list(self, request: Request, session_id: UUID) -> Response:
        query = validate_input(FileQuerySerializer, request.query_params)
        page = list_files(user=self.user, session_id=session_id, **query)
        return Response(serialize_output(FileItemPageSerializer, page))

    @extend_schema(
        operation_id="upload_file",
        request=FileUploadSerializer,
        responses={201: FileItemSerializer},
    )
    def create(self, request: Request, session_id: UUID) -> Response:
        # Before `request.data` copies the body. The level depends on the `id` in that body.
        require_access(self.user, session_id)
        release_connection()
        fields = validate_input(FileUploadSerializer, request.data)
        file = upload_file(user=self.user, session_id=session_id, **fields)
        return Response(serialize_output(FileItemSerializer, file), status=201)


class FileViewSet(SignedInViewSet):
    lookup_url_kwarg = "file_id"

    @extend_schema(
        operation_id="download_file", responses={(200, BINARY_MIME): OpenApiTypes.BINARY}
    )
    def retrieve(self, request: Request, file_id: UUID) -> HttpResponseBase:
        file = get_item(self.user, FileItem.objects.all(), file_id)
        return create_download_response(
            request, path=file.storage_path, mime=file.mime, name=file.name
        )

    @extend_schema(
        operation_id="update_file", request=FileUpdateSerializer, responses=FileItemSerializer
    )
    def partial_update(self, request: Request, file_id: UUID) -> Response:
        changes = validate_input(FileUpdateSerializer, request.data, partial=True)
        file = update_file(user=self.user, file_id=file_id, **changes)
        return Response(serialize_output(FileItemSerializer, file))

    @extend_schema(operation_id="delete_file", responses={200: DeletionSerializer})
    def destroy(self, request: Request, file_id: UUID) -> Response:
        return Response(
            serialize_output(DeletionSerializer, delete_file(user=self.user, file_id=file_id))
        )

    @extend_schema(operation_id="get_file", responses=FileItemSerializer)
    @action(detail=True, url_path="metadata")
    def get_file(self, request: Request, file_id: UUID) -> Response:
        file = get_item(self.user, FileItem.objects.all(), file_id)
        return Response(serialize_output(FileItemSerializer, file))

    @extend_schema(
        operation_id="download_thumbnail", responses={(200, RENDERED_MIME): OpenApiTypes.BINARY}
    )
    @action(detail=True, url_path="thumbnail")
    def download_thumbnail(self, request: Request, file_id: UUID) -> HttpResponseBase:
        file = get_item(self.user, FileItem.objects.all(), file_id)
        if not file.has_thumbnail:
            raise NotFoundError("This file has no thumbnail.")
        return create_download_response(
            request, path=file.thumbnail_path, mime=RENDERED_MIME, name="thumbnail.webp"
        )


class MediaListView(SignedInView):
    @extend_schema(
        operation_id="list_media",
        parameters=[PageQuerySerializer],
        responses=FileItemPageSerializer,
    )
    def get(self, request: Request, session_id: UUID) -> Response:
        query = validate_input(PageQuerySerializer, request.query_params)
        page = list_media(user=self.user, session_id=session_id, **query)
        return Response(serialize_output(FileItemPageSerializer, page))
