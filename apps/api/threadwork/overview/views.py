from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from threadwork.accounts.base_views import SignedInView
from threadwork.accounts.serializers import UserPageSerializer
from threadwork.core.pagination import Page
from threadwork.overview.directory import list_known_users
from threadwork.overview.serializers import (
    SessionPageSerializer,
    SessionQuerySerializer,
    SessionSerializer,
    UserQuerySerializer,
)
from threadwork.overview.session_summaries import get_session_summary, list_sessions
from threadwork.sessions.serializers import SessionCreateSerializer
from threadwork.sessions.services import create_session


class SessionListView(SignedInView):
    @extend_schema(
        operation_id="list_sessions",
        parameters=[SessionQuerySerializer],
        responses=SessionPageSerializer,
    )
    def get(self, request: Request) -> Response:
        page = list_sessions(user=self.user, **SessionQuerySerializer.parse(request.query_params))
        return Response(SessionPageSerializer.serialize(page))

    @extend_schema(
        operation_id="create_session",
        request=SessionCreateSerializer,
        responses={201: SessionSerializer},
    )
    def post(self, request: Request) -> Response:
        session = create_session(user=self.user, **SessionCreateSerializer.parse(request.data))
        summary = get_session_summary(user=self.user, session_id=session.id)
        return Response(SessionSerializer.serialize(summary), status=201)


class UserListView(SignedInView):
    @extend_schema(
        operation_id="list_users",
        parameters=[UserQuerySerializer],
        responses=UserPageSerializer,
    )
    def get(self, request: Request) -> Response:
        users = list_known_users(user=self.user, **UserQuerySerializer.parse(request.query_params))
        return Response(UserPageSerializer.serialize(Page(list(users))))
