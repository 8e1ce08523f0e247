from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from threadwork.accounts.administration import set_member_role
from threadwork.accounts.base_views import SignedInView
from threadwork.accounts.memberships import join_account, remove_member
from threadwork.accounts.serializers import (
    AccountJoinSerializer,
    AccountSerializer,
    MemberSerializer,
    MemberUpdateSerializer,
    TeamMembersAddSerializer,
    TeamRenameSerializer,
    TeamSerializer,
)
from threadwork.accounts.teams import add_team_members, delete_team, remove_team_member, rename_team
from threadwork.core.serializers import validate_input


class AccountJoinView(SignedInView):
    throttle_scope = "join_account"

    @extend_schema(
        operation_id="join_account", request=AccountJoinSerializer, responses=AccountSerializer
    )
    def post(self, request: Request) -> Response:
        membership = join_account(
            user=self.user, **validate_input(AccountJoinSerializer, request.data)
        )
        return Response(AccountSerializer(membership).data)


class MemberView(SignedInView):
    @extend_schema(
        operation_id="set_member_role", request=MemberUpdateSerializer, responses=MemberSerializer
    )
    def patch(self, request: Request, account_id: UUID, user_id: UUID) -> Response:
        fields = validate_input(MemberUpdateSerializer, request.data)
        member = set_member_role(user=self.user, account_id=account_id, member_id=user_id, **fields)
        return Response(MemberSerializer(member).data)

    @extend_schema(operation_id="remove_member", responses={204: None})
    def delete(self, request: Request, account_id: UUID, user_id: UUID) -> Response:
        remove_member(user=self.user, account_id=account_id, member_id=user_id)
        return Response(status=204)


class TeamView(SignedInView):
    @extend_schema(
        operation_id="rename_team", request=TeamRenameSerializer, responses=TeamSerializer
    )
    def patch(self, request: Request, team_id: UUID) -> Response:
        fields = validate_input(TeamRenameSerializer, request.data)
        team = rename_team(user=self.user, team_id=team_id, **fields)
        return Response(TeamSerializer(team).data)

    @extend_schema(operation_id="delete_team", responses={204: None})
    def delete(self, request: Request, team_id: UUID) -> Response:
        delete_team(user=self.user, team_id=team_id)
        return Response(status=204)


class TeamMemberListView(SignedInView):
    @extend_schema(
        operation_id="add_team_members", request=TeamMembersAddSerializer, responses=TeamSerializer
    )
    def post(self, request: Request, team_id: UUID) -> Response:
        fields = validate_input(TeamMembersAddSerializer, request.data)
        team = add_team_members(user=self.user, team_id=team_id, **fields)
        return Response(TeamSerializer(team).data)


class TeamMemberView(SignedInView):
    @extend_schema(operation_id="remove_team_member", responses={200: TeamSerializer})
    def delete(self, request: Request, team_id: UUID, user_id: UUID) -> Response:
        team = remove_team_member(user=self.user, team_id=team_id, member_id=user_id)
        return Response(TeamSerializer(team).data)
