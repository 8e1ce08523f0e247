from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from threadwork.accounts.views.base import SignedInView
from threadwork.core.serializers import validate_input
from threadwork.realtime.selectors import get_changes
from threadwork.realtime.serializers import ChangesQuerySerializer, ChangesSerializer


class ChangesView(SignedInView):
    @extend_schema(
        operation_id="get_changes", parameters=[ChangesQuerySerializer], responses=ChangesSerializer
    )
    def get(self, request: Request, session_id: UUID) -> Response:
        query = validate_input(ChangesQuerySerializer, request.query_params)
        changes = get_changes(user=self.user, session_id=session_id, **query)
        return Response(ChangesSerializer(changes).data)
