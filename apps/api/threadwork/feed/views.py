from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from threadwork.accounts.base_views import SignedInView
from threadwork.feed.selectors import get_feed_page
from threadwork.feed.serializers import FeedPageSerializer, FeedQuerySerializer


class FeedView(SignedInView):
    @extend_schema(
        operation_id="list_notifications",
        parameters=[FeedQuerySerializer],
        responses=FeedPageSerializer,
    )
    def get(self, request: Request) -> Response:
        page = get_feed_page(user=self.user, **FeedQuerySerializer.parse(request.query_params))
        return Response(FeedPageSerializer.serialize(page))
