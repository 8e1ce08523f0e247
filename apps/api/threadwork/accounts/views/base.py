"""The bases of the views that require a token."""

from typing import cast

from rest_framework.views import APIView
from rest_framework.viewsets import ViewSet

from threadwork.accounts.models import User


class SignedInView(APIView):
    # The key in settings.RATE_LIMITS for the view's unsafe methods.
    throttle_scope = "write"

    @property
    def user(self) -> User:
        return cast(User, self.request.user)


# Not a ModelViewSet: services authorize under the session lock, before they load and save a row.
class SignedInViewSet(ViewSet, SignedInView):
    lookup_value_converter = "uuid"
