"""A user's tokens. The API calls a token a sign-in."""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from django.db import transaction
from django.db.models import F, QuerySet
from django.db.models.functions import Left
from django.utils import timezone
from knox.models import AuthToken
from knox.settings import knox_settings

from threadwork.accounts.models import TokenDevice, User
from threadwork.calendar_feed.services import delete_feed
from threadwork.core.errors import NotFoundError
from threadwork.core.pagination import Page, paginate_queryset
from threadwork.core.realtime import close_room, get_token_room

# The id of a sign-in is this many hexadecimal digits of its token's hash, read as a UUID.
_ID_LENGTH = 32


@dataclass
class ActiveSignIn:
    id: UUID
    device_name: str | None
    created_at: datetime
    last_used_at: datetime
    is_current: bool


def create_token(*, user: User, device_name: str) -> str:
    auth_token, token = AuthToken.objects.create(user)
    if device_name:
        TokenDevice.objects.create(token=auth_token, name=device_name)
    return str(token)


def list_sign_ins(
    *, current_token: AuthToken, limit: int = 50, cursor: str | None = None
) -> Page[ActiveSignIn]:
    """The sign-ins of the user of `current_token`, newest first."""
    auth_tokens = _list_valid_tokens(current_token.user).annotate(
        device_name=F("device__name"), sign_in_id=Left("digest", _ID_LENGTH)
    )
    page = paginate_queryset(
        auth_tokens, ordering=["-created", "-sign_in_id"], limit=limit, cursor=cursor
    )
    sign_ins = [
        ActiveSignIn(
            id=UUID(auth_token.sign_in_id),
            device_name=auth_token.device_name,
            created_at=auth_token.created,
            # A request resets the expiry, at most once per MIN_REFRESH_INTERVAL.
            last_used_at=max(auth_token.created, auth_token.expiry - knox_settings.TOKEN_TTL),
            is_current=auth_token.digest == current_token.digest,
        )
        for auth_token in page.results
    ]
    return Page(sign_ins, page.next_cursor)


def end_sign_in(*, user: User, sign_in_id: UUID) -> None:
    auth_token = _list_valid_tokens(user).filter(digest__startswith=sign_in_id.hex).first()
    if auth_token is None:
        raise NotFoundError("This phone is already signed out.")
    revoke_token(auth_token=auth_token)


def revoke_token(*, auth_token: AuthToken) -> None:
    room = get_token_room(auth_token.digest)
    auth_token.delete()
    close_room(room)


def revoke_all_tokens(*, user: User) -> None:
    """The secret of the calendar feed counts as a token."""
    delete_feed(user=user)
    auth_tokens = AuthToken.objects.filter(user=user)
    for digest in auth_tokens.values_list("digest", flat=True):
        close_room(get_token_room(digest))
    auth_tokens.delete()


@transaction.atomic
def set_user_active(*, email: str, is_active: bool) -> None:
    """Disable or enable a user. Raises `User.DoesNotExist` for an unknown `email`."""
    user = User.objects.select_for_update(no_key=True).get(email=email.strip().lower())
    # Enabling revokes too: a user who was disabled directly in the database still has tokens.
    if not (is_active and user.is_active):
        revoke_all_tokens(user=user)
    user.is_active = is_active
    user.save(update_fields=["is_active"])


def _list_valid_tokens(user: User) -> QuerySet[AuthToken]:
    auth_tokens: QuerySet[AuthToken] = AuthToken.objects.filter(user=user)
    return auth_tokens.filter(expiry__gt=timezone.now())
