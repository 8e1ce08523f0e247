from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from threadwork.accounts.base_views import SignedInView
from threadwork.core.pagination import Page
from threadwork.core.serializers import validate_input
from threadwork.sessions.deletion import delete_session
from threadwork.sessions.labels import create_label, delete_label, list_labels, update_label
from threadwork.sessions.selectors import list_people
from threadwork.sessions.serializers import (
    LabelCreateSerializer,
    LabelPageSerializer,
    LabelSerializer,
    LabelUpdateSerializer,
    PersonPageSerializer,
    SessionCreateSerializer,
    SessionEditSerializer,
    SessionPageSerializer,
    SessionQuerySerializer,
    SessionSerializer,
)
from threadwork.sessions.services import create_session
from threadwork.sessions.summaries import get_session_summary, list_sessions
from threadwork.sessions.updates import update_session


class PeopleView(SignedInView):
    @extend_schema(operation_id="list_people", responses=PersonPageSerializer)
    def get(self, request: Request, session_id: UUID) -> Response:
        people = list_people(user=self.user, session_id=session_id)
        return Response(PersonPageSerializer(Page(list(people))).data)


class LabelListView(SignedInView):
    @extend_schema(operation_id="list_labels", responses=LabelPageSerializer)
    def get(self, request: Request, account_id: UUID) -> Response:
        labels = list_labels(user=self.user, account_id=account_id)
        return Response(LabelPageSerializer(Page(list(labels))).data)

    @extend_schema(
        operation_id="create_label", request=LabelCreateSerializer, responses={201: LabelSerializer}
    )
    def post(self, request: Request, account_id: UUID) -> Response:
        fields = validate_input(LabelCreateSerializer, request.data)
        label = create_label(user=self.user, account_id=account_id, **fields)
        return Response(LabelSerializer(label).data, status=201)


class LabelView(SignedInView):
    @extend_schema(
        operation_id="update_label", request=LabelUpdateSerializer, responses=LabelSerializer
    )
    def patch(self, request: Request, label_id: UUID) -> Response:
        fields = validate_input(LabelUpdateSerializer, request.data, partial=True)
        label = update_label(user=self.user, label_id=label_id, **fields)
        return Response(LabelSerializer(label).data)

    @extend_schema(operation_id="delete_label", responses={204: None})
    def delete(self, request: Request, label_id: UUID) -> Response:
        delete_label(user=self.user, label_id=label_id)
        return Response(status=204)


class SessionListView(SignedInView):
    @extend_schema(
        operation_id="list_sessions",
        parameters=[SessionQuerySerializer],
        responses=SessionPageSerializer,
    )
    def get(self, request: Request) -> Response:
        page = list_sessions(
            user=self.user, **validate_input(SessionQuerySerializer, request.query_params)
        )
        return Response(SessionPageSerializer(page).data)

    @extend_schema(
        operation_id="create_session",
        request=SessionCreateSerializer,
        responses={201: SessionSerializer},
    )
    def post(self, request: Request) -> Response:
        session = create_session(
            user=self.user, **validate_input(SessionCreateSerializer, request.data)
        )
        summary = get_session_summary(user=self.user, session_id=session.id)
        return Response(SessionSerializer(summary).data, status=201)


class SessionView(SignedInView):
    @extend_schema(operation_id="get_session", responses=SessionSerializer)
    def get(self, request: Request, session_id: UUID) -> Response:
        session = get_session_summary(user=self.user, session_id=session_id)
        return Response(SessionSerializer(session).data)

    @extend_schema(
        operation_id="update_session", request=SessionEditSerializer, responses=SessionSerializer
    )
    def patch(self, request: Request, session_id: UUID) -> Response:
        fields = validate_input(SessionEditSerializer, request.data, partial=True)
        update_session(user=self.user, session_id=session_id, **fields)
        session = get_session_summary(user=self.user, session_id=session_id)
        return Response(SessionSerializer(session).data)

    @extend_schema(operation_id="delete_session", responses={204: None})
    def delete(self, request: Request, session_id: UUID) -> Response:
        delete_session(user=self.user, session_id=session_id)
        return Response(status=204)
