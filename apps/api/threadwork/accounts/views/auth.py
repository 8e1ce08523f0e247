from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from threadwork.accounts.serializers import (
    SignInCodeSerializer,
    SignInResultSerializer,
    SignInSerializer,
)
from threadwork.accounts.sign_in import revoke_token, send_sign_in_code, sign_in
from threadwork.accounts.views.base import SignedInView
from threadwork.core.serializers import validate_input
from threadwork.core.views import PublicView


class SignInCodeView(PublicView):
    throttle_scope = "sign_in_code"

    @extend_schema(
        operation_id="send_sign_in_code", request=SignInCodeSerializer, responses={204: None}
    )
    def post(self, request: Request) -> Response:
        send_sign_in_code(**validate_input(SignInCodeSerializer, request.data))
        return Response(status=204)


class SignInView(PublicView):
    throttle_scope = "sign_in"

    @extend_schema(
        operation_id="sign_in", request=SignInSerializer, responses=SignInResultSerializer
    )
    def post(self, request: Request) -> Response:
        result = sign_in(**validate_input(SignInSerializer, request.data))
        return Response(SignInResultSerializer(result).data)


class SignOutView(SignedInView):
    @extend_schema(operation_id="sign_out", request=None, responses={204: None})
    def post(self, request: Request) -> Response:
        revoke_token(auth_token=request.auth)
        return Response(status=204)
