from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from threadwork.accounts.views.base import SignedInView
from threadwork.sharing.departures import leave_session, preview_departure
from threadwork.sharing.serializers import DeparturePreviewSerializer


class DepartureView(SignedInView):
    @extend_schema(operation_id="preview_departure", responses=DeparturePreviewSerializer)
    def get(self, request: Request, session_id: UUID) -> Response:
        preview = preview_departure(user=self.user, session_id=session_id)
        return Response(DeparturePreviewSerializer(preview).data)

    @extend_schema(operation_id="leave_session", request=None, responses={204: None})
    def post(self, request: Request, session_id: UUID) -> Response:
        leave_session(user=self.user, session_id=session_id)
        return Response(status=204)
