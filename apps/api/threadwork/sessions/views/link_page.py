"""The page behind a shared link. It reads no data, so it reveals nothing of the session."""

import secrets
from urllib.parse import urlencode
from uuid import UUID

from django.conf import settings
from django.http import HttpRequest, HttpResponse, QueryDict
from django.shortcuts import render
from django.views.decorators.http import require_safe

from threadwork.sessions.items import list_card_types

ITEM_PARAMETERS = ["message", *(card_type.kind for card_type in list_card_types()), "request"]


@require_safe
def show_link_page(request: HttpRequest, session_id: str) -> HttpResponse:
    return render_link_page(request, _build_app_url(session_id.removesuffix("/"), request.GET))


def render_link_page(
    request: HttpRequest, app_url: str | None, *, is_invitation: bool = False
) -> HttpResponse:
    """`app_url` is None for a malformed link."""
    nonce = secrets.token_urlsafe(16)
    context = {
        "app_url": app_url,
        "is_invitation": is_invitation,
        "download_url": settings.APP_DOWNLOAD_URL,
        "server_url": settings.PUBLIC_URL,
        "nonce": nonce,
    }
    response = render(request, "sessions/link_page.html", context, status=200 if app_url else 404)
    response["Content-Security-Policy"] = (
        f"default-src 'none'; style-src 'nonce-{nonce}'; "
        "base-uri 'none'; form-action 'none'; frame-ancestors 'none'"
    )
    return response


def _build_app_url(session_id: str, query: QueryDict) -> str | None:
    """Return None for an invalid id. Only parsed UUIDs pass from the request to the result."""
    try:
        item = {name: UUID(str(query[name])) for name in ITEM_PARAMETERS if name in query}
        parameters = urlencode({**item, "server": settings.PUBLIC_URL})
        return f"threadwork://s/{UUID(session_id)}?{parameters}"
    except ValueError:
        return None
