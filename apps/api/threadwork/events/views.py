from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response

from threadwork.accounts.views.base import SignedInView, SignedInViewSet
from threadwork.activity.selectors import list_activity
from threadwork.activity.serializers import ActivityPageSerializer
from threadwork.core.pagination import PageQuerySerializer
from threadwork.core.serializers import serialize_output, validate_input
from threadwork.events.deletion import delete_event
from threadwork.events.models import Event
from threadwork.events.selectors import get_event_occurrence, list_events, list_my_events
from threadwork.events.serializers import (
    EventCreateSerializer,
    EventOccurrenceSerializer,
    EventPageSerializer,
    EventQuerySerializer,
    EventScopeQuerySerializer,
    EventSerializer,
    EventUpdateSerializer,
    MyEventQuerySerializer,
    OccurrenceQuerySerializer,
    serialize_occurrences,
)
from threadwork.events.services import create_event, update_event
from threadwork.sessions.access import get_item
from threadwork.sessions.serializers import DeletionSerializer


class EventViewSet(SignedInViewSet):
    lookup_url_kwarg = "event_id"

    @extend_schema(
        operation_id="list_events", parameters=[EventQuerySerializer], responses=EventPageSerializer
    )
    def list(self, request: Request, session_id: UUID) -> Response:
        query = validate_input(EventQuerySerializer, request.query_params)
        page = list_events(user=self.user, session_id=session_id, **query)
        return Response(serialize_output(EventPageSerializer, page))

    @extend_schema(
        operation_id="create_event", request=EventCreateSerializer, responses={201: EventSerializer}
    )
    def create(self, request: Request, session_id: UUID) -> Response:
        fields = validate_input(EventCreateSerializer, request.data)
        event = create_event(user=self.user, session_id=session_id, **fields)
        return Response(serialize_output(EventSerializer, event), status=201)

    @extend_schema(operation_id="get_event", responses=EventSerializer)
    def retrieve(self, request: Request, event_id: UUID) -> Response:
        event = get_item(self.user, Event.objects.all(), event_id)
        return Response(serialize_output(EventSerializer, event))

    @extend_schema(
        operation_id="get_event_occurrence",
        parameters=[OccurrenceQuerySerializer],
        responses=EventOccurrenceSerializer,
    )
    @action(detail=True, url_path="occurrence")
    def get_event_occurrence(self, request: Request, event_id: UUID) -> Response:
        query = validate_input(OccurrenceQuerySerializer, request.query_params)
        occurrence = get_event_occurrence(user=self.user, event_id=event_id, **query)
        [payload] = serialize_occurrences([occurrence])
        return Response(payload)

    @extend_schema(
        operation_id="update_event",
        parameters=[EventScopeQuerySerializer],
        request=EventUpdateSerializer,
        responses=EventSerializer,
    )
    def partial_update(self, request: Request, event_id: UUID) -> Response:
        query = validate_input(EventScopeQuerySerializer, request.query_params)
        changes = validate_input(EventUpdateSerializer, request.data, partial=True)
        event = update_event(user=self.user, event_id=event_id, **query, **changes)
        return Response(serialize_output(EventSerializer, event))

    @extend_schema(
        operation_id="delete_event",
        parameters=[EventScopeQuerySerializer],
        responses={200: DeletionSerializer},
    )
    def destroy(self, request: Request, event_id: UUID) -> Response:
        query = validate_input(EventScopeQuerySerializer, request.query_params)
        deletion = delete_event(user=self.user, event_id=event_id, **query)
        return Response(serialize_output(DeletionSerializer, deletion))

    @extend_schema(
        operation_id="list_event_activity",
        parameters=[PageQuerySerializer],
        responses=ActivityPageSerializer,
    )
    @action(detail=True, url_path="activity")
    def list_event_activity(self, request: Request, event_id: UUID) -> Response:
        query = validate_input(PageQuerySerializer, request.query_params)
        page = list_activity(user=self.user, model=Event, item_id=event_id, **query)
        return Response(serialize_output(ActivityPageSerializer, page))


class MyEventListView(SignedInView):
    @extend_schema(
        operation_id="list_my_events",
        parameters=[MyEventQuerySerializer],
        responses=EventPageSerializer,
    )
    def get(self, request: Request) -> Response:
        query = validate_input(MyEventQuerySerializer, request.query_params)
        return Response(
            serialize_output(EventPageSerializer, list_my_events(user=self.user, **query))
        )
