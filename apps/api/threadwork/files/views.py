from uuid import UUID

from django.http import HttpResponseBase
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework.parsers import MultiPartParser
from rest_framework.request import Request
from rest_framework.response import Response

from threadwork.accounts.base_views import SignedInView
from threadwork.core.errors import NotFoundError
from threadwork.core.pagination import PageQuerySerializer
from threadwork.core.serializers import validate_input
from threadwork.files.downloads import BINARY_MIME, create_download_response
from threadwork.files.folders import create_folder, delete_folder, update_folder
from threadwork.files.images import RENDERED_MIME
from threadwork.files.models import FileItem, Folder
from threadwork.files.selectors import list_files, list_folders, list_media
from threadwork.files.serializers import (
    FileItemPageSerializer,
    FileItemSerializer,
    FileQuerySerializer,
    FileUpdateSerializer,
    FileUploadSerializer,
    FolderCreateSerializer,
    FolderPageSerializer,
    FolderSerializer,
    FolderUpdateSerializer,
    LargePageQuerySerializer,
)
from threadwork.files.services import delete_file, update_file
from threadwork.files.storage import release_connection
from threadwork.files.uploads import upload_file
from threadwork.sessions.access import get_item, get_session, require_unarchived
from threadwork.sessions.models import Level
from threadwork.sessions.serializers import DeletionSerializer


class FolderListView(SignedInView):
    @extend_schema(
        operation_id="list_folders",
        parameters=[LargePageQuerySerializer],
        responses=FolderPageSerializer,
    )
    def get(self, request: Request, session_id: UUID) -> Response:
        query = validate_input(LargePageQuerySerializer, request.query_params)
        page = list_folders(user=self.user, session_id=session_id, **query)
        return Response(FolderPageSerializer(page).data)

    @extend_schema(
        operation_id="create_folder",
        request=FolderCreateSerializer,
        responses={201: FolderSerializer},
    )
    def post(self, request: Request, session_id: UUID) -> Response:
        fields = validate_input(FolderCreateSerializer, request.data)
        folder = create_folder(user=self.user, session_id=session_id, **fields)
        return Response(FolderSerializer(folder).data, status=201)


class FolderView(SignedInView):
    @extend_schema(operation_id="get_folder", responses=FolderSerializer)
    def get(self, request: Request, folder_id: UUID) -> Response:
        folder = get_item(self.user, Folder.objects.all(), folder_id)
        return Response(FolderSerializer(folder).data)

    @extend_schema(
        operation_id="update_folder", request=FolderUpdateSerializer, responses=FolderSerializer
    )
    def patch(self, request: Request, folder_id: UUID) -> Response:
        changes = validate_input(FolderUpdateSerializer, request.data, partial=True)
        folder = update_folder(user=self.user, folder_id=folder_id, **changes)
        return Response(FolderSerializer(folder).data)

    @extend_schema(operation_id="delete_folder", responses={200: DeletionSerializer})
    def delete(self, request: Request, folder_id: UUID) -> Response:
        deletion = delete_folder(user=self.user, folder_id=folder_id)
        return Response(DeletionSerializer(deletion).data)


class MediaListView(SignedInView):
    @extend_schema(
        operation_id="list_media",
        parameters=[PageQuerySerializer],
        responses=FileItemPageSerializer,
    )
    def get(self, request: Request, session_id: UUID) -> Response:
        query = validate_input(PageQuerySerializer, request.query_params)
        page = list_media(user=self.user, session_id=session_id, **query)
        return Response(FileItemPageSerializer(page).data)


class FileView(SignedInView):
    @extend_schema(
        operation_id="download_file", responses={(200, BINARY_MIME): OpenApiTypes.BINARY}
    )
    def get(self, request: Request, file_id: UUID) -> HttpResponseBase:
        file = get_item(self.user, FileItem.objects.all(), file_id)
        return create_download_response(
            request, path=file.storage_path, mime=file.mime, name=file.name
        )

    @extend_schema(
        operation_id="update_file", request=FileUpdateSerializer, responses=FileItemSerializer
    )
    def patch(self, request: Request, file_id: UUID) -> Response:
        changes = validate_input(FileUpdateSerializer, request.data, partial=True)
        file = update_file(user=self.user, file_id=file_id, **changes)
        return Response(FileItemSerializer(file).data)

    @extend_schema(operation_id="delete_file", responses={200: DeletionSerializer})
    def delete(self, request: Request, file_id: UUID) -> Response:
        return Response(DeletionSerializer(delete_file(user=self.user, file_id=file_id)).data)


class FileMetadataView(SignedInView):
    @extend_schema(operation_id="get_file", responses=FileItemSerializer)
    def get(self, request: Request, file_id: UUID) -> Response:
        file = get_item(self.user, FileItem.objects.all(), file_id)
        return Response(FileItemSerializer(file).data)


class ThumbnailView(SignedInView):
    @extend_schema(
        operation_id="download_thumbnail", responses={(200, RENDERED_MIME): OpenApiTypes.BINARY}
    )
    def get(self, request: Request, file_id: UUID) -> HttpResponseBase:
        file = get_item(self.user, FileItem.objects.all(), file_id)
        if not file.has_thumbnail:
            raise NotFoundError("This file has no thumbnail.")
        return create_download_response(
            request, path=file.thumbnail_path, mime=RENDERED_MIME, name="thumbnail.webp"
        )


class FileListView(SignedInView):
    parser_classes = (MultiPartParser,)
    throttle_scope = "upload"

    @extend_schema(
        operation_id="list_files",
        parameters=[FileQuerySerializer],
        responses=FileItemPageSerializer,
    )
    def get(self, request: Request, session_id: UUID) -> Response:
        query = validate_input(FileQuerySerializer, request.query_params)
        page = list_files(user=self.user, session_id=session_id, **query)
        return Response(FileItemPageSerializer(page).data)

    @extend_schema(
        operation_id="upload_file",
        request=FileUploadSerializer,
        responses={201: FileItemSerializer},
    )
    def post(self, request: Request, session_id: UUID) -> Response:
        # Refuses before parsing copies the body. `upload_file` authorizes again under the lock.
        require_unarchived(get_session(self.user, session_id, Level.EDIT))
        release_connection()
        fields = validate_input(FileUploadSerializer, request.data)
        file = upload_file(user=self.user, session_id=session_id, **fields)
        return Response(FileItemSerializer(file).data, status=201)
