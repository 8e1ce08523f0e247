from django.http import HttpRequest, HttpResponseBase
from django.middleware.gzip import GZipMiddleware
from django.utils.deprecation import MiddlewareMixin
from rest_framework.response import Response

# A smaller body fits in about one packet either way.
MIN_COMPRESSED_BYTES = 1400


class NoStoreMiddleware(MiddlewareMixin):
    """Sets `Cache-Control: no-store` on each response that has no such header.

    Without it, a phone's HTTP disk cache keeps messages after sign-out.
    """

    def process_response(
        self, request: HttpRequest, response: HttpResponseBase
    ) -> HttpResponseBase:
        response.setdefault("Cache-Control", "no-store")
        return response


class JsonCompressionMiddleware(GZipMiddleware):
    """Compresses the large JSON responses to GET, and never a download or a stream.

    A compressed length can reveal a secret that stands beside another user's text (BREACH). Tokens
    and feed addresses are returned only by POST, and a view whose GET returns a secret sets
    `returns_secret`. For the rest, Django pads each body by a random length.
    """

    def process_response(
        self, request: HttpRequest, response: HttpResponseBase
    ) -> HttpResponseBase:
        if request.method != "GET" or not isinstance(response, Response):
            return response
        view = getattr(response, "renderer_context", {}).get("view")
        if len(response.content) < MIN_COMPRESSED_BYTES or getattr(view, "returns_secret", False):
            return response
        return super().process_response(request, response)
