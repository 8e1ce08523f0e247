from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response

from threadwork.accounts.base_views import SignedInView
from threadwork.core.serializers import validate_input
from threadwork.notifications import services
from threadwork.notifications.feed import get_feed_page
from threadwork.notifications.selectors import get_device
from threadwork.notifications.serializers import (
    DeviceSerializer,
    DeviceUpdateSerializer,
    FeedPageSerializer,
    FeedQuerySerializer,
)


class NotificationReadView(SignedInView):
    @extend_schema(operation_id="mark_notification_read", request=None, responses={204: None})
    def post(self, request: Request, notification_id: UUID) -> Response:
        services.mark_notification_read(user=self.user, notification_id=notification_id)
        return Response(status=status.HTTP_204_NO_CONTENT)


class AllNotificationsReadView(SignedInView):
    @extend_schema(operation_id="mark_all_notifications_read", request=None, responses={204: None})
    def post(self, request: Request) -> Response:
        services.mark_all_notifications_read(user=self.user)
        return Response(status=status.HTTP_204_NO_CONTENT)


class DeviceView(SignedInView):
    @extend_schema(operation_id="get_device", responses=DeviceSerializer)
    def get(self, request: Request) -> Response:
        return Response(DeviceSerializer(get_device(self.user)).data)

    @extend_schema(
        operation_id="update_device", request=DeviceUpdateSerializer, responses=DeviceSerializer
    )
    def patch(self, request: Request) -> Response:
        fields = validate_input(DeviceUpdateSerializer, request.data, partial=True)
        device = services.update_device(user=self.user, **fields)
        return Response(DeviceSerializer(device).data)


class FeedView(SignedInView):
    @extend_schema(
        operation_id="list_notifications",
        parameters=[FeedQuerySerializer],
        responses=FeedPageSerializer,
    )
    def get(self, request: Request) -> Response:
        page = get_feed_page(
            user=self.user, **validate_input(FeedQuerySerializer, request.query_params)
        )
        return Response(FeedPageSerializer(page).data)
