from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from threadwork.accounts.views.base import SignedInView
from threadwork.core.serializers import serialize_output, validate_input
from threadwork.realtime.event_versions import get_event_versions
from threadwork.realtime.fingerprints import get_feed_digest, list_changed_buckets
from threadwork.realtime.selectors import get_changes
from threadwork.realtime.serializers import (
    ChangesQuerySerializer,
    ChangesSerializer,
    SyncQuerySerializer,
    SyncSerializer,
)


class ChangesView(SignedInView):
    @extend_schema(
        operation_id="get_changes", parameters=[ChangesQuerySerializer], responses=ChangesSerializer
    )
    def get(self, request: Request, session_id: UUID) -> Response:
        query = validate_input(ChangesQuerySerializer, request.query_params)
        changes = get_changes(user=self.user, session_id=session_id, **query)
        return Response(ChangesSerializer(changes).data)


class SyncView(SignedInView):
    @extend_schema(
        operation_id="check_sync", parameters=[SyncQuerySerializer], responses=SyncSerializer
    )
    def get(self, request: Request) -> Response:
        query = validate_input(SyncQuerySerializer, request.query_params)
        state = {
            "buckets": list_changed_buckets(user=self.user, **query),
            "versions": get_event_versions(self.user),
            "feed_digest": get_feed_digest(self.user),
        }
        return Response(serialize_output(SyncSerializer, state))
