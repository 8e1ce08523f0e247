from uuid import UUID

from django.http import HttpResponseBase
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework.parsers import MultiPartParser
from rest_framework.request import Request
from rest_framework.response import Response

from threadwork.accounts.avatars import delete_avatar, get_avatar_path, update_avatar
from threadwork.accounts.directory import list_known_users
from threadwork.accounts.profiles import update_profile
from threadwork.accounts.serializers import (
    AvatarUploadSerializer,
    MeSerializer,
    MeUpdateSerializer,
    UserPageSerializer,
    UserQuerySerializer,
)
from threadwork.accounts.user_deletion import delete_user
from threadwork.accounts.views.base import SignedInView
from threadwork.core.pagination import Page
from threadwork.core.serializers import serialize_output, validate_input
from threadwork.files.downloads import create_download_response
from threadwork.files.images import RENDERED_MIME


class MeView(SignedInView):
    @extend_schema(operation_id="get_me", responses=MeSerializer)
    def get(self, request: Request) -> Response:
        return Response(serialize_output(MeSerializer, self.user))

    @extend_schema(operation_id="update_me", request=MeUpdateSerializer, responses=MeSerializer)
    def patch(self, request: Request) -> Response:
        fields = validate_input(MeUpdateSerializer, request.data, partial=True)
        return Response(serialize_output(MeSerializer, update_profile(user=self.user, **fields)))

    @extend_schema(operation_id="delete_me", responses={204: None})
    def delete(self, request: Request) -> Response:
        delete_user(user=self.user)
        return Response(status=204)


class MyAvatarView(SignedInView):
    parser_classes = (MultiPartParser,)
    throttle_scope = "upload"

    @extend_schema(
        operation_id="update_avatar", request=AvatarUploadSerializer, responses=MeSerializer
    )
    def put(self, request: Request) -> Response:
        fields = validate_input(AvatarUploadSerializer, request.data)
        return Response(serialize_output(MeSerializer, update_avatar(user=self.user, **fields)))

    @extend_schema(operation_id="delete_avatar", responses={200: MeSerializer})
    def delete(self, request: Request) -> Response:
        return Response(serialize_output(MeSerializer, delete_avatar(user=self.user)))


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
        return Response(serialize_output(UserPageSerializer, Page(list(users))))


class AvatarView(SignedInView):
    @extend_schema(
        operation_id="download_avatar", responses={(200, RENDERED_MIME): OpenApiTypes.BINARY}
    )
    def get(self, request: Request, user_id: UUID) -> HttpResponseBase:
        path = get_avatar_path(user=self.user, owner_id=user_id)
        return create_download_response(request, path=path, mime=RENDERED_MIME, name="avatar.webp")
