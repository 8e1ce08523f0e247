from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from threadwork.accounts.base_views import SignedInView
from threadwork.accounts.serializers import MeSerializer, MeUpdateSerializer
from threadwork.lifecycle.profiles import update_profile
from threadwork.lifecycle.user_deletion import delete_user


class MeView(SignedInView):
    @extend_schema(operation_id="get_me", responses=MeSerializer)
    def get(self, request: Request) -> Response:
        return Response(MeSerializer.serialize(self.user))

    @extend_schema(operation_id="update_me", request=MeUpdateSerializer, responses=MeSerializer)
    def patch(self, request: Request) -> Response:
        fields = MeUpdateSerializer.parse(request.data, partial=True)
        return Response(MeSerializer.serialize(update_profile(user=self.user, **fields)))

    @extend_schema(operation_id="delete_me", responses={204: None})
    def delete(self, request: Request) -> Response:
        delete_user(user=self.user)
        return Response(status=204)
