from typing import Any

from django.db.models import QuerySet
from django.utils import timezone
from drf_spectacular.contrib.knox_auth_token import KnoxTokenScheme
from knox.auth import TokenAuthentication
from knox.crypto import hash_token
from knox.models import AuthToken
from rest_framework.exceptions import AuthenticationFailed

from threadwork.accounts.models import User
from threadwork.core.compiled_queries import compile_model_query


@compile_model_query
def _select_token(digest: Any) -> QuerySet[AuthToken]:
    tokens: QuerySet[AuthToken] = AuthToken.objects.filter(digest=digest).select_related("user")
    return tokens


class BearerAuthentication(TokenAuthentication):  # type: ignore[misc]
    """Knox authentication in one statement. A periodic job deletes the expired tokens."""

    def authenticate_credentials(self, token: bytes) -> tuple[User, AuthToken]:
        digest = hash_token(token.decode(errors="replace"))
        auth_tokens = _select_token(digest=digest)
        if not auth_tokens:
            raise AuthenticationFailed
        auth_token = auth_tokens[0]
        if auth_token.expiry <= timezone.now() or not auth_token.user.is_active:
            raise AuthenticationFailed
        self.renew_token(auth_token)
        return auth_token.user, auth_token


class BearerScheme(KnoxTokenScheme):
    target_class = "threadwork.accounts.authentication.BearerAuthentication"
    name = "bearerToken"


def find_revoked_digests(digests: set[str]) -> set[str]:
    """The token `digests` that no longer authenticate."""
    valid_tokens = AuthToken.objects.filter(digest__in=digests, expiry__gt=timezone.now())
    return digests - set(valid_tokens.values_list("digest", flat=True))
