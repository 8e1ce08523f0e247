from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from threadwork.accounts.base_views import SignedInView
from threadwork.accounts.serializers import MeSerializer, MeUpdateSerializer
from threadwork.lifecycle.profiles import update_profile


class MeView(SignedInView):
    @extend_schema(operation_id="get_me", responses=MeSerializer)
    def get(self, request: Request) -> Response:
        return Response(MeSerializer.serialize(self.user))

    @extend_schema(operation_id="update_me", request=MeUpdateSerializer, responses=MeSerializer)
    def patch(self, request: Request) -> Response:
        fields = MeUpdateSerializer.parse(request.data, partial=True)
        return Response(MeSerializer.serialize(update_profile(user=self.user, **fields)))
