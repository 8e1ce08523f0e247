from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from threadwork.accounts.views.base import SignedInView
from threadwork.core.serializers import serialize_output, validate_input
from threadwork.search.queries import SearchQuery
from threadwork.search.selectors import search_content
from threadwork.search.serializers import SearchQuerySerializer, SearchResultsSerializer


class SearchView(SignedInView):
    @extend_schema(
        operation_id="search", parameters=[SearchQuerySerializer], responses=SearchResultsSerializer
    )
    def get(self, request: Request) -> Response:
        query = SearchQuery(**validate_input(SearchQuerySerializer, request.query_params))
        results = search_content(user=self.user, query=query)
        return Response(serialize_output(SearchResultsSerializer, results))
