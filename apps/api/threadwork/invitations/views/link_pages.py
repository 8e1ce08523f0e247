"""The pages behind a mailed link and a join link. They read no data."""

import re
from urllib.parse import urlencode
from uuid import UUID

from django.conf import settings
from django.http import HttpRequest, HttpResponse
from django.views.decorators.http import require_safe

from threadwork.accounts.models import INVITE_CODE_ALPHABET
from threadwork.core import limits
from threadwork.sessions.views.link_page import render_link_page

_INVITE_CODE = re.compile(f"[{INVITE_CODE_ALPHABET}]{{{limits.INVITE_CODE}}}")


@require_safe
def show_invitation_page(request: HttpRequest, invitation_id: str) -> HttpResponse:
    query = urlencode({"server": settings.PUBLIC_URL})
    try:
        app_url = f"threadwork://i/{UUID(invitation_id.removesuffix('/'))}?{query}"
    except ValueError:
        app_url = None
    return render_link_page(request, app_url, is_invitation=True)


@require_safe
def show_join_page(request: HttpRequest) -> HttpResponse:
    """The code is in the query string, which no log holds."""
    code = request.GET.get("code", "").upper()
    query = urlencode({"code": code, "server": settings.PUBLIC_URL})
    app_url = f"threadwork://join?{query}" if _INVITE_CODE.fullmatch(code) else None
    return render_link_page(request, app_url, is_invitation=True)
