from typing import IO
from uuid import UUID

from django.core.files.base import ContentFile
from django.db import transaction

from threadwork.accounts.directory import list_known_users
from threadwork.accounts.locks import lock_user
from threadwork.accounts.models import User
from threadwork.accounts.profiles import publish_user_update
from threadwork.core.connections import release_connection
from threadwork.core.errors import InvalidFieldError, NotFoundError
from threadwork.files.images import render_avatar
from threadwork.files.storage import delete_after_commit, keep_bytes, stage_bytes


def get_avatar_path(*, user: User, owner_id: UUID) -> str:
    """The storage path of an avatar, for those who may know its owner's name."""
    owner = list_known_users(user=user, ids=[owner_id]).first()
    if owner is None or not owner.avatar.name:
        raise NotFoundError()
    return owner.avatar.name


def update_avatar(*, user: User, content: IO[bytes]) -> User:
    """Store a square copy of `content` without metadata."""
    release_connection()
    avatar = render_avatar(content)
    if avatar is None:
        message = "This picture can't be read. Choose a JPEG, PNG, GIF or WebP picture."
        raise InvalidFieldError("file", message)
    with stage_bytes("avatars", ContentFile(avatar)) as path, transaction.atomic():
        keep_bytes(path)
        return _set_avatar(user.id, path)


def delete_avatar(*, user: User) -> User:
    return _set_avatar(user.id, "")


@transaction.atomic
def _set_avatar(user_id: UUID, path: str) -> User:
    user = lock_user(user_id)
    replace_avatar(user, path)
    publish_user_update(user)
    return user


def replace_avatar(user: User, path: str = "") -> None:
    """Point `user` at the storage `path`, by default none. The old bytes go after commit."""
    delete_after_commit([user.avatar.name])
    user.avatar = path
    user.avatar_version += 1
    user.save(update_fields=["avatar", "avatar_version"])
