from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from threadwork.accounts.views.base import SignedInView
from threadwork.core.serializers import serialize_output, validate_input
from threadwork.sessions.direct_sessions import get_or_create_direct_session
from threadwork.sessions.serializers import DirectSessionCreateSerializer, SessionSerializer
from threadwork.sessions.summaries import get_session_summary


class DirectSessionView(SignedInView):
    @extend_schema(
        operation_id="open_direct_session",
        request=DirectSessionCreateSerializer,
        responses=SessionSerializer,
    )
    def post(self, request: Request) -> Response:
        fields = validate_input(DirectSessionCreateSerializer, request.data)
        session = get_or_create_direct_session(user=self.user, **fields)
        summary = get_session_summary(user=self.user, session_id=session.id)
        return Response(serialize_output(SessionSerializer, summary))
