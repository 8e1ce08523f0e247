from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from threadwork.accounts.administration import rename_account, rotate_invite_code
from threadwork.accounts.base_views import SignedInView
from threadwork.accounts.selectors import get_membership, list_members, list_memberships, list_teams
from threadwork.accounts.serializers import (
    AccountPageSerializer,
    AccountRenameSerializer,
    AccountSerializer,
    MemberPageSerializer,
    TeamCreateSerializer,
    TeamPageSerializer,
    TeamSerializer,
)
from threadwork.accounts.teams import create_team
from threadwork.core.pagination import PageQuerySerializer, paginate
from threadwork.core.serializers import validate_input

OLDEST_FIRST = ["created_at", "id"]


class AccountListView(SignedInView):
    @extend_schema(
        operation_id="list_accounts",
        parameters=[PageQuerySerializer],
        responses=AccountPageSerializer,
    )
    def get(self, request: Request) -> Response:
        query = validate_input(PageQuerySerializer, request.query_params)
        page = paginate(list_memberships(self.user), ordering=OLDEST_FIRST, **query)
        return Response(AccountPageSerializer(page).data)


class AccountView(SignedInView):
    @extend_schema(
        operation_id="rename_account", request=AccountRenameSerializer, responses=AccountSerializer
    )
    def patch(self, request: Request, account_id: UUID) -> Response:
        fields = validate_input(AccountRenameSerializer, request.data)
        membership = rename_account(user=self.user, account_id=account_id, **fields)
        return Response(AccountSerializer(membership).data)


class InviteCodeView(SignedInView):
    @extend_schema(operation_id="rotate_invite_code", request=None, responses=AccountSerializer)
    def post(self, request: Request, account_id: UUID) -> Response:
        membership = rotate_invite_code(user=self.user, account_id=account_id)
        return Response(AccountSerializer(membership).data)


class MemberListView(SignedInView):
    @extend_schema(
        operation_id="list_members",
        parameters=[PageQuerySerializer],
        responses=MemberPageSerializer,
    )
    def get(self, request: Request, account_id: UUID) -> Response:
        query = validate_input(PageQuerySerializer, request.query_params)
        get_membership(self.user, account_id)
        page = paginate(list_members(account_id), ordering=OLDEST_FIRST, **query)
        return Response(MemberPageSerializer(page).data)


class TeamListView(SignedInView):
    @extend_schema(
        operation_id="list_teams", parameters=[PageQuerySerializer], responses=TeamPageSerializer
    )
    def get(self, request: Request, account_id: UUID) -> Response:
        query = validate_input(PageQuerySerializer, request.query_params)
        get_membership(self.user, account_id)
        page = paginate(list_teams(account_id), ordering=OLDEST_FIRST, **query)
        return Response(TeamPageSerializer(page).data)

    @extend_schema(
        operation_id="create_team", request=TeamCreateSerializer, responses={201: TeamSerializer}
    )
    def post(self, request: Request, account_id: UUID) -> Response:
        fields = validate_input(TeamCreateSerializer, request.data)
        team = create_team(user=self.user, account_id=account_id, **fields)
        return Response(TeamSerializer(team).data, status=201)
