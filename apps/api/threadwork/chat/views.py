from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from threadwork.accounts.base_views import SignedInView
from threadwork.chat.serializers import ReadMarkerSerializer, SessionReadSerializer
from threadwork.chat.services import mark_read


class ReadMarkerView(SignedInView):
    @extend_schema(
        operation_id="mark_read", request=ReadMarkerSerializer, responses=SessionReadSerializer
    )
    def post(self, request: Request, session_id: UUID) -> Response:
        fields = ReadMarkerSerializer.parse(request.data)
        marker = mark_read(user=self.user, session_id=session_id, **fields)
        return Response(SessionReadSerializer.serialize(marker))
