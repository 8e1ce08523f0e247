from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from threadwork.accounts.base_views import SignedInView
from threadwork.accounts.serializers import AccountJoinSerializer, AccountSerializer
from threadwork.sessions.serializers import GrantSerializer
from threadwork.sharing.grants import create_grant
from threadwork.sharing.memberships import join_account
from threadwork.sharing.serializers import GrantCreateSerializer


class GrantListView(SignedInView):
    @extend_schema(
        operation_id="create_grant", request=GrantCreateSerializer, responses={201: GrantSerializer}
    )
    def post(self, request: Request, session_id: UUID) -> Response:
        fields = GrantCreateSerializer.parse(request.data)
        grant = create_grant(user=self.user, session_id=session_id, **fields)
        return Response(GrantSerializer.serialize(grant), status=201)


class AccountJoinView(SignedInView):
    throttle_scope = "join_account"

    @extend_schema(
        operation_id="join_account", request=AccountJoinSerializer, responses=AccountSerializer
    )
    def post(self, request: Request) -> Response:
        membership = join_account(user=self.user, **AccountJoinSerializer.parse(request.data))
        return Response(AccountSerializer.serialize(membership))
