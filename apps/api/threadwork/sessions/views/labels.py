from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from threadwork.accounts.views.base import SignedInViewSet
from threadwork.core.pagination import Page
from threadwork.core.serializers import serialize_output, validate_input
from threadwork.sessions.labels import create_label, delete_label, update_label
from threadwork.sessions.selectors import list_labels
from threadwork.sessions.serializers import (
    LabelCreateSerializer,
    LabelPageSerializer,
    LabelSerializer,
    LabelUpdateSerializer,
)


class LabelViewSet(SignedInViewSet):
    lookup_url_kwarg = "label_id"

    @extend_schema(operation_id="list_labels", responses=LabelPageSerializer)
    def list(self, request: Request, account_id: UUID) -> Response:
        labels = list_labels(user=self.user, account_id=account_id)
        return Response(serialize_output(LabelPageSerializer, Page(list(labels))))

    @extend_schema(
        operation_id="create_label", request=LabelCreateSerializer, responses={201: LabelSerializer}
    )
    def create(self, request: Request, account_id: UUID) -> Response:
        fields = validate_input(LabelCreateSerializer, request.data)
        label = create_label(user=self.user, account_id=account_id, **fields)
        return Response(serialize_output(LabelSerializer, label), status=201)

    @extend_schema(
        operation_id="update_label", request=LabelUpdateSerializer, responses=LabelSerializer
    )
    def partial_update(self, request: Request, label_id: UUID) -> Response:
        fields = validate_input(LabelUpdateSerializer, request.data, partial=True)
        label = update_label(user=self.user, label_id=label_id, **fields)
        return Response(serialize_output(LabelSerializer, label))

    @extend_schema(operation_id="delete_label", responses={204: None})
    def destroy(self, request: Request, label_id: UUID) -> Response:
        delete_label(user=self.user, label_id=label_id)
        return Response(status=204)
