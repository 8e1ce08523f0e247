from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response

from threadwork.accounts.views.base import SignedInViewSet
from threadwork.core.serializers import serialize_output, validate_input
from threadwork.trash.entries import erase_entry, restore_entry
from threadwork.trash.selectors import list_trash
from threadwork.trash.serializers import (
    RestorationSerializer,
    TrashEntryPageSerializer,
    TrashQuerySerializer,
)


class TrashViewSet(SignedInViewSet):
    lookup_url_kwarg = "trashed_id"

    @extend_schema(
        operation_id="list_trash",
        parameters=[TrashQuerySerializer],
        responses=TrashEntryPageSerializer,
    )
    def list(self, request: Request) -> Response:
        query = validate_input(TrashQuerySerializer, request.query_params)
        return Response(
            serialize_output(TrashEntryPageSerializer, list_trash(user=self.user, **query))
        )

    @extend_schema(operation_id="restore_from_trash", request=None, responses=RestorationSerializer)
    @action(detail=True, methods=["post"], url_path="restore")
    def restore_entry(self, request: Request, trashed_id: UUID) -> Response:
        restoration = restore_entry(user=self.user, item_id=trashed_id)
        return Response(serialize_output(RestorationSerializer, restoration))

    @extend_schema(operation_id="erase_from_trash", responses={204: None})
    def destroy(self, request: Request, trashed_id: UUID) -> Response:
        erase_entry(user=self.user, item_id=trashed_id)
        return Response(status=204)
