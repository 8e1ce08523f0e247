from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from threadwork.accounts.base_views import SignedInView
from threadwork.accounts.serializers import AccountJoinSerializer, AccountSerializer
from threadwork.sharing.memberships import join_account


class AccountJoinView(SignedInView):
    throttle_scope = "join_account"

    @extend_schema(
        operation_id="join_account", request=AccountJoinSerializer, responses=AccountSerializer
    )
    def post(self, request: Request) -> Response:
        membership = join_account(user=self.user, **AccountJoinSerializer.parse(request.data))
        return Response(AccountSerializer.serialize(membership))
