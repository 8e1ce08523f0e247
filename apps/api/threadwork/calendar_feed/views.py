from django.http import HttpResponse
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from threadwork.accounts.views.base import SignedInView
from threadwork.calendar_feed.rendering import render_feed
from threadwork.calendar_feed.selectors import load_feed_content
from threadwork.calendar_feed.serializers import (
    CalendarFeedStatusSerializer,
    NewCalendarFeedSerializer,
)
from threadwork.calendar_feed.services import (
    authenticate_feed,
    create_feed,
    delete_feed,
    get_feed_status,
    record_fetch,
)
from threadwork.core.connections import release_connection
from threadwork.core.serializers import serialize_output
from threadwork.core.throttling import enforce_rate_limit
from threadwork.core.views import PublicView


class MyCalendarFeedView(SignedInView):
    @extend_schema(operation_id="get_calendar_feed", responses=CalendarFeedStatusSerializer)
    def get(self, request: Request) -> Response:
        return Response(
            serialize_output(CalendarFeedStatusSerializer, get_feed_status(user=self.user))
        )

    @extend_schema(
        operation_id="create_calendar_feed", request=None, responses=NewCalendarFeedSerializer
    )
    def post(self, request: Request) -> Response:
        return Response(serialize_output(NewCalendarFeedSerializer, create_feed(user=self.user)))

    @extend_schema(operation_id="delete_calendar_feed", responses={204: None})
    def delete(self, request: Request) -> Response:
        delete_feed(user=self.user)
        return Response(status=204)


class CalendarDocumentView(PublicView):
    # Not in openapi.yaml: calendars fetch the address that `create_calendar_feed` returns.
    @extend_schema(exclude=True)
    def get(self, request: Request) -> HttpResponse:
        feed = authenticate_feed(request.query_params.get("secret", ""))
        enforce_rate_limit("calendar_feed", feed.digest)
        content = load_feed_content(feed.user)
        record_fetch(feed)
        release_connection()
        return HttpResponse(render_feed(content), content_type="text/calendar; charset=utf-8")
