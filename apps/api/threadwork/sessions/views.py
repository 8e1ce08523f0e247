from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from threadwork.accounts.base_views import SignedInView
from threadwork.core.pagination import Page
from threadwork.sessions.labels import create_label, delete_label, list_labels, update_label
from threadwork.sessions.selectors import list_people
from threadwork.sessions.serializers import (
    LabelCreateSerializer,
    LabelPageSerializer,
    LabelSerializer,
    LabelUpdateSerializer,
    PersonPageSerializer,
)


class PeopleView(SignedInView):
    @extend_schema(operation_id="list_people", responses=PersonPageSerializer)
    def get(self, request: Request, session_id: UUID) -> Response:
        people = list_people(user=self.user, session_id=session_id)
        return Response(PersonPageSerializer.serialize(Page(list(people))))


class LabelListView(SignedInView):
    @extend_schema(operation_id="list_labels", responses=LabelPageSerializer)
    def get(self, request: Request, account_id: UUID) -> Response:
        labels = list_labels(user=self.user, account_id=account_id)
        return Response(LabelPageSerializer.serialize(Page(list(labels))))

    @extend_schema(
        operation_id="create_label", request=LabelCreateSerializer, responses={201: LabelSerializer}
    )
    def post(self, request: Request, account_id: UUID) -> Response:
        fields = LabelCreateSerializer.parse(request.data)
        label = create_label(user=self.user, account_id=account_id, **fields)
        return Response(LabelSerializer.serialize(label), status=201)


class LabelView(SignedInView):
    @extend_schema(
        operation_id="update_label", request=LabelUpdateSerializer, responses=LabelSerializer
    )
    def patch(self, request: Request, label_id: UUID) -> Response:
        fields = LabelUpdateSerializer.parse(request.data, partial=True)
        label = update_label(user=self.user, label_id=label_id, **fields)
        return Response(LabelSerializer.serialize(label))

    @extend_schema(operation_id="delete_label", responses={204: None})
    def delete(self, request: Request, label_id: UUID) -> Response:
        delete_label(user=self.user, label_id=label_id)
        return Response(status=204)
