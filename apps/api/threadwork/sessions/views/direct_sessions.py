from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from threadwork.accounts.views.base import SignedInView
from threadwork.core.serializers import validate_input
from threadwork.sessions.direct_sessions import get_or_create_direct_session
from threadwork.sessions.serializers import DirectSessionCreateSerializer, SessionSerializer
from threadwork.sessions.summaries import render_session


class DirectSessionView(SignedInView):
    @extend_schema(
        operation_id="open_direct_session",
        request=DirectSessionCreateSerializer,
        responses=SessionSerializer,
    )
    def post(self, request: Request) -> Response:
        fields = validate_input(DirectSessionCreateSerializer, request.data)
        session = get_or_create_direct_session(user=self.user, **fields)
        return Response(render_session(user=self.user, session_id=session.id))
