from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.parsers import MultiPartParser
from rest_framework.request import Request
from rest_framework.response import Response

from threadwork.accounts.base_views import SignedInView
from threadwork.files.selectors import list_files
from threadwork.files.serializers import (
    FileItemPageSerializer,
    FileItemSerializer,
    FileQuerySerializer,
    FileUploadSerializer,
)
from threadwork.files.storage import release_connection
from threadwork.sessions.access import get_session, require_unarchived
from threadwork.sessions.models import Level
from threadwork.sync.uploads import upload_file


class FileListView(SignedInView):
    parser_classes = (MultiPartParser,)
    throttle_scope = "upload"

    @extend_schema(
        operation_id="list_files",
        parameters=[FileQuerySerializer],
        responses=FileItemPageSerializer,
    )
    def get(self, request: Request, session_id: UUID) -> Response:
        query = FileQuerySerializer.parse(request.query_params)
        page = list_files(user=self.user, session_id=session_id, **query)
        return Response(FileItemPageSerializer.serialize(page))

    @extend_schema(
        operation_id="upload_file",
        request=FileUploadSerializer,
        responses={201: FileItemSerializer},
    )
    def post(self, request: Request, session_id: UUID) -> Response:
        # Refuses before parsing copies the body. `upload_file` authorizes again under the lock.
        require_unarchived(get_session(self.user, session_id, Level.EDIT))
        release_connection()
        fields = FileUploadSerializer.parse(request.data)
        file = upload_file(user=self.user, session_id=session_id, **fields)
        return Response(FileItemSerializer.serialize(file), status=201)
