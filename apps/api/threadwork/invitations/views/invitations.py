from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response

from threadwork.accounts.views.base import SignedInView, SignedInViewSet
from threadwork.core.pagination import OLDEST_FIRST, PageQuerySerializer, paginate_queryset
from threadwork.core.serializers import serialize_output, validate_input
from threadwork.invitations import responses, selectors, sending
from threadwork.invitations.serializers import (
    AccountInvitationCreateSerializer,
    InvitationPageSerializer,
    InvitationSerializer,
    ReceivedInvitationPageSerializer,
    ReceivedInvitationSerializer,
    SessionInvitationCreateSerializer,
)


class AccountInvitationViewSet(SignedInViewSet):
    @extend_schema(
        operation_id="list_account_invitations",
        parameters=[PageQuerySerializer],
        responses=InvitationPageSerializer,
    )
    def list(self, request: Request, account_id: UUID) -> Response:
        query = validate_input(PageQuerySerializer, request.query_params)
        invitations = selectors.list_account_invitations(user=self.user, account_id=account_id)
        page = paginate_queryset(invitations, ordering=OLDEST_FIRST, **query)
        return Response(serialize_output(InvitationPageSerializer, page))

    @extend_schema(
        operation_id="invite_to_account",
        request=AccountInvitationCreateSerializer,
        responses={200: InvitationSerializer},
    )
    def create(self, request: Request, account_id: UUID) -> Response:
        fields = validate_input(AccountInvitationCreateSerializer, request.data)
        invitation = sending.invite_to_account(user=self.user, account_id=account_id, **fields)
        return Response(serialize_output(InvitationSerializer, invitation))


class SessionInvitationViewSet(SignedInViewSet):
    @extend_schema(
        operation_id="list_session_invitations",
        parameters=[PageQuerySerializer],
        responses=InvitationPageSerializer,
    )
    def list(self, request: Request, session_id: UUID) -> Response:
        query = validate_input(PageQuerySerializer, request.query_params)
        invitations = selectors.list_session_invitations(user=self.user, session_id=session_id)
        page = paginate_queryset(invitations, ordering=OLDEST_FIRST, **query)
        return Response(serialize_output(InvitationPageSerializer, page))

    @extend_schema(
        operation_id="invite_to_session",
        request=SessionInvitationCreateSerializer,
        responses={200: InvitationSerializer},
    )
    def create(self, request: Request, session_id: UUID) -> Response:
        fields = validate_input(SessionInvitationCreateSerializer, request.data)
        invitation = sending.invite_to_session(user=self.user, session_id=session_id, **fields)
        return Response(serialize_output(InvitationSerializer, invitation))


class InvitationViewSet(SignedInViewSet):
    lookup_url_kwarg = "invitation_id"

    @extend_schema(operation_id="get_invitation", responses=ReceivedInvitationSerializer)
    def retrieve(self, request: Request, invitation_id: UUID) -> Response:
        invitation = selectors.get_received_invitation(user=self.user, invitation_id=invitation_id)
        return Response(serialize_output(ReceivedInvitationSerializer, invitation))

    @extend_schema(
        operation_id="accept_invitation", request=None, responses=ReceivedInvitationSerializer
    )
    @action(detail=True, methods=["post"], url_path="accept")
    def accept_invitation(self, request: Request, invitation_id: UUID) -> Response:
        invitation = responses.accept_invitation(user=self.user, invitation_id=invitation_id)
        return Response(serialize_output(ReceivedInvitationSerializer, invitation))

    @extend_schema(operation_id="decline_invitation", request=None, responses={204: None})
    @action(detail=True, methods=["post"], url_path="decline")
    def decline_invitation(self, request: Request, invitation_id: UUID) -> Response:
        responses.decline_invitation(user=self.user, invitation_id=invitation_id)
        return Response(status=204)

    @extend_schema(operation_id="resend_invitation", request=None, responses=InvitationSerializer)
    @action(detail=True, methods=["post"], url_path="resend")
    def resend_invitation(self, request: Request, invitation_id: UUID) -> Response:
        invitation = sending.resend_invitation(user=self.user, invitation_id=invitation_id)
        return Response(serialize_output(InvitationSerializer, invitation))

    @extend_schema(operation_id="withdraw_invitation", responses={204: None})
    def destroy(self, request: Request, invitation_id: UUID) -> Response:
        sending.withdraw_invitation(user=self.user, invitation_id=invitation_id)
        return Response(status=204)


class MyInvitationListView(SignedInView):
    @extend_schema(
        operation_id="list_my_invitations",
        parameters=[PageQuerySerializer],
        responses=ReceivedInvitationPageSerializer,
    )
    def get(self, request: Request) -> Response:
        query = validate_input(PageQuerySerializer, request.query_params)
        invitations = selectors.list_pending_invitations().filter(email=self.user.email)
        page = paginate_queryset(invitations, ordering=OLDEST_FIRST, **query)
        return Response(serialize_output(ReceivedInvitationPageSerializer, page))
