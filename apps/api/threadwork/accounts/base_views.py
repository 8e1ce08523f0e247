from typing import cast

from rest_framework.views import APIView

from threadwork.accounts.models import User


class SignedInView(APIView):
    """The base of every view that requires a token."""

    @property
    def user(self) -> User:
        return cast(User, self.request.user)
