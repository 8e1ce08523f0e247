from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from threadwork.accounts.views.base import SignedInView, SignedInViewSet
from threadwork.core.pagination import Page
from threadwork.core.serializers import serialize_output, validate_input
from threadwork.sharing.grants import create_grant, delete_grant, update_grant
from threadwork.sharing.selectors import list_grant_targets, list_grants
from threadwork.sharing.serializers import (
    GrantCreateSerializer,
    GrantPageSerializer,
    GrantSerializer,
    GrantTargetPageSerializer,
    GrantUpdateSerializer,
)


class GrantViewSet(SignedInViewSet):
    lookup_url_kwarg = "grant_id"

    @extend_schema(operation_id="list_grants", responses=GrantPageSerializer)
    def list(self, request: Request, session_id: UUID) -> Response:
        grants = list_grants(user=self.user, session_id=session_id)
        return Response(serialize_output(GrantPageSerializer, Page(list(grants))))

    @extend_schema(
        operation_id="create_grant", request=GrantCreateSerializer, responses={201: GrantSerializer}
    )
    def create(self, request: Request, session_id: UUID) -> Response:
        fields = validate_input(GrantCreateSerializer, request.data)
        grant = create_grant(user=self.user, session_id=session_id, **fields)
        return Response(serialize_output(GrantSerializer, grant), status=201)

    @extend_schema(
        operation_id="update_grant", request=GrantUpdateSerializer, responses=GrantSerializer
    )
    def partial_update(self, request: Request, grant_id: UUID) -> Response:
        fields = validate_input(GrantUpdateSerializer, request.data)
        grant = update_grant(user=self.user, grant_id=grant_id, **fields)
        return Response(serialize_output(GrantSerializer, grant))

    @extend_schema(operation_id="delete_grant", responses={204: None})
    def destroy(self, request: Request, grant_id: UUID) -> Response:
        delete_grant(user=self.user, grant_id=grant_id)
        return Response(status=204)


class GrantTargetListView(SignedInView):
    @extend_schema(operation_id="list_grant_targets", responses=GrantTargetPageSerializer)
    def get(self, request: Request, session_id: UUID) -> Response:
        targets = list_grant_targets(user=self.user, session_id=session_id)
        return Response(serialize_output(GrantTargetPageSerializer, Page(targets)))
