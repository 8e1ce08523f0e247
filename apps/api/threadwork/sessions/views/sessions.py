from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response

from threadwork.accounts.views.base import SignedInViewSet
from threadwork.core.pagination import Page
from threadwork.core.serializers import serialize_output, validate_input
from threadwork.sessions.deletion import delete_session
from threadwork.sessions.selectors import list_people
from threadwork.sessions.serializers import (
    PersonPageSerializer,
    SessionCreateSerializer,
    SessionEditSerializer,
    SessionPageSerializer,
    SessionQuerySerializer,
    SessionSerializer,
)
from threadwork.sessions.summaries import render_session, render_sessions
from threadwork.sessions.updates import update_session
from threadwork.sharing.grants import create_shared_session


class SessionViewSet(SignedInViewSet):
    lookup_url_kwarg = "session_id"

    @extend_schema(
        operation_id="list_sessions",
        parameters=[SessionQuerySerializer],
        responses=SessionPageSerializer,
    )
    def list(self, request: Request) -> Response:
        query = validate_input(SessionQuerySerializer, request.query_params)
        return Response(render_sessions(user=self.user, **query))

    @extend_schema(
        operation_id="create_session",
        request=SessionCreateSerializer,
        responses={201: SessionSerializer},
    )
    def create(self, request: Request) -> Response:
        session = create_shared_session(
            user=self.user, **validate_input(SessionCreateSerializer, request.data)
        )
        return Response(render_session(user=self.user, session_id=session.id), status=201)

    @extend_schema(operation_id="get_session", responses=SessionSerializer)
    def retrieve(self, request: Request, session_id: UUID) -> Response:
        return Response(render_session(user=self.user, session_id=session_id))

    @extend_schema(
        operation_id="update_session", request=SessionEditSerializer, responses=SessionSerializer
    )
    def partial_update(self, request: Request, session_id: UUID) -> Response:
        fields = validate_input(SessionEditSerializer, request.data, partial=True)
        update_session(user=self.user, session_id=session_id, **fields)
        return Response(render_session(user=self.user, session_id=session_id))

    @extend_schema(operation_id="delete_session", responses={204: None})
    def destroy(self, request: Request, session_id: UUID) -> Response:
        delete_session(user=self.user, session_id=session_id)
        return Response(status=204)

    @extend_schema(operation_id="list_people", responses=PersonPageSerializer)
    @action(detail=True, url_path="people")
    def list_people(self, request: Request, session_id: UUID) -> Response:
        people = list_people(user=self.user, session_id=session_id)
        return Response(serialize_output(PersonPageSerializer, Page(list(people))))
