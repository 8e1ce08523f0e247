from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response

from threadwork.accounts.selectors import get_membership, list_teams
from threadwork.accounts.serializers import (
    TeamCreateSerializer,
    TeamMembersAddSerializer,
    TeamPageSerializer,
    TeamRenameSerializer,
    TeamSerializer,
)
from threadwork.accounts.teams import (
    add_team_members,
    create_team,
    delete_team,
    remove_team_member,
    rename_team,
)
from threadwork.accounts.views.base import SignedInViewSet
from threadwork.core.pagination import OLDEST_FIRST, PageQuerySerializer, paginate_queryset
from threadwork.core.serializers import serialize_output, validate_input


class TeamViewSet(SignedInViewSet):
    lookup_url_kwarg = "team_id"

    @extend_schema(
        operation_id="list_teams", parameters=[PageQuerySerializer], responses=TeamPageSerializer
    )
    def list(self, request: Request, account_id: UUID) -> Response:
        query = validate_input(PageQuerySerializer, request.query_params)
        get_membership(self.user, account_id)
        page = paginate_queryset(list_teams(account_id), ordering=OLDEST_FIRST, **query)
        return Response(serialize_output(TeamPageSerializer, page))

    @extend_schema(
        operation_id="create_team", request=TeamCreateSerializer, responses={201: TeamSerializer}
    )
    def create(self, request: Request, account_id: UUID) -> Response:
        fields = validate_input(TeamCreateSerializer, request.data)
        team = create_team(user=self.user, account_id=account_id, **fields)
        return Response(serialize_output(TeamSerializer, team), status=201)

    @extend_schema(
        operation_id="rename_team", request=TeamRenameSerializer, responses=TeamSerializer
    )
    def partial_update(self, request: Request, team_id: UUID) -> Response:
        fields = validate_input(TeamRenameSerializer, request.data)
        team = rename_team(user=self.user, team_id=team_id, **fields)
        return Response(serialize_output(TeamSerializer, team))

    @extend_schema(operation_id="delete_team", responses={204: None})
    def destroy(self, request: Request, team_id: UUID) -> Response:
        delete_team(user=self.user, team_id=team_id)
        return Response(status=204)

    @extend_schema(
        operation_id="add_team_members", request=TeamMembersAddSerializer, responses=TeamSerializer
    )
    @action(detail=True, methods=["post"], url_path="members")
    def add_team_members(self, request: Request, team_id: UUID) -> Response:
        fields = validate_input(TeamMembersAddSerializer, request.data)
        team = add_team_members(user=self.user, team_id=team_id, **fields)
        return Response(serialize_output(TeamSerializer, team))

    @extend_schema(operation_id="remove_team_member", responses={200: TeamSerializer})
    @action(detail=True, methods=["delete"], url_path="members/<uuid:user_id>")
    def remove_team_member(self, request: Request, team_id: UUID, user_id: UUID) -> Response:
        team = remove_team_member(user=self.user, team_id=team_id, member_id=user_id)
        return Response(serialize_output(TeamSerializer, team))
