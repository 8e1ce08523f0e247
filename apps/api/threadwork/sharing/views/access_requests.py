from uuid import UUID

from django.db.models import QuerySet
from drf_spectacular.utils import extend_schema
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response

from threadwork.accounts.views.base import SignedInViewSet
from threadwork.core.pagination import NEWEST_FIRST, PageQuerySerializer, paginate_queryset
from threadwork.core.serializers import serialize_output, validate_input
from threadwork.sessions.models import AccessRequest
from threadwork.sharing.access_requests import (
    cancel_access_request,
    create_access_request,
    decide_access_request,
)
from threadwork.sharing.selectors import (
    find_own_request,
    list_pending_requests,
    list_session_requests,
)
from threadwork.sharing.serializers import (
    AccessDecisionSerializer,
    AccessRequestCreateSerializer,
    AccessRequestPageSerializer,
    AccessRequestSerializer,
    OwnAccessRequestSerializer,
)


class AccessRequestViewSet(SignedInViewSet):
    lookup_url_kwarg = "request_id"

    @extend_schema(
        operation_id="list_access_requests",
        parameters=[PageQuerySerializer],
        responses=AccessRequestPageSerializer,
    )
    def list(self, request: Request) -> Response:
        return _create_page_response(request, list_pending_requests(user=self.user))

    @extend_schema(
        operation_id="decide_access_request",
        request=AccessDecisionSerializer,
        responses=AccessRequestSerializer,
    )
    def partial_update(self, request: Request, request_id: UUID) -> Response:
        fields = validate_input(AccessDecisionSerializer, request.data)
        access_request = decide_access_request(user=self.user, request_id=request_id, **fields)
        return Response(serialize_output(AccessRequestSerializer, access_request))


class SessionAccessRequestViewSet(SignedInViewSet):
    throttle_scope = "access_request"

    @extend_schema(
        operation_id="list_session_access_requests",
        parameters=[PageQuerySerializer],
        responses=AccessRequestPageSerializer,
    )
    def list(self, request: Request, session_id: UUID) -> Response:
        access_requests = list_session_requests(user=self.user, session_id=session_id)
        return _create_page_response(request, access_requests)

    @extend_schema(
        operation_id="create_access_request",
        request=AccessRequestCreateSerializer,
        responses={201: AccessRequestSerializer},
    )
    def create(self, request: Request, session_id: UUID) -> Response:
        fields = validate_input(AccessRequestCreateSerializer, request.data)
        access_request = create_access_request(user=self.user, session_id=session_id, **fields)
        return Response(serialize_output(AccessRequestSerializer, access_request), status=201)

    @extend_schema(operation_id="get_own_access_request", responses=OwnAccessRequestSerializer)
    @action(detail=False, url_path="mine")
    def get_own_access_request(self, request: Request, session_id: UUID) -> Response:
        access_request = find_own_request(user=self.user, session_id=session_id)
        return Response(serialize_output(OwnAccessRequestSerializer, {"request": access_request}))

    @extend_schema(operation_id="cancel_access_request", responses={204: None})
    @get_own_access_request.mapping.delete
    def cancel_access_request(self, request: Request, session_id: UUID) -> Response:
        cancel_access_request(user=self.user, session_id=session_id)
        return Response(status=204)


def _create_page_response(request: Request, access_requests: QuerySet[AccessRequest]) -> Response:
    query = validate_input(PageQuerySerializer, request.query_params)
    page = paginate_queryset(access_requests.select_related("user"), ordering=NEWEST_FIRST, **query)
    users = {access_request.user for access_request in page.results}
    return Response(serialize_output(AccessRequestPageSerializer, {**vars(page), "users": users}))
