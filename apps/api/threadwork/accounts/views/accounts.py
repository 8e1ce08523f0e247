from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response

from threadwork.accounts.administration import (
    create_account,
    rename_account,
    rotate_invite_code,
    set_member_role,
)
from threadwork.accounts.memberships import join_account, remove_member
from threadwork.accounts.selectors import (
    get_membership,
    list_members,
    list_memberships,
    preview_account,
)
from threadwork.accounts.serializers import (
    AccountCreateSerializer,
    AccountJoinSerializer,
    AccountPageSerializer,
    AccountPreviewSerializer,
    AccountRenameSerializer,
    AccountSerializer,
    MemberPageSerializer,
    MemberSerializer,
    MemberUpdateSerializer,
)
from threadwork.accounts.views.base import SignedInViewSet
from threadwork.core.pagination import OLDEST_FIRST, PageQuerySerializer, paginate_queryset
from threadwork.core.serializers import serialize_output, validate_input


class AccountViewSet(SignedInViewSet):
    lookup_url_kwarg = "account_id"
    # `inviteCode`, for `JsonCompressionMiddleware`.
    returns_secret = True

    @extend_schema(
        operation_id="list_accounts",
        parameters=[PageQuerySerializer],
        responses=AccountPageSerializer,
    )
    def list(self, request: Request) -> Response:
        query = validate_input(PageQuerySerializer, request.query_params)
        page = paginate_queryset(list_memberships(self.user), ordering=OLDEST_FIRST, **query)
        return Response(serialize_output(AccountPageSerializer, page))

    @extend_schema(
        operation_id="create_account",
        request=AccountCreateSerializer,
        responses={201: AccountSerializer},
    )
    def create(self, request: Request) -> Response:
        fields = validate_input(AccountCreateSerializer, request.data)
        membership = create_account(user=self.user, **fields)
        return Response(serialize_output(AccountSerializer, membership), status=201)

    # A POST, so that it shares the limit on guessing codes.
    @extend_schema(
        operation_id="preview_account",
        request=AccountJoinSerializer,
        responses=AccountPreviewSerializer,
    )
    @action(detail=False, methods=["post"], url_path="preview", throttle_scope="join_account")
    def preview_account(self, request: Request) -> Response:
        fields = validate_input(AccountJoinSerializer, request.data)
        return Response(
            serialize_output(AccountPreviewSerializer, preview_account(user=self.user, **fields))
        )

    @extend_schema(
        operation_id="rename_account", request=AccountRenameSerializer, responses=AccountSerializer
    )
    def partial_update(self, request: Request, account_id: UUID) -> Response:
        fields = validate_input(AccountRenameSerializer, request.data)
        membership = rename_account(user=self.user, account_id=account_id, **fields)
        return Response(serialize_output(AccountSerializer, membership))

    @extend_schema(
        operation_id="join_account", request=AccountJoinSerializer, responses=AccountSerializer
    )
    @action(detail=False, methods=["post"], url_path="join", throttle_scope="join_account")
    def join_account(self, request: Request) -> Response:
        membership = join_account(
            user=self.user, **validate_input(AccountJoinSerializer, request.data)
        )
        return Response(serialize_output(AccountSerializer, membership))

    @extend_schema(operation_id="rotate_invite_code", request=None, responses=AccountSerializer)
    @action(detail=True, methods=["post"], url_path="invite-code")
    def rotate_invite_code(self, request: Request, account_id: UUID) -> Response:
        membership = rotate_invite_code(user=self.user, account_id=account_id)
        return Response(serialize_output(AccountSerializer, membership))


class MemberViewSet(SignedInViewSet):
    lookup_url_kwarg = "user_id"

    @extend_schema(
        operation_id="list_members",
        parameters=[PageQuerySerializer],
        responses=MemberPageSerializer,
    )
    def list(self, request: Request, account_id: UUID) -> Response:
        query = validate_input(PageQuerySerializer, request.query_params)
        get_membership(self.user, account_id)
        page = paginate_queryset(list_members(account_id), ordering=OLDEST_FIRST, **query)
        return Response(serialize_output(MemberPageSerializer, page))

    @extend_schema(
        operation_id="set_member_role", request=MemberUpdateSerializer, responses=MemberSerializer
    )
    def partial_update(self, request: Request, account_id: UUID, user_id: UUID) -> Response:
        fields = validate_input(MemberUpdateSerializer, request.data)
        member = set_member_role(user=self.user, account_id=account_id, member_id=user_id, **fields)
        return Response(serialize_output(MemberSerializer, member))

    @extend_schema(operation_id="remove_member", responses={204: None})
    def destroy(self, request: Request, account_id: UUID, user_id: UUID) -> Response:
        remove_member(user=self.user, account_id=account_id, member_id=user_id)
        return Response(status=204)
