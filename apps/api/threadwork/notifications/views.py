from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response

from threadwork.accounts.views.base import SignedInView, SignedInViewSet
from threadwork.core.serializers import serialize_output, validate_input
from threadwork.notifications.feed_pages import get_feed_page
from threadwork.notifications.preferences import update_session_preferences
from threadwork.notifications.selectors import get_device
from threadwork.notifications.serializers import (
    DeviceSerializer,
    DeviceUpdateSerializer,
    FeedPageSerializer,
    FeedQuerySerializer,
    PreferencesUpdateSerializer,
    ReminderListSerializer,
    SessionPreferencesSerializer,
)
from threadwork.notifications.services import (
    mark_all_notifications_read,
    mark_notification_read,
    update_device,
)
from threadwork.notifications.upcoming_reminders import list_upcoming_reminders


class NotificationViewSet(SignedInViewSet):
    lookup_url_kwarg = "notification_id"

    @extend_schema(
        operation_id="list_notifications",
        parameters=[FeedQuerySerializer],
        responses=FeedPageSerializer,
    )
    def list(self, request: Request) -> Response:
        page = get_feed_page(
            user=self.user, **validate_input(FeedQuerySerializer, request.query_params)
        )
        return Response(serialize_output(FeedPageSerializer, page))

    @extend_schema(operation_id="mark_notification_read", request=None, responses={204: None})
    @action(detail=True, methods=["post"], url_path="read")
    def mark_notification_read(self, request: Request, notification_id: UUID) -> Response:
        mark_notification_read(user=self.user, notification_id=notification_id)
        return Response(status=204)

    @extend_schema(operation_id="mark_all_notifications_read", request=None, responses={204: None})
    @action(detail=False, methods=["post"], url_path="read")
    def mark_all_notifications_read(self, request: Request) -> Response:
        mark_all_notifications_read(user=self.user)
        return Response(status=204)


class DeviceView(SignedInView):
    @extend_schema(operation_id="get_device", responses=DeviceSerializer)
    def get(self, request: Request) -> Response:
        return Response(serialize_output(DeviceSerializer, get_device(self.user)))

    @extend_schema(
        operation_id="update_device", request=DeviceUpdateSerializer, responses=DeviceSerializer
    )
    def patch(self, request: Request) -> Response:
        fields = validate_input(DeviceUpdateSerializer, request.data, partial=True)
        device = update_device(user=self.user, **fields)
        return Response(serialize_output(DeviceSerializer, device))


class ReminderListView(SignedInView):
    @extend_schema(operation_id="list_my_reminders", responses=ReminderListSerializer)
    def get(self, request: Request) -> Response:
        reminders = list_upcoming_reminders(user=self.user)
        return Response(serialize_output(ReminderListSerializer, {"results": reminders}))


class SessionPreferencesView(SignedInView):
    @extend_schema(
        operation_id="update_session_preferences",
        request=PreferencesUpdateSerializer,
        responses=SessionPreferencesSerializer,
    )
    def patch(self, request: Request, session_id: UUID) -> Response:
        fields = validate_input(PreferencesUpdateSerializer, request.data, partial=True)
        preferences = update_session_preferences(user=self.user, session_id=session_id, **fields)
        return Response(serialize_output(SessionPreferencesSerializer, preferences))
