from functools import partial
from uuid import UUID
from zoneinfo import ZoneInfo

from django.http import StreamingHttpResponse
from django.utils import timezone
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request

from threadwork.accounts.models import User
from threadwork.accounts.views.base import SignedInView
from threadwork.core.errors import UnauthorizedError
from threadwork.core.serializers import validate_input
from threadwork.sessions.access import get_session, require_access
from threadwork.sessions.direct_names import personalize_sessions
from threadwork.transfers.exporting.archives import write_session_archive, write_user_archive
from threadwork.transfers.exporting.content import select_session_content
from threadwork.transfers.exporting.paths import split_safe_name
from threadwork.transfers.exporting.serializers import ExportFormat, ExportQuerySerializer
from threadwork.transfers.exporting.streaming import create_export_response
from threadwork.transfers.exporting.task_csv import write_task_csv

CSV_MIME = "text/csv"
ZIP_MIME = "application/zip"


class SessionExportView(SignedInView):
    # A HEAD request would write the whole export and discard it.
    http_method_names = ["get"]

    @extend_schema(
        operation_id="export_session",
        parameters=[ExportQuerySerializer],
        responses={(200, CSV_MIME): OpenApiTypes.BINARY, (200, ZIP_MIME): OpenApiTypes.BINARY},
    )
    def get(self, request: Request, session_id: UUID) -> StreamingHttpResponse:
        export_format = validate_input(ExportQuerySerializer, request.query_params)["format"]
        [session] = personalize_sessions([get_session(self.user, session_id)], self.user.id)
        if export_format == ExportFormat.CSV:
            parts = write_task_csv(select_session_content(session).tasks, user=self.user)
            content_type = f"{CSV_MIME}; charset=utf-8"
        else:
            parts = write_session_archive(user=self.user, session=session)
            content_type = ZIP_MIME
        return create_export_response(
            parts,
            user_id=self.user.id,
            authorize=partial(require_access, self.user, session_id),
            file_name=_build_file_name(self.user, session.name, export_format),
            content_type=content_type,
        )


class MyExportView(SignedInView):
    http_method_names = ["get"]

    @extend_schema(operation_id="export_my_data", responses={(200, ZIP_MIME): OpenApiTypes.BINARY})
    def get(self, request: Request) -> StreamingHttpResponse:
        return create_export_response(
            write_user_archive(user=self.user),
            user_id=self.user.id,
            authorize=partial(_require_active_user, self.user.id),
            file_name=_build_file_name(self.user, "My Threadwork data", ExportFormat.ZIP),
            content_type=ZIP_MIME,
        )


def _require_active_user(user_id: UUID) -> None:
    if not User.objects.filter(id=user_id, is_active=True).exists():
        raise UnauthorizedError()


def _build_file_name(user: User, title: str, extension: str) -> str:
    today = timezone.localdate(timezone=ZoneInfo(user.time_zone))
    return "".join(split_safe_name(f"{title} {today}.{extension}"))
