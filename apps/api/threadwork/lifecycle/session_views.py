from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from threadwork.accounts.base_views import SignedInView
from threadwork.lifecycle.sessions import delete_session, update_session
from threadwork.overview.serializers import SessionSerializer
from threadwork.overview.session_summaries import get_session_summary
from threadwork.sessions.serializers import SessionEditSerializer


class SessionView(SignedInView):
    @extend_schema(operation_id="get_session", responses=SessionSerializer)
    def get(self, request: Request, session_id: UUID) -> Response:
        session = get_session_summary(user=self.user, session_id=session_id)
        return Response(SessionSerializer.serialize(session))

    @extend_schema(
        operation_id="update_session", request=SessionEditSerializer, responses=SessionSerializer
    )
    def patch(self, request: Request, session_id: UUID) -> Response:
        fields = SessionEditSerializer.parse(request.data, partial=True)
        update_session(user=self.user, session_id=session_id, **fields)
        session = get_session_summary(user=self.user, session_id=session_id)
        return Response(SessionSerializer.serialize(session))

    @extend_schema(operation_id="delete_session", responses={204: None})
    def delete(self, request: Request, session_id: UUID) -> Response:
        delete_session(user=self.user, session_id=session_id)
        return Response(status=204)
