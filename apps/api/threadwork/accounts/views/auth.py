from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from threadwork.accounts.serializers import (
    ActiveSignInPageSerializer,
    SignInCodeSerializer,
    SignInResultSerializer,
    SignInSerializer,
)
from threadwork.accounts.sign_in import sign_in
from threadwork.accounts.sign_in_emails import send_sign_in_code
from threadwork.accounts.tokens import end_sign_in, list_sign_ins, revoke_token
from threadwork.accounts.views.base import SignedInView, SignedInViewSet
from threadwork.core.pagination import PageQuerySerializer
from threadwork.core.serializers import serialize_output, validate_input
from threadwork.core.views import PublicView


class SignInCodeView(PublicView):
    # `sign_in_limits` applies the limits of this view and the next.
    throttle_classes = ()

    @extend_schema(
        operation_id="send_sign_in_code", request=SignInCodeSerializer, responses={204: None}
    )
    def post(self, request: Request) -> Response:
        fields = validate_input(SignInCodeSerializer, request.data)
        send_sign_in_code(client_address=request.META.get("REMOTE_ADDR", ""), **fields)
        return Response(status=204)


class SignInView(PublicView):
    throttle_classes = ()

    @extend_schema(
        operation_id="sign_in", request=SignInSerializer, responses=SignInResultSerializer
    )
    def post(self, request: Request) -> Response:
        fields = validate_input(SignInSerializer, request.data)
        result = sign_in(client_address=request.META.get("REMOTE_ADDR", ""), **fields)
        return Response(serialize_output(SignInResultSerializer, result))


class SignOutView(SignedInView):
    @extend_schema(operation_id="sign_out", request=None, responses={204: None})
    def post(self, request: Request) -> Response:
        revoke_token(auth_token=request.auth)
        return Response(status=204)


class ActiveSignInViewSet(SignedInViewSet):
    lookup_url_kwarg = "sign_in_id"

    @extend_schema(
        operation_id="list_sign_ins",
        parameters=[PageQuerySerializer],
        responses=ActiveSignInPageSerializer,
    )
    def list(self, request: Request) -> Response:
        query = validate_input(PageQuerySerializer, request.query_params)
        page = list_sign_ins(current_token=request.auth, **query)
        return Response(serialize_output(ActiveSignInPageSerializer, page))

    @extend_schema(operation_id="end_sign_in", responses={204: None})
    def destroy(self, request: Request, sign_in_id: UUID) -> Response:
        end_sign_in(user=self.user, sign_in_id=sign_in_id)
        return Response(status=204)
