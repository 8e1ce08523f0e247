from django.utils import timezone
from drf_spectacular.contrib.knox_auth_token import KnoxTokenScheme
from knox.auth import TokenAuthentication
from knox.crypto import hash_token
from knox.models import AuthToken
from rest_framework.exceptions import AuthenticationFailed

from threadwork.accounts.models import User


class BearerAuthentication(TokenAuthentication):  # type: ignore[misc]
    """Knox authentication in one statement.

    Knox also loads all of the user's tokens on each request, to delete the expired ones. Here the
    job `delete_expired_credentials` does that.
    """

    def authenticate_credentials(self, token: bytes) -> tuple[User, AuthToken]:
        digest = hash_token(token.decode(errors="replace"))
        try:
            auth_token = AuthToken.objects.select_related("user").get(digest=digest)
        except AuthToken.DoesNotExist:
            raise AuthenticationFailed from None
        if auth_token.expiry <= timezone.now() or not auth_token.user.is_active:
            raise AuthenticationFailed
        self.renew_token(auth_token)
        return auth_token.user, auth_token


class BearerScheme(KnoxTokenScheme):
    target_class = "threadwork.accounts.authentication.BearerAuthentication"
    name = "bearerToken"


def find_revoked_digests(digests: set[str]) -> set[str]:
    """The token `digests` that no longer authenticate."""
    valid_tokens = AuthToken.objects.filter(
        digest__in=digests, expiry__gt=timezone.now(), user__is_active=True
    )
    return digests - set(valid_tokens.values_list("digest", flat=True))
