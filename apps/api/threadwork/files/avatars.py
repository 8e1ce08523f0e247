from typing import IO

from django.core.files.base import ContentFile

from threadwork.accounts.models import User
from threadwork.core.errors import ApplicationError
from threadwork.files.images import render_avatar
from threadwork.files.storage import delete_after_commit, release_connection, store_bytes


def store_avatar(content: IO[bytes]) -> str:
    """Store a square copy of `content` without metadata, and return its path."""
    release_connection()
    avatar = render_avatar(content)
    if avatar is None:
        message = "This picture can't be read. Choose a JPEG, PNG, GIF or WebP picture."
        raise ApplicationError.for_field("file", message)
    return store_bytes("avatars", ContentFile(avatar))


def replace_avatar(user: User, path: str = "") -> None:
    """Point `user` at the storage `path`, by default none. The old bytes go after commit."""
    delete_after_commit([user.avatar.name])
    user.avatar = path
    user.avatar_version += 1
    user.save(update_fields=["avatar", "avatar_version"])
