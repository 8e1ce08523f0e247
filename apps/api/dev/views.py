"""Test logins. The development server listens on the LAN, so they accept loopback clients only."""

from ipaddress import ip_address
from urllib.parse import urlsplit

from drf_spectacular.utils import extend_schema
from rest_framework.permissions import BasePermission
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from dev.seed.people import PEOPLE
from threadwork.accounts.models import User
from threadwork.accounts.serializers import (
    MeSerializer,
    SignInCodeSerializer,
    SignInResultSerializer,
)
from threadwork.accounts.sign_in import issue_token
from threadwork.core.errors import NotFoundError
from threadwork.core.serializers import serialize_output, validate_input
from threadwork.core.views import PublicView


class IsLocalRequest(BasePermission):
    def has_permission(self, request: Request, view: APIView) -> bool:
        # The host check stops a web page whose domain name resolves to the loopback address.
        is_local_host = urlsplit(f"//{request.get_host()}").hostname in ("localhost", "127.0.0.1")
        if not (is_local_host and ip_address(request.META["REMOTE_ADDR"]).is_loopback):
            raise NotFoundError()
        return True


@extend_schema(exclude=True)
class DevView(PublicView):
    permission_classes = (IsLocalRequest,)
    throttle_classes = ()


class DevSignInView(DevView):
    def post(self, request: Request) -> Response:
        result = issue_token(**validate_input(SignInCodeSerializer, request.data))
        return Response(serialize_output(SignInResultSerializer, result))


class DevUserListView(DevView):
    def get(self, request: Request) -> Response:
        users = User.objects.filter(email__in=[person.email for person in PEOPLE])
        return Response(MeSerializer(users.order_by("display_name"), many=True).data)
