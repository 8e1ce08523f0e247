from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from threadwork.accounts.views.base import SignedInView
from threadwork.core.serializers import validate_input
from threadwork.duplication.serializers import SessionDuplicateSerializer
from threadwork.duplication.services import duplicate_session
from threadwork.sessions.serializers import SessionSerializer
from threadwork.sessions.summaries import render_session


class SessionDuplicateView(SignedInView):
    throttle_scope = "duplicate_session"

    @extend_schema(
        operation_id="duplicate_session",
        request=SessionDuplicateSerializer,
        responses={201: SessionSerializer},
    )
    def post(self, request: Request, session_id: UUID) -> Response:
        fields = validate_input(SessionDuplicateSerializer, request.data)
        copy = duplicate_session(user=self.user, session_id=session_id, **fields)
        return Response(render_session(user=self.user, session_id=copy.id), status=201)
