from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from threadwork.accounts.base_views import SignedInView
from threadwork.accounts.directory import list_known_users
from threadwork.accounts.profiles import update_profile
from threadwork.accounts.serializers import (
    MeSerializer,
    MeUpdateSerializer,
    SignInCodeSerializer,
    SignInResultSerializer,
    SignInSerializer,
    UserPageSerializer,
    UserQuerySerializer,
)
from threadwork.accounts.sign_in import revoke_token, send_sign_in_code, sign_in
from threadwork.accounts.user_deletion import delete_user
from threadwork.core.pagination import Page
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


class UserListView(SignedInView):
    @extend_schema(
        operation_id="list_users",
        parameters=[UserQuerySerializer],
        responses=UserPageSerializer,
    )
    def get(self, request: Request) -> Response:
        users = list_known_users(
            user=self.user, **validate_input(UserQuerySerializer, request.query_params)
        )
        return Response(UserPageSerializer(Page(list(users))).data)


class MeView(SignedInView):
    @extend_schema(operation_id="get_me", responses=MeSerializer)
    def get(self, request: Request) -> Response:
        return Response(MeSerializer(self.user).data)

    @extend_schema(operation_id="update_me", request=MeUpdateSerializer, responses=MeSerializer)
    def patch(self, request: Request) -> Response:
        fields = validate_input(MeUpdateSerializer, request.data, partial=True)
        return Response(MeSerializer(update_profile(user=self.user, **fields)).data)

    @extend_schema(operation_id="delete_me", responses={204: None})
    def delete(self, request: Request) -> Response:
        delete_user(user=self.user)
        return Response(status=204)
