from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from threadwork.accounts.memberships import preview_member_removal, remove_member
from threadwork.accounts.user_deletion import delete_user, preview_user_deletion
from threadwork.accounts.views.base import SignedInView
from threadwork.core.serializers import serialize_output, validate_input
from threadwork.sessions.serializers import SessionSerializer
from threadwork.sessions.summaries import render_session
from threadwork.sharing.departures import leave_session, preview_departure
from threadwork.sharing.handover_plans import HandoverChoices
from threadwork.sharing.handovers import transfer_session
from threadwork.sharing.serializers import (
    DeparturePreviewSerializer,
    DepartureQuerySerializer,
    DepartureSerializer,
    SessionTransferSerializer,
)


class SessionDepartureView(SignedInView):
    @extend_schema(
        operation_id="preview_departure",
        parameters=[DepartureQuerySerializer],
        responses=DeparturePreviewSerializer,
    )
    def get(self, request: Request, session_id: UUID) -> Response:
        query = validate_input(DepartureQuerySerializer, request.query_params)
        preview = preview_departure(user=self.user, session_id=session_id, **query)
        return Response(serialize_output(DeparturePreviewSerializer, preview))

    @extend_schema(operation_id="leave_session", request=DepartureSerializer, responses={204: None})
    def post(self, request: Request, session_id: UUID) -> Response:
        choices = HandoverChoices(**validate_input(DepartureSerializer, request.data))
        leave_session(user=self.user, session_id=session_id, choices=choices)
        return Response(status=204)


class MemberDepartureView(SignedInView):
    @extend_schema(
        operation_id="preview_member_removal",
        parameters=[DepartureQuerySerializer],
        responses=DeparturePreviewSerializer,
    )
    def get(self, request: Request, account_id: UUID, user_id: UUID) -> Response:
        query = validate_input(DepartureQuerySerializer, request.query_params)
        preview = preview_member_removal(
            user=self.user, account_id=account_id, member_id=user_id, **query
        )
        return Response(serialize_output(DeparturePreviewSerializer, preview))

    @extend_schema(
        operation_id="remove_member_with_handover",
        request=DepartureSerializer,
        responses={204: None},
    )
    def post(self, request: Request, account_id: UUID, user_id: UUID) -> Response:
        choices = HandoverChoices(**validate_input(DepartureSerializer, request.data))
        remove_member(user=self.user, account_id=account_id, member_id=user_id, choices=choices)
        return Response(status=204)


class UserDepartureView(SignedInView):
    @extend_schema(
        operation_id="preview_user_deletion",
        parameters=[DepartureQuerySerializer],
        responses=DeparturePreviewSerializer,
    )
    def get(self, request: Request) -> Response:
        query = validate_input(DepartureQuerySerializer, request.query_params)
        preview = preview_user_deletion(user=self.user, **query)
        return Response(serialize_output(DeparturePreviewSerializer, preview))

    @extend_schema(
        operation_id="delete_me_with_handover", request=DepartureSerializer, responses={204: None}
    )
    def post(self, request: Request) -> Response:
        choices = HandoverChoices(**validate_input(DepartureSerializer, request.data))
        delete_user(user=self.user, choices=choices)
        return Response(status=204)


class SessionTransferView(SignedInView):
    @extend_schema(
        operation_id="transfer_session",
        request=SessionTransferSerializer,
        responses=SessionSerializer,
    )
    def post(self, request: Request, session_id: UUID) -> Response:
        fields = validate_input(SessionTransferSerializer, request.data)
        transfer_session(user=self.user, session_id=session_id, **fields)
        return Response(render_session(user=self.user, session_id=session_id))
