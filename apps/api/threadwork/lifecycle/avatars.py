from typing import IO
from uuid import UUID

from django.core.files.storage import default_storage
from django.db import transaction

from threadwork.accounts.locks import lock_user
from threadwork.accounts.models import User
from threadwork.core.errors import ApplicationError
from threadwork.files.avatars import replace_avatar, store_avatar
from threadwork.lifecycle.profiles import publish_user_update
from threadwork.overview.directory import list_known_users


def get_avatar_path(*, user: User, owner_id: UUID) -> str:
    """The storage path of an avatar, for those who may know its owner's name."""
    owner = list_known_users(user=user, ids=[owner_id]).first()
    if owner is None or not owner.avatar.name:
        raise ApplicationError.not_found()
    return owner.avatar.name


def update_avatar(*, user: User, content: IO[bytes]) -> User:
    path = store_avatar(content)
    try:
        return _set_avatar(user.id, path)
    except Exception:
        default_storage.delete(path)
        raise


def delete_avatar(*, user: User) -> User:
    return _set_avatar(user.id, "")


@transaction.atomic
def _set_avatar(user_id: UUID, path: str) -> User:
    user = lock_user(user_id)
    replace_avatar(user, path)
    publish_user_update(user)
    return user
